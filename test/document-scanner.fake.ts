import type { DocumentScanner } from '../src/services/document-scanner';
import type { FileStore } from '../src/services/file-store';

import { writeLibraryCopy } from './library-cache.fake';

export interface FakeDocumentScanner extends DocumentScanner {
  isAvailable: boolean;
  /** The `maxPageCount` of each call. As on iOS, it does not limit the result. */
  requestedPageCounts: number[];
  /** Queues the JPEG pages, or the error, of the next scan. With an empty queue it is cancelled. */
  queue(result: Uint8Array[] | Error): void;
}

/** `capturePages` answers the scans for which nothing is queued. */
export function createFakeDocumentScanner(
  files: FileStore,
  capturePages: () => Promise<Uint8Array[]> = async () => [],
): FakeDocumentScanner {
  const queuedResults: (Uint8Array[] | Error)[] = [];

  const scanner: FakeDocumentScanner = {
    isAvailable: true,
    requestedPageCounts: [],

    queue(result) {
      queuedResults.push(result);
    },

    async scanPages(maxPageCount) {
      scanner.requestedPageCounts.push(maxPageCount);
      if (!scanner.isAvailable) return { status: 'unavailable' };
      const result = queuedResults.shift() ?? (await capturePages());
      if (!Array.isArray(result)) throw result;
      if (result.length === 0) return { status: 'cancelled' };
      const pageUris = await Promise.all(
        result.map((page) => writeLibraryCopy(files, 'jpg', page)),
      );
      return { status: 'scanned', pageUris };
    },
  };
  return scanner;
}
