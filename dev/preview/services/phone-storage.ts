import type { ScheduledNotification } from '../../../src/services/scheduler';
import { type PreviewSettings, previewSettingsSchema } from '../preview-settings';

import { deleteStoredDatabase } from './browser-database';
import { deleteAllFiles } from './browser-file-store';

const SETTINGS_KEY = 'paperdue.settings';
const NOTIFICATIONS_KEY = 'paperdue.notifications';

/** Returns no settings when the stored ones come from another version of the preview. */
export function loadSettings(): Partial<PreviewSettings> {
  const storedSettings: unknown = JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
  return previewSettingsSchema.safeParse(storedSettings).data ?? {};
}

export function saveSettings(settings: PreviewSettings): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export function loadPendingNotifications(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]', (key, value) =>
    key === 'fireAt' ? new Date(value) : value,
  );
}

export function savePendingNotifications(notifications: ScheduledNotification[]): void {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));
}

export async function erasePhone(): Promise<void> {
  localStorage.removeItem(SETTINGS_KEY);
  localStorage.removeItem(NOTIFICATIONS_KEY);
  await Promise.all([deleteStoredDatabase(), deleteAllFiles()]);
}
