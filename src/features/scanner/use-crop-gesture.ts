import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../domain/size';
import type { CropRegion } from '../../services/image-processor';

import { moveCrop, resizeCrop, type CropEdge } from './crop';

export interface CropControl {
  crop: CropRegion;
  /** Follows a drag on the UI thread, while `crop` changes when the drag ends. */
  liveCrop: SharedValue<CropRegion>;
  /** The uncropped image on the screen, in points. */
  imageSize: Size;
  onChange: (crop: CropRegion) => void;
}

/** Drags `edges`, or the whole region when there are none. */
export function useCropGesture(
  { liveCrop, imageSize, onChange }: CropControl,
  edges?: CropEdge[],
): PanGesture {
  const startCrop = useSharedValue<CropRegion | null>(null);
  return Gesture.Pan()
    .minDistance(0)
    .onStart(() => startCrop.set(liveCrop.get()))
    .onUpdate(({ translationX, translationY }) => {
      const crop = startCrop.get();
      if (!crop) return;
      const offset = { x: translationX / imageSize.width, y: translationY / imageSize.height };
      liveCrop.set(edges ? resizeCrop(crop, edges, offset) : moveCrop(crop, offset));
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
}
