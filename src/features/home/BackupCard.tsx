import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isBackupOverdue } from '../../domain/backup-health';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useSettings, useUpdateSettings } from '../../queries/settings';
import { useServices } from '../../services/services-context';
import { Notice } from '../../ui/Notice';

export function BackupCard(): ReactNode {
  const { t, formatInstant } = useLocalization();
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useSettings();
  const update = useUpdateSettings();
  if (!settings.firstChangeSinceBackupAt || !isBackupOverdue(settings, clock.getNow())) return null;

  return (
    <Notice
      tone="neutral"
      icon="shield-outline"
      title={t('home.backupCard.title')}
      message={t('home.backupCard.message', {
        date: formatInstant(settings.firstChangeSinceBackupAt, 'long'),
      })}
      actions={[
        { label: t('home.backupCard.backUp'), onPress: () => navigation.navigate('Backup') },
        {
          label: t('home.backupCard.dismiss'),
          onPress: () => update.mutate({ backupCardDismissedAt: clock.getNow().toISOString() }),
        },
      ]}
    />
  );
}
