import type { ReactNode } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { joinParts } from '../../i18n/item-text';
import type { BackupProgress } from '../../operations/backup/write-body';
import type { VaultContents } from '../../queries/backup';
import { useSettings } from '../../queries/settings';
import { StatusCard } from '../../ui/StatusCard';

export function ContentsCard({ contents }: { contents: VaultContents }): ReactNode {
  const { t, formatInstant } = useLocalization();
  const { lastBackupAt } = useSettings();
  return (
    <StatusCard
      icon="shield-checkmark"
      title={t('backup.contents', {
        items: t('common.itemCount', { count: contents.items.length }),
        attachments: t('common.attachmentCount', { count: contents.attachments.length }),
      })}
      subtitle={
        lastBackupAt
          ? t('backup.lastBackup', { date: formatInstant(lastBackupAt, 'long') })
          : t('backup.noBackup')
      }
    />
  );
}

/** `progress` is undefined while the key is being derived. */
export function EncryptionCard({ progress }: { progress?: BackupProgress }): ReactNode {
  const { t, formatSize } = useLocalization();

  function describeProgress(current: BackupProgress): string {
    const sizeText = t('backup.sizeProgress', {
      finished: formatSize(current.finishedBytes),
      total: formatSize(current.totalBytes),
    });
    if (current.attachmentCount === 0) return sizeText;
    const countText = t('backup.attachmentProgress', {
      finished: current.finishedAttachmentCount,
      count: current.attachmentCount,
    });
    return joinParts([countText, sizeText]);
  }

  return (
    <StatusCard
      icon="lock-closed"
      title={t('backup.encrypting')}
      subtitle={progress ? describeProgress(progress) : t('backup.preparing')}
      progress={progress ? progress.finishedBytes / progress.totalBytes : 0}
    />
  );
}
