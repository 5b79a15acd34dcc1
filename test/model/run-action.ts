import assert from 'node:assert/strict';

import { listAttachments } from '../../src/database/attachments';
import { OFFSET_DAYS, type Item } from '../../src/domain/item';
import { deleteItem } from '../../src/operations/delete-item';
import { openVault } from '../../src/operations/open-vault';
import { pickAttachments } from '../../src/operations/pick-attachments';
import { renewItem } from '../../src/operations/renew-item';
import { saveItem } from '../../src/operations/save-item';
import { syncReminders } from '../../src/operations/sync-reminders';
import { updateSettings } from '../../src/operations/update-settings';
import { createId } from '../../src/operations/vault';
import { buildDraft } from '../attach-files';
import { createBackupBytes, restoreBytes } from '../backup-steps';
import { writeLibraryCopy } from '../library-cache.fake';
import { addUtcDays } from '../properties';
import { setTimeZone } from '../time-zone';

import { getLocalDay, putEntry, removeEntry, restoreEntries, type ModelItem } from './model';
import type { Simulation } from './simulation';
import { buildItem, type Action, type Terms } from './steps';

type ItemAction = Extract<Action, { itemIndex: number }>;
type ActionNamed<Name> = Extract<Action, { name: Name }>;

/** Seven contracts with nine reminders each exceed the 60 that the scheduler is given. */
const BEYOND_LIMIT_ITEM_COUNT = 7;

function getNow({ services }: Simulation): Date {
  return services.clock.getNow();
}

async function simulateSave(
  simulation: Simulation,
  entry: ModelItem,
  removesFile = false,
): Promise<void> {
  const { vault, model } = simulation;
  const { item, files, draftFiles } = entry;
  const removedCount = removesFile && files.length > 0 ? 1 : 0;
  const attachments = await vault.database.read((database) => listAttachments(database, item.id));

  await saveItem(
    vault,
    item,
    attachments.slice(0, removedCount).map(({ id }) => id),
  );
  const savedFiles = [...files.slice(removedCount), ...draftFiles];
  putEntry(model, { item, files: savedFiles, draftFiles: [] }, getNow(simulation));
}

function simulateAdd(simulation: Simulation, type: Item['type'], terms: Terms): Promise<void> {
  const id = createId(simulation.vault);
  const item = buildItem({ id, type, title: `Item ${id}` }, terms, getLocalDay(getNow(simulation)));
  return simulateSave(simulation, { item, files: [], draftFiles: [] });
}

function simulateEdit(
  simulation: Simulation,
  entry: ModelItem,
  action: ActionNamed<'edit'>,
): Promise<void> {
  const { id, type } = entry.item;
  const title = `Item ${createId(simulation.vault)}`;
  const item = action.terms
    ? buildItem({ id, type, title }, action.terms, getLocalDay(getNow(simulation)))
    : { ...entry.item, title };
  return simulateSave(simulation, { ...entry, item }, action.removesFile);
}

function toggleOffset(item: Item, toggledDays: number): Item {
  const toggledEntries = Object.entries(item.reminderOffsets).map(([dateField, offsets]) => [
    dateField,
    OFFSET_DAYS.filter((days) => offsets.includes(days) !== (days === toggledDays)),
  ]);
  return { ...item, reminderOffsets: Object.fromEntries(toggledEntries) };
}

async function simulateAttach(
  simulation: Simulation,
  entry: ModelItem,
  { source, isSaved }: ActionNamed<'attach'>,
): Promise<boolean> {
  const { injector, model, services, vault } = simulation;
  const text = `%PDF-1.7 %${createId(vault)}`;
  // A queued file would be left for a later step when this one fails before the picker opens.
  services.picker.pickImages = services.picker.pickPdfs = async () => [
    { name: text, uri: await writeLibraryCopy(services.files, 'tmp', Buffer.from(text)) },
  ];

  const { failures } = await pickAttachments(vault, { source, draft: buildDraft(entry.item) });
  if (failures.length > 0) {
    assert.ok(injector.hasTriggered(), `the import failed without a fault: ${failures[0]?.reason}`);
    return false;
  }
  const draftEntry = { ...entry, draftFiles: [...entry.draftFiles, text] };
  model.entries.set(entry.item.id, draftEntry);
  if (isSaved) await simulateSave(simulation, draftEntry);
  return isSaved;
}

async function simulateRenew(
  simulation: Simulation,
  entry: ModelItem,
  dayCount: number,
): Promise<boolean> {
  const { item } = entry;
  if (item.type === 'product') return false;
  const fromDate = (item.type === 'document' ? item.expiryDate : item.endDate) ?? '';
  const toDate = addUtcDays(fromDate, dayCount);
  const now = getNow(simulation);

  await renewItem(simulation.vault, { item, fromDate, toDate });
  const dates =
    item.type === 'document'
      ? { expiryDate: toDate }
      : { endDate: toDate, renewalDate: addUtcDays(toDate, 1) };
  const renewedItem = { ...item, ...dates, updatedAt: now.toISOString() };
  putEntry(simulation.model, { ...entry, item: renewedItem }, now);
  return true;
}

export async function simulateRelaunch(simulation: Simulation): Promise<void> {
  simulation.vault = await openVault(simulation.services);
  simulation.model.mayHaveOrphans = false;
  await syncReminders(simulation.vault, { rescheduleAll: true });
}

async function runItemAction(simulation: Simulation, action: ItemAction): Promise<boolean> {
  const { model, vault } = simulation;
  const entry = [...model.entries.values()][action.itemIndex % model.entries.size];
  if (!entry) return false;

  switch (action.name) {
    case 'edit':
      await simulateEdit(simulation, entry, action);
      return true;
    case 'toggleOffset':
      await simulateSave(simulation, {
        ...entry,
        item: toggleOffset(entry.item, action.offsetDays),
      });
      return true;
    case 'attach':
      return simulateAttach(simulation, entry, action);
    case 'renew':
      return simulateRenew(simulation, entry, action.dayCount);
    case 'delete':
      await deleteItem(vault, entry.item.id);
      removeEntry(model, entry.item.id);
      return true;
  }
}

/**
 * Runs `action` on the app and, unless the app rejects it, on the model. Returns whether it ends
 * with a sync.
 */
export async function runAction(simulation: Simulation, action: Action): Promise<boolean> {
  const { model, services, vault } = simulation;
  switch (action.name) {
    case 'add':
      await simulateAdd(simulation, action.type, action.terms);
      return true;
    case 'addBeyondLimit':
      for (let index = 0; index < BEYOND_LIMIT_ITEM_COUNT; index += 1) {
        await simulateAdd(simulation, 'contract', {
          dayCount: 63 + index,
          offsets: [...OFFSET_DAYS],
          noticeDayCount: 1,
        });
      }
      return true;
    case 'backup': {
      const bytes = await createBackupBytes(vault);
      model.backup = {
        bytes,
        entries: [...model.entries.values()],
        reminderHour: model.reminderHour,
      };
      return false;
    }
    case 'restore':
      if (!model.backup) return false;
      await restoreBytes(vault, model.backup.bytes, action.mode);
      restoreEntries(model, model.backup, action.mode, getNow(simulation));
      return true;
    case 'relaunch':
      await simulateRelaunch(simulation);
      return true;
    case 'foreground':
      await syncReminders(vault);
      return true;
    case 'setHour':
      await updateSettings(vault, { reminderHour: action.reminderHour });
      model.reminderHour = action.reminderHour;
      return true;
    case 'advanceClock':
      if (action.isForceStopped) services.scheduler.loseAlarms();
      services.clock.advance(action.minuteCount * 60_000);
      if (action.isForceStopped) await simulateRelaunch(simulation);
      return action.isForceStopped;
    case 'setTimeZone':
      setTimeZone(action.timeZone);
      return false;
    default:
      return runItemAction(simulation, action);
  }
}
