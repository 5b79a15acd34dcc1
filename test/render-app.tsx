import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { CalendarDate } from '../src/domain/calendar-date';

import type { TestServices } from './test-services';
import { createTestVault, type TestVault, type TestVaultOptions } from './test-vault';
import { fakeViews } from './views.fake';

type Name = string | RegExp;

/** TanStack Query takes one turn to report a mutation, and another to report the refetch. */
const IDLE_TURN_COUNT = 2;

let commitCount = 0;

/**
 * Runs `action`, then turns of the event loop until the app stops rendering. That covers all
 * database, file and scheduler work. Image and key derivation work needs a `findBy` query.
 */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
    const previousCommitCount = commitCount;
    await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
    idleTurnCount = commitCount === previousCommitCount ? idleTurnCount + 1 : 0;
  }
}

/**
 * Awaits slow work of the test itself, such as image encoding, inside `act`. The timers of a
 * mounted app keep firing meanwhile, and VirtualizedList sets state from one.
 */
export async function runInAct<Value>(task: () => Promise<Value>): Promise<Value> {
  return await act(task);
}

/** Renders the app on a phone without waiting for its first frame. */
export async function startApp(services: TestServices): Promise<void> {
  services.views = fakeViews;
  services.device.isSplashVisible = true;
  render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <App services={services} />
    </Profiler>,
  );
  await performAction(() => undefined);
}

/** Renders the app on a phone, as a cold start does. Call `screen.unmount()` to kill it. */
export async function launchApp(services: TestServices): Promise<void> {
  await startApp(services);
  await waitFor(() => expect(services.device.isSplashVisible).toBe(false));
  await performAction(() => undefined);
}

/** Kills the app and starts it again. */
export function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  return launchApp(services);
}

export interface RenderAppOptions extends TestVaultOptions {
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
  await performAction(() => fireEvent.press(control));
}

export function openTab(name: string): Promise<void> {
  return press(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

/** Presses the item's first row, since Home can list an item twice. */
export async function openItem(title: string): Promise<void> {
  const [row] = await screen.findAllByRole('button', { name: title });
  await performAction(() => fireEvent.press(row!));
}

/** Opens an empty editor from Home or Library. */
export async function openNewItem(type: 'Product' | 'Document' | 'Contract'): Promise<void> {
  await press('Add an item');
  await press(type);
}

export async function typeText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}

export async function typeFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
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
  await performAction(() => device.setActivity('background'));
  clock.setNow(now);
  await performAction(() => device.setActivity('active'));
}

/** Leaves the app and comes back `durationMs` later. */
export function returnToAppAfter(services: TestServices, durationMs: number): Promise<void> {
  return returnToAppAt(services, new Date(services.clock.getNow().getTime() + durationMs));
}
