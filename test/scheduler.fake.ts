import type { Clock } from '../src/services/clock';
import type { ScheduledNotification, Scheduler } from '../src/services/scheduler';

const IOS_MAX_PENDING_COUNT = 64;

export interface SchedulerCall {
  method: keyof Scheduler;
  id?: string;
}

export interface FakeScheduler extends Scheduler {
  /** Every notification that was shown, oldest first. Dismissal does not remove an entry. */
  delivered: ScheduledNotification[];
  calls: SchedulerCall[];
  /** Makes the three `Scheduler` methods reject. */
  isFailing: boolean;
  /** Keeps due notifications pending, as inexact alarms do. */
  isDelayingAlarms: boolean;
  /** Returns the pending notifications, soonest first, without logging a call. */
  getPending(): ScheduledNotification[];
  deliverDue(): void;
  /** As after an Android force stop: entries stay listed, but fire only if scheduled again. */
  loseAlarms(): void;
}

export interface FakeSchedulerOptions {
  clock: Clock;
  initialPending?: ScheduledNotification[];
  /** Returns false when the notification is dropped, as it is without permission. */
  present?: (notification: ScheduledNotification) => boolean;
  onPendingChange?: (pending: ScheduledNotification[]) => void;
}

export function createFakeScheduler({
  clock,
  initialPending = [],
  present = () => true,
  onPendingChange,
}: FakeSchedulerOptions): FakeScheduler {
  const pendingById = new Map(initialPending.map((entry) => [entry.id, entry]));
  const lostIds = new Set<string>();

  function recordCall(call: SchedulerCall): void {
    scheduler.calls.push(call);
    if (scheduler.isFailing) throw new Error(`Scheduler.${call.method} failed: isFailing is set`);
  }

  function removePending(id: string): void {
    pendingById.delete(id);
    lostIds.delete(id);
    onPendingChange?.(scheduler.getPending());
  }

  const scheduler: FakeScheduler = {
    delivered: [],
    calls: [],
    isFailing: false,
    isDelayingAlarms: false,

    async schedule(id, fireAt, title, body) {
      recordCall({ method: 'schedule', id });
      removePending(id);
      pendingById.set(id, { id, fireAt, title, body });
      if (fireAt <= clock.getNow()) scheduler.deliverDue();
      // iOS keeps the most recently scheduled notifications, not the soonest.
      const [oldestId] = pendingById.keys();
      if (oldestId && pendingById.size > IOS_MAX_PENDING_COUNT) removePending(oldestId);
      onPendingChange?.(scheduler.getPending());
    },

    async cancel(id) {
      recordCall({ method: 'cancel', id });
      removePending(id);
    },

    async listScheduled() {
      recordCall({ method: 'listScheduled' });
      return [...pendingById.values()];
    },

    getPending: () => [...pendingById.values()].sort((a, b) => +a.fireAt - +b.fireAt),

    deliverDue() {
      if (scheduler.isDelayingAlarms) return;
      const now = clock.getNow();
      for (const notification of scheduler.getPending()) {
        if (notification.fireAt > now || lostIds.has(notification.id)) continue;
        removePending(notification.id);
        if (present(notification)) scheduler.delivered.push(notification);
      }
    },

    loseAlarms() {
      for (const id of pendingById.keys()) lostIds.add(id);
    },
  };
  return scheduler;
}
