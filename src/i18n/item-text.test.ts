import { TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';
import { getAttentionWindow } from '../domain/key-dates';

import { describeCountdown, describeKeyDate } from './item-text';
import { getLocalization } from './localization';

const TODAY = '2027-01-11';
const english = getLocalization('en', []);

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['2020-01-01', 'Expired'],
    ['2027-01-10', 'Expired'],
    [TODAY, 'Today'],
    ['2027-01-12', 'in 1 day'],
    ['2027-01-31', 'in 20 days'],
    ['2027-04-10', 'in 89 days'],
    ['2027-04-11', 'in 3 months'],
    ['2029-01-10', 'in 23 months'],
    ['2031-12-31', 'in 4 years'],
  ])('counts down to %s as "%s"', (date, expectedText) => {
    expect(describeCountdown(date, getAttentionWindow(TODAY), english)).toBe(expectedText);
  });
});

it.each([
  [TODAY, 'Warranty ends 11 Jan'],
  ['2027-01-10', 'Warranty ended 10 Jan'],
])('describes a warranty that ends on %s as "%s"', (date, expectedText) => {
  expect(describeKeyDate({ dateField: 'warrantyEnd', date }, TODAY, english)).toBe(expectedText);
});
