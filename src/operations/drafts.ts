import { deleteDraft, upsertDraft } from '../database/drafts';
import type { Draft } from '../domain/draft';

import { deleteAttachmentFiles } from './attachment-files';
import type { Vault } from './vault';

export function saveDraft(vault: Vault, draft: Omit<Draft, 'updatedAt'>): Promise<void> {
  const updatedAt = vault.services.clock.getNow().toISOString();
  return vault.database.write((database) => upsertDraft(database, { ...draft, updatedAt }));
}

/** Deletes the item's draft, if it has one, and the files that were added to it. */
export async function discardDraft(vault: Vault, itemId: string): Promise<void> {
  const attachments = await vault.database.write((database) => deleteDraft(database, itemId));
  await deleteAttachmentFiles(vault, attachments);
}
