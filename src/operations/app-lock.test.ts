import { buildProduct } from '../../test/builders';
import { listPendingTitles, readStoredSettings } from '../../test/inspect-vault';
import { failStatements } from '../../test/statement-faults';
import { createTestVault, type TestVault } from '../../test/test-vault';

import { setAppLock, unlockApp } from './app-lock';

const items = [buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } })];

async function isLockEnabled(vault: TestVault): Promise<boolean> {
  return (await readStoredSettings(vault)).appLockEnabled;
}

it.each([
  { isEnabled: true, result: 'success', expected: true },
  { isEnabled: true, result: 'failure', expected: false },
  { isEnabled: true, result: 'unavailable', expected: false },
  { isEnabled: false, result: 'success', expected: false },
  { isEnabled: false, result: 'failure', expected: true },
  { isEnabled: false, result: 'unavailable', expected: false },
] as const)(
  'setting the lock to $isEnabled with the unlock result $result leaves it $expected',
  async ({ isEnabled, result, expected }) => {
    const vault = await createTestVault({ settings: { appLockEnabled: !isEnabled } });
    vault.services.deviceLock.result = result;

    await setAppLock(vault, isEnabled);

    expect(await isLockEnabled(vault)).toBe(expected);
  },
);

it('takes the titles out of the pending notifications when it is turned on', async () => {
  const vault = await createTestVault({ items });

  await setAppLock(vault, true);

  expect(listPendingTitles(vault)).toEqual(['A date is coming up', 'A date is coming up']);
});

it('dismisses the delivered notifications when it is turned on', async () => {
  const vault = await createTestVault({ items });
  vault.services.clock.setNow('2027-01-22T12:00+01:00');
  expect(vault.services.notifications.visible).toHaveLength(1);

  await setAppLock(vault, true);

  expect(vault.services.notifications.visible).toEqual([]);
});

it('puts the titles back when it is turned off', async () => {
  const vault = await createTestVault({ items, settings: { appLockEnabled: true } });

  await setAppLock(vault, false);

  expect(listPendingTitles(vault)).toEqual(['Washing machine', 'Washing machine']);
});

it('unlocks while the database cannot be read', async () => {
  const vault = await createTestVault({ settings: { appLockEnabled: true } });
  failStatements(vault.services, /^SELECT/);

  expect(await unlockApp(vault)).toBe('success');
});

describe('after the passcode of the phone was removed', () => {
  async function createVaultWithoutPasscode(): Promise<TestVault> {
    const vault = await createTestVault({ settings: { appLockEnabled: true } });
    vault.services.deviceLock.result = 'unavailable';
    return vault;
  }

  it('turns the lock off', async () => {
    const vault = await createVaultWithoutPasscode();

    await unlockApp(vault);

    expect(await isLockEnabled(vault)).toBe(false);
  });

  it('lets the owner in even when the setting cannot be written', async () => {
    const vault = await createVaultWithoutPasscode();
    failStatements(vault.services, /^UPDATE settings/);

    expect(await unlockApp(vault)).toBe('unavailable');
  });
});
