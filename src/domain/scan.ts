import { MAX_ATTACHMENT_BYTES } from './attachment';
import type { Size } from './size';

export const MAX_SCAN_PAGES = 50;

/** A4 at 250 dpi. */
const MAX_PAGE_PIXELS = 6_000_000;
/** A4 at 72 dpi, where 50 pages of noise still fit in `MAX_ATTACHMENT_BYTES`. */
export const MIN_PAGE_PIXELS = 500_000;
/** Gives each of 50 pages A4 at 170 dpi. */
const MAX_SCAN_PIXELS = 140_000_000;
/** A JPEG's size falls more slowly than its pixel count, so a retry aims below the limit. */
const RETRY_TARGET_BYTES = MAX_ATTACHMENT_BYTES * 0.85;

/** Returns the pixel count that each page may have in the first attempt at the PDF. */
export function choosePagePixels(pageCount: number): number {
  return Math.min(MAX_PAGE_PIXELS, MAX_SCAN_PIXELS / pageCount);
}

/** Returns the pixel count for the attempt after one in which `pagePixels` gave `sizeBytes`. */
export function reducePagePixels(pagePixels: number, sizeBytes: number): number {
  return Math.max(MIN_PAGE_PIXELS, (pagePixels * RETRY_TARGET_BYTES) / sizeBytes);
}

/** A limit on the area, unlike one on the long edge, keeps a long receipt wide enough to read. */
export function computeLongEdge({ width, height }: Size, pagePixels: number): number {
  return Math.floor(Math.sqrt(pagePixels * Math.max(width / height, height / width)));
}
