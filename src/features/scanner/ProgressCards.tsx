import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageProgress } from '../../operations/scan-capture';
import { StatusCard } from '../../ui/StatusCard';
import { useAnnouncement } from '../../ui/use-announcement';

/** The part of the bar that rendering the pages fills. Printing reports no progress. */
const RENDERING_FRACTION = 0.9;

export function CaptureProgressCard({ finishedCount, pageCount }: PageProgress): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="scan-outline"
      title={t('scanner.adding')}
      subtitle={t('scanner.pageOf', { number: finishedCount + 1, pageCount })}
      progress={finishedCount / pageCount}
    />
  );
}

export function BuildProgressCard({ finishedCount, pageCount }: PageProgress): ReactNode {
  const { t } = useTranslation();
  const title = t('scanner.build.title');
  useAnnouncement(title);
  return (
    <StatusCard
      icon="document-outline"
      title={title}
      subtitle={
        finishedCount < pageCount
          ? t('scanner.pageOf', { number: finishedCount + 1, pageCount })
          : t('scanner.build.printing')
      }
      progress={(RENDERING_FRACTION * finishedCount) / pageCount}
    />
  );
}
