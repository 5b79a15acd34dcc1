import type { DocumentKind, Item, ItemType } from '../domain/item';

import type { IconName } from './Icon';

export const TYPE_ICONS: Record<ItemType, IconName> = {
  product: 'cube',
  document: 'id-card',
  contract: 'document-text',
};

export const DOCUMENT_KIND_ICONS: Record<DocumentKind, IconName> = {
  passport: 'globe',
  id_card: 'id-card',
  driver_license: 'card',
  insurance: 'shield-checkmark',
  vehicle: 'car',
  certificate: 'ribbon',
  membership: 'people',
  permit: 'key',
  other: 'document',
};

export function getItemIcon(item: Item): IconName {
  return item.type === 'document' ? DOCUMENT_KIND_ICONS[item.docKind] : TYPE_ICONS[item.type];
}
