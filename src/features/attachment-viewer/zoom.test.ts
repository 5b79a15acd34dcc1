import { clampZoom, NO_ZOOM, zoomAround } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
/** Fits the viewport at 400 × 200. */
const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };
/** Fits the viewport at 100 × 800. */
const RECEIPT_IMAGE = { width: 300, height: 2400 };

describe('zoomAround', () => {
  test('does not move the image when the focus is the centre', () => {
    expect(zoomAround(NO_ZOOM, 3, CENTER, VIEWPORT)).toEqual({ scale: 3, x: 0, y: 0 });
  });

  test('keeps the corner under the focus in place', () => {
    expect(zoomAround(NO_ZOOM, 2, { x: 0, y: 0 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 400 });
  });

  test('is undone by zooming back around the same focus', () => {
    const zoom = { scale: 2, x: 30, y: -50 };
    const focus = { x: 120, y: 640 };

    expect(zoomAround(zoomAround(zoom, 4, focus, VIEWPORT), 2, focus, VIEWPORT)).toEqual(zoom);
  });

  test.each([
    [0.2, 1],
    [50, 8],
  ])('limits requestedScale %d to %d', (requestedScale, expectedScale) => {
    expect(zoomAround(NO_ZOOM, requestedScale, CENTER, VIEWPORT).scale).toBe(expectedScale);
  });

  test('does not drift when pinching beyond the largest scale', () => {
    const zoom = { scale: 8, x: 30, y: -50 };

    expect(zoomAround(zoom, 9, { x: 10, y: 10 }, VIEWPORT)).toEqual(zoom);
  });
});

describe('clampZoom', () => {
  test('centres an image that is not zoomed', () => {
    expect(clampZoom({ scale: 1, x: 90, y: 90 }, LANDSCAPE_IMAGE, VIEWPORT)).toEqual(NO_ZOOM);
  });

  test('keeps an offset that leaves no gap', () => {
    const zoom = { scale: 8, x: -1000, y: 300 };

    expect(clampZoom(zoom, LANDSCAPE_IMAGE, VIEWPORT)).toEqual(zoom);
  });

  test.each([
    [999, 400],
    [-999, -400],
  ])('stops x %d at the edge of a wide image, and centres y', (x, expectedX) => {
    const zoom = clampZoom({ scale: 3, x, y: 50 }, LANDSCAPE_IMAGE, VIEWPORT);

    expect(zoom).toEqual({ scale: 3, x: expectedX, y: 0 });
  });

  test('stops y at the edge of a tall image, and centres x', () => {
    const zoom = clampZoom({ scale: 3, x: 50, y: 999 }, RECEIPT_IMAGE, VIEWPORT);

    expect(zoom).toEqual({ scale: 3, x: 0, y: 800 });
  });
});
