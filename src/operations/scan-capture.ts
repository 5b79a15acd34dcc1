import { createSerialQueue, type SerialQueue } from '../domain/serial-queue';
import type { ScanResult } from '../services/document-scanner';
import { StorageFullError } from '../services/file-store';

import { FULL_CROP, type ScanPage } from './scan-page';
import { createTemporaryPath, deleteFiles } from './temporary-files';
import { createId, showSystemView, type Vault } from './vault';

const THUMBNAIL_OPTIONS = { maxLongEdge: 400, quality: 0.7 };

/** The temporary directory that holds the page files of one scan. */
export interface ScanDirectory {
  path: string;
  /** Makes the directory's deletion wait for a capture that is still writing to it. */
  enqueue: SerialQueue;
}

export type PageSource = 'scanner' | 'camera';

export interface PageProgress {
  finishedCount: number;
  pageCount: number;
}

export interface CaptureRequest {
  source: PageSource;
  maxPageCount: number;
  onProgress?: (progress: PageProgress) => void;
}

interface CapturedPages {
  status: 'captured';
  pages: ScanPage[];
  /** The number of pages beyond `maxPageCount`, which were deleted. */
  excessCount: number;
  /** The number of pages that could not be decoded or stored. */
  failedCount: number;
  isStorageFull: boolean;
}

export type CaptureResult =
  CapturedPages | { status: 'cancelled' | 'unavailable' | 'cameraDenied' };

export function createScanDirectory(vault: Vault): ScanDirectory {
  return { path: createTemporaryPath(vault, 'scan'), enqueue: createSerialQueue() };
}

export function deleteScanDirectory(vault: Vault, { path, enqueue }: ScanDirectory): Promise<void> {
  return enqueue(() => deleteFiles(vault, [vault.services.files.getCacheUri(path)]));
}

export function deletePageFiles(vault: Vault, page: ScanPage): Promise<void> {
  return deleteFiles(vault, [page.originalUri, page.thumbnail.uri]);
}

/** Android's permission prompt sends the app to the background, as a system view does. */
export function requestCameraPermission(vault: Vault): Promise<boolean> {
  return showSystemView(vault, () => vault.services.picker.requestCameraPermission());
}

async function openSource(
  { services: { picker, scanner } }: Vault,
  { source, maxPageCount }: CaptureRequest,
): Promise<ScanResult> {
  if (source === 'scanner') return scanner.scanPages(maxPageCount);
  const photo = await picker.takePhoto();
  return photo ? { status: 'scanned', pageUris: [photo.uri] } : { status: 'cancelled' };
}

async function storePage(vault: Vault, { path }: ScanDirectory, uri: string): Promise<ScanPage> {
  const { files, images } = vault.services;
  const id = createId(vault);
  const originalUri = files.getCacheUri(`${path}/${id}.jpg`);
  const thumbnailUri = files.getCacheUri(`${path}/${id}-thumbnail.jpg`);
  const thumbnail = await images.renderJpeg(uri, THUMBNAIL_OPTIONS);
  await files.move(thumbnail.uri, thumbnailUri).finally(() => deleteFiles(vault, [thumbnail.uri]));
  await files.move(uri, originalUri);
  return {
    id,
    originalUri,
    thumbnail: { ...thumbnail, uri: thumbnailUri },
    rotation: 0,
    crop: FULL_CROP,
  };
}

async function storePages(
  vault: Vault,
  directory: ScanDirectory,
  uris: string[],
  { maxPageCount, onProgress }: CaptureRequest,
): Promise<CapturedPages> {
  const acceptedUris = uris.slice(0, maxPageCount);
  const pages: ScanPage[] = [];
  let isStorageFull = false;

  for (const [index, uri] of acceptedUris.entries()) {
    onProgress?.({ finishedCount: index, pageCount: acceptedUris.length });
    try {
      pages.push(await storePage(vault, directory, uri));
    } catch (error) {
      isStorageFull ||= error instanceof StorageFullError;
    }
  }
  await deleteFiles(vault, uris);
  return {
    status: 'captured',
    pages,
    excessCount: uris.length - acceptedUris.length,
    failedCount: acceptedUris.length - pages.length,
    isStorageFull,
  };
}

/** Opens the system scanner or the camera, and moves the pages that it returns to `directory`. */
export function capturePages(
  vault: Vault,
  directory: ScanDirectory,
  request: CaptureRequest,
): Promise<CaptureResult> {
  return directory.enqueue<CaptureResult>(async () => {
    if (!(await requestCameraPermission(vault))) return { status: 'cameraDenied' };
    const result = await showSystemView(vault, () => openSource(vault, request));
    if (result.status !== 'scanned') return result;
    return storePages(vault, directory, result.pageUris, request);
  });
}
