import type { CalendarDate } from '../domain/calendar-date';
import type { Contract, Item, PersonalDocument, Product } from '../domain/item';

import type { en } from './en/catalog';
import type { Localization } from './localization';

type FieldName = keyof typeof en.item.field;

export interface FieldText {
  name: FieldName;
  /** Empty when the field is not set. */
  value: string;
}

/** The fields that identify a thing, which people copy and spreadsheets must keep as text. */
export const NUMBER_FIELDS: string[] = ['serialNumber', 'documentNumber', 'contractNumber'];

function describeDate(date: CalendarDate | null, { formatDate }: Localization): string {
  return date ? formatDate(date, 'long') : '';
}

function listProductFields(product: Product, localization: Localization): FieldText[] {
  const { t, formatAmount } = localization;
  const { price, warrantyMonths } = product;
  return [
    { name: 'serialNumber', value: product.serialNumber },
    { name: 'price', value: price === null ? '' : formatAmount(price, product.currency) },
    { name: 'store', value: product.store },
    { name: 'brand', value: product.brand },
    { name: 'model', value: product.model },
    { name: 'purchaseDate', value: describeDate(product.purchaseDate, localization) },
    {
      name: 'warrantyMonths',
      value: warrantyMonths
        ? t('common.duration.month', { count: warrantyMonths })
        : t('item.undated.product'),
    },
  ];
}

function listDocumentFields(document: PersonalDocument, localization: Localization): FieldText[] {
  return [
    { name: 'documentNumber', value: document.documentNumber },
    { name: 'docKind', value: localization.t(`item.docKind.${document.docKind}`) },
    { name: 'issuer', value: document.issuer },
    { name: 'issueDate', value: describeDate(document.issueDate, localization) },
    { name: 'expiryDate', value: describeDate(document.expiryDate, localization) },
  ];
}

function listContractFields(contract: Contract, localization: Localization): FieldText[] {
  const { t, formatAmount } = localization;
  const { amount, billingFrequency, noticePeriod } = contract;
  return [
    { name: 'contractNumber', value: contract.contractNumber },
    { name: 'provider', value: contract.provider },
    { name: 'amount', value: amount === null ? '' : formatAmount(amount, contract.currency) },
    {
      name: 'billingFrequency',
      value: billingFrequency ? t(`item.billingFrequency.${billingFrequency}`) : '',
    },
    { name: 'startDate', value: describeDate(contract.startDate, localization) },
    { name: 'endDate', value: describeDate(contract.endDate, localization) },
    { name: 'renewalDate', value: describeDate(contract.renewalDate, localization) },
    {
      name: 'noticePeriod',
      value: noticePeriod
        ? t(`common.duration.${noticePeriod.unit}`, { count: noticePeriod.count })
        : '',
    },
  ];
}

/** Lists every stored field but the title, as the detail screen and the share text show it. */
export function listItemFields(item: Item, localization: Localization): FieldText[] {
  const notes: FieldText = { name: 'notes', value: item.notes.trim() };
  switch (item.type) {
    case 'product':
      return [...listProductFields(item, localization), notes];
    case 'document':
      return [...listDocumentFields(item, localization), notes];
    case 'contract':
      return [...listContractFields(item, localization), notes];
  }
}
