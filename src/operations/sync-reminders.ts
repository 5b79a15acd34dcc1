import {
  closeReminders,
  listRemindersToSync,
  readItemTitles,
  updateNotificationColumns,
} from '../database/reminders';
import { readSettings } from '../database/settings';
import { toCalendarDate } from '../domain/calendar-date';
import type { Reminder } from '../domain/reminder';
import { planSync, type SyncPlan } from '../domain/sync-plan';
import type { Scheduler } from '../services/scheduler';

import {
  applySchedulerCalls,
  listSchedulerCalls,
  type SchedulerCall,
  type SyncState,
} from './scheduler-calls';
import { resolveLocalization, type Vault } from './vault';

interface SyncOptions {
  /** Schedules listed notifications again too: Android keeps its list when it loses its alarms. */
  rescheduleAll?: boolean;
}

async function readSyncState(vault: Vault): Promise<SyncState> {
  const { database, services } = vault;
  const isPermitted = (await services.notifications.getPermission()) === 'granted';
  const pending = await services.scheduler.listScheduled();
  const now = services.clock.getNow();
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));

  return database.read(async (connection) => {
    const { language, reminderHour, appLockEnabled } = await readSettings(connection);
    const reminders = await listRemindersToSync(connection, toCalendarDate(now));
    return {
      now,
      localization: resolveLocalization(vault, language),
      isPermitted,
      pendingById,
      plan: planSync(reminders, { now, reminderHour, pendingIds: new Set(pendingById.keys()) }),
      itemTitles: appLockEnabled ? new Map() : await readItemTitles(connection, reminders),
    };
  });
}

function listOpenReminders({ withdrawn, overdueGroups, upcoming, deferred }: SyncPlan): Reminder[] {
  const futureReminders = [...upcoming, ...deferred].map(({ reminder }) => reminder);
  return [...withdrawn, ...overdueGroups.flat(), ...futureReminders];
}

/**
 * Stores the outcome of `calls` before they are made. Stored afterwards, a failed write would
 * leave no record of a notification that was delivered, and the next sync would repeat it.
 */
async function storeExpectedOutcome(
  { database }: Vault,
  state: SyncState,
  calls: SchedulerCall[],
): Promise<void> {
  const { fired, expired } = state.plan;
  const reminders = listOpenReminders(state.plan);
  const changedReminders = applySchedulerCalls(state, reminders, calls).filter(
    ({ notificationId, fireAt }, index) =>
      notificationId !== reminders[index]?.notificationId || fireAt !== reminders[index].fireAt,
  );
  if (fired.length + expired.length + changedReminders.length === 0) return;

  await database.write(async (transaction) => {
    await closeReminders(transaction, fired, 'fired');
    await closeReminders(transaction, expired, 'cancelled');
    await updateNotificationColumns(transaction, changedReminders);
  });
}

function callScheduler(scheduler: Scheduler, call: SchedulerCall): Promise<void> {
  if (call.method === 'cancel') return scheduler.cancel(call.id);
  const { id, fireAt, title, body } = call.notification;
  return scheduler.schedule(id, fireAt, title, body);
}

/** When a call fails, the rows are corrected to the outcome of the calls before it. */
async function makeCalls(
  { database, services }: Vault,
  state: SyncState,
  calls: SchedulerCall[],
): Promise<void> {
  for (const [index, call] of calls.entries()) {
    try {
      await callScheduler(services.scheduler, call);
    } catch (error) {
      const openReminders = listOpenReminders(state.plan);
      const reminders = applySchedulerCalls(state, openReminders, calls.slice(0, index));
      await database.write((transaction) => updateNotificationColumns(transaction, reminders));
      throw error;
    }
  }
}

async function runSync(vault: Vault, { rescheduleAll = false }: SyncOptions): Promise<void> {
  const state = await readSyncState(vault);
  const { isPermitted, localization, plan } = state;
  if (isPermitted) {
    await vault.services.notifications.configureChannel(localization.t('reminders.channelName'));
  }

  // The failed sync may have been the one at launch, which repairs lost alarms.
  const calls = listSchedulerCalls(state, rescheduleAll || vault.hasLastSyncFailed);
  await storeExpectedOutcome(vault, state, calls);
  await makeCalls(vault, state, calls);

  if (isPermitted && plan.overdueGroups.length > 0) {
    await vault.database.write((transaction) =>
      closeReminders(transaction, plan.overdueGroups.flat(), 'fired'),
    );
  }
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
