export function moveEntry<Entry>(entries: Entry[], fromIndex: number, toIndex: number): Entry[] {
  'worklet';
  const reordered = entries.slice();
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}
