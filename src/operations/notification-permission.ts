import { syncReminders } from './sync-reminders';
import { updateSettings } from './update-settings';
import { readLocalization, type Vault } from './vault';

async function requestPermission(vault: Vault): Promise<void> {
  const { notifications } = vault.services;
  const { t } = await readLocalization(vault);
  await notifications.configureChannel(t('reminders.channelName'));
  await notifications.requestPermission();
}

/** Finishes whatever becomes of the permission prompt: Home offers it again. */
export async function completeOnboarding(vault: Vault): Promise<void> {
  await Promise.allSettled([requestPermission(vault)]);
  await updateSettings(vault, { onboardingDone: true });
}

/** Shows the system prompt while it can appear, and otherwise opens the system settings. */
export async function enableNotifications(vault: Vault): Promise<void> {
  const { device, notifications } = vault.services;
  if ((await notifications.getPermission()) !== 'undetermined') return device.openSystemSettings();
  await requestPermission(vault);
  await syncReminders(vault);
}
