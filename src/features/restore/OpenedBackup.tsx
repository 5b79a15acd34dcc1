import type { ReactNode } from 'react';

import type { BackupContent } from '../../domain/backup-body';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { BackupCounts } from '../../ui/BackupCounts';
import { StatusCard } from '../../ui/StatusCard';
import { useAnnouncement } from '../../ui/use-announcement';

interface OpenedBackupProps {
  title: string;
  content: BackupContent;
  sizeBytes: number;
}

export function OpenedBackup({ title, content, sizeBytes }: OpenedBackupProps): ReactNode {
  const { t, formatInstant, formatSize } = useLocalization();
  const size = formatSize(sizeBytes);
  const date = content.createdAt && formatInstant(content.createdAt, 'short');
  useAnnouncement(title);

  return (
    <>
      <StatusCard
        icon="checkmark-circle"
        tone="success"
        title={title}
        subtitle={date ? t('backup.madeOn', { date, size }) : size}
      />
      <BackupCounts content={content} />
    </>
  );
}
