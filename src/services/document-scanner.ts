export type ScanResult =
  /** `pageUris` are JPEG files that the caller owns. */
  { status: 'scanned'; pageUris: string[] } | { status: 'cancelled' } | { status: 'unavailable' };

export interface DocumentScanner {
  /** Needs the camera permission. iOS ignores `maxPageCount` and may return more pages. */
  scanPages(maxPageCount: number): Promise<ScanResult>;
}
