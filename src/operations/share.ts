import { listAttachments } from '../database/attachments';
import { FILE_FORMATS, type Attachment } from '../domain/attachment';
import { toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import { buildSharedName } from '../domain/file-name';
import type { Item } from '../domain/item';
import { listKeyDates } from '../domain/key-dates';
import { listItemFields } from '../i18n/item-fields';
import type { Localization } from '../i18n/localization';
import type { OutgoingFile } from '../services/sharing';

import { findAttachmentUri } from './attachment-files';
import { createTemporaryPath } from './temporary-files';
import { readLocalization, showSystemView, type Vault } from './vault';

/**
 * Copies the files that exist to the cache under their display names. The copies stay until the
 * next launch, because the receiving app reads them later.
 */
async function copyForSharing(vault: Vault, attachments: Attachment[]): Promise<OutgoingFile[]> {
  const { files } = vault.services;
  const directory = createTemporaryPath(vault, 'share');
  const usedNames: string[] = [];
  const copies: OutgoingFile[] = [];

  for (const attachment of attachments) {
    const sourceUri = await findAttachmentUri(vault, attachment);
    if (sourceUri === null) continue;
    const name = buildSharedName(attachment, usedNames);
    const uri = files.getCacheUri(`${directory}/${name}`);
    await files.copy(sourceUri, uri);
    usedNames.push(name);
    copies.push({ uri, mimeType: FILE_FORMATS[attachment.kind].mimeType });
  }
  return copies;
}

function buildSummary(item: Item, today: CalendarDate, localization: Localization): string {
  const { t, formatDate } = localization;
  const computedDates = listKeyDates(item, today)
    .filter(({ dateField }) => !(dateField in item))
    .map(({ dateField, date }) => ({ name: dateField, value: formatDate(date, 'long') }));
  const lines = [...computedDates, ...listItemFields(item, localization)]
    .filter(({ value }) => value !== '')
    .map(({ name, value }) => `${t(`item.field.${name}`)}: ${value}`);
  return [item.title, '', ...lines].join('\n');
}

/** Shares a text summary and the item's files. Returns how many files were missing. */
export async function shareItem(vault: Vault, item: Item): Promise<number> {
  const { clock, sharing } = vault.services;
  const attachments = await vault.database.read((database) => listAttachments(database, item.id));
  const text = buildSummary(item, toCalendarDate(clock.getNow()), await readLocalization(vault));
  const files = await copyForSharing(vault, attachments);
  await showSystemView(vault, () => sharing.shareMessage({ title: item.title, text, files }));
  return attachments.length - files.length;
}

export async function shareAttachment(vault: Vault, attachment: Attachment): Promise<void> {
  const [file] = await copyForSharing(vault, [attachment]);
  if (!file) throw new Error(`file ${attachment.relativePath} is missing`);
  await showSystemView(vault, () => vault.services.sharing.shareFile(file));
}
