import { saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { resetDisk } from '../../test/adapters/expo-file-system.fake';
import { StorageFullError } from '../services/file-store';

import { sharing } from './sharing';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  saveDocuments: jest.fn(),
}));

const FILE = { uri: 'file:///a%20b.csv', mimeType: 'text/csv', fileName: 'a b.csv' };

beforeEach(resetDisk);

test('shares one file with its MIME type', async () => {
  await sharing.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'text/csv' });
});

test('shares files and text in one call that a cancelled sheet does not fail', async () => {
  await sharing.shareMessage({ title: 'Car', text: 'Summary', files: [FILE, FILE] });
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      message: 'Summary',
      urls: [FILE.uri, FILE.uri],
      failOnCancel: false,
    }),
  );
});

test('omits urls when there is no file', async () => {
  await sharing.shareMessage({ title: 'Car', text: 'Summary', files: [] });
  expect(jest.mocked(Share.open).mock.lastCall?.[0]).not.toHaveProperty('urls');
});

test('saves a copy, with the name and MIME type that Android needs', async () => {
  jest.mocked(saveDocuments).mockResolvedValue([{ uri: 'content://1', name: null, error: null }]);
  expect(await sharing.saveFile(FILE)).toBe('saved');
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [FILE.uri],
    mimeType: 'text/csv',
    fileName: 'a b.csv',
    copy: true,
  });
});

test('reports a closed save dialog as cancelled', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await sharing.saveFile(FILE)).toBe('cancelled');
});

test('rejects when the result carries an error', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{ uri: 'content://1', name: null, error: 'No data was copied' }]);
  await expect(sharing.saveFile(FILE)).rejects.toThrow('No data was copied');
});

test('rejects with StorageFullError when the destination is full', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(new Error('write failed: ENOSPC'));
  await expect(sharing.saveFile(FILE)).rejects.toBeInstanceOf(StorageFullError);
});
