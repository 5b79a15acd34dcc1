import { recordChange } from '../database/settings';
import type { CalendarDate } from '../domain/calendar-date';
import { itemSchema, type Item } from '../domain/item';
import { applyRenewal } from '../domain/renewal';

import { syncReminders } from './sync-reminders';
import type { Vault } from './vault';
import { writeItems } from './write-items';

export interface Renewal {
  item: Item;
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** Moves the item's dates and schedules its chosen reminders anew. Attachments and drafts stay. */
export async function renewItem(vault: Vault, { item, fromDate, toDate }: Renewal): Promise<void> {
  const now = vault.services.clock.getNow();
  const renewedItem = itemSchema.parse({
    ...applyRenewal(item, fromDate, toDate),
    updatedAt: now.toISOString(),
  });
  await vault.database.write(async (transaction) => {
    await writeItems(vault, transaction, [renewedItem]);
    await recordChange(transaction, now);
  });
  await syncReminders(vault);
}
