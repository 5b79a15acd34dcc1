import { upsertItems } from '../database/items';
import { listReminders, upsertReminders } from '../database/reminders';
import { readSettings } from '../database/settings';
import type { Item } from '../domain/item';
import { planReminderChanges } from '../domain/reminder';
import type { Database } from '../services/database';

import { createId, type Vault } from './vault';

/** Stores validated `items` and brings their Reminder rows up to date, within a transaction. */
export async function writeItems(
  vault: Vault,
  transaction: Database,
  items: Item[],
): Promise<void> {
  const { reminderHour } = await readSettings(transaction);
  const storedReminders = await listReminders(
    transaction,
    items.map(({ id }) => id),
  );
  const reminderChanges = planReminderChanges(items, storedReminders, {
    now: vault.services.clock.getNow(),
    reminderHour,
    createId: () => createId(vault),
  });
  await upsertItems(transaction, items);
  await upsertReminders(transaction, reminderChanges);
}
