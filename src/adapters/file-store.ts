import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../services/file-store';

import { deleteLibraryCopies } from './library-copies';
import { mapStorageErrors } from './storage-errors';
import { getVaultDirectory } from './vault-directory';

/** `Paths.join` leaves `[`, `]` and `|` unencoded, and Android's `java.net.URI` rejects them. */
function resolveUri(root: Directory, relativePath: string): string {
  return root.uri + relativePath.split('/').map(encodeURIComponent).join('/');
}

/** `File.parentDirectory` would decode the characters that `resolveUri` encodes. */
function createParentDirectory(uri: string): void {
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
}

export const fileStore: FileStore = {
  // The subdirectories keep the database and the libraries' caches out of any file cleanup.
  getDocumentUri: (path) => resolveUri(new Directory(getVaultDirectory(), 'files'), path),
  getCacheUri: (path) => resolveUri(new Directory(Paths.cache, 'paperdue'), path),

  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      read: async (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const handle = await mapStorageErrors(() => {
      const file = new File(uri);
      // iOS opens only a file that exists.
      file.create({ intermediates: true, overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    return {
      write: (bytes) => mapStorageErrors(() => handle.writeBytes(bytes)),
      close: () => mapStorageErrors(() => handle.close()),
    };
  },

  copy: (sourceUri, targetUri) =>
    mapStorageErrors(() => {
      createParentDirectory(targetUri);
      return new File(sourceUri).copy(new File(targetUri));
    }),

  move: (sourceUri, targetUri) =>
    mapStorageErrors(() => {
      createParentDirectory(targetUri);
      return new File(sourceUri).move(new File(targetUri));
    }),

  async delete(uri) {
    // `exists` is false for an entry of the other type.
    [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
  },

  deleteLibraryCopies,
};
