import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreOutcome } from '../services/billing';

import { Notice } from './Notice';

const OUTCOME_TONES = {
  active: 'success',
  pending: 'neutral',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  unavailable: 'warning',
  notAllowed: 'danger',
  productUnavailable: 'danger',
  declined: 'danger',
} as const;

/** Says how the last request to the store ended. */
export function StoreNotice({ outcome }: { outcome: StoreOutcome | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    outcome && (
      <Notice isAnnounced tone={OUTCOME_TONES[outcome]} message={t(`premium.outcome.${outcome}`)} />
    )
  );
}
