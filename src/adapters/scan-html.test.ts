import { choosePageSize } from './scan-html';

const PORTRAIT = { width: 2100, height: 2970 };
const LANDSCAPE = { width: 2970, height: 2100 };
const RECEIPT = { width: 500, height: 3000 };

test.each([
  ['portrait pages', [PORTRAIT, PORTRAIT], 595, 842],
  ['landscape pages', [LANDSCAPE], 842, 595],
  ['receipts', [RECEIPT], 595, 3570],
  ['a receipt among portrait pages', [RECEIPT, PORTRAIT, PORTRAIT], 595, 842],
  ['a receipt and a landscape page', [RECEIPT, LANDSCAPE], 595, 841],
  ['an image longer than a PDF page can be', [{ width: 10, height: 3000 }], 595, 14_400],
])('chooses the page size for %s', (_name, images, width, height) => {
  expect(choosePageSize(images)).toEqual({ width, height });
});

test('throws for an empty list', () => {
  expect(() => choosePageSize([])).toThrow('images is empty');
});
