import { addCalendarDays, addCalendarMonths, type CalendarDate } from './calendar-date';
import type { DateField, Item } from './item';
import { computeNoticeDeadline, listNoticeDeadlines } from './notice-deadline';

const DUE_WITHIN_DAYS = 60;
const EXPIRED_WITHIN_DAYS = 90;

export interface KeyDate {
  dateField: DateField;
  date: CalendarDate;
}

/** The inclusive range of key dates that need attention. */
export interface AttentionWindow {
  firstDate: CalendarDate;
  today: CalendarDate;
  lastDate: CalendarDate;
}

export type DateStatus = 'expired' | 'due' | 'valid';

export function getAttentionWindow(today: CalendarDate): AttentionWindow {
  return {
    firstDate: addCalendarDays(today, -EXPIRED_WITHIN_DAYS),
    today,
    lastDate: addCalendarDays(today, DUE_WITHIN_DAYS),
  };
}

/** An item is valid through its last day, so `today` is due and not expired. */
export function getDateStatus(date: CalendarDate, window: AttentionWindow): DateStatus {
  if (date < window.today) return 'expired';
  return date <= window.lastDate ? 'due' : 'valid';
}

/** Returns null for a product without a warranty. */
export function computeWarrantyEnd(
  purchaseDate: CalendarDate,
  warrantyMonths: number,
): CalendarDate | null {
  return warrantyMonths > 0 ? addCalendarMonths(purchaseDate, warrantyMonths) : null;
}

function toKeyDates(dateField: DateField, date: CalendarDate | null): KeyDate[] {
  return date === null ? [] : [{ dateField, date }];
}

export function compareByDate(first: KeyDate, second: KeyDate): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Lists the dates on which the item runs out or renews, earliest first. */
export function listTermDates(item: Item): KeyDate[] {
  switch (item.type) {
    case 'product':
      return toKeyDates('warrantyEnd', computeWarrantyEnd(item.purchaseDate, item.warrantyMonths));
    case 'document':
      return toKeyDates('expiryDate', item.expiryDate);
    case 'contract':
      return [
        ...toKeyDates('endDate', item.endDate),
        ...toKeyDates('renewalDate', item.renewalDate),
      ].sort(compareByDate);
  }
}

/** Lists the item's key dates as of `today`, earliest first. A passed notice deadline is not one. */
export function listKeyDates(item: Item, today: CalendarDate): KeyDate[] {
  const deadline = item.type === 'contract' ? computeNoticeDeadline(item, today) : null;
  if (deadline === null || deadline < today) return listTermDates(item);
  return [...toKeyDates('noticeDeadline', deadline), ...listTermDates(item)].sort(compareByDate);
}

/** Lists every date that is, was or will be a key date of the item. */
export function listLifetimeKeyDates(item: Item): KeyDate[] {
  const deadlines = item.type === 'contract' ? listNoticeDeadlines(item) : [];
  return [
    ...deadlines.flatMap((date) => toKeyDates('noticeDeadline', date)),
    ...listTermDates(item),
  ];
}

/** Returns the earliest key date that is not too old for `window`, or else the latest old one. */
export function selectKeyDate(item: Item, window: AttentionWindow): KeyDate | null {
  const keyDates = listKeyDates(item, window.today);
  return keyDates.find(({ date }) => date >= window.firstDate) ?? keyDates.at(-1) ?? null;
}

/** Returns the date from which the item's term runs. */
export function getStartDate(item: Item): CalendarDate | null {
  switch (item.type) {
    case 'product':
      return item.purchaseDate;
    case 'document':
      return item.issueDate;
    case 'contract':
      return item.startDate;
  }
}
