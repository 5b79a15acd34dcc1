import { localizeAmount, parseAmount, type DecimalSeparator } from './amount';
import type { CalendarDate } from './calendar-date';
import {
  itemSchema,
  type BillingFrequency,
  type DateField,
  type DocumentKind,
  type Item,
  type ItemType,
  type NoticeUnit,
  type OffsetDays,
  type ValidationCode,
} from './item';
import { listLifetimeKeyDates } from './key-dates';

/** What the editor holds. Each type uses its own subset, and numbers are text as typed. */
export interface ItemFormValues {
  title: string;
  notes: string;
  reminderOffsets: Record<DateField, OffsetDays[]>;
  removedAttachmentIds: string[];
  currency: string;

  purchaseDate: CalendarDate;
  warrantyMonths: string;
  price: string;
  store: string;
  brand: string;
  model: string;
  serialNumber: string;

  docKind: DocumentKind;
  documentNumber: string;
  issuer: string;
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;

  provider: string;
  contractNumber: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  renewalDate: CalendarDate | null;
  noticePeriod: { count: string; unit: NoticeUnit };
  billingFrequency: BillingFrequency | null;
  amount: string;
}

export interface FormDefaults {
  today: CalendarDate;
  currency: string;
  defaultOffsets: OffsetDays[];
}

export function createEmptyFormValues({
  today,
  currency,
  defaultOffsets,
}: FormDefaults): ItemFormValues {
  return {
    title: '',
    notes: '',
    reminderOffsets: {
      warrantyEnd: defaultOffsets,
      expiryDate: defaultOffsets,
      endDate: defaultOffsets,
      renewalDate: defaultOffsets,
      noticeDeadline: defaultOffsets,
    },
    removedAttachmentIds: [],
    currency,
    purchaseDate: today,
    warrantyMonths: '',
    price: '',
    store: '',
    brand: '',
    model: '',
    serialNumber: '',
    docKind: 'other',
    documentNumber: '',
    issuer: '',
    issueDate: null,
    expiryDate: null,
    provider: '',
    contractNumber: '',
    startDate: today,
    endDate: null,
    renewalDate: null,
    noticePeriod: { count: '', unit: 'month' },
    billingFrequency: null,
    amount: '',
  };
}

export function toFormValues(
  item: Item,
  emptyValues: ItemFormValues,
  separator: DecimalSeparator,
): ItemFormValues {
  const chosenOffsets = Object.fromEntries(
    listLifetimeKeyDates(item).map(({ dateField }) => [
      dateField,
      item.reminderOffsets[dateField] ?? [],
    ]),
  );
  const reminderOffsets = { ...emptyValues.reminderOffsets, ...chosenOffsets };

  switch (item.type) {
    case 'product':
      return {
        ...emptyValues,
        ...item,
        reminderOffsets,
        warrantyMonths: item.warrantyMonths === 0 ? '' : String(item.warrantyMonths),
        price: localizeAmount(item.price ?? '', separator),
        currency: item.currency ?? emptyValues.currency,
      };
    case 'document':
      return { ...emptyValues, ...item, reminderOffsets };
    case 'contract':
      return {
        ...emptyValues,
        ...item,
        reminderOffsets,
        noticePeriod: item.noticePeriod
          ? { count: String(item.noticePeriod.count), unit: item.noticePeriod.unit }
          : emptyValues.noticePeriod,
        amount: localizeAmount(item.amount ?? '', separator),
        currency: item.currency ?? emptyValues.currency,
      };
  }
}

/** Returns 0 for empty text, and -1, which the schemas reject, for anything but a whole number. */
export function parseCount(text: string): number {
  return /^\d{0,6}$/.test(text.trim()) ? Number(text) : -1;
}

/** Returns null for empty text, and an empty string, which the schemas reject, for a bad amount. */
function readAmount(text: string, currency: string, separator: DecimalSeparator): string | null {
  return text.trim() === '' ? null : (parseAmount(text, currency, separator) ?? '');
}

/** Keeps the offsets of the dates that the item has, so that a date added later gets the defaults. */
function removeUnusedOffsets(item: Item): Item {
  const usedOffsets = listLifetimeKeyDates(item).map(({ dateField }) => [
    dateField,
    item.reminderOffsets[dateField],
  ]);
  return { ...item, reminderOffsets: Object.fromEntries(usedOffsets) };
}

export type ItemIdentity = { id: string; type: ItemType; createdAt: string; updatedAt: string };

export type FormResult =
  | { item: Item; errors?: undefined }
  | { item?: undefined; errors: Partial<Record<keyof ItemFormValues, ValidationCode>> };

/** Converts typed text to stored values, and validates them with the schema of stored items. */
export function parseFormValues(
  values: ItemFormValues,
  identity: ItemIdentity,
  separator: DecimalSeparator,
): FormResult {
  const price = readAmount(values.price, values.currency, separator);
  const amount = readAmount(values.amount, values.currency, separator);
  const noticeCount = parseCount(values.noticePeriod.count);
  const result = itemSchema.safeParse({
    ...values,
    ...identity,
    warrantyMonths: parseCount(values.warrantyMonths),
    price,
    amount,
    currency: price === null && amount === null ? null : values.currency,
    noticePeriod: noticeCount === 0 ? null : { count: noticeCount, unit: values.noticePeriod.unit },
  });
  if (result.success) return { item: removeUnusedOffsets(result.data) };
  return {
    errors: Object.fromEntries(result.error.issues.map(({ path, message }) => [path[0], message])),
  };
}
