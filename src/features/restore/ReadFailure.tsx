import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFailure } from '../../operations/backup/failure';
import { Notice } from '../../ui/Notice';

/** A wrong password shows beside its field instead. */
export function ReadFailure({ failure }: { failure: BackupFailure | null }): ReactNode {
  const { t } = useTranslation();
  if (failure === null || failure === 'unauthenticated') return null;
  return (
    <Notice
      tone="danger"
      title={t(`backup.readError.${failure}.title`)}
      message={t(`backup.readError.${failure}.message`)}
    />
  );
}
