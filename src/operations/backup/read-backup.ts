import { parseBody, type BackupContent, type ExtractedFile } from '../../domain/backup-body';
import { BackupError } from '../../domain/backup-format';
import type { Vault } from '../vault';

import { createBodySplitter, type FilePiece } from './body-splitter';
import { readEncryptedFile, type EncryptedFile } from './encrypted-file';
import type { TaskOptions } from './task';

/** The start of an object with a key, as far as the first chunk reaches. */
const BODY_START_PATTERN = /^\s*(\{\s*("|$)|$)/;

/**
 * Reads a backup to its end, and resolves only if it is authentic and valid. The `relativePath`
 * of each attachment is the `key` of its pieces, which are unauthenticated when they are stored.
 */
export async function readBackup(
  { services }: Vault,
  file: EncryptedFile,
  options: TaskOptions = {},
  storePiece?: (piece: FilePiece) => Promise<void>,
): Promise<BackupContent> {
  const splitter = createBodySplitter(services.codec);
  const filesByKey = new Map<string, ExtractedFile>();
  let isFirstChunk = true;
  let bodyError: unknown = null;

  /** A changed byte can cause any error here, so the error counts only if the tag matches. */
  function splitChunk(chunk: string): FilePiece[] {
    try {
      return bodyError ? [] : splitter.split(chunk);
    } catch (error) {
      bodyError = error;
      return [];
    }
  }

  async function consumeChunk(plaintext: Uint8Array): Promise<void> {
    const chunk = services.codec.toText(plaintext, 'latin1');
    if (isFirstChunk && !BODY_START_PATTERN.test(chunk)) {
      throw new BackupError('unauthenticated', 'the body does not start like a JSON object');
    }
    isFirstChunk = false;
    for (const piece of splitChunk(chunk)) {
      filesByKey.set(piece.key, { relativePath: piece.key, sizeBytes: piece.sizeBytes });
      await storePiece?.(piece);
    }
  }

  await readEncryptedFile(services, file, consumeChunk, options);
  if (bodyError) throw bodyError;
  return parseBody(splitter.finish(), filesByKey);
}
