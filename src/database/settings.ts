import type { Settings } from '../domain/settings';
import type { Database, SqlValue } from '../services/database';

import { toSqlValue } from './sql';

export async function readSettings(database: Database): Promise<Settings> {
  const [row] = await database.queryRows<Record<string, SqlValue>>('SELECT * FROM settings');
  if (!row) throw new Error('table settings has no row');
  const { id, ...columns } = row;
  return {
    ...columns,
    defaultOffsets: JSON.parse(row.defaultOffsets as string),
    onboardingDone: row.onboardingDone === 1,
    premiumActive: row.premiumActive === 1,
    appLockEnabled: row.appLockEnabled === 1,
  } as Settings;
}

/** The keys of `changes` become column names, so they must not come from outside the app. */
export function writeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return database.run(
    `UPDATE settings SET ${assignments.join(', ')}`,
    Object.values(changes).map(toSqlValue),
  );
}

/** Notes that the vault now differs from the last backup. */
export function recordChange(database: Database, now: Date): Promise<void> {
  return database.run(
    'UPDATE settings SET firstChangeSinceBackupAt = coalesce(firstChangeSinceBackupAt, ?)',
    [now.toISOString()],
  );
}
