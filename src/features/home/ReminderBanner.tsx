import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useEnableNotifications,
  useReminderStatus,
  useSyncReminders,
} from '../../queries/reminders';
import { Notice } from '../../ui/Notice';

/** Says why reminders cannot reach the owner, while that is so. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useReminderStatus();
  const enabling = useEnableNotifications();
  const sync = useSyncReminders();
  if (!status) return null;

  if (status.permission !== 'granted') {
    const label = t(
      status.permission === 'denied' ? 'common.openSettings' : 'home.notificationsOff.allow',
    );
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t('home.notificationsOff.title')}
        message={t('home.notificationsOff.message')}
        actions={[{ label, onPress: () => enabling.mutate() }]}
      />
    );
  }
  if (!status.hasSyncFailed) return null;
  return (
    <Notice
      tone="warning"
      title={t('home.syncFailed.title')}
      message={t('home.syncFailed.message')}
      actions={[{ label: t('common.tryAgain'), onPress: () => sync.mutate() }]}
    />
  );
}
