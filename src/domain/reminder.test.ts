import * as fc from 'fast-check';

import { addUtcDays, assertProperty, dateArbitrary, TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import { OFFSET_DAYS } from './item';
import { computeFireAt } from './reminder';

it.each([
  [30, '2027-03-16T08:00:00.000Z'],
  [7, '2027-04-08T07:00:00.000Z'],
])('fires the %i-day reminder of 2027-04-15 in Berlin at %s', (offsetDays, expectedInstant) => {
  expect(computeFireAt('2027-04-15', offsetDays, 9).toISOString()).toBe(expectedInstant);
});

it('fires an hour later when daylight saving skips reminderHour', () => {
  expect(computeFireAt('2027-04-04', 7, 2)).toEqual(new Date('2027-03-28T03:00+02:00'));
});

it.each(TIME_ZONES)('fires at the local reminderHour, offsetDays earlier, in %s', (timeZone) => {
  setTimeZone(timeZone);
  const hourArbitrary = fc.integer({ min: 0, max: 23 });
  assertProperty(
    fc.property(
      dateArbitrary,
      fc.constantFrom(...OFFSET_DAYS),
      hourArbitrary,
      (date, offsetDays, hour) => {
        const localTime = `${addUtcDays(date, -offsetDays)}T${String(hour).padStart(2, '0')}:00`;
        expect(computeFireAt(date, offsetDays, hour)).toEqual(new Date(localTime));
      },
    ),
  );
});
