import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { disk, resetDisk } from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';

import { openDatabase } from './database';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/app/Documents' } },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const mockConnection = { runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
});

test('opens a new connection in the vault directory', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'paperdue.db',
    { useNewConnection: true },
    'file:///app/Documents/vault/',
  );
});

test('excludes the existing vault directory from backup at every launch, on iOS only', async () => {
  const excludedPaths: string[] = [];
  jest.mocked(BlobUtil.ios.excludeFromBackupKey).mockImplementation(async (path) => {
    if (disk.directories.has(path)) excludedPaths.push(path);
  });
  await openDatabase();
  await openDatabase();
  expect(excludedPaths).toEqual(
    Platform.OS === 'ios' ? ['/app/Documents/vault', '/app/Documents/vault'] : [],
  );
});

test('binds an empty list when a query has no parameters', async () => {
  await (await openDatabase()).queryRows('SELECT 1');
  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});

test('rejects with StorageFullError on SQLITE_FULL', async () => {
  mockConnection.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect((await openDatabase()).run('DELETE FROM items')).rejects.toBeInstanceOf(
    StorageFullError,
  );
});
