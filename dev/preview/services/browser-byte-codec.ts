import type { ByteCodec } from '../../../src/services/byte-codec';

const MAX_ARGUMENT_COUNT = 8192;

export const browserByteCodec: ByteCodec = {
  toBytes(text, encoding) {
    if (encoding === 'utf8') return new TextEncoder().encode(text);
    return encodeLatin1(encoding === 'base64' ? decodeBase64(text) : text);
  },

  toText(bytes, encoding) {
    if (encoding === 'utf8') return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
    return encoding === 'base64' ? btoa(decodeLatin1(bytes)) : decodeLatin1(bytes);
  },
};

/** Skips invalid characters, as `Buffer` does on the phone, where `atob` would throw. */
function decodeBase64(text: string): string {
  const digits = text.replace(/[^A-Za-z0-9+/]/g, '');
  return atob(digits.length % 4 === 1 ? digits.slice(0, -1) : digits);
}

function encodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** `TextDecoder` cannot do this: its "latin1" is Windows-1252. */
function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    text += String.fromCharCode(...bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return text;
}
