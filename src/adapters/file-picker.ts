import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../services/file-picker';

import { fileStore } from './file-store';
import { deleteDocumentPickerInbox, DOCUMENT_PICKER_DIRECTORY_NAME } from './library-copies';
import { mapStorageErrors } from './storage-errors';

/** For an asset of unknown type, Android returns the owner's original and not a copy. */
function toPickedImages({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? [])
    .filter(({ type }) => type === 'image')
    .map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

async function copyToCache(contentUri: string): Promise<string> {
  const { uri } = new File(Paths.cache, DOCUMENT_PICKER_DIRECTORY_NAME, randomUUID());
  await fileStore.copy(contentUri, uri);
  return uri;
}

async function pickDocuments(type: string, multiple: boolean): Promise<PickedFile[]> {
  // On Android the picker copies on the main thread, where a large backup would freeze the app.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await mapStorageErrors(() =>
    getDocumentAsync({ type, multiple, copyToCacheDirectory }),
  ).finally(deleteDocumentPickerInbox);
  return Promise.all(
    (assets ?? []).map(async ({ uri, name }) => ({
      uri: copyToCacheDirectory ? uri : await copyToCache(uri),
      name,
    })),
  );
}

/** At the default `quality` of 1, gallery images are copied and not re-encoded. */
export const filePicker: FilePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async takePhoto() {
    const result = await mapStorageErrors(() => launchCameraAsync({ mediaTypes: 'images' }));
    const [photo] = toPickedImages(result);
    // Android names a photo after its temporary file.
    return photo ? { uri: photo.uri, name: null } : null;
  },

  async recoverPendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImages(result) : [];
  },

  async pickImages() {
    const result = await mapStorageErrors(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
    return toPickedImages(result);
  },

  pickPdfs: () => pickDocuments('application/pdf', true),

  // Neither platform has a MIME type for `.vaultbk`, so any filter would hide the file.
  pickBackup: async () => (await pickDocuments('*/*', false))[0] ?? null,
};
