import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import type { Draft } from '../../domain/draft';
import type { ItemFormValues } from '../../domain/item-form';
import { saveDraft } from '../../operations/drafts';
import { useDiscardDraft } from '../../queries/drafts';
import { useVault } from '../../queries/vault-context';

const TYPING_PAUSE_MS = 1500;

interface StoredDraftOptions {
  subscribe: UseFormSubscribe<ItemFormValues>;
  getDraft: () => Omit<Draft, 'updatedAt'>;
  hasUnsavedWork: boolean;
  /** True from Save or Discard on, when a late draft would outlive the editor. */
  isClosing: () => boolean;
}

/** Keeps the stored draft in step with the editor, so that a killed app can offer it again. */
export function useStoredDraft({
  subscribe,
  getDraft,
  hasUnsavedWork,
  isClosing,
}: StoredDraftOptions): void {
  const navigation = useNavigation();
  const vault = useVault();
  const { device } = vault.services;
  const discarding = useDiscardDraft();

  // A cancelled picker, or a change that was undone, leaves a draft with nothing to offer.
  const deleteUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedWork) discarding.mutate(getDraft().itemId);
  });
  // Not a mutation: its state would re-render the form, and a failure here loses nothing yet.
  const storeChangedDraft = useEffectEvent(() => {
    if (hasUnsavedWork && !isClosing()) void Promise.allSettled([saveDraft(vault, getDraft())]);
  });

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timeout);
        timeout = setTimeout(() => storeChangedDraft(), TYPING_PAUSE_MS);
      },
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [subscribe]);
  useEffect(
    () => device.subscribeToActivity((activity) => activity !== 'active' && storeChangedDraft()),
    [device],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => deleteUnchangedDraft()),
    [navigation],
  );
}
