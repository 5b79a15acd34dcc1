import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SCAN_PAGES } from '../../domain/scan';
import { StorageFullError } from '../../services/file-store';
import { Notice } from '../../ui/Notice';

import type { PageCapture } from './use-page-capture';

/** Says why the last capture added no pages, or fewer than were scanned. */
export function CaptureNotice({ capture }: { capture: PageCapture }): ReactNode {
  const { t } = useTranslation();
  const { result, error } = capture;

  if (error) {
    const reason = error instanceof StorageFullError ? 'storageFull' : 'failed';
    return (
      <Notice
        tone="danger"
        title={t('scanner.captureError.title')}
        message={t(`scanner.captureError.${reason}`)}
      />
    );
  }
  if (result?.status === 'cameraDenied') {
    return (
      <Notice
        isAnnounced
        tone="warning"
        title={t('attachments.cameraDenied.title')}
        message={t('scanner.cameraDenied')}
        actions={[{ label: t('common.openSettings'), onPress: capture.openSettings }]}
      />
    );
  }
  if (result?.status === 'unavailable') {
    return (
      <Notice
        isAnnounced
        tone="warning"
        message={t('scanner.unavailable.title')}
        actions={[{ label: t('scanner.takePhoto'), onPress: () => capture.open('camera') }]}
      />
    );
  }
  if (result?.status !== 'captured') return null;

  const { excessCount, failedCount, isStorageFull } = result;
  if (excessCount + failedCount === 0) return null;
  const reasons = [
    failedCount > 0 && t(`scanner.captureError.${isStorageFull ? 'storageFull' : 'unreadable'}`),
    excessCount > 0 && t('scanner.leftOut.message', { maxPageCount: MAX_SCAN_PAGES }),
  ];
  return (
    <Notice
      isAnnounced
      tone={failedCount > 0 ? 'danger' : 'warning'}
      title={t('scanner.leftOut.title', { count: excessCount + failedCount })}
      message={reasons.filter(Boolean).join('\n')}
    />
  );
}
