import {
  deleteAttachments,
  listAllAttachments,
  upsertAttachments,
} from '../../database/attachments';
import { deleteDraft, listDrafts } from '../../database/drafts';
import { deleteItems, listItemIds } from '../../database/items';
import { listReminders } from '../../database/reminders';
import { writeSettings } from '../../database/settings';
import type { Attachment } from '../../domain/attachment';
import type { BackupContent } from '../../domain/backup-body';
import type { Database } from '../../services/database';
import { createAttachmentPath, deleteAttachmentFiles } from '../attachment-files';
import { syncReminders } from '../sync-reminders';
import { createId, type Vault } from '../vault';
import { writeItems } from '../write-items';

import type { StagedBackup } from './stage-backup';
import { discardTemporaryBackup } from './storage';
import { createCheckpoint } from './task';

export type RestoreMode = 'merge' | 'replace';

interface RestoreChanges {
  restoredItemCount: number;
  obsoleteAttachments: Attachment[];
  deletedReminderIds: string[];
}

/** Leaves `firstChangeSinceBackupAt`, since the phone's own changes are still in no backup. */
async function mergeContent(
  vault: Vault,
  transaction: Database,
  { items, attachments }: BackupContent,
): Promise<RestoreChanges> {
  const storedItemIds = new Set(await listItemIds(transaction));
  const storedAttachmentIds = new Set((await listAllAttachments(transaction)).map(({ id }) => id));
  const newItems = items.filter(({ id }) => !storedItemIds.has(id));
  const newAttachments = attachments
    .filter(({ itemId }) => !storedItemIds.has(itemId))
    // An upsert under a stored id would take the row away from the item that has it.
    .map((row) => (storedAttachmentIds.has(row.id) ? { ...row, id: createId(vault) } : row));

  await writeItems(vault, transaction, newItems);
  await upsertAttachments(transaction, newAttachments);
  return {
    restoredItemCount: newItems.length,
    obsoleteAttachments: attachments.filter(({ itemId }) => storedItemIds.has(itemId)),
    deletedReminderIds: [],
  };
}

/** An item that is in the backup too is updated in place, so its fired reminders stay fired. */
async function replaceContent(
  vault: Vault,
  transaction: Database,
  { items, attachments, preferences }: BackupContent,
): Promise<RestoreChanges> {
  const restoredItemIds = new Set(items.map(({ id }) => id));
  const deletedItemIds = (await listItemIds(transaction)).filter((id) => !restoredItemIds.has(id));
  const deletedReminders = await listReminders(transaction, deletedItemIds);
  const obsoleteAttachments = await listAllAttachments(transaction);
  for (const { itemId } of await listDrafts(transaction)) {
    obsoleteAttachments.push(...(await deleteDraft(transaction, itemId)));
  }

  await deleteAttachments(
    transaction,
    obsoleteAttachments.map(({ id }) => id),
  );
  await deleteItems(transaction, deletedItemIds);
  // The reminders of the restored items are planned for the restored hour.
  await writeSettings(transaction, { ...preferences, firstChangeSinceBackupAt: null });
  await writeItems(vault, transaction, items);
  await upsertAttachments(transaction, attachments);
  return {
    restoredItemCount: items.length,
    obsoleteAttachments,
    deletedReminderIds: deletedReminders.map(({ id }) => id),
  };
}

/** Moves the staged files in under fresh names, then commits. Until then they are orphans. */
async function commitBackup(
  vault: Vault,
  backup: StagedBackup,
  mode: RestoreMode,
): Promise<RestoreChanges> {
  const { files } = vault.services;
  const passCheckpoint = createCheckpoint();
  const applyContent = mode === 'merge' ? mergeContent : replaceContent;
  const attachments: Attachment[] = [];

  try {
    for (const staged of backup.attachments) {
      await passCheckpoint();
      const relativePath = createAttachmentPath(vault, staged.kind);
      attachments.push({ ...staged, relativePath });
      await files.move(
        files.getCacheUri(`${backup.directory}/${staged.relativePath}`),
        files.getDocumentUri(relativePath),
      );
    }
    return await vault.database.write((transaction) =>
      applyContent(vault, transaction, { ...backup, attachments }),
    );
  } catch (error) {
    await deleteAttachmentFiles(vault, attachments);
    throw error;
  } finally {
    await discardTemporaryBackup(vault, backup);
  }
}

/**
 * Applies all of `backup` or nothing, and returns the number of items that it wrote. The staged
 * files are used up either way.
 */
export async function restoreBackup(
  vault: Vault,
  backup: StagedBackup,
  mode: RestoreMode,
): Promise<number> {
  const changes = await commitBackup(vault, backup, mode);

  await deleteAttachmentFiles(vault, changes.obsoleteAttachments);
  await syncReminders(vault);
  // The restore is complete either way, and a notification that stays opens Home.
  await Promise.allSettled([
    vault.services.notifications.dismissDelivered(changes.deletedReminderIds),
  ]);
  return changes.restoredItemCount;
}
