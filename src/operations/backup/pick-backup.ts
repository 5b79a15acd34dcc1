import { decodeHeader, HEADER_BYTES } from '../../domain/backup-format';
import type { PickedFile } from '../../services/file-picker';
import { deleteFiles } from '../temporary-files';
import { showSystemView, type Vault } from '../vault';

export interface PickedBackup extends PickedFile {
  sizeBytes: number;
}

/** Refuses another kind of file and a newer version before anyone types a password. */
export async function pickBackup(vault: Vault): Promise<PickedBackup | null> {
  const { files, picker } = vault.services;
  const file = await showSystemView(vault, () => picker.pickBackup());
  if (!file) return null;

  try {
    const reader = await files.openReader(file.uri);
    decodeHeader(await reader.read(HEADER_BYTES).finally(() => reader.close()));
    return { ...file, sizeBytes: (await files.getSizeBytes(file.uri)) ?? 0 };
  } catch (error) {
    await deleteFiles(vault, [file.uri]);
    throw error;
  }
}
