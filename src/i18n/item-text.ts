import { differenceInMonths } from 'date-fns/differenceInMonths';

import { countDaysUntil, toLocalInstant, type CalendarDate } from '../domain/calendar-date';
import type { Contract, Item } from '../domain/item';
import { getDateStatus, type AttentionWindow, type KeyDate } from '../domain/key-dates';

import type { Localization } from './localization';

export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "€29.90 a month" */
function describeCost(contract: Contract, { t, formatAmount }: Localization): string | null {
  if (contract.amount === null) return null;
  const amount = formatAmount(contract.amount, contract.currency);
  return contract.billingFrequency
    ? t(`item.cost.${contract.billingFrequency}`, { amount })
    : amount;
}

function describeSource(item: Item, localization: Localization): string | null {
  switch (item.type) {
    case 'product':
      return item.brand || item.store;
    case 'document':
      return item.issuer;
    case 'contract':
      return item.provider || describeCost(item, localization);
  }
}

/** "Warranty ends 20 Feb" */
export function describeKeyDate(
  { dateField, date }: KeyDate,
  today: CalendarDate,
  { t, formatNearDate }: Localization,
): string {
  const tense =
    date < today && dateField !== 'noticeDeadline'
      ? (`past.${dateField}` as const)
      : (`upcoming.${dateField}` as const);
  return t(`item.${tense}`, { date: formatNearDate(date, today) });
}

/** "Warranty ends 20 Feb · Bosch" */
export function describeItemRow(
  item: Item,
  keyDate: KeyDate | null,
  today: CalendarDate,
  localization: Localization,
): string {
  const dateText = keyDate
    ? describeKeyDate(keyDate, today, localization)
    : localization.t(`item.undated.${item.type}`);
  return joinParts([dateText, describeSource(item, localization)]);
}

/** "Product · Bosch Serie 6" */
export function describeItemKind(item: Item, { t }: Localization): string {
  const typeName = t(`item.type.${item.type}`);
  switch (item.type) {
    case 'product':
      return joinParts([typeName, `${item.brand} ${item.model}`.trim()]);
    case 'document':
      return joinParts([
        item.docKind === 'other' ? typeName : t(`item.docKind.${item.docKind}`),
        item.issuer,
      ]);
    case 'contract':
      return joinParts([typeName, item.provider]);
  }
}

/** "Expired", "Today", "in 12 days", "in 5 months" or "in 4 years". Long spans are rounded down. */
export function describeCountdown(
  date: CalendarDate,
  window: AttentionWindow,
  { t }: Localization,
): string {
  const status = getDateStatus(date, window);
  if (status === 'expired') return t('item.countdown.expired');
  if (date === window.today) return t('item.countdown.today');

  const now = toLocalInstant(window.today);
  const monthCount = differenceInMonths(toLocalInstant(date), now);
  if (monthCount < 3) return t('item.countdown.days', { count: countDaysUntil(date, now) });
  if (monthCount < 24) return t('item.countdown.months', { count: monthCount });
  return t('item.countdown.years', { count: Math.floor(monthCount / 12) });
}
