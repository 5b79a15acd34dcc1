import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** A day without a time or zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** The range that the date pickers offer and the item schemas accept. */
export const MIN_DATE: CalendarDate = '1900-01-01';
export const MAX_DATE: CalendarDate = '2199-12-31';

/** Returns the local day of `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns `date` at the local `hour`. The default, noon, is clear of daylight saving changes. */
export function toLocalInstant(date: CalendarDate, hour = 12): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)), hour);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(date), monthCount));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(lastDayOfMonth(toLocalInstant(date)));
}

/** Returns 0 on the day itself and a negative count after it. */
export function countDaysUntil(date: CalendarDate, now: Date): number {
  return differenceInCalendarDays(toLocalInstant(date), now);
}
