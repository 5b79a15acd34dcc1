import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AuthenticationResult } from '../../src/services/device-lock';
import { buildProduct } from '../builders';
import { createDeferred } from '../deferred';
import { countRows } from '../inspect-app';
import { listPendingTitles } from '../inspect-vault';
import {
  openItem,
  openNewItem,
  openTab,
  performAction,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  typeText,
} from '../render-app';
import { failStatements } from '../statement-faults';
import type { TestServices } from '../test-services';

const MINUTE_MS = 60_000;
const LOCK_TITLE = 'Paperdue is locked';
const PRODUCT = buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } });

function launchLockedApp(result: AuthenticationResult): Promise<TestServices> {
  return renderApp({
    items: [PRODUCT],
    settings: { appLockEnabled: true },
    prepare: ({ services }) => (services.deviceLock.result = result),
  });
}

/** Launches and unlocks the app. Later prompts fail, so that a lock stays on screen. */
async function launchUnlockedApp(): Promise<TestServices> {
  const services = await launchLockedApp('success');
  services.deviceLock.result = 'failure';
  return services;
}

async function unlockApp({ deviceLock }: TestServices): Promise<void> {
  deviceLock.result = 'success';
  await press('Unlock');
}

function isLocked(): boolean {
  return screen.queryByText(LOCK_TITLE) !== null;
}

/** Testing Library does not know Android's native switch, so role and state queries miss it. */
function isLockSwitchOn(): boolean {
  const { value, on } = screen.getByLabelText('App lock').props;
  return Platform.OS === 'ios' ? value : on;
}

async function setLockSwitch(isEnabled: boolean): Promise<void> {
  await openTab('Settings');
  await performAction(() => fireEvent(screen.getByLabelText('App lock'), 'valueChange', isEnabled));
}

test('is off by default', async () => {
  const services = await renderApp();

  await returnToAppAfter(services, 60 * MINUTE_MS);

  expect(screen.getByText('Nothing saved yet')).toBeVisible();
  expect(services.deviceLock.promptMessages).toEqual([]);
});

describe('a cold start', () => {
  test('prompts once and renders no content while the prompt fails', async () => {
    const { deviceLock } = await launchLockedApp('failure');

    expect(isLocked()).toBe(true);
    expect(deviceLock.promptMessages).toEqual(['Unlock Paperdue']);
    expect(screen.queryAllByText(PRODUCT.title, { includeHiddenElements: true })).toHaveLength(0);
  });

  test('opens after Unlock succeeds', async () => {
    await unlockApp(await launchLockedApp('failure'));

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  });

  test('is not prompted twice when the prompt itself leaves the app for minutes', async () => {
    const services = await launchLockedApp('failure');
    const prompt = createDeferred<AuthenticationResult>();
    services.deviceLock.result = prompt.promise;
    await press('Unlock');
    await performAction(() => services.device.setActivity('background'));
    services.clock.advance(2 * MINUTE_MS);

    await performAction(() => prompt.resolve('success'));
    await performAction(() => services.device.setActivity('active'));

    expect(isLocked()).toBe(false);
    expect(services.deviceLock.promptMessages).toHaveLength(2);
  });
});

describe('returning from the background', () => {
  test.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
    [-1000, true],
  ])('after %i ms is locked: %s', async (durationMs, shouldLock) => {
    await returnToAppAfter(await launchUnlockedApp(), durationMs);

    expect(isLocked()).toBe(shouldLock);
  });

  test('times each background period separately', async () => {
    const services = await launchUnlockedApp();

    await returnToAppAfter(services, 40_000);
    await returnToAppAfter(services, 40_000);

    expect(isLocked()).toBe(false);
  });

  test('briefly does not unlock a locked app', async () => {
    const services = await launchUnlockedApp();
    await returnToAppAfter(services, MINUTE_MS);

    await returnToAppAfter(services, 1000);

    expect(isLocked()).toBe(true);
  });

  test('covers an open sheet, which is still there after the unlock', async () => {
    const services = await launchUnlockedApp();
    await openItem(PRODUCT.title);
    await press('Delete');

    await returnToAppAfter(services, MINUTE_MS);
    expect(screen.queryByText(/Washing machine/)).not.toBeOnTheScreen();
    await unlockApp(services);

    expect(screen.getByText('Delete “Washing machine”?')).toBeVisible();
  });

  test('keeps an open form', async () => {
    const services = await launchUnlockedApp();
    await openNewItem('Document');
    await typeText('Title', 'Visa');

    await returnToAppAfter(services, MINUTE_MS);
    await unlockApp(services);
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Visa' })).toBeVisible();
    expect(countRows(services, 'drafts')).toBe(0);
  });

  test('can be unlocked while the database cannot be read', async () => {
    const services = await launchUnlockedApp();
    await returnToAppAfter(services, MINUTE_MS);
    failStatements(services, /SELECT/);

    await unlockApp(services);

    expect(isLocked()).toBe(false);
  });
});

describe('a system view that the app opened', () => {
  const SYSTEM_VIEWS = {
    picker: async ({ picker }: TestServices) => {
      picker.pickImages = () => createDeferred<never>().promise;
      await press('Edit');
      await press('Gallery');
    },
    scanner: async ({ scanner }: TestServices) => {
      const scanPages = jest.spyOn(scanner, 'scanPages');
      scanPages.mockReturnValue(createDeferred<never>().promise);
      await press('Edit');
      await press('Scan');
      await waitFor(() => expect(scanPages).toHaveBeenCalled());
    },
    'share sheet': async ({ sharing }: TestServices) => {
      sharing.shareMessage = () => createDeferred<never>().promise;
      await press('Share');
    },
  };

  test.each(Object.entries(SYSTEM_VIEWS))('extends the minute to five: %s', async (_, openView) => {
    const services = await launchUnlockedApp();
    await openItem(PRODUCT.title);
    await openView(services);

    await returnToAppAfter(services, 5 * MINUTE_MS - 1);
    expect(isLocked()).toBe(false);
    await returnToAppAfter(services, 5 * MINUTE_MS);

    expect(isLocked()).toBe(true);
  });

  test('no longer counts once it has closed', async () => {
    const services = await launchUnlockedApp();
    await openItem(PRODUCT.title);
    await press('Share');

    await returnToAppAfter(services, MINUTE_MS);

    expect(isLocked()).toBe(true);
  });
});

test('hides the content in the app switcher, and shows it again without a prompt', async () => {
  const { device, deviceLock } = await launchUnlockedApp();
  expect(deviceLock.isAppSwitcherProtected).toBe(true);

  await performAction(() => device.setActivity('inactive'));
  expect(screen.queryAllByText(PRODUCT.title)).toHaveLength(0);
  await performAction(() => device.setActivity('active'));

  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('tells the owner that the passcode was removed, unlocks and turns off', async () => {
  await launchLockedApp('unavailable');
  expect(screen.getByText(/no longer has a passcode/)).toBeVisible();

  await press('Continue');
  await openTab('Settings');

  expect(isLockSwitchOn()).toBe(false);
});

describe('turning it on', () => {
  test('takes one unlock and locks the next launch', async () => {
    const services = await renderApp();

    await setLockSwitch(true);
    expect(isLockSwitchOn()).toBe(true);
    expect(services.deviceLock.promptMessages).toHaveLength(1);
    services.deviceLock.result = 'failure';
    await relaunchApp(services);

    expect(isLocked()).toBe(true);
  });

  test('does not happen when the unlock fails', async () => {
    const { deviceLock } = await renderApp();
    deviceLock.result = 'failure';

    await setLockSwitch(true);

    expect(isLockSwitchOn()).toBe(false);
  });

  test('asks for a passcode on a phone without one', async () => {
    const { deviceLock } = await renderApp();
    deviceLock.result = 'unavailable';

    await setLockSwitch(true);

    expect(screen.getByText(/^Set a passcode/)).toBeVisible();
    expect(isLockSwitchOn()).toBe(false);
  });

  test('removes titles from pending notifications and dismisses delivered ones', async () => {
    const services = await renderApp({ items: [PRODUCT] });
    services.clock.setNow('2027-01-21T09:00:00+01:00');
    expect(services.notifications.visible).toHaveLength(1);

    await setLockSwitch(true);

    expect(listPendingTitles({ services })).toEqual(['A date is coming up']);
    expect(services.notifications.visible).toEqual([]);
  });
});

describe('turning it off', () => {
  test('does not happen when the unlock fails', async () => {
    await launchUnlockedApp();

    await setLockSwitch(false);

    expect(isLockSwitchOn()).toBe(true);
  });

  test('restores the notification titles and the app switcher preview', async () => {
    const services = await launchLockedApp('success');

    await setLockSwitch(false);

    expect(listPendingTitles({ services })).toEqual([PRODUCT.title, PRODUCT.title]);
    expect(services.deviceLock.isAppSwitcherProtected).toBe(false);
  });
});
