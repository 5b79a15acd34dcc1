import { countDaysUntil } from '../domain/calendar-date';
import type { Reminder } from '../domain/reminder';
import type { Localization } from '../i18n/localization';
import type { ScheduledNotification } from '../services/scheduler';

const OVERFLOW_NOTIFICATION_ID = 'overflow';

/** Words the reminder for the day of `fireAt`. Without `itemTitle` it names no item. */
export function buildReminderNotification(
  { id, dateField, keyDate }: Reminder,
  fireAt: Date,
  itemTitle: string | undefined,
  { t, formatDate }: Localization,
): ScheduledNotification {
  const dayCount = countDaysUntil(keyDate, fireAt);
  const countdown =
    dayCount === 0 ? t('reminders.today') : t('item.countdown.days', { count: dayCount });
  const date = formatDate(keyDate, 'longWithoutYear');
  return {
    id,
    fireAt,
    title: itemTitle ?? t('reminders.privateTitle'),
    body: t(`reminders.body.${dateField}`, { countdown, date }),
  };
}

/** Stands in for the first reminder that the scheduler has no room for. */
export function buildOverflowNotification(
  fireAt: Date,
  { t }: Localization,
): ScheduledNotification {
  return {
    id: OVERFLOW_NOTIFICATION_ID,
    fireAt,
    title: t('reminders.overflowTitle'),
    body: t('reminders.overflowBody'),
  };
}
