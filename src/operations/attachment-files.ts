import { listReferencedPaths } from '../database/attachments';
import { FILE_FORMATS, type Attachment, type AttachmentKind } from '../domain/attachment';

import { deleteFiles } from './temporary-files';
import { createId, type Vault } from './vault';

const ATTACHMENT_DIRECTORY = 'attachments';
const THUMBNAIL_DIRECTORY = 'thumbnails';
const THUMBNAIL_OPTIONS = { maxLongEdge: 480, quality: 0.7 };

type StoredFile = Pick<Attachment, 'relativePath'>;

/** Returns a fresh random path, so that a new file never overwrites a live one. */
export function createAttachmentPath(vault: Vault, kind: AttachmentKind): string {
  return `${ATTACHMENT_DIRECTORY}/${createId(vault)}.${FILE_FORMATS[kind].extension}`;
}

function toThumbnailPath(relativePath: string): string {
  return relativePath.replace(ATTACHMENT_DIRECTORY, THUMBNAIL_DIRECTORY);
}

/** Returns null when the file is missing. */
export async function findAttachmentUri(
  { services: { files } }: Vault,
  { relativePath }: StoredFile,
): Promise<string | null> {
  const uri = files.getDocumentUri(relativePath);
  return (await files.getSizeBytes(uri)) === null ? null : uri;
}

/** Returns the URI of an image's thumbnail, and makes the thumbnail first if it is missing. */
export function ensureThumbnail(vault: Vault, { relativePath }: StoredFile): Promise<string> {
  const { files, images } = vault.services;
  const thumbnailUri = files.getDocumentUri(toThumbnailPath(relativePath));
  return vault.enqueueThumbnail(async () => {
    if ((await files.getSizeBytes(thumbnailUri)) === null) {
      const image = await images.renderJpeg(files.getDocumentUri(relativePath), THUMBNAIL_OPTIONS);
      await files.move(image.uri, thumbnailUri);
    }
    return thumbnailUri;
  });
}

/** Call it only after the rows are gone. It never rejects. */
export function deleteAttachmentFiles(vault: Vault, attachments: StoredFile[]): Promise<void> {
  const paths = attachments.flatMap(({ relativePath }) => [
    relativePath,
    toThumbnailPath(relativePath),
  ]);
  return deleteFiles(
    vault,
    paths.map((path) => vault.services.files.getDocumentUri(path)),
  );
}

/** Deletes the files that no item or draft refers to. No import or restore may be running. */
export async function deleteOrphanedFiles(vault: Vault): Promise<void> {
  const { files } = vault.services;
  const attachmentPaths = await vault.database.read(listReferencedPaths);
  const livePaths = new Set([...attachmentPaths, ...attachmentPaths.map(toThumbnailPath)]);

  for (const directory of [ATTACHMENT_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    const fileNames = await files.listFileNames(files.getDocumentUri(directory));
    const orphanedPaths = fileNames
      .map((name) => `${directory}/${name}`)
      .filter((path) => !livePaths.has(path));
    await deleteFiles(
      vault,
      orphanedPaths.map((path) => files.getDocumentUri(path)),
    );
  }
}
