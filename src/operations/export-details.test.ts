import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { saveWithFiles } from '../../test/attach-files';
import { buildContract, buildDocument, buildProduct } from '../../test/builders';
import { generatePdf } from '../../test/node/generated-files';
import { assertAsyncProperty, textArbitrary } from '../../test/properties';
import { createTestVault, type TestVault, type TestVaultOptions } from '../../test/test-vault';
import type { Item } from '../domain/item';
import { StorageFullError } from '../services/file-store';

import { exportDetails, type ExportFormat } from './export-details';

type CsvRow = Record<string, string>;

const TEXT_HEADERS = {
  title: 'Title',
  notes: 'Notes',
  store: 'Store',
  brand: 'Brand',
  model: 'Model',
  serialNumber: 'Serial number',
  issuer: 'Issued by',
  documentNumber: 'Document number',
  provider: 'Provider',
  contractNumber: 'Contract number',
};

const field = textArbitrary.map((text) => text.trim());
const baseFields = { title: field.filter(Boolean), notes: textArbitrary };
const itemArbitrary = fc.oneof(
  fc
    .record({ ...baseFields, store: field, brand: field, model: field, serialNumber: field })
    .map(buildProduct),
  fc.record({ ...baseFields, issuer: field, documentNumber: field }).map(buildDocument),
  fc.record({ ...baseFields, provider: field, contractNumber: field }).map(buildContract),
);
const itemsArbitrary = fc.array(itemArbitrary, { minLength: 10, maxLength: 20 });

const CONTRACT = buildContract({
  endDate: '2027-12-31',
  noticePeriod: { count: 3, unit: 'month' },
  billingFrequency: 'monthly',
  amount: '1299.90',
  currency: 'EUR',
});

async function exportText(vault: TestVault, format: ExportFormat): Promise<string> {
  await exportDetails(vault, format);
  return Buffer.from(vault.services.sharing.savedFiles.at(-1)!.bytes).toString('utf8');
}

async function exportCsv(options: TestVaultOptions): Promise<string> {
  return exportText(await createTestVault(options), 'csv');
}

async function exportJson(options: TestVaultOptions) {
  return JSON.parse(await exportText(await createTestVault(options), 'json'));
}

function parseCsv(text: string, delimiter = ','): CsvRow[] {
  const { data, errors } = parse<CsvRow>(text, {
    header: true,
    delimiter,
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

/** A cell holds its text as it is, or after one apostrophe, which a formula must have. */
function isRowOfItem(row: CsvRow, item: Item): boolean {
  return Object.entries(TEXT_HEADERS).every(([name, header]) => {
    const text: string = Reflect.get(item, name) ?? '';
    const isFormula = /^[=+\-@\t\r]/.test(text);
    const mayBeProtected = isFormula || /\d/.test(text);
    return row[header] === text ? !isFormula : mayBeProtected && row[header] === `'${text}`;
  });
}

describe('CSV', () => {
  it('starts with a byte order mark and the headers, without a sep= line', async () => {
    expect(await exportCsv({ items: [CONTRACT] })).toMatch(/^\ufeffType,Title,/);
  });

  it('separates rows with CRLF', async () => {
    const text = await exportCsv({ items: [CONTRACT, buildProduct()] });
    expect(text.trimEnd().match(/[\r\n]+/g)).toEqual(['\r\n', '\r\n']);
  });

  it('quotes as RFC 4180 does', async () => {
    const items = [buildProduct({ title: '55" TV, black', notes: 'A\nB' })];
    expect(await exportCsv({ items })).toMatch(/,"55"" TV, black",.*,"A\nB",/);
  });

  it('writes ISO dates, computed dates and exact amounts', async () => {
    expect(parseCsv(await exportCsv({ items: [CONTRACT] }))).toMatchObject([
      {
        'Start date': '2025-01-01',
        'End date': '2027-12-31',
        'Notice period': '3 months',
        'Cancel by': '2027-09-30',
        Billing: 'Monthly',
        Amount: '1299.90',
      },
    ]);
  });

  it.each([
    ['de-DE', ';', { Titel: 'Electricity', Betrag: '1299,90' }],
    ['ro-RO', ';', { Titlu: 'Electricity', Sumă: '1299,90' }],
    ['de-CH', ',', { Titel: 'Electricity', Betrag: '1299.90' }],
  ])(
    'uses the headers and amounts of %s, separated by "%s"',
    async (languageTag, delimiter, row) => {
      const text = await exportCsv({ items: [CONTRACT], locale: { languageTags: [languageTag] } });
      expect(parseCsv(text, delimiter)).toMatchObject([row]);
    },
  );

  it.each(['004417', '356938035643809', '12E4'])('keeps the number %s as text', async (number) => {
    const items = [
      buildProduct({ serialNumber: number }),
      buildDocument({ documentNumber: number }),
      buildContract({ contractNumber: number }),
    ];
    expect((await exportCsv({ items })).split(`,'${number},`)).toHaveLength(items.length + 1);
  });

  it.each([
    ['en-GB', ','],
    ['en-DE', ';'],
  ])('keeps any text up to the apostrophe, in %s', async (languageTag, delimiter) => {
    await assertAsyncProperty(
      fc.asyncProperty(itemsArbitrary, async (items) => {
        const text = await exportCsv({ items, locale: { languageTags: [languageTag] } });
        const rows = parseCsv(text, delimiter);

        expect(rows).toHaveLength(items.length);
        expect(items.filter((item) => !rows.some((row) => isRowOfItem(row, item)))).toEqual([]);
      }),
    );
  });
});

describe('JSON', () => {
  it('has a format version, the exact fields and the computed dates', async () => {
    const product = buildProduct({ price: '649.00', currency: 'EUR', serialNumber: '004417' });

    expect(
      await exportJson({ items: [product, CONTRACT], now: '2027-01-11T07:00:00.000Z' }),
    ).toEqual({
      formatVersion: 1,
      exportedAt: '2027-01-11T07:00:00.000Z',
      items: [
        { ...product, warrantyEnd: '2027-02-20' },
        { ...CONTRACT, noticeDeadline: '2027-09-30' },
      ],
    });
  });

  it('keeps any text exactly', async () => {
    await assertAsyncProperty(
      fc.asyncProperty(itemsArbitrary, async (items) => {
        const exportedItems: Item[] = (await exportJson({ items })).items;

        expect(exportedItems).toHaveLength(items.length);
        for (const item of items) {
          expect(exportedItems.find(({ id }) => id === item.id)).toMatchObject(item);
        }
      }),
    );
  });
});

describe.each([
  ['csv', 'text/csv'],
  ['json', 'application/json'],
] as const)('saving as %s', (format, mimeType) => {
  it('names the file after the local day', async () => {
    const vault = await createTestVault({ now: '2027-01-11T00:30+01:00' });

    await exportDetails(vault, format);

    expect(vault.services.sharing.savedFiles).toMatchObject([
      { name: `Paperdue-2027-01-11.${format}`, mimeType },
    ]);
  });

  it('exports nothing of the attachments', async () => {
    const vault = await createTestVault({ items: [CONTRACT] });
    const textWithoutAttachment = await exportText(vault, format);

    await saveWithFiles(vault, CONTRACT, { pdfs: [{ name: 'A.pdf', bytes: await generatePdf() }] });

    expect(await exportText(vault, format)).toBe(textWithoutAttachment);
  });

  it.each(['saved', 'cancelled'] as const)('reports %s and leaves no copy', async (outcome) => {
    const vault = await createTestVault({ items: [CONTRACT] });
    vault.services.sharing.nextOutcome = outcome;

    expect(await exportDetails(vault, format)).toBe(outcome);

    expect(vault.services.files.listCachePaths()).toEqual([]);
  });

  it('leaves no partial file when the storage is full', async () => {
    const vault = await createTestVault({ items: [CONTRACT] });
    vault.services.files.freeBytes = 10;

    await expect(exportDetails(vault, format)).rejects.toThrow(StorageFullError);

    expect(vault.services.files.listCachePaths()).toEqual([]);
  });
});
