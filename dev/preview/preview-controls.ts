import type { AppActivity } from '../../src/services/device';
import type { ScheduledNotification } from '../../src/services/scheduler';

import type { PreviewSettings } from './preview-settings';
import type { ScenarioName } from './scenarios';

export type PreviewParameters = Partial<PreviewSettings> & {
  /** Erases the phone, resets its settings and loads the scenario's data. */
  scenario?: ScenarioName;
  /** Any text that `Date` parses. */
  now?: string;
};

export interface PreviewState {
  settings: PreviewSettings;
  now: Date;
  activity: AppActivity;
  isSplashVisible: boolean;
  /** Soonest first. */
  pendingNotifications: ScheduledNotification[];
  visibleNotifications: ScheduledNotification[];
  clipboardText: string | null;
}

/** What the dev panel and the browser tests can do to the simulated phone. */
export interface PreviewControls {
  getState(): PreviewState;
  /** Returns the relative paths of the app's files, under `documents/` and `cache/`. */
  listFilePaths(): Promise<string[]>;
  /** Applies at once, except `textScale` and the `databaseOpen` failure, which need `relaunch`. */
  update(changes: Partial<PreviewSettings>): void;
  setNow(now: Date | string): void;
  advanceClock(durationMs: number): void;
  /** Moves the clock to the next pending notification. */
  jumpToNextReminder(): void;
  /** Moves the clock to one minute before the next pending notification. */
  makeReminderDueInOneMinute(): void;
  setActivity(activity: AppActivity): void;
  relaunch(parameters?: PreviewParameters): void;
}

declare global {
  interface Window {
    /** Assigned once the scenario has loaded. */
    preview: PreviewControls;
  }
}

export function toQueryString(parameters: PreviewParameters & { frame?: 'none' }): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}`;
}
