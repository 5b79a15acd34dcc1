import { StorageFullError } from '../../services/file-store';
import { deleteFiles } from '../temporary-files';
import type { Vault } from '../vault';

/** The phone can overstate its free space, so a later write may still fail. */
export async function assertFreeSpace({ services }: Vault, requiredBytes: number): Promise<void> {
  const freeBytes = await services.files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new StorageFullError(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`);
  }
}

/** Deletes the directory of a staged or an unsaved backup. It never rejects. */
export function discardTemporaryBackup(
  vault: Vault,
  { directory }: { directory: string },
): Promise<void> {
  return deleteFiles(vault, [vault.services.files.getCacheUri(directory)]);
}
