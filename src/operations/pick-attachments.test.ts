import { addDraftFiles, buildDraft, saveWithFiles } from '../../test/attach-files';
import { buildProduct } from '../../test/builders';
import { readStoredAttachments } from '../../test/inspect-vault';
import { generateJpeg, generatePdf } from '../../test/node/generated-files';
import { createTestVault } from '../../test/test-vault';
import { listDrafts } from '../database/drafts';

import { discardDraft } from './drafts';
import { pickAttachments } from './pick-attachments';

const item = buildProduct();
const draft = buildDraft(item);

it('stores the draft and counts the system view before the camera opens', async () => {
  const vault = await createTestVault();
  const observe = jest.fn();
  jest.spyOn(vault.services.picker, 'takePhoto').mockImplementation(async () => {
    observe(await vault.database.read(listDrafts), vault.openSystemViewCount);
    return null;
  });

  await pickAttachments(vault, { source: 'photo', draft });

  expect(observe).toHaveBeenCalledWith([expect.objectContaining(draft)], 1);
});

it('stops counting the system view when the picker fails', async () => {
  const vault = await createTestVault();
  vault.services.picker.queue('pickPdfs', new Error('injected failure'));

  await expect(pickAttachments(vault, { source: 'pdf', draft })).rejects.toThrow(
    'injected failure',
  );

  expect(vault.openSystemViewCount).toBe(0);
});

it('reports a denied camera permission', async () => {
  const vault = await createTestVault();
  vault.services.picker.isCameraAllowed = false;

  expect(await pickAttachments(vault, { source: 'photo', draft })).toEqual({
    isCameraDenied: true,
    failures: [],
  });
});

it('reports progress after each file, kept or refused', async () => {
  const vault = await createTestVault();
  const onProgress = jest.fn();
  vault.services.picker.queue('pickImages', [
    { name: 'A.jpg', bytes: await generateJpeg() },
    { name: 'B.jpg', bytes: new Uint8Array() },
  ]);

  await pickAttachments(vault, { source: 'gallery', draft, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2].map((finishedCount) => ({ finishedCount, fileCount: 2 })),
  );
});

it('leaves the saved item as it was when the draft is discarded', async () => {
  const vault = await createTestVault();
  const pdfs = [{ name: 'A.pdf', bytes: await generatePdf() }];
  const [attachment] = await saveWithFiles(vault, item, { pdfs });
  await addDraftFiles(vault, item, { pdfs });

  await discardDraft(vault, item.id);

  expect(await readStoredAttachments(vault)).toEqual([attachment]);
  expect(vault.services.files.listDocumentPaths()).toEqual([attachment!.relativePath]);
});
