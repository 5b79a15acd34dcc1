import type { Attachment } from '../../domain/attachment';
import type { BackupContent } from '../../domain/backup-body';
import { HEADER_BYTES, TAG_BYTES } from '../../domain/backup-format';
import { toCalendarDate } from '../../domain/calendar-date';
import { createTemporaryPath } from '../temporary-files';
import type { Vault } from '../vault';

import { writeEncryptedFile } from './encrypted-file';
import { readSnapshot, type Snapshot } from './snapshot';
import { assertFreeSpace, discardTemporaryBackup } from './storage';
import type { TaskOptions } from './task';
import { planBody, writeBody, type BackupProgress } from './write-body';

export interface MissingFile {
  fileName: string;
  itemTitle: string;
}

/** An encrypted file in the cache, which is no backup until `saveBackup` has copied it out. */
export interface CreatedBackup extends BackupContent {
  /** Relative to the cache. */
  directory: string;
  uri: string;
  fileName: string;
  sizeBytes: number;
  missingFiles: MissingFile[];
  /** The vault as it was read, including the attachments whose files are missing. */
  snapshot: Snapshot;
}

/** Takes each size from the disk, since that is what gets written. */
async function findFiles(
  { services: { files } }: Vault,
  snapshot: Snapshot,
): Promise<{ attachments: Attachment[]; missingFiles: MissingFile[] }> {
  const titlesById = new Map(snapshot.items.map(({ id, title }) => [id, title]));
  const attachments: Attachment[] = [];
  const missingFiles: MissingFile[] = [];

  for (const attachment of snapshot.attachments) {
    const { relativePath, fileName, itemId } = attachment;
    const sizeBytes = await files.getSizeBytes(files.getDocumentUri(relativePath));
    if (sizeBytes !== null) attachments.push({ ...attachment, sizeBytes });
    else missingFiles.push({ fileName, itemTitle: titlesById.get(itemId) ?? '' });
  }
  return { attachments, missingFiles };
}

/** Encrypts the vault into the cache. After a failure or a cancellation no file remains. */
export async function createBackup(
  vault: Vault,
  password: string,
  options: TaskOptions<BackupProgress> = {},
): Promise<CreatedBackup> {
  const { services } = vault;
  const now = services.clock.getNow();
  const snapshot = await vault.database.read(readSnapshot);
  const { attachments, missingFiles } = await findFiles(vault, snapshot);
  const content = { ...snapshot, attachments, createdAt: now.toISOString() };
  const plan = planBody(services.codec, content);
  const sizeBytes = HEADER_BYTES + plan.totalBytes + TAG_BYTES;
  await assertFreeSpace(vault, sizeBytes);

  const directory = createTemporaryPath(vault, 'backup');
  // iOS proposes the name on disk in its save dialog.
  const fileName = `Paperdue-${toCalendarDate(now)}.vaultbk`;
  const uri = services.files.getCacheUri(`${directory}/${fileName}`);
  try {
    await writeEncryptedFile(services, { uri, password }, (writeChunk) =>
      writeBody(services, plan, writeChunk, options),
    );
    const writtenBytes = await services.files.getSizeBytes(uri);
    if (writtenBytes !== sizeBytes) {
      throw new Error(`writtenBytes ${writtenBytes} differs from sizeBytes ${sizeBytes}`);
    }
  } catch (error) {
    await discardTemporaryBackup(vault, { directory });
    throw error;
  }
  return { ...content, directory, uri, fileName, sizeBytes, missingFiles, snapshot };
}
