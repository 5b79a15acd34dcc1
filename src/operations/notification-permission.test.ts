import { buildProduct } from '../../test/builders';
import { readStoredSettings } from '../../test/inspect-vault';
import { createTestVault } from '../../test/test-vault';

import { completeOnboarding, enableNotifications } from './notification-permission';

it('finishes onboarding even when the permission prompt fails', async () => {
  const vault = await createTestVault({ settings: { onboardingDone: false } });
  jest
    .spyOn(vault.services.notifications, 'requestPermission')
    .mockRejectedValue(new Error('injected failure'));

  await completeOnboarding(vault);

  expect((await readStoredSettings(vault)).onboardingDone).toBe(true);
});

it('schedules the stored reminders once the prompt is accepted', async () => {
  const items = [buildProduct({ reminderOffsets: { warrantyEnd: [7] } })];
  const vault = await createTestVault({ items, notificationPermission: 'undetermined' });

  await enableNotifications(vault);

  expect(vault.services.scheduler.getPending()).toHaveLength(1);
});

it('opens the system settings when the prompt can no longer appear', async () => {
  const vault = await createTestVault({ notificationPermission: 'denied' });

  await enableNotifications(vault);

  expect(vault.services.device.settingsOpenCount).toBe(1);
});
