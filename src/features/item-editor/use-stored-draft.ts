import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Draft } from '../../domain/draft';
import { useDiscardDraft, useSaveDraft } from '../../queries/drafts';
import { useServices } from '../../services/services-context';

interface StoredDraftOptions {
  getDraft: () => Omit<Draft, 'updatedAt'>;
  hasUnsavedWork: boolean;
  /** True from Save or Discard on, when a late draft would outlive the editor. */
  isClosing: () => boolean;
}

/** Keeps the stored draft in step with the editor, so that a killed app can offer it again. */
export function useStoredDraft({ getDraft, hasUnsavedWork, isClosing }: StoredDraftOptions): void {
  const navigation = useNavigation();
  const { device } = useServices();
  const saving = useSaveDraft();
  const discarding = useDiscardDraft();

  // A cancelled picker, or a change that was undone, leaves a draft with nothing to offer.
  const deleteUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedWork) discarding.mutate(getDraft().itemId);
  });
  const storeChangedDraft = useEffectEvent(() => {
    if (hasUnsavedWork && !isClosing()) saving.mutate(getDraft());
  });

  useEffect(
    () => device.subscribeToActivity((activity) => activity !== 'active' && storeChangedDraft()),
    [device],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => deleteUnchangedDraft()),
    [navigation],
  );
}
