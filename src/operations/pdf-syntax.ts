import {
  PDFArray,
  PDFContext,
  PDFName,
  PDFNumber,
  PDFObjectParser,
  type PDFDict,
  type PDFObject,
} from '@cantoo/pdf-lib';

const MAX_LINE_BYTES = 64;

/** `bytes` must be short enough to be passed as arguments. */
export function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Matches `pattern` against the line at `offset`. */
export function matchText(
  bytes: Uint8Array,
  offset: number,
  pattern: RegExp,
): RegExpMatchArray | null {
  return decodeAscii(bytes.subarray(offset, offset + MAX_LINE_BYTES)).match(pattern);
}

/** Returns a parser whose `parseObject` reads the objects from `offset` on, one for each call. */
export function createParser(bytes: Uint8Array, offset: number): PDFObjectParser {
  return PDFObjectParser.forBytes(bytes.subarray(offset), PDFContext.create());
}

/** Parses the `12 0 obj` at `offset`. Throws when it is absent or is not `expectedNumber`. */
export function parseIndirectObject(
  bytes: Uint8Array,
  offset: number,
  expectedNumber?: number,
): PDFObject {
  const header = matchText(bytes, offset, /^\s*(\d+)\s+\d+\s+obj/);
  if (!header || (expectedNumber !== undefined && Number(header[1]) !== expectedNumber)) {
    throw new Error(`offset ${offset} does not hold the expected object`);
  }
  return createParser(bytes, offset + header[0].length).parseObject();
}

export function castObject<Type>(
  object: PDFObject | undefined,
  type: { prototype: Type } & Function,
): Type {
  if (!(object instanceof type)) throw new Error(`object is not a ${type.name}`);
  return object as Type;
}

export function findNumber(dictionary: PDFDict, key: string): number | undefined {
  return dictionary.lookupMaybe(PDFName.of(key), PDFNumber)?.asNumber();
}

export function findNumbers(dictionary: PDFDict, key: string): number[] | undefined {
  const elements = dictionary.lookupMaybe(PDFName.of(key), PDFArray)?.asArray();
  return elements?.map((element) => castObject(element, PDFNumber).asNumber());
}
