import type { ImageFile } from './image-processor';

export interface PdfPrinter {
  /** Writes a PDF with one page per JPEG to a new cache file, and returns its URI. */
  printImages(images: ImageFile[]): Promise<string>;
}
