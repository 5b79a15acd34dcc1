export interface Encryptor {
  /** Returns as many bytes as it is given. */
  update(plaintext: Uint8Array): Uint8Array;
  /** Returns the 16-byte authentication tag. */
  finish(): Uint8Array;
}

export interface Decryptor {
  /** The result is unauthenticated until `verifyTag` returns true. */
  update(ciphertext: Uint8Array): Uint8Array;
  /** Returns false for a tag that does not match or is not 16 bytes long. */
  verifyTag(tag: Uint8Array): boolean;
}

/** Random bytes, PBKDF2-SHA256 and incremental AES-256-GCM. */
export interface Cryptography {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a 32-byte key. */
  deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
  createEncryptor(key: Uint8Array, iv: Uint8Array): Encryptor;
  createDecryptor(key: Uint8Array, iv: Uint8Array): Decryptor;
}
