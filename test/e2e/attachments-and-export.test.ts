import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { parse } from 'papaparse';

import { generateJpeg, generatePdf } from '../node/generated-files';

import type { AppDriver } from './app-driver';
import { testFlow } from './test-flow';

const IMAGE_SIZE = { width: 900, height: 1200 };
const NOTES = 'Poliță, "RCA"\nStraße';

async function attachFile(app: AppDriver, source: string, name: string, bytes: Uint8Array) {
  const mimeType = source === 'PDF' ? 'application/pdf' : 'image/jpeg';
  await app.chooseFiles(source, [{ name, mimeType, buffer: Buffer.from(bytes) }]);
}

async function addProductWithFiles(app: AppDriver): Promise<void> {
  await app.openNewItem('Product');
  await app.typeFields({ Title: 'Laptop', Price: '1.149,50', Notes: NOTES });
  await attachFile(app, 'Gallery', 'Receipt.jpg', await generateJpeg(IMAGE_SIZE));
  await app.getControl(/^Receipt/).waitFor();
  await attachFile(app, 'PDF', 'Invoice.pdf', await generatePdf({ pageCount: 3 }));
  await app.getControl(/^Invoice/).waitFor();
  await app.saveItem('Laptop');
}

async function downloadExport(app: AppDriver, format: 'CSV' | 'JSON'): Promise<string> {
  await app.press(new RegExp(`^${format}`), 'radio');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Export')]);
  assert.equal(download.suggestedFilename(), `Paperdue-2027-01-11.${format.toLowerCase()}`);
  return readFile(await download.path(), 'utf8');
}

testFlow(
  'a JPEG and a PDF open in the viewer after a reload',
  { scenario: 'empty' },
  async (app) => {
    await addProductWithFiles(app);
    await app.relaunch();
    await app.openItem('Laptop');

    await app.press(/^Receipt/);
    const decodedSize = await app
      .getControl('Receipt', 'img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        return { width: image.naturalWidth, height: image.naturalHeight };
      });
    assert.deepEqual(decodedSize, IMAGE_SIZE);
    await app.press('Close');

    await app.press(/^Invoice/);
    await app.waitForText('1 of 3');
    const pager = app.getControl('PDF', 'group');
    await pager.locator('canvas').first().waitFor();
    await pager.evaluate((element) => element.scrollBy({ left: element.clientWidth }));
    await app.waitForText('2 of 3');
  },
);

testFlow(
  'both exports hold the details and nothing of the attachments',
  { scenario: 'empty' },
  async (app) => {
    await addProductWithFiles(app);
    await app.press('Back');
    await app.openTab('settings');
    await app.press('Export details');

    const csv = await downloadExport(app, 'CSV');
    const json = await downloadExport(app, 'JSON');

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
