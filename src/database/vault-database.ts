import { createSerialQueue } from '../domain/serial-queue';
import type { Database } from '../services/database';

import { MIGRATIONS } from './migrations';

type DatabaseTask<Result> = (database: Database) => Promise<Result>;

/**
 * Gives one task at a time the single connection, so that no query lands inside another task's
 * transaction. A task must not call `read` or `write` itself.
 */
export interface VaultDatabase {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, and rolls it back when `task` rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

async function runTransaction<Result>(
  database: Database,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    // Inside `try`, so that a transaction left open by a failed ROLLBACK does not block every write.
    await database.execute('BEGIN IMMEDIATE');
    const result = await task(database);
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses ROLLBACK.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(database: Database): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${MIGRATIONS.length}`);
  }
  if (version === MIGRATIONS.length) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execute(migration);
    await database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Migrates `database` to the current schema. On failure it is closed and left as it was. */
export async function prepareDatabase(database: Database): Promise<VaultDatabase> {
  try {
    // secure_delete overwrites deleted rows, which hold document numbers.
    await database.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrate(database);
  } catch (error) {
    await database.close().catch(() => undefined);
    throw error;
  }

  const enqueue = createSerialQueue();
  return {
    read: (task) => enqueue(() => task(database)),
    write: (task) => enqueue(() => runTransaction(database, task)),
  };
}
