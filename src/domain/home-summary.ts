import type { Item } from './item';
import { compareByDate, selectKeyDate, type AttentionWindow, type KeyDate } from './key-dates';

export const RECENT_ITEM_COUNT = 5;

export interface DatedItem {
  item: Item;
  keyDate: KeyDate;
}

export interface HomeSummary {
  /** Ordered by key date. */
  needsAttention: DatedItem[];
  recentlyAdded: Item[];
  /** The first key date after the attention window. */
  nextUp: DatedItem | null;
}

/** `items` must hold every item that Home can show, newest first. Other items do no harm. */
export function summarizeHome(items: Item[], window: AttentionWindow): HomeSummary {
  const datedItems = items
    .flatMap((item) => {
      const keyDate = selectKeyDate(item, window);
      return keyDate && keyDate.date >= window.firstDate ? [{ item, keyDate }] : [];
    })
    .sort((first, second) => compareByDate(first.keyDate, second.keyDate));

  return {
    needsAttention: datedItems.filter(({ keyDate }) => keyDate.date <= window.lastDate),
    recentlyAdded: items.slice(0, RECENT_ITEM_COUNT),
    nextUp: datedItems.find(({ keyDate }) => keyDate.date > window.lastDate) ?? null,
  };
}
