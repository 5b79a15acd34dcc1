import * as z from 'zod';

import { offsetsSchema } from './item';

export const LANGUAGES = ['en', 'ro', 'de'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** The settings that a backup carries. */
export const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  defaultOffsets: offsetsSchema,
  reminderHour: z.int().min(0).max(23),
});

export type Preferences = z.output<typeof preferencesSchema>;

/** Instants are ISO strings. */
export interface Settings extends Preferences {
  onboardingDone: boolean;
  premiumActive: boolean;
  premiumExpiresAt: string | null;
  appLockEnabled: boolean;
  lastBackupAt: string | null;
  /** When the oldest change that is in no backup was made. */
  firstChangeSinceBackupAt: string | null;
  backupCardDismissedAt: string | null;
}
