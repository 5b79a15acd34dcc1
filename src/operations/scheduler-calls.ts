import type { Reminder } from '../domain/reminder';
import type { SyncPlan } from '../domain/sync-plan';
import type { Localization } from '../i18n/localization';
import type { ScheduledNotification } from '../services/scheduler';

import { buildOverflowNotification, buildReminderNotification } from './notification-content';

/** What one sync has read from the scheduler and the database. */
export interface SyncState {
  now: Date;
  localization: Localization;
  isPermitted: boolean;
  pendingById: Map<string, ScheduledNotification>;
  plan: SyncPlan;
  /** Empty while the app lock is on. */
  itemTitles: Map<string, string>;
}

export type SchedulerCall =
  | { method: 'cancel'; id: string }
  /** One notification stands for all the overdue reminders of an item. */
  | { method: 'schedule'; notification: ScheduledNotification; reminderIds: string[] };

type ScheduleCall = Extract<SchedulerCall, { method: 'schedule' }>;

/** The notification is worded for the first of `reminders`. */
function buildScheduleCall(
  { itemTitles, localization }: SyncState,
  reminders: [Reminder, ...Reminder[]],
  fireAt: Date,
): ScheduleCall {
  const [reminder] = reminders;
  const itemTitle = itemTitles.get(reminder.itemId);
  return {
    method: 'schedule',
    notification: buildReminderNotification(reminder, fireAt, itemTitle, localization),
    reminderIds: reminders.map(({ id }) => id),
  };
}

function listUpcomingCalls(state: SyncState): ScheduleCall[] {
  const { upcoming, deferred } = state.plan;
  const calls = upcoming.map(({ reminder, fireAt }) =>
    buildScheduleCall(state, [reminder], fireAt),
  );
  const [firstDeferred] = deferred;
  if (!firstDeferred) return calls;
  const notification = buildOverflowNotification(firstDeferred.fireAt, state.localization);
  return [...calls, { method: 'schedule', notification, reminderIds: [] }];
}

function listCancelCalls({ pendingById }: SyncState, keptCalls: ScheduleCall[]): SchedulerCall[] {
  const keptIds = new Set(keptCalls.map(({ notification }) => notification.id));
  return [...pendingById.keys()]
    .filter((id) => !keptIds.has(id))
    .map((id) => ({ method: 'cancel', id }));
}

function isPending({ pendingById }: SyncState, expected: ScheduledNotification): boolean {
  const pending = pendingById.get(expected.id);
  return (
    pending?.fireAt.getTime() === expected.fireAt.getTime() &&
    pending.title === expected.title &&
    pending.body === expected.body
  );
}

/** Cancellations come first, so that the scheduler never holds more than its limit. */
export function listSchedulerCalls(state: SyncState, rescheduleAll: boolean): SchedulerCall[] {
  if (!state.isPermitted) return listCancelCalls(state, []);
  const upcomingCalls = listUpcomingCalls(state);
  return [
    ...listCancelCalls(state, upcomingCalls),
    ...state.plan.overdueGroups.map((group) => buildScheduleCall(state, group, state.now)),
    ...upcomingCalls.filter(({ notification }) => rescheduleAll || !isPending(state, notification)),
  ];
}

/** Returns `reminders` with the `notificationId` and `fireAt` that they have after `calls`. */
export function applySchedulerCalls(
  { pendingById }: SyncState,
  reminders: Reminder[],
  calls: SchedulerCall[],
): Reminder[] {
  const notificationsById = new Map(pendingById);
  for (const call of calls) {
    if (call.method === 'cancel') notificationsById.delete(call.id);
    else call.reminderIds.forEach((id) => notificationsById.set(id, call.notification));
  }

  return reminders.map((reminder) => {
    const notification = notificationsById.get(reminder.id);
    if (!notification) return { ...reminder, notificationId: null };
    return { ...reminder, notificationId: reminder.id, fireAt: notification.fireAt.toISOString() };
  });
}
