import type { PreviewParameters } from '../../../dev/preview/preview-controls';

import type { Journey } from './journey';

function buildLaunchJourney(stateName: string, parameters: PreviewParameters): Journey {
  return { parameters, run: (_app, capture) => capture(stateName) };
}

export const LIST_JOURNEYS: Record<string, Journey> = {
  onboarding: {
    parameters: { scenario: 'fresh', notificationPrompt: 'denied' },
    async run({ t, pressByPrefix, openTab, scrollToText }, capture) {
      await capture('privacy');
      await pressByPrefix(t('onboarding.next'));
      await capture('backup');
      await pressByPrefix(t('onboarding.next'));
      await capture('originals');
      await pressByPrefix(t('onboarding.finish'));
      await scrollToText(t('home.notificationsOff.title'));
      await capture('home-notifications-off');
      await openTab('library');
      await capture('library-empty');
    },
  },
  lists: {
    parameters: { scenario: 'sample' },
    async run({ t, pressByPrefix, openTab, typeByPrefix }, capture) {
      await capture('home');
      await openTab('library');
      await capture('library');
      await pressByPrefix(t('library.filter.contract'), 'radio');
      await typeByPrefix(t('library.search'), 'north');
      await capture('search');
      await typeByPrefix(t('library.search'), 'zeppelin');
      await capture('no-matches');
    },
  },
  'home-empty': buildLaunchJourney('launch', { scenario: 'empty' }),
  'home-nothing-due': buildLaunchJourney('launch', { scenario: 'nothingDue' }),
  'home-backup-card': buildLaunchJourney('launch', { scenario: 'backupOverdue' }),
  'home-draft': buildLaunchJourney('launch', { scenario: 'draft' }),
  'home-scheduler-failed': buildLaunchJourney('launch', { scenario: 'free', failure: 'scheduler' }),
  'home-loading': buildLaunchJourney('launch', { scenario: 'free', failure: 'readsHang' }),
  'home-read-error': buildLaunchJourney('launch', { scenario: 'free', failure: 'reads' }),
  'database-error': buildLaunchJourney('launch', { scenario: 'free', failure: 'databaseOpen' }),
  lock: {
    parameters: { scenario: 'locked', unlock: 'failure' },
    async run({ t, pressByPrefix, updatePhone }, capture) {
      await capture('locked');
      await updatePhone({ unlock: 'unavailable' });
      await pressByPrefix(t('lock.unlock'));
      await capture('passcode-removed');
    },
  },
};
