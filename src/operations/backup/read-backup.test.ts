import { createBackupBytes, stageBytes } from '../../../test/backup-steps';
import { writeLibraryCopy } from '../../../test/library-cache.fake';
import {
  BACKUP_PASSWORD,
  changeByte,
  decryptBody,
  encryptBody,
  readFixture,
  type BackupBody,
} from '../../../test/node/backup-reference';
import { createTestVault } from '../../../test/test-vault';
import { MAX_ATTACHMENT_BYTES } from '../../domain/attachment';
import { MAX_METADATA_BYTES } from '../../domain/backup-format';
import { StorageFullError } from '../../services/file-store';

import { readBackup } from './read-backup';

const FIXTURE = readFixture('backup-v1');
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function changeBody(change: (body: BackupBody) => unknown): Uint8Array {
  const body = decryptBody(FIXTURE);
  change(body);
  return encryptBody(body);
}

function buildOversizedBackup(): Uint8Array {
  const dataBase64 = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1).toString('base64');
  return changeBody((body) => (body.attachments[1].dataBase64 = dataBase64));
}

async function expectRefusal(bytes: Uint8Array, reason: string, password?: string) {
  const vault = await createTestVault();
  await expect(stageBytes(vault, bytes, { password })).rejects.toMatchObject({ reason });
  expect(vault.services.files.listCachePaths()).toEqual([]);
}

test.each([
  ['an empty file', new Uint8Array(), 'notBackup'],
  ['a PDF', Buffer.from('%PDF-1.7'.repeat(20)), 'notBackup'],
  ['version 0', changeByte(FIXTURE, 8, 1), 'notBackup'],
  ['version 2', changeByte(FIXTURE, 8, 3), 'newerVersion'],
  ['half of the magic', FIXTURE.subarray(0, 4), 'unauthenticated'],
  ['a header without a tag', FIXTURE.subarray(0, 45), 'unauthenticated'],
  ['a file without its last byte', FIXTURE.subarray(0, -1), 'unauthenticated'],
  ['an appended byte', Buffer.concat([FIXTURE, Buffer.of(0)]), 'unauthenticated'],
  ['a changed tag', changeByte(FIXTURE, FIXTURE.length - 1), 'unauthenticated'],
  ['malformed JSON', encryptBody('{"items":['), 'invalidContent'],
  ['an unterminated dataBase64', encryptBody('{"dataBase64":"AAAA'), 'invalidContent'],
])('refuses %s and stages nothing', (_name, bytes, reason) => expectRefusal(bytes, reason));

test.each<[string, (body: BackupBody) => unknown]>([
  ['an empty title', (body) => (body.items[0].title = '')],
  ['an unknown type', (body) => (body.items[0].type = 'recipe')],
  ['an impossible date', (body) => (body.details[0].purchaseDate = '2027-02-30')],
  ['endDate before startDate', (body) => (body.details[2].endDate = '2001-01-01')],
  ['a duplicate item', (body) => [body.items, body.details].map((list) => list.push(list[0]))],
  ['duplicate details', (body) => body.details.push(body.details[0])],
  ['an item without details', (body) => (body.details[1].itemId = UNKNOWN_ID)],
  ['a duplicate attachment', (body) => body.attachments.push(body.attachments[0])],
  ['a dangling itemId', (body) => (body.attachments[0].meta.itemId = UNKNOWN_ID)],
  ['an attachment without data', (body) => (body.attachments[0].dataBase64 = null)],
  ['data outside the base64 alphabet', (body) => (body.attachments[0].dataBase64 = 'AA!!AAAA')],
  ['reminderHour 24', (body) => (body.settings.reminderHour = 24)],
])('refuses a body with %s', (_name, change) =>
  expectRefusal(changeBody(change), 'invalidContent'),
);

test('refuses an attachment above the limit', () =>
  expectRefusal(buildOversizedBackup(), 'tooLarge'));

test('refuses JSON above the limit', () =>
  expectRefusal(
    changeBody((body) => (body.padding = 'x'.repeat(MAX_METADATA_BYTES))),
    'tooLarge',
  ));

test('blames damage, not the limit, when the tag does not match', () =>
  expectRefusal(buildOversizedBackup().subarray(0, -1), 'unauthenticated'));

test('does not trim the password', () =>
  expectRefusal(FIXTURE, 'unauthenticated', `${BACKUP_PASSWORD} `));

test('refuses a wrong password after the first chunk', async () => {
  const vault = await createTestVault();
  const onProgress = jest.fn();

  const staging = stageBytes(vault, FIXTURE, {
    password: 'orchard-41',
    chunkBytes: 64,
    onProgress,
  });

  await expect(staging).rejects.toMatchObject({ reason: 'unauthenticated' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('opens a backup made in NFC with the password typed in NFD', async () => {
  const vault = await createTestVault();
  const password = 'pădure-größe';
  const bytes = await createBackupBytes(vault, { password: password.normalize('NFC') });

  const staged = await stageBytes(vault, bytes, { password: password.normalize('NFD') });

  expect(staged.createdAt).toBe('2027-01-11T07:00:00.000Z');
});

test('reads null as absent', async () => {
  const bytes = changeBody((body) => {
    Object.assign(body, { createdAt: null, attachments: null, settings: { language: null } });
    Object.assign(body.items[0], { notes: null });
    Object.assign(body.details[0], { store: null, reminderOffsets: { warrantyEnd: null } });
  });

  const staged = await stageBytes(await createTestVault(), bytes);

  expect(staged).toMatchObject({ createdAt: null, attachments: [] });
  expect(staged.preferences).toEqual({});
  expect(staged.items[0]).toMatchObject({ notes: '', store: '' });
});

test('ignores unknown keys, and keys in the wrong list', async () => {
  const vault = await createTestVault();
  const bytes = changeBody((body) => {
    body.extension = { dataBase64: 'AAAA' };
    body.items[0].price = '1.00';
    body.details[0].title = 'Another title';
    body.details[0].reminderOffsets.serviceDate = [1];
  });

  expect((await stageBytes(vault, bytes)).items).toEqual((await stageBytes(vault, FIXTURE)).items);
});

test('deletes the staged files when it is cancelled', async () => {
  const vault = await createTestVault();
  const { files } = vault.services;
  const controller = new AbortController();

  const staging = stageBytes(vault, FIXTURE, {
    chunkBytes: 64,
    signal: controller.signal,
    onProgress: () => files.listCachePaths().length > 1 && controller.abort(),
  });

  await expect(staging).rejects.toMatchObject({ reason: 'cancelled' });
  expect(files.listCachePaths()).toEqual([]);
});

test('refuses to stage without enough free space', async () => {
  const vault = await createTestVault();
  vault.services.files.getFreeBytes = async () => 100;

  await expect(stageBytes(vault, FIXTURE)).rejects.toThrow(StorageFullError);
});

test('checks a backup without writing a file or touching the database', async () => {
  const vault = await createTestVault();
  const { files, databaseFile } = vault.services;
  const uri = await writeLibraryCopy(files, 'vaultbk', FIXTURE);
  files.freeBytes = 0;
  databaseFile.statementCount = 0;

  const content = await readBackup(vault, { uri, password: BACKUP_PASSWORD });

  expect([content.items.length, content.attachments.length]).toEqual([3, 2]);
  expect(files.listCachePaths()).toHaveLength(1);
  expect(databaseFile.statementCount).toBe(0);
});
