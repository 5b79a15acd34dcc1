import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/size';
import { getEditedSize, type ScanPage } from '../../operations/scan-page';

/** Returns the largest size within `bounds` that has the aspect ratio of the edited page. */
export function fitPage(page: ScanPage, bounds: Size): Size {
  const { width, height } = getEditedSize(page);
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: width * scale, height: height * scale };
}

interface PageImageProps {
  page: ScanPage;
  /** From `fitPage`. */
  size: Size;
  /** Draws the original over the thumbnail, once it has been decoded. */
  isFullSize?: boolean;
}

/** Shows a page's edits by turning and clipping its image, so that an edit writes no file. */
export function PageImage({ page, size, isFullSize = false }: PageImageProps): ReactNode {
  const { originalUri, thumbnail, rotation, crop } = page;
  const rotatedWidth = size.width / crop.width;
  const rotatedHeight = size.height / crop.height;
  const isSideways = rotation % 180 !== 0;
  const width = isSideways ? rotatedHeight : rotatedWidth;
  const height = isSideways ? rotatedWidth : rotatedHeight;

  return (
    <View style={[styles.clip, size]}>
      <View
        style={{
          position: 'absolute',
          left: rotatedWidth * (0.5 - crop.left) - width / 2,
          top: rotatedHeight * (0.5 - crop.top) - height / 2,
          width,
          height,
          transform: [{ rotate: `${rotation}deg` }],
        }}
      >
        {(isFullSize ? [thumbnail.uri, originalUri] : [thumbnail.uri]).map((uri) => (
          <Image
            key={uri}
            accessibilityLabel=""
            source={{ uri }}
            contentFit="contain"
            // A cache would keep a copy of the page.
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
