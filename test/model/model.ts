import type { DateField, Item } from '../../src/domain/item';
import { addUtcDays } from '../properties';

export interface ModelReminder {
  itemId: string;
  keyDate: string;
  offsetDays: number;
  /** Its key date had passed during a failed sync, which may or may not have dropped it. */
  isOptional?: boolean;
}

export interface ModelItem {
  item: Item;
  /** The text of each attachment, which is also its label. */
  files: string[];
  draftFiles: string[];
}

export interface ModelBackup {
  bytes: Uint8Array;
  entries: ModelItem[];
  reminderHour: number;
}

/** What the vault should hold. It shares no logic with `src`, and does its date arithmetic in UTC. */
export interface Model {
  entries: Map<string, ModelItem>;
  reminderHour: number;
  /** The reminders that are still to be delivered, by their key. */
  openReminders: Map<string, ModelReminder>;
  deliveredKeys: Set<string>;
  backup: ModelBackup | null;
  /** In milliseconds. Null from a failure until the next complete sync. */
  pendingTimes: number[] | null;
  /** True from a storage failure until the next complete launch. */
  mayHaveOrphans: boolean;
}

export function createModel(): Model {
  return {
    entries: new Map(),
    reminderHour: 9,
    openReminders: new Map(),
    deliveredKeys: new Set(),
    backup: null,
    pendingTimes: [],
    mayHaveOrphans: false,
  };
}

export function getLocalDay(now: Date): string {
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function getFireTime(model: Model, { keyDate, offsetDays }: ModelReminder): number {
  const hour = String(model.reminderHour).padStart(2, '0');
  return Date.parse(`${addUtcDays(keyDate, -offsetDays)}T${hour}:00`);
}

export function buildKey(reminder: ModelReminder, dateField: string): string {
  return [reminder.itemId, dateField, reminder.keyDate, reminder.offsetDays].join('/');
}

/** Relies on `buildItem`: a warranty lasts 12 months, and a contract renews the day after it ends. */
function listDates(item: Item): Partial<Record<DateField, string | null>> {
  if (item.type === 'document') return { expiryDate: item.expiryDate };
  if (item.type === 'product') {
    const nextYear = Number(item.purchaseDate.slice(0, 4)) + 1;
    return { warrantyEnd: `${nextYear}${item.purchaseDate.slice(4).replace('02-29', '02-28')}` };
  }
  const { endDate, renewalDate, noticePeriod } = item;
  const noticeDeadline = endDate && noticePeriod && addUtcDays(endDate, -noticePeriod.count);
  return { endDate, renewalDate, noticeDeadline };
}

function listChosenReminders(item: Item): [key: string, reminder: ModelReminder][] {
  return Object.entries(listDates(item)).flatMap(([dateField, keyDate]) => {
    if (!keyDate) return [];
    return (item.reminderOffsets[dateField as DateField] ?? []).map((offsetDays) => {
      const reminder = { itemId: item.id, keyDate, offsetDays };
      return [buildKey(reminder, dateField), reminder] as [string, ModelReminder];
    });
  });
}

export function putEntry(model: Model, entry: ModelItem, now: Date): void {
  const { id } = entry.item;
  const chosenReminders = new Map(listChosenReminders(entry.item));
  model.entries.set(id, entry);

  for (const key of model.openReminders.keys()) {
    if (key.startsWith(id) && !chosenReminders.has(key)) model.openReminders.delete(key);
  }
  for (const [key, reminder] of chosenReminders) {
    const isNew = !model.openReminders.has(key) && !model.deliveredKeys.has(key);
    if (isNew && getFireTime(model, reminder) > now.getTime()) {
      model.openReminders.set(key, reminder);
    }
  }
}

/** Removes the deliveries too, since nothing of a deleted item may stay on the phone. */
export function removeEntry(model: Model, itemId: string): void {
  model.entries.delete(itemId);
  for (const keys of [model.openReminders, model.deliveredKeys]) {
    for (const key of keys.keys()) if (key.startsWith(itemId)) keys.delete(key);
  }
}

export function restoreEntries(
  model: Model,
  backup: ModelBackup,
  mode: 'merge' | 'replace',
  now: Date,
): void {
  if (mode === 'replace') {
    model.reminderHour = backup.reminderHour;
    for (const itemId of model.entries.keys()) {
      if (!backup.entries.some(({ item }) => item.id === itemId)) removeEntry(model, itemId);
    }
  }
  for (const entry of backup.entries) {
    if (mode === 'replace' || !model.entries.has(entry.item.id)) {
      putEntry(model, { ...entry, draftFiles: [] }, now);
    }
  }
}

export function markDelivered(model: Model, key: string): void {
  model.openReminders.delete(key);
  model.deliveredKeys.add(key);
}
