import { screen, userEvent } from '@testing-library/react-native';

import type { Item } from '../../src/domain/item';
import { stageBackup } from '../../src/operations/backup/stage-backup';
import { saveDraft } from '../../src/operations/drafts';
import { buildDraft } from '../attach-files';
import { buildDocument } from '../builders';
import { createDeferred } from '../deferred';
import { countRows } from '../inspect-app';
import { writeLibraryCopy } from '../library-cache.fake';
import {
  openItem,
  openNewItem,
  openTab,
  performAction,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  typeFields,
  typeText,
} from '../render-app';
import type { TestServices } from '../test-services';
import { createTestVault } from '../test-vault';

const PAYWALL_TITLE = 'Room for everything';
const TYPE_PICKER_TITLE = 'What are you adding?';
const UNAVAILABLE_MESSAGE = 'Store unavailable, try again';

function buildItems(itemCount: number): Item[] {
  return Array.from({ length: itemCount }, (_, index) =>
    buildDocument({ title: `Item ${index + 1}` }),
  );
}

async function renderPaywall(
  outcome: TestServices['billing']['outcome'] = 'active',
): Promise<TestServices> {
  const services = await renderApp({ items: buildItems(5) });
  services.billing.outcome = outcome;
  await press('Add an item');
  return services;
}

async function renameItem(title: string, newTitle: string): Promise<void> {
  await openItem(title);
  await press('Edit');
  await typeText('Title', newTitle);
  await press('Save');
}

describe('the free limit', () => {
  test.each(['Home', 'Library'])('opens the Paywall from "+" on %s at 5 items', async (tab) => {
    await renderApp({ items: buildItems(5) });
    await openTab(tab);

    await press('Add an item');

    expect(screen.getByText(/You’ve used your 5 free items/)).toBeVisible();
  });

  test('still saves an edit to an existing item', async () => {
    await renderApp({ items: buildItems(5) });

    await renameItem('Item 1', 'Visa');

    expect(screen.getByRole('heading', { name: 'Visa' })).toBeVisible();
  });

  test('applies as soon as the fifth item is saved', async () => {
    await renderApp({ items: buildItems(4) });
    await openNewItem('Document');
    await typeText('Title', 'Visa');
    await press('Save');
    await press('Back');

    await press('Add an item');

    expect(screen.getByText(PAYWALL_TITLE)).toBeVisible();
  });

  test('stops applying as soon as an item is deleted', async () => {
    await renderApp({ items: buildItems(5) });
    await openItem('Item 1');
    await press('Delete');
    await press('Delete');

    await press('Add an item');

    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
  });

  test('blocks a resumed draft, which is saved after an upgrade', async () => {
    const services = await renderApp({
      items: buildItems(5),
      prepare: (vault) => saveDraft(vault, buildDraft(buildDocument({ title: 'Visa' }))),
    });
    await press('Keep editing');
    await press('Save');
    expect(countRows(services, 'items')).toBe(5);

    await press('Upgrade');
    await press('Buy');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Visa' })).toBeVisible();
  });
});

describe('the Paywall', () => {
  test('disables Buy while the price is loading', async () => {
    const { billing } = await renderApp({ items: buildItems(5) });
    const offer = createDeferred<string>();
    billing.getOffer = () => offer.promise;
    await press('Add an item');
    expect(screen.getByText('Getting the price from the store')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();

    await performAction(() => offer.resolve('49,99 lei'));

    expect(screen.getByText('49,99 lei a year')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  test.each([
    ['Terms', 'If Premium ends'],
    ['Privacy', 'No tracking'],
  ])('states the renewal terms and links to %s', async (link, expectedHeading) => {
    await renderPaywall();
    expect(screen.getByText(/^Renews yearly/)).toBeVisible();

    await press(link, 'link');

    expect(screen.getByText(expectedHeading)).toBeVisible();
  });

  test('starts no second request while buying', async () => {
    const { billing } = await renderPaywall();
    billing.outcome = 'unresponsive';

    await press('Buy');
    // fireEvent would bubble past the busy button to its parent's `onPress` prop.
    await userEvent.press(screen.getByRole('button', { name: 'Buy' }));

    expect(screen.getByRole('button', { name: 'Buy' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    expect(billing.calls.filter((method) => method === 'purchase')).toHaveLength(1);
  });

  test('returns to the Type picker after a purchase, and the sixth item saves', async () => {
    const services = await renderPaywall();

    await press('Buy');
    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
    await press('Document');
    await typeText('Title', 'Visa');
    await press('Save');

    expect(countRows(services, 'items')).toBe(6);
  });

  test.each([
    ['pending', /waiting for approval or payment/],
    ['cancelled', /^Purchase cancelled/],
    ['declined', /^The store declined/],
    ['notAllowed', /^Purchases aren’t allowed/],
    ['productUnavailable', /doesn’t offer Premium/],
    ['unreachable', UNAVAILABLE_MESSAGE],
  ] as const)('explains the outcome %s and grants nothing', async (outcome, expectedMessage) => {
    const { billing } = await renderPaywall();
    billing.outcome = outcome;

    await press('Buy');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    await press('Close');
    await press('Add an item');

    expect(screen.getByText(PAYWALL_TITLE)).toBeVisible();
  });

  test('continues once the store approves a pending purchase', async () => {
    const services = await renderPaywall('pending');
    await press('Buy');

    services.billing.grantSubscription();
    await returnToAppAfter(services, 1000);

    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
  });

  test('waits for the terms to be closed before it continues after an approval', async () => {
    const services = await renderPaywall('pending');
    await press('Buy');
    await press('Terms', 'link');

    services.billing.grantSubscription();
    await returnToAppAfter(services, 1000);

    expect(screen.getByText('If Premium ends')).toBeVisible();
    await press('Close');

    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
  });

  test('loads the price on Try again after the store was unavailable', async () => {
    const { billing } = await renderPaywall('unreachable');
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

    billing.outcome = 'active';
    await press('Try again');

    expect(screen.getByText('€9.99 a year')).toBeVisible();
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await press('Restore purchases');

    expect(screen.getByText(/has no active Premium subscription/)).toBeVisible();
  });

  test('returns to the Type picker after restoring a subscription', async () => {
    const { billing } = await renderPaywall();
    billing.grantSubscription();

    await press('Restore purchases');

    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
  });
});

describe('the plan in Settings', () => {
  test('shows the usage, and the expiry after Upgrade', async () => {
    await renderApp({ items: buildItems(3) });
    await openTab('Settings');
    expect(screen.getByText('3 of 5 items used')).toBeVisible();

    await press('Upgrade');
    await press('Buy');

    expect(screen.getByText(/paid until 11 Jan 2028/)).toBeVisible();
  });

  test('restores a purchase, which can then be managed in the store', async () => {
    const { billing } = await renderApp();
    await openTab('Settings');
    billing.grantSubscription();

    await press('Restore purchases');
    await press('Manage subscription');

    expect(billing.calls).toContain('openSubscriptionManagement');
  });

  test('removes "no active subscription" once Premium has been bought', async () => {
    await renderApp();
    await openTab('Settings');
    await press('Restore purchases');

    await press('Upgrade');
    await press('Buy');

    expect(screen.queryByText(/has no active Premium subscription/)).not.toBeOnTheScreen();
  });
});

test.each(['unreachable', 'unresponsive'] as const)(
  'uses the cached Premium on a launch with the store %s',
  async (outcome) => {
    const services = await renderPaywall();
    await press('Buy');
    services.billing.outcome = outcome;

    await relaunchApp(services);
    await press('Add an item');

    expect(screen.getByText(TYPE_PICKER_TITLE)).toBeVisible();
  },
);

describe('a lapsed subscription with 8 items', () => {
  const ITEMS = buildItems(8);

  /** The cache says Premium, and the store, asked at launch, says no. */
  function renderLapsedApp(): Promise<TestServices> {
    return renderApp({ items: ITEMS, settings: { premiumActive: true } });
  }

  test('blocks adding', async () => {
    await renderLapsedApp();

    await press('Add an item');

    expect(screen.getByText(PAYWALL_TITLE)).toBeVisible();
  });

  test('says in Settings that all items are usable', async () => {
    await renderLapsedApp();

    await openTab('Settings');

    expect(screen.getByText(/^8 items, all usable/)).toBeVisible();
  });

  test('lets every item be edited and shared', async () => {
    const { sharing } = await renderLapsedApp();
    await openTab('Library');

    for (const { title } of ITEMS) {
      await renameItem(title, `${title} edited`);
      await press('Share');
      await press('Back');
    }

    expect(sharing.shares.map(({ title }) => title)).toEqual(
      ITEMS.map(({ title }) => `${title} edited`),
    );
  });

  test('includes every item in a backup', async () => {
    const { sharing } = await renderLapsedApp();
    await openTab('Settings');
    await press('Backup');
    await typeFields({ Password: 'orchard-42', 'Confirm password': 'orchard-42' });

    await press('Create backup');
    await screen.findByText('Backup saved');
    screen.unmount();

    const vault = await createTestVault();
    const uri = await writeLibraryCopy(
      vault.services.files,
      'vaultbk',
      sharing.savedFiles[0]!.bytes,
    );
    const { items } = await stageBackup(vault, { uri, password: 'orchard-42' });
    expect(items).toHaveLength(8);
  });
});
