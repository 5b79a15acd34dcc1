import { readVaultState, restoreBytes } from '../../../test/backup-steps';
import { readFixture } from '../../../test/node/backup-reference';
import { createTestVault } from '../../../test/test-vault';

// Owners keep files like these for years. Never regenerate a fixture: add one.

async function restoreFixture(name: Parameters<typeof readFixture>[0]) {
  const vault = await createTestVault();
  await restoreBytes(vault, readFixture(name));
  const state = await readVaultState(vault);
  state.items.sort((first, second) => first.title.localeCompare(second.title));
  return state;
}

test('restores the frozen version 1 backup', async () => {
  const { items, attachments, preferences, reminders } = await restoreFixture('backup-v1');

  expect(items).toMatchObject([
    {
      type: 'contract',
      title: 'Electricity',
      provider: 'Northwind Energy',
      contractNumber: 'NW 12 345',
      startDate: '2025-01-01',
      endDate: '2029-12-31',
      renewalDate: '2028-01-01',
      billingFrequency: 'monthly',
      amount: '84.50',
      currency: 'RON',
    },
    {
      type: 'product',
      title: 'Mașină de spălat',
      notes: 'Line one\n"Line two"',
      purchaseDate: '2026-01-31',
      warrantyMonths: 25,
      price: '649.00',
      currency: 'EUR',
      store: 'Contoso Store',
      brand: 'Contoso',
      model: 'W6',
      serialNumber: '004417',
    },
    {
      type: 'document',
      title: 'Passport',
      docKind: 'passport',
      documentNumber: 'X0000000',
      issuer: 'Stadt Müllheim',
      issueDate: '2023-03-15',
      expiryDate: '2033-03-14',
    },
  ]);
  expect(attachments).toMatchObject([
    {
      fileName: 'Label.jpg',
      kind: 'image',
      sha256: 'ab53a6df82f356200a03afcdec559ef45eec216eb410fb22acc641465c64900a',
    },
    {
      fileName: 'Poliță #1.pdf',
      pageCount: 3,
      sha256: '4d2118ea74ea905d1053237a178a1990cd9fef66b5073babbed7030b2f99fb19',
    },
  ]);
  expect(preferences).toEqual({ language: 'system', defaultOffsets: [30, 7], reminderHour: 18 });
  expect(reminders).toHaveLength(6);
});

test('restores the frozen backup with notice periods', async () => {
  const { items, reminders } = await restoreFixture('backup-v1-notice-periods');

  expect(items).toMatchObject([
    { noticePeriod: { count: 3, unit: 'month' } },
    { noticePeriod: { count: 6, unit: 'week' } },
    { noticePeriod: { count: 14, unit: 'day' } },
  ]);
  expect(reminders.map((text) => text.split(' ').slice(1, 4).join(' ')).sort()).toEqual([
    'noticeDeadline 2027-06-16 7',
    'noticeDeadline 2027-09-30 30',
    'noticeDeadline 2027-09-30 60',
    'noticeDeadline 2027-09-30 7',
    'noticeDeadline 2027-11-19 30',
  ]);
});

test('restores a backup that another implementation wrote', async () => {
  const { items, attachments, reminders } = await restoreFixture('three-items');

  expect(items.map(({ title }) => title)).toEqual(['Electricity', 'Mașină de spălat', 'Passport']);
  expect(attachments).toMatchObject([
    { kind: 'pdf', pageCount: 3, sizeBytes: 1859 },
    { kind: 'image', sizeBytes: 2474 },
  ]);
  expect(reminders).toHaveLength(6);
});
