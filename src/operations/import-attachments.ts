import { insertDraftAttachment, listDrafts } from '../database/drafts';
import { MAX_ATTACHMENT_BYTES, type AttachmentKind } from '../domain/attachment';
import { buildFileName } from '../domain/file-name';
import type { PickedFile } from '../services/file-picker';
import { StorageFullError } from '../services/file-store';

import { createAttachmentPath, deleteAttachmentFiles } from './attachment-files';
import { countPdfPages, hasPdfHeader } from './pdf-inspection';
import { deleteFiles } from './temporary-files';
import { createId, readLocalization, type Vault } from './vault';

const IMAGE_OPTIONS = { maxLongEdge: 3000, quality: 0.85 };

export type ImportFailureReason =
  'tooLarge' | 'empty' | 'notPdf' | 'unreadableImage' | 'storageFull' | 'unknown';

export interface ImportFailure {
  name: string;
  reason: ImportFailureReason;
}

export interface ImportRequest {
  /** The item whose draft receives the files. The draft must be stored already. */
  itemId: string;
  kind: AttachmentKind;
  files: PickedFile[];
  /** Called after each file, whether it was kept or refused. */
  onProgress?: (finishedCount: number) => void;
}

class RefusedFileError extends Error {
  constructor(
    readonly reason: ImportFailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** A temporary file that is ready to be moved into the vault. */
interface PreparedFile {
  uri: string;
  pageCount: number;
}

async function readAcceptedSize({ services }: Vault, uri: string): Promise<number> {
  const sizeBytes = await services.files.getSizeBytes(uri);
  if (sizeBytes === null) throw new Error(`file ${uri} is missing`);
  if (sizeBytes === 0) throw new RefusedFileError('empty', 'sizeBytes is 0');
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new RefusedFileError(
      'tooLarge',
      `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  return sizeBytes;
}

async function preparePdf({ services }: Vault, uri: string): Promise<PreparedFile> {
  const bytes = await services.files.readBytes(uri);
  if (!hasPdfHeader(bytes)) throw new RefusedFileError('notPdf', 'the %PDF- header is missing');
  return { uri, pageCount: await countPdfPages(bytes) };
}

async function prepareImage({ services }: Vault, uri: string): Promise<PreparedFile> {
  try {
    const image = await services.images.renderJpeg(uri, IMAGE_OPTIONS);
    return { uri: image.uri, pageCount: 1 };
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    throw new RefusedFileError('unreadableImage', `renderJpeg failed: ${String(error)}`);
  }
}

async function importFile(
  vault: Vault,
  { itemId, kind }: ImportRequest,
  { uri, name }: { uri: string; name: string },
): Promise<void> {
  await readAcceptedSize(vault, uri);
  const prepared = await (kind === 'pdf' ? preparePdf(vault, uri) : prepareImage(vault, uri));
  const relativePath = createAttachmentPath(vault, kind);
  const { clock, files } = vault.services;

  try {
    const attachment = {
      id: createId(vault),
      itemId,
      kind,
      fileName: buildFileName(name, kind),
      relativePath,
      pageCount: prepared.pageCount,
      sizeBytes: await readAcceptedSize(vault, prepared.uri),
      createdAt: clock.getNow().toISOString(),
    };
    await files.move(prepared.uri, files.getDocumentUri(relativePath));
    await vault.database.write((database) => insertDraftAttachment(database, attachment));
  } catch (error) {
    await deleteFiles(vault, [prepared.uri]);
    await deleteAttachmentFiles(vault, [{ relativePath }]);
    throw error;
  }
}

function toFailureReason(error: unknown): ImportFailureReason {
  if (error instanceof RefusedFileError) return error.reason;
  return error instanceof StorageFullError ? 'storageFull' : 'unknown';
}

/** Adds the acceptable files to the draft, returns the refused ones, and deletes every source. */
export async function importAttachments(
  vault: Vault,
  request: ImportRequest,
): Promise<ImportFailure[]> {
  const { t, formatInstant } = await readLocalization(vault);
  const date = formatInstant(vault.services.clock.getNow().toISOString(), 'short');
  const failures: ImportFailure[] = [];

  for (const [index, file] of request.files.entries()) {
    const name = file.name?.trim() || t(`attachments.defaultName.${request.kind}`, { date });
    try {
      await importFile(vault, request, { uri: file.uri, name });
    } catch (error) {
      failures.push({ name, reason: toFailureReason(error) });
    }
    await deleteFiles(vault, [file.uri]);
    request.onProgress?.(index + 1);
  }
  return failures;
}

/** Adds images that arrived while Android had killed the app to the draft that asked for them. */
export async function recoverPendingImages(vault: Vault): Promise<void> {
  const files = await vault.services.picker.recoverPendingImages();
  if (files.length === 0) return;
  const [draft] = await vault.database.read(listDrafts);
  if (draft) await importAttachments(vault, { itemId: draft.itemId, kind: 'image', files });
}
