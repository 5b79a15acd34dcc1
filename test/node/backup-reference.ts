import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as path from 'node:path';

export const BACKUP_PASSWORD = 'orchard-42';

/** A parsed body, which a test may change in any way. */
export type BackupBody = ReturnType<typeof JSON.parse>;

function deriveKey(salt: Uint8Array): Buffer {
  return pbkdf2Sync(BACKUP_PASSWORD, salt, 310_000, 32, 'sha256');
}

/** Follows docs/backup-format.md, and shares no code with the app. */
export function decryptBody(bytes: Uint8Array): BackupBody {
  const key = deriveKey(bytes.subarray(9, 25));
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(25, 37));
  decipher.setAuthTag(bytes.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(37, -16)), decipher.final()]);
  return JSON.parse(plaintext.toString());
}

/** Takes a body, or its JSON text. */
export function encryptBody(body: BackupBody): Uint8Array {
  const json = typeof body === 'string' ? body : JSON.stringify(body);
  const [salt, iv] = [randomBytes(16), randomBytes(12)];
  const cipher = createCipheriv('aes-256-gcm', deriveKey(salt), iv);
  const ciphertext = [cipher.update(json), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat([Buffer.from('VAULTBK1\x01'), salt, iv, ...ciphertext]);
}

export function readFixture(
  name: 'backup-v1' | 'backup-v1-notice-periods' | 'three-items',
): Uint8Array {
  return readFileSync(path.join(__dirname, '../fixtures', `${name}.vaultbk`));
}

export function changeByte(bytes: Uint8Array, index: number, mask = 1): Uint8Array {
  const copy = Uint8Array.from(bytes);
  copy[index] = (copy[index] ?? 0) ^ mask;
  return copy;
}
