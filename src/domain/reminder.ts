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
  /** Set while the scheduler holds the reminder, and then equal to `id`. */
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
    const id = stored?.id ?? createId();
    changes.push({
      ...key,
      id,
      fireAt: fireAt.toISOString(),
      notificationId: null,
      state: 'scheduled',
    });
  }

  for (const reminder of unmatchedReminders.values()) {
    if (reminder.state !== 'scheduled') continue;
    const wasDelivered = reminder.notificationId !== null && new Date(reminder.fireAt) <= now;
    changes.push({
      ...reminder,
      notificationId: null,
      state: wasDelivered ? 'fired' : 'cancelled',
    });
  }
  return changes;
}
