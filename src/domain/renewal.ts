import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysUntil,
  toLocalInstant,
  type CalendarDate,
} from './calendar-date';
import type { Item } from './item';
import { listTermDates, selectKeyDate, type AttentionWindow, type KeyDate } from './key-dates';

/** Returns the date that renewing moves, or null unless the item is due or past and renewable. */
export function findRenewableDate(item: Item, window: AttentionWindow): KeyDate | null {
  const keyDate = selectKeyDate(item, window);
  if (item.type === 'product' || !keyDate || keyDate.date > window.lastDate) return null;
  if (keyDate.dateField !== 'noticeDeadline') return keyDate;
  return listTermDates(item).find(({ date }) => date >= keyDate.date) ?? null;
}

/** Adds as many terms of `monthCount` months to `date` as it takes to pass `today`, at least one. */
export function suggestRenewalDate(
  date: CalendarDate,
  monthCount: number,
  today: CalendarDate,
): CalendarDate {
  let termCount = 1;
  while (addCalendarMonths(date, termCount * monthCount) <= today) termCount += 1;
  return addCalendarMonths(date, termCount * monthCount);
}

/** Moves `date` as far as `toDate` is from `fromDate`: in months if that is exact, else in days. */
function shiftDate(date: CalendarDate, fromDate: CalendarDate, toDate: CalendarDate): CalendarDate {
  const monthCount = differenceInCalendarMonths(toLocalInstant(toDate), toLocalInstant(fromDate));
  return addCalendarMonths(fromDate, monthCount) === toDate
    ? addCalendarMonths(date, monthCount)
    : addCalendarDays(date, countDaysUntil(toDate, toLocalInstant(fromDate)));
}

/** Moves the item's `fromDate` to `toDate`. A contract's end and renewal dates move together. */
export function applyRenewal(item: Item, fromDate: CalendarDate, toDate: CalendarDate): Item {
  switch (item.type) {
    case 'product':
      throw new Error(`item ${item.id} has type product, which cannot be renewed`);
    case 'document':
      return { ...item, expiryDate: toDate };
    case 'contract':
      return {
        ...item,
        endDate: item.endDate && shiftDate(item.endDate, fromDate, toDate),
        renewalDate: item.renewalDate && shiftDate(item.renewalDate, fromDate, toDate),
      };
  }
}
