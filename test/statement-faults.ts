import { createDeferred } from './deferred';
import type { TestServices } from './test-services';

/** Exception text, which must never reach the screen. */
export const DATABASE_ERROR_MESSAGE = 'SQLITE_IOERR: disk I/O error';

export const WRITE_STATEMENTS = /^\s*(INSERT|UPDATE|DELETE)/;
export const ITEM_READ_STATEMENTS = /^\s*SELECT[^]*\bitems\b/;

export function failStatements({ databaseFile }: TestServices, pattern: RegExp): void {
  databaseFile.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(DATABASE_ERROR_MESSAGE);
  };
}

export function repairDatabase({ databaseFile }: TestServices): void {
  databaseFile.beforeStatement = null;
}

/** Delays the statements that match `pattern` until the returned function is called. */
export function delayStatements({ databaseFile }: TestServices, pattern: RegExp): () => void {
  const { promise, resolve } = createDeferred();
  databaseFile.beforeStatement = (sql) => (pattern.test(sql) ? promise : undefined);
  return resolve;
}
