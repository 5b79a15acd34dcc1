import { toCalendarDate } from './calendar-date';
import { computeFireAt, type Reminder } from './reminder';

/** iOS keeps 64 pending notifications, which leaves room for the overflow notification. */
export const MAX_PENDING_REMINDERS = 60;

export interface TimedReminder {
  reminder: Reminder;
  /** The reminder's time under the current hour and time zone. */
  fireAt: Date;
}

/** The overdue reminders of one item, nearest key date first. */
type OverdueGroup = [Reminder, ...Reminder[]];

export interface SyncPlan {
  /** Handed to the scheduler earlier, past their time, and no longer listed. */
  fired: Reminder[];
  /** Never delivered, and now pointless because the key date has passed. */
  expired: Reminder[];
  /** Cancelled by a save, and still recorded as held by the scheduler. */
  withdrawn: Reminder[];
  /** Due but undelivered. */
  overdueGroups: OverdueGroup[];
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

function groupByItem(reminders: Reminder[]): OverdueGroup[] {
  const groups = new Map<string, OverdueGroup>();
  for (const reminder of reminders) {
    const group = groups.get(reminder.itemId);
    if (group) group.push(reminder);
    else groups.set(reminder.itemId, [reminder]);
  }
  return [...groups.values()];
}

function compareByUrgency(first: Reminder, second: Reminder): number {
  if (first.keyDate !== second.keyDate) return first.keyDate < second.keyDate ? -1 : 1;
  return first.offsetDays - second.offsetDays;
}

/** Classifies `reminders`, which must be ordered soonest first. */
export function planSync(
  reminders: Reminder[],
  { now, reminderHour, pendingIds }: SyncContext,
): SyncPlan {
  const today = toCalendarDate(now);
  const fired: Reminder[] = [];
  const expired: Reminder[] = [];
  const withdrawn: Reminder[] = [];
  const overdue: Reminder[] = [];
  const future: TimedReminder[] = [];

  for (const reminder of reminders) {
    const fireAt = computeFireAt(reminder.keyDate, reminder.offsetDays, reminderHour);
    const hasLeftScheduler = reminder.notificationId !== null && !pendingIds.has(reminder.id);
    if (hasLeftScheduler && new Date(reminder.fireAt) <= now) fired.push(reminder);
    else if (reminder.state === 'cancelled') withdrawn.push(reminder);
    else if (fireAt > now) future.push({ reminder, fireAt });
    else if (reminder.keyDate < today) expired.push(reminder);
    else overdue.push(reminder);
  }

  return {
    fired,
    expired,
    withdrawn,
    overdueGroups: groupByItem(overdue.sort(compareByUrgency)),
    upcoming: future.slice(0, MAX_PENDING_REMINDERS),
    deferred: future.slice(MAX_PENDING_REMINDERS),
  };
}
