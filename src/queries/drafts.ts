import type { UseQueryResult } from '@tanstack/react-query';

import { listAttachments } from '../database/attachments';
import { listDraftAttachments, listDrafts } from '../database/drafts';
import { findItem } from '../database/items';
import type { Attachment } from '../domain/attachment';
import type { Draft } from '../domain/draft';
import type { Item } from '../domain/item';
import { discardDraft, saveDraft } from '../operations/drafts';

import { useDatabaseQuery, useVaultMutation, type Mutation } from './vault-hooks';

export function useDrafts(): UseQueryResult<Draft[]> {
  return useDatabaseQuery(['drafts'], listDrafts);
}

export interface EditorData {
  item: Item | null;
  draft: Draft | null;
  storedAttachments: Attachment[];
  draftAttachments: Attachment[];
}

export function useEditorData(itemId: string): UseQueryResult<EditorData> {
  return useDatabaseQuery(['state', 'editor', itemId], async (database) => ({
    item: await findItem(database, itemId),
    draft: (await listDrafts(database)).find((draft) => draft.itemId === itemId) ?? null,
    storedAttachments: await listAttachments(database, itemId),
    draftAttachments: await listDraftAttachments(database, itemId),
  }));
}

export function useSaveDraft(): Mutation<Omit<Draft, 'updatedAt'>> {
  return useVaultMutation([], saveDraft);
}

export function useDiscardDraft(): Mutation<string> {
  return useVaultMutation(['drafts'], discardDraft);
}
