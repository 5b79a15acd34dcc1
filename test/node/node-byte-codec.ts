import type { ByteCodec } from '../../src/services/byte-codec';

/** Returns a view, not a copy. It keeps callers from relying on methods that only Buffer has. */
export function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export const nodeByteCodec: ByteCodec = {
  toBytes: (text, encoding) => toUint8Array(Buffer.from(text, encoding)),
  toText: (bytes, encoding) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding),
};
