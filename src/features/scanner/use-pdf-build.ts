import { useEffect, useRef, useState } from 'react';

import type { PageProgress } from '../../operations/scan-capture';
import type { ScanPage } from '../../operations/scan-page';
import type { AttachScanResult } from '../../operations/scan-pdf';
import { useAttachScan } from '../../queries/scan';
import { useServices } from '../../services/services-context';

export interface PdfBuild {
  isBusy: boolean;
  /** Stays set after a success, while the screen closes. */
  progress: PageProgress | undefined;
  failure: Exclude<AttachScanResult, 'attached' | 'cancelled'> | undefined;
  start(pages: ScanPage[], onAttached: () => void): void;
  cancel(): void;
  reset(): void;
}

export function usePdfBuild(itemId: string): PdfBuild {
  const { device } = useServices();
  const { data: result, isPending, mutate, reset } = useAttachScan();
  const [progress, setProgress] = useState<PageProgress>();
  /** Set from Done on, so that a double tap attaches one PDF. */
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function start(pages: ScanPage[], onAttached: () => void): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutate(
      { itemId, pages, signal: controllerRef.current.signal, onProgress: setProgress },
      {
        onSuccess: (buildResult) => {
          if (buildResult === 'attached') return onAttached();
          if (buildResult !== 'cancelled') device.playHaptic('error');
          controllerRef.current = undefined;
          setProgress(undefined);
        },
      },
    );
  }

  return {
    isBusy: isPending,
    progress,
    failure: result === 'attached' || result === 'cancelled' ? undefined : result,
    start,
    cancel: () => controllerRef.current?.abort(),
    reset,
  };
}
