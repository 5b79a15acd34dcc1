import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import ScannerPlugin, {
  ResponseType,
  type ScanDocumentResponse,
} from 'react-native-document-scanner-plugin';

import type { DocumentScanner } from '../services/document-scanner';
import { StorageFullError } from '../services/file-store';

import { fileStore } from './file-store';
import { SCANNER_DIRECTORY_NAME } from './library-copies';
import { mapStorageErrors } from './storage-errors';

/** Below the default of 100, which wastes space on pages that are encoded again. */
const PAGE_QUALITY = 90;

/** Returns null when the scanner cannot run. Every cause has the same error code. */
async function openScanner(maxPageCount: number): Promise<ScanDocumentResponse | null> {
  try {
    return await mapStorageErrors(() =>
      ScannerPlugin.scanDocument({
        maxNumDocuments: maxPageCount,
        croppedImageQuality: PAGE_QUALITY,
        responseType: ResponseType.ImageFilePath,
      }),
    );
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    return null;
  }
}

/** On iOS the plugin writes to `Documents`, which iCloud backs up. */
async function moveToCache(pageUri: string): Promise<string> {
  const { uri } = new File(Paths.cache, SCANNER_DIRECTORY_NAME, `${randomUUID()}.jpg`);
  await fileStore.move(pageUri, uri);
  return uri;
}

export const documentScanner: DocumentScanner = {
  async scanPages(maxPageCount) {
    const response = await openScanner(maxPageCount);
    if (!response) return { status: 'unavailable' };
    if (!response.scannedImages?.length) return { status: 'cancelled' };
    const pageUris: string[] = [];
    for (const pageUri of response.scannedImages) pageUris.push(await moveToCache(pageUri));
    return { status: 'scanned', pageUris };
  },
};
