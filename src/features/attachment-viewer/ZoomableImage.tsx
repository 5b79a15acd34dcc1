import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '../../domain/size';
import { layoutStyles } from '../../ui/layout';

import { clampZoom, NO_ZOOM, zoomAround } from './zoom';

const DOUBLE_TAP_SCALE = 3;
const UNKNOWN_SIZE: Size = { width: 1, height: 1 };

interface ZoomableImageProps {
  uri: string;
  label: string;
  onLoad: () => void;
  onDamaged: () => void;
}

export function ZoomableImage({ uri, label, onLoad, onDamaged }: ZoomableImageProps): ReactNode {
  const [image, setImage] = useState(UNKNOWN_SIZE);
  const [viewport, setViewport] = useState(UNKNOWN_SIZE);
  const zoom = useSharedValue({ ...NO_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const zoomed = zoomAround(
      zoom.get(),
      zoom.get().scale * scaleChange,
      { x: focalX, y: focalY },
      viewport,
    );
    zoom.set(clampZoom(zoomed, image, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomed = zoomAround(
        zoom.get(),
        zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE,
        { x, y },
        viewport,
      );
      zoom.set(withTiming({ ...clampZoom(zoomed, image, viewport) }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          <Animated.View style={[layoutStyles.fill, zoomStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              // Zooming needs every pixel, and a cache would keep a copy of the file.
              allowDownscaling={false}
              cachePolicy="none"
              style={layoutStyles.fill}
              onLoad={({ source: { width, height } }) => {
                setImage({ width, height });
                onLoad();
              }}
              onError={onDamaged}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
