import * as z from 'zod';

import { MAX_DATE, MIN_DATE } from './calendar-date';

export const ITEM_TYPES = ['product', 'document', 'contract'] as const;
export const DOCUMENT_KINDS = [
  'passport',
  'id_card',
  'driver_license',
  'insurance',
  'vehicle',
  'certificate',
  'membership',
  'permit',
  'other',
] as const;
export const BILLING_FREQUENCIES = [
  'weekly',
  'monthly',
  'quarterly',
  'yearly',
  'one_time',
] as const;
export const NOTICE_UNITS = ['day', 'week', 'month'] as const;
export const DATE_FIELDS = [
  'warrantyEnd',
  'expiryDate',
  'endDate',
  'renewalDate',
  'noticeDeadline',
] as const;
export const OFFSET_DAYS = [60, 30, 7] as const;
export const MAX_WARRANTY_MONTHS = 240;
export const MAX_NOTICE_COUNT = 365;

export type ItemType = (typeof ITEM_TYPES)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type BillingFrequency = (typeof BILLING_FREQUENCIES)[number];
export type NoticeUnit = (typeof NOTICE_UNITS)[number];
export type DateField = (typeof DATE_FIELDS)[number];
export type OffsetDays = (typeof OFFSET_DAYS)[number];

/** The message of every issue that the item schemas report for a value that a user can enter. */
export type ValidationCode =
  | 'titleRequired'
  | 'titleTooLong'
  | 'textTooLong'
  | 'notesTooLong'
  | 'dateInvalid'
  | 'warrantyInvalid'
  | 'amountInvalid'
  | 'noticeInvalid'
  | 'expiryBeforeIssue'
  | 'endBeforeStart'
  | 'renewalBeforeStart';

function toIssue(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

const textSchema = z.string().trim().max(200, toIssue('textTooLong')).default('');
const dateSchema = z.iso
  .date(toIssue('dateInvalid'))
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, toIssue('dateInvalid'));
const optionalDateSchema = dateSchema.nullable().default(null);
const amountSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,3})?$/, toIssue('amountInvalid'))
  .nullable()
  .default(null);
const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .nullable()
  .default(null);

export const instantSchema = z.iso.datetime({ offset: true });

/** Removes duplicates and orders the offsets as `OFFSET_DAYS` does. */
export const offsetsSchema = z
  .array(z.literal(OFFSET_DAYS))
  .transform((offsets) => OFFSET_DAYS.filter((offsetDays) => offsets.includes(offsetDays)));

const baseSchema = z.object({
  id: z.guid(),
  title: z.string().trim().min(1, toIssue('titleRequired')).max(120, toIssue('titleTooLong')),
  notes: z.string().max(2000, toIssue('notesTooLong')).default(''),
  /** Kept apart from the Reminder rows, so that a too-late offset returns when its date moves. */
  reminderOffsets: z.partialRecord(z.enum(DATE_FIELDS), offsetsSchema).default({}),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

const productShape = {
  purchaseDate: dateSchema,
  /** 0 means no warranty. */
  warrantyMonths: z
    .int()
    .min(0, toIssue('warrantyInvalid'))
    .max(MAX_WARRANTY_MONTHS, toIssue('warrantyInvalid'))
    .default(0),
  price: amountSchema,
  currency: currencySchema,
  store: textSchema,
  brand: textSchema,
  model: textSchema,
  serialNumber: textSchema,
};

const documentShape = {
  docKind: z.enum(DOCUMENT_KINDS).default('other'),
  documentNumber: textSchema,
  issuer: textSchema,
  issueDate: optionalDateSchema,
  expiryDate: optionalDateSchema,
};

const noticePeriodSchema = z.object({
  count: z.int().min(1, toIssue('noticeInvalid')).max(MAX_NOTICE_COUNT, toIssue('noticeInvalid')),
  unit: z.enum(NOTICE_UNITS),
});

const contractShape = {
  provider: textSchema,
  contractNumber: textSchema,
  startDate: dateSchema,
  endDate: optionalDateSchema,
  renewalDate: optionalDateSchema,
  noticePeriod: noticePeriodSchema.nullable().default(null),
  billingFrequency: z.enum(BILLING_FREQUENCIES).nullable().default(null),
  amount: amountSchema,
  currency: currencySchema,
};

/** The stored fields that are particular to each type. */
export const DETAIL_FIELDS: Record<ItemType, string[]> = {
  product: Object.keys(productShape),
  document: Object.keys(documentShape),
  contract: Object.keys(contractShape),
};

function isInOrder(earlierDate: string | null, laterDate: string | null): boolean {
  return earlierDate === null || laterDate === null || earlierDate <= laterDate;
}

const productSchema = baseSchema.extend({ type: z.literal('product'), ...productShape });

const documentSchema = baseSchema
  .extend({ type: z.literal('document'), ...documentShape })
  .refine(({ issueDate, expiryDate }) => isInOrder(issueDate, expiryDate), {
    ...toIssue('expiryBeforeIssue'),
    path: ['expiryDate'],
  });

const contractSchema = baseSchema
  .extend({ type: z.literal('contract'), ...contractShape })
  .refine(({ startDate, endDate }) => isInOrder(startDate, endDate), {
    ...toIssue('endBeforeStart'),
    path: ['endDate'],
  })
  .refine(({ startDate, renewalDate }) => isInOrder(startDate, renewalDate), {
    ...toIssue('renewalBeforeStart'),
    path: ['renewalDate'],
  });

/** The rules of a stored item, shared by the editor and restore. It is locale-independent. */
export const itemSchema = z.discriminatedUnion('type', [
  productSchema,
  documentSchema,
  contractSchema,
]);

export type Product = z.output<typeof productSchema>;
export type PersonalDocument = z.output<typeof documentSchema>;
export type Contract = z.output<typeof contractSchema>;
export type Item = Product | PersonalDocument | Contract;
export type NoticePeriod = z.output<typeof noticePeriodSchema>;
