import { listHomeItems, listSearchEntries } from '../database/items';
import { summarizeHome, type HomeSummary } from '../domain/home-summary';
import type { AttentionWindow } from '../domain/key-dates';
import { sortNearlySorted } from '../domain/nearly-sorted';
import type { SearchEntry } from '../domain/search';

import type { Vault } from './vault';

export async function readHome({ database }: Vault, window: AttentionWindow): Promise<HomeSummary> {
  const items = await database.read((connection) => listHomeItems(connection, window));
  return summarizeHome(items, window);
}

/** Lists every item by title, in the alphabetical order of `languageTag`. */
export async function readLibrary(
  { database }: Vault,
  languageTag: string,
): Promise<SearchEntry[]> {
  const entries = await database.read(listSearchEntries);
  const collator = new Intl.Collator(languageTag, { numeric: true });
  // Each comparison is a native call on Hermes, and `entries` are close to this order already.
  return sortNearlySorted(entries, (first, second) =>
    collator.compare(first.item.title, second.item.title),
  );
}
