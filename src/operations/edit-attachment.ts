import { deleteAttachments, updateFileName, updatePageCount } from '../database/attachments';
import { recordChange } from '../database/settings';
import type { Attachment } from '../domain/attachment';

import { deleteAttachmentFiles } from './attachment-files';
import type { Vault } from './vault';

export function renameAttachment(
  vault: Vault,
  attachment: Attachment,
  fileName: string,
): Promise<void> {
  return vault.database.write(async (transaction) => {
    await updateFileName(transaction, attachment.id, fileName);
    await recordChange(transaction, vault.services.clock.getNow());
  });
}

/** Stores the page count that the viewer read, for a PDF whose count was unknown at import. */
export function recordPageCount(
  vault: Vault,
  attachment: Attachment,
  pageCount: number,
): Promise<void> {
  return vault.database.write((transaction) =>
    updatePageCount(transaction, attachment.id, pageCount),
  );
}

export async function deleteAttachment(vault: Vault, attachment: Attachment): Promise<void> {
  await vault.database.write(async (transaction) => {
    await deleteAttachments(transaction, [attachment.id]);
    await recordChange(transaction, vault.services.clock.getNow());
  });
  await deleteAttachmentFiles(vault, [attachment]);
}
