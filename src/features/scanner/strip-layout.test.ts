import {
  computeAutoScrollSpeed,
  computeCenteredOffset,
  computeStripLayout,
  SLOT_WIDTH,
} from './strip-layout';

test('centres a strip that fits its viewport, which then cannot scroll', () => {
  expect(computeStripLayout(4, 4 * SLOT_WIDTH + 100)).toMatchObject({
    padding: 50,
    maxScrollOffset: 0,
  });
});

test('stops at either end when centring the first or last slot', () => {
  const layout = computeStripLayout(50, 390);

  expect(computeCenteredOffset(0, layout)).toBe(0);
  expect(computeCenteredOffset(49, layout)).toBe(50 * SLOT_WIDTH + 2 * layout.padding - 390);
});

test('scrolls towards the edge that the pointer is near', () => {
  const directions = [10, 195, 380].map((x) => Math.sign(computeAutoScrollSpeed(x, 390)));

  expect(directions).toEqual([-1, 0, 1]);
});

test('scrolls no faster beyond an edge than on it', () => {
  expect(computeAutoScrollSpeed(900, 390)).toBe(computeAutoScrollSpeed(390, 390));
});
