import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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

export function useAttachmentPicker(getDraft: () => Omit<Draft, 'updatedAt'>): AttachmentPicker {
  const navigation = useNavigation();
  const picking = usePickAttachments();
  const draftSaving = useSaveDraft();
  const [progress, setProgress] = useState<ImportProgress>();

  function open(source: AttachmentSource | 'scan'): void {
    const draft = getDraft();
    Keyboard.dismiss();
    picking.reset();
    draftSaving.reset();
    setProgress(undefined);
    if (source !== 'scan') return picking.mutate({ source, draft, onProgress: setProgress });
    draftSaving.mutate(draft, {
      onSuccess: () => navigation.navigate('Scanner', { itemId: draft.itemId }),
    });
  }

  const isImporting = picking.isPending && progress && progress.finishedCount < progress.fileCount;
  return {
    isBusy: picking.isPending,
    hasFailed: picking.isError || draftSaving.isError,
    progress: isImporting ? progress : undefined,
    result: picking.data,
    open,
  };
}
