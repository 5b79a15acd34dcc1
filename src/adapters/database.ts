import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '../services/database';

import { mapStorageErrors } from './storage-errors';
import { getVaultDirectory, prepareVaultDirectory } from './vault-directory';

const DATABASE_NAME = 'paperdue.db';

export async function openDatabase(): Promise<Database> {
  await prepareVaultDirectory();
  // A cached connection could still be inside the transaction of an earlier, failed start.
  const connection = await openDatabaseAsync(
    DATABASE_NAME,
    { useNewConnection: true },
    getVaultDirectory().uri,
  );

  return {
    execute: (sql) => mapStorageErrors(() => connection.execAsync(sql)),
    async run(sql, parameters = []) {
      await mapStorageErrors(() => connection.runAsync(sql, parameters));
    },
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
