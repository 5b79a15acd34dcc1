import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { addUtcDays, TIME_ZONES } from '../../test/properties';
import { DATABASE_ERROR_MESSAGE, failStatements } from '../../test/statement-faults';
import { createTestVault } from '../../test/test-vault';
import { setTimeZone } from '../../test/time-zone';
import type { HomeSummary } from '../domain/home-summary';
import type { Item } from '../domain/item';
import { getAttentionWindow } from '../domain/key-dates';
import { searchEntries } from '../domain/search';

import { readHome, readLibrary } from './read-lists';
import { saveItem } from './save-item';

const TODAY = '2027-01-11';

function buildExpiringDocument(dayCount: number): Item {
  return buildDocument({ title: `${dayCount}`, expiryDate: addUtcDays(TODAY, dayCount) });
}

/** Adds five newer items, so that `items` are found by their dates alone. */
async function readHomeWithOlderItems(items: Item[]): Promise<HomeSummary> {
  const newerItems = Array.from({ length: 5 }, () =>
    buildDocument({ createdAt: '2027-01-10T10:00:00.000Z' }),
  );
  const vault = await createTestVault({ items: [...items, ...newerItems] });
  return readHome(vault, getAttentionWindow(TODAY));
}

describe('readHome', () => {
  it.each(TIME_ZONES)(
    'lists from 90 days past to 60 days ahead by date, in %s',
    async (timeZone) => {
      setTimeZone(timeZone);

      const { needsAttention } = await readHomeWithOlderItems(
        [61, 60, -91, 0, -90, -1].map(buildExpiringDocument),
      );

      expect(needsAttention.map(({ item }) => item.title)).toEqual(['-90', '-1', '0', '60']);
    },
  );

  it.each([
    [
      'endDate',
      'an old renewalDate',
      { renewalDate: addUtcDays(TODAY, -200), endDate: '2027-01-31' },
    ],
    ['renewalDate', 'a due endDate', { renewalDate: '2027-01-20', endDate: '2027-01-31' }],
    [
      'noticeDeadline',
      'a distant endDate',
      { endDate: '2027-04-30', noticePeriod: { count: 3, unit: 'month' } },
    ],
  ] as const)('lists a contract once, by its %s, despite %s', async (dateField, _, terms) => {
    const { needsAttention } = await readHomeWithOlderItems([buildContract(terms)]);
    expect(needsAttention).toMatchObject([{ keyDate: { dateField } }]);
  });

  it('does not list a contract for a passed notice deadline', async () => {
    const contract = buildContract({
      endDate: '2027-03-31',
      noticePeriod: { count: 3, unit: 'month' },
    });
    expect((await readHomeWithOlderItems([contract])).needsAttention).toEqual([]);
  });

  it('names the first date after the window as next up', async () => {
    const { nextUp } = await readHomeWithOlderItems(
      [300, 61, -200, 100].map(buildExpiringDocument),
    );
    expect(nextUp?.item.title).toBe('61');
  });

  it('lists the last 5 items as recently added, however long ago they expired', async () => {
    const items = [3, 1, 6, 2, 5, 4].map((day) =>
      buildDocument({
        title: `${day}`,
        expiryDate: '2020-01-01',
        createdAt: `2027-01-0${day}T10:00:00.000Z`,
      }),
    );

    const { recentlyAdded } = await readHome(
      await createTestVault({ items }),
      getAttentionWindow(TODAY),
    );

    expect(recentlyAdded.map(({ title }) => title)).toEqual(['6', '5', '4', '3', '2']);
  });

  it('drops an item whose date was moved out of the window', async () => {
    const passport = buildDocument({ expiryDate: TODAY });
    const vault = await createTestVault({ items: [passport] });

    await saveItem(vault, { ...passport, expiryDate: '2037-01-11' });

    expect((await readHome(vault, getAttentionWindow(TODAY))).needsAttention).toEqual([]);
  });
});

describe('readLibrary', () => {
  it.each([
    ['de-DE', ['Ärzte', 'Auto', 'Șa', 'Sz', 'TV 2', 'tv 10']],
    ['ro-RO', ['Ärzte', 'Auto', 'Sz', 'Șa', 'TV 2', 'tv 10']],
  ])('sorts by title in the order of %s', async (languageTag, expectedTitles) => {
    const items = ['tv 10', 'Sz', 'Auto', 'TV 2', 'Șa', 'Ärzte'].map((title) =>
      buildProduct({ title }),
    );

    const entries = await readLibrary(await createTestVault({ items }), languageTag);

    expect(entries.map(({ item }) => item.title)).toEqual(expectedTitles);
  });

  it('makes an item searchable by its current text only', async () => {
    const contract = buildContract({ provider: 'Southwind' });
    const vault = await createTestVault({ items: [contract] });
    await saveItem(vault, { ...contract, provider: 'Northwind Energy' });

    const entries = await readLibrary(vault, 'en-GB');

    expect(searchEntries(entries, 'northwind', null)).toHaveLength(1);
    expect(searchEntries(entries, 'southwind', null)).toHaveLength(0);
  });
});

it('rejects a failed read instead of returning an empty list', async () => {
  const vault = await createTestVault();
  failStatements(vault.services, /SELECT/);

  await expect(readHome(vault, getAttentionWindow(TODAY))).rejects.toThrow(DATABASE_ERROR_MESSAGE);
  await expect(readLibrary(vault, 'en-GB')).rejects.toThrow(DATABASE_ERROR_MESSAGE);
});
