import { NO_ENTITLEMENT } from '../../billing.fake';
import type { PreviewSettings } from '../preview-settings';

import type { PreviewPhone } from './preview-phone';

const CURRENCIES_BY_LANGUAGE: Record<string, string> = { 'en-US': 'USD', 'ro-RO': 'RON' };

/** Reads of the settings keep working, so that the app starts and each screen shows its state. */
const ITEM_READ_PATTERN = /^\s*SELECT\b[^]*\b(FROM|JOIN) items\b/i;
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;

/** Copies the settings into the fakes that keep their own state. */
export function applySettings({ services, settings: store }: PreviewPhone): void {
  const settings = store.getState();
  const { billing, databaseFile, device, notifications, picker, scanner, scheduler } = services;

  device.locale = {
    languageTags: [settings.language],
    currencyCode: CURRENCIES_BY_LANGUAGE[settings.language] ?? 'EUR',
  };
  notifications.permission = settings.notifications;
  notifications.promptAnswer = settings.notificationPrompt;
  picker.isCameraAllowed = settings.camera === 'granted';
  scanner.isAvailable = settings.scanner === 'available';
  scheduler.isFailing = settings.failure === 'scheduler';
  databaseFile.isUnopenable = settings.failure === 'databaseOpen';
  databaseFile.beforeStatement = (sql) => injectFailure(sql, store);

  billing.outcome = settings.billing;
  billing.delayMs = settings.billingDelayMs;
  if (settings.subscription === 'none') billing.entitlement = NO_ENTITLEMENT;
  else if (!billing.entitlement.active) billing.grantSubscription();
}

async function injectFailure(sql: string, store: PreviewPhone['settings']): Promise<void> {
  const isInjected = (failure: PreviewSettings['failure'], pattern: RegExp) =>
    store.getState().failure === failure && pattern.test(sql);

  if (isInjected('reads', ITEM_READ_PATTERN) || isInjected('writes', WRITE_PATTERN)) {
    throw new Error(`Injected failure: ${sql}`);
  }
  while (isInjected('readsHang', ITEM_READ_PATTERN)) {
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
}
