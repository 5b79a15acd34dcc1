import { createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import type { Cryptography } from '../../src/services/cryptography';

import { toUint8Array } from './node-byte-codec';

const KEY_BYTES = 32;
const TAG_BYTES = 16;

export const nodeCryptography: Cryptography = {
  getRandomBytes: (byteCount) => toUint8Array(randomBytes(byteCount)),

  async deriveKey(password, salt, iterationCount) {
    const key = await promisify(pbkdf2)(password, salt, iterationCount, KEY_BYTES, 'sha256');
    return toUint8Array(key);
  },

  createEncryptor(key, iv) {
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    return {
      update: (plaintext) => toUint8Array(cipher.update(plaintext)),
      finish() {
        cipher.final();
        return toUint8Array(cipher.getAuthTag());
      },
    };
  },

  createDecryptor(key, iv) {
    const decipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: TAG_BYTES });
    return {
      update: (ciphertext) => toUint8Array(decipher.update(ciphertext)),
      verifyTag(tag) {
        try {
          decipher.setAuthTag(tag).final();
          return true;
        } catch {
          return false;
        }
      },
    };
  },
};
