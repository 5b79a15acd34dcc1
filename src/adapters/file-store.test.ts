import {
  addFile,
  CACHE_URI,
  disk,
  listFilePaths,
  resetDisk,
} from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';

import { fileStore } from './file-store';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('react-native-blob-util', () => ({}));

beforeEach(resetDisk);

test.each(['Poliță RCA #1.pdf', '100%.pdf', '%20?.pdf', 'scan [2] a|b^.pdf'])(
  'copies to the name %s',
  async (name) => {
    const sourceUri = addFile(fileStore.getDocumentUri('source.pdf'));
    await fileStore.copy(sourceUri, fileStore.getCacheUri(`share [1]/${name}`));
    expect(listFilePaths()).toContain(`/app/Library/Caches/paperdue/share [1]/${name}`);
  },
);

test('keeps persistent files inside the vault directory, apart from the database', () => {
  expect(fileStore.getDocumentUri('a/b.pdf')).toBe('file:///app/Documents/vault/files/a/b.pdf');
});

test('moves a file into a missing directory', async () => {
  await fileStore.move(addFile(`${CACHE_URI}a.jpg`), fileStore.getDocumentUri('new/a.jpg'));
  expect(listFilePaths()).toEqual(['/app/Documents/vault/files/new/a.jpg']);
});

test('reads back in chunks what was written', async () => {
  const uri = fileStore.getCacheUri('backup/out.bin');
  const writer = await fileStore.openWriter(uri);
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();

  const reader = await fileStore.openReader(uri);
  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('truncates an existing file when opening a writer', async () => {
  const uri = addFile(fileStore.getCacheUri('a.bin'));
  await fileStore.openWriter(uri);
  expect(await fileStore.getSizeBytes(uri)).toBe(0);
});

test('returns null as the size of a missing file', async () => {
  expect(await fileStore.getSizeBytes(fileStore.getCacheUri('missing'))).toBeNull();
});

test('lists decoded file names and no directories', async () => {
  addFile(fileStore.getCacheUri('list/100%.pdf'));
  addFile(fileStore.getCacheUri('list/nested/a.pdf'));
  expect(await fileStore.listFileNames(fileStore.getCacheUri('list'))).toEqual(['100%.pdf']);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileStore.listFileNames(fileStore.getCacheUri('missing'))).toEqual([]);
});

test.each(['share', 'share/a.pdf'])('deletes %s', async (path) => {
  addFile(fileStore.getCacheUri('share/a.pdf'));
  await fileStore.delete(fileStore.getCacheUri(path));
  expect(listFilePaths()).toEqual([]);
});

test('resolves when the entry to delete is missing', async () => {
  await expect(fileStore.delete(fileStore.getCacheUri('missing'))).resolves.toBeUndefined();
});

describe('on a full disk', () => {
  beforeEach(() => {
    disk.writeError = new Error('No space left on device');
  });

  test('write rejects with StorageFullError', async () => {
    const writer = await fileStore.openWriter(fileStore.getCacheUri('a.bin'));
    await expect(writer.write(Uint8Array.of(1))).rejects.toBeInstanceOf(StorageFullError);
  });

  test.each(['copy', 'move'] as const)('%s rejects with StorageFullError', async (method) => {
    const result = fileStore[method](addFile(`${CACHE_URI}a`), fileStore.getCacheUri('b'));
    await expect(result).rejects.toBeInstanceOf(StorageFullError);
  });
});
