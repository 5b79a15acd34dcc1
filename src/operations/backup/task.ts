import { BackupError } from '../../domain/backup-format';

/** At 1 MiB, the chunks that await garbage collection raise peak memory by half. */
export const DEFAULT_CHUNK_BYTES = 512 * 1024;
const YIELD_INTERVAL_MS = 50;

export interface ByteProgress {
  finishedBytes: number;
  totalBytes: number;
}

export interface TaskOptions<Progress = ByteProgress> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
  chunkBytes?: number;
}

/**
 * Returns a function to await between chunks, which rejects once `signal` is aborted. File calls
 * are synchronous on the phone, so without its timer neither a render nor a tap could run.
 */
export function createCheckpoint(signal?: AbortSignal): () => Promise<void> {
  let lastYieldMs = performance.now();
  return async () => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
  };
}
