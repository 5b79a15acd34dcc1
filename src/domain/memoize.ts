/** Calls `createValue` once for each key. */
export function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, createValue(key));
    return values.get(key) as Value;
  };
}
