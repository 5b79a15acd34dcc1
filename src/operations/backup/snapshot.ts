import { listAllAttachments } from '../../database/attachments';
import { listItems } from '../../database/items';
import { readSettings } from '../../database/settings';
import type { BackupContent } from '../../domain/backup-body';
import { preferencesSchema } from '../../domain/settings';
import type { Database } from '../../services/database';

export type Snapshot = Omit<BackupContent, 'createdAt'>;

/** The schema drops Premium, the app lock and every other setting that a backup must not carry. */
export async function readSnapshot(database: Database): Promise<Snapshot> {
  return {
    items: await listItems(database),
    attachments: await listAllAttachments(database),
    preferences: preferencesSchema.parse(await readSettings(database)),
  };
}
