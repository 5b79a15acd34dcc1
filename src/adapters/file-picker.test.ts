import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { addFile, listFilePaths, resetDisk } from '../../test/adapters/expo-file-system.fake';

import { filePicker } from './file-picker';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/adapters/expo-file-system.fake').fileSystemModule,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);
const CANCELLED = { canceled: true, assets: null } as const;
const IMAGE = { type: 'image', uri: 'file:///a.jpg', fileName: 'IMG_1.jpg' };

function buildResult(...assets: object[]) {
  return { canceled: false, assets } as never;
}

beforeEach(() => {
  resetDisk();
  imagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
});

test.each([
  ['takePhoto', null],
  ['pickImages', []],
  ['pickPdfs', []],
  ['pickBackup', null],
] as const)('%s returns %j when cancelled', async (method, expected) => {
  expect(await filePicker[method]()).toEqual(expected);
});

test('drops the temporary file name of a camera photo', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(buildResult(IMAGE));
  expect(await filePicker.takePhoto()).toEqual({ uri: 'file:///a.jpg', name: null });
});

test('leaves out an asset that is not a private copy', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(
    buildResult(IMAGE, { type: null, uri: 'content://media/1' }),
  );
  expect(await filePicker.pickImages()).toEqual([{ uri: 'file:///a.jpg', name: 'IMG_1.jpg' }]);
});

test('recovers pending images', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(buildResult(IMAGE));
  expect(await filePicker.recoverPendingImages()).toHaveLength(1);
});

test.each([null, { code: 'ERR', message: 'failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await filePicker.recoverPendingImages()).toEqual([]);
  },
);

test('offers every file type for a backup', async () => {
  await filePicker.pickBackup();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: '*/*', multiple: false }),
  );
});

test('returns a copy of a picked document, never the original', async () => {
  const originalUri = 'content://provider/document/1';
  const copyUri = 'file:///app/Library/Caches/DocumentPicker/copy';
  addFile(originalUri);
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    if (options.copyToCacheDirectory) addFile(copyUri);
    return buildResult({
      uri: options.copyToCacheDirectory ? copyUri : originalUri,
      name: 'a.pdf',
    });
  });

  expect(await filePicker.pickPdfs()).toEqual([{ uri: copyUri, name: 'a.pdf' }]);
  expect(listFilePaths()).toContain('/app/Library/Caches/DocumentPicker/copy');
});

test('deletes the second copy that iOS makes of a picked document', async () => {
  addFile('file:///app/tmp/app.paperdue-Inbox/a.pdf');
  await filePicker.pickPdfs();
  expect(listFilePaths()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
