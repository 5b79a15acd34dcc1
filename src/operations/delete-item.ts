import { listAttachments } from '../database/attachments';
import { deleteDraft } from '../database/drafts';
import { deleteItems } from '../database/items';
import { listReminders } from '../database/reminders';
import { recordChange } from '../database/settings';

import { deleteAttachmentFiles } from './attachment-files';
import { syncReminders } from './sync-reminders';
import type { Vault } from './vault';

/** Deletes the item with its draft, files, and pending and delivered notifications. */
export async function deleteItem(vault: Vault, itemId: string): Promise<void> {
  const { attachments, reminders } = await vault.database.write(async (transaction) => {
    const deletedRows = {
      attachments: [
        ...(await listAttachments(transaction, itemId)),
        ...(await deleteDraft(transaction, itemId)),
      ],
      reminders: await listReminders(transaction, [itemId]),
    };
    await deleteItems(transaction, [itemId]);
    await recordChange(transaction, vault.services.clock.getNow());
    return deletedRows;
  });

  await deleteAttachmentFiles(vault, attachments);
  await syncReminders(vault);
  // The item is gone either way, and a notification that stays opens Home.
  await Promise.allSettled([
    vault.services.notifications.dismissDelivered(reminders.map(({ id }) => id)),
  ]);
}
