import type { CalendarDate } from '../domain/calendar-date';
import type { Reminder } from '../domain/reminder';
import { MAX_PENDING_REMINDERS } from '../domain/sync-plan';
import type { Database } from '../services/database';

import { JSON_LIST, upsertRows, type Table } from './sql';

const REMINDERS: Table = {
  name: 'reminders',
  columns: [
    'id',
    'itemId',
    'dateField',
    'keyDate',
    'offsetDays',
    'fireAt',
    'notificationId',
    'state',
  ],
};
const COLUMNS = REMINDERS.columns.join(', ');

/** Lists the reminders of `itemIds` in every state, soonest first. */
export function listReminders(database: Database, itemIds: string[]): Promise<Reminder[]> {
  return database.queryRows(
    `SELECT ${COLUMNS} FROM reminders WHERE itemId IN ${JSON_LIST} ORDER BY fireDate`,
    [JSON.stringify(itemIds)],
  );
}

/**
 * Lists, soonest first, the reminders that a sync can affect: those that the scheduler holds, the
 * scheduled ones due by `today`, and the next ones up to the first that it has no room for.
 */
export function listRemindersToSync(database: Database, today: CalendarDate): Promise<Reminder[]> {
  return database.queryRows(
    `SELECT ${COLUMNS} FROM reminders WHERE rowid IN (
       SELECT rowid FROM reminders WHERE state = 'scheduled' AND fireDate <= ?
       UNION ALL SELECT rowid FROM reminders WHERE notificationId IS NOT NULL
       UNION ALL SELECT * FROM (
         SELECT rowid FROM reminders WHERE state = 'scheduled' AND fireDate > ?
         ORDER BY fireDate, id LIMIT ?
       )
     )
     ORDER BY fireDate, id`,
    // A reminder that fired before a flight west can be dated after `today`, so leave a margin.
    [today, today, 2 * MAX_PENDING_REMINDERS + 1],
  );
}

export async function readItemTitles(
  database: Database,
  reminders: Reminder[],
): Promise<Map<string, string>> {
  const rows = await database.queryRows<{ id: string; title: string }>(
    `SELECT id, title FROM items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(reminders.map(({ itemId }) => itemId))],
  );
  return new Map(rows.map(({ id, title }) => [id, title]));
}

export async function findReminderItemId(
  database: Database,
  reminderId: string,
): Promise<string | null> {
  const [row] = await database.queryRows<{ itemId: string }>(
    'SELECT itemId FROM reminders WHERE id = ?',
    [reminderId],
  );
  return row?.itemId ?? null;
}

export function upsertReminders(database: Database, reminders: Reminder[]): Promise<void> {
  return upsertRows(database, REMINDERS, reminders);
}

/** Leaves `state` alone, since a save may have changed it since `reminders` were read. */
export async function updateNotificationColumns(
  database: Database,
  reminders: Reminder[],
): Promise<void> {
  if (reminders.length === 0) return;
  await database.run(
    `UPDATE reminders SET fireAt = value ->> 'fireAt', notificationId = value ->> 'notificationId'
     FROM json_each(?) WHERE reminders.id = value ->> 'id'`,
    [JSON.stringify(reminders)],
  );
}

export async function closeReminders(
  database: Database,
  reminders: Reminder[],
  state: 'fired' | 'cancelled',
): Promise<void> {
  if (reminders.length === 0) return;
  await database.run(
    `UPDATE reminders SET state = ?, notificationId = NULL WHERE id IN ${JSON_LIST}`,
    [state, JSON.stringify(reminders.map(({ id }) => id))],
  );
}
