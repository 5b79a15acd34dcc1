import { attachmentSchema, type Attachment } from '../domain/attachment';
import type { Database } from '../services/database';

import { JSON_LIST, upsertRows, type Table } from './sql';

export const ATTACHMENTS: Table = {
  name: 'attachments',
  columns: Object.keys(attachmentSchema.shape),
};

/** Lists the item's attachments in the order in which they were added. */
export function listAttachments(database: Database, itemId: string): Promise<Attachment[]> {
  return database.queryRows('SELECT * FROM attachments WHERE itemId = ? ORDER BY rowid', [itemId]);
}

export function listAllAttachments(database: Database): Promise<Attachment[]> {
  return database.queryRows('SELECT * FROM attachments ORDER BY rowid');
}

/** Lists the `relativePath` of every file that an item or a draft refers to. */
export async function listReferencedPaths(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ relativePath: string }>(
    'SELECT relativePath FROM attachments UNION ALL SELECT relativePath FROM draftAttachments',
  );
  return rows.map(({ relativePath }) => relativePath);
}

export function upsertAttachments(database: Database, attachments: Attachment[]): Promise<void> {
  return upsertRows(database, ATTACHMENTS, attachments);
}

export function updateFileName(database: Database, id: string, fileName: string): Promise<void> {
  return database.run('UPDATE attachments SET fileName = ? WHERE id = ?', [fileName, id]);
}

export function updatePageCount(database: Database, id: string, pageCount: number): Promise<void> {
  return database.run('UPDATE attachments SET pageCount = ? WHERE id = ?', [pageCount, id]);
}

export function deleteAttachments(database: Database, attachmentIds: string[]): Promise<void> {
  return database.run(`DELETE FROM attachments WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(attachmentIds),
  ]);
}
