import { clamp } from 'react-native-reanimated';

import type { CropRegion } from '../../services/image-processor';

/** As a fraction of the image's width or height. */
const MIN_CROP_SIZE = 0.1;

export type CropEdge = 'left' | 'top' | 'right' | 'bottom';

/** What a handle moves: one edge, or the two that meet in a corner. */
export type HandleEdges = [CropEdge] | [CropEdge, CropEdge];

/** In fractions of the image's width and height. */
interface Offset {
  x: number;
  y: number;
}

/** Moves `edges` by `offset`, no further than the image's bounds and `MIN_CROP_SIZE` allow. */
export function resizeCrop(crop: CropRegion, edges: CropEdge[], { x, y }: Offset): CropRegion {
  'worklet';
  let { left, top } = crop;
  let right = left + crop.width;
  let bottom = top + crop.height;
  if (edges.includes('left')) left = clamp(left + x, 0, Math.max(0, right - MIN_CROP_SIZE));
  if (edges.includes('top')) top = clamp(top + y, 0, Math.max(0, bottom - MIN_CROP_SIZE));
  if (edges.includes('right')) right = clamp(right + x, left + MIN_CROP_SIZE, 1);
  if (edges.includes('bottom')) bottom = clamp(bottom + y, top + MIN_CROP_SIZE, 1);
  return { left, top, width: right - left, height: bottom - top };
}

/** Moves the whole region by `offset`, no further than the image's bounds. */
export function moveCrop({ left, top, width, height }: CropRegion, { x, y }: Offset): CropRegion {
  'worklet';
  return {
    left: clamp(left + x, 0, 1 - width),
    top: clamp(top + y, 0, 1 - height),
    width,
    height,
  };
}

/** Returns the fraction of the image that is cut off at `edge`. */
export function getCropInset({ left, top, width, height }: CropRegion, edge: CropEdge): number {
  'worklet';
  return Math.max(0, { left, top, right: 1 - left - width, bottom: 1 - top - height }[edge]);
}

/** Returns the corner where two `edges` meet, or the midpoint of a single edge. */
export function locateHandle({ left, top, width, height }: CropRegion, edges: CropEdge[]): Offset {
  'worklet';
  const getFraction = (start: CropEdge, end: CropEdge): number => {
    if (edges.includes(start)) return 0;
    return edges.includes(end) ? 1 : 0.5;
  };
  return {
    x: left + width * getFraction('left', 'right'),
    y: top + height * getFraction('top', 'bottom'),
  };
}
