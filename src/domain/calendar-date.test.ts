import * as fc from 'fast-check';

import { addUtcDays, assertProperty, dateArbitrary, TIME_ZONES } from '../../test/properties';
import { setTimeZone } from '../../test/time-zone';

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysUntil,
  getMonthEnd,
  toCalendarDate,
  toLocalInstant,
} from './calendar-date';

const hourArbitrary = fc.integer({ min: 0, max: 23 });
const dayCountArbitrary = fc.integer({ min: -800, max: 800 });

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each(['00:30', '23:30'])('keeps the day of a date picked at %s', (time) => {
    expect(toCalendarDate(new Date(`2026-06-07T${time}`))).toBe('2026-06-07');
  });

  it('reads every local hour of a date back as that date', () => {
    assertProperty(
      fc.property(dateArbitrary, hourArbitrary, (date, hour) => {
        expect(toCalendarDate(toLocalInstant(date, hour))).toBe(date);
      }),
    );
  });

  it('adds days without regard to daylight saving', () => {
    assertProperty(
      fc.property(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
        expect(addCalendarDays(date, dayCount)).toBe(addUtcDays(date, dayCount));
      }),
    );
  });

  it('counts the same days at every hour', () => {
    assertProperty(
      fc.property(dateArbitrary, dayCountArbitrary, hourArbitrary, (date, dayCount, hour) => {
        const now = toLocalInstant(date, hour);
        expect(countDaysUntil(addUtcDays(date, dayCount), now)).toBe(dayCount);
      }),
    );
  });

  it.each([
    ['2027-03-28', '2027-03-29'],
    ['2027-04-04', '2027-04-05'],
    ['2027-10-31', '2027-11-01'],
  ])('counts 1 day from %s, a daylight saving change, to %s', (today, tomorrow) => {
    expect(countDaysUntil(tomorrow, new Date(`${today}T00:00`))).toBe(1);
  });

  it('keeps the day of the month when adding months, or clamps it to the last one', () => {
    assertProperty(
      fc.property(dateArbitrary, fc.integer({ min: -240, max: 240 }), (date, monthCount) => {
        const start = new Date(date);
        const monthEnd = new Date(
          Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + monthCount + 1, 0),
        );
        monthEnd.setUTCDate(Math.min(start.getUTCDate(), monthEnd.getUTCDate()));

        expect(addCalendarMonths(date, monthCount)).toBe(monthEnd.toISOString().slice(0, 10));
      }),
    );
  });

  it.each([
    ['2028-02-10', '2028-02-29'],
    ['2100-02-01', '2100-02-28'],
    ['2027-12-31', '2027-12-31'],
  ])('ends the month of %s on %s', (date, expectedDate) => {
    expect(getMonthEnd(date)).toBe(expectedDate);
  });
});
