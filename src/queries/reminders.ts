import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { findReminderItemId } from '../database/reminders';
import { completeOnboarding, enableNotifications } from '../operations/notification-permission';
import { syncReminders } from '../operations/sync-reminders';
import type { NotificationPermission } from '../services/notification-service';

import { useVault } from './vault-context';
import { useVaultMutation, type Mutation } from './vault-hooks';

export interface ReminderStatus {
  permission: NotificationPermission;
  hasSyncFailed: boolean;
}

export function useReminderStatus(): ReminderStatus | undefined {
  const vault = useVault();
  return useQuery({
    queryKey: ['state', 'reminderStatus'],
    queryFn: async () => ({
      permission: await vault.services.notifications.getPermission(),
      hasSyncFailed: vault.hasLastSyncFailed,
    }),
  }).data;
}

export function useEnableNotifications(): Mutation {
  return useVaultMutation(['state'], enableNotifications);
}

export function useCompleteOnboarding(): Mutation {
  return useVaultMutation(['state'], completeOnboarding);
}

export function useSyncReminders(): Mutation {
  return useVaultMutation(['state'], (vault) => syncReminders(vault));
}

/** Reports the item of each tapped notification, or null when it has none any more. */
export function useNotificationTaps(onTap: (itemId: string | null) => void): void {
  const { database, services } = useVault();
  const reportTap = useEffectEvent(onTap);

  useEffect(
    () =>
      services.notifications.subscribeToTaps((reminderId) => {
        void database
          .read((connection) => findReminderItemId(connection, reminderId))
          .catch(() => null)
          .then((itemId) => reportTap(itemId));
      }),
    [database, services],
  );
}
