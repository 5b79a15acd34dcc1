import { TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import { createFormatter } from './formatter';

const english = createFormatter('en-GB');

function replaceNoBreakSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('shows a calendar date as the same day', () => {
    expect(english.formatDate('2026-06-07', 'long')).toBe('7 June 2026');
  });

  it.each(['00:30', '23:30'])('shows an instant at %s on its local day', (time) => {
    const instant = new Date(`2026-06-07T${time}`).toISOString();
    expect(english.formatInstant(instant, 'long')).toBe('7 June 2026');
  });

  it('shows the reminder hour unshifted', () => {
    expect(english.formatHour(18)).toBe('18:00');
  });
});

describe.each([
  {
    languageTag: 'en-US',
    date: 'February 20, 2027',
    amount: '€1,299.90',
    hour: '6:00 PM',
    separator: '.',
  },
  {
    languageTag: 'de-DE',
    date: '20. Februar 2027',
    amount: '1.299,90 €',
    hour: '18:00',
    separator: ',',
  },
  {
    languageTag: 'ro-RO',
    date: '20 februarie 2027',
    amount: '1.299,90 EUR',
    hour: '18:00',
    separator: ',',
  },
])('$languageTag', ({ languageTag, date, amount, hour, separator }) => {
  const formatter = createFormatter(languageTag);

  it(`writes a date as ${date}`, () => {
    expect(formatter.formatDate('2027-02-20', 'long')).toBe(date);
  });

  it(`writes an amount as ${amount}`, () => {
    expect(replaceNoBreakSpaces(formatter.formatAmount('1299.90', 'EUR'))).toBe(amount);
  });

  it(`writes an hour as ${hour}`, () => {
    expect(replaceNoBreakSpaces(formatter.formatHour(18))).toBe(hour);
  });

  it(`has the decimal separator "${separator}"`, () => {
    expect(formatter.decimalSeparator).toBe(separator);
  });
});

it.each([
  ['2027-02-20', '20 Feb'],
  ['2028-02-20', '20 Feb 2028'],
])('shows the year only outside the current one: %s as %s', (date, expectedText) => {
  expect(english.formatNearDate(date, '2027-01-11')).toBe(expectedText);
});

it.each([
  ['1200', 'JPY', 'JP¥1,200'],
  ['999999999999.999', 'KWD', 'KWD 999,999,999,999.999'],
])('keeps every digit of %s %s', (amount, currency, expectedText) => {
  expect(replaceNoBreakSpaces(english.formatAmount(amount, currency))).toBe(expectedText);
});

it('names a currency without an amount', () => {
  expect(english.formatCurrencyName('RON')).toBe('Romanian lei');
});

it.each([
  [1, '1 KB'],
  [1.5 * 1024 ** 2, '1.5 MB'],
  [25 * 1024 ** 2, '25 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('writes %i bytes as %s', (sizeBytes, expectedText) => {
  expect(replaceNoBreakSpaces(english.formatSize(sizeBytes))).toBe(expectedText);
});
