import { Paths } from 'expo-file-system';

import { StorageFullError } from '../services/file-store';

/** The texts of Android's `IOException` and of `SQLITE_FULL`. */
const DISK_FULL_PATTERN = /ENOSPC|No space left|database or disk is full/;

/**
 * iOS reports a full disk in the phone's language and without a code, so the free space decides.
 * The bound exceeds the largest attachment, because a failed copy gives its bytes back.
 */
const MIN_FREE_BYTES = 32 * 1024 * 1024;

/** Runs `write`, and rejects with `StorageFullError` when it fails on a full disk. */
export async function mapStorageErrors<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const freeBytes = Paths.availableDiskSpace;
    if (DISK_FULL_PATTERN.test(String(error)) || freeBytes < MIN_FREE_BYTES) {
      throw new StorageFullError(`Write failed with freeBytes ${freeBytes}`, { cause: error });
    }
    throw error;
  }
}
