import { clamp } from 'react-native-reanimated';

import { SPACING } from '../../ui/tokens';

/** A slot is a tile with the room for its selection ring. Slots have no gap between them. */
export const SLOT_WIDTH = 68;
export const SLOT_HEIGHT = 88;

const AUTO_SCROLL_ZONE_WIDTH = 56;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.7;

export interface StripLayout {
  viewportWidth: number;
  /** The space before the first slot and after the last, which centres a short strip. */
  padding: number;
  maxScrollOffset: number;
}

export function computeStripLayout(slotCount: number, viewportWidth: number): StripLayout {
  const freeWidth = viewportWidth - slotCount * SLOT_WIDTH;
  const padding = Math.max(SPACING.md, freeWidth / 2);
  return { viewportWidth, padding, maxScrollOffset: 2 * padding - freeWidth };
}

/** Returns the scroll offset that brings the slot at `index` closest to the centre. */
export function computeCenteredOffset(index: number, layout: StripLayout): number {
  const slotCenter = layout.padding + (index + 0.5) * SLOT_WIDTH;
  return clamp(slotCenter - layout.viewportWidth / 2, 0, layout.maxScrollOffset);
}

/** Returns points per millisecond: negative near the left edge, and 0 away from both edges. */
export function computeAutoScrollSpeed(pointerX: number, viewportWidth: number): number {
  'worklet';
  const leftDepth = Math.max(0, AUTO_SCROLL_ZONE_WIDTH - pointerX);
  const rightDepth = Math.max(0, AUTO_SCROLL_ZONE_WIDTH - (viewportWidth - pointerX));
  const fraction = clamp((rightDepth - leftDepth) / AUTO_SCROLL_ZONE_WIDTH, -1, 1);
  return fraction * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
