import {
  addCalendarDays,
  addCalendarMonths,
  getMonthEnd,
  type CalendarDate,
} from './calendar-date';
import type { Contract, NoticePeriod } from './item';

type ContractTerms = Pick<Contract, 'endDate' | 'renewalDate' | 'noticePeriod'>;

function listLastDays({ endDate, renewalDate }: ContractTerms): CalendarDate[] {
  const dayBeforeRenewal = renewalDate && addCalendarDays(renewalDate, -1);
  return [endDate, dayBeforeRenewal].filter((date) => date !== null).sort();
}

function subtractPeriod(lastDay: CalendarDate, { count, unit }: NoticePeriod): CalendarDate {
  if (unit === 'day') return addCalendarDays(lastDay, -count);
  if (unit === 'week') return addCalendarDays(lastDay, -7 * count);
  const deadline = addCalendarMonths(lastDay, -count);
  return lastDay === getMonthEnd(lastDay) ? getMonthEnd(deadline) : deadline;
}

/** Returns the last day to cancel the term that runs on `today`. That day may have passed. */
export function computeNoticeDeadline(
  terms: ContractTerms,
  today: CalendarDate,
): CalendarDate | null {
  if (!terms.noticePeriod) return null;
  const lastDay = listLastDays(terms).find((date) => date >= today);
  return lastDay ? subtractPeriod(lastDay, terms.noticePeriod) : null;
}

/** Lists the deadline of each term, except one that passes while the previous term still runs. */
export function listNoticeDeadlines(terms: ContractTerms): CalendarDate[] {
  const { noticePeriod } = terms;
  if (!noticePeriod) return [];
  const deadlines = new Set(listLastDays(terms).map((date) => subtractPeriod(date, noticePeriod)));
  return [...deadlines].filter((deadline) => computeNoticeDeadline(terms, deadline) === deadline);
}
