import assert from 'node:assert/strict';

import type { Reminder } from '../../src/domain/reminder';

import { buildKey, getFireTime, getLocalDay, markDelivered, type Model } from './model';
import type { Simulation } from './simulation';

const PENDING_LIMIT = 60;

type SyncOutcome = 'none' | 'complete' | 'uncertain';

/** Falls back to `reminderId` for the notification of a deleted item. */
function findKey(rows: Reminder[], reminderId: string): string {
  const row = rows.find(({ id }) => id === reminderId);
  return row ? buildKey(row, row.dateField) : reminderId;
}

/** A notification that a sync delivered stands for every overdue reminder of its item. */
function acceptCatchUp(model: Model, key: string, now: Date): void {
  const reminder = model.openReminders.get(key);
  assert.ok(reminder, `${key} was delivered by a sync, but is not owed`);
  assert.ok(getFireTime(model, reminder) <= now.getTime(), `${key} was delivered early`);
  assert.ok(reminder.keyDate >= getLocalDay(now), `${key} was delivered after its key date`);

  for (const [otherKey, other] of model.openReminders) {
    const isOverdue = getFireTime(model, other) <= now.getTime();
    if (other.itemId === reminder.itemId && isOverdue) markDelivered(model, otherKey);
  }
}

function checkDeliveries(
  { model, services }: Simulation,
  rows: Reminder[],
  isFromSync: boolean,
): void {
  for (const { id } of services.scheduler.delivered.splice(0)) {
    if (id === 'overflow') continue;
    const key = findKey(rows, id);
    assert.ok(!model.deliveredKeys.has(key), `${key} was delivered twice`);
    if (isFromSync) {
      acceptCatchUp(model, key, services.clock.getNow());
      continue;
    }
    // After a failure, the scheduler may still hold a reminder that was turned off or deleted.
    assert.ok(model.openReminders.has(key) || model.pendingTimes === null, `${key} is not owed`);
    markDelivered(model, key);
  }
}

function dropExpiredReminders(model: Model, now: Date, outcome: SyncOutcome): void {
  for (const [key, reminder] of model.openReminders) {
    if (reminder.keyDate < getLocalDay(now)) reminder.isOptional = true;
    if (reminder.isOptional && outcome === 'complete') model.openReminders.delete(key);
  }
}

function checkCompleteSync({ model, services }: Simulation, rows: Reminder[]): void {
  const nowMs = services.clock.getNow().getTime();
  const fireTimes = new Map(
    [...model.openReminders].map(([key, reminder]) => [key, getFireTime(model, reminder)]),
  );
  const missedReminders = [...fireTimes].filter(([, fireTime]) => fireTime <= nowMs);
  const scheduledRows = rows.filter(({ state }) => state === 'scheduled');
  assert.deepEqual(missedReminders, []);
  assert.deepEqual(
    scheduledRows.map((row) => buildKey(row, row.dateField)).sort(),
    [...fireTimes.keys()].sort(),
  );

  const pending = services.scheduler.getPending().filter(({ id }) => id !== 'overflow');
  assert.equal(pending.length, Math.min(fireTimes.size, PENDING_LIMIT));
  for (const { id, fireAt, title } of pending) {
    const key = findKey(rows, id);
    const itemId = model.openReminders.get(key)?.itemId ?? '';
    assert.equal(
      fireAt.getTime(),
      fireTimes.get(key),
      `${key} is pending at ${fireAt.toISOString()}`,
    );
    assert.equal(title, model.entries.get(itemId)?.item.title);
  }
  // The overflow notification has the time of the first reminder beyond the limit.
  model.pendingTimes = [...fireTimes.values()].sort((a, b) => a - b).slice(0, PENDING_LIMIT + 1);
}

/** Compares the reminder rows and the notifications with the model, and brings it up to date. */
export function checkReminders(simulation: Simulation, outcome: SyncOutcome): void {
  const { model, services } = simulation;
  const now = services.clock.getNow();
  const rows = services.databaseFile.inspectRows<Reminder>('SELECT * FROM reminders');

  checkDeliveries(simulation, rows, outcome !== 'none');
  if (outcome !== 'none') dropExpiredReminders(model, now, outcome);
  if (outcome === 'complete') checkCompleteSync(simulation, rows);
  if (outcome === 'uncertain') model.pendingTimes = null;

  const pendingTimes = services.scheduler.getPending().map(({ fireAt }) => fireAt.getTime());
  assert.ok(
    pendingTimes.length <= PENDING_LIMIT + 1,
    `${pendingTimes.length} notifications are pending`,
  );
  if (model.pendingTimes === null) return;
  assert.deepEqual(
    pendingTimes,
    model.pendingTimes.filter((fireTime) => fireTime > now.getTime()),
  );
}
