import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';

import { getCropInset, type CropEdge } from './crop';
import { useCropGesture, type CropControl } from './use-crop-gesture';

/** Dims the part of the image that is cut off at `edge`. */
function CropMask({ control, edge }: { control: CropControl; edge: CropEdge }): ReactNode {
  const { liveCrop, imageSize } = control;
  const { backdrop } = useColors();
  const dimension = edge === 'left' || edge === 'right' ? 'width' : 'height';
  const sizeStyle = useAnimatedStyle(() => ({
    [dimension]: getCropInset(liveCrop.get(), edge) * imageSize[dimension],
  }));
  return <Animated.View style={[{ backgroundColor: backdrop }, sizeStyle]} />;
}

/** Covers the image and outlines the region, which can be dragged as a whole. */
export function CropFrame({ control }: { control: CropControl }): ReactNode {
  const { accent } = useColors();
  const gesture = useCropGesture(control);
  return (
    <View style={StyleSheet.absoluteFill}>
      <CropMask control={control} edge="top" />
      <View style={styles.row}>
        <CropMask control={control} edge="left" />
        <GestureDetector gesture={gesture}>
          <View style={[styles.region, { borderColor: accent }]} />
        </GestureDetector>
        <CropMask control={control} edge="right" />
      </View>
      <CropMask control={control} edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  region: { flex: 1, borderWidth: 2 },
});
