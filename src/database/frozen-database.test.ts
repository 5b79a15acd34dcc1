import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { createTestServices, type TestServices } from '../../test/test-services';
import { getAttentionWindow } from '../domain/key-dates';
import { buildSearchText } from '../domain/search';
import { openVault } from '../operations/open-vault';
import { readHome } from '../operations/read-lists';
import type { Vault } from '../operations/vault';

import { listAllAttachments } from './attachments';
import { listDraftAttachments, listDrafts } from './drafts';
import { listItems, listSearchEntries } from './items';
import { listReminders } from './reminders';
import { readSettings } from './settings';

/** Written by release 1.0.0. Never regenerate it: every later release must open this file. */
const FIXTURE_PATH = join(__dirname, '../../test/fixtures/database-v1.sqlite');

const PRODUCT = buildProduct({
  id: '00000000-0000-4000-8000-000000000001',
  title: 'Mașină de spălat',
  notes: 'Line 1\nLine 2',
  price: '649.00',
  currency: 'EUR',
  store: 'Müller',
  brand: 'Bosch',
  model: 'Serie 6',
  serialNumber: '004417',
  reminderOffsets: { warrantyEnd: [30, 7] },
});
const PASSPORT = buildDocument({
  id: '00000000-0000-4000-8000-000000000002',
  documentNumber: 'B 123 ABC',
  issuer: 'Stadt Köln',
  issueDate: '2017-04-16',
  expiryDate: '2027-04-15',
  reminderOffsets: { expiryDate: [7] },
});
const CONTRACT = buildContract({
  id: '00000000-0000-4000-8000-000000000003',
  provider: 'Northwind Energy',
  contractNumber: 'NE-2025/17',
  endDate: '2027-12-31',
  renewalDate: '2028-01-01',
  noticePeriod: { count: 3, unit: 'month' },
  billingFrequency: 'monthly',
  amount: '29.90',
  currency: 'RON',
  reminderOffsets: { noticeDeadline: [30] },
});
const ITEMS = [PRODUCT, PASSPORT, CONTRACT];
const DRAFT_ITEM_ID = '00000000-0000-4000-8000-000000000004';

let services: TestServices;
let vault: Vault;

beforeAll(async () => {
  services = createTestServices({ databaseBytes: new Uint8Array(readFileSync(FIXTURE_PATH)) });
  vault = await openVault(services);
});

afterAll(() => services.dispose());

it('passes the integrity and foreign key checks', () => {
  const { inspectRows } = services.databaseFile;
  expect(inspectRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(inspectRows('PRAGMA foreign_key_check')).toEqual([]);
});

it('migrates to the schema of a new database', async () => {
  const newServices = createTestServices();
  await openVault(newServices);
  const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const expectedSchema = newServices.databaseFile.inspectRows(schemaQuery);
  newServices.dispose();

  expect(services.databaseFile.inspectRows(schemaQuery)).toEqual(expectedSchema);
});

it('has every field of its items', async () => {
  expect(await vault.database.read(listItems)).toEqual(ITEMS);
});

it('has the search text that this release would store', async () => {
  const entries = await vault.database.read(listSearchEntries);
  expect(entries.map(({ searchText }) => searchText).sort()).toEqual(
    ITEMS.map(buildSearchText).sort(),
  );
});

it('finds the item that needs attention', async () => {
  const { needsAttention } = await readHome(vault, getAttentionWindow('2027-01-22'));
  expect(needsAttention.map(({ item }) => item.id)).toEqual([PRODUCT.id]);
});

it('has its attachments', async () => {
  expect(await vault.database.read(listAllAttachments)).toMatchObject([
    { itemId: PRODUCT.id, kind: 'image', fileName: 'Receipt.jpg', pageCount: 1 },
    { itemId: PRODUCT.id, kind: 'pdf', fileName: 'Poliță RCA #1.pdf', pageCount: 3 },
  ]);
});

it('has its reminders in all three states', async () => {
  const itemIds = ITEMS.map(({ id }) => id);
  const reminders = await vault.database.read((database) => listReminders(database, itemIds));

  expect(reminders.map(({ dateField, fireAt, state }) => [dateField, fireAt, state])).toEqual([
    ['warrantyEnd', '2027-01-21T17:00:00.000Z', 'fired'],
    ['warrantyEnd', '2027-02-13T17:00:00.000Z', 'scheduled'],
    ['expiryDate', '2027-02-14T17:00:00.000Z', 'cancelled'],
    ['expiryDate', '2027-04-08T16:00:00.000Z', 'scheduled'],
    ['noticeDeadline', '2027-08-31T16:00:00.000Z', 'scheduled'],
  ]);
});

it('has its draft with its file', async () => {
  expect(await vault.database.read(listDrafts)).toMatchObject([
    { itemId: DRAFT_ITEM_ID, type: 'document', formValues: { title: 'Unsaved permit' } },
  ]);
  expect(
    await vault.database.read((database) => listDraftAttachments(database, DRAFT_ITEM_ID)),
  ).toMatchObject([{ fileName: 'Permit.pdf' }]);
});

it('has its settings', async () => {
  expect(await vault.database.read(readSettings)).toMatchObject({
    language: 'ro',
    defaultOffsets: [30, 7],
    reminderHour: 18,
    onboardingDone: true,
    premiumActive: true,
    premiumExpiresAt: '2028-01-11T07:00:00.000Z',
    appLockEnabled: true,
    lastBackupAt: '2027-01-02T10:00:00.000Z',
    firstChangeSinceBackupAt: '2027-01-11T07:00:00.000Z',
    backupCardDismissedAt: '2027-01-03T10:00:00.000Z',
  });
});
