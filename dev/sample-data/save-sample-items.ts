import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../../src/domain/calendar-date';
import { DATE_FIELDS, type Item, itemSchema, OFFSET_DAYS } from '../../src/domain/item';
import { createEmptyFormValues, toFormValues } from '../../src/domain/item-form';
import { saveDraft } from '../../src/operations/drafts';
import { importAttachments } from '../../src/operations/import-attachments';
import { saveItem } from '../../src/operations/save-item';
import { updateSettings } from '../../src/operations/update-settings';
import { createId, type Vault } from '../../src/operations/vault';

import type { SampleAttachment, SampleItem } from './sample-item';

/** Writes the attachment's content to a temporary file, and returns its URI. */
export type SampleFileWriter = (attachment: SampleAttachment, item: Item) => Promise<string>;

/**
 * Saves `samples` through the app's operations, as if one had been added each day. It turns
 * `premiumActive` on to pass the free limit. Without `writeFile`, attachments are left out.
 */
export async function saveSampleItems(
  vault: Vault,
  samples: SampleItem[],
  writeFile?: SampleFileWriter,
): Promise<void> {
  await updateSettings(vault, { onboardingDone: true, premiumActive: true });
  for (const [index, sample] of samples.entries()) {
    const item = buildItem(vault, sample, samples.length - index);
    if (writeFile && sample.attachments) {
      await saveItemDraft(vault, item);
      for (const attachment of sample.attachments) {
        await importSampleFile(vault, item, attachment, await writeFile(attachment, item));
      }
    }
    await saveItem(vault, item);
  }
}

/** Leaves `sample` as a form that was open when the app was killed. */
export function saveSampleDraft(vault: Vault, sample: SampleItem): Promise<void> {
  return saveItemDraft(vault, buildItem(vault, sample, 0));
}

function buildItem(vault: Vault, sample: SampleItem, ageDays: number): Item {
  const createdAt = subDays(vault.services.clock.getNow(), ageDays).toISOString();
  const reminderOffsets = Object.fromEntries(DATE_FIELDS.map((field) => [field, OFFSET_DAYS]));
  const id = createId(vault);
  return itemSchema.parse({ reminderOffsets, ...sample, id, createdAt, updatedAt: createdAt });
}

function saveItemDraft(vault: Vault, item: Item): Promise<void> {
  const emptyValues = createEmptyFormValues({
    today: toCalendarDate(vault.services.clock.getNow()),
    currency: 'EUR',
    defaultOffsets: [...OFFSET_DAYS],
  });
  const formValues = toFormValues(item, emptyValues, '.');
  return saveDraft(vault, { itemId: item.id, type: item.type, formValues });
}

async function importSampleFile(
  vault: Vault,
  item: Item,
  { name, kind }: SampleAttachment,
  uri: string,
): Promise<void> {
  const files = [{ uri, name }];
  const [failure] = await importAttachments(vault, { itemId: item.id, kind, files });
  if (failure) throw new Error(`Sample attachment "${name}" was refused: ${failure.reason}`);
}
