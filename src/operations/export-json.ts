import { toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import type { Item } from '../domain/item';
import { computeWarrantyEnd } from '../domain/key-dates';
import { computeNoticeDeadline } from '../domain/notice-deadline';

const FORMAT_VERSION = 1;

function addComputedDates(item: Item, today: CalendarDate): object {
  switch (item.type) {
    case 'product':
      return { ...item, warrantyEnd: computeWarrantyEnd(item.purchaseDate, item.warrantyMonths) };
    case 'document':
      return item;
    case 'contract':
      return { ...item, noticeDeadline: computeNoticeDeadline(item, today) };
  }
}

export function buildJson(items: Item[], now: Date): string {
  const today = toCalendarDate(now);
  const body = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    items: items.map((item) => addComputedDates(item, today)),
  };
  return `${JSON.stringify(body, null, 2)}\n`;
}
