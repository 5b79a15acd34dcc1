import { listAttachments } from '../src/database/attachments';
import type { Attachment } from '../src/domain/attachment';
import type { Draft } from '../src/domain/draft';
import type { Item } from '../src/domain/item';
import { createEmptyFormValues } from '../src/domain/item-form';
import { pickAttachments, type PickResult } from '../src/operations/pick-attachments';
import { saveItem } from '../src/operations/save-item';

import type { SourceFile } from './file-picker.fake';
import type { TestVault } from './test-vault';

export interface TestFiles {
  images?: SourceFile[];
  pdfs?: SourceFile[];
}

export function buildDraft({ id, type, title }: Item): Omit<Draft, 'updatedAt'> {
  const emptyValues = createEmptyFormValues({
    today: '2027-01-11',
    currency: 'EUR',
    defaultOffsets: [],
  });
  return { itemId: id, type, formValues: { ...emptyValues, title } };
}

/** Picks files into the item's draft as the editor does, and returns the refused ones. */
export async function addDraftFiles(
  vault: TestVault,
  item: Item,
  { images = [], pdfs = [] }: TestFiles,
): Promise<PickResult['failures']> {
  const draft = buildDraft(item);
  vault.services.picker.queue('pickImages', images);
  vault.services.picker.queue('pickPdfs', pdfs);
  const imageResult = await pickAttachments(vault, { source: 'gallery', draft });
  const pdfResult = await pickAttachments(vault, { source: 'pdf', draft });
  return [...imageResult.failures, ...pdfResult.failures];
}

/** Saves `item` with the files attached, and returns all its attachments. */
export async function saveWithFiles(
  vault: TestVault,
  item: Item,
  files: TestFiles,
): Promise<Attachment[]> {
  await addDraftFiles(vault, item, files);
  await saveItem(vault, item);
  return vault.database.read((database) => listAttachments(database, item.id));
}
