import { screen } from '@testing-library/react-native';

import type { Item } from '../../src/domain/item';
import { saveWithFiles } from '../attach-files';
import { buildContract, buildDocument, buildProduct } from '../builders';
import { countRows, listAnnouncements, listPendingBodies, listTexts } from '../inspect-app';
import { generatePdf } from '../node/generated-files';
import { openItem, pickDate, press, renderApp, type RenderAppOptions } from '../render-app';
import {
  failStatements,
  ITEM_READ_STATEMENTS,
  repairDatabase,
  WRITE_STATEMENTS,
} from '../statement-faults';
import type { TestServices } from '../test-services';

async function renderDetail(item: Item, options?: RenderAppOptions): Promise<TestServices> {
  const services = await renderApp({ items: [item], ...options });
  await openItem(item.title);
  return services;
}

/** Opens an item that has one PDF and, by default, two reminders. */
async function renderDetailWithFile(
  item: Item = buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } }),
): Promise<TestServices> {
  const pdfs = [{ name: 'Invoice.pdf', bytes: await generatePdf() }];
  return renderDetail(item, { prepare: (vault) => saveWithFiles(vault, item, { pdfs }) });
}

describe('the fields', () => {
  test('without a value come last, as Not set', async () => {
    await renderDetail(buildDocument({ issuer: 'City office' }));

    expect(listTexts(/^(City office|Not set)$/)).toEqual([
      'City office',
      ...Array(4).fill('Not set'),
    ]);
  });

  test('offer to copy a number', async () => {
    const { device } = await renderDetail(buildProduct({ serialNumber: '004417' }));

    await press('Copy Serial number');

    expect(device.clipboardText).toBe('004417');
    expect(listAnnouncements()).toContain('Copied');
  });

  test('are replaced by an error with Try again when the read fails', async () => {
    const services = await renderApp({ items: [buildDocument()] });
    failStatements(services, ITEM_READ_STATEMENTS);
    await openItem('Passport');
    expect(screen.getByText('This didn’t load')).toBeVisible();

    repairDatabase(services);
    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
  });
});

describe('a key date', () => {
  test('shows its countdown, progress and reminders', async () => {
    await renderDetail(buildProduct({ reminderOffsets: { warrantyEnd: [30] } }));

    expect(screen.getByText('in 40 days')).toBeVisible();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 95 });
    expect(screen.getByText('21 Jan, 09:00')).toBeVisible();
  });

  test('is Today until the end of its last day', async () => {
    await renderDetail(buildDocument({ expiryDate: '2027-01-11' }), {
      now: '2027-01-11T23:30:00+01:00',
    });

    expect(screen.getByText('Today')).toBeVisible();
  });

  test('that is a passed notice deadline does not make the contract Expired', async () => {
    await renderDetail(
      buildContract({ endDate: '2027-02-28', noticePeriod: { count: 3, unit: 'month' } }),
    );

    expect(screen.getByText(/last day to cancel this term was 30 November 2026/)).toBeVisible();
    expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('shares the files and a summary with absolute dates', async () => {
    const { sharing } = await renderDetailWithFile();

    await press('Share');

    expect(sharing.shares).toMatchObject([
      {
        text: expect.stringContaining('Warranty ends: 20 February 2027'),
        files: [{ name: 'Invoice.pdf' }],
      },
    ]);
  });

  test('works without an attachment', async () => {
    const { sharing } = await renderDetail(buildDocument());

    await press('Share');

    expect(sharing.shares).toMatchObject([{ title: 'Passport', files: [] }]);
  });

  test('says that a missing file was left out', async () => {
    const { files } = await renderDetailWithFile();
    await files.delete(files.getDocumentUri('attachments'));

    await press('Share');

    expect(screen.getByText(/^1 file is missing/)).toBeVisible();
  });

  test('reports a failure', async () => {
    const { sharing } = await renderDetail(buildDocument());
    sharing.nextOutcome = 'error';

    await press('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeVisible();
  });
});

describe('Delete', () => {
  async function deleteItem(): Promise<void> {
    await press('Delete');
    await press('Delete');
  }

  test('removes the file and cancels the notifications', async () => {
    const services = await renderDetailWithFile();
    expect(services.files.listDocumentPaths()).toHaveLength(1);
    expect(services.scheduler.getPending()).toHaveLength(2);

    await deleteItem();

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
    expect(services.files.listDocumentPaths()).toEqual([]);
    expect(services.scheduler.getPending()).toEqual([]);
  });

  test('dismisses a delivered notification', async () => {
    const { clock, notifications } = await renderDetailWithFile();
    clock.setNow('2027-01-21T09:00:00+01:00');
    expect(notifications.visible).toHaveLength(1);

    await deleteItem();

    expect(notifications.visible).toEqual([]);
  });

  test('first names the item and what is deleted with it', async () => {
    await renderDetailWithFile();

    await press('Delete');

    expect(screen.getByText('Delete “Washing machine”?')).toBeVisible();
    expect(screen.getByText(/also removes 1 attachment and 2 reminders/)).toBeVisible();
  });

  test('does nothing when it is cancelled', async () => {
    const services = await renderDetail(buildDocument());

    await press('Delete');
    await press('Cancel');

    expect(countRows(services, 'items')).toBe(1);
  });

  test('keeps the file and the notifications when it fails', async () => {
    const services = await renderDetailWithFile();
    failStatements(services, WRITE_STATEMENTS);

    await deleteItem();

    expect(screen.getByText(/couldn’t be deleted/)).toBeVisible();
    expect(services.files.listDocumentPaths()).toHaveLength(1);
    expect(services.scheduler.getPending()).toHaveLength(2);
  });
});

describe('Renew', () => {
  test.each([
    ['a product that is due', buildProduct()],
    ['a document that is not due', buildDocument({ expiryDate: '2027-03-13' })],
    ['a contract without dates', buildContract()],
  ])('is not offered for %s', async (_, item) => {
    await renderDetail(item);

    expect(screen.queryByRole('button', { name: 'Renew' })).not.toBeOnTheScreen();
  });

  test('suggests the next anniversary that lies in the future', async () => {
    await renderDetail(buildDocument({ expiryDate: '2024-06-15' }));

    await press('Renew');

    expect(screen.getByLabelText('Expiry date, 15 Jun 2027')).toBeVisible();
  });

  test.each([
    ['2027-01-31', '1 month', '28 February 2027'],
    ['2027-02-28', '5 years', '28 February 2032'],
  ])('extends %s by %s to %s', async (expiryDate, shortcut, expectedDate) => {
    await renderDetail(buildDocument({ expiryDate }));
    await press('Renew');

    await press(shortcut, 'radio');
    await press('Renew');

    expect(screen.getAllByText(expectedDate)).toHaveLength(2);
  });

  test('offers a contract only the shortcuts in months', async () => {
    await renderDetail(buildContract({ endDate: '2027-01-31' }));

    await press('Renew');

    expect(listTexts(/^\d+ (month|year)s?$/)).toEqual([
      '1 month',
      '6 months',
      '12 months',
      '24 months',
    ]);
  });

  test('moves a contract’s end and renewal dates together', async () => {
    await renderDetail(buildContract({ endDate: '2027-01-31', renewalDate: '2027-02-01' }));
    await press('Renew');

    await press('Renew');

    expect(listTexts()).toEqual(expect.arrayContaining(['31 January 2028', '1 February 2028']));
  });

  test('to a picked date keeps the attachment and schedules the chosen reminders anew', async () => {
    const services = await renderDetailWithFile(
      buildDocument({ expiryDate: '2027-01-01', reminderOffsets: { expiryDate: [30] } }),
    );
    await press('Renew');

    await pickDate('Expiry date', '2030-05-20');
    await press('Renew');

    expect(listPendingBodies(services)).toEqual(['Expires in 30 days, on 20 May']);
    expect(screen.getByRole('button', { name: /^Invoice/ })).toBeVisible();
    expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
  });

  test('refuses a date that is not later', async () => {
    await renderDetail(buildDocument({ expiryDate: '2027-01-31' }));
    await press('Renew');

    await pickDate('Expiry date', '2027-01-31');

    expect(screen.getByText('Choose a date after 31 January 2027.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Renew' })).toBeDisabled();
  });

  test('stays open when the write fails', async () => {
    const services = await renderDetail(buildDocument({ expiryDate: '2027-01-31' }));
    await press('Renew');
    failStatements(services, WRITE_STATEMENTS);

    await press('Renew');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  });
});
