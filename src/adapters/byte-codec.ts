import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

import type { ByteCodec } from '../services/byte-codec';

/** The library's `Buffer` converts UTF-8 and Latin-1 in JavaScript. These two functions are C++. */
export const byteCodec: ByteCodec = {
  toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
  toText: ({ buffer, byteOffset, byteLength }, encoding) =>
    bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + byteLength),
};
