import type { AuthenticationResult } from '../services/device-lock';

import { updateSettings } from './update-settings';
import { readLocalization, resolveLocalization, type Vault } from './vault';

async function authenticate(vault: Vault): Promise<AuthenticationResult> {
  // A failed read of the language must not lock the owner out.
  const { t } = await readLocalization(vault).catch(() => resolveLocalization(vault, 'system'));
  return vault.services.deviceLock.authenticate(t('lock.prompt'));
}

/** Turns the lock off when the phone's passcode has been removed, as nobody could get in again. */
export async function unlockApp(vault: Vault): Promise<AuthenticationResult> {
  const result = await authenticate(vault);
  // The owner gets in even when the setting cannot be written.
  if (result === 'unavailable') {
    await Promise.allSettled([updateSettings(vault, { appLockEnabled: false })]);
  }
  return result;
}

/** Changes the setting only after an unlock, which a phone without a passcode skips to turn it off. */
export async function setAppLock(vault: Vault, isEnabled: boolean): Promise<AuthenticationResult> {
  const result = await authenticate(vault);
  if (result === 'failure' || (result === 'unavailable' && isEnabled)) return result;

  await updateSettings(vault, { appLockEnabled: isEnabled });
  // Delivered notifications still show item titles.
  if (isEnabled) await vault.services.notifications.dismissAllDelivered();
  return 'success';
}
