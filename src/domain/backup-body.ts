import * as z from 'zod';

import { attachmentSchema, type Attachment } from './attachment';
import { BackupError } from './backup-format';
import { DATE_FIELDS, instantSchema, itemSchema, type Item } from './item';
import { computeWarrantyEnd } from './key-dates';
import { preferencesSchema, type Preferences } from './settings';

/** What a backup holds, apart from the bytes of its attachments. */
export interface BackupContent {
  createdAt: string | null;
  items: Item[];
  attachments: Attachment[];
  preferences: Partial<Preferences>;
}

type JsonObject = Record<string, unknown>;

function omitNulls(object: JsonObject): JsonObject {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null));
}

const objectSchema = z.record(z.string(), z.unknown()).transform(omitNulls);

const bodySchema = z.object({
  createdAt: instantSchema.nullish(),
  items: z.array(objectSchema),
  details: z.array(objectSchema),
  attachments: z.array(z.object({ meta: objectSchema, dataBase64: z.string() })).nullish(),
  settings: objectSchema.nullish(),
});

function selectItemFields({ id, type, title, notes, createdAt, updatedAt }: JsonObject): object {
  return { id, type, title, notes, createdAt, updatedAt };
}

function buildDetails(item: Item): object {
  const { id, type, title, notes, createdAt, updatedAt, ...details } = item;
  if (item.type !== 'product') return { itemId: id, ...details };
  const warrantyEnd = computeWarrantyEnd(item.purchaseDate, item.warrantyMonths);
  return { itemId: id, ...details, warrantyEnd };
}

/** Returns the body with every `dataBase64` value empty. */
export function serializeBody(content: BackupContent): string {
  return JSON.stringify({
    createdAt: content.createdAt,
    items: content.items.map(selectItemFields),
    details: content.items.map(buildDetails),
    attachments: content.attachments.map((meta) => ({ meta, dataBase64: '' })),
    settings: content.preferences,
  });
}

function assertUnique(name: string, values: unknown[]): void {
  if (new Set(values).size < values.length) throw new Error(`${name} has a duplicate value`);
}

function parseItem(itemFields: JsonObject, details: JsonObject | undefined): Item {
  if (!details) throw new Error(`details has no entry for itemId ${String(itemFields.id)}`);
  const offsets = Object.entries(objectSchema.parse(details.reminderOffsets ?? {}));
  const knownOffsets = offsets.filter(([key]) => DATE_FIELDS.some((field) => field === key));
  return itemSchema.parse({
    ...details,
    ...selectItemFields(itemFields),
    reminderOffsets: Object.fromEntries(knownOffsets),
  });
}

function parseItems({ items, details }: z.output<typeof bodySchema>): Item[] {
  const detailsByItemId = new Map(details.map((entry) => [entry.itemId, entry]));
  assertUnique(
    'items[].id',
    items.map(({ id }) => id),
  );
  if (details.length !== items.length) {
    throw new Error(`details.length ${details.length} differs from items.length ${items.length}`);
  }
  return items.map((itemFields) => parseItem(itemFields, detailsByItemId.get(itemFields.id)));
}

/** The file that was cut out of a `dataBase64` value. */
export type ExtractedFile = Pick<Attachment, 'relativePath' | 'sizeBytes'>;

function parseAttachments(
  { items, attachments: entries }: z.output<typeof bodySchema>,
  filesByKey: Map<string, ExtractedFile>,
): Attachment[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const attachments = (entries ?? []).map(({ meta, dataBase64 }) => {
    const file = filesByKey.get(dataBase64);
    if (!file) throw new Error(`attachment ${String(meta.id)} has no extracted file`);
    if (!itemIds.has(meta.itemId)) throw new Error(`itemId ${String(meta.itemId)} names no item`);
    return attachmentSchema.parse({ ...meta, ...file });
  });
  assertUnique(
    'attachments[].meta.id',
    attachments.map(({ id }) => id),
  );
  return attachments;
}

/**
 * Validates a body whose `dataBase64` values are keys of `filesByKey`. An attachment takes its path
 * and size from there, never from the body.
 */
export function parseBody(json: string, filesByKey: Map<string, ExtractedFile>): BackupContent {
  try {
    const body = bodySchema.parse(JSON.parse(json));
    return {
      createdAt: body.createdAt ?? null,
      items: parseItems(body),
      attachments: parseAttachments(body, filesByKey),
      preferences: preferencesSchema.partial().parse(body.settings ?? {}),
    };
  } catch (error) {
    throw new BackupError('invalidContent', `the body is invalid: ${String(error)}`);
  }
}
