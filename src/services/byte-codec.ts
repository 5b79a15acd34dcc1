export type ByteEncoding = 'utf8' | 'latin1' | 'base64';

/** Native conversion between bytes and text. The `TextDecoder` polyfill is too slow for files. */
export interface ByteCodec {
  toBytes(text: string, encoding: ByteEncoding): Uint8Array;
  toText(bytes: Uint8Array, encoding: ByteEncoding): string;
}
