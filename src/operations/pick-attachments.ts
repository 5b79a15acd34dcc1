import type { Draft } from '../domain/draft';
import type { FilePicker, PickedFile } from '../services/file-picker';

import { saveDraft } from './drafts';
import { importAttachments, type ImportFailure } from './import-attachments';
import { showSystemView, type Vault } from './vault';

export type AttachmentSource = 'photo' | 'gallery' | 'pdf';

export interface ImportProgress {
  finishedCount: number;
  fileCount: number;
}

export interface PickRequest {
  source: AttachmentSource;
  draft: Omit<Draft, 'updatedAt'>;
  onProgress?: (progress: ImportProgress) => void;
}

export interface PickResult {
  isCameraDenied: boolean;
  failures: ImportFailure[];
}

async function pickFiles(picker: FilePicker, source: AttachmentSource): Promise<PickedFile[]> {
  if (source === 'pdf') return picker.pickPdfs();
  if (source === 'gallery') return picker.pickImages();
  const photo = await picker.takePhoto();
  // The camera's own file name is a random id.
  return photo ? [{ uri: photo.uri, name: null }] : [];
}

/** Stores the draft first, because Android may kill the app while the picker is open. */
export async function pickAttachments(
  vault: Vault,
  { source, draft, onProgress }: PickRequest,
): Promise<PickResult> {
  const { picker } = vault.services;
  if (source === 'photo' && !(await picker.requestCameraPermission())) {
    return { isCameraDenied: true, failures: [] };
  }

  await saveDraft(vault, draft);
  const files = await showSystemView(vault, () => pickFiles(picker, source));
  const reportProgress = (finishedCount: number): void =>
    onProgress?.({ finishedCount, fileCount: files.length });
  reportProgress(0);
  const failures = await importAttachments(vault, {
    itemId: draft.itemId,
    kind: source === 'pdf' ? 'pdf' : 'image',
    files,
    onProgress: reportProgress,
  });
  return { isCameraDenied: false, failures };
}
