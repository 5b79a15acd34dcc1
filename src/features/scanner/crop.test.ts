import * as fc from 'fast-check';

import { FULL_CROP } from '../../operations/scan-page';

import { locateHandle, moveCrop, resizeCrop, type CropEdge } from './crop';

const CENTER = { left: 0.25, top: 0.25, width: 0.5, height: 0.5 };

test('moves both edges of a corner', () => {
  expect(resizeCrop(FULL_CROP, ['top', 'right'], { x: -0.25, y: 0.5 })).toEqual({
    left: 0,
    top: 0.5,
    width: 0.75,
    height: 0.5,
  });
});

test('ignores the offset along a single edge', () => {
  expect(resizeCrop(CENTER, ['left'], { x: 0, y: 0.2 })).toEqual(CENTER);
});

test('keeps the size of a region that is moved against the bounds', () => {
  expect(moveCrop(CENTER, { x: 1, y: -1 })).toEqual({ ...CENTER, left: 0.5, top: 0 });
});

test('locates the handle of an edge at its midpoint', () => {
  expect(locateHandle(CENTER, ['right'])).toEqual({ x: 0.75, y: 0.5 });
});

test('keeps the region inside the image and above the minimum size after any drags', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.record({
    edges: fc.subarray<CropEdge>(['left', 'top', 'right', 'bottom'], { maxLength: 2 }),
    offset: fc.record({ x: distance, y: distance }),
  });

  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const { left, top, width, height } = drags.reduce(
        (crop, { edges, offset }) =>
          edges.length > 0 ? resizeCrop(crop, edges, offset) : moveCrop(crop, offset),
        FULL_CROP,
      );
      expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
      expect(Math.max(left + width, top + height)).toBeLessThan(1.000001);
      expect(Math.min(width, height)).toBeGreaterThan(0.099999);
    }),
    { seed: 1 },
  );
});
