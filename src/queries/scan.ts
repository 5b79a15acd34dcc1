import { useEffect, useState } from 'react';

import {
  capturePages,
  createScanDirectory,
  deletePageFiles,
  deleteScanDirectory,
  requestCameraPermission,
  type CaptureRequest,
  type CaptureResult,
} from '../operations/scan-capture';
import type { ScanPage } from '../operations/scan-page';
import { attachScan, type AttachScanRequest, type AttachScanResult } from '../operations/scan-pdf';

import { useVault } from './vault-context';
import { useVaultMutation, type Mutation } from './vault-hooks';

/** The files of the captured pages are deleted when the caller unmounts. */
export function useCapturePages(): Mutation<CaptureRequest, CaptureResult> {
  const vault = useVault();
  const [directory] = useState(() => createScanDirectory(vault));
  useEffect(() => () => void deleteScanDirectory(vault, directory), [vault, directory]);
  return useVaultMutation([], (_vault, request) => capturePages(vault, directory, request));
}

export function useRequestCameraPermission(): Mutation<void, boolean> {
  return useVaultMutation([], requestCameraPermission);
}

export function useDeletePageFiles(): Mutation<ScanPage> {
  return useVaultMutation([], deletePageFiles);
}

export function useAttachScan(): Mutation<AttachScanRequest, AttachScanResult> {
  return useVaultMutation(['state'], attachScan);
}
