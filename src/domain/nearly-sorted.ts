/**
 * Returns `values` stably sorted, with one call of `compare` for a value that is already in order
 * and about 2 log2(d) calls for one that is d positions late. The built-in `sort` need not take
 * advantage of existing order.
 */
export function sortNearlySorted<Value>(
  values: Value[],
  compare: (first: Value, second: Value) => number,
): Value[] {
  const sortedValues: Value[] = [];
  for (const value of values) {
    // The insertion index is within lowIndex..highIndex. Probes go back from the end in growing steps.
    let lowIndex = 0;
    let highIndex = sortedValues.length;
    for (let step = 1; lowIndex < highIndex; step *= 2) {
      const index = Math.max(highIndex - step, Math.floor((lowIndex + highIndex) / 2));
      if (compare(sortedValues[index] as Value, value) > 0) highIndex = index;
      else lowIndex = index + 1;
    }
    sortedValues.splice(lowIndex, 0, value);
  }
  return sortedValues;
}
