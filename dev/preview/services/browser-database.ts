import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createDatabaseFile, type DatabaseFile } from '../../../test/database.fake';

const STORAGE_KEY = 'paperdue.database';

export function deleteStoredDatabase(): Promise<void> {
  return del(STORAGE_KEY);
}

/** A write resolves only after its commit has reached IndexedDB, so a reload loses nothing. */
export async function loadDatabaseFile(): Promise<DatabaseFile> {
  const file = createDatabaseFile({
    loadSqlJs: () => initSqlJs({ locateFile: () => wasmUrl }),
    initialBytes: await get<Uint8Array>(STORAGE_KEY),
    async afterWrite() {
      const bytes = file.exportBytes();
      if (bytes) await set(STORAGE_KEY, bytes);
    },
  });
  return file;
}
