import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { BACKUP_PASSWORD, decryptBody, readFixture } from '../node/backup-reference';

import type { AppDriver } from './app-driver';
import { chooseBackup, openSetting, submitNewPassword, submitPassword } from './backup-actions';
import { runFlow, testFlow } from './test-flow';

async function downloadBackup(app: AppDriver) {
  await openSetting(app, 'backup');
  const [download] = await Promise.all([app.page.waitForEvent('download'), submitNewPassword(app)]);
  await app.scrollToText('Backup saved');
  assert.equal(download.suggestedFilename(), 'Paperdue-2027-01-11.vaultbk');
  return readFile(await download.path());
}

/** Leaves out what differs between phones: the time of the backup and the paths. */
function readPortableBody(bytes: Uint8Array) {
  const { createdAt, ...body } = decryptBody(bytes);
  for (const { meta } of body.attachments) delete meta.relativePath;
  return body;
}

async function listNotifications({ page }: AppDriver) {
  const { pendingNotifications } = await page.evaluate(() => window.preview.getState());
  return pendingNotifications
    .map(({ fireAt, title, body }) => `${fireAt.toISOString()} ${title} ${body}`)
    .sort();
}

test('restores items, attachments and reminders on a fresh install', async () => {
  const original = await runFlow({ scenario: 'sample' }, async (app) => ({
    bytes: await downloadBackup(app),
    notifications: await listNotifications(app),
  }));

  const restored = await runFlow({ scenario: 'fresh' }, async (app) => {
    await app.pressByPrefix('Restore a backup');
    await chooseBackup(app, original.bytes);
    await submitPassword(app, 'orchard-41');
    await app.scrollToText('Wrong password or damaged file');
    await submitPassword(app, 'orchard-42');
    await app.scrollToText('Backup opened');
    await app.pressByPrefix('Restore');
    await app.scrollToText('items restored');
    for (const name of ['Next', 'Next', 'Continue']) await app.pressByPrefix(name);
    return { bytes: await downloadBackup(app), notifications: await listNotifications(app) };
  });

  const expectedBody = readPortableBody(original.bytes);
  assert.ok(expectedBody.items.length > 5 && expectedBody.attachments.length > 0);
  assert.deepEqual(readPortableBody(restored.bytes), expectedBody);
  assert.ok(original.notifications.length > 0);
  assert.deepEqual(restored.notifications, original.notifications);
});

testFlow('merges a backup that another implementation wrote', { scenario: 'free' }, async (app) => {
  await openSetting(app, 'restore');
  await chooseBackup(app, readFixture('three-items'));
  await submitPassword(app, BACKUP_PASSWORD);
  await app.scrollToText('Adds 3 items');
  await app.pressByPrefix('Restore');
  await app.scrollToText('3 items restored');

  await app.openTab('library');

  await app.scrollToText('Mașină de spălat');
  await app.scrollToText('Washing machine');
});

testFlow('checks a backup and leaves no file behind', { scenario: 'empty' }, async (app) => {
  await openSetting(app, 'checkBackup');
  await chooseBackup(app, readFixture('backup-v1'));
  await submitPassword(app, BACKUP_PASSWORD);
  await app.scrollToText('Made 11 Jan 2027');
  await app.page.getByLabel('3 items').waitFor();
  await app.page.getByLabel('2 attachments').waitFor();

  await app.pressByPrefix('Done');
  await app.openTab('home');

  await app.scrollToText('Nothing saved yet');
  assert.deepEqual(await app.listFilePaths(), []);
});
