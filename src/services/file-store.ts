export interface FileReader {
  /** Returns the next `maxByteCount` bytes: fewer only at the end of the file, then none. */
  read(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files that are private to the app. A URI is valid for one launch only, because an iOS update
 * moves the app's directories: store relative paths. Methods that create a file also create its
 * parent directories, and reject with `StorageFullError` when the disk is full.
 */
export interface FileStore {
  /** Resolves an unencoded path in the persistent directory, which platform backups skip. */
  getDocumentUri(relativePath: string): string;
  /** Resolves an unencoded path in the cache directory, which the system may empty. */
  getCacheUri(relativePath: string): string;
  /** Returns null when the file is missing. */
  getSizeBytes(uri: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns an empty list when the directory is missing. */
  listFileNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates the file, or truncates it when it exists. */
  openWriter(uri: string): Promise<FileWriter>;
  /** `targetUri` must not exist. */
  copy(sourceUri: string, targetUri: string): Promise<void>;
  /** `targetUri` must not exist. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing one is not an error. */
  delete(uri: string): Promise<void>;
  /** Deletes the copies that the pickers, scanner, image processor and printer leave behind. */
  deleteLibraryCopies(): Promise<void>;
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
