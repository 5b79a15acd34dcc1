import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

import {
  castObject,
  createParser,
  decodeAscii,
  findNumber,
  findNumbers,
  matchText,
  parseIndirectObject,
} from './pdf-syntax';

const TAIL_BYTES = 1024;
const TABLE_ENTRY_BYTES = 20;
const PNG_FILTER_UP = 2;
const ENTRY_TYPE = { free: 0, compressed: 2 };

/** A byte offset in the file, or the number of the object stream that holds the object. */
type ObjectLocation = { offset: number } | { streamNumber: number };

/** The index of the objects that one revision of a PDF wrote (ISO 32000, 7.5.4 and 7.5.8). */
export interface CrossReferenceSection {
  trailer: PDFDict;
  findLocation(objectNumber: number): ObjectLocation | undefined;
}

/** The entries of consecutive object numbers. */
interface Subsection {
  firstNumber: number;
  entryCount: number;
  offset: number;
}

function findEntryOffset(
  subsections: Subsection[],
  objectNumber: number,
  entryBytes: number,
): number | undefined {
  const subsection = subsections.find(
    ({ firstNumber, entryCount }) =>
      objectNumber >= firstNumber && objectNumber < firstNumber + entryCount,
  );
  return subsection && subsection.offset + (objectNumber - subsection.firstNumber) * entryBytes;
}

function readTableSection(bytes: Uint8Array, startOffset: number): CrossReferenceSection {
  const subsections: Subsection[] = [];
  let offset = startOffset;
  for (;;) {
    const line = matchText(bytes, offset, /^\s*(?:trailer|(\d+) +(\d+)\s+)/);
    if (!line) throw new Error(`offset ${offset} holds neither a subsection nor the trailer`);
    offset += line[0].length;
    if (line[1] === undefined) break;
    subsections.push({ firstNumber: Number(line[1]), entryCount: Number(line[2]), offset });
    offset += Number(line[2]) * TABLE_ENTRY_BYTES;
  }

  return {
    trailer: castObject(createParser(bytes, offset).parseObject(), PDFDict),
    findLocation(objectNumber) {
      const entryOffset = findEntryOffset(subsections, objectNumber, TABLE_ENTRY_BYTES);
      if (entryOffset === undefined) return undefined;
      const entry = matchText(bytes, entryOffset, /^(\d{10}) \d{5} n/);
      if (!entry) throw new Error(`objectNumber ${objectNumber} is not in use`);
      return { offset: Number(entry[1]) };
    },
  };
}

/** Each row starts with its filter type. pdf-lib inflates a stream but leaves this step undone. */
function undoPngPrediction(rows: Uint8Array, rowBytes: number): void {
  for (let rowOffset = 0; rowOffset < rows.length; rowOffset += rowBytes) {
    if (rows[rowOffset] !== PNG_FILTER_UP) throw new Error(`filter ${rows[rowOffset]} is not Up`);
    for (let offset = rowOffset + 1; offset < rowOffset + rowBytes; offset += 1) {
      rows[offset] = (rows[offset] ?? 0) + (rows[offset - rowBytes] ?? 0);
    }
  }
}

function readStreamSection(bytes: Uint8Array, startOffset: number): CrossReferenceSection {
  const stream = castObject(parseIndirectObject(bytes, startOffset), PDFRawStream);
  const trailer = stream.dict;
  const [typeBytes = 0, valueBytes = 0, indexBytes = 0] = findNumbers(trailer, 'W') ?? [];
  const parameters = trailer.lookupMaybe(PDFName.of('DecodeParms'), PDFDict);
  const filterBytes = parameters && (findNumber(parameters, 'Predictor') ?? 1) > 1 ? 1 : 0;
  const rowBytes = filterBytes + typeBytes + valueBytes + indexBytes;
  if (Math.min(typeBytes, valueBytes, indexBytes + 1) < 1) throw new Error('W lacks a field');
  const rows = decodePDFRawStream(stream).decode();
  if (filterBytes > 0) undoPngPrediction(rows, rowBytes);

  const ranges = findNumbers(trailer, 'Index') ?? [0, findNumber(trailer, 'Size') ?? 0];
  const subsections: Subsection[] = [];
  for (let index = 0, offset = filterBytes; index < ranges.length; index += 2) {
    const [firstNumber = 0, entryCount = 0] = ranges.slice(index, index + 2);
    subsections.push({ firstNumber, entryCount, offset });
    offset += entryCount * rowBytes;
  }

  const readField = (offset: number, byteCount: number): number =>
    rows.subarray(offset, offset + byteCount).reduce((value, byte) => value * 256 + byte, 0);

  return {
    trailer,
    findLocation(objectNumber) {
      const entryOffset = findEntryOffset(subsections, objectNumber, rowBytes);
      if (entryOffset === undefined) return undefined;
      const type = readField(entryOffset, typeBytes);
      const value = readField(entryOffset + typeBytes, valueBytes);
      if (type === ENTRY_TYPE.free) throw new Error(`objectNumber ${objectNumber} is not in use`);
      return type === ENTRY_TYPE.compressed ? { streamNumber: value } : { offset: value };
    },
  };
}

/** Returns the sections newest first. Throws when one of them is damaged. */
export function readCrossReferenceSections(bytes: Uint8Array): CrossReferenceSection[] {
  const tail = decodeAscii(bytes.subarray(-TAIL_BYTES));
  const startLine = tail.match(/startxref\s+(\d+)\s+%%EOF[\s\0]*$/);
  if (!startLine) throw new Error('bytes do not end with startxref');

  const sectionsByOffset = new Map<number, CrossReferenceSection>();
  let offset: number | undefined = Number(startLine[1]);
  while (offset !== undefined && !sectionsByOffset.has(offset)) {
    const keyword = matchText(bytes, offset, /^\s*xref/);
    const section: CrossReferenceSection = keyword
      ? readTableSection(bytes, offset + keyword[0].length)
      : readStreamSection(bytes, offset);
    sectionsByOffset.set(offset, section);
    offset = findNumber(section.trailer, 'Prev');
  }
  return [...sectionsByOffset.values()];
}
