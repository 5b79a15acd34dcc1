import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { readCrossReferenceSections } from './pdf-cross-reference';
import {
  castObject,
  createParser,
  decodeAscii,
  findNumber,
  parseIndirectObject,
} from './pdf-syntax';

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return decodeAscii(bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-');
}

/** An object stream starts with the number and the relative offset of each of its objects. */
function parseCompressedObject(stream: PDFRawStream, objectNumber: number): PDFObject {
  const content = decodePDFRawStream(stream).decode();
  const header = createParser(content, 0);
  const readNumber = (): number => castObject(header.parseObject(), PDFNumber).asNumber();

  for (let count = findNumber(stream.dict, 'N') ?? 0; count > 0; count -= 1) {
    const isMatch = readNumber() === objectNumber;
    const offset = (findNumber(stream.dict, 'First') ?? 0) + readNumber();
    if (isMatch) return createParser(content, offset).parseObject();
  }
  throw new Error(`objectNumber ${objectNumber} is not in its object stream`);
}

/** Parses only the catalog and the root of the page tree. Throws when the index does not lead there. */
function readDeclaredPageCount(bytes: Uint8Array): number {
  const sections = readCrossReferenceSections(bytes);

  function readObject(objectNumber: number, canBeCompressed: boolean): PDFObject {
    for (const section of sections) {
      const location = section.findLocation(objectNumber);
      if (!location) continue;
      if ('offset' in location) return parseIndirectObject(bytes, location.offset, objectNumber);
      if (!canBeCompressed) break;
      const stream = castObject(readObject(location.streamNumber, false), PDFRawStream);
      return parseCompressedObject(stream, objectNumber);
    }
    throw new Error(`objectNumber ${objectNumber} has no location`);
  }

  function readValue(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
    const value = dictionary?.get(PDFName.of(key));
    return value instanceof PDFRef ? readObject(value.objectNumber, true) : value;
  }

  const catalog = castObject(readValue(sections[0]?.trailer, 'Root'), PDFDict);
  const pageTree = castObject(readValue(catalog, 'Pages'), PDFDict);
  const pageCount = castObject(readValue(pageTree, 'Count'), PDFNumber).asNumber();
  if (!Number.isInteger(pageCount) || pageCount < 1 || pageCount > bytes.length) {
    throw new Error(`pageCount ${pageCount} is impossible in ${bytes.length} bytes`);
  }
  return pageCount;
}

/** Needs no index, but parses every object, which takes seconds for a long manual. */
async function countParsedPages(bytes: Uint8Array): Promise<number> {
  const document = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Fast,
  });
  return document.getPageCount();
}

/** Returns 0 when the page tree cannot be read. The system's viewer may still open such a file. */
export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  try {
    return readDeclaredPageCount(bytes);
  } catch {
    return countParsedPages(bytes).catch(() => 0);
  }
}
