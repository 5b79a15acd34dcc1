import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PersonalDocument } from '../../src/domain/item';
import { deleteItem } from '../../src/operations/delete-item';
import { buildDocument } from '../builders';
import { createDeferred } from '../deferred';
import { listPendingBodies, listTexts } from '../inspect-app';
import {
  openItem,
  openNewItem,
  openTab,
  performAction,
  pickDate,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  typeText,
} from '../render-app';
import type { TestServices } from '../test-services';
import { setTimeZone } from '../time-zone';

/** Its only reminder is due on 12 January at 09:00. */
function buildPassport(overrides: Partial<PersonalDocument> = {}): PersonalDocument {
  return buildDocument({
    expiryDate: '2027-01-19',
    reminderOffsets: { expiryDate: [7] },
    ...overrides,
  });
}

/** Delivers the next reminder, and returns its id. */
function deliverReminder({ clock, scheduler }: TestServices): string {
  const { id, fireAt } = scheduler.getPending()[0]!;
  clock.setNow(fireAt);
  return id;
}

function tapReminder(services: TestServices): Promise<void> {
  return performAction(() => services.notifications.tap(deliverReminder(services)));
}

describe('scheduling', () => {
  async function enterWarrantyEndingIn40Days(): Promise<void> {
    await openNewItem('Product');
    await typeText('Title', 'Washing machine');
    await pickDate('Purchase date', '2025-02-20');
    await press('2 years', 'radio');
  }

  test('marks the 60-day option too late and schedules 30 and 7 for an end in 40 days', async () => {
    const services = await renderApp();
    await enterWarrantyEndingIn40Days();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
    expect(screen.getByText('Too late for the 60-day reminder')).toBeVisible();

    await press('Save');

    expect(listPendingBodies(services)).toEqual([
      'Warranty ends in 30 days, on 20 February',
      'Warranty ends in 7 days, on 20 February',
    ]);
    expect(listTexts(/days before$/)).toEqual(['30 days before', '7 days before']);
  });

  test('leaves out an offset that is toggled off', async () => {
    const services = await renderApp();
    await enterWarrantyEndingIn40Days();

    await press('30 days', 'checkbox');
    await press('Save');

    expect(listPendingBodies(services)).toEqual(['Warranty ends in 7 days, on 20 February']);
  });

  test('replaces the old reminders and re-enables a late offset when the date moves', async () => {
    const services = await renderApp({
      items: [buildPassport({ reminderOffsets: { expiryDate: [60, 7] } })],
    });
    await openItem('Passport');
    await press('Edit');

    await pickDate('Expiry date', '2027-08-01');
    await press('Save');

    expect(listPendingBodies(services)).toEqual([
      'Expires in 60 days, on 1 August',
      'Expires in 7 days, on 1 August',
    ]);
  });

  test('stores the reminders as scheduled while the permission is denied', async () => {
    const { databaseFile } = await renderApp({ notificationPermission: 'denied' });
    await enterWarrantyEndingIn40Days();

    await press('Save');

    expect(databaseFile.inspectRows('SELECT state FROM reminders')).toEqual([
      { state: 'scheduled' },
      { state: 'scheduled' },
    ]);
  });

  test('shows a reminder that is due in one minute while the phone is offline', async () => {
    const { clock, notifications } = await renderApp({
      now: '2027-01-12T08:59:00+01:00',
      items: [buildPassport({ documentNumber: 'C01X00T47', notes: 'In the safe' })],
      prepare: ({ services }) => (services.billing.outcome = 'unreachable'),
    });
    expect(notifications.visible).toEqual([]);

    clock.advance(60_000);

    expect(notifications.visible).toMatchObject([
      { title: 'Passport', body: 'Expires in 7 days, on 19 January' },
    ]);
  });

  test('leaves one notification per reminder after three launches', async () => {
    const services = await renderApp({ items: [buildPassport()] });

    await relaunchApp(services);
    await relaunchApp(services);

    expect(services.scheduler.getPending()).toHaveLength(1);
  });

  test('repairs lost alarms on launch', async () => {
    const services = await renderApp({
      items: [buildPassport()],
      prepare: (vault) => vault.services.scheduler.loseAlarms(),
    });

    deliverReminder(services);

    expect(services.notifications.visible).toHaveLength(1);
  });

  test('follows a change of time zone on return to the app', async () => {
    const services = await renderApp({ items: [buildPassport()] });

    setTimeZone('Pacific/Honolulu');
    await returnToAppAfter(services, 1000);

    expect(services.scheduler.getPending()[0]?.fireAt).toEqual(new Date('2027-01-12T19:00:00Z'));
  });

  test('drops a delivered reminder from the detail on return to the app', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    await openItem('Passport');

    deliverReminder(services);
    await returnToAppAfter(services, 1000);

    expect(screen.getByText('No upcoming reminders')).toBeVisible();
  });
});

describe('a notification tap', () => {
  test('opens the item from another screen, with the current tab behind it', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    await openTab('Settings');
    await press('About');

    await tapReminder(services);
    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('leaves an open picker alone on iOS, where navigating would dismiss it', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    jest.spyOn(services.picker, 'pickPdfs').mockReturnValue(createDeferred<never>().promise);
    await openNewItem('Product');
    await press('PDF');

    await tapReminder(services);

    const expectedHeading = Platform.OS === 'ios' ? 'New product' : 'Passport';
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  test('opens the item on a cold start', async () => {
    await renderApp({
      items: [buildPassport()],
      prepare: ({ services }) => services.notifications.tap(deliverReminder(services)),
    });

    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
  });

  test('opens Home when the item has been deleted', async () => {
    const passport = buildPassport();
    let reminderId = '';
    const { notifications } = await renderApp({
      items: [passport],
      prepare: (vault) => {
        reminderId = deliverReminder(vault.services);
        return deleteItem(vault, passport.id);
      },
    });
    await openTab('Settings');

    await performAction(() => notifications.tap(reminderId));

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('opens the item over an editor, which keeps its text', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    await openNewItem('Product');
    await typeText('Title', 'Laptop');

    await tapReminder(services);
    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
    await press('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Laptop');
  });

  test('stays in the editor of the same item', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    await openItem('Passport');
    await press('Edit');
    await typeText('Notes', 'Appointment on Friday');

    await tapReminder(services);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Appointment on Friday');
  });

  test('closes a sheet that would cover the item', async () => {
    const services = await renderApp({ items: [buildPassport()] });
    await openTab('Settings');
    await press('Language');

    await tapReminder(services);

    expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test.each(['cold', 'warm'])(
    'shows the item only after the unlock on a %s start',
    async (start) => {
      const services = await renderApp({
        items: [buildPassport()],
        settings: { appLockEnabled: true },
      });
      services.deviceLock.result = 'failure';
      await (start === 'cold' ? relaunchApp(services) : returnToAppAfter(services, 60_000));

      await tapReminder(services);
      expect(screen.queryByText('Passport')).not.toBeOnTheScreen();
      services.deviceLock.result = 'success';
      await press('Unlock');

      expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
    },
  );
});
