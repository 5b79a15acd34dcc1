import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_SCAN_PAGES } from '../../domain/scan';
import type { CaptureResult, PageProgress, PageSource } from '../../operations/scan-capture';
import { useCapturePages, useRequestCameraPermission } from '../../queries/scan';
import type { RootScreenProps } from '../../routes';
import { useServices } from '../../services/services-context';

import type { PageList } from './use-page-list';
import { waitForTransition } from './wait-for-transition';

export interface PageCapture {
  isBusy: boolean;
  /** Set while captured pages are being stored. */
  progress: PageProgress | undefined;
  result: CaptureResult | undefined;
  error: Error | null;
  /** `source` defaults to the one that was opened last. */
  open(source?: PageSource): void;
  openSettings(): void;
  reset(): void;
}

/** Opens the system scanner when the screen appears, and closes the screen if that is cancelled. */
export function usePageCapture({ pages, add }: PageList): PageCapture {
  const navigation = useNavigation<RootScreenProps<'Scanner'>['navigation']>();
  const { device } = useServices();
  const capturing = useCapturePages();
  const permission = useRequestCameraPermission();
  const [isFirstCapture, setIsFirstCapture] = useState(true);
  const [progress, setProgress] = useState<PageProgress>();
  const lastSourceRef = useRef<PageSource>('scanner');
  /** Set at once, unlike `isPending`, so that a double tap opens one scanner. */
  const isOpenRef = useRef(false);
  const isInSettingsRef = useRef(false);

  async function closeScreen(): Promise<void> {
    await waitForTransition(navigation);
    if (navigation.isFocused()) navigation.goBack();
  }

  function open(source = lastSourceRef.current): void {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    lastSourceRef.current = source;
    capturing.mutate(
      { source, maxPageCount: MAX_SCAN_PAGES - pages.length, onProgress: setProgress },
      {
        onSettled: (result) => {
          if (isFirstCapture && result?.status === 'cancelled') return void closeScreen();
          if (result?.status === 'captured') add(result.pages);
          isOpenRef.current = false;
          setIsFirstCapture(false);
          setProgress(undefined);
        },
      },
    );
  }

  const openFirstCapture = useEffectEvent(() => navigation.isFocused() && open());
  useEffect(() => {
    void waitForTransition(navigation).then(() => openFirstCapture());
  }, [navigation]);

  // Once per visit to the settings: on Android the request itself ends in another `active`.
  const recheckPermission = useEffectEvent(() => {
    if (!isInSettingsRef.current) return;
    isInSettingsRef.current = false;
    permission.mutate(undefined, {
      onSuccess: (isGranted) => isGranted && !isOpenRef.current && capturing.reset(),
    });
  });
  useEffect(
    () => device.subscribeToActivity((activity) => activity === 'active' && recheckPermission()),
    [device],
  );

  return {
    isBusy: isFirstCapture || capturing.isPending,
    progress,
    result: capturing.data,
    error: capturing.error,
    open,
    openSettings: () => {
      isInSettingsRef.current = true;
      void device.openSystemSettings();
    },
    reset: capturing.reset,
  };
}
