import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_ATTACHMENT_BYTES } from '../../src/domain/attachment';
import { addDraftFiles } from '../attach-files';
import { createBackupBytes, readVaultState, restoreBytes } from '../backup-steps';
import { buildContract, buildProduct } from '../builders';
import { createDeferred } from '../deferred';
import { waitForEmptyCache } from '../inspect-app';
import {
  BACKUP_PASSWORD,
  changeByte,
  decryptBody,
  encryptBody,
  readFixture,
} from '../node/backup-reference';
import { launchApp, openTab, press, typeText } from '../render-app';
import { delayStatements, failStatements, repairDatabase } from '../statement-faults';
import type { TestServices } from '../test-services';
import { createTestVault, reopenVault, type TestVault, type TestVaultOptions } from '../test-vault';

const FIXTURE = readFixture('backup-v1');
const WRONG_PASSWORD_TEXT = 'Wrong password or damaged file';

async function createFixtureVault(): Promise<TestVault> {
  const vault = await createTestVault();
  await restoreBytes(vault, FIXTURE);
  return vault;
}

async function openSetting(name: RegExp, vault: TestVault): Promise<TestServices> {
  await launchApp(vault.services);
  await openTab('Settings');
  await press(name);
  return vault.services;
}

async function openBackup(options: TestVaultOptions = { items: [buildContract()] }) {
  return openSetting(/^Backup/, await createTestVault(options));
}

async function submitNewPassword(password = BACKUP_PASSWORD, confirmation = password) {
  await typeText('Password', password);
  await typeText('Confirm password', confirmation);
  await press('Create backup');
}

async function chooseFile({ picker }: TestServices, bytes: Uint8Array) {
  picker.queue('pickBackup', [{ name: 'Old phone.vaultbk', bytes }]);
  await press('Choose a file');
}

async function submitPassword(password = BACKUP_PASSWORD, buttonName = 'Open backup') {
  await typeText('Password', password);
  await press(buttonName);
}

async function openRestore(bytes: Uint8Array, options?: TestVaultOptions) {
  const services = await openSetting(/^Restore$/, await createTestVault(options));
  await chooseFile(services, bytes);
  return services;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeVisible();
}

function listTitles({ databaseFile }: TestServices): string[] {
  const rows = databaseFile.inspectRows<{ title: string }>('SELECT title FROM items');
  return rows.map(({ title }) => title).sort();
}

/** Delays `deriveKey` until the returned function is called. */
function delayKeyDerivation({ cryptography }: TestServices): () => Promise<void> {
  const { deriveKey } = cryptography;
  const { promise, resolve } = createDeferred();
  const spy = jest.spyOn(cryptography, 'deriveKey').mockImplementation(async (...parameters) => {
    await promise;
    return deriveKey(...parameters);
  });
  return () =>
    act(async () => {
      resolve();
      await spy.mock.results[0].value;
    });
}

test('restores items, attachments and reminders after a reinstall, with the correct password only', async () => {
  const oldVault = await createFixtureVault();
  const expectedState = await readVaultState(oldVault);
  const oldPhone = await openSetting(/^Backup/, oldVault);
  await submitNewPassword('orchard-42');
  await expectText('Backup saved');
  screen.unmount();

  const { services } = await createTestVault({
    settings: { onboardingDone: false },
    notificationPermission: 'undetermined',
  });
  await launchApp(services);
  await press('Restore a backup');
  await chooseFile(services, oldPhone.sharing.savedFiles[0].bytes);
  await submitPassword('orchard-41');
  await expectText(WRONG_PASSWORD_TEXT);
  await submitPassword('orchard-42');
  await press('Restore');
  await expectText('3 items restored');
  await press('Next');
  await press('Next');
  await press('Continue');

  await expectText('Passport');
  await waitFor(async () => expect(await services.scheduler.listScheduled()).toHaveLength(6));
  await waitForEmptyCache(services);
  screen.unmount();
  expect(await readVaultState(await reopenVault({ services }))).toEqual(expectedState);
});

describe('Backup', () => {
  test('shows the empty state for an empty vault', async () => {
    await openBackup({});

    await expectText('Nothing to back up yet');
  });

  test('shows both password errors inline and saves nothing', async () => {
    const { sharing } = await openBackup();

    await submitNewPassword('short', 'other');

    await expectText('Use at least 8 characters.');
    await expectText('The passwords don’t match.');
    expect(sharing.savedFiles).toEqual([]);
  });

  test('reveals both passwords on request', async () => {
    await openBackup();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
    expect(screen.getByLabelText('Confirm password')).toHaveProp('secureTextEntry', false);
  });

  test('shows the date in Settings once the file is saved', async () => {
    await openBackup();

    await submitNewPassword();
    await press('Done');

    await expectText('11 Jan');
  });

  test.each(['cancelled', 'error'] as const)(
    'saves without encrypting again after the dialog outcome %s',
    async (outcome) => {
      const { sharing, cryptography } = await openBackup();
      const createEncryptor = jest.spyOn(cryptography, 'createEncryptor');
      sharing.nextOutcome = outcome;
      await submitNewPassword();

      await screen.findByRole('button', { name: 'Save backup', busy: false });
      await press('Save backup');

      await expectText('Backup saved');
      expect(createEncryptor).toHaveBeenCalledTimes(1);
    },
  );

  test('asks before discarding an unsaved backup', async () => {
    const services = await openBackup();
    services.sharing.nextOutcome = 'cancelled';
    await submitNewPassword();
    await expectText('Encrypted, not saved yet');

    await press('Back');
    await press('Discard backup');

    await expectText('Never');
    await waitForEmptyCache(services);
  });

  test.each(['Cancel', 'Back'])('stops and saves nothing on %s', async (buttonName) => {
    const services = await openBackup();
    const releaseKey = delayKeyDerivation(services);
    await submitNewPassword();
    await screen.findByRole('progressbar', { name: 'Encrypting your backup' });

    await press(buttonName);
    await releaseKey();

    await waitForEmptyCache(services);
    expect(screen.queryByText('Encrypting your backup')).toBeNull();
    expect(services.sharing.savedFiles).toEqual([]);
  });

  test('explains low storage and keeps the typed password', async () => {
    const { files } = await openBackup();
    files.freeBytes = 10;

    await submitNewPassword();

    await expectText(/doesn’t have enough free space/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(BACKUP_PASSWORD);
  });

  test('names an attachment whose file is missing', async () => {
    const { files } = await openSetting(/^Backup/, await createFixtureVault());
    const imagePath = files.listDocumentPaths().find((path) => path.endsWith('.jpg'));
    await files.delete(files.getDocumentUri(imagePath!));

    await submitNewPassword();

    await expectText('Backup saved');
    await expectText('Label.jpg in “Mașină de spălat”');
  });
});

describe('Restore', () => {
  test('previews the date and counts before anything changes', async () => {
    const services = await openRestore(FIXTURE);

    await submitPassword();

    await expectText(/^Made 11 Jan 2027/);
    expect(screen.getByLabelText('3 items')).toBeVisible();
    expect(screen.getByLabelText('2 attachments')).toBeVisible();
    expect(listTitles(services)).toEqual([]);
  });

  test('merges by default, and says what it skips', async () => {
    const sharedItem = buildContract();
    const source = await createTestVault({ items: [sharedItem, buildProduct()] });
    const services = await openRestore(await createBackupBytes(source), { items: [sharedItem] });
    await submitPassword();
    await expectText('Adds 1 item and skips 1 you already have');

    await press('Restore');

    await expectText('1 item restored');
    expect(listTitles(services)).toEqual(['Electricity', 'Washing machine']);
  });

  test('names what Replace all deletes, and waits for the confirmation', async () => {
    const vault = await createTestVault({ items: [buildProduct({ title: 'Laptop' })] });
    await addDraftFiles(vault, buildContract(), {});
    const services = await openSetting(/^Restore$/, vault);
    await chooseFile(services, FIXTURE);
    await submitPassword();
    await press(/^Replace all/, 'radio');

    await press('Restore');
    await expectText(/will be deleted: “Laptop”\s+Your unsaved draft will be deleted/);
    expect(listTitles(services)).toEqual(['Laptop']);
    await press('Replace all');

    await expectText('3 items restored');
    expect(listTitles(services)).toEqual(['Electricity', 'Mașină de spălat', 'Passport']);
  });

  test('confirms in the restored language', async () => {
    const source = await createTestVault({ items: [buildProduct()], settings: { language: 'de' } });
    await openRestore(await createBackupBytes(source));
    await submitPassword();

    await press('Restore');

    await expectText('1 Eintrag wiederhergestellt');
  });

  test('restores once on a double tap', async () => {
    await openRestore(FIXTURE);
    await submitPassword();
    const button = await screen.findByRole('button', { name: 'Restore' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    await expectText('3 items restored');
  });

  test.each([
    ['another kind of file', Buffer.from('%PDF-1.7'), 'This isn’t a Paperdue backup'],
    ['a newer version', changeByte(FIXTURE, 8, 3), 'This backup is from a newer version'],
  ])('refuses %s before asking for a password', async (_name, bytes, expectedText) => {
    const services = await openRestore(bytes);

    await expectText(expectedText);
    await waitForEmptyCache(services);
  });

  test.each([
    ['a changed byte', () => changeByte(FIXTURE, 3000), WRONG_PASSWORD_TEXT],
    ['a truncated file', () => FIXTURE.subarray(0, 3000), WRONG_PASSWORD_TEXT],
    ['invalid content', () => encryptBody({ items: 1 }), 'This backup can’t be used'],
    [
      'a file past the limits',
      () => {
        const body = decryptBody(FIXTURE);
        body.attachments[0].dataBase64 = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1).toString('base64');
        return encryptBody(body);
      },
      'This backup is too large',
    ],
  ])('refuses %s and keeps the vault', async (_name, buildBytes, expectedText) => {
    const services = await openRestore(buildBytes(), { items: [buildProduct()] });

    await submitPassword();

    await expectText(expectedText);
    expect(listTitles(services)).toEqual(['Washing machine']);
  });

  test('says when there is too little space', async () => {
    const { files } = await openRestore(FIXTURE);
    files.freeBytes = 10;

    await submitPassword();

    await expectText('Not enough free space');
  });

  test('can be tried again after a failed write, without picking again', async () => {
    const services = await openRestore(FIXTURE);
    await submitPassword();
    await expectText('Backup opened');
    failStatements(services, /^COMMIT$/);
    await press('Restore');
    await expectText('Nothing was changed. Try again.');
    repairDatabase(services);

    await submitPassword();
    await press('Restore');

    await expectText('3 items restored');
  });

  test('deletes the staged files and the picked copy on leaving', async () => {
    const services = await openRestore(FIXTURE);
    await submitPassword();
    await expectText('Backup opened');
    expect(services.files.listCachePaths()).toHaveLength(3);

    await press('Back');

    await waitForEmptyCache(services);
  });

  test('stays open while the restore is being written', async () => {
    const services = await openRestore(FIXTURE);
    await submitPassword();
    await expectText('Backup opened');
    const resumeStatements = delayStatements(services, /./);
    await press('Restore');
    await screen.findByRole('button', { name: 'Restore', busy: true });

    await press('Back');
    resumeStatements();

    await expectText('3 items restored');
  });
});

describe('Check a backup', () => {
  async function checkBytes(bytes: Uint8Array) {
    const services = await openSetting(/^Check a backup/, await createTestVault());
    await chooseFile(services, bytes);
    await submitPassword(BACKUP_PASSWORD, 'Check backup');
    return services;
  }

  test('reports date and counts, and changes nothing', async () => {
    const services = await checkBytes(FIXTURE);

    await expectText('This backup works');
    await expectText(/^Made 11 Jan 2027/);
    expect(screen.getByLabelText('3 items')).toBeVisible();
    expect(listTitles(services)).toEqual([]);
    expect(services.files.listCachePaths()).toHaveLength(1);
  });

  test('finds damage in the last byte', async () => {
    await checkBytes(changeByte(FIXTURE, FIXTURE.length - 1));

    await expectText(WRONG_PASSWORD_TEXT);
  });
});
