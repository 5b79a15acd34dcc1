import { syncReminders } from './sync-reminders';
import { readLocalization, type Vault } from './vault';

/** Shows the system prompt, if the system still offers it. */
export async function requestNotificationPermission(vault: Vault): Promise<void> {
  const { notifications } = vault.services;
  const { t } = await readLocalization(vault);
  await notifications.configureChannel(t('reminders.channelName'));
  await notifications.requestPermission();
  await syncReminders(vault);
}

/** Shows the system prompt while it can appear, and otherwise opens the system settings. */
export async function enableNotifications(vault: Vault): Promise<void> {
  const { device, notifications } = vault.services;
  if ((await notifications.getPermission()) === 'undetermined')
    await requestNotificationPermission(vault);
  else await device.openSystemSettings();
}
