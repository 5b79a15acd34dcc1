import { saveWithFiles } from '../../test/attach-files';
import { buildContract, buildDocument } from '../../test/builders';
import { listPendingTimes, readStoredAttachments, readStoredItem } from '../../test/inspect-vault';
import { generatePdf } from '../../test/node/generated-files';
import { createTestVault } from '../../test/test-vault';

import { renewItem } from './renew-item';

const passport = buildDocument({
  expiryDate: '2026-12-01',
  reminderOffsets: { expiryDate: [30, 7] },
});
const renewal = { item: passport, fromDate: '2026-12-01', toDate: '2027-12-01' };

it('changes only the date and updatedAt', async () => {
  const vault = await createTestVault({ items: [passport], now: '2027-01-11T07:00:00.000Z' });

  await renewItem(vault, renewal);

  expect(await readStoredItem(vault, passport.id)).toEqual({
    ...passport,
    expiryDate: '2027-12-01',
    updatedAt: '2027-01-11T07:00:00.000Z',
  });
});

it('schedules the chosen reminders anew', async () => {
  const vault = await createTestVault({ items: [passport] });

  await renewItem(vault, renewal);

  expect(listPendingTimes(vault)).toEqual(['2027-11-01T08:00:00.000Z', '2027-11-24T08:00:00.000Z']);
});

it('reminds of the notice deadline of the new term', async () => {
  const contract = buildContract({
    endDate: '2026-12-31',
    noticePeriod: { count: 3, unit: 'month' },
    reminderOffsets: { noticeDeadline: [7] },
  });
  const vault = await createTestVault({ items: [contract] });

  await renewItem(vault, { item: contract, fromDate: '2026-12-31', toDate: '2027-12-31' });

  expect(listPendingTimes(vault)).toEqual(['2027-09-23T07:00:00.000Z']);
});

it('keeps the attachments', async () => {
  const vault = await createTestVault();
  const pdfs = [{ name: 'Scan.pdf', bytes: await generatePdf() }];
  const attachments = await saveWithFiles(vault, passport, { pdfs });

  await renewItem(vault, renewal);

  expect(await readStoredAttachments(vault)).toEqual(attachments);
  expect(vault.services.files.listDocumentPaths()).toHaveLength(1);
});
