import * as fc from 'fast-check';

import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { assertProperty, dateArbitrary, TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import { getAttentionWindow } from './key-dates';
import { applyRenewal, findRenewableDate, suggestRenewalDate } from './renewal';

const TODAY = '2027-01-11';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-02-28', 60, '2032-02-28'],
    ['2023-05-10', 12, '2027-05-10'],
    ['2026-01-11', 12, '2028-01-11'],
    ['2026-10-31', 1, '2027-01-31'],
  ])('renews %s by terms of %i months to %s', (date, monthCount, expectedDate) => {
    expect(suggestRenewalDate(date, monthCount, TODAY)).toBe(expectedDate);
  });

  it('suggests a date after both the old date and today', () => {
    const monthCountArbitrary = fc.constantFrom(6, 12, 24, 60, 120);
    assertProperty(
      fc.property(dateArbitrary, monthCountArbitrary, dateArbitrary, (date, monthCount, today) => {
        const suggestion = suggestRenewalDate(date, monthCount, today);
        expect(suggestion > date && suggestion > today).toBe(true);
      }),
    );
  });

  it.each([
    ['whole months', '2027-02-28', '2027-03-01'],
    ['days', '2027-04-10', '2027-04-11'],
  ])('moves endDate and renewalDate together by %s', (_, endDate, renewalDate) => {
    const contract = buildContract({ endDate: '2027-01-31', renewalDate: '2027-02-01' });
    expect(applyRenewal(contract, '2027-01-31', endDate)).toEqual({
      ...contract,
      endDate,
      renewalDate,
    });
  });
});

it('leaves an unset contract date unset', () => {
  const contract = buildContract({ renewalDate: '2027-02-01' });
  expect(applyRenewal(contract, '2027-02-01', '2028-02-01')).toEqual({
    ...contract,
    renewalDate: '2028-02-01',
  });
});

describe('findRenewableDate', () => {
  const window = getAttentionWindow(TODAY);

  it.each(['2020-01-01', TODAY, '2027-03-12'])('offers a document that expires on %s', (date) => {
    expect(findRenewableDate(buildDocument({ expiryDate: date }), window)).toEqual({
      dateField: 'expiryDate',
      date,
    });
  });

  it.each([
    ['a product', buildProduct()],
    ['an undated document', buildDocument()],
    ['a document that expires in 61 days', buildDocument({ expiryDate: '2027-03-13' })],
  ])('does not offer %s', (_, item) => {
    expect(findRenewableDate(item, window)).toBeNull();
  });

  it('offers the end of the term whose notice deadline is due', () => {
    const contract = buildContract({
      endDate: '2027-04-30',
      noticePeriod: { count: 3, unit: 'month' },
    });
    expect(findRenewableDate(contract, window)).toEqual({
      dateField: 'endDate',
      date: '2027-04-30',
    });
  });
});
