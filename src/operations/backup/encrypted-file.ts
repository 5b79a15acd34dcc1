import {
  BackupError,
  decodeHeader,
  encodeHeader,
  HEADER_BYTES,
  IV_BYTES,
  KEY_ITERATION_COUNT,
  SALT_BYTES,
  TAG_BYTES,
} from '../../domain/backup-format';
import type { Services } from '../../services/services';

import { createCheckpoint, DEFAULT_CHUNK_BYTES, type TaskOptions } from './task';

export interface EncryptedFile {
  uri: string;
  password: string;
}

export type ChunkConsumer = (plaintext: Uint8Array) => Promise<void>;

function deriveKey(
  { codec, cryptography }: Services,
  password: string,
  salt: Uint8Array,
): Promise<Uint8Array> {
  const passwordBytes = codec.toBytes(password.normalize('NFC'), 'utf8');
  return cryptography.deriveKey(passwordBytes, salt, KEY_ITERATION_COUNT);
}

/** Writes the header, then each chunk that `writeBody` passes to its argument, then the tag. */
export async function writeEncryptedFile(
  services: Services,
  { uri, password }: EncryptedFile,
  writeBody: (writeChunk: ChunkConsumer) => Promise<void>,
): Promise<void> {
  const { cryptography, files } = services;
  const salt = cryptography.getRandomBytes(SALT_BYTES);
  const iv = cryptography.getRandomBytes(IV_BYTES);
  const encryptor = cryptography.createEncryptor(await deriveKey(services, password, salt), iv);

  const writer = await files.openWriter(uri);
  try {
    await writer.write(encodeHeader({ salt, iv }));
    await writeBody((plaintext) => writer.write(encryptor.update(plaintext)));
    await writer.write(encryptor.finish());
  } finally {
    await writer.close();
  }
}

/** Passes the body to `consumeChunk`, which must not trust it before this function resolves. */
export async function readEncryptedFile(
  services: Services,
  { uri, password }: EncryptedFile,
  consumeChunk: ChunkConsumer,
  { signal, onProgress, chunkBytes = DEFAULT_CHUNK_BYTES }: TaskOptions,
): Promise<void> {
  const { cryptography, files } = services;
  const passCheckpoint = createCheckpoint(signal);
  const totalBytes = (await files.getSizeBytes(uri)) ?? 0;
  const tagOffset = totalBytes - TAG_BYTES;

  const reader = await files.openReader(uri);
  try {
    const { salt, iv } = decodeHeader(await reader.read(HEADER_BYTES));
    if (tagOffset < HEADER_BYTES) {
      throw new BackupError('unauthenticated', `totalBytes ${totalBytes} leaves no room for a tag`);
    }
    const decryptor = cryptography.createDecryptor(await deriveKey(services, password, salt), iv);

    for (let offset = HEADER_BYTES; offset < tagOffset; offset += chunkBytes) {
      onProgress?.({ finishedBytes: offset, totalBytes });
      await passCheckpoint();
      const ciphertext = await reader.read(Math.min(chunkBytes, tagOffset - offset));
      await consumeChunk(decryptor.update(ciphertext));
    }
    if (!decryptor.verifyTag(await reader.read(TAG_BYTES))) {
      throw new BackupError('unauthenticated', 'the GCM tag does not match');
    }
    onProgress?.({ finishedBytes: totalBytes, totalBytes });
  } finally {
    await reader.close();
  }
}
