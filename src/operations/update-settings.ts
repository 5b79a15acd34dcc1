import { writeSettings } from '../database/settings';
import type { Settings } from '../domain/settings';

import { syncReminders } from './sync-reminders';
import type { Vault } from './vault';

/** Also syncs, since the language, the hour and the app lock all change pending notifications. */
export async function updateSettings(vault: Vault, changes: Partial<Settings>): Promise<void> {
  await vault.database.write((transaction) => writeSettings(transaction, changes));
  await syncReminders(vault);
}
