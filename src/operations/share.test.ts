import { saveWithFiles } from '../../test/attach-files';
import { buildContract, buildProduct } from '../../test/builders';
import { generatePdf } from '../../test/node/generated-files';
import { createTestVault, reopenVault } from '../../test/test-vault';

import { shareAttachment, shareItem } from './share';

const product = buildProduct({ price: '649.00', currency: 'EUR', serialNumber: 'FD9912' });

async function createVaultWithPdfs(...names: string[]) {
  const vault = await createTestVault();
  const bytes = await generatePdf();
  const attachments = await saveWithFiles(vault, product, {
    pdfs: names.map((name) => ({ name, bytes })),
  });
  return { vault, attachments, files: vault.services.files, shares: vault.services.sharing.shares };
}

it('shares a summary with absolute dates when the item has no attachment', async () => {
  const { vault, shares } = await createVaultWithPdfs();

  await shareItem(vault, product);

  expect(shares[0]?.files).toEqual([]);
  expect(shares[0]?.text?.split('\n')).toEqual([
    'Washing machine',
    '',
    'Warranty ends: 20 February 2027',
    'Serial number: FD9912',
    'Price: €649.00',
    'Purchase date: 20 February 2025',
    'Warranty length: 24 months',
  ]);
});

it('shares the notice period and its deadline in the language of the app', async () => {
  const contract = buildContract({
    endDate: '2027-12-31',
    noticePeriod: { count: 3, unit: 'month' },
  });
  const vault = await createTestVault({ items: [contract], settings: { language: 'ro' } });

  await shareItem(vault, contract);

  expect(vault.services.sharing.shares[0]?.text?.split('\n')).toEqual(
    expect.arrayContaining(['Termen de reziliere: 30 septembrie 2027', 'Preaviz: 3 luni']),
  );
});

it('shares every file under its display name, numbering duplicates', async () => {
  const { vault, shares } = await createVaultWithPdfs('Poliță RCA #1.pdf', 'Poliță RCA #1.pdf');

  await shareItem(vault, product);

  expect(shares[0]?.files).toMatchObject([
    { name: 'Poliță RCA #1.pdf', mimeType: 'application/pdf' },
    { name: 'Poliță RCA #1 (2).pdf', mimeType: 'application/pdf' },
  ]);
});

it('shares the files that exist and counts the missing ones', async () => {
  const { vault, attachments, files, shares } = await createVaultWithPdfs('A.pdf', 'B.pdf');
  await files.delete(files.getDocumentUri(attachments[0]!.relativePath));

  expect(await shareItem(vault, product)).toBe(1);

  expect(shares[0]?.files).toMatchObject([{ name: 'B.pdf' }]);
});

it('keeps a shared copy until the next launch', async () => {
  const { vault, attachments, files } = await createVaultWithPdfs('A.pdf');

  await shareAttachment(vault, attachments[0]!);
  expect(files.listCachePaths()).toHaveLength(1);

  await reopenVault(vault);
  expect(files.listCachePaths()).toEqual([]);
});
