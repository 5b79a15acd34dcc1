import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { BackupFailure } from '../../operations/backup/failure';
import { Notice } from '../../ui/Notice';

/** Returns null for a wrong password, which shows beside its field. */
export function renderFailureNotice(t: TFunction, failure: BackupFailure | null): ReactNode {
  if (failure === null || failure === 'unauthenticated') return null;
  return (
    <Notice
      tone="danger"
      title={t(`backup.readError.${failure}.title`)}
      message={t(`backup.readError.${failure}.message`)}
    />
  );
}
