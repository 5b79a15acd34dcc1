import type { TFunction } from 'i18next';

import type { BackupContent } from '../../domain/backup-body';
import type { Item } from '../../domain/item';
import type { VaultContents } from '../../queries/backup';

const MAX_NAMED_ITEMS = 5;

function listItemsNotIn(items: Item[], otherItems: Item[]): Item[] {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.filter(({ id }) => !otherIds.has(id));
}

export function describeMerge(t: TFunction, backup: BackupContent, phone: VaultContents): string {
  const addedCount = listItemsNotIn(backup.items, phone.items).length;
  const skippedCount = backup.items.length - addedCount;
  if (addedCount === 0) return t('backup.merge.addsNothing');
  const items = t('common.itemCount', { count: addedCount });
  return skippedCount === 0
    ? t('backup.merge.addsAll', { items })
    : t('backup.merge.addsSome', { items, count: skippedCount });
}

/** Names what Replace all takes from the phone. */
export function describeLosses(t: TFunction, backup: BackupContent, phone: VaultContents): string {
  const lostItems = listItemsNotIn(phone.items, backup.items);
  const titles = lostItems
    .slice(0, MAX_NAMED_ITEMS)
    .map(({ title }) => t('backup.replace.itemTitle', { title }))
    .concat(lostItems.length > MAX_NAMED_ITEMS ? '…' : [])
    .join(', ');

  return [
    t('backup.replace.message', {
      items: t('common.itemCount', { count: phone.items.length }),
      attachments: t('common.attachmentCount', { count: phone.attachments.length }),
    }),
    lostItems.length > 0 && t('backup.replace.lostItems', { count: lostItems.length, titles }),
    phone.draftCount > 0 && t('backup.replace.lostDrafts', { count: phone.draftCount }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
