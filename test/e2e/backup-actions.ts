import { BACKUP_PASSWORD } from '../node/backup-reference';

import type { AppDriver } from './app-driver';

export async function openSetting(
  { t, openTab, page }: AppDriver,
  name: 'backup' | 'restore' | 'checkBackup',
): Promise<void> {
  await openTab('settings');
  await page.getByText(t(`settings.${name}`), { exact: true }).click();
}

/** In German the confirmation's label starts with this field's. */
export function typePassword({ t, page }: AppDriver, password: string): Promise<void> {
  return page.getByLabel(t('backup.password'), { exact: true }).fill(password);
}

export async function submitNewPassword(app: AppDriver): Promise<void> {
  const { t, typeByPrefix, pressByPrefix } = app;
  await typePassword(app, BACKUP_PASSWORD);
  await typeByPrefix(t('backup.confirmation'), BACKUP_PASSWORD);
  await pressByPrefix(t('backup.create'));
}

export function chooseBackup({ t, chooseFiles }: AppDriver, bytes: Uint8Array): Promise<void> {
  const name = 'Paperdue-2027-01-11.vaultbk';
  return chooseFiles(t('backup.chooseFile'), [
    { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) },
  ]);
}

export async function submitPassword(
  { t, typeByPrefix, page }: AppDriver,
  password: string,
): Promise<void> {
  await typeByPrefix(t('backup.password'), password);
  await page.keyboard.press('Enter');
}
