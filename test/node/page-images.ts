import { PDFDict, PDFDocument, PDFName, PDFRawStream, ParseSpeeds } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { toUint8Array } from './node-byte-codec';

const COLOR_NAMES = ['red', 'green', 'blue'] as const;

export interface PageImage {
  width: number;
  height: number;
  /** The strongest channel of the top left, top right, bottom left and bottom right quadrants. */
  quadrantColors: string[];
}

/** Returns a 200 × 400 JPEG, blue except for a red top left quadrant, which shows any edit. */
export async function generateMarkedPage(): Promise<Uint8Array> {
  const marker = { create: { width: 100, height: 200, channels: 3, background: 'red' } } as const;
  const page = sharp({ create: { width: 200, height: 400, channels: 3, background: 'blue' } });
  return toUint8Array(
    await page
      .composite([{ input: marker, left: 0, top: 0 }])
      .jpeg()
      .toBuffer(),
  );
}

/** Returns an A4 JPEG at 200 dpi that compresses as badly as any can. */
export async function generateNoisePage(): Promise<Uint8Array> {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const create = { width: 1654, height: 2339, channels: 3, background: 'white', noise } as const;
  return toUint8Array(await sharp({ create }).jpeg({ quality: 90 }).toBuffer());
}

async function describeJpeg(jpeg: Uint8Array): Promise<PageImage> {
  const { width, height } = await sharp(jpeg).metadata();
  const pixels = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const quadrantColors = [0, 3, 6, 9].map((offset) => {
    const channels = [...pixels.subarray(offset, offset + 3)];
    return String(COLOR_NAMES[channels.indexOf(Math.max(...channels))]);
  });
  return { width, height, quadrantColors };
}

/** Describes the JPEG on each page of a scanned PDF, in page order. */
export async function readPageImages(pdf: Uint8Array): Promise<PageImage[]> {
  const document = await PDFDocument.load(pdf, { parseSpeed: ParseSpeeds.Fastest });
  return Promise.all(
    document.getPages().map(({ node }, index) => {
      const [reference] = node.Resources()?.lookup(PDFName.of('XObject'), PDFDict).values() ?? [];
      const stream = document.context.lookup(reference);
      if (!(stream instanceof PDFRawStream)) throw new Error(`page index ${index} has no image`);
      return describeJpeg(stream.contents);
    }),
  );
}
