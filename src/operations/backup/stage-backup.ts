import type { BackupContent } from '../../domain/backup-body';
import type { FileWriter } from '../../services/file-store';
import { createTemporaryPath } from '../temporary-files';
import type { Vault } from '../vault';

import type { FilePiece } from './body-splitter';
import type { EncryptedFile } from './encrypted-file';
import { readBackup } from './read-backup';
import { assertFreeSpace, discardTemporaryBackup } from './storage';
import type { TaskOptions } from './task';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** A verified backup. Each `relativePath` is the name of a decrypted file in `directory`. */
export interface StagedBackup extends BackupContent {
  /** Relative to the cache. */
  directory: string;
}

/** Decrypts a backup into the cache and changes nothing in the vault. */
export async function stageBackup(
  vault: Vault,
  file: EncryptedFile,
  options: TaskOptions = {},
): Promise<StagedBackup> {
  const { files } = vault.services;
  const directory = createTemporaryPath(vault, 'restore');
  const openWriters = new Map<string, FileWriter>();

  async function storePiece({ key, buffers, isLast }: FilePiece): Promise<void> {
    const writer =
      openWriters.get(key) ?? (await files.openWriter(files.getCacheUri(`${directory}/${key}`)));
    openWriters.set(key, writer);
    for (const bytes of buffers) await writer.write(bytes);
    if (!isLast) return;
    openWriters.delete(key);
    await writer.close();
  }

  const sizeBytes = (await files.getSizeBytes(file.uri)) ?? 0;
  await assertFreeSpace(vault, sizeBytes * BYTES_PER_BASE64_CHARACTER);
  try {
    return { ...(await readBackup(vault, file, options, storePiece)), directory };
  } catch (error) {
    await Promise.allSettled([...openWriters.values()].map((writer) => writer.close()));
    await discardTemporaryBackup(vault, { directory });
    throw error;
  }
}
