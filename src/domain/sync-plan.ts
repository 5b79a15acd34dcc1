import { toCalendarDate } from './calendar-date';
import { computeFireAt, type Reminder } from './reminder';

/** iOS keeps 64 pending notifications, which leaves room for the overflow notification. */
export const MAX_PENDING_REMINDERS = 60;

export interface TimedReminder {
  reminder: Reminder;
  /** The reminder's time under the current hour and time zone. */
  fireAt: Date;
}

export interface SyncPlan {
  /** Handed to the scheduler earlier, past their time, and no longer listed. */
  fired: Reminder[];
  /** Never delivered, and now pointless because the key date has passed. */
  expired: Reminder[];
  /** Due but undelivered, grouped by item, with the nearest key date first in each group. */
  overdueGroups: Reminder[][];
  /** The soonest future reminders, which the scheduler should hold. */
  upcoming: TimedReminder[];
  /** Future reminders beyond `MAX_PENDING_REMINDERS`, soonest first. */
  deferred: TimedReminder[];
}

interface SyncContext {
  now: Date;
  reminderHour: number;
  pendingIds: Set<string>;
}

function groupByItem(reminders: Reminder[]): Reminder[][] {
  const groups = new Map<string, Reminder[]>();
  for (const reminder of reminders) {
    groups.set(reminder.itemId, [...(groups.get(reminder.itemId) ?? []), reminder]);
  }
  return [...groups.values()];
}

function compareByUrgency(first: Reminder, second: Reminder): number {
  if (first.keyDate !== second.keyDate) return first.keyDate < second.keyDate ? -1 : 1;
  return first.offsetDays - second.offsetDays;
}

/** Classifies `scheduledReminders`, which must be ordered soonest first. */
export function planSync(
  scheduledReminders: Reminder[],
  { now, reminderHour, pendingIds }: SyncContext,
): SyncPlan {
  const today = toCalendarDate(now);
  const fired: Reminder[] = [];
  const expired: Reminder[] = [];
  const overdue: Reminder[] = [];
  const future: TimedReminder[] = [];

  for (const reminder of scheduledReminders) {
    const fireAt = computeFireAt(reminder.keyDate, reminder.offsetDays, reminderHour);
    const hasLeftScheduler = reminder.notificationId !== null && !pendingIds.has(reminder.id);
    if (hasLeftScheduler && new Date(reminder.fireAt) <= now) fired.push(reminder);
    else if (fireAt > now) future.push({ reminder, fireAt });
    else if (reminder.keyDate < today) expired.push(reminder);
    else overdue.push(reminder);
  }

  return {
    fired,
    expired,
    overdueGroups: groupByItem(overdue.sort(compareByUrgency)),
    upcoming: future.slice(0, MAX_PENDING_REMINDERS),
    deferred: future.slice(MAX_PENDING_REMINDERS),
  };
}
