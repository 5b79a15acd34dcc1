import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { CalendarDate } from '../src/domain/calendar-date';

import type { TestServices } from './test-services';
import { createTestVault, type TestVault, type TestVaultOptions } from './test-vault';
import { fakeViews } from './views.fake';

type Name = string | RegExp;

/** Renders the app on a phone, as a cold start does. Call `screen.unmount()` to kill it. */
export async function launchApp(services: TestServices): Promise<void> {
  services.views = fakeViews;
  services.device.isSplashVisible = true;
  render(<App services={services} />);
  await waitFor(() => expect(services.device.isSplashVisible).toBe(false));
}

interface RenderAppOptions extends TestVaultOptions {
  /** Sets up the phone before the app starts. */
  prepare?: (vault: TestVault) => unknown;
}

/** Launches the app on a new phone whose owner has finished onboarding. */
export async function renderApp({
  prepare,
  ...options
}: RenderAppOptions = {}): Promise<TestServices> {
  const vault = await createTestVault(options);
  await prepare?.(vault);
  await launchApp(vault.services);
  return vault.services;
}

export async function press(name: Name, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function openTab(name: string): Promise<void> {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(label: string, date: CalendarDate): Promise<void> {
  await press(new RegExp(`^${label},`));
  await typeText('Date picker', date);
  if (Platform.OS === 'ios') await press('Done');
}

/** Leaves the app, moves the clock to `now`, and comes back. */
export async function returnToAppAt(
  { clock, device }: TestServices,
  now: Date | string,
): Promise<void> {
  await act(async () => device.setActivity('background'));
  clock.setNow(now);
  await act(async () => device.setActivity('active'));
}
