import type { FileStore } from '../src/services/file-store';

/** The cache subdirectory that stands for those of the pickers, scanner, processor and printer. */
export const LIBRARY_CACHE_DIRECTORY = 'LibraryCopies';

/** Writes `bytes` under a generated name, as a device library does, and returns the URI. */
export async function writeLibraryCopy(
  files: FileStore,
  extension: string,
  bytes: Uint8Array,
): Promise<string> {
  const name = Math.random().toString(36).slice(2);
  const uri = files.getCacheUri(`${LIBRARY_CACHE_DIRECTORY}/${name}.${extension}`);
  const writer = await files.openWriter(uri);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
  return uri;
}
