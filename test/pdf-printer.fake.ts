import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '../src/services/file-store';
import type { PdfPrinter } from '../src/services/pdf-printer';

import { writeLibraryCopy } from './library-cache.fake';

const A4_LONG_EDGE_POINTS = 842;

/** Writes real PDFs with pdf-lib. Each page has the aspect ratio of its image. */
export function createFakePdfPrinter(files: FileStore): PdfPrinter {
  return {
    async printImages(images) {
      const document = await PDFDocument.create();
      for (const { uri } of images) {
        const image = await document.embedJpg(await files.readBytes(uri));
        const size = image.scaleToFit(A4_LONG_EDGE_POINTS, A4_LONG_EDGE_POINTS);
        document.addPage([size.width, size.height]).drawImage(image, size);
      }
      // An unbounded tick avoids pdf-lib's timers, which never fire under Jest's fake timers.
      return writeLibraryCopy(files, 'pdf', await document.save({ objectsPerTick: Infinity }));
    },
  };
}
