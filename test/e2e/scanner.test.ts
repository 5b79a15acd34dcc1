import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import type { Locator, Page } from 'playwright-core';

import type { PreviewParameters } from '../../dev/preview/preview-controls';
import { PAPER_PAGE_SIZE } from '../../dev/preview/services/drawn-images';
import { readPageImages, type PageImage } from '../node/page-images';

import { startPreview, type Preview, type PreviewTab } from './preview';

/** Longer than the strip's long press. */
const HOLD_MS = 600;

interface Point {
  x: number;
  y: number;
}

let preview: Preview;
let tab: PreviewTab;
let page: Page;

before(async () => {
  preview = await startPreview();
});

afterEach(async () => {
  await tab.close();
  assert.deepEqual(tab.pageErrors, []);
});

after(() => preview.close());

function getButton(name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openScanner(parameters?: PreviewParameters): Promise<void> {
  tab = await preview.openPreview({ parameters: { scenario: 'empty', ...parameters } });
  page = tab.page;
  await getButton('Add').click();
  await getButton(/Document/).click();
  await page.getByLabel('Title').fill('Lease');
  await getButton('Scan').click();
  await getButton('Page 1').waitFor();
}

async function findCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  const box = await locator.boundingBox();
  assert.ok(box);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Leaves the mouse button down. */
async function startDrag(from: Point, to: Point, holdMs = 0): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, { steps: 30 });
}

async function drag(from: Point, to: Point, holdMs = 0): Promise<void> {
  await startDrag(from, to, holdMs);
  await page.mouse.up();
}

function listFilePaths(): Promise<string[]> {
  return page.evaluate(() => window.preview.listFilePaths());
}

async function finishScan(): Promise<PageImage[]> {
  await getButton('Done').click();
  await getButton('Gallery').waitFor();
  const pdfPath = (await listFilePaths()).find((path) => path.startsWith('documents/'));
  const bytes = await page.evaluate(async (path) => {
    const response = await fetch(`/app-files/${path}`);
    return [...new Uint8Array(await response.arrayBuffer())];
  }, pdfPath);
  return readPageImages(Uint8Array.from(bytes));
}

async function finishScanAndFindLandscapeIndex(): Promise<number> {
  return (await finishScan()).findIndex(({ width, height }) => width > height);
}

async function readInsets(): Promise<number[]> {
  const sliders = await page.getByRole('slider').all();
  const values = await Promise.all(sliders.map((slider) => slider.getAttribute('aria-valuenow')));
  return values.map(Number);
}

/** Returns the function that maps fractions of the uncropped image to a point on the screen. */
async function openCropEditor(): Promise<(x: number, y: number) => Point> {
  await getButton('Crop').click();
  await getButton('Apply').hover();
  const [top, bottom, left, right] = [
    (await findCenter(page.getByLabel('Top edge'))).y,
    (await findCenter(page.getByLabel('Bottom edge'))).y,
    (await findCenter(page.getByLabel('Left edge'))).x,
    (await findCenter(page.getByLabel('Right edge'))).x,
  ];
  return (x, y) => ({ x: left + x * (right - left), y: top + y * (bottom - top) });
}

function assertNear(actual: number, expected: number, tolerance: number): void {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);
}

test('saves three scanned pages as one PDF that opens in the viewer', async () => {
  await openScanner();

  assert.equal((await finishScan()).length, 3);
  await getButton('Save').click();
  await getButton('Edit').waitFor();
  await getButton(/^Scan 11 Jan 2027.*3 pages/).click();

  await page.getByText('1 of 3').waitFor();
  await page.getByRole('group', { name: 'PDF' }).locator('canvas').first().waitFor();
});

test('reorders the PDF by a long press and a drag', async () => {
  await openScanner();
  await getButton('Rotate').click();

  await drag(await findCenter(getButton('Page 1')), await findCenter(getButton('Page 3')), HOLD_MS);

  assert.equal(await finishScanAndFindLandscapeIndex(), 2);
});

test('keeps the order after a drag without a long press', async () => {
  await openScanner();
  await getButton('Rotate').click();
  const [from, to] = [await findCenter(getButton('Page 1')), await findCenter(getButton('Page 3'))];

  await page.mouse.move(from.x, from.y);
  await Promise.all([page.mouse.down(), page.mouse.move(to.x, to.y), page.mouse.up()]);

  assert.equal(await finishScanAndFindLandscapeIndex(), 0);
});

test('scrolls the strip while a page is held at its edge', async () => {
  await openScanner({ scanPageCount: 12 });
  await getButton('Rotate').click();
  const from = await findCenter(getButton('Page 1'));

  await startDrag(from, { x: 385, y: from.y }, HOLD_MS);
  await page.waitForFunction(() => {
    const addButton = document.querySelector('[aria-label="Add pages"]');
    return addButton && addButton.getBoundingClientRect().right < window.innerWidth;
  });
  await page.mouse.up();

  assert.equal(await finishScanAndFindLandscapeIndex(), 11);
});

test('crops the PDF page by dragging a corner', async () => {
  await openScanner({ scanPageCount: 1 });
  const toPoint = await openCropEditor();

  await drag(toPoint(1, 1), toPoint(0.75, 0.5));
  await getButton('Apply').click();

  const [{ width, height }] = await finishScan();
  assertNear(width / PAPER_PAGE_SIZE.width, 0.75, 0.02);
  assertNear(height / PAPER_PAGE_SIZE.height, 0.5, 0.02);
});

test('moves the crop region by dragging inside it', async () => {
  await openScanner({ scanPageCount: 1 });
  const toPoint = await openCropEditor();
  await drag(toPoint(1, 1), toPoint(0.5, 0.5));

  await drag(toPoint(0.25, 0.25), toPoint(0.9, 0.9));
  await page.locator('[aria-label="Right edge"][aria-valuenow="0"]').waitFor();

  const [top, bottom, left] = await readInsets();
  assert.equal(bottom, 0);
  assertNear(top, 50, 2);
  assertNear(left, 50, 2);
});

test('turns to the next page by a swipe on the preview', async () => {
  await openScanner();
  const center = await findCenter(page.getByRole('img', { name: 'Page 1 of 3' }));

  await drag(center, { x: center.x - 120, y: center.y });

  await page.getByRole('img', { name: 'Page 2 of 3' }).waitFor();
});

test('deletes the page images left by a crash at the next launch', async () => {
  await openScanner();
  assert.notDeepEqual(await listFilePaths(), []);

  await tab.relaunch();

  assert.deepEqual(await listFilePaths(), []);
});
