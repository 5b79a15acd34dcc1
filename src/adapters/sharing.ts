import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import type { OutgoingFile, SaveOutcome, Sharing } from '../services/sharing';

import { mapStorageErrors } from './storage-errors';

/** `fileName` reaches Android only. iOS proposes the last segment of `uri`. */
async function showSaveDialog(file: OutgoingFile & { fileName: string }): Promise<SaveOutcome> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [file.uri],
      mimeType: file.mimeType,
      fileName: file.fileName,
      // iOS would move the source file.
      copy: true,
    });
    if (result.error) throw new Error(`Saving fileName ${file.fileName} failed: ${result.error}`);
    return 'saved';
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

export const sharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async shareMessage({ title, text, files }) {
    await Share.open({
      title,
      subject: title,
      message: text,
      failOnCancel: false,
      // Android reads the first entry of `urls` whenever the key is present.
      ...(files.length > 0 && { urls: files.map(({ uri }) => uri) }),
    });
  },

  saveFile: (file) => mapStorageErrors(() => showSaveDialog(file)),
};
