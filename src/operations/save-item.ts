import { deleteAttachments, listAttachments, upsertAttachments } from '../database/attachments';
import { deleteDraft } from '../database/drafts';
import { countItems, findItem } from '../database/items';
import { readSettings, recordChange } from '../database/settings';
import { itemSchema, type Item } from '../domain/item';
import { canCreateItem, FREE_ITEM_LIMIT } from '../domain/plan';
import type { Database } from '../services/database';

import { deleteAttachmentFiles } from './attachment-files';
import { syncReminders } from './sync-reminders';
import type { Vault } from './vault';
import { writeItems } from './write-items';

export class FreeLimitError extends Error {
  override name = 'FreeLimitError';
}

async function assertWithinLimit(transaction: Database, itemId: string): Promise<void> {
  const { premiumActive } = await readSettings(transaction);
  if (premiumActive || (await findItem(transaction, itemId))) return;
  const itemCount = await countItems(transaction);
  if (!canCreateItem({ premiumActive, itemCount })) {
    throw new FreeLimitError(
      `itemCount ${itemCount} has reached FREE_ITEM_LIMIT ${FREE_ITEM_LIMIT}`,
    );
  }
}

/**
 * Creates or updates an item. The files of its draft become its attachments, except those in
 * `removedAttachmentIds`, which may also name attachments that it already has.
 */
export async function saveItem(
  vault: Vault,
  input: Item,
  removedAttachmentIds: string[] = [],
): Promise<void> {
  const item = itemSchema.parse(input);

  const removedAttachments = await vault.database.write(async (transaction) => {
    await assertWithinLimit(transaction, item.id);
    await writeItems(vault, transaction, [item]);
    await upsertAttachments(transaction, await deleteDraft(transaction, item.id));
    const attachments = await listAttachments(transaction, item.id);
    const removed = attachments.filter(({ id }) => removedAttachmentIds.includes(id));
    await deleteAttachments(
      transaction,
      removed.map(({ id }) => id),
    );
    await recordChange(transaction, vault.services.clock.getNow());
    return removed;
  });

  await deleteAttachmentFiles(vault, removedAttachments);
  await syncReminders(vault);
}
