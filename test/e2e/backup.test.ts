import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';

import type { PreviewParameters } from '../../dev/preview/preview-controls';
import { BACKUP_PASSWORD, decryptBody, readFixture } from '../node/backup-reference';

import { startPreview, type Preview } from './preview';
import {
  chooseBackup,
  openSetting,
  submitNewPassword,
  submitPassword,
} from './states/backup-journeys';
import { runJourney, type AppDriver } from './states/journey';

let preview: Preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.close());

/** Runs `steps` on a new phone, and fails on any page error. */
async function runOnPhone<Value>(
  parameters: PreviewParameters,
  steps: (app: AppDriver) => Promise<Value>,
): Promise<Value> {
  let value!: Value;
  async function run(app: AppDriver, capture: (stateName: string) => Promise<void>) {
    value = await steps(app);
    await capture('end');
  }
  await runJourney(preview, { parameters, run }, {}, async (_stateName, { pageErrors }) =>
    assert.deepEqual(pageErrors, []),
  );
  return value;
}

async function downloadBackup(app: AppDriver) {
  await openSetting(app, 'backup');
  const [download] = await Promise.all([app.page.waitForEvent('download'), submitNewPassword(app)]);
  await app.reveal('Backup saved');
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

function listFilePaths({ page }: AppDriver) {
  return page.evaluate(() => window.preview.listFilePaths());
}

test('restores items, attachments and reminders on a fresh install', async () => {
  const original = await runOnPhone({ scenario: 'sample' }, async (app) => ({
    bytes: await downloadBackup(app),
    notifications: await listNotifications(app),
  }));

  const restored = await runOnPhone({ scenario: 'fresh' }, async (app) => {
    await app.press('Restore a backup');
    await chooseBackup(app, original.bytes);
    await submitPassword(app, 'orchard-41');
    await app.reveal('Wrong password or damaged file');
    await submitPassword(app, 'orchard-42');
    await app.reveal('Backup opened');
    await app.press('Restore');
    await app.reveal('items restored');
    for (const name of ['Next', 'Next', 'Continue']) await app.press(name);
    return { bytes: await downloadBackup(app), notifications: await listNotifications(app) };
  });

  const expectedBody = readPortableBody(original.bytes);
  assert.ok(expectedBody.items.length > 5 && expectedBody.attachments.length > 0);
  assert.deepEqual(readPortableBody(restored.bytes), expectedBody);
  assert.ok(original.notifications.length > 0);
  assert.deepEqual(restored.notifications, original.notifications);
});

test('merges a backup that another implementation wrote', () =>
  runOnPhone({ scenario: 'free' }, async (app) => {
    await openSetting(app, 'restore');
    await chooseBackup(app, readFixture('three-items'));
    await submitPassword(app, BACKUP_PASSWORD);
    await app.reveal('Adds 3 items');
    await app.press('Restore');
    await app.reveal('3 items restored');

    await app.openTab('library');

    await app.reveal('Mașină de spălat');
    await app.reveal('Washing machine');
  }));

test('checks a backup and leaves no file behind', () =>
  runOnPhone({ scenario: 'empty' }, async (app) => {
    await openSetting(app, 'checkBackup');
    await chooseBackup(app, readFixture('backup-v1'));
    await submitPassword(app, BACKUP_PASSWORD);
    await app.reveal('Made 11 Jan 2027');
    await app.page.getByLabel('3 items').waitFor();
    await app.page.getByLabel('2 attachments').waitFor();

    await app.press('Done');
    await app.openTab('home');

    await app.reveal('Nothing saved yet');
    assert.deepEqual(await listFilePaths(app), []);
  }));
