import type { PreviewParameters } from '../../../dev/preview/preview-controls';

import type { Journey } from './journey';

function captureLaunch(stateName: string, parameters: PreviewParameters): Journey {
  return { parameters, run: (_app, capture) => capture(stateName) };
}

export const LIST_JOURNEYS: Record<string, Journey> = {
  onboarding: {
    parameters: { scenario: 'fresh', notificationPrompt: 'denied' },
    async run({ t, press, openTab, reveal }, capture) {
      await capture('privacy');
      await press(t('onboarding.next'));
      await capture('backup');
      await press(t('onboarding.next'));
      await capture('originals');
      await press(t('onboarding.finish'));
      await reveal(t('home.notificationsOff.title'));
      await capture('home-notifications-off');
      await openTab('library');
      await capture('library-empty');
    },
  },
  lists: {
    parameters: { scenario: 'sample' },
    async run({ t, press, openTab, fill }, capture) {
      await capture('home');
      await openTab('library');
      await capture('library');
      await press(t('library.filter.contract'), 'radio');
      await fill(t('library.search'), 'north');
      await capture('search');
      await fill(t('library.search'), 'zeppelin');
      await capture('no-matches');
    },
  },
  'home-empty': captureLaunch('launch', { scenario: 'empty' }),
  'home-nothing-due': captureLaunch('launch', { scenario: 'nothingDue' }),
  'home-backup-card': captureLaunch('launch', { scenario: 'backupOverdue' }),
  'home-draft': captureLaunch('launch', { scenario: 'draft' }),
  'home-scheduler-failed': captureLaunch('launch', { scenario: 'free', failure: 'scheduler' }),
  'home-loading': captureLaunch('launch', { scenario: 'free', failure: 'readsHang' }),
  'home-read-error': captureLaunch('launch', { scenario: 'free', failure: 'reads' }),
  'database-error': captureLaunch('launch', { scenario: 'free', failure: 'databaseOpen' }),
  lock: {
    parameters: { scenario: 'locked', unlock: 'failure' },
    async run({ t, press, updatePhone }, capture) {
      await capture('locked');
      await updatePhone({ unlock: 'unavailable' });
      await press(t('lock.unlock'));
      await capture('passcode-removed');
    },
  },
};
