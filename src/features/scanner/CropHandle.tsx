import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADII } from '../../ui/tokens';

import { getCropInset, locateHandle, resizeCrop, type CropEdge, type HandleEdges } from './crop';
import { useCropGesture, type CropControl } from './use-crop-gesture';

const ACCESSIBILITY_STEP = 0.05;

interface CropHandleProps {
  control: CropControl;
  edges: HandleEdges;
}

/** A screen reader gets each edge as a slider, whose value is the percentage cut off that side. */
function useSliderProps({ crop, onChange }: CropControl, edge: CropEdge): ViewProps {
  const { t } = useTranslation();
  const percentage = Math.round(100 * getCropInset(crop, edge));
  const inwardStep = edge === 'left' || edge === 'top' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;

  return {
    accessible: true,
    // On iOS only the name `adjustable`, which `role` lacks, gives the trait that allows adjusting.
    accessibilityRole: 'adjustable',
    'aria-label': t(`scanner.crop.edge.${edge}`),
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentage,
    'aria-valuetext': t('scanner.crop.value', { percentage }),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const step = nativeEvent.actionName === 'increment' ? inwardStep : -inwardStep;
      onChange(resizeCrop(crop, [edge], { x: step, y: step }));
    },
  };
}

/** Its parent must extend half a target beyond the image on every side. */
export function CropHandle({ control, edges }: CropHandleProps): ReactNode {
  const { liveCrop, imageSize } = control;
  const { accent, onAccent } = useColors();
  const gesture = useCropGesture(control, edges);
  const sliderProps = useSliderProps(control, edges[0]);
  const isCorner = edges.length > 1;
  const barStyle = edges[0] === 'left' || edges[0] === 'right' ? styles.sideBar : styles.endBar;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = locateHandle(liveCrop.get(), edges);
    return {
      transform: [{ translateX: x * imageSize.width }, { translateY: y * imageSize.height }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...(!isCorner && sliderProps)} style={[styles.target, positionStyle]}>
        <View
          style={[
            styles.knob,
            isCorner ? styles.corner : barStyle,
            { backgroundColor: accent, borderColor: onAccent },
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { borderWidth: 1.5, borderRadius: RADII.full },
  corner: { width: 22, height: 22 },
  sideBar: { width: 10, height: 30 },
  endBar: { width: 30, height: 10 },
});
