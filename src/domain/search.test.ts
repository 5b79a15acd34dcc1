import * as fc from 'fast-check';

import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { assertProperty, textArbitrary } from '../../test/properties';

import type { Item, ItemType } from './item';
import { buildSearchText, normalizeSearchText, searchEntries } from './search';

function isMatch(item: Item, query: string, type: ItemType | null = null): boolean {
  return searchEntries([{ item, searchText: buildSearchText(item) }], query, type).length === 1;
}

it.each([
  ['title', buildProduct({ title: 'Northwind' })],
  ['brand', buildProduct({ brand: 'Northwind' })],
  ['model', buildProduct({ model: 'Northwind' })],
  ['store', buildProduct({ store: 'Northwind' })],
  ['serialNumber', buildProduct({ serialNumber: 'Northwind' })],
  ['issuer', buildDocument({ issuer: 'Northwind' })],
  ['documentNumber', buildDocument({ documentNumber: 'Northwind' })],
  ['provider', buildContract({ provider: 'Northwind' })],
  ['contractNumber', buildContract({ contractNumber: 'Northwind' })],
])('matches a substring of %s', (_, item) => {
  expect(isMatch(item, 'thwin')).toBe(true);
});

it('does not search the notes', () => {
  expect(isMatch(buildProduct({ notes: 'Northwind' }), 'northwind')).toBe(false);
});

it.each([
  ['masina', 'Mașină'],
  ['ma\u015fină', 'Mașină'],
  ['MAȘINĂ', 'masina'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['muller', 'Müller'],
  ['müller', 'Mu\u0308ller'],
  ["driver's", 'Driver’s licence'],
])('matches "%s" with "%s"', (query, title) => {
  expect(isMatch(buildDocument({ title }), query)).toBe(true);
});

it.each(['B 123 ABC', 'B-123-ABC', 'B.123/ABC'])(
  'matches "b123abc" with the number "%s"',
  (documentNumber) => {
    expect(isMatch(buildDocument({ documentNumber }), 'b123abc')).toBe(true);
  },
);

it.each([
  ['bosch washing', true],
  ['  washing   bosch ', true],
  ['bosch dryer', false],
  ['machinebosch', false],
  ['', true],
])('needs every word of "%s" within one field each: %s', (query, expected) => {
  expect(isMatch(buildProduct({ brand: 'Bosch' }), query)).toBe(expected);
});

it.each([...`%_'"[]().*\\`])('treats %s as an ordinary character', (character) => {
  expect(isMatch(buildProduct({ title: `a${character}b` }), `a${character}b`)).toBe(true);
  expect(isMatch(buildProduct({ title: 'axb ab' }), `a${character}b`)).toBe(false);
});

it.each([
  ['product', true],
  ['contract', false],
] as const)('filters a product by the type %s: %s', (type, expected) => {
  expect(isMatch(buildProduct(), 'washing', type)).toBe(expected);
});

it('finds an item by any part of its title', () => {
  assertProperty(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, query, suffix) => {
      expect(isMatch(buildProduct({ title: `${prefix}${query}${suffix}` }), query)).toBe(true);
    }),
  );
});

it('finds a title in the three languages whatever its case and Unicode form', () => {
  const titleArbitrary = fc.string({ unit: fc.constantFrom(...'aăâäiîoösșßtțuü 1') });
  assertProperty(
    fc.property(titleArbitrary, (title) => {
      expect(isMatch(buildProduct({ title }), title.toUpperCase().normalize('NFD'))).toBe(true);
    }),
  );
});

it('leaves normalized text unchanged', () => {
  assertProperty(
    fc.property(textArbitrary.map(normalizeSearchText), (text) => {
      expect(normalizeSearchText(text)).toBe(text);
    }),
  );
});
