import { disk, resetDisk } from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';

import { mapStorageErrors } from './storage-errors';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);

beforeEach(resetDisk);

function failWrite(message: string) {
  return mapStorageErrors(() => Promise.reject(new Error(message)));
}

test.each([
  'write failed: ENOSPC (No space left on device)',
  'Unable to write to a file handle: No space left on device',
  'Error code 13: database or disk is full',
])('maps "%s" to StorageFullError although free space is reported', async (message) => {
  await expect(failWrite(message)).rejects.toBeInstanceOf(StorageFullError);
});

test('maps a localized error to StorageFullError when little space is free', async () => {
  disk.freeBytes = 1024;
  await expect(failWrite('Nicht genügend Speicherplatz')).rejects.toBeInstanceOf(StorageFullError);
});

test('passes on any other error', async () => {
  await expect(failWrite('Permission denied')).rejects.toThrow('Permission denied');
});
