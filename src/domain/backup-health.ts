import type { Settings } from './settings';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_UNSAVED_AGE_MS = 14 * DAY_MS;
const DISMISSAL_DURATION_MS = 30 * DAY_MS;

/** Whether a change more than 14 days old is in no backup, and the owner has not just said no. */
export function isBackupOverdue(
  {
    firstChangeSinceBackupAt,
    backupCardDismissedAt,
  }: Pick<Settings, 'firstChangeSinceBackupAt' | 'backupCardDismissedAt'>,
  now: Date,
): boolean {
  const getAgeMs = (instant: string): number => now.getTime() - Date.parse(instant);
  if (backupCardDismissedAt && getAgeMs(backupCardDismissedAt) < DISMISSAL_DURATION_MS) {
    return false;
  }
  return (
    firstChangeSinceBackupAt !== null && getAgeMs(firstChangeSinceBackupAt) > MAX_UNSAVED_AGE_MS
  );
}
