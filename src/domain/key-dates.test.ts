import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { addUtcDays, TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import { toCalendarDate } from './calendar-date';
import {
  computeWarrantyEnd,
  getAttentionWindow,
  getDateStatus,
  listKeyDates,
  selectKeyDate,
} from './key-dates';

const TODAY = '2027-01-11';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2025-01-31', 13, '2026-02-28'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-02-29', 48, '2028-02-29'],
    ['2025-02-20', 240, '2045-02-20'],
  ])('ends a warranty from %s of %i months on %s', (purchaseDate, monthCount, expectedDate) => {
    expect(computeWarrantyEnd(purchaseDate, monthCount)).toBe(expectedDate);
  });

  it.each([
    ['2027-02-20T23:30', 'due'],
    ['2027-02-21T00:00', 'expired'],
  ])('at %s gives the last day 2027-02-20 the status %s', (localTime, expectedStatus) => {
    const window = getAttentionWindow(toCalendarDate(new Date(localTime)));
    expect(getDateStatus('2027-02-20', window)).toBe(expectedStatus);
  });

  it.each([
    [60, 'due'],
    [61, 'valid'],
  ])('gives a date in %i days the status %s', (dayCount, expectedStatus) => {
    const date = addUtcDays(TODAY, dayCount);
    expect(getDateStatus(date, getAttentionWindow(TODAY))).toBe(expectedStatus);
  });

  it.each([
    { renewalDayCount: -200, endDayCount: 20, expectedField: 'endDate' },
    { renewalDayCount: -91, endDayCount: 20, expectedField: 'endDate' },
    { renewalDayCount: -90, endDayCount: 20, expectedField: 'renewalDate' },
    { renewalDayCount: 10, endDayCount: 20, expectedField: 'renewalDate' },
    { renewalDayCount: -300, endDayCount: -200, expectedField: 'endDate' },
  ])(
    'selects $expectedField with renewalDate in $renewalDayCount and endDate in $endDayCount days',
    ({ renewalDayCount, endDayCount, expectedField }) => {
      const contract = buildContract({
        renewalDate: addUtcDays(TODAY, renewalDayCount),
        endDate: addUtcDays(TODAY, endDayCount),
      });
      expect(selectKeyDate(contract, getAttentionWindow(TODAY))?.dateField).toBe(expectedField);
    },
  );
});

it.each([buildProduct({ warrantyMonths: 0 }), buildDocument(), buildContract()])(
  'gives an undated $type no key date',
  (item) => {
    expect(listKeyDates(item, TODAY)).toEqual([]);
  },
);

describe('a contract with a notice period', () => {
  const contract = buildContract({
    endDate: '2027-12-31',
    noticePeriod: { count: 3, unit: 'month' },
  });

  it('has the deadline as its key date through the deadline itself', () => {
    expect(selectKeyDate(contract, getAttentionWindow('2027-09-30'))).toEqual({
      dateField: 'noticeDeadline',
      date: '2027-09-30',
    });
  });

  it('is not expired by a passed deadline', () => {
    expect(listKeyDates(contract, '2027-10-01')).toEqual([
      { dateField: 'endDate', date: '2027-12-31' },
    ]);
  });
});
