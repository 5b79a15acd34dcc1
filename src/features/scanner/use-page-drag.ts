import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/services-context';

import { moveEntry } from './page-order';
import { computeAutoScrollSpeed, SLOT_WIDTH, type StripLayout } from './strip-layout';
import type { PageList } from './use-page-list';

const LONG_PRESS_MS = 250;

interface Drag {
  pageId: string;
  fromIndex: number;
  /** From the left edge of the tile to the pointer. */
  grabOffset: number;
  /** From the left edge of the strip's viewport. */
  pointerX: number;
  /** From the left edge of the first slot. */
  tileX: number;
}

export interface DragState {
  /** The page ids in the order shown, which is ahead of the list's during a drag. */
  order: SharedValue<string[]>;
  drag: SharedValue<Drag | null>;
}

interface PageDrag {
  state: DragState;
  /** For a view with the bounds of the scroll view. */
  gesture: PanGesture;
  handleScroll: ScrollHandlerProcessed;
}

/** Reorders pages by a long press and a drag, and scrolls while the pointer is near an edge. */
export function usePageDrag(
  { pages, move }: PageList,
  { viewportWidth, padding, maxScrollOffset }: StripLayout,
  scrollRef: AnimatedRef<Animated.ScrollView>,
): PageDrag {
  const { device } = useServices();
  const order = useSharedValue<string[]>([]);
  const drag = useSharedValue<Drag | null>(null);
  const scrollOffset = useSharedValue(0);
  useEffect(() => order.set(pages.map(({ id }) => id)), [order, pages]);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    // During a drag, scroll events lag behind the offset that auto-scroll has set.
    if (!drag.get()) scrollOffset.set(contentOffset.x);
  });

  const followPointer = (current: Drag, pointerX: number): void => {
    'worklet';
    const ids = order.get();
    const unclampedX = scrollOffset.get() + pointerX - padding - current.grabOffset;
    const tileX = clamp(unclampedX, 0, (ids.length - 1) * SLOT_WIDTH);
    const index = ids.indexOf(current.pageId);
    const targetIndex = Math.round(tileX / SLOT_WIDTH);
    if (targetIndex !== index) order.set(moveEntry(ids, index, targetIndex));
    drag.set({ ...current, pointerX, tileX });
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (!current) return;
    const speed = computeAutoScrollSpeed(current.pointerX, viewportWidth);
    const distance = speed * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, maxScrollOffset));
    scrollTo(scrollRef, scrollOffset.get(), 0, false);
    followPointer(current, current.pointerX);
  }, false);

  const handleLift = (): void => {
    device.playHaptic('selection');
    autoScroll.setActive(true);
  };

  const handleDrop = (fromIndex: number, toIndex: number): void => {
    autoScroll.setActive(false);
    move(fromIndex, toIndex);
  };

  const gesture = Gesture.Pan()
    .withTestId('page-drag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x }) => {
      const contentX = scrollOffset.get() + x - padding;
      const fromIndex = Math.floor(contentX / SLOT_WIDTH);
      const pageId = order.get()[fromIndex];
      if (!pageId) return;
      const tileX = fromIndex * SLOT_WIDTH;
      drag.set({ pageId, fromIndex, grabOffset: contentX - tileX, pointerX: x, tileX });
      scheduleOnRN(handleLift);
    })
    .onUpdate(({ x }) => {
      const current = drag.get();
      if (current) followPointer(current, x);
    })
    .onFinalize(() => {
      const current = drag.get();
      if (!current) return;
      drag.set(null);
      scheduleOnRN(handleDrop, current.fromIndex, order.get().indexOf(current.pageId));
    });

  return { state: { order, drag }, gesture, handleScroll };
}
