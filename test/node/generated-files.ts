import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { toUint8Array } from './node-byte-codec';

export interface JpegSpecification {
  width?: number;
  height?: number;
  /** A CSS colour that fills the image. */
  color?: string;
}

export async function generateJpeg({
  width = 60,
  height = 80,
  color = 'white',
}: JpegSpecification = {}): Promise<Uint8Array> {
  const image = sharp({ create: { width, height, channels: 3, background: color } });
  return toUint8Array(await image.jpeg().toBuffer());
}

export interface PdfSpecification {
  pageCount?: number;
  password?: string;
}

export async function generatePdf({
  pageCount = 1,
  password,
}: PdfSpecification = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().drawText(`Page ${pageNumber}`, { x: 72, y: 720 });
  }
  if (password) document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save({ objectsPerTick: Infinity, useObjectStreams: false });
}
