import { PDFDocument } from '@cantoo/pdf-lib';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Size } from '../domain/size';
import type { ImageFile } from '../services/image-processor';
import type { PdfPrinter } from '../services/pdf-printer';

import { fileStore } from './file-store';
import { PRINT_DIRECTORY_NAME } from './library-copies';
import { buildScanHtml, choosePageSize, type InlineImage } from './scan-html';
import { mapStorageErrors } from './storage-errors';

/**
 * Android's WebView loads the HTML as a data URL and drops one above 20 MiB. The images are
 * base64-encoded twice on the way, which multiplies their size by 1.78.
 */
const MAX_BATCH_BYTES = Platform.select({ android: 8 * 1024 * 1024, default: Infinity });

function splitIntoBatches(images: ImageFile[]): ImageFile[][] {
  const batches: ImageFile[][] = [];
  let batchBytes = 0;
  for (const image of images) {
    const sizeBytes = new File(image.uri).size;
    const batch = batches.at(-1);
    if (batch && batchBytes + sizeBytes <= MAX_BATCH_BYTES) {
      batch.push(image);
      batchBytes += sizeBytes;
    } else {
      batches.push([image]);
      batchBytes = sizeBytes;
    }
  }
  return batches;
}

async function printBatch(images: ImageFile[], pageSize: Size): Promise<string> {
  const inlineImages: InlineImage[] = [];
  for (const { uri, width, height } of images) {
    inlineImages.push({ width, height, jpegBase64: await new File(uri).base64() });
  }
  const html = buildScanHtml(inlineImages, pageSize);
  const { uri } = await mapStorageErrors(() => printToFileAsync({ html, ...pageSize }));
  return uri;
}

async function mergePdfs(sourceUris: string[]): Promise<string> {
  const merged = await PDFDocument.create({ updateMetadata: false });
  for (const sourceUri of sourceUris) {
    const source = await PDFDocument.load(await fileStore.readBytes(sourceUri));
    for (const page of await merged.copyPages(source, source.getPageIndices())) {
      merged.addPage(page);
    }
  }
  const bytes = await merged.save({ useObjectStreams: false });

  const { uri } = new File(Paths.cache, PRINT_DIRECTORY_NAME, `${randomUUID()}.pdf`);
  const writer = await fileStore.openWriter(uri);
  await writer.write(bytes).finally(() => writer.close());
  return uri;
}

export const pdfPrinter: PdfPrinter = {
  async printImages(images) {
    const pageSize = choosePageSize(images);
    const batches = splitIntoBatches(images);
    if (batches.length === 1) return printBatch(images, pageSize);

    const batchUris: string[] = [];
    try {
      for (const batch of batches) batchUris.push(await printBatch(batch, pageSize));
      return await mergePdfs(batchUris);
    } finally {
      for (const uri of batchUris) await fileStore.delete(uri);
    }
  },
};
