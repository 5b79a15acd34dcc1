import { useCallback, useEffect, useState } from 'react';

import type { PreviewState } from '../preview-controls';

const POLL_INTERVAL_MS = 250;

/** Polls, because the clock runs and every relaunch replaces the iframe's `window.preview`. */
export function usePreviewState(): [state: PreviewState | null, refreshState: () => void] {
  const [state, setState] = useState<PreviewState | null>(null);

  const refreshState = useCallback(() => {
    if (window.preview) setState(window.preview.getState());
  }, []);

  useEffect(() => {
    const interval = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refreshState]);

  return [state, refreshState];
}
