import { addDraftFiles, buildDraft, saveWithFiles } from '../../test/attach-files';
import { buildDocument, buildProduct } from '../../test/builders';
import { readStoredItem } from '../../test/inspect-vault';
import { writeLibraryCopy } from '../../test/library-cache.fake';
import { generateJpeg, generatePdf } from '../../test/node/generated-files';
import { failStatements } from '../../test/statement-faults';
import { createTestVault, reopenVault, type TestVault } from '../../test/test-vault';
import { listDraftAttachments } from '../database/drafts';

import { saveDraft } from './drafts';

const product = buildProduct();

async function writeOrphanedFiles({ services: { files } }: TestVault): Promise<void> {
  for (const path of ['attachments/orphan.jpg', 'thumbnails/orphan.jpg']) {
    await files.move(
      await writeLibraryCopy(files, 'jpg', new Uint8Array(1)),
      files.getDocumentUri(path),
    );
  }
  await writeLibraryCopy(files, 'jpg', new Uint8Array(1));
}

it('deletes exactly the files that no row or draft refers to', async () => {
  const vault = await createTestVault();
  const pdfs = [{ name: 'A.pdf', bytes: await generatePdf() }];
  await saveWithFiles(vault, product, { pdfs });
  await addDraftFiles(vault, buildDocument(), { pdfs });
  const livePaths = vault.services.files.listDocumentPaths();
  await writeOrphanedFiles(vault);

  await reopenVault(vault);

  expect(vault.services.files.listDocumentPaths()).toEqual(livePaths);
  expect(vault.services.files.listCachePaths()).toEqual([]);
});

it('adds a photo that was taken while the app was killed to the latest draft', async () => {
  const vault = await createTestVault();
  await saveDraft(vault, buildDraft(buildDocument()));
  vault.services.clock.advance(1000);
  await saveDraft(vault, buildDraft(product));
  vault.services.picker.queue('recoverPendingImages', [
    { name: null, bytes: await generateJpeg() },
  ]);

  const { database } = await reopenVault(vault);

  const attachments = await database.read((connection) =>
    listDraftAttachments(connection, product.id),
  );
  expect(attachments).toHaveLength(1);
  expect(vault.services.files.listDocumentPaths()).toEqual([attachments[0]?.relativePath]);
});

it('opens when recovery and cleanup fail', async () => {
  const vault = await createTestVault({ items: [product] });
  const error = new Error('injected failure');
  vault.services.picker.queue('recoverPendingImages', error);
  jest.spyOn(vault.services.files, 'listFileNames').mockRejectedValue(error);
  jest.spyOn(vault.services.files, 'deleteLibraryCopies').mockRejectedValue(error);

  expect(await readStoredItem(await reopenVault(vault), product.id)).toEqual(product);
});

it('deletes no attachment when the referenced paths cannot be read', async () => {
  const vault = await createTestVault();
  await saveWithFiles(vault, product, { pdfs: [{ name: 'A.pdf', bytes: await generatePdf() }] });
  failStatements(vault.services, /FROM attachments/);

  await reopenVault(vault);

  expect(vault.services.files.listDocumentPaths()).toHaveLength(1);
});

it.each<[string, (vault: TestVault) => unknown]>([
  ['cannot be opened', (vault) => (vault.services.databaseFile.isUnopenable = true)],
  ['cannot be read', (vault) => failStatements(vault.services, /user_version/)],
  [
    'is newer',
    (vault) => vault.database.write((database) => database.execute('PRAGMA user_version = 99')),
  ],
])('deletes no file when the database %s', async (_, breakDatabase) => {
  const vault = await createTestVault();
  await writeOrphanedFiles(vault);
  await breakDatabase(vault);

  await expect(reopenVault(vault)).rejects.toThrow(/isUnopenable|SQLITE_IOERR|user_version/);

  expect(vault.services.files.listDocumentPaths()).toHaveLength(2);
  expect(vault.services.files.listCachePaths()).toHaveLength(1);
});
