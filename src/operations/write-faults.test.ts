import { addDraftFiles, saveWithFiles } from '../../test/attach-files';
import { buildDocument, buildProduct } from '../../test/builders';
import { installFaultInjector } from '../../test/fault-injector';
import { listPendingTimes, readStoredAttachments, readStoredItem } from '../../test/inspect-vault';
import { generateJpeg, generatePdf } from '../../test/node/generated-files';
import { createTestVault, reopenVault, type TestVault } from '../../test/test-vault';
import { listReferencedPaths } from '../database/attachments';
import { listDraftAttachments } from '../database/drafts';
import type { Attachment } from '../domain/attachment';

import { ensureThumbnail } from './attachment-files';
import { deleteItem } from './delete-item';
import { deleteAttachment } from './edit-attachment';
import { saveItem } from './save-item';
import { syncReminders } from './sync-reminders';

type Operation = (vault: TestVault, photo: Attachment) => Promise<unknown>;

const product = buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } });
const editedProduct = { ...product, title: 'Edited', warrantyMonths: 36 };
const passport = buildDocument({ expiryDate: '2030-01-01', reminderOffsets: { expiryDate: [7] } });

let jpegBytes: Uint8Array;
let pdfBytes: Uint8Array;

beforeAll(async () => {
  jpegBytes = await generateJpeg();
  pdfBytes = await generatePdf();
});

/** The product is saved with a photo and a PDF. It and the unsaved passport each have a draft. */
async function createPopulatedVault(): Promise<{ vault: TestVault; photo: Attachment }> {
  const vault = await createTestVault();
  const [photo] = await saveWithFiles(vault, product, {
    images: [{ name: 'Photo.jpg', bytes: jpegBytes }],
    pdfs: [{ name: 'Saved.pdf', bytes: pdfBytes }],
  });
  await ensureThumbnail(vault, photo!);
  await addDraftFiles(vault, product, { pdfs: [{ name: 'Added.pdf', bytes: pdfBytes }] });
  await addDraftFiles(vault, passport, { pdfs: [{ name: 'Passport.pdf', bytes: pdfBytes }] });
  return { vault, photo: photo! };
}

/** Leaves out the generated ids, so that the states of two vaults can be compared. */
async function readStateAfterLaunch(previousVault: TestVault): Promise<object> {
  const vault = await reopenVault(previousVault);
  await syncReminders(vault, { rescheduleAll: true });
  const referencedPaths = await vault.database.read(listReferencedPaths);
  const paths = vault.services.files.listDocumentPaths();
  const isReferenced = (path: string) =>
    referencedPaths.includes(path.replace('thumbnails', 'attachments'));
  const draftAttachments = await vault.database.read(async (database) => [
    ...(await listDraftAttachments(database, product.id)),
    ...(await listDraftAttachments(database, passport.id)),
  ]);

  expect(referencedPaths.filter((path) => !paths.includes(path))).toEqual([]);
  expect(paths.filter((path) => !isReferenced(path))).toEqual([]);
  expect(vault.services.files.listCachePaths()).toEqual([]);
  return {
    items: [await readStoredItem(vault, product.id), await readStoredItem(vault, passport.id)],
    fileNames: (await readStoredAttachments(vault)).map(({ fileName }) => fileName),
    draftFileNames: draftAttachments.map(({ fileName }) => fileName),
    pendingTimes: listPendingTimes(vault),
  };
}

async function readStateWithoutFault(operation: Operation): Promise<object> {
  const { vault, photo } = await createPopulatedVault();
  await operation(vault, photo);
  return readStateAfterLaunch(vault);
}

/** Fails the first file or database call, then the second in a new vault, and so on to the last. */
async function runWithEachFault(operation: Operation, isPersistent: boolean) {
  const outcomes: { hasSucceeded: boolean; state: object }[] = [];
  for (let callIndex = 0; ; callIndex += 1) {
    const { vault, photo } = await createPopulatedVault();
    const injector = installFaultInjector(vault.services);
    injector.setFault({ targets: ['database', 'files'], callIndex, isPersistent });
    const [result] = await Promise.allSettled([operation(vault, photo)]);
    if (!injector.hasTriggered()) return outcomes;
    injector.setFault(null);
    outcomes.push({
      hasSucceeded: result.status === 'fulfilled',
      state: await readStateAfterLaunch(vault),
    });
  }
}

describe.each([
  ['one failed call', false],
  ['a crash', true],
])('%s at each file and database step', (_, isPersistent) => {
  it.each<[string, Operation]>([
    ['creating an item', (vault) => saveItem(vault, passport)],
    ['editing an item', (vault, photo) => saveItem(vault, editedProduct, [photo.id])],
    ['deleting an item', (vault) => deleteItem(vault, product.id)],
    ['deleting an attachment', deleteAttachment],
  ])('of %s leaves the state that was reported, old or new', async (_name, operation) => {
    const oldState = await readStateWithoutFault(async () => undefined);
    const newState = await readStateWithoutFault(operation);

    const outcomes = await runWithEachFault(operation, isPersistent);

    expect(new Set(outcomes.map(({ hasSucceeded }) => hasSucceeded))).toEqual(
      new Set([false, true]),
    );
    expect(outcomes).toEqual(
      outcomes.map(({ hasSucceeded }) => ({
        hasSucceeded,
        state: hasSucceeded ? newState : oldState,
      })),
    );
  });

  it('of importing an image leaves the old or the new state', async () => {
    const importImage: Operation = (vault) =>
      addDraftFiles(vault, product, { images: [{ name: 'New.jpg', bytes: jpegBytes }] });
    const oldState = await readStateWithoutFault(async () => undefined);
    const newState = await readStateWithoutFault(importImage);

    const outcomes = await runWithEachFault(importImage, isPersistent);

    expect(new Set(outcomes.map(({ state }) => JSON.stringify(state)))).toEqual(
      new Set([JSON.stringify(oldState), JSON.stringify(newState)]),
    );
  });
});
