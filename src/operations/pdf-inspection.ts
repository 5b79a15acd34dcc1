import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';

/** Readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, HEADER_SEARCH_BYTES)).includes('%PDF-');
}

/** Returns 0 when the page tree cannot be read. The system's viewer may still open such a file. */
export async function countPdfPages(bytes: Uint8Array): Promise<number> {
  try {
    const document = await PDFDocument.load(bytes, {
      ignoreEncryption: true,
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Fast,
      // Recovering from an invalid object takes time quadratic in the file's size.
      throwOnInvalidObject: true,
    });
    return document.getPageCount();
  } catch {
    return 0;
  }
}
