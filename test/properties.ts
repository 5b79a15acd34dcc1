import * as fc from 'fast-check';

const SEED = 20_270_111;
const DAY_MS = 86_400_000;

/** Time zones on both sides of UTC, two of which change to daylight saving in opposite seasons. */
export const TIME_ZONES = ['Europe/Berlin', 'Pacific/Honolulu', 'Pacific/Auckland'];

/** Checks `property` on the same generated values in every run. */
export function assertProperty<Values>(property: fc.IProperty<Values>): void {
  fc.assert(property, { seed: SEED, numRuns: 300 });
}

/** Runs fewer cases than `assertProperty`, since each one opens a vault. */
export function assertAsyncProperty<Values>(property: fc.IAsyncProperty<Values>): Promise<void> {
  return fc.assert(property, { seed: SEED, numRuns: 15 });
}

/** Adds days in UTC, independently of the app's local-time arithmetic. */
export function addUtcDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export const dateArbitrary = fc
  .integer({ min: 0, max: 60 * 365 })
  .map((dayCount) => addUtcDays('2000-01-01', dayCount));

/** Any graphemes, mixed with the characters that matter to CSV, JSON, SQL and the catalogs. */
export const textArbitrary = fc.string({
  maxLength: 12,
  unit: fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...`"',;=+-@%_\\ \t\r\n0123E`, '\r\n', '{{', '$t(', 'ș', 'ß'),
  ),
});
