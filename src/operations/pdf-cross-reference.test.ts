import { deflateSync } from 'node:zlib';

import { PDFDocument } from '@cantoo/pdf-lib';

import { generatePdf } from '../../test/node/generated-files';

import { countPdfPages } from './pdf-inspection';

const HEADER = '%PDF-1.7\n';
const CATALOG = '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj\n';
const PAGE_TREE_OFFSET = HEADER.length + CATALOG.length;

function toBytes(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text, 'latin1'));
}

function buildBody(pageCount: number): string {
  return `${HEADER}${CATALOG}${buildPageTree(pageCount)}`;
}

function buildPageTree(pageCount: number): string {
  return `2 0 obj <</Type /Pages /Kids [] /Count ${pageCount}>> endobj\n`;
}

function appendTable(body: string, offsets: Record<number, number>, trailerEntries = ''): string {
  const subsections = Object.entries(offsets).map(
    ([objectNumber, offset]) => `${objectNumber} 1\n${String(offset).padStart(10, '0')} 00000 n \n`,
  );
  const trailer = `trailer <</Root 1 0 R ${trailerEntries}>>`;
  return `${body}xref\n${subsections.join('')}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}

function buildIndexedPdf(pageCount: number, trailerEntries?: string): string {
  return appendTable(
    buildBody(pageCount),
    { 1: HEADER.length, 2: PAGE_TREE_OFFSET },
    trailerEntries,
  );
}

describe('countPdfPages with a cross-reference index', () => {
  let loadDocument: jest.SpyInstance;

  beforeEach(() => {
    loadDocument = jest.spyOn(PDFDocument, 'load');
  });
  afterEach(() => loadDocument.mockRestore());

  it('reads a table without parsing the whole file', async () => {
    expect(await countPdfPages(await generatePdf({ pageCount: 3 }))).toBe(3);
    expect(loadDocument).not.toHaveBeenCalled();
  });

  it('reads object streams without parsing the whole file', async () => {
    const document = await PDFDocument.create();
    for (let index = 0; index < 70; index += 1) document.addPage();
    const bytes = await document.save({ objectsPerTick: Infinity, useObjectStreams: true });

    expect(await countPdfPages(bytes)).toBe(70);
    expect(loadDocument).not.toHaveBeenCalled();
  });

  it('reads a stream with PNG prediction', async () => {
    const body = buildBody(4);
    const rows = [2, 1, HEADER.length, 0, 2, 0, CATALOG.length, 0];
    const content = deflateSync(Buffer.from(rows)).toString('latin1');
    const dictionary = `<</Type /XRef /Root 1 0 R /Index [1 2] /W [1 1 1] /Length ${content.length}
      /Filter /FlateDecode /DecodeParms <</Predictor 12 /Columns 3>>>>`;
    const index = `3 0 obj ${dictionary} stream\n${content}\nendstream endobj\n`;

    expect(await countPdfPages(toBytes(`${body}${index}startxref\n${body.length}\n%%EOF`))).toBe(4);
  });

  it('takes the page tree of the newest revision', async () => {
    const original = buildIndexedPdf(2);
    const previousEntry = `/Prev ${buildBody(2).length}`;
    const updated = appendTable(original + buildPageTree(5), { 2: original.length }, previousEntry);

    expect(await countPdfPages(toBytes(updated))).toBe(5);
  });

  it('stops at a section that names itself as the previous one', async () => {
    expect(await countPdfPages(toBytes(buildIndexedPdf(2, `/Prev ${buildBody(2).length}`)))).toBe(
      2,
    );
  });

  it.each([-1, 1_000_000])('ignores an impossible Count of %d', async (pageCount) => {
    expect(await countPdfPages(toBytes(buildIndexedPdf(pageCount)))).toBe(0);
  });

  it('parses the whole file when the offsets are wrong', async () => {
    const shiftedBytes = Uint8Array.from([
      ...toBytes('padding'),
      ...(await generatePdf({ pageCount: 3 })),
    ]);

    expect(await countPdfPages(shiftedBytes)).toBe(3);
  });
});
