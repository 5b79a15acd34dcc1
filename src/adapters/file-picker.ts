import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../services/file-picker';

import { deleteDocumentPickerInbox } from './library-copies';
import { mapStorageErrors } from './storage-errors';

/** For an asset of unknown type, Android returns the owner's original and not a copy. */
function toPickedImages({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? [])
    .filter(({ type }) => type === 'image')
    .map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

async function pickDocuments(type: string, multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await mapStorageErrors(() =>
    getDocumentAsync({ type, multiple, copyToCacheDirectory: true }),
  ).finally(deleteDocumentPickerInbox);
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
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
