import { PDFDocument } from '@cantoo/pdf-lib';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import {
  addFile,
  CACHE_URI,
  listFilePaths,
  resetDisk,
} from '../../test/adapters/expo-file-system.fake';

import { fileStore } from './file-store';
import { pdfPrinter } from './pdf-printer';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const MAX_DATA_URL_BYTES = 20 * 1024 * 1024;
const print = jest.mocked(printToFileAsync);

beforeEach(() => {
  resetDisk();
  // Each printed page is one point wider than the last, which makes the page order visible.
  let pageCount = 0;
  print.mockReset().mockImplementation(async (options) => {
    const document = await PDFDocument.create();
    options?.html?.match(/<img/g)?.forEach(() => document.addPage([++pageCount, 100]));
    const uri = addFile(`${CACHE_URI}Print/${pageCount}.pdf`, await document.save());
    return { uri, numberOfPages: 0 };
  });
});

function buildImages(imageCount: number, bytes: Uint8Array) {
  return Array.from({ length: imageCount }, (_, index) => ({
    uri: addFile(`${CACHE_URI}${index}.jpg`, bytes),
    width: 1000,
    height: 2000,
  }));
}

function printLargeScan() {
  return pdfPrinter.printImages(buildImages(5, new Uint8Array(3 * 1024 * 1024)));
}

test('prints inlined images on a page of their shape', async () => {
  await pdfPrinter.printImages(buildImages(2, Uint8Array.of(1, 2, 3)));
  expect(print.mock.calls).toEqual([
    [{ html: expect.stringContaining('data:image/jpeg;base64,AQID'), width: 595, height: 1190 }],
  ]);
});

test('splits a large scan on Android only, below the data URL limit of its WebView', async () => {
  await printLargeScan();
  const fitsDataUrl = print.mock.calls.map(
    ([options]) => (options!.html!.length * 4) / 3 < MAX_DATA_URL_BYTES,
  );
  expect(fitsDataUrl).toEqual(Platform.OS === 'android' ? [true, true, true] : [false]);
});

test('returns one PDF with every page of a large scan in order', async () => {
  const document = await PDFDocument.load(await fileStore.readBytes(await printLargeScan()));
  expect(document.getPages().map((page) => page.getWidth())).toEqual([1, 2, 3, 4, 5]);
});

test('leaves only the finished PDF', async () => {
  await printLargeScan();
  expect(listFilePaths().filter((path) => path.endsWith('.pdf'))).toHaveLength(1);
});
