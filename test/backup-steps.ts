import { createHash, randomUUID } from 'node:crypto';

import { upsertAttachments } from '../src/database/attachments';
import { listReminders } from '../src/database/reminders';
import type { Attachment } from '../src/domain/attachment';
import type { Item } from '../src/domain/item';
import { serializeReminderKey } from '../src/domain/reminder';
import type { Preferences } from '../src/domain/settings';
import { createAttachmentPath } from '../src/operations/attachment-files';
import { createBackup } from '../src/operations/backup/create-backup';
import { restoreBackup, type RestoreMode } from '../src/operations/backup/restore-backup';
import { readSnapshot } from '../src/operations/backup/snapshot';
import { stageBackup, type StagedBackup } from '../src/operations/backup/stage-backup';
import { discardTemporaryBackup } from '../src/operations/backup/storage';
import type { TaskOptions } from '../src/operations/backup/task';
import type { Vault } from '../src/operations/vault';

import { writeLibraryCopy } from './library-cache.fake';
import { BACKUP_PASSWORD } from './node/backup-reference';

interface StepOptions extends TaskOptions {
  password?: string;
}

/** What a backup must carry over, in a form that does not depend on the phone. */
export interface VaultState {
  items: Item[];
  attachments: (Omit<Attachment, 'relativePath'> & { sha256: string })[];
  preferences: Partial<Preferences>;
  reminders: string[];
}

/** Stores `bytes` unchanged, which an import does only for a real PDF. */
export async function storeAttachment(
  vault: Vault,
  itemId: string,
  bytes: Uint8Array,
  fileName = 'Receipt.pdf',
): Promise<Attachment> {
  const { clock, files } = vault.services;
  const attachment: Attachment = {
    id: randomUUID(),
    itemId,
    kind: 'pdf',
    fileName,
    relativePath: createAttachmentPath(vault, 'pdf'),
    pageCount: 1,
    sizeBytes: bytes.length,
    createdAt: clock.getNow().toISOString(),
  };
  const sourceUri = await writeLibraryCopy(files, 'pdf', bytes);
  await files.move(sourceUri, files.getDocumentUri(attachment.relativePath));
  await vault.database.write((transaction) => upsertAttachments(transaction, [attachment]));
  return attachment;
}

export async function createBackupBytes(
  vault: Vault,
  { password = BACKUP_PASSWORD, ...options }: StepOptions = {},
): Promise<Uint8Array> {
  const backup = await createBackup(vault, password, options);
  const bytes = await vault.services.files.readBytes(backup.uri);
  await discardTemporaryBackup(vault, backup);
  return bytes;
}

export async function stageBytes(
  vault: Vault,
  bytes: Uint8Array,
  { password = BACKUP_PASSWORD, ...options }: StepOptions = {},
): Promise<StagedBackup> {
  const { files } = vault.services;
  const uri = await writeLibraryCopy(files, 'vaultbk', bytes);
  return stageBackup(vault, { uri, password }, options).finally(() => files.delete(uri));
}

export async function restoreBytes(
  vault: Vault,
  bytes: Uint8Array,
  mode: RestoreMode = 'replace',
  options: StepOptions = {},
): Promise<number> {
  return restoreBackup(vault, await stageBytes(vault, bytes, options), mode);
}

export async function readVaultState({
  database,
  services: { files },
}: Vault): Promise<VaultState> {
  const { items, attachments, preferences } = await database.read(readSnapshot);
  const itemIds = items.map(({ id }) => id);
  const reminders = await database.read((connection) => listReminders(connection, itemIds));
  const hashedAttachments = attachments.map(async ({ relativePath, ...attachment }) => {
    const bytes = await files.readBytes(files.getDocumentUri(relativePath));
    return { ...attachment, sha256: createHash('sha256').update(bytes).digest('hex') };
  });

  return {
    items: items.sort((first, second) => first.id.localeCompare(second.id)),
    attachments: await Promise.all(hashedAttachments),
    preferences,
    reminders: reminders
      .filter(({ state }) => state === 'scheduled')
      .map((reminder) => `${serializeReminderKey(reminder)} ${reminder.fireAt}`)
      .sort(),
  };
}
