import assert from 'node:assert/strict';

import type { Locator } from 'playwright-core';

import { PAPER_PAGE_SIZE } from '../../dev/preview/services/drawn-images';
import { readPageImages, type PageImage } from '../node/page-images';

import type { AppDriver } from './app-driver';
import { testFlow } from './test-flow';

/** Longer than the strip's long press. */
const HOLD_MS = 600;

interface Point {
  x: number;
  y: number;
}

function getLastButton(app: AppDriver, name: string | RegExp): Locator {
  return app.getControl(name).last();
}

async function openScanner(app: AppDriver): Promise<void> {
  await getLastButton(app, 'Add').click();
  await getLastButton(app, /Document/).click();
  await app.page.getByLabel('Title').fill('Lease');
  await getLastButton(app, 'Scan').click();
  await getLastButton(app, 'Page 1').waitFor();
}

async function findCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  const box = await locator.boundingBox();
  assert.ok(box);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Leaves the mouse button down. */
async function startDrag(app: AppDriver, from: Point, to: Point, holdMs = 0): Promise<void> {
  await app.page.mouse.move(from.x, from.y);
  await app.page.mouse.down();
  await app.page.waitForTimeout(holdMs);
  await app.page.mouse.move(to.x, to.y, { steps: 30 });
}

async function dragPointer(app: AppDriver, from: Point, to: Point, holdMs = 0): Promise<void> {
  await startDrag(app, from, to, holdMs);
  await app.page.mouse.up();
}

async function finishScan(app: AppDriver): Promise<PageImage[]> {
  await getLastButton(app, 'Done').click();
  await getLastButton(app, 'Gallery').waitFor();
  const pdfPath = (await app.listFilePaths()).find((path) => path.startsWith('documents/'));
  const bytes = await app.page.evaluate(async (path) => {
    const response = await fetch(`/app-files/${path}`);
    return [...new Uint8Array(await response.arrayBuffer())];
  }, pdfPath);
  return readPageImages(Uint8Array.from(bytes));
}

async function finishScanAndFindLandscapeIndex(app: AppDriver): Promise<number> {
  return (await finishScan(app)).findIndex(({ width, height }) => width > height);
}

async function readInsets(app: AppDriver): Promise<number[]> {
  const sliders = await app.page.getByRole('slider').all();
  const values = await Promise.all(sliders.map((slider) => slider.getAttribute('aria-valuenow')));
  return values.map(Number);
}

/** Returns the function that maps fractions of the uncropped image to a point on the screen. */
async function openCropEditor(app: AppDriver): Promise<(x: number, y: number) => Point> {
  await getLastButton(app, 'Crop').click();
  await getLastButton(app, 'Apply').hover();
  const [top, bottom, left, right] = [
    (await findCenter(app.page.getByLabel('Top edge'))).y,
    (await findCenter(app.page.getByLabel('Bottom edge'))).y,
    (await findCenter(app.page.getByLabel('Left edge'))).x,
    (await findCenter(app.page.getByLabel('Right edge'))).x,
  ];
  return (x, y) => ({ x: left + x * (right - left), y: top + y * (bottom - top) });
}

function assertNear(actual: number, expected: number, tolerance: number): void {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not near ${expected}`);
}

testFlow(
  'saves three scanned pages as one PDF that opens in the viewer',
  { scenario: 'empty' },
  async (app) => {
    await openScanner(app);

    assert.equal((await finishScan(app)).length, 3);
    await getLastButton(app, 'Save').click();
    await getLastButton(app, 'Edit').waitFor();
    await getLastButton(app, /^Scan 11 Jan 2027.*3 pages/).click();

    await app.page.getByText('1 of 3').waitFor();
    await app.getControl('PDF', 'group').locator('canvas').first().waitFor();
  },
);

testFlow('reorders the PDF by a long press and a drag', { scenario: 'empty' }, async (app) => {
  await openScanner(app);
  await getLastButton(app, 'Rotate').click();

  await dragPointer(
    app,
    await findCenter(getLastButton(app, 'Page 1')),
    await findCenter(getLastButton(app, 'Page 3')),
    HOLD_MS,
  );

  assert.equal(await finishScanAndFindLandscapeIndex(app), 2);
});

testFlow(
  'keeps the order after a drag without a long press',
  { scenario: 'empty' },
  async (app) => {
    await openScanner(app);
    await getLastButton(app, 'Rotate').click();
    const [from, to] = [
      await findCenter(getLastButton(app, 'Page 1')),
      await findCenter(getLastButton(app, 'Page 3')),
    ];

    await app.page.mouse.move(from.x, from.y);
    await Promise.all([
      app.page.mouse.down(),
      app.page.mouse.move(to.x, to.y),
      app.page.mouse.up(),
    ]);

    assert.equal(await finishScanAndFindLandscapeIndex(app), 0);
  },
);

testFlow(
  'scrolls the strip while a page is held at its edge',
  { scenario: 'empty', scanPageCount: 12 },
  async (app) => {
    await openScanner(app);
    await getLastButton(app, 'Rotate').click();
    const from = await findCenter(getLastButton(app, 'Page 1'));

    await startDrag(app, from, { x: 385, y: from.y }, HOLD_MS);
    await app.page.waitForFunction(() => {
      const addButton = document.querySelector('[aria-label="Add pages"]');
      return addButton && addButton.getBoundingClientRect().right < window.innerWidth;
    });
    await app.page.mouse.up();

    assert.equal(await finishScanAndFindLandscapeIndex(app), 11);
  },
);

testFlow(
  'crops the PDF page by dragging a corner',
  { scenario: 'empty', scanPageCount: 1 },
  async (app) => {
    await openScanner(app);
    const toPoint = await openCropEditor(app);

    await dragPointer(app, toPoint(1, 1), toPoint(0.75, 0.5));
    await getLastButton(app, 'Apply').click();

    const [{ width, height }] = await finishScan(app);
    assertNear(width / PAPER_PAGE_SIZE.width, 0.75, 0.02);
    assertNear(height / PAPER_PAGE_SIZE.height, 0.5, 0.02);
  },
);

testFlow(
  'moves the crop region by dragging inside it',
  { scenario: 'empty', scanPageCount: 1 },
  async (app) => {
    await openScanner(app);
    const toPoint = await openCropEditor(app);
    await dragPointer(app, toPoint(1, 1), toPoint(0.5, 0.5));

    await dragPointer(app, toPoint(0.25, 0.25), toPoint(0.9, 0.9));
    await app.page.locator('[aria-label="Right edge"][aria-valuenow="0"]').waitFor();

    const [top, bottom, left] = await readInsets(app);
    assert.equal(bottom, 0);
    assertNear(top, 50, 2);
    assertNear(left, 50, 2);
  },
);

testFlow('turns to the next page by a swipe on the preview', { scenario: 'empty' }, async (app) => {
  await openScanner(app);
  const center = await findCenter(app.getControl('Page 1 of 3', 'img'));

  await dragPointer(app, center, { x: center.x - 120, y: center.y });

  await app.getControl('Page 2 of 3', 'img').waitFor();
});

testFlow(
  'deletes the page images left by a crash at the next launch',
  { scenario: 'empty' },
  async (app) => {
    await openScanner(app);
    assert.notDeepEqual(await app.listFilePaths(), []);

    await app.relaunch();

    assert.deepEqual(await app.listFilePaths(), []);
  },
);
