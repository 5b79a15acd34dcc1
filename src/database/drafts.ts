import type { Attachment } from '../domain/attachment';
import type { Draft } from '../domain/draft';
import type { Database } from '../services/database';

import { ATTACHMENTS } from './attachments';
import { upsertRows, type Table } from './sql';

const DRAFTS: Table = { name: 'drafts', columns: ['itemId', 'type', 'formValues', 'updatedAt'] };
const DRAFT_ATTACHMENTS: Table = { ...ATTACHMENTS, name: 'draftAttachments' };

/** Lists the drafts, most recently updated first. */
export async function listDrafts(database: Database): Promise<Draft[]> {
  const rows = await database.queryRows<Omit<Draft, 'formValues'> & { formValues: string }>(
    'SELECT * FROM drafts ORDER BY updatedAt DESC, rowid DESC',
  );
  return rows.map((row) => ({ ...row, formValues: JSON.parse(row.formValues) }));
}

export function upsertDraft(database: Database, draft: Draft): Promise<void> {
  return upsertRows(database, DRAFTS, [draft]);
}

export function listDraftAttachments(database: Database, itemId: string): Promise<Attachment[]> {
  return database.queryRows('SELECT * FROM draftAttachments WHERE itemId = ? ORDER BY rowid', [
    itemId,
  ]);
}

export function insertDraftAttachment(database: Database, attachment: Attachment): Promise<void> {
  return upsertRows(database, DRAFT_ATTACHMENTS, [attachment]);
}

/** Deletes the item's draft, if it has one, and returns the attachments that it held. */
export async function deleteDraft(database: Database, itemId: string): Promise<Attachment[]> {
  const attachments = await listDraftAttachments(database, itemId);
  await database.run('DELETE FROM drafts WHERE itemId = ?', [itemId]);
  return attachments;
}
