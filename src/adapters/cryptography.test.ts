import { pbkdf2Sync } from 'node:crypto';

import { cryptography } from './cryptography';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));
jest.mock('react-native-quick-crypto', () => ({ ...jest.requireActual('node:crypto'), Buffer }));

const KEY = new Uint8Array(32).fill(1);
const IV = new Uint8Array(12).fill(2);

function encryptAndDecrypt(plaintext: Uint8Array) {
  const encryptor = cryptography.createEncryptor(KEY, IV);
  const decryptor = cryptography.createDecryptor(KEY, IV);
  const decrypted = decryptor.update(encryptor.update(plaintext));
  return { decrypted, decryptor, tag: encryptor.finish() };
}

test('takes random bytes from getRandomValues', () => {
  expect([...cryptography.getRandomBytes(3)]).toEqual([7, 7, 7]);
});

test('derives a 32-byte key with PBKDF2-SHA256', async () => {
  const key = await cryptography.deriveKey(KEY, IV, 10);
  expect([...key]).toEqual([...pbkdf2Sync(KEY, IV, 10, 32, 'sha256')]);
});

test('decrypts to a plain Uint8Array', () => {
  expect(encryptAndDecrypt(Uint8Array.of(1, 2)).decrypted).toStrictEqual(Uint8Array.of(1, 2));
});

test('accepts the tag of the encryptor', () => {
  const { decryptor, tag } = encryptAndDecrypt(Uint8Array.of(1));
  expect(decryptor.verifyTag(tag)).toBe(true);
});

test('refuses a changed tag', () => {
  const { decryptor, tag } = encryptAndDecrypt(Uint8Array.of(1));
  expect(decryptor.verifyTag(tag.map((byte) => byte ^ 1))).toBe(false);
});

test('refuses a correct but shortened tag', () => {
  const { decryptor, tag } = encryptAndDecrypt(Uint8Array.of(1));
  expect(decryptor.verifyTag(tag.subarray(0, 12))).toBe(false);
});
