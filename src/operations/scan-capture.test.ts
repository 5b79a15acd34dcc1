import { generateJpeg } from '../../test/node/generated-files';
import { scanJpegs } from '../../test/scan-pages';
import { createTestVault, reopenVault, type TestVault } from '../../test/test-vault';

import { capturePages, createScanDirectory, deleteScanDirectory } from './scan-capture';

let vault: TestVault;
let jpeg: Uint8Array;

beforeEach(async () => {
  vault = await createTestVault();
  jpeg = await generateJpeg();
});

function capture({ maxPageCount = 50, directory = createScanDirectory(vault) } = {}) {
  return capturePages(vault, directory, { source: 'scanner', maxPageCount });
}

test('deletes and counts the pages beyond maxPageCount', async () => {
  vault.services.scanner.queue([jpeg, jpeg, jpeg]);

  const result = await capture({ maxPageCount: 1 });

  expect(result).toMatchObject({ pages: [expect.anything()], excessCount: 2, failedCount: 0 });
  expect(vault.services.files.listCachePaths()).toEqual([
    expect.stringMatching(/^scan\/.*-thumbnail\.jpg$/),
    expect.stringMatching(/^scan\/.*\.jpg$/),
  ]);
});

test('keeps the other pages when one cannot be decoded', async () => {
  vault.services.scanner.queue([new Uint8Array([1, 2, 3]), jpeg]);

  expect(await capture()).toMatchObject({
    pages: [expect.anything()],
    failedCount: 1,
    isStorageFull: false,
  });
});

test('reports a disk that fills up after the scanner has written its pages', async () => {
  vault.services.scanner.queue([jpeg]);
  vault.services.files.freeBytes = jpeg.length;

  expect(await capture()).toMatchObject({ pages: [], failedCount: 1, isStorageFull: true });
});

test('does not open the scanner without the camera permission', async () => {
  vault.services.picker.isCameraAllowed = false;

  expect(await capture()).toEqual({ status: 'cameraDenied' });
  expect(vault.services.scanner.requestedPageCounts).toEqual([]);
});

test('counts the scanner as an open system view', async () => {
  let openViewCount = 0;
  vault.services.scanner.scanPages = async () => {
    openViewCount = vault.openSystemViewCount;
    return { status: 'cancelled' };
  };

  await capture();

  expect(openViewCount).toBe(1);
});

test('leaves no file when the directory is deleted during a capture', async () => {
  const directory = createScanDirectory(vault);
  vault.services.scanner.queue([jpeg, jpeg]);

  await Promise.all([capture({ directory }), deleteScanDirectory(vault, directory)]);

  expect(vault.services.files.listCachePaths()).toEqual([]);
});

test('deletes the pages left by a crash at the next launch', async () => {
  await scanJpegs(vault, [jpeg]);

  await reopenVault(vault);

  expect(vault.services.files.listCachePaths()).toEqual([]);
});
