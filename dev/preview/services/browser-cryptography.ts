import { GHASH } from '@noble/ciphers/_polyval.js';
import { ctr } from '@noble/ciphers/aes.js';
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import type { Cryptography } from '../../../src/services/cryptography';

const BLOCK_BYTES = 16;
const KEY_BITS = 256;

export const browserCryptography: Cryptography = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async deriveKey(password, salt, iterationCount) {
    const { subtle } = crypto;
    const baseKey = await subtle.importKey('raw', password.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: salt.slice(),
      iterations: iterationCount,
    };
    return new Uint8Array(await subtle.deriveBits(algorithm, baseKey, KEY_BITS));
  },

  createEncryptor(key, iv) {
    const { update, computeTag } = createGcmStream(key, iv, 'encrypt');
    return { update, finish: computeTag };
  },

  createDecryptor(key, iv) {
    const { update, computeTag } = createGcmStream(key, iv, 'decrypt');
    return { update, verifyTag: (tag) => equalBytes(tag, computeTag()) };
  },
};

/**
 * GCM (NIST SP 800-38D) for a 12-byte `iv`, composed of CTR and GHASH, because both Web Crypto and
 * noble's `gcm` take the whole message at once.
 */
function createGcmStream(key: Uint8Array, iv: Uint8Array, direction: 'encrypt' | 'decrypt') {
  const zeroBlock = new Uint8Array(BLOCK_BYTES);
  const hash = new GHASH(ctr(key, zeroBlock).encrypt(zeroBlock));
  let byteCount = 0;
  // GHASH pads every update to a whole block, so an incomplete one waits for the next chunk.
  let unhashedBytes: Uint8Array = new Uint8Array();

  function applyKeystream(counter: number, bytes: Uint8Array): Uint8Array {
    const counterBlock = concatBytes(iv, new Uint8Array(4));
    new DataView(counterBlock.buffer).setUint32(iv.length, counter);
    return ctr(key, counterBlock).encrypt(bytes);
  }

  function update(input: Uint8Array): Uint8Array {
    const blockOffset = byteCount % BLOCK_BYTES;
    const alignedInput = concatBytes(new Uint8Array(blockOffset), input);
    // Counter 1 masks the tag, so the message starts at 2.
    const counter = 2 + Math.floor(byteCount / BLOCK_BYTES);
    const output = applyKeystream(counter, alignedInput).subarray(blockOffset);
    byteCount += input.length;

    const ciphertext = concatBytes(unhashedBytes, direction === 'encrypt' ? output : input);
    const alignedLength = ciphertext.length - (ciphertext.length % BLOCK_BYTES);
    hash.update(ciphertext.subarray(0, alignedLength));
    unhashedBytes = ciphertext.slice(alignedLength);
    return output;
  }

  function computeTag(): Uint8Array {
    const lengthBlock = new Uint8Array(BLOCK_BYTES);
    new DataView(lengthBlock.buffer).setBigUint64(8, BigInt(byteCount * 8));
    return applyKeystream(1, hash.update(unhashedBytes).update(lengthBlock).digest());
  }

  return { update, computeTag };
}
