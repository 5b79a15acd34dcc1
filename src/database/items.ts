import { RECENT_ITEM_COUNT } from '../domain/home-summary';
import { DETAIL_FIELDS, ITEM_TYPES, type Item, type ItemType } from '../domain/item';
import { listLifetimeKeyDates, type AttentionWindow } from '../domain/key-dates';
import { buildSearchText, type SearchEntry } from '../domain/search';
import type { Database, SqlValue } from '../services/database';

import { JSON_LIST, upsertRows, type Table } from './sql';

const BASE_COLUMNS = ['id', 'type', 'title', 'notes', 'reminderOffsets', 'createdAt', 'updatedAt'];
const ITEMS: Table = { name: 'items', columns: [...BASE_COLUMNS, 'searchText'] };
/** Derived from the details, so that Home finds its items by an index. */
const KEY_DATES: Table = { name: 'keyDates', columns: ['itemId', 'dateField', 'date'] };

function getDetailsTable(type: ItemType): Table {
  return { name: `${type}Details`, columns: ['itemId', ...DETAIL_FIELDS[type]] };
}

type ItemRow = Record<string, SqlValue>;

/** Rows were validated when they were written, so only the JSON columns need converting. */
function toItem(row: ItemRow): Item {
  row.reminderOffsets = JSON.parse(row.reminderOffsets as string);
  if (row.noticePeriod) row.noticePeriod = JSON.parse(row.noticePeriod as string);
  return row as unknown as Item;
}

async function selectItems(
  database: Database,
  condition: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const itemsByType: Item[][] = [];
  for (const type of ITEM_TYPES) {
    const rows = await database.queryRows<ItemRow>(
      `SELECT ${[...BASE_COLUMNS, ...DETAIL_FIELDS[type]].join(', ')}
       FROM ${type}Details JOIN items ON id = itemId WHERE ${condition}`,
      parameters,
    );
    itemsByType.push(rows.map(toItem));
  }
  return itemsByType.flat();
}

export function listItems(database: Database): Promise<Item[]> {
  return selectItems(database, 'TRUE', []);
}

export async function findItem(database: Database, itemId: string): Promise<Item | null> {
  const [item] = await selectItems(database, 'itemId = ?', [itemId]);
  return item ?? null;
}

function indexById(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the items that `itemIds` name, in that order. */
async function listItemsByIds(database: Database, itemIds: string[]): Promise<Item[]> {
  const items = await selectItems(database, `itemId IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
  const itemsById = indexById(items);
  return itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
}

/** Lists, newest first, the items dated within `window`, the next dated one, and the newest. */
export async function listHomeItems(database: Database, window: AttentionWindow): Promise<Item[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM items
     WHERE id IN (SELECT itemId FROM keyDates WHERE date BETWEEN ? AND ?)
        OR id IN (SELECT itemId FROM keyDates WHERE date > ? ORDER BY date LIMIT 1)
        OR rowid IN (SELECT rowid FROM items ORDER BY createdAt DESC, rowid DESC LIMIT ?)
     ORDER BY +createdAt DESC, rowid DESC`,
    [window.firstDate, window.lastDate, window.lastDate, RECENT_ITEM_COUNT],
  );
  return listItemsByIds(
    database,
    rows.map(({ id }) => id),
  );
}

/** Lists every item by `searchText`, which starts with the folded title. */
export async function listSearchEntries(database: Database): Promise<SearchEntry[]> {
  const rows = await database.queryRows<{ id: string; searchText: string }>(
    'SELECT id, searchText FROM items ORDER BY searchText',
  );
  const itemsById = indexById(await listItems(database));
  return rows.flatMap(({ id, searchText }) => {
    const item = itemsById.get(id);
    return item ? { item, searchText } : [];
  });
}

export async function listItemIds(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>('SELECT id FROM items');
  return rows.map(({ id }) => id);
}

export async function countItems(database: Database): Promise<number> {
  const [row] = await database.queryRows<{ itemCount: number }>(
    'SELECT count(*) AS itemCount FROM items',
  );
  return row?.itemCount ?? 0;
}

/** Inserts or replaces `items`. The attachments and reminders of a replaced item stay. */
export async function upsertItems(database: Database, items: Item[]): Promise<void> {
  const itemIds = JSON.stringify(items.map(({ id }) => id));
  const replaceRows = async (table: Table, rows: object[]): Promise<void> => {
    await database.run(`DELETE FROM ${table.name} WHERE itemId IN ${JSON_LIST}`, [itemIds]);
    await upsertRows(database, table, rows);
  };

  await upsertRows(
    database,
    ITEMS,
    items.map((item) => ({ ...item, searchText: buildSearchText(item) })),
  );
  for (const type of ITEM_TYPES) {
    await replaceRows(
      getDetailsTable(type),
      items.filter((item) => item.type === type).map((item) => ({ ...item, itemId: item.id })),
    );
  }
  await replaceRows(
    KEY_DATES,
    items.flatMap((item) =>
      listLifetimeKeyDates(item).map((keyDate) => ({ ...keyDate, itemId: item.id })),
    ),
  );
}

/** Cascades to details, key dates, attachments and reminders. */
export function deleteItems(database: Database, itemIds: string[]): Promise<void> {
  return database.run(`DELETE FROM items WHERE id IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
}
