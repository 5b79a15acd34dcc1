import { addDraftFiles, saveWithFiles } from '../../test/attach-files';
import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import {
  readStoredAttachments,
  readStoredItem,
  readStoredSettings,
} from '../../test/inspect-vault';
import { generatePdf } from '../../test/node/generated-files';
import { addUtcDays } from '../../test/properties';
import {
  DATABASE_ERROR_MESSAGE,
  failStatements,
  repairDatabase,
} from '../../test/statement-faults';
import { createTestVault, type TestVault } from '../../test/test-vault';
import { listDrafts } from '../database/drafts';
import { countItems } from '../database/items';
import type { Item } from '../domain/item';

import { FreeLimitError, saveItem } from './save-item';
import { syncReminders } from './sync-reminders';
import { writeItems } from './write-items';

function buildProducts(itemCount: number): Item[] {
  return Array.from({ length: itemCount }, () => buildProduct());
}

async function buildPdfs(...names: string[]) {
  const bytes = await generatePdf();
  return { pdfs: names.map((name) => ({ name, bytes })) };
}

async function listFileNames(vault: TestVault): Promise<string[]> {
  return (await readStoredAttachments(vault)).map(({ fileName }) => fileName);
}

it.each([
  buildProduct({ price: '999999999999.99', currency: 'EUR', serialNumber: '004417' }),
  buildDocument({ issuer: "O'Brien; --", issueDate: '2020-01-01', notes: 'Line 1\nLine 2 ' }),
  buildContract({ noticePeriod: { count: 3, unit: 'month' }, amount: '29.90', currency: 'RON' }),
])('stores a $type exactly', async (item) => {
  const vault = await createTestVault();

  await saveItem(vault, item);

  expect(await readStoredItem(vault, item.id)).toEqual(item);
});

it('writes nothing for an endDate before startDate', async () => {
  const vault = await createTestVault();

  await expect(saveItem(vault, buildContract({ endDate: '2024-12-31' }))).rejects.toThrow(
    'endBeforeStart',
  );

  expect(await vault.database.read(countItems)).toBe(0);
});

it('saves once on a double tap, even into the last free slot', async () => {
  const vault = await createTestVault({ items: buildProducts(4) });
  const item = buildProduct({ reminderOffsets: { warrantyEnd: [7] } });
  await addDraftFiles(vault, item, await buildPdfs('Receipt.pdf'));

  await Promise.all([saveItem(vault, item), saveItem(vault, item)]);

  expect(await vault.database.read(countItems)).toBe(5);
  expect(await listFileNames(vault)).toEqual(['Receipt.pdf']);
  expect(vault.services.scheduler.getPending()).toHaveLength(1);
});

it('records the time of the first change that is in no backup', async () => {
  const vault = await createTestVault({ now: '2027-01-11T07:00:00.000Z', items: buildProducts(1) });
  vault.services.clock.setNow('2027-01-20T07:00:00.000Z');

  await saveItem(vault, buildProduct());

  expect((await readStoredSettings(vault)).firstChangeSinceBackupAt).toBe(
    '2027-01-11T07:00:00.000Z',
  );
});

describe('attachments', () => {
  const item = buildProduct();

  it('attaches the files of the draft in order, and deletes the draft', async () => {
    const vault = await createTestVault();

    await saveWithFiles(vault, item, await buildPdfs('B.pdf', 'A.pdf'));

    expect(await listFileNames(vault)).toEqual(['B.pdf', 'A.pdf']);
    expect(await vault.database.read(listDrafts)).toEqual([]);
  });

  it('deletes the row and the file of a removed attachment', async () => {
    const vault = await createTestVault();
    const [removed, kept] = await saveWithFiles(vault, item, await buildPdfs('A.pdf', 'B.pdf'));

    await saveItem(vault, item, [removed!.id]);

    expect(await readStoredAttachments(vault)).toEqual([kept]);
    expect(vault.services.files.listDocumentPaths()).toEqual([kept!.relativePath]);
  });

  it('does not remove an attachment of another item', async () => {
    const vault = await createTestVault();
    const [attachment] = await saveWithFiles(vault, item, await buildPdfs('A.pdf'));

    await saveItem(vault, buildDocument(), [attachment!.id]);

    expect(await readStoredAttachments(vault)).toEqual([attachment]);
  });

  it('keeps the draft and its files for a retry when the save fails', async () => {
    const vault = await createTestVault();
    await addDraftFiles(vault, item, await buildPdfs('Receipt.pdf'));
    failStatements(vault.services, /^COMMIT/);
    await expect(saveItem(vault, item)).rejects.toThrow(DATABASE_ERROR_MESSAGE);
    repairDatabase(vault.services);

    await saveItem(vault, item);

    expect(await listFileNames(vault)).toEqual(['Receipt.pdf']);
    expect(vault.services.files.listDocumentPaths()).toHaveLength(1);
  });
});

describe('the free limit', () => {
  it('refuses a sixth item', async () => {
    const vault = await createTestVault({ items: buildProducts(5) });
    await expect(saveItem(vault, buildDocument())).rejects.toThrow(FreeLimitError);
  });

  it('lets only one of two concurrent saves take the last slot', async () => {
    const vault = await createTestVault({ items: buildProducts(4) });

    await Promise.allSettled([saveItem(vault, buildDocument()), saveItem(vault, buildDocument())]);

    expect(await vault.database.read(countItems)).toBe(5);
  });

  it('lets an item be edited above the limit', async () => {
    const item = buildDocument();
    const vault = await createTestVault({ items: [item, ...buildProducts(7)] });

    await saveItem(vault, { ...item, title: 'Edited' });

    expect((await readStoredItem(vault, item.id))?.title).toBe('Edited');
  });

  it('does not apply with Premium', async () => {
    const vault = await createTestVault({
      items: buildProducts(5),
      settings: { premiumActive: true },
    });

    await saveItem(vault, buildDocument());

    expect(await vault.database.read(countItems)).toBe(6);
  });
});

it('makes as many statements and scheduler calls with 2,000 items as with 100', async () => {
  async function countSaveCalls(itemCount: number) {
    const vault = await createTestVault({ settings: { premiumActive: true } });
    const { databaseFile, scheduler } = vault.services;
    const buildExpiringDocument = (expiryDate: string) =>
      buildDocument({ expiryDate, reminderOffsets: { expiryDate: [60, 30, 7] } });
    const items = Array.from({ length: itemCount }, (_, index) =>
      buildExpiringDocument(addUtcDays('2028-01-01', index)),
    );
    await vault.database.write((transaction) => writeItems(vault, transaction, items));
    await syncReminders(vault);
    databaseFile.statementCount = 0;
    scheduler.calls = [];

    await saveItem(vault, buildExpiringDocument('2027-06-01'));

    return {
      statementCount: databaseFile.statementCount,
      schedulerCallCount: scheduler.calls.length,
    };
  }

  expect(await countSaveCalls(2000)).toEqual(await countSaveCalls(100));
});
