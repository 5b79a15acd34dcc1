import { addCalendarDays, toLocalInstant, type CalendarDate } from './calendar-date';
import type { DateField, Item, OffsetDays } from './item';
import { listLifetimeKeyDates } from './key-dates';
import { computeNoticeDeadline } from './notice-deadline';

/** What identifies a reminder. The same one is never delivered twice. */
export interface ReminderKey {
  itemId: string;
  dateField: DateField;
  keyDate: CalendarDate;
  offsetDays: OffsetDays;
}

export interface Reminder extends ReminderKey {
  id: string;
  /** An ISO instant. It follows the hour and time zone once the reminder is among the soonest. */
  fireAt: string;
  /** Equal to `id` while the scheduler holds the reminder, even a cancelled one. */
  notificationId: string | null;
  state: 'scheduled' | 'fired' | 'cancelled';
}

export function computeFireAt(date: CalendarDate, offsetDays: number, reminderHour: number): Date {
  return toLocalInstant(addCalendarDays(date, -offsetDays), reminderHour);
}

export function serializeReminderKey(key: ReminderKey): string {
  return `${key.itemId} ${key.dateField} ${key.keyDate} ${key.offsetDays}`;
}

/** The deadline of a later term reminds only once the term before it has ended. */
function isCurrentWhenFired(item: Item, { dateField, keyDate, offsetDays }: ReminderKey): boolean {
  if (item.type !== 'contract' || dateField !== 'noticeDeadline') return true;
  return computeNoticeDeadline(item, addCalendarDays(keyDate, -offsetDays)) === keyDate;
}

function listChosenReminders(item: Item): ReminderKey[] {
  return listLifetimeKeyDates(item)
    .flatMap(({ dateField, date }) =>
      (item.reminderOffsets[dateField] ?? []).map((offsetDays) => ({
        itemId: item.id,
        dateField,
        keyDate: date,
        offsetDays,
      })),
    )
    .filter((key) => isCurrentWhenFired(item, key));
}

interface ReminderContext {
  now: Date;
  reminderHour: number;
  createId: () => string;
}

/** Returns the rows to write so that `storedReminders` match the offsets chosen in `items`. */
export function planReminderChanges(
  items: Item[],
  storedReminders: Reminder[],
  { now, reminderHour, createId }: ReminderContext,
): Reminder[] {
  const unmatchedReminders = new Map(
    storedReminders.map((row) => [serializeReminderKey(row), row]),
  );
  const changes: Reminder[] = [];

  for (const key of items.flatMap(listChosenReminders)) {
    const stored = unmatchedReminders.get(serializeReminderKey(key));
    unmatchedReminders.delete(serializeReminderKey(key));
    if (stored && stored.state !== 'cancelled') continue;

    const fireAt = computeFireAt(key.keyDate, key.offsetDays, reminderHour);
    if (fireAt <= now) continue;
    const reminder = stored ?? {
      ...key,
      id: createId(),
      fireAt: fireAt.toISOString(),
      notificationId: null,
    };
    changes.push({ ...reminder, state: 'scheduled' });
  }

  // `notificationId` stays, since only a sync can tell whether the notification was delivered.
  for (const reminder of unmatchedReminders.values()) {
    if (reminder.state === 'scheduled') changes.push({ ...reminder, state: 'cancelled' });
  }
  return changes;
}
