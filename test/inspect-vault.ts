import { listAllAttachments } from '../src/database/attachments';
import { findItem } from '../src/database/items';
import { readSettings } from '../src/database/settings';
import type { Attachment } from '../src/domain/attachment';
import type { Item } from '../src/domain/item';
import type { Reminder } from '../src/domain/reminder';
import type { Settings } from '../src/domain/settings';

import type { TestVault } from './test-vault';

export function readStoredItem(vault: TestVault, itemId: string): Promise<Item | null> {
  return vault.database.read((database) => findItem(database, itemId));
}

export function readStoredSettings(vault: TestVault): Promise<Settings> {
  return vault.database.read(readSettings);
}

export function readStoredAttachments(vault: TestVault): Promise<Attachment[]> {
  return vault.database.read(listAllAttachments);
}

/** Lists the reminder rows of all items, soonest first. */
export function listReminderRows({ services }: TestVault): Reminder[] {
  return services.databaseFile.inspectRows('SELECT * FROM reminders ORDER BY fireDate');
}

export function listReminderStates(vault: TestVault): Reminder['state'][] {
  return listReminderRows(vault).map(({ state }) => state);
}

/** Lists the times of the pending notifications as ISO instants, soonest first. */
export function listPendingTimes({ services }: TestVault): string[] {
  return services.scheduler.getPending().map(({ fireAt }) => fireAt.toISOString());
}

export function listPendingTitles({ services }: Pick<TestVault, 'services'>): string[] {
  return services.scheduler.getPending().map(({ title }) => title);
}
