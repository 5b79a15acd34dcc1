import type { Item, ItemType } from './item';

/** Characters that Unicode decomposition leaves alone, and the quotes that iOS keyboards curl. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_SEPARATOR_PATTERN = /[\s./_\-\u2010-\u2015]/g;

export interface SearchEntry {
  item: Item;
  searchText: string;
}

/** Folds case and accents. The result is stored, so a change here needs a migration. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}

function listNumberForms(number: string): string[] {
  return [number, number.replace(NUMBER_SEPARATOR_PATTERN, '')];
}

function listSearchableDetails(item: Item): string[] {
  switch (item.type) {
    case 'product':
      return [item.brand, item.model, item.store, ...listNumberForms(item.serialNumber)];
    case 'document':
      return [item.issuer, ...listNumberForms(item.documentNumber)];
    case 'contract':
      return [item.provider, ...listNumberForms(item.contractNumber)];
  }
}

/** Fields are joined by whitespace, so that a query word cannot span two of them. */
export function buildSearchText(item: Item): string {
  return normalizeSearchText([item.title, ...listSearchableDetails(item)].join('\n'));
}

/** Keeps the entries of `type` (null for all) that contain every word of `query`. */
export function searchEntries(
  entries: SearchEntry[],
  query: string,
  type: ItemType | null,
): SearchEntry[] {
  const words: string[] = normalizeSearchText(query).match(/\S+/g) ?? [];
  let matches = entries;
  // The longest word tends to leave the fewest entries for the others to scan.
  for (const word of words.sort((first, second) => second.length - first.length)) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  return type === null ? matches : matches.filter(({ item }) => item.type === type);
}
