import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import * as path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { type FileStore, StorageFullError } from '../../src/services/file-store';
import { LIBRARY_CACHE_DIRECTORY } from '../library-cache.fake';

import { toUint8Array } from './node-byte-codec';

const DEFAULT_FREE_BYTES = 64 * 1024 ** 3;

export interface NodeFileStore extends FileStore {
  /** Writes decrease it and deletions do not increase it. A larger write is partial. */
  freeBytes: number;
  /** Returns the sorted relative paths of all files in the persistent directory. */
  listDocumentPaths(): string[];
  /** Returns the sorted relative paths of all files in the cache, library copies included. */
  listCachePaths(): string[];
  /** Moves both directories, as an iOS update does, so that earlier URIs stop resolving. */
  moveRoot(): void;
  dispose(): void;
}

/** Uses the synchronous API, as expo-file-system does. The first write creates the directory. */
export function createNodeFileStore(): NodeFileStore {
  let rootDirectory = generateRootDirectory();

  function getUri(...segments: string[]): string {
    return pathToFileURL(path.join(rootDirectory, ...segments)).href;
  }

  function prepareTarget(targetUri: string): string {
    const targetPath = fileURLToPath(targetUri);
    if (fs.existsSync(targetPath)) throw new Error(`targetUri ${targetUri} already exists`);
    fs.mkdirSync(path.dirname(targetPath), { recursive: true });
    return targetPath;
  }

  function allocateBytes(byteCount: number): void {
    if (byteCount > store.freeBytes) {
      throw new StorageFullError(`byteCount ${byteCount} exceeds freeBytes ${store.freeBytes}`);
    }
    store.freeBytes -= byteCount;
  }

  const store: NodeFileStore = {
    freeBytes: DEFAULT_FREE_BYTES,

    getDocumentUri: (relativePath) => getUri('documents', relativePath),
    getCacheUri: (relativePath) => getUri('cache', relativePath),
    getFreeBytes: async () => store.freeBytes,
    readBytes: async (uri) => toUint8Array(fs.readFileSync(fileURLToPath(uri))),

    async getSizeBytes(uri) {
      return fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null;
    },

    async listFileNames(directoryUri) {
      const entries = listEntries(fileURLToPath(directoryUri));
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },

    async openReader(uri) {
      const descriptor = fs.openSync(fileURLToPath(uri), 'r');
      return {
        async read(maxByteCount) {
          const buffer = Buffer.allocUnsafeSlow(maxByteCount);
          return new Uint8Array(buffer.buffer, 0, fs.readSync(descriptor, buffer));
        },
        close: createCloser(descriptor),
      };
    },

    async openWriter(uri) {
      const filePath = fileURLToPath(uri);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      const descriptor = fs.openSync(filePath, 'w');
      return {
        async write(bytes) {
          fs.writeSync(descriptor, bytes, 0, Math.min(bytes.length, store.freeBytes));
          allocateBytes(bytes.length);
        },
        close: createCloser(descriptor),
      };
    },

    async copy(sourceUri, targetUri) {
      const sourcePath = fileURLToPath(sourceUri);
      allocateBytes(fs.statSync(sourcePath).size);
      fs.copyFileSync(sourcePath, prepareTarget(targetUri));
    },

    async move(sourceUri, targetUri) {
      fs.renameSync(fileURLToPath(sourceUri), prepareTarget(targetUri));
    },

    delete: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    deleteLibraryCopies: () => store.delete(store.getCacheUri(LIBRARY_CACHE_DIRECTORY)),
    listDocumentPaths: () => listFilePaths(path.join(rootDirectory, 'documents')).sort(),
    listCachePaths: () => listFilePaths(path.join(rootDirectory, 'cache')).sort(),

    moveRoot() {
      const previousDirectory = rootDirectory;
      rootDirectory = generateRootDirectory();
      if (fs.existsSync(previousDirectory)) fs.renameSync(previousDirectory, rootDirectory);
    },

    dispose: () => fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
  return store;
}

function generateRootDirectory(): string {
  return path.join(tmpdir(), `paperdue-${randomUUID()}`);
}

/** A second `close` must not reach a descriptor number that another file has taken since. */
function createCloser(descriptor: number): () => Promise<void> {
  let isOpen = true;
  return async () => {
    if (isOpen) fs.closeSync(descriptor);
    isOpen = false;
  };
}

function listEntries(directory: string): fs.Dirent[] {
  return fs.existsSync(directory) ? fs.readdirSync(directory, { withFileTypes: true }) : [];
}

function listFilePaths(directory: string): string[] {
  return listEntries(directory).flatMap((entry) =>
    entry.isFile()
      ? entry.name
      : listFilePaths(path.join(directory, entry.name)).map((child) => `${entry.name}/${child}`),
  );
}
