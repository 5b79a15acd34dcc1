import { BACKUP_PASSWORD, readFixture } from '../../node/backup-reference';

import type { AppDriver, Journey } from './journey';

export async function openSetting(
  { t, openTab, page }: AppDriver,
  name: 'backup' | 'restore' | 'checkBackup',
): Promise<void> {
  await openTab('settings');
  await page.getByText(t(`settings.${name}`), { exact: true }).click();
}

/** In German the confirmation's label starts with this field's. */
function fillPassword({ t, page }: AppDriver, password: string): Promise<void> {
  return page.getByLabel(t('backup.password'), { exact: true }).fill(password);
}

export async function submitNewPassword(app: AppDriver): Promise<void> {
  const { t, fill, press } = app;
  await fillPassword(app, BACKUP_PASSWORD);
  await fill(t('backup.confirmation'), BACKUP_PASSWORD);
  await press(t('backup.create'));
}

export function chooseBackup({ t, chooseFiles }: AppDriver, bytes: Uint8Array): Promise<void> {
  const name = 'Paperdue-2027-01-11.vaultbk';
  return chooseFiles(t('backup.chooseFile'), [
    { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) },
  ]);
}

export async function submitPassword(
  { t, fill, page }: AppDriver,
  password: string,
): Promise<void> {
  await fill(t('backup.password'), password);
  await page.keyboard.press('Enter');
}

export const BACKUP_JOURNEYS: Record<string, Journey> = {
  backup: {
    parameters: { scenario: 'free', saveDialog: 'cancelled' },
    async run(app, capture) {
      const { t, press, reveal, updatePhone } = app;
      await openSetting(app, 'backup');
      await capture('form');
      await fillPassword(app, 'short');
      await press(t('backup.create'));
      await capture('invalid-password');
      await updatePhone({ failure: 'storageFull' });
      await submitNewPassword(app);
      await capture('storage-full');
      await updatePhone({ failure: 'none' });
      await submitNewPassword(app);
      await reveal(t('backup.unsaved.title'));
      await capture('unsaved');
      await press(t('common.back'));
      await capture('leave');
      await press(t('common.cancel'));
      await updatePhone({ saveDialog: 'saved' });
      await press(t('backup.save'));
      await reveal(t('backup.saved.title'));
      await capture('saved');
    },
  },
  'backup-missing-files': {
    parameters: { scenario: 'missingFiles', saveDialog: 'error' },
    async run(app, capture) {
      await openSetting(app, 'backup');
      await submitNewPassword(app);
      await app.reveal(app.t('backup.saveError'));
      await capture('save-failed');
    },
  },
  'backup-empty': {
    parameters: { scenario: 'empty' },
    async run(app, capture) {
      await openSetting(app, 'backup');
      await capture('empty');
    },
  },
  restore: {
    parameters: { scenario: 'draft' },
    async run(app, capture) {
      const { t, press, reveal } = app;
      await openSetting(app, 'restore');
      await capture('choose-file');
      await chooseBackup(app, Buffer.from('%PDF-1.7'));
      await capture('not-a-backup');
      await chooseBackup(app, readFixture('backup-v1'));
      await submitPassword(app, 'orchard-41');
      await reveal(t('backup.wrongPassword'));
      await capture('wrong-password');
      await submitPassword(app, BACKUP_PASSWORD);
      await reveal(t('backup.opened'));
      await capture('preview');
      await press(t('backup.replace.title'), 'radio');
      await press(t('backup.restore'));
      await capture('confirm');
    },
  },
  'check-backup': {
    parameters: { scenario: 'free' },
    async run(app, capture) {
      await openSetting(app, 'checkBackup');
      await capture('choose-file');
      await chooseBackup(app, readFixture('backup-v1'));
      await submitPassword(app, BACKUP_PASSWORD);
      await app.reveal(app.t('backup.checked.title'));
      await capture('checked');
    },
  },
};
