import * as fc from 'fast-check';

import { buildContract } from '../../test/builders';
import { assertProperty, dateArbitrary, TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import { NOTICE_UNITS, type NoticePeriod } from './item';
import { computeNoticeDeadline, listNoticeDeadlines } from './notice-deadline';

const TODAY = '2027-01-11';
const THREE_MONTHS: NoticePeriod = { count: 3, unit: 'month' };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-12-31', 3, 'month', '2027-09-30'],
    ['2027-06-30', 3, 'month', '2027-03-31'],
    ['2027-02-28', 1, 'month', '2027-01-31'],
    ['2027-05-30', 3, 'month', '2027-02-28'],
    ['2027-06-15', 3, 'month', '2027-03-15'],
    ['2027-04-10', 4, 'week', '2027-03-13'],
    ['2027-04-10', 14, 'day', '2027-03-27'],
  ] as const)('maps endDate %s with a %i-%s notice to %s', (endDate, count, unit, expectedDate) => {
    const contract = buildContract({ endDate, noticePeriod: { count, unit } });
    expect(computeNoticeDeadline(contract, TODAY)).toBe(expectedDate);
  });

  it('counts back from the day before renewalDate', () => {
    const contract = buildContract({ renewalDate: '2028-01-01', noticePeriod: THREE_MONTHS });
    expect(computeNoticeDeadline(contract, TODAY)).toBe('2027-09-30');
  });
});

it.each([
  ['2027-06-30', '2027-03-31'],
  ['2027-07-01', '2028-09-30'],
  ['2029-01-01', null],
])('on %s takes the deadline %s, of the earliest term still running', (today, expectedDate) => {
  const contract = buildContract({
    renewalDate: '2027-07-01',
    endDate: '2028-12-31',
    noticePeriod: THREE_MONTHS,
  });
  expect(computeNoticeDeadline(contract, today)).toBe(expectedDate);
});

it.each([
  ['notice period', buildContract({ endDate: '2027-12-31' })],
  ['last day', buildContract({ noticePeriod: THREE_MONTHS })],
])('has no deadline without a %s', (_, contract) => {
  expect(computeNoticeDeadline(contract, TODAY)).toBeNull();
});

it('lists one deadline when endDate and renewalDate describe the same term', () => {
  const contract = buildContract({
    endDate: '2027-12-31',
    renewalDate: '2028-01-01',
    noticePeriod: THREE_MONTHS,
  });
  expect(listNoticeDeadlines(contract)).toEqual(['2027-09-30']);
});

it('lists every deadline that is upcoming on some day', () => {
  const noticePeriodArbitrary = fc.record({
    count: fc.integer({ min: 1, max: 365 }),
    unit: fc.constantFrom(...NOTICE_UNITS),
  });
  const termsArbitrary = fc.record({
    endDate: dateArbitrary,
    renewalDate: dateArbitrary,
    noticePeriod: noticePeriodArbitrary,
  });

  assertProperty(
    fc.property(termsArbitrary, dateArbitrary, (terms, today) => {
      const deadline = computeNoticeDeadline(terms, today);
      fc.pre(deadline !== null && deadline >= today);
      expect(listNoticeDeadlines(terms)).toContain(deadline);
    }),
  );
});
