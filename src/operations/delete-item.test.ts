import { addDraftFiles, saveWithFiles } from '../../test/attach-files';
import { buildDocument, buildProduct } from '../../test/builders';
import { listReminderRows, readStoredAttachments, readStoredItem } from '../../test/inspect-vault';
import { generateJpeg } from '../../test/node/generated-files';
import { createTestVault } from '../../test/test-vault';
import { findReminderItemId } from '../database/reminders';

import { ensureThumbnail } from './attachment-files';
import { deleteItem } from './delete-item';

const product = buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } });
const FIRST_FIRE_AT = '2027-01-21T09:00+01:00';

it('removes the rows, files, thumbnails and draft files of the item', async () => {
  const vault = await createTestVault();
  const images = [{ name: 'Receipt.jpg', bytes: await generateJpeg() }];
  const [attachment] = await saveWithFiles(vault, product, { images });
  await ensureThumbnail(vault, attachment!);
  await addDraftFiles(vault, product, { images });

  await deleteItem(vault, product.id);

  expect(await readStoredItem(vault, product.id)).toBeNull();
  expect(await readStoredAttachments(vault)).toEqual([]);
  expect(listReminderRows(vault)).toEqual([]);
  expect(vault.services.files.listDocumentPaths()).toEqual([]);
});

it('removes the pending and delivered notifications of that item only', async () => {
  const passport = buildDocument({
    expiryDate: '2027-02-20',
    reminderOffsets: { expiryDate: [30, 7] },
  });
  const vault = await createTestVault({ items: [product, passport] });
  vault.services.clock.setNow(FIRST_FIRE_AT);

  await deleteItem(vault, product.id);

  expect(vault.services.scheduler.getPending()).toMatchObject([{ title: 'Passport' }]);
  expect(vault.services.notifications.visible).toMatchObject([{ title: 'Passport' }]);
});

it('leaves no item for a tap on its notification to open', async () => {
  const vault = await createTestVault({ items: [product] });
  const [notification] = vault.services.scheduler.getPending();
  const findTappedItemId = () =>
    vault.database.read((database) => findReminderItemId(database, notification!.id));
  expect(await findTappedItemId()).toBe(product.id);

  await deleteItem(vault, product.id);

  expect(await findTappedItemId()).toBeNull();
});

it('deletes the item even when the scheduler fails', async () => {
  const vault = await createTestVault({ items: [product] });
  vault.services.scheduler.isFailing = true;

  await deleteItem(vault, product.id);

  expect(await readStoredItem(vault, product.id)).toBeNull();
});
