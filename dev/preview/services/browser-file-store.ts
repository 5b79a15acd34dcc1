import { type FileStore, StorageFullError } from '../../../src/services/file-store';
import { LIBRARY_CACHE_DIRECTORY } from '../../../test/library-cache.fake';

const CACHE_NAME = 'app-files';
const FREE_BYTES = 8 * 1024 ** 3;

/** Resolves once public/file-worker.js answers this page's requests for file URIs. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/file-worker.js');
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active?.postMessage('claim');
  });
}

export async function deleteAllFiles(): Promise<void> {
  await caches.delete(CACHE_NAME);
}

export async function listFilePaths(): Promise<string[]> {
  const rootUri = getUri('');
  const uris = await listUris(rootUri);
  return uris.map((uri) => decodeURIComponent(uri.slice(rootUri.length))).sort();
}

/** Keeps each file as an entry of the Cache API. Directories exist only as URI prefixes. */
export function createBrowserFileStore(isStorageFull: () => boolean): FileStore {
  function assertFreeSpace(uri: string): void {
    if (isStorageFull()) throw new StorageFullError(`No space left for ${uri}`);
  }

  const store: FileStore = {
    getDocumentUri: (relativePath) => getUri(`documents/${relativePath}`),
    getCacheUri: (relativePath) => getUri(`cache/${relativePath}`),
    getSizeBytes: async (uri) => (await findBlob(uri))?.size ?? null,
    getFreeBytes: async () => (isStorageFull() ? 0 : FREE_BYTES),
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

    async listFileNames(directoryUri) {
      const prefix = toDirectoryPrefix(directoryUri);
      const paths = (await listUris(prefix)).map((uri) => uri.slice(prefix.length));
      return paths.filter((path) => !path.includes('/')).map(decodeURIComponent);
    },

    async openReader(uri) {
      const blob = await readBlob(uri);
      let offset = 0;
      return {
        async read(maxByteCount) {
          const chunk = blob.slice(offset, offset + maxByteCount);
          offset += chunk.size;
          return new Uint8Array(await chunk.arrayBuffer());
        },
        async close() {},
      };
    },

    async openWriter(uri) {
      const chunks: Blob[] = [];
      await writeBlob(uri, new Blob());
      return {
        async write(bytes) {
          assertFreeSpace(uri);
          chunks.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
        },
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },

    async copy(sourceUri, targetUri) {
      assertFreeSpace(targetUri);
      await copyBlob(sourceUri, targetUri);
    },

    async move(sourceUri, targetUri) {
      await copyBlob(sourceUri, targetUri);
      await store.delete(sourceUri);
    },

    async delete(uri) {
      const cache = await caches.open(CACHE_NAME);
      const uris = [uri, ...(await listUris(toDirectoryPrefix(uri)))];
      await Promise.all(uris.map((fileUri) => cache.delete(fileUri)));
    },

    deleteLibraryCopies: () => store.delete(store.getCacheUri(LIBRARY_CACHE_DIRECTORY)),
  };
  return store;
}

function getUri(path: string): string {
  return `${location.origin}/${CACHE_NAME}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toDirectoryPrefix(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}

async function listUris(prefix: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(prefix));
}

async function findBlob(uri: string): Promise<Blob | undefined> {
  return (await caches.match(uri, { cacheName: CACHE_NAME }))?.blob();
}

async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`uri ${uri} does not exist`);
  return blob;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(uri, new Response(blob));
}

async function copyBlob(sourceUri: string, targetUri: string): Promise<void> {
  if (await findBlob(targetUri)) throw new Error(`targetUri ${targetUri} already exists`);
  await writeBlob(targetUri, await readBlob(sourceUri));
}
