import { randomBytes } from 'node:crypto';

import { addDraftFiles, saveWithFiles } from '../../../test/attach-files';
import {
  createBackupBytes,
  readVaultState,
  restoreBytes,
  storeAttachment,
} from '../../../test/backup-steps';
import { buildContract, buildDocument, buildProduct } from '../../../test/builders';
import { decryptBody, encryptBody, readFixture } from '../../../test/node/backup-reference';
import { generateJpeg } from '../../../test/node/generated-files';
import { createTestVault, type TestVaultOptions } from '../../../test/test-vault';
import { listDrafts } from '../../database/drafts';
import { readSettings } from '../../database/settings';
import { ensureThumbnail } from '../attachment-files';
import { saveItem } from '../save-item';
import { syncReminders } from '../sync-reminders';
import { updateSettings } from '../update-settings';

const FIXTURE = readFixture('backup-v1');
const PASSPORT = buildDocument({ expiryDate: '2027-04-15', reminderOffsets: { expiryDate: [30] } });
const AFTER_REMINDER = '2027-03-17T12:00:00Z';

async function createBackupOf(options: TestVaultOptions) {
  return createBackupBytes(await createTestVault(options));
}

async function generateImages() {
  return { images: [{ name: 'Photo.jpg', bytes: await generateJpeg() }] };
}

describe.each(['merge', 'replace'] as const)('%s', (mode) => {
  test('restores more items than the free limit', async () => {
    const vault = await createTestVault();
    const items = Array.from({ length: 8 }, () => buildProduct());

    await restoreBytes(vault, await createBackupOf({ items }), mode);

    expect((await readVaultState(vault)).items).toHaveLength(8);
  });

  test('grants no Premium and changes no private setting that a backup claims', async () => {
    const vault = await createTestVault();
    const body = decryptBody(FIXTURE);
    const claims = { premiumActive: true, premiumExpiresAt: '2099-01-01T00:00:00.000Z' };
    Object.assign(body.settings, claims, { appLockEnabled: true, onboardingDone: false });

    await restoreBytes(vault, encryptBody(body), mode);

    expect(await vault.database.read(readSettings)).toMatchObject({
      premiumActive: false,
      premiumExpiresAt: null,
      appLockEnabled: false,
      onboardingDone: true,
      lastBackupAt: null,
    });
  });

  test('uses no path from the backup and leaves nothing staged', async () => {
    const vault = await createTestVault();
    const body = decryptBody(FIXTURE);
    body.attachments[0].meta.relativePath = '../outside.jpg';

    await restoreBytes(vault, encryptBody(body), mode);

    const generatedPath = expect.stringMatching(/^attachments\/[\da-f-]{36}\.(jpg|pdf)$/);
    expect(vault.services.files.listDocumentPaths()).toEqual([generatedPath, generatedPath]);
    expect(vault.services.files.listCachePaths()).toEqual([]);
  });

  test('does not repeat a reminder that has fired', async () => {
    const vault = await createTestVault({ items: [PASSPORT], settings: { reminderHour: 18 } });
    const bytes = await createBackupBytes(vault);
    await updateSettings(vault, { reminderHour: 9 });
    vault.services.clock.setNow('2027-03-16T12:00:00+01:00');
    await syncReminders(vault);

    await restoreBytes(vault, bytes, mode);

    expect(await vault.services.scheduler.listScheduled()).toEqual([]);
  });
});

describe('Merge', () => {
  test('adds new items and keeps the stored version of the others', async () => {
    const source = await createTestVault({ items: [PASSPORT, buildContract()] });
    await storeAttachment(source, PASSPORT.id, randomBytes(10));
    const vault = await createTestVault({ items: [{ ...PASSPORT, title: 'Renamed' }] });

    const restoredCount = await restoreBytes(vault, await createBackupBytes(source), 'merge');

    const { items } = await readVaultState(vault);
    expect(restoredCount).toBe(1);
    expect(items.map(({ title }) => title).sort()).toEqual(['Electricity', 'Renamed']);
    expect(vault.services.files.listDocumentPaths()).toEqual([]);
  });

  test('keeps every setting, so unsaved changes still look unsaved', async () => {
    const vault = await createTestVault({ items: [PASSPORT], settings: { language: 'ro' } });
    const expectedSettings = await vault.database.read(readSettings);

    await restoreBytes(vault, FIXTURE, 'merge');

    expect(await vault.database.read(readSettings)).toEqual(expectedSettings);
  });

  test('keeps both attachments when two items use the same attachment id', async () => {
    const vault = await createTestVault({ items: [PASSPORT] });
    const { id } = await storeAttachment(vault, PASSPORT.id, randomBytes(10));
    const body = decryptBody(FIXTURE);
    body.attachments[0].meta.id = id;

    await restoreBytes(vault, encryptBody(body), 'merge');

    const { attachments } = await readVaultState(vault);
    expect(attachments).toMatchObject([{ id, itemId: PASSPORT.id }, { kind: 'image' }, {}]);
  });
});

describe('Replace all', () => {
  test('keeps every file when given the vault’s own backup', async () => {
    const vault = await createTestVault({ items: [PASSPORT] });
    await storeAttachment(vault, PASSPORT.id, randomBytes(100));
    await saveWithFiles(vault, buildProduct(), await generateImages());
    const expectedState = await readVaultState(vault);

    await restoreBytes(vault, await createBackupBytes(vault));

    expect(await readVaultState(vault)).toEqual(expectedState);
    expect(vault.services.files.listDocumentPaths()).toHaveLength(2);
  });

  test('undoes the edits and attachments added since the backup', async () => {
    const vault = await createTestVault({ items: [PASSPORT] });
    const expectedState = await readVaultState(vault);
    const bytes = await createBackupBytes(vault);
    await saveItem(vault, { ...PASSPORT, expiryDate: '2037-04-15' });
    await storeAttachment(vault, PASSPORT.id, randomBytes(100));

    await restoreBytes(vault, bytes);

    expect(await readVaultState(vault)).toEqual(expectedState);
  });

  test('deletes old files, thumbnails and drafts', async () => {
    const vault = await createTestVault();
    const [image] = await saveWithFiles(vault, buildProduct(), await generateImages());
    await ensureThumbnail(vault, image);
    await addDraftFiles(vault, buildContract(), await generateImages());

    await restoreBytes(vault, await createBackupOf({ items: [PASSPORT] }));

    expect(vault.services.files.listDocumentPaths()).toEqual([]);
    expect(await vault.database.read(listDrafts)).toEqual([]);
  });

  test('schedules only the restored reminders, at the restored hour', async () => {
    const vault = await createTestVault({ items: [{ ...PASSPORT, id: buildDocument().id }] });
    const bytes = await createBackupOf({ items: [PASSPORT], settings: { reminderHour: 18 } });

    await restoreBytes(vault, bytes);

    expect(await vault.services.scheduler.listScheduled()).toMatchObject([
      { fireAt: new Date('2027-03-16T18:00:00+01:00') },
    ]);
  });

  test('dismisses the delivered notifications of a deleted item', async () => {
    const vault = await createTestVault({ items: [PASSPORT] });
    vault.services.clock.setNow(AFTER_REMINDER);
    expect(vault.services.notifications.visible).toHaveLength(1);

    await restoreBytes(vault, FIXTURE);

    expect(vault.services.notifications.visible).toEqual([]);
  });

  test('clears firstChangeSinceBackupAt', async () => {
    const vault = await createTestVault({ items: [PASSPORT] });

    await restoreBytes(vault, FIXTURE);

    expect((await vault.database.read(readSettings)).firstChangeSinceBackupAt).toBeNull();
  });
});
