import { BackupError, type BackupErrorReason } from '../../domain/backup-format';
import { StorageFullError } from '../../services/file-store';

export type BackupFailure = Exclude<BackupErrorReason, 'cancelled'> | 'storageFull' | 'unknown';

/** Returns null when there is nothing to tell the owner. */
export function classifyFailure(error: unknown): BackupFailure | null {
  if (!error) return null;
  if (error instanceof BackupError) return error.reason === 'cancelled' ? null : error.reason;
  return error instanceof StorageFullError ? 'storageFull' : 'unknown';
}
