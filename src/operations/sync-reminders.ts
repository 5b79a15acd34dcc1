import {
  listRemindersToSync,
  readItemTitles,
  updateScheduledReminders,
} from '../database/reminders';
import { readSettings } from '../database/settings';
import { toCalendarDate } from '../domain/calendar-date';
import type { Reminder } from '../domain/reminder';
import { planSync, type SyncPlan } from '../domain/sync-plan';
import { getLocalization, type Localization } from '../i18n/localization';
import type { ScheduledNotification } from '../services/scheduler';

import { buildOverflowNotification, buildReminderNotification } from './notification-content';
import type { Vault } from './vault';

interface SyncOptions {
  /** Schedules listed notifications again too: Android keeps its list when it loses its alarms. */
  rescheduleAll?: boolean;
}

interface SyncState {
  now: Date;
  localization: Localization;
  isPermitted: boolean;
  pendingById: Map<string, ScheduledNotification>;
  plan: SyncPlan;
  /** Empty while the app lock is on. */
  itemTitles: Map<string, string>;
}

async function readSyncState({ database, services }: Vault): Promise<SyncState> {
  const isPermitted = (await services.notifications.getPermission()) === 'granted';
  const pending = await services.scheduler.listScheduled();
  const now = services.clock.getNow();
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));

  return database.read(async (connection) => {
    const { language, reminderHour, appLockEnabled } = await readSettings(connection);
    const reminders = await listRemindersToSync(connection, toCalendarDate(now));
    return {
      now,
      localization: getLocalization(language, services.device.getLocale().languageTags),
      isPermitted,
      pendingById,
      plan: planSync(reminders, { now, reminderHour, pendingIds: new Set(pendingById.keys()) }),
      itemTitles: appLockEnabled ? new Map() : await readItemTitles(connection, reminders),
    };
  });
}

async function updateReminders({ database }: Vault, reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0) return;
  await database.write((transaction) => updateScheduledReminders(transaction, reminders));
}

function closeReminder(reminder: Reminder, state: 'fired' | 'cancelled'): Reminder {
  return { ...reminder, state, notificationId: null };
}

/**
 * Closes finished reminders, and clears `notificationId` of those that the scheduler will not
 * hold. This comes before cancelling: an unlisted reminder that still had it would count as fired.
 */
function releaseReminders(
  vault: Vault,
  { plan, pendingById, isPermitted }: SyncState,
): Promise<void> {
  const isHeld = ({ id }: Reminder): boolean => isPermitted && pendingById.has(id);
  const releasedReminders = [
    ...plan.overdueGroups.flat(),
    ...plan.upcoming.map(({ reminder }) => reminder).filter((reminder) => !isHeld(reminder)),
    ...plan.deferred.map(({ reminder }) => reminder),
  ].filter(({ notificationId }) => notificationId !== null);

  return updateReminders(vault, [
    ...plan.fired.map((reminder) => closeReminder(reminder, 'fired')),
    ...plan.expired.map((reminder) => closeReminder(reminder, 'cancelled')),
    ...releasedReminders.map((reminder) => ({ ...reminder, notificationId: null })),
  ]);
}

function buildNotification(
  state: SyncState,
  reminder: Reminder,
  fireAt: Date,
): ScheduledNotification {
  const itemTitle = state.itemTitles.get(reminder.itemId);
  return buildReminderNotification(reminder, fireAt, itemTitle, state.localization);
}

function findOverflowNotification({
  plan,
  localization,
}: SyncState): ScheduledNotification | undefined {
  const [firstDeferred] = plan.deferred;
  return firstDeferred && buildOverflowNotification(firstDeferred.fireAt, localization);
}

async function cancelUnexpected({ services }: Vault, state: SyncState): Promise<void> {
  const expectedIds = state.isPermitted
    ? [
        ...state.plan.upcoming.map(({ reminder }) => reminder.id),
        findOverflowNotification(state)?.id,
      ]
    : [];
  for (const id of state.pendingById.keys()) {
    if (!expectedIds.includes(id)) await services.scheduler.cancel(id);
  }
}

function schedule(
  { services }: Vault,
  { id, fireAt, title, body }: ScheduledNotification,
): Promise<void> {
  return services.scheduler.schedule(id, fireAt, title, body);
}

async function deliverOverdue(vault: Vault, state: SyncState): Promise<void> {
  const firedReminders: Reminder[] = [];
  try {
    for (const group of state.plan.overdueGroups) {
      const [mostUrgent] = group;
      if (mostUrgent) await schedule(vault, buildNotification(state, mostUrgent, state.now));
      firedReminders.push(...group.map((reminder) => closeReminder(reminder, 'fired')));
    }
  } finally {
    await updateReminders(vault, firedReminders);
  }
}

function isPending({ pendingById }: SyncState, expected: ScheduledNotification): boolean {
  const pending = pendingById.get(expected.id);
  return (
    pending?.fireAt.getTime() === expected.fireAt.getTime() &&
    pending.title === expected.title &&
    pending.body === expected.body
  );
}

async function scheduleUpcoming(
  vault: Vault,
  state: SyncState,
  options: SyncOptions,
): Promise<void> {
  const ensureScheduled = async (notification: ScheduledNotification): Promise<void> => {
    if (options.rescheduleAll || !isPending(state, notification)) {
      await schedule(vault, notification);
    }
  };

  const changedReminders: Reminder[] = [];
  try {
    for (const { reminder, fireAt } of state.plan.upcoming) {
      await ensureScheduled(buildNotification(state, reminder, fireAt));
      const isRecorded =
        state.pendingById.has(reminder.id) &&
        reminder.notificationId !== null &&
        reminder.fireAt === fireAt.toISOString();
      if (isRecorded) continue;
      changedReminders.push({
        ...reminder,
        notificationId: reminder.id,
        fireAt: fireAt.toISOString(),
      });
    }
    const overflowNotification = findOverflowNotification(state);
    if (overflowNotification) await ensureScheduled(overflowNotification);
  } finally {
    await updateReminders(vault, changedReminders);
  }
}

async function runSync(vault: Vault, options: SyncOptions): Promise<void> {
  const state = await readSyncState(vault);
  await releaseReminders(vault, state);
  await cancelUnexpected(vault, state);
  if (!state.isPermitted) return;
  await vault.services.notifications.configureChannel(
    state.localization.t('reminders.channelName'),
  );
  await deliverOverdue(vault, state);
  await scheduleUpcoming(vault, state, options);
}

/**
 * Makes the scheduler match the database. It is idempotent and never rejects: a failure sets
 * `vault.hasLastSyncFailed`, and the next call repairs it.
 */
export function syncReminders(vault: Vault, options: SyncOptions = {}): Promise<void> {
  return vault.enqueueSync(async () => {
    const [result] = await Promise.allSettled([runSync(vault, options)]);
    vault.hasLastSyncFailed = result.status === 'rejected';
  });
}
