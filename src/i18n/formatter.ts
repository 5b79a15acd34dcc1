import type { DecimalSeparator } from '../domain/amount';
import { toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import { getFractionDigitCount } from '../domain/currency';
import { memoize } from '../domain/memoize';

const DATE_STYLES = {
  /** 20 February 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 20 February */
  longWithoutYear: { day: 'numeric', month: 'long' },
  /** 20 Feb 2027 */
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 20 Feb */
  shortWithoutYear: { day: 'numeric', month: 'short' },
  /** Saturday 20 February */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const SIZE_UNITS = ['KB', 'MB', 'GB'];

export interface Formatter {
  decimalSeparator: DecimalSeparator;
  formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES): string;
  /** Leaves out the year when it is the year of `today`. */
  formatNearDate(date: CalendarDate, today: CalendarDate): string;
  /** Formats the local day of an ISO instant. */
  formatInstant(instant: string, style: keyof typeof DATE_STYLES): string;
  formatHour(hour: number): string;
  formatAmount(amount: string, currency: string | null): string;
  formatCurrencyName(currency: string): string;
  formatSize(sizeBytes: number): string;
}

/** Building an Intl formatter is slow on Hermes, so each is built once. */
export function createFormatter(languageTag: string): Formatter {
  // Dates and hours are written and read in UTC, so a cached formatter survives a change of zone.
  const getDateFormat = memoize(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getAmountFormat = memoize((currency: string | null) => {
    if (currency === null) return new Intl.NumberFormat(languageTag);
    return new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: getFractionDigitCount(currency),
      maximumFractionDigits: 3,
    });
  });
  const hourFormat = new Intl.DateTimeFormat(languageTag, { timeStyle: 'short', timeZone: 'UTC' });
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

  const formatDate: Formatter['formatDate'] = (date, style) =>
    getDateFormat(style).format(new Date(`${date}T12:00:00Z`));

  return {
    decimalSeparator: decimalFormat.format(1.5).includes(',') ? ',' : '.',
    formatDate,
    formatNearDate: (date, today) =>
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortWithoutYear' : 'short'),
    formatInstant: (instant, style) => formatDate(toCalendarDate(new Date(instant)), style),
    formatHour: (hour) => hourFormat.format(Date.UTC(2000, 0, 1, hour)),
    // An amount has at most 15 digits, which a double holds exactly.
    formatAmount: (amount, currency) => getAmountFormat(currency).format(Number(amount)),
    // Hermes has no Intl.DisplayNames, so the name is cut out of a formatted amount.
    formatCurrencyName: memoize((currency: string) =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        currencyDisplay: 'name',
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      })
        .format(2)
        .replace('2', '')
        .trim(),
    ),
    formatSize: (sizeBytes) => {
      const unitIndex = SIZE_UNITS.findLastIndex(
        (_, index) => index === 0 || sizeBytes >= 1024 ** (index + 1),
      );
      const size = sizeBytes / 1024 ** (unitIndex + 1);
      const roundedSize = unitIndex === 0 ? Math.ceil(size) : size;
      return `${decimalFormat.format(roundedSize)}\u00a0${SIZE_UNITS[unitIndex]}`;
    },
  };
}
