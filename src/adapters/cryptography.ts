import { getRandomValues } from 'expo-crypto';
import { Buffer, createCipheriv, createDecipheriv, pbkdf2 } from 'react-native-quick-crypto';

import type { Cryptography } from '../services/cryptography';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

/** Shares the memory. A `Buffer` has a `slice` that does not copy and a JavaScript `indexOf`. */
function toUint8Array({ buffer, byteOffset, byteLength }: Buffer): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export const cryptography: Cryptography = {
  // expo-crypto's `getRandomBytes` can fall back to `Math.random`.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  deriveKey: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterationCount, KEY_BYTES, 'sha256', (error, key) => {
        if (key) resolve(toUint8Array(key));
        else reject(error);
      });
    }),

  createEncryptor(key, iv) {
    const cipher = createCipheriv(ALGORITHM, key, iv);
    return {
      update: (plaintext) => toUint8Array(cipher.update(plaintext)),
      finish() {
        cipher.final();
        return toUint8Array(cipher.getAuthTag());
      },
    };
  },

  createDecryptor(key, iv) {
    const decipher = createDecipheriv(ALGORITHM, key, iv);
    return {
      update: (ciphertext) => toUint8Array(decipher.update(ciphertext)),
      verifyTag(tag) {
        // `setAuthTag` accepts a tag as short as one byte.
        if (tag.length !== TAG_BYTES) return false;
        decipher.setAuthTag(Buffer.from(tag));
        try {
          decipher.final();
          return true;
        } catch {
          return false;
        }
      },
    };
  },
};
