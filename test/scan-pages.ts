import { capturePages, createScanDirectory } from '../src/operations/scan-capture';
import type { ScanPage } from '../src/operations/scan-page';

import { readPageImages, type PageImage } from './node/page-images';
import type { TestServices } from './test-services';
import type { TestVault } from './test-vault';

/** Returns the pages of a new scan of `jpegs`. */
export async function scanJpegs(vault: TestVault, jpegs: Uint8Array[]): Promise<ScanPage[]> {
  vault.services.scanner.queue(jpegs);
  const request = { source: 'scanner', maxPageCount: jpegs.length } as const;
  const result = await capturePages(vault, createScanDirectory(vault), request);
  if (result.status !== 'captured') throw new Error(`status is ${result.status}`);
  return result.pages;
}

/** Describes the pages of the phone's only attachment. */
export async function readAttachedPages({ files }: TestServices): Promise<PageImage[]> {
  const [path, ...otherPaths] = files.listDocumentPaths();
  if (!path || otherPaths.length > 0) {
    throw new Error(`expected one file, found [${files.listDocumentPaths().join(', ')}]`);
  }
  return readPageImages(await files.readBytes(files.getDocumentUri(path)));
}
