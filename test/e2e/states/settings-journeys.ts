import type { BillingOutcome } from '../../../dev/billing.fake';

import type { Journey } from './journey';

const PURCHASE_OUTCOMES = ['pending', 'cancelled', 'declined', 'unreachable'] as const;

function capturePaywall(billing: BillingOutcome): Journey {
  return {
    parameters: { scenario: 'limit', billing },
    async run({ t, press }, capture) {
      await press(t('common.addItem'));
      await capture('price');
    },
  };
}

export const SETTINGS_JOURNEYS: Record<string, Journey> = {
  settings: {
    parameters: { scenario: 'free', unlock: 'unavailable' },
    async run({ t, press, openTab, reveal }, capture) {
      await openTab('settings');
      await capture('free');
      await press(t('settings.reminderHour'));
      await capture('hour');
      await press(t('common.close'));
      await press(t('lock.setting'), 'switch');
      await reveal(t('settings.about'));
      await capture('lock-needs-passcode');
      await press(t('settings.language'));
      await capture('language');
      await press(t('common.close'));
      await press(t('settings.export'));
      await capture('export');
      await press(t('common.back'));
      await press(t('settings.about'));
      await capture('about');
      await press(t('about.privacy.title'));
      await capture('privacy');
      await press(t('common.close'));
      await press(t('about.licenses'));
      await press('@babel');
      await capture('licenses');
    },
  },
  'settings-empty': {
    parameters: { scenario: 'empty' },
    async run({ t, press, openTab }, capture) {
      await openTab('settings');
      await press(t('settings.export'));
      await capture('export');
    },
  },
  'settings-lapsed': {
    parameters: { scenario: 'lapsed' },
    async run({ t, press, openTab }, capture) {
      await openTab('settings');
      await press(t('premium.restore'));
      await capture('nothing-to-restore');
    },
  },
  paywall: {
    parameters: { scenario: 'limit' },
    async run({ t, press, openTab, updatePhone }, capture) {
      await press(t('common.addItem'));
      await capture('ready');
      await press(t('about.terms.title'), 'link');
      await capture('terms');
      await press(t('common.close'));
      for (const billing of PURCHASE_OUTCOMES) {
        await updatePhone({ billing });
        await press(t('premium.buy'));
        await capture(billing);
      }
      await updatePhone({ billing: 'active', billingDelayMs: 1500 });
      await press(t('premium.buy'));
      await capture('buying');
      await press(`${t('item.type.product')} ${t('home.typePicker.product')}`);
      await press(t('common.cancel'));
      await openTab('settings');
      await capture('subscribed');
    },
  },
  'paywall-loading': capturePaywall('unresponsive'),
  'paywall-unavailable': capturePaywall('unreachable'),
};
