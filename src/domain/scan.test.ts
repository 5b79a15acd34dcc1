import { MAX_ATTACHMENT_BYTES } from './attachment';
import {
  choosePagePixels,
  computeLongEdge,
  MAX_SCAN_PAGES,
  MIN_PAGE_PIXELS,
  reducePagePixels,
} from './scan';

const A4_INCHES = { width: 8.27, height: 11.69 };

test.each([
  [1, 250],
  [MAX_SCAN_PAGES, 170],
])('renders a scan of %i A4 pages at about %i dpi', (pageCount, expectedDpi) => {
  const longEdge = computeLongEdge(A4_INCHES, choosePagePixels(pageCount));

  expect(longEdge / A4_INCHES.height).toBeCloseTo(expectedDpi, -1);
});

test('keeps a long receipt over 600 pixels wide in a full scan', () => {
  const longEdge = computeLongEdge({ width: 1, height: 6 }, choosePagePixels(MAX_SCAN_PAGES));

  expect(longEdge / 6).toBeGreaterThan(600);
});

test('reduces the pixel count by more than the ratio of the excess', () => {
  expect(reducePagePixels(4_000_000, 2 * MAX_ATTACHMENT_BYTES)).toBeLessThan(2_000_000);
});

test('never reduces the pixel count below MIN_PAGE_PIXELS', () => {
  expect(reducePagePixels(4_000_000, 100 * MAX_ATTACHMENT_BYTES)).toBe(MIN_PAGE_PIXELS);
});
