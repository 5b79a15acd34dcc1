import { screen, within } from '@testing-library/react-native';

import { buildContract, buildDocument, buildProduct } from '../builders';
import { countRows, listTexts } from '../inspect-app';
import {
  openNewItem,
  performAction,
  pickDate,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  returnToAppAt,
  typeText,
} from '../render-app';
import {
  DATABASE_ERROR_MESSAGE,
  delayStatements,
  failStatements,
  repairDatabase,
} from '../statement-faults';

const HOME_READ_STATEMENTS = /\bkeyDates\b/;

/** Lists the texts that match `pattern` under each of Home's two headings. */
function listSections(pattern: RegExp): { needsAttention: string[]; recentlyAdded: string[] } {
  const texts = listTexts();
  const headingIndex = texts.indexOf('Recently added');
  const isMatch = (text: string): boolean => pattern.test(text);
  return {
    needsAttention: texts.slice(0, headingIndex).filter(isMatch),
    recentlyAdded: texts.slice(headingIndex).filter(isMatch),
  };
}

function listBadges(): string[] {
  return listSections(/^(Expired|Today|in \d+ days?)$/).needsAttention;
}

const buildDuePassport = () =>
  buildDocument({ expiryDate: '2027-02-20', reminderOffsets: { expiryDate: [30, 7] } });

describe('Needs attention', () => {
  test('lists past and upcoming dates in date order, each with its badge', async () => {
    await renderApp({
      items: [
        buildProduct({ title: 'Item C' }),
        buildDocument({ title: 'Item A', expiryDate: '2027-01-10' }),
        buildContract({ title: 'Item B', endDate: '2027-01-12' }),
      ],
    });

    expect(listSections(/^Item/).needsAttention).toEqual(['Item A', 'Item B', 'Item C']);
    expect(listBadges()).toEqual(['Expired', 'in 1 day', 'in 40 days']);
    expect(screen.getByText(/3 need attention/)).toBeVisible();
  });

  test('ranges from 90 days past to 60 days ahead, inclusive', async () => {
    await renderApp({
      items: [
        buildDocument({ title: 'Day -91', expiryDate: '2026-10-12' }),
        buildDocument({ title: 'Day -90', expiryDate: '2026-10-13' }),
        buildDocument({ title: 'Day 60', expiryDate: '2027-03-12' }),
        buildDocument({ title: 'Day 61', expiryDate: '2027-03-13' }),
      ],
    });

    expect(listSections(/^Day/).needsAttention).toEqual(['Day -90', 'Day 60']);
  });

  test('counts down to the end of a contract whose renewal date is long past', async () => {
    await renderApp({
      items: [buildContract({ renewalDate: '2026-06-25', endDate: '2027-01-31' })],
    });

    expect(listBadges()).toEqual(['in 20 days']);
  });

  test('names the next date when nothing is due, and opens its item', async () => {
    await renderApp({ items: [buildDocument({ expiryDate: '2027-08-01' })] });
    expect(screen.getByText('Nothing is due')).toBeVisible();

    await press('Next up: Passport, 1 Aug');

    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
  });

  test('says so when no item has a date ahead', async () => {
    await renderApp({ items: [buildDocument()] });

    expect(screen.getByText('None of your items has a date ahead.')).toBeVisible();
  });

  test('turns Today into Expired at midnight while the app is open', async () => {
    const { clock } = await renderApp({
      now: '2027-01-11T23:59:59.900+01:00',
      items: [buildDocument({ expiryDate: '2027-01-11' })],
    });
    expect(listBadges()).toEqual(['Today']);

    clock.advance(100);

    expect(await screen.findAllByText('Expired')).toHaveLength(2);
  });

  test('adds an item that became due while the app was in the background', async () => {
    const services = await renderApp({ items: [buildDocument({ expiryDate: '2027-08-01' })] });

    await returnToAppAt(services, '2027-07-22T12:00:00+02:00');

    expect(listBadges()).toEqual(['in 10 days']);
  });

  test('shows a new item after going back from its detail', async () => {
    await renderApp();
    await openNewItem('Document');
    await typeText('Title', 'Permit');
    await pickDate('Expiry date', '2027-01-21');
    await press('Save');

    await press('Back');

    const [row] = screen.getAllByRole('button', { name: 'Permit' });
    expect(within(row!).getByText('in 10 days')).toBeVisible();
  });
});

test('lists the five newest items under Recently added, however long ago they expired', async () => {
  const items = [3, 6, 1, 5, 2, 4].map((day) =>
    buildDocument({
      title: `Day ${day}`,
      expiryDate: '2020-01-01',
      createdAt: `2027-01-0${day}T10:00:00.000Z`,
    }),
  );

  await renderApp({ items });

  expect(listSections(/^Day/)).toEqual({
    needsAttention: [],
    recentlyAdded: ['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2'],
  });
});

test('offers the three types from the empty state', async () => {
  await renderApp();

  await press('Add');

  expect(listTexts(/^(Product|Document|Contract)$/)).toEqual(['Product', 'Document', 'Contract']);
  expect(screen.getByText('0 of 5 free items used')).toBeVisible();
});

describe('reading the items', () => {
  test('shows a loading state, not the empty one, until it ends', async () => {
    let resumeStatements = (): void => undefined;
    await renderApp({
      prepare: ({ services }) =>
        (resumeStatements = delayStatements(services, HOME_READ_STATEMENTS)),
    });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByText('Nothing saved yet')).not.toBeOnTheScreen();

    await performAction(resumeStatements);

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('shows an error, not the empty state, when it fails', async () => {
    await renderApp({ prepare: ({ services }) => failStatements(services, HOME_READ_STATEMENTS) });

    expect(screen.getByText('This didn’t load')).toBeVisible();
    expect(listTexts()).not.toContain('Nothing saved yet');
    expect(listTexts().join()).not.toContain(DATABASE_ERROR_MESSAGE);
  });

  test('is repeated by Try again', async () => {
    const services = await renderApp({
      items: [buildDocument()],
      prepare: (vault) => failStatements(vault.services, HOME_READ_STATEMENTS),
    });
    repairDatabase(services);

    await press('Try again');

    expect(screen.getByText('Passport')).toBeVisible();
  });
});

describe('the notifications banner', () => {
  test('offers the system settings while the permission is denied', async () => {
    const { device } = await renderApp({ notificationPermission: 'denied' });

    await press('Open settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  test('clears on return from the system settings', async () => {
    const services = await renderApp({ notificationPermission: 'denied' });
    expect(screen.getByText('Notifications are off')).toBeVisible();

    services.notifications.permission = 'granted';
    await returnToAppAfter(services, 5000);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('shows the system prompt while that is still possible', async () => {
    const { notifications } = await renderApp({ notificationPermission: 'undetermined' });

    await press('Allow notifications');

    expect(notifications.promptCount).toBe(1);
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('a scheduler failure', () => {
  test('shows in a banner and does not undo the save', async () => {
    const services = await renderApp();
    await openNewItem('Document');
    await typeText('Title', 'Permit');
    await pickDate('Expiry date', '2027-08-01');
    services.scheduler.isFailing = true;

    await press('Save');
    await press('Back');

    expect(screen.getByText('Reminders couldn’t be set')).toBeVisible();
    expect(countRows(services, 'items')).toBe(1);
  });

  test('clears once Try again has scheduled the reminders', async () => {
    const { scheduler } = await renderApp({
      items: [buildDuePassport()],
      prepare: async ({ services }) => {
        for (const { id } of services.scheduler.getPending()) await services.scheduler.cancel(id);
        services.scheduler.isFailing = true;
      },
    });
    scheduler.isFailing = false;

    await press('Try again');

    expect(scheduler.getPending()).toHaveLength(2);
    expect(screen.queryByText('Reminders couldn’t be set')).not.toBeOnTheScreen();
  });
});

describe('the backup card', () => {
  const CARD_TITLE = 'Time for a backup';

  async function renderOverdueBackup() {
    const services = await renderApp({ items: [buildDocument()] });
    await returnToAppAt(services, '2027-02-01T12:00:00+01:00');
    return services;
  }

  test('appears once a change is more than 14 days old', async () => {
    const services = await renderApp({ items: [buildDocument()] });
    await returnToAppAt(services, '2027-01-25T08:00:00+01:00');
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();

    await returnToAppAt(services, '2027-01-26T08:00:00+01:00');

    expect(screen.getByText(CARD_TITLE)).toBeVisible();
    expect(screen.getByText(/since 11 January 2027/)).toBeVisible();
  });

  test('stays dismissed after a relaunch', async () => {
    const services = await renderOverdueBackup();

    await press('Not now');
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
    await relaunchApp(services);

    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();
  });

  test('returns 30 days after its dismissal', async () => {
    const services = await renderOverdueBackup();
    await press('Not now');
    await returnToAppAt(services, '2027-03-02T12:00:00+01:00');
    expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();

    await returnToAppAt(services, '2027-03-03T12:00:00+01:00');

    expect(screen.getByText(CARD_TITLE)).toBeVisible();
  });

  test('leads to the Backup screen', async () => {
    await renderOverdueBackup();

    await press('Back up now');

    expect(screen.getByRole('heading', { name: 'Backup' })).toBeVisible();
  });
});
