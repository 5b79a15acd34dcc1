import * as fc from 'fast-check';

import { sortNearlySorted } from './nearly-sorted';

const SORTED_VALUES = Array.from({ length: 1000 }, (_, index) => index);

function countComparisons(values: number[]): number {
  const compare = jest.fn((first: number, second: number) => first - second);
  sortNearlySorted(values, compare);
  return compare.mock.calls.length;
}

describe('sortNearlySorted', () => {
  it('agrees with a stable sort on any input', () => {
    const compare = (first: { key: number }, second: { key: number }) => first.key - second.key;
    fc.assert(
      fc.property(fc.array(fc.nat(20), { size: 'medium' }), (keys) => {
        const values = keys.map((key, index) => ({ key, index }));
        expect(sortNearlySorted(values, compare)).toEqual([...values].sort(compare));
      }),
      { seed: 1 },
    );
  });

  it('compares each value of sorted input once', () => {
    expect(countComparisons(SORTED_VALUES)).toBe(999);
  });

  it('stays within 2 n log2(n) comparisons on reversed input', () => {
    expect(countComparisons([...SORTED_VALUES].reverse())).toBeLessThan(2000 * Math.log2(1000));
  });
});
