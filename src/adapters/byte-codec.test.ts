import { byteCodec } from './byte-codec';

jest.mock('react-native-quick-crypto', () => ({
  bufferToString: (buffer: ArrayBuffer, encoding: BufferEncoding, start: number, end: number) =>
    Buffer.from(buffer).toString(encoding, start, end),
  stringToBuffer: (text: string, encoding: BufferEncoding) =>
    Uint8Array.from(Buffer.from(text, encoding)).buffer,
}));

test.each([
  ['utf8', 'ț', [0xc8, 0x9b]],
  ['latin1', 'ÿ', [0xff]],
  ['base64', 'AQID', [1, 2, 3]],
] as const)('converts %s text to bytes', (encoding, text, expectedBytes) => {
  expect([...byteCodec.toBytes(text, encoding)]).toEqual(expectedBytes);
});

test('converts only the range of a subarray', () => {
  expect(byteCodec.toText(Uint8Array.of(97, 98, 99, 100).subarray(1, 3), 'latin1')).toBe('bc');
});
