import * as fc from 'fast-check';

import {
  createBackupBytes,
  readVaultState,
  restoreBytes,
  stageBytes,
  storeAttachment,
} from '../../../test/backup-steps';
import { buildContract, buildDocument, buildProduct } from '../../../test/builders';
import {
  changeByte,
  decryptBody,
  encryptBody,
  readFixture,
} from '../../../test/node/backup-reference';
import { createTestVault } from '../../../test/test-vault';
import { addCalendarDays } from '../../domain/calendar-date';
import { DOCUMENT_KINDS, NOTICE_UNITS, OFFSET_DAYS, type Item } from '../../domain/item';
import { LANGUAGE_SETTINGS } from '../../domain/settings';

const SEED = 20270111;
const FIXTURE = readFixture('backup-v1');
const JSON_FRAGMENTS = [
  '"dataBase64":"',
  '"dataBase64',
  'dataBase64',
  '\\',
  '"',
  '}',
  '\n',
  'ș€😀',
];

const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...JSON_FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 1 })),
  maxLength: 6,
});
const label = text.map((value) => `A${value}`);
const date = fc.integer({ min: 0, max: 2000 }).map((days) => addCalendarDays('2025-01-01', days));
const amount = fc.option(fc.nat().map((cents) => (cents / 100).toFixed(2)));
const chunkBytes = fc.oneof(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 17, max: 5000 }));
const offsets = fc.subarray([...OFFSET_DAYS]);
const baseFields = {
  title: label,
  notes: text,
  reminderOffsets: fc.dictionary(
    fc.constantFrom('warrantyEnd', 'expiryDate', 'endDate', 'renewalDate', 'noticeDeadline'),
    offsets,
  ),
};
const noticePeriod = fc.record({
  count: fc.integer({ min: 1, max: 12 }),
  unit: fc.constantFrom(...NOTICE_UNITS),
});

const item: fc.Arbitrary<Item> = fc.oneof(
  fc
    .record({
      ...baseFields,
      purchaseDate: date,
      warrantyMonths: fc.nat(240),
      price: amount,
      store: text,
      serialNumber: text,
    })
    .map(buildProduct),
  fc
    .record({
      ...baseFields,
      docKind: fc.constantFrom(...DOCUMENT_KINDS),
      issuer: text,
      expiryDate: fc.option(date),
    })
    .map(buildDocument),
  fc
    .record({
      ...baseFields,
      provider: text,
      amount,
      endDate: fc.option(date),
      renewalDate: fc.option(date),
      noticePeriod: fc.option(noticePeriod),
    })
    .map(buildContract),
);
const file = fc.record({ fileName: label, bytes: fc.uint8Array({ maxLength: 600, size: 'max' }) });
const vaultModel = fc.record({
  entries: fc.array(fc.record({ item, files: fc.array(file, { maxLength: 3 }) }), { maxLength: 5 }),
  settings: fc.record({
    language: fc.constantFrom(...LANGUAGE_SETTINGS),
    defaultOffsets: offsets,
    reminderHour: fc.nat(23),
  }),
});

type VaultModel = typeof vaultModel extends fc.Arbitrary<infer Value> ? Value : never;

async function buildVault({ entries, settings }: VaultModel) {
  const vault = await createTestVault({ items: entries.map((entry) => entry.item), settings });
  for (const entry of entries) {
    for (const { fileName, bytes } of entry.files) {
      await storeAttachment(vault, entry.item.id, bytes, fileName);
    }
  }
  return vault;
}

/** Writes the same JSON as another serializer might. */
function reserialize(body: unknown, rotation: number, indent: string): string {
  const rotateKeys = (_key: string, value: unknown) => {
    if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
    const entries = Object.entries(value);
    const index = rotation % (entries.length || 1);
    return Object.fromEntries([...entries.slice(index), ...entries.slice(0, index)]);
  };
  return JSON.stringify(body, rotateKeys, indent)
    .replaceAll('"dataBase64":', `"dataBase64"${indent}:`)
    .replaceAll('/', '\\/')
    .replaceAll('+', '\\u002B')
    .replaceAll('=', '\\u003d');
}

test('restores any vault, written and read at any chunk size', () =>
  fc.assert(
    fc.asyncProperty(vaultModel, chunkBytes, chunkBytes, async (model, writeBytes, readBytes) => {
      const [source, target] = [await buildVault(model), await createTestVault()];
      const bytes = await createBackupBytes(source, { chunkBytes: writeBytes });

      await restoreBytes(target, bytes, 'replace', { chunkBytes: readBytes });

      expect(await readVaultState(target)).toEqual(await readVaultState(source));
    }),
    { seed: SEED, numRuns: 30 },
  ));

test('restores any vault from reordered, indented and escaped JSON', () => {
  const indent = fc.constantFrom('', '  ', '\t', '\r\n        ');
  return fc.assert(
    fc.asyncProperty(
      vaultModel,
      chunkBytes,
      fc.nat(20),
      indent,
      async (model, readBytes, ...style) => {
        const [source, target] = [await buildVault(model), await createTestVault()];
        const json = reserialize(decryptBody(await createBackupBytes(source)), ...style);

        await restoreBytes(target, encryptBody(` ${json}\n`), 'replace', { chunkBytes: readBytes });

        expect(await readVaultState(target)).toEqual(await readVaultState(source));
      },
    ),
    { seed: SEED, numRuns: 25 },
  );
});

test('refuses any changed, removed or truncated bytes after the version as damage', async () => {
  const vault = await createTestVault();
  const index = fc.integer({ min: 9, max: FIXTURE.length - 1 });
  const corruptBytes = fc.oneof(
    fc
      .tuple(index, fc.integer({ min: 1, max: 255 }))
      .map((change) => changeByte(FIXTURE, ...change)),
    index.map((removedIndex) => FIXTURE.filter((_byte, byteIndex) => byteIndex !== removedIndex)),
    index.map((length) => FIXTURE.subarray(0, length)),
  );

  await fc.assert(
    fc.asyncProperty(corruptBytes, chunkBytes, async (bytes, readBytes) => {
      await expect(stageBytes(vault, bytes, { chunkBytes: readBytes })).rejects.toMatchObject({
        reason: 'unauthenticated',
      });
      expect(vault.services.files.listCachePaths()).toEqual([]);
    }),
    { seed: SEED, numRuns: 90 },
  );
});
