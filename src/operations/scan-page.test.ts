import { getEditedSize, rotatePage, type ScanPage } from './scan-page';

const PAGE: ScanPage = {
  id: 'page',
  originalUri: 'file:///page.jpg',
  thumbnail: { uri: 'file:///thumbnail.jpg', width: 200, height: 400 },
  rotation: 0,
  crop: { left: 0, top: 0, width: 0.5, height: 0.125 },
};

test('carries a crop at the top left to the top right', () => {
  expect(rotatePage(PAGE).crop).toEqual({ left: 0.875, top: 0, width: 0.125, height: 0.5 });
});

test('returns to the same page after four rotations', () => {
  expect(rotatePage(rotatePage(rotatePage(rotatePage(PAGE))))).toEqual(PAGE);
});

test('swaps the edited width and height in a rotation', () => {
  expect(getEditedSize(PAGE)).toEqual({ width: 100, height: 50 });
  expect(getEditedSize(rotatePage(PAGE))).toEqual({ width: 50, height: 100 });
});
