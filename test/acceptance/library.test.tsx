import { screen } from '@testing-library/react-native';

import type { Item } from '../../src/domain/item';
import { buildContract, buildDocument, buildProduct } from '../builders';
import { listRenderedNames, listTexts } from '../inspect-app';
import { openItem, openNewItem, openTab, press, renderApp, typeText } from '../render-app';
import { failStatements, ITEM_READ_STATEMENTS, repairDatabase } from '../statement-faults';

const ITEMS = [
  buildProduct({ brand: 'Bosch', model: 'Serie 6', store: 'Müller', serialNumber: 'WAU-004417' }),
  buildDocument({ title: 'Mașină', documentNumber: 'B 123 ABC', issuer: 'Amt Hauptstraße' }),
  buildContract({ provider: 'Northwind Energy', contractNumber: 'NW-55', notes: 'Meter' }),
];

async function renderLibrary(items: Item[] = ITEMS): Promise<void> {
  await renderApp({ items });
  await openTab('Library');
}

function listTitles(items: Item[] = ITEMS): string[] {
  return listTexts().filter((text) => items.some(({ title }) => title === text));
}

test('lists every item by title, in alphabetical order', async () => {
  const items = ['Zelt', 'auto', 'Öfen', 'Pass'].map((title) => buildDocument({ title }));

  await renderLibrary(items);

  expect(listTitles(items)).toEqual(['auto', 'Öfen', 'Pass', 'Zelt']);
  expect(screen.getByText('4 items')).toBeVisible();
});

test('marks an item that expired long ago', async () => {
  await renderLibrary([buildDocument({ expiryDate: '2020-01-01' })]);

  expect(screen.getByText('Expired')).toBeVisible();
});

test('shows an item added from its empty state', async () => {
  await renderLibrary([]);
  expect(screen.getByText('Your library is empty')).toBeVisible();

  await openNewItem('Document');
  await typeText('Title', 'Permit');
  await press('Save');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Permit' })).toBeVisible();
});

test('shows an error with Try again, not an empty list, when the read fails', async () => {
  const services = await renderApp({ items: ITEMS });
  failStatements(services, ITEM_READ_STATEMENTS);
  await openTab('Library');
  expect(screen.getByText('This didn’t load')).toBeVisible();

  repairDatabase(services);
  await press('Try again');

  expect(listTitles()).toHaveLength(3);
});

test.each([
  ['Products', 'Washing machine'],
  ['Documents', 'Mașină'],
  ['Contracts', 'Electricity'],
])('narrows the list to %s', async (filter, expectedTitle) => {
  await renderLibrary();

  await press(filter, 'radio');

  expect(listTitles()).toEqual([expectedTitle]);
});

describe('search', () => {
  test.each([
    ['provider', 'northwind', 'Electricity'],
    ['title, without accents', 'MASINA', 'Mașină'],
    ['brand and model', 'serie bosch', 'Washing machine'],
    ['store', 'muller', 'Washing machine'],
    ['issuer', 'strasse', 'Mașină'],
    ['serial number', '004417', 'Washing machine'],
    ['document number, without separators', 'b123abc', 'Mașină'],
    ['contract number', 'nw-55', 'Electricity'],
  ])('finds an item by its %s', async (_, searchText, expectedTitle) => {
    await renderLibrary();

    await typeText('Search', searchText);

    expect(listTitles()).toEqual([expectedTitle]);
    expect(screen.getByText('1 of 3 items')).toBeVisible();
  });

  test.each(['%', 'meter', 'bosch northwind'])('has no matches for "%s"', async (searchText) => {
    await renderLibrary();

    await typeText('Search', searchText);

    expect(screen.getByText('No matches')).toBeVisible();
  });

  test('is reset together with the filter by Clear', async () => {
    await renderLibrary();
    await press('Products', 'radio');
    await typeText('Search', 'northwind');

    await press('Clear');

    expect(listTitles()).toHaveLength(3);
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });

  test('and the filter are still set after going back from an item', async () => {
    await renderLibrary();
    await press('Contracts', 'radio');
    await typeText('Search', 'north');

    await openItem('Electricity');
    await press('Back');

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('north');
    expect(screen.getByRole('radio', { name: 'Contracts' })).toBeChecked();
  });

  test('renders neither the rows that stay nor the filter chips', async () => {
    const titles = ['Card A', 'Card B', 'Card C', 'Visa'];
    await renderLibrary(titles.map((title) => buildDocument({ title })));

    const renderedNames = await listRenderedNames(
      ['Card A', 'Card B', 'Card C', 'Products'],
      screen.getByText,
      () => typeText('Search', 'card'),
    );

    expect(screen.getByText('3 of 4 items')).toBeVisible();
    expect(renderedNames).toEqual([]);
  });

  test('runs no statement', async () => {
    const { databaseFile } = await renderApp({ items: ITEMS });
    await openTab('Library');
    databaseFile.statementCount = 0;

    await typeText('Search', 'north');

    expect(databaseFile.statementCount).toBe(0);
  });
});
