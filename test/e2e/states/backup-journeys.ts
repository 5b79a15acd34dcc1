import { BACKUP_PASSWORD, readFixture } from '../../node/backup-reference';
import {
  chooseBackup,
  openSetting,
  submitNewPassword,
  submitPassword,
  typePassword,
} from '../backup-actions';

import type { Journey } from './journey';

export const BACKUP_JOURNEYS: Record<string, Journey> = {
  backup: {
    parameters: { scenario: 'free', saveDialog: 'cancelled' },
    async run(app, capture) {
      const { t, pressByPrefix, scrollToText, updatePhone } = app;
      await openSetting(app, 'backup');
      await capture('form');
      await typePassword(app, 'short');
      await pressByPrefix(t('backup.create'));
      await capture('invalid-password');
      await updatePhone({ failure: 'storageFull' });
      await submitNewPassword(app);
      await capture('storage-full');
      await updatePhone({ failure: 'readsHang' });
      await submitNewPassword(app);
      await scrollToText(t('backup.encrypting'));
      await capture('encrypting');
      await updatePhone({ failure: 'none' });
      await scrollToText(t('backup.unsaved.title'));
      await capture('unsaved');
      await pressByPrefix(t('common.back'));
      await capture('leave');
      await pressByPrefix(t('common.cancel'));
      await updatePhone({ saveDialog: 'saved' });
      await pressByPrefix(t('backup.save'));
      await scrollToText(t('backup.saved.title'));
      await capture('saved');
    },
  },
  'backup-missing-files': {
    parameters: { scenario: 'missingFiles', saveDialog: 'error' },
    async run(app, capture) {
      await openSetting(app, 'backup');
      await submitNewPassword(app);
      await app.scrollToText(app.t('backup.saveError'));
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
      const { t, pressByPrefix, scrollToText } = app;
      await openSetting(app, 'restore');
      await capture('choose-file');
      await chooseBackup(app, Buffer.from('%PDF-1.7'));
      await capture('not-a-backup');
      await chooseBackup(app, readFixture('backup-v1'));
      await submitPassword(app, 'orchard-41');
      await scrollToText(t('backup.wrongPassword'));
      await capture('wrong-password');
      await submitPassword(app, BACKUP_PASSWORD);
      await scrollToText(t('backup.opened'));
      await capture('preview');
      await pressByPrefix(t('backup.replace.title'), 'radio');
      await pressByPrefix(t('backup.restore'));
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
      await app.scrollToText(app.t('backup.checked.title'));
      await capture('checked');
    },
  },
};
