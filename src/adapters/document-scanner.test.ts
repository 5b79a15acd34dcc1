import ScannerPlugin from 'react-native-document-scanner-plugin';

import {
  addFile,
  disk,
  DOCUMENT_URI,
  listFilePaths,
  resetDisk,
} from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';

import { documentScanner } from './document-scanner';
import { fileStore } from './file-store';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-document-scanner-plugin', () => ({
  __esModule: true,
  default: { scanDocument: jest.fn() },
  ResponseType: { ImageFilePath: 'imageFilePath' },
}));

const scanDocument = jest.mocked(ScannerPlugin.scanDocument);

beforeEach(() => {
  resetDisk();
  const scannedImages = [0, 1].map((index) =>
    addFile(`${DOCUMENT_URI}DOCUMENT_SCAN_${index}.jpg`, Uint8Array.of(index)),
  );
  scanDocument.mockResolvedValue({ scannedImages });
});

test('passes the page limit', async () => {
  await documentScanner.scanPages(47);
  expect(scanDocument).toHaveBeenLastCalledWith(expect.objectContaining({ maxNumDocuments: 47 }));
});

test('returns the pages in order', async () => {
  const result = await documentScanner.scanPages(50);
  const pageUris = result.status === 'scanned' ? result.pageUris : [];
  expect(await Promise.all(pageUris.map(fileStore.readBytes))).toEqual([
    Uint8Array.of(0),
    Uint8Array.of(1),
  ]);
});

test('moves the pages out of the directory that iCloud backs up', async () => {
  await documentScanner.scanPages(50);
  expect(listFilePaths()).toEqual(
    Array(2).fill(expect.stringContaining('/Caches/DocumentScanner/')),
  );
});

test.each([{ status: 'cancel' }, { status: 'success', scannedImages: [] }])(
  'treats %j as cancelled',
  async (response) => {
    scanDocument.mockResolvedValue(response as never);
    expect(await documentScanner.scanPages(50)).toEqual({ status: 'cancelled' });
  },
);

test('reports a scanner that cannot start as unavailable', async () => {
  scanDocument.mockRejectedValue(new Error('Document scanning is not supported on this device'));
  expect(await documentScanner.scanPages(50)).toEqual({ status: 'unavailable' });
});

test('rejects with StorageFullError when the pages cannot be written', async () => {
  disk.freeBytes = 0;
  scanDocument.mockRejectedValue(new Error('Unable to save scanned image'));
  await expect(documentScanner.scanPages(50)).rejects.toBeInstanceOf(StorageFullError);
});
