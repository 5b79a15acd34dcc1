import sharp from 'sharp';

import { saveWithFiles } from '../../test/attach-files';
import { buildProduct } from '../../test/builders';
import { readStoredAttachments } from '../../test/inspect-vault';
import { generateJpeg } from '../../test/node/generated-files';
import { createTestVault, reopenVault } from '../../test/test-vault';

import { ensureThumbnail, findAttachmentUri } from './attachment-files';
import { deleteAttachment, recordPageCount, renameAttachment } from './edit-attachment';
import { shareAttachment } from './share';

async function createVaultWithPhoto() {
  const vault = await createTestVault();
  const images = [{ name: 'Receipt.jpg', bytes: await generateJpeg({ width: 600, height: 1200 }) }];
  const [attachment] = await saveWithFiles(vault, buildProduct(), { images });
  return { vault, files: vault.services.files, attachment: attachment! };
}

describe('a thumbnail', () => {
  it('is smaller than the image', async () => {
    const { vault, files, attachment } = await createVaultWithPhoto();

    const bytes = await files.readBytes(await ensureThumbnail(vault, attachment));

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 240, height: 480 });
  });

  it('is made once, for concurrent requests and later launches', async () => {
    const { vault, attachment } = await createVaultWithPhoto();
    const renderJpeg = jest.spyOn(vault.services.images, 'renderJpeg');

    await Promise.all([ensureThumbnail(vault, attachment), ensureThumbnail(vault, attachment)]);
    await ensureThumbnail(await reopenVault(vault), attachment);

    expect(renderJpeg).toHaveBeenCalledTimes(1);
  });

  it('is made again when it is missing', async () => {
    const { vault, files, attachment } = await createVaultWithPhoto();
    await files.delete(await ensureThumbnail(vault, attachment));

    expect(await files.getSizeBytes(await ensureThumbnail(vault, attachment))).toBeGreaterThan(0);
  });
});

it('finds no URI for a missing file', async () => {
  const { vault, files, attachment } = await createVaultWithPhoto();
  await files.delete(files.getDocumentUri(attachment.relativePath));

  expect(await findAttachmentUri(vault, attachment)).toBeNull();
});

it('renames the label without moving the file', async () => {
  const { vault, attachment } = await createVaultWithPhoto();

  await renameAttachment(vault, attachment, 'Bon 1/2.jpg');

  expect(await readStoredAttachments(vault)).toEqual([{ ...attachment, fileName: 'Bon 1/2.jpg' }]);
});

it('stores the pageCount that the viewer reports', async () => {
  const { vault, attachment } = await createVaultWithPhoto();

  await recordPageCount(vault, attachment, 3);

  expect(await readStoredAttachments(vault)).toEqual([{ ...attachment, pageCount: 3 }]);
});

describe('after the root directory has moved', () => {
  async function createMovedVault() {
    const { vault, files, attachment } = await createVaultWithPhoto();
    const bytes = await files.readBytes(files.getDocumentUri(attachment.relativePath));
    await ensureThumbnail(vault, attachment);
    const paths = files.listDocumentPaths();
    files.moveRoot();
    const movedVault = await reopenVault(vault);
    const [storedAttachment] = await readStoredAttachments(movedVault);
    return { vault: movedVault, files, attachment: storedAttachment!, bytes, paths };
  }

  it('keeps the file and its thumbnail at launch', async () => {
    const { files, paths } = await createMovedVault();
    expect(files.listDocumentPaths()).toEqual(paths);
  });

  it('shares the same bytes', async () => {
    const { vault, attachment, bytes } = await createMovedVault();

    await shareAttachment(vault, attachment);

    expect(vault.services.sharing.shares[0]?.files[0]?.bytes).toEqual(bytes);
  });

  it('deletes the row, the file and the thumbnail', async () => {
    const { vault, files, attachment } = await createMovedVault();

    await deleteAttachment(vault, attachment);

    expect(await readStoredAttachments(vault)).toEqual([]);
    expect(files.listDocumentPaths()).toEqual([]);
  });
});
