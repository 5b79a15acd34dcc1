import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Draft } from '../../domain/draft';
import type {
  AttachmentSource,
  ImportProgress,
  PickResult,
} from '../../operations/pick-attachments';
import { usePickAttachments } from '../../queries/attachments';
import { useSaveDraft } from '../../queries/drafts';

export interface AttachmentPicker {
  isBusy: boolean;
  hasFailed: boolean;
  /** Set while files are being imported. */
  progress: ImportProgress | undefined;
  result: PickResult | undefined;
  open(source: AttachmentSource | 'scan'): void;
}

/** The result keeps its identity while the form changes, so that typing does not render the strip. */
export function useAttachmentPicker(getDraft: () => Omit<Draft, 'updatedAt'>): AttachmentPicker {
  const navigation = useNavigation();
  const picking = usePickAttachments();
  const draftSaving = useSaveDraft();
  const [lastProgress, setLastProgress] = useState<ImportProgress>();
  const { mutate: pickFiles, reset: resetPicking, isPending: isBusy, data: result } = picking;
  const { mutate: saveDraft, reset: resetDraftSaving } = draftSaving;

  const open = useCallback<AttachmentPicker['open']>(
    (source) => {
      const draft = getDraft();
      Keyboard.dismiss();
      resetPicking();
      resetDraftSaving();
      setLastProgress(undefined);
      if (source !== 'scan') return pickFiles({ source, draft, onProgress: setLastProgress });
      saveDraft(draft, {
        onSuccess: () => navigation.navigate('Scanner', { itemId: draft.itemId }),
      });
    },
    [getDraft, navigation, pickFiles, resetDraftSaving, resetPicking, saveDraft],
  );

  const hasFailed = picking.isError || draftSaving.isError;
  const isImporting = isBusy && lastProgress && lastProgress.finishedCount < lastProgress.fileCount;
  const progress = isImporting ? lastProgress : undefined;
  return useMemo(
    () => ({ isBusy, hasFailed, progress, result, open }),
    [isBusy, hasFailed, progress, result, open],
  );
}
