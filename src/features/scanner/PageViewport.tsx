import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/size';
import type { ScanPage } from '../../operations/scan-page';
import { layoutStyles } from '../../ui/layout';

import { fitPage } from './PageImage';

interface PageViewportProps {
  page: ScanPage;
  /** The space to leave on each side of the page. */
  margin: number;
  children: (pageSize: Size) => ReactNode;
}

/** Takes the free space, and centres its content at the largest size that `page` can have there. */
export function PageViewport({ page, margin, children }: PageViewportProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const pageSize = fitPage(page, {
    width: Math.max(1, viewport.width - 2 * margin),
    height: Math.max(1, viewport.height - 2 * margin),
  });
  return (
    <View style={layoutStyles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children(pageSize)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
