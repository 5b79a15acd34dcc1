import type { BillingOutcome } from '../../../dev/billing.fake';

import type { Journey } from './journey';

const PURCHASE_OUTCOMES = ['pending', 'cancelled', 'declined', 'unreachable'] as const;

function buildPaywallJourney(billing: BillingOutcome): Journey {
  return {
    parameters: { scenario: 'limit', billing },
    async run({ t, pressByPrefix }, capture) {
      await pressByPrefix(t('common.addItem'));
      await capture('price');
    },
  };
}

export const SETTINGS_JOURNEYS: Record<string, Journey> = {
  settings: {
    parameters: { scenario: 'free', unlock: 'unavailable' },
    async run({ t, pressByPrefix, openTab, scrollToText }, capture) {
      await openTab('settings');
      await capture('free');
      await pressByPrefix(t('settings.reminderHour'));
      await capture('hour');
      await pressByPrefix(t('common.close'));
      await pressByPrefix(t('lock.setting'), 'switch');
      await scrollToText(t('settings.about'));
      await capture('lock-needs-passcode');
      await pressByPrefix(t('settings.language'));
      await capture('language');
      await pressByPrefix(t('common.close'));
      await pressByPrefix(t('settings.export'));
      await capture('export');
      await pressByPrefix(t('common.back'));
      await pressByPrefix(t('settings.about'));
      await capture('about');
      await pressByPrefix(t('about.privacy.title'));
      await capture('privacy');
      await pressByPrefix(t('common.close'));
      await pressByPrefix(t('about.licenses'));
      await pressByPrefix('@babel');
      await capture('licenses');
    },
  },
  'settings-empty': {
    parameters: { scenario: 'empty' },
    async run({ t, pressByPrefix, openTab }, capture) {
      await openTab('settings');
      await pressByPrefix(t('settings.export'));
      await capture('export');
    },
  },
  'settings-lapsed': {
    parameters: { scenario: 'lapsed' },
    async run({ t, pressByPrefix, openTab }, capture) {
      await openTab('settings');
      await pressByPrefix(t('premium.restore'));
      await capture('nothing-to-restore');
    },
  },
  paywall: {
    parameters: { scenario: 'limit' },
    async run({ t, pressByPrefix, openTab, updatePhone }, capture) {
      await pressByPrefix(t('common.addItem'));
      await capture('ready');
      await pressByPrefix(t('about.terms.title'), 'link');
      await capture('terms');
      await pressByPrefix(t('common.close'));
      for (const billing of PURCHASE_OUTCOMES) {
        await updatePhone({ billing });
        await pressByPrefix(t('premium.buy'));
        await capture(billing);
      }
      await updatePhone({ billing: 'active', billingDelayMs: 1500 });
      await pressByPrefix(t('premium.buy'));
      await capture('buying');
      await pressByPrefix(`${t('item.type.product')} ${t('home.typePicker.product')}`);
      await pressByPrefix(t('common.cancel'));
      await openTab('settings');
      await capture('subscribed');
    },
  },
  'paywall-loading': buildPaywallJourney('unresponsive'),
  'paywall-unavailable': buildPaywallJourney('unreachable'),
};
