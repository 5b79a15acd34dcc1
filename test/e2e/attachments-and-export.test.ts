import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';
import type { Page } from 'playwright-core';

import { generateJpeg, generatePdf } from '../node/generated-files';

import {
  getControl,
  openItem,
  openNewItem,
  press,
  saveItem,
  testFlow,
  typeFields,
  waitForText,
} from './app-driver';

const IMAGE_SIZE = { width: 900, height: 1200 };
const NOTES = 'Poliță, "RCA"\nStraße';

async function attachFile(page: Page, source: string, name: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, source)]);
  const mimeType = source === 'PDF' ? 'application/pdf' : 'image/jpeg';
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

async function addProductWithFiles(page: Page): Promise<void> {
  await openNewItem(page, 'Product');
  await typeFields(page, { Title: 'Laptop', Price: '1.149,50', Notes: NOTES });
  await attachFile(page, 'Gallery', 'Receipt.jpg', await generateJpeg(IMAGE_SIZE));
  await getControl(page, /^Receipt/).waitFor();
  await attachFile(page, 'PDF', 'Invoice.pdf', await generatePdf({ pageCount: 3 }));
  await getControl(page, /^Invoice/).waitFor();
  await saveItem(page, 'Laptop');
}

async function downloadExport(page: Page, format: 'CSV' | 'JSON'): Promise<string> {
  await press(page, new RegExp(`^${format}`), 'radio');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  assert.equal(download.suggestedFilename(), `Paperdue-2027-01-11.${format.toLowerCase()}`);
  return readFile(await download.path(), 'utf8');
}

testFlow(
  'a JPEG and a PDF open in the viewer after a reload',
  { scenario: 'empty' },
  async ({ page, relaunch }) => {
    await addProductWithFiles(page);
    await relaunch();
    await openItem(page, 'Laptop');

    await press(page, /^Receipt/);
    const decodedSize = await getControl(page, 'Receipt', 'img').evaluate(
      async (image: HTMLImageElement) => {
        await image.decode();
        return { width: image.naturalWidth, height: image.naturalHeight };
      },
    );
    assert.deepEqual(decodedSize, IMAGE_SIZE);
    await press(page, 'Close');

    await press(page, /^Invoice/);
    await waitForText(page, '1 of 3');
    const pager = getControl(page, 'PDF', 'group');
    await pager.locator('canvas').first().waitFor();
    await pager.evaluate((element) => element.scrollBy({ left: element.clientWidth }));
    await waitForText(page, '2 of 3');
  },
);

testFlow(
  'both exports hold the details and nothing of the attachments',
  { scenario: 'empty' },
  async ({ page }) => {
    await addProductWithFiles(page);
    await press(page, 'Back');
    await press(page, 'Settings', 'tab');
    await press(page, 'Export details');

    const csv = await downloadExport(page, 'CSV');
    const json = await downloadExport(page, 'JSON');

    const { data: rows, errors } = parse<Record<string, string>>(csv, { header: true });
    const items: Record<string, unknown>[] = JSON.parse(json).items;
    const expectedValues = [['Laptop', '1149.50', NOTES]];
    assert.deepEqual(errors, []);
    assert.deepEqual(
      rows.map(({ Title, Price, Notes }) => [Title, Price, Notes]),
      expectedValues,
    );
    assert.deepEqual(
      items.map(({ title, price, notes }) => [title, price, notes]),
      expectedValues,
    );
    assert.doesNotMatch(csv + json, /Receipt|Invoice|attachments/);
  },
);
