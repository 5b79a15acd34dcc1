import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listAttachments } from '../database/attachments';
import { countItems, findItem } from '../database/items';
import { listReminders } from '../database/reminders';
import type { Attachment } from '../domain/attachment';
import type { HomeSummary } from '../domain/home-summary';
import type { Item } from '../domain/item';
import type { AttentionWindow } from '../domain/key-dates';
import type { Reminder } from '../domain/reminder';
import type { SearchEntry } from '../domain/search';
import { deleteItem } from '../operations/delete-item';
import { exportDetails, type ExportFormat } from '../operations/export-details';
import { readHome, readLibrary } from '../operations/read-lists';
import { renewItem, type Renewal } from '../operations/renew-item';
import { saveItem } from '../operations/save-item';
import { shareItem } from '../operations/share';
import type { SaveOutcome } from '../services/sharing';

import { ALL_SCOPES } from './query-client';
import { useVault } from './vault-context';
import { useDatabaseQuery, useVaultMutation, type Mutation } from './vault-hooks';

export function useHomeSummary(window: AttentionWindow): UseQueryResult<HomeSummary> {
  const vault = useVault();
  return useQuery({
    queryKey: ['lists', 'home', window.today],
    queryFn: () => readHome(vault, window),
    placeholderData: keepPreviousData,
  });
}

export function useLibraryEntries(languageTag: string): UseQueryResult<SearchEntry[]> {
  const vault = useVault();
  return useQuery({
    queryKey: ['lists', 'library', languageTag],
    queryFn: () => readLibrary(vault, languageTag),
    placeholderData: keepPreviousData,
  });
}

export function useItemCount(): UseQueryResult<number> {
  return useDatabaseQuery(['state', 'itemCount'], countItems);
}

export interface ItemRecord {
  item: Item;
  attachments: Attachment[];
  /** Only those still scheduled. */
  reminders: Reminder[];
}

/** The data is null when the item does not exist. */
export function useItemRecord(itemId: string): UseQueryResult<ItemRecord | null> {
  return useDatabaseQuery(['state', 'item', itemId], async (database) => {
    const item = await findItem(database, itemId);
    if (!item) return null;
    const attachments = await listAttachments(database, itemId);
    const reminders = await listReminders(database, [itemId]);
    return { item, attachments, reminders: reminders.filter(({ state }) => state === 'scheduled') };
  });
}

export function useSaveItem(): Mutation<{ item: Item; removedAttachmentIds: string[] }> {
  return useVaultMutation(ALL_SCOPES, (vault, { item, removedAttachmentIds }) =>
    saveItem(vault, item, removedAttachmentIds),
  );
}

export function useRenewItem(): Mutation<Renewal> {
  return useVaultMutation(ALL_SCOPES, renewItem);
}

export function useDeleteItem(): Mutation<string> {
  return useVaultMutation(ALL_SCOPES, deleteItem);
}

/** The result is the number of missing files. */
export function useShareItem(): Mutation<Item, number> {
  return useVaultMutation([], shareItem);
}

export function useExportDetails(): Mutation<ExportFormat, SaveOutcome> {
  return useVaultMutation([], exportDetails);
}
