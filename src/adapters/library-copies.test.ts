import { Platform } from 'react-native';

import {
  addFile,
  CACHE_URI,
  DOCUMENT_URI,
  listFilePaths,
  resetDisk,
} from '../../test/adapters/expo-file-system.fake';

import { deleteLibraryCopies } from './library-copies';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);

beforeEach(resetDisk);

test.each([
  `${CACHE_URI}DocumentPicker/a.pdf`,
  `${CACHE_URI}DocumentScanner/a.jpg`,
  `${CACHE_URI}ImageManipulator/a.jpg`,
  `${CACHE_URI}ImagePicker/a.heic`,
  `${CACHE_URI}Print/a.pdf`,
  `${CACHE_URI}mlkit_docscan_ui_client/a.jpg`,
  `${DOCUMENT_URI}DOCUMENT_SCAN_0_20270111_090000.jpg`,
])('deletes %s', async (uri) => {
  addFile(uri);
  await deleteLibraryCopies();
  expect(listFilePaths()).toEqual([]);
});

test('deletes the document picker inbox on iOS only', async () => {
  addFile('file:///app/tmp/app.paperdue-Inbox/a.pdf');
  await deleteLibraryCopies();
  expect(listFilePaths()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('keeps every other file', async () => {
  addFile(`${DOCUMENT_URI}vault/paperdue.db`);
  addFile(`${CACHE_URI}paperdue/share/a.pdf`);
  addFile('file:///app/tmp/other');
  await deleteLibraryCopies();
  expect(listFilePaths()).toHaveLength(3);
});
