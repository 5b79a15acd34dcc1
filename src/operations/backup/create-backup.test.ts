import { randomBytes } from 'node:crypto';

import { createBackupBytes, stageBytes, storeAttachment } from '../../../test/backup-steps';
import { buildContract, buildProduct } from '../../../test/builders';
import { BACKUP_PASSWORD, decryptBody } from '../../../test/node/backup-reference';
import { createTestVault } from '../../../test/test-vault';
import { readSettings } from '../../database/settings';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';
import { StorageFullError } from '../../services/file-store';
import { saveItem } from '../save-item';

import { createBackup } from './create-backup';
import { saveBackup } from './save-backup';
import type { BackupProgress } from './write-body';

const MEGABYTE = 1024 * 1024;

async function createVaultWithFile(bytes: Uint8Array = randomBytes(5000)) {
  const item = buildProduct({ purchaseDate: '2025-01-31', warrantyMonths: 13 });
  const vault = await createTestVault({ items: [item] });
  return { vault, item, attachment: await storeAttachment(vault, item.id, bytes) };
}

describe('createBackup', () => {
  test('writes a file that plain node:crypto and JSON.parse open', async () => {
    const fileBytes = randomBytes(5000);
    const { vault, item, attachment } = await createVaultWithFile(fileBytes);

    const bytes = await createBackupBytes(vault);

    expect(Buffer.from(bytes.subarray(0, 9)).toString()).toBe('VAULTBK1\x01');
    expect(decryptBody(bytes)).toMatchObject({
      createdAt: '2027-01-11T07:00:00.000Z',
      items: [{ id: item.id, type: 'product', title: 'Washing machine' }],
      details: [{ itemId: item.id, purchaseDate: '2025-01-31', warrantyEnd: '2026-02-28' }],
      attachments: [{ meta: attachment, dataBase64: fileBytes.toString('base64') }],
    });
  });

  test('writes only language, defaultOffsets and reminderHour of the settings', async () => {
    const vault = await createTestVault({ settings: { premiumActive: true, language: 'de' } });

    expect(decryptBody(await createBackupBytes(vault)).settings).toEqual({
      language: 'de',
      defaultOffsets: [60, 30, 7],
      reminderHour: 9,
    });
  });

  test('uses a new salt and IV for each backup', async () => {
    const vault = await createTestVault();

    const [first, second] = [await createBackupBytes(vault), await createBackupBytes(vault)];

    expect(first.slice(9, 25)).not.toEqual(second.slice(9, 25));
    expect(first.slice(25, 37)).not.toEqual(second.slice(25, 37));
  });

  test('names a missing file and backs up the rest', async () => {
    const { vault, item, attachment } = await createVaultWithFile();
    await storeAttachment(vault, item.id, randomBytes(10), 'Manual.pdf');
    const { files } = vault.services;
    await files.delete(files.getDocumentUri(attachment.relativePath));

    const backup = await createBackup(vault, BACKUP_PASSWORD);

    expect(backup.missingFiles).toEqual([{ fileName: 'Receipt.pdf', itemTitle: item.title }]);
    expect(decryptBody(await files.readBytes(backup.uri)).attachments).toMatchObject([
      { meta: { fileName: 'Manual.pdf' } },
    ]);
  });

  test('reports progress that rises to the total', async () => {
    const { vault } = await createVaultWithFile();
    const reports: BackupProgress[] = [];

    await createBackup(vault, BACKUP_PASSWORD, {
      chunkBytes: 1000,
      onProgress: (progress) => reports.push(progress),
    });

    const byteCounts = reports.map(({ finishedBytes }) => finishedBytes);
    expect(new Set(byteCounts).size).toBeGreaterThan(7);
    expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
    expect(reports.at(-1)).toMatchObject({
      finishedBytes: reports[0].totalBytes,
      finishedAttachmentCount: 1,
    });
  });

  test('lets a timer cancel it, and removes the partial file', async () => {
    const { vault } = await createVaultWithFile(randomBytes(4 * MEGABYTE));
    const controller = new AbortController();

    const creation = createBackup(vault, BACKUP_PASSWORD, {
      chunkBytes: 4,
      signal: controller.signal,
      onProgress: ({ finishedBytes }) =>
        finishedBytes === 4 && setTimeout(() => controller.abort()),
    });

    await expect(creation).rejects.toMatchObject({ reason: 'cancelled' });
    expect(vault.services.files.listCachePaths()).toEqual([]);
  });

  test('removes the partial file when the disk fills up despite the reported space', async () => {
    const { vault } = await createVaultWithFile();
    vault.services.files.freeBytes = 3000;
    vault.services.files.getFreeBytes = async () => MEGABYTE;

    await expect(createBackup(vault, BACKUP_PASSWORD)).rejects.toThrow(StorageFullError);
    expect(vault.services.files.listCachePaths()).toEqual([]);
  });

  test('writes nothing when the reported space is too small', async () => {
    const { vault } = await createVaultWithFile();
    vault.services.files.freeBytes = 3000;

    await expect(createBackup(vault, BACKUP_PASSWORD)).rejects.toThrow(StorageFullError);
    expect(vault.services.files.freeBytes).toBe(3000);
  });

  test('refuses a file that a reader would refuse', async () => {
    const { vault } = await createVaultWithFile(new Uint8Array(MAX_ATTACHMENT_BYTES + 1));

    await expect(createBackup(vault, BACKUP_PASSWORD)).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });

  test('refuses an item that a reader would refuse', async () => {
    const { vault } = await createVaultWithFile();
    await vault.database.write((transaction) => transaction.run("UPDATE items SET title = ''"));

    await expect(createBackup(vault, BACKUP_PASSWORD)).rejects.toMatchObject({
      reason: 'invalidContent',
    });
  });

  test('passes the largest attachment through in buffers below 1 MiB', async () => {
    const { vault } = await createVaultWithFile(randomBytes(MAX_ATTACHMENT_BYTES));
    const toText = jest.spyOn(vault.services.codec, 'toText');
    const toBytes = jest.spyOn(vault.services.codec, 'toBytes');

    const staged = await stageBytes(vault, await createBackupBytes(vault));

    const lengths = [...toText.mock.calls, ...toBytes.mock.calls].map(([input]) => input.length);
    expect(staged.attachments[0].sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
    expect(Math.max(...lengths)).toBeLessThan(MEGABYTE);
  });
});

describe('saveBackup', () => {
  async function createUnsavedBackup() {
    const { vault } = await createVaultWithFile();
    return { vault, backup: await createBackup(vault, BACKUP_PASSWORD) };
  }

  test('records the backup and deletes its copy once it is saved', async () => {
    const { vault, backup } = await createUnsavedBackup();

    await saveBackup(vault, backup);

    expect(await vault.database.read(readSettings)).toMatchObject({
      lastBackupAt: '2027-01-11T07:00:00.000Z',
      firstChangeSinceBackupAt: null,
    });
    expect(vault.services.files.listCachePaths()).toEqual([]);
  });

  test('names the file by the local date, on disk too', async () => {
    const vault = await createTestVault({ now: '2027-06-07T00:30:00+02:00' });
    const backup = await createBackup(vault, BACKUP_PASSWORD);

    await saveBackup(vault, backup);

    expect(backup.uri).toMatch(/\/Paperdue-2027-06-07\.vaultbk$/);
    expect(vault.services.sharing.savedFiles[0].name).toBe('Paperdue-2027-06-07.vaultbk');
  });

  test.each(['cancelled', 'error'] as const)(
    'records nothing and keeps the file after the outcome %s',
    async (outcome) => {
      const { vault, backup } = await createUnsavedBackup();
      const expectedSettings = await vault.database.read(readSettings);
      vault.services.sharing.nextOutcome = outcome;

      await Promise.allSettled([saveBackup(vault, backup)]);

      expect(await vault.database.read(readSettings)).toEqual(expectedSettings);
      expect(await saveBackup(vault, backup)).toBe('saved');
    },
  );

  test('keeps a change made after the encryption marked as unsaved', async () => {
    const { vault, backup } = await createUnsavedBackup();
    await saveItem(vault, buildContract());

    await saveBackup(vault, backup);

    expect((await vault.database.read(readSettings)).firstChangeSinceBackupAt).not.toBeNull();
  });
});
