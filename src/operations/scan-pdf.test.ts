import { buildDraft } from '../../test/attach-files';
import { buildProduct } from '../../test/builders';
import { generateJpeg } from '../../test/node/generated-files';
import { generateNoisePage } from '../../test/node/page-images';
import { readAttachedPages, scanJpegs } from '../../test/scan-pages';
import { createTestVault, type TestVault } from '../../test/test-vault';
import { listDraftAttachments } from '../database/drafts';
import { MAX_ATTACHMENT_BYTES } from '../domain/attachment';
import { MAX_SCAN_PAGES } from '../domain/scan';

import { saveDraft } from './drafts';
import type { ScanPage } from './scan-page';
import { attachScan } from './scan-pdf';

const item = buildProduct();
const itemId = item.id;

let vault: TestVault;
let page: ScanPage;

beforeEach(async () => {
  vault = await createTestVault();
  await saveDraft(vault, buildDraft(item));
  [page] = await scanJpegs(vault, [await generateJpeg({ width: 1200, height: 1600 })]);
});

function listAttachments() {
  return vault.database.read((database) => listDraftAttachments(database, itemId));
}

/** Makes the printer pad its next `pdfCount` PDFs past MAX_ATTACHMENT_BYTES. */
function padPrintedPdfs(pdfCount: number): void {
  const { files, printer } = vault.services;
  const { printImages } = printer;
  let printedCount = 0;
  printer.printImages = async (images) => {
    const uri = await printImages(images);
    printedCount += 1;
    if (printedCount > pdfCount) return uri;
    const writer = await files.openWriter(uri);
    await writer.write(new Uint8Array(MAX_ATTACHMENT_BYTES + 1));
    await writer.close();
    return uri;
  };
}

test('adds one PDF, named after the date, to the draft', async () => {
  expect(await attachScan(vault, { itemId, pages: [page, page, page] })).toBe('attached');

  expect(await listAttachments()).toMatchObject([
    { kind: 'pdf', pageCount: 3, fileName: 'Scan 11 Jan 2027.pdf' },
  ]);
});

test('reads pageCount from the finished PDF', async () => {
  const { printImages } = vault.services.printer;
  vault.services.printer.printImages = (images) => printImages([...images, ...images]);

  await attachScan(vault, { itemId, pages: [page] });

  expect(await listAttachments()).toMatchObject([{ pageCount: 2 }]);
});

test('reports each rendered page', async () => {
  const onProgress = jest.fn();

  await attachScan(vault, { itemId, pages: [page, page], onProgress });

  expect(onProgress.mock.calls.map(([{ finishedCount }]) => finishedCount)).toEqual([0, 1, 2]);
});

test('keeps the resolution of a short scan', async () => {
  const pages = await scanJpegs(vault, [await generateJpeg({ width: 2000, height: 2800 })]);

  await attachScan(vault, { itemId, pages });

  expect(await readAttachedPages(vault.services)).toMatchObject([{ width: 2000, height: 2800 }]);
});

test('scales 50 pages of noise down until they fit in MAX_ATTACHMENT_BYTES', async () => {
  const [noisePage] = await scanJpegs(vault, [await generateNoisePage()]);
  const onProgress = jest.fn();

  await attachScan(vault, { itemId, pages: Array(MAX_SCAN_PAGES).fill(noisePage), onProgress });

  const [{ pageCount, sizeBytes }] = await listAttachments();
  expect(onProgress.mock.calls.length).toBeGreaterThan(MAX_SCAN_PAGES + 1);
  expect(pageCount).toBe(MAX_SCAN_PAGES);
  expect(sizeBytes).toBeGreaterThan(MAX_ATTACHMENT_BYTES / 3);
  expect(sizeBytes).toBeLessThanOrEqual(MAX_ATTACHMENT_BYTES);
});

test('retries with smaller images when only the printed PDF is too large', async () => {
  padPrintedPdfs(1);

  await attachScan(vault, { itemId, pages: [page] });

  const [{ width, height }] = await readAttachedPages(vault.services);
  expect(height).toBeLessThan(1600);
  expect(width / height).toBeCloseTo(1200 / 1600);
});

test('stops retrying at the smallest page size', async () => {
  padPrintedPdfs(Infinity);

  expect(await attachScan(vault, { itemId, pages: [page] })).toBe('tooLarge');
});

test('leaves only the page files in the cache after a retry', async () => {
  const expectedPaths = vault.services.files.listCachePaths();
  padPrintedPdfs(1);

  await attachScan(vault, { itemId, pages: [page] });

  expect(vault.services.files.listCachePaths()).toEqual(expectedPaths);
});

test('leaves only the page files in the cache when the printer fails', async () => {
  const expectedPaths = vault.services.files.listCachePaths();
  vault.services.printer.printImages = () => Promise.reject(new Error('printing failed'));

  expect(await attachScan(vault, { itemId, pages: [page] })).toBe('failed');
  expect(vault.services.files.listCachePaths()).toEqual(expectedPaths);
});

test.each([
  ['rendering', 0],
  ['printing', 2],
])('keeps no PDF when the signal is aborted during %s', async (_stage, abortCount) => {
  const expectedPaths = vault.services.files.listCachePaths();
  const controller = new AbortController();

  const result = await attachScan(vault, {
    itemId,
    pages: [page, page],
    signal: controller.signal,
    onProgress: ({ finishedCount }) => finishedCount === abortCount && controller.abort(),
  });

  expect(result).toBe('cancelled');
  expect(await listAttachments()).toEqual([]);
  expect(vault.services.files.listCachePaths()).toEqual(expectedPaths);
});
