import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';

import { buildScanHtml, choosePageSize, type InlineImage } from '../../src/adapters/scan-html';
import type { Size } from '../../src/domain/size';

import { launchChromium } from './chromium';

const PORTRAIT = { width: 1240, height: 1754 };
const LANDSCAPE = { width: 1754, height: 1240 };
const RECEIPT = { width: 400, height: 2400 };

const SCAN_SHAPES: Record<string, Size[]> = {
  portrait: [PORTRAIT],
  landscape: [LANDSCAPE],
  receipt: [RECEIPT],
  mixed: [PORTRAIT, LANDSCAPE, RECEIPT],
};

const POINTS_PER_INCH = 72;

let browser: Browser;
let page: Page;

before(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

after(() => browser.close());

/** The frame shows a cut edge and the circle a distortion. The number keeps the JPEGs distinct. */
async function buildImage({ width, height }: Size, pageNumber: number): Promise<InlineImage> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#f4efe2" stroke="#b00" stroke-width="24"/>
    <circle cx="50%" cy="50%" r="${100 + pageNumber}" fill="#246"/>
    <text x="40" y="140" font-size="120">${pageNumber}</text>
  </svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { width, height, jpegBase64: jpeg.toString('base64') };
}

function buildImages(shapes: Size[], pageCount: number): Promise<InlineImage[]> {
  return Promise.all(
    Array.from({ length: pageCount }, (_, index) =>
      buildImage(shapes[index % shapes.length], index + 1),
    ),
  );
}

async function printImages(images: InlineImage[]): Promise<Buffer> {
  const pageSize = choosePageSize(images);
  await page.setContent(buildScanHtml(images, pageSize));
  return page.pdf({
    width: `${pageSize.width / POINTS_PER_INCH}in`,
    height: `${pageSize.height / POINTS_PER_INCH}in`,
  });
}

for (const [name, shapes] of Object.entries(SCAN_SHAPES)) {
  for (const pageCount of [1, 3, 50]) {
    test(`prints ${pageCount} ${name} images on exactly ${pageCount} pages`, async () => {
      const pdf = await printImages(await buildImages(shapes, pageCount));
      assert.equal((await PDFDocument.load(pdf)).getPageCount(), pageCount);
    });
  }
}

test('keeps the PDF within 1 KB a page of the JPEG sizes', async () => {
  const images = await buildImages(SCAN_SHAPES.mixed, 50);
  const jpegBytes = images.reduce(
    (sum, image) => sum + Buffer.byteLength(image.jpegBase64, 'base64'),
    0,
  );
  const overheadBytes = (await printImages(images)).length - jpegBytes;
  assert.ok(overheadBytes < 50 * 1024, `overheadBytes is ${overheadBytes}`);
});

// WebKit lays out an A4 page 743 CSS pixels wide, and Chromium 793.
for (const layoutWidth of [743, 793]) {
  test(`fits every image undistorted on a page that is ${layoutWidth} pixels wide`, async () => {
    const images = await buildImages(SCAN_SHAPES.mixed, 3);
    const pageSize = choosePageSize(images);
    const layoutHeight = Math.floor((layoutWidth * pageSize.height) / pageSize.width);
    await page.setViewportSize({ width: layoutWidth, height: layoutHeight });
    await page.setContent(buildScanHtml(images, pageSize));

    for (const [index, image] of images.entries()) {
      const pageBox = await page.locator('div').nth(index).boundingBox();
      const imageBox = await page.locator('img').nth(index).boundingBox();
      assert.ok(pageBox && imageBox);
      assert.ok(pageBox.height < layoutHeight && imageBox.width <= layoutWidth);
      assert.ok(Math.abs(imageBox.height - (imageBox.width * image.height) / image.width) < 1);
    }
  });
}
