import { MAX_ATTACHMENT_BYTES } from '../domain/attachment';
import {
  choosePagePixels,
  computeLongEdge,
  MIN_PAGE_PIXELS,
  reducePagePixels,
} from '../domain/scan';
import { StorageFullError } from '../services/file-store';
import type { ImageFile } from '../services/image-processor';

import { importAttachments } from './import-attachments';
import type { PageProgress } from './scan-capture';
import { getEditedSize, type ScanPage } from './scan-page';
import { deleteFiles } from './temporary-files';
import type { Vault } from './vault';

const PAGE_QUALITY = 0.75;

export interface AttachScanRequest {
  /** The item whose draft receives the PDF. The draft must be stored already. */
  itemId: string;
  pages: ScanPage[];
  signal?: AbortSignal;
  /** `finishedCount` equals `pageCount` during printing, and restarts at 0 for a retry. */
  onProgress?: (progress: PageProgress) => void;
}

export type AttachScanResult = 'attached' | 'cancelled' | 'tooLarge' | 'storageFull' | 'failed';

/** The PDF of one attempt, or the pixel count that the next attempt should use. */
type PrintAttempt = { pdfUri: string } | { nextPagePixels: number };

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('signal was aborted');
}

async function sumSizeBytes({ services }: Vault, uris: string[]): Promise<number> {
  const sizes = await Promise.all(uris.map((uri) => services.files.getSizeBytes(uri)));
  return sizes.reduce<number>((sum, sizeBytes) => sum + (sizeBytes ?? 0), 0);
}

function renderPage({ services }: Vault, page: ScanPage, pagePixels: number): Promise<ImageFile> {
  return services.images.renderJpeg(page.originalUri, {
    rotation: page.rotation,
    crop: page.crop,
    maxLongEdge: computeLongEdge(getEditedSize(page), pagePixels),
    quality: PAGE_QUALITY,
  });
}

async function printPages(
  vault: Vault,
  { pages, signal, onProgress }: AttachScanRequest,
  pagePixels: number,
): Promise<PrintAttempt> {
  const images: ImageFile[] = [];
  const listImageUris = (): string[] => images.map(({ uri }) => uri);
  const needsRetry = (sizeBytes: number): boolean =>
    sizeBytes > MAX_ATTACHMENT_BYTES && pagePixels > MIN_PAGE_PIXELS;

  function planRetry(sizeBytes: number): PrintAttempt {
    // Images are never enlarged, so all of them may be well below `pagePixels`.
    const largestPixels = Math.max(...images.map(({ width, height }) => width * height));
    return { nextPagePixels: reducePagePixels(Math.min(pagePixels, largestPixels), sizeBytes) };
  }

  try {
    onProgress?.({ finishedCount: 0, pageCount: pages.length });
    for (const page of pages) {
      images.push(await renderPage(vault, page, pagePixels));
      throwIfAborted(signal);
      onProgress?.({ finishedCount: images.length, pageCount: pages.length });
    }
    const imageBytes = await sumSizeBytes(vault, listImageUris());
    if (needsRetry(imageBytes)) return planRetry(imageBytes);

    const pdfUri = await vault.services.printer.printImages(images);
    const pdfBytes = await sumSizeBytes(vault, [pdfUri]);
    if (!needsRetry(pdfBytes) && !signal?.aborted) return { pdfUri };
    await deleteFiles(vault, [pdfUri]);
    throwIfAborted(signal);
    return planRetry(pdfBytes);
  } finally {
    await deleteFiles(vault, listImageUris());
  }
}

async function buildPdf(vault: Vault, request: AttachScanRequest): Promise<string> {
  let attempt: PrintAttempt = { nextPagePixels: choosePagePixels(request.pages.length) };
  while ('nextPagePixels' in attempt) {
    attempt = await printPages(vault, request, attempt.nextPagePixels);
  }
  return attempt.pdfUri;
}

/** Adds `pages` to the draft as one PDF. It never rejects, and never deletes the pages' files. */
export async function attachScan(
  vault: Vault,
  request: AttachScanRequest,
): Promise<AttachScanResult> {
  try {
    const files = [{ uri: await buildPdf(vault, request), name: null }];
    const [failure] = await importAttachments(vault, {
      itemId: request.itemId,
      kind: 'pdf',
      files,
    });
    if (!failure) return 'attached';
    const { reason } = failure;
    return reason === 'tooLarge' || reason === 'storageFull' ? reason : 'failed';
  } catch (error) {
    if (request.signal?.aborted) return 'cancelled';
    return error instanceof StorageFullError ? 'storageFull' : 'failed';
  }
}
