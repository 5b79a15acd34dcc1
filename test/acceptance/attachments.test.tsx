import { screen, waitFor } from '@testing-library/react-native';

import { MAX_ATTACHMENT_BYTES } from '../../src/domain/attachment';
import { saveWithFiles } from '../attach-files';
import { buildProduct } from '../builders';
import { createDeferred } from '../deferred';
import type { SourceFile } from '../file-picker.fake';
import { countRows } from '../inspect-app';
import { generateJpeg, generatePdf } from '../node/generated-files';
import {
  openItem,
  openNewItem,
  performAction,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  typeText,
} from '../render-app';
import { failStatements, repairDatabase, WRITE_STATEMENTS } from '../statement-faults';
import type { TestServices } from '../test-services';

const DRAFT_TITLE = 'You have an unsaved draft';
const INVOICE_TILE = 'Invoice, PDF, 3 pages';
const TEXT_BYTES = new TextEncoder().encode('plain text');

let invoice: SourceFile;
let receipt: SourceFile;

beforeAll(async () => {
  invoice = { name: 'Invoice.pdf', bytes: await generatePdf({ pageCount: 3 }) };
  receipt = { name: 'Receipt.jpg', bytes: await generateJpeg() };
});

async function renderNewItem(): Promise<TestServices> {
  const services = await renderApp();
  await openNewItem('Product');
  await typeText('Title', 'Laptop');
  return services;
}

async function renderItemWithInvoice(): Promise<TestServices> {
  const services = await renderApp({
    prepare: (vault) => saveWithFiles(vault, buildProduct(), { pdfs: [invoice] }),
  });
  await openItem('Washing machine');
  await press('Edit');
  return services;
}

async function attachFiles(
  { picker }: TestServices,
  source: 'Photo' | 'Gallery' | 'PDF',
  result: SourceFile[] | Error,
): Promise<void> {
  const methods = { Photo: 'takePhoto', Gallery: 'pickImages', PDF: 'pickPdfs' } as const;
  picker.queue(methods[source], result);
  await press(source);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await performAction(() => undefined);
}

function listAttachmentPaths({ files }: TestServices): string[] {
  return files.listDocumentPaths().filter((path) => path.startsWith('attachments/'));
}

describe('adding files', () => {
  test('saves a photo, gallery images and a PDF with the item', async () => {
    const services = await renderNewItem();
    await attachFiles(services, 'Photo', [receipt]);
    await attachFiles(services, 'Gallery', [receipt, { ...receipt, name: 'Label.png' }]);
    await attachFiles(services, 'PDF', [invoice]);
    expect(countRows(services, 'attachments')).toBe(0);

    await press('Save');

    for (const name of [
      'Photo 11 Jan 2027, Image',
      'Receipt, Image',
      'Label, Image',
      INVOICE_TILE,
    ]) {
      expect(await screen.findByRole('button', { name })).toBeVisible();
    }
    expect(listAttachmentPaths(services)).toHaveLength(4);
  });

  test('shows progress and disables Save while importing', async () => {
    const services = await renderNewItem();
    const reading = createDeferred<Uint8Array>();
    jest.spyOn(services.files, 'readBytes').mockReturnValueOnce(reading.promise);
    services.picker.queue('pickPdfs', [invoice, invoice]);

    await press('PDF');
    expect(screen.getByText('Adding file 1 of 2')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await performAction(() => reading.resolve(invoice.bytes));

    await waitFor(() => expect(screen.getAllByLabelText(INVOICE_TILE)).toHaveLength(2));
  });

  test('opens a new file without Rename, Share or Delete', async () => {
    await attachFiles(await renderNewItem(), 'PDF', [invoice]);

    await press(INVOICE_TILE);

    expect(await screen.findByText('1 of 3')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Rename|Share|Delete/ })).not.toBeOnTheScreen();
  });

  test('keeps the files through a failed save', async () => {
    const services = await renderNewItem();
    await attachFiles(services, 'PDF', [invoice]);
    failStatements(services, WRITE_STATEMENTS);
    await press('Save');
    repairDatabase(services);

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Laptop' })).toBeVisible();
    expect(screen.getByRole('button', { name: INVOICE_TILE })).toBeVisible();
  });
});

describe('a refused file', () => {
  test.each([
    ['“File” is larger than 25 MB.', 'PDF', () => new Uint8Array(MAX_ATTACHMENT_BYTES + 1)],
    ['“File” is empty.', 'PDF', () => new Uint8Array(0)],
    ['“File” isn’t a PDF.', 'PDF', () => TEXT_BYTES],
    ['“File” can’t be read as an image.', 'Gallery', () => TEXT_BYTES],
  ] as const)('leaves the form intact and says: %s', async (message, source, createBytes) => {
    const services = await renderNewItem();

    await attachFiles(services, source, [{ name: 'File', bytes: createBytes() }]);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Laptop');
    expect([...services.files.listDocumentPaths(), ...services.files.listCachePaths()]).toEqual([]);
  });

  test('names full storage as its reason', async () => {
    const services = await renderNewItem();
    services.files.freeBytes = receipt.bytes.length;

    await attachFiles(services, 'Gallery', [receipt]);

    expect(screen.getByText(/^There’s no room for “Receipt.jpg”/)).toBeVisible();
  });

  test('does not block the valid files picked with it', async () => {
    const services = await renderNewItem();

    await attachFiles(services, 'PDF', [{ name: 'Notes.pdf', bytes: TEXT_BYTES }, invoice]);

    expect(screen.getByText('1 file wasn’t added')).toBeVisible();
    expect(screen.getByRole('button', { name: INVOICE_TILE })).toBeVisible();
  });

  test('is no longer mentioned after the next pick', async () => {
    const services = await renderNewItem();
    await attachFiles(services, 'PDF', [{ name: 'Notes.pdf', bytes: TEXT_BYTES }]);

    await attachFiles(services, 'PDF', [invoice]);

    expect(screen.queryByText('1 file wasn’t added')).not.toBeOnTheScreen();
  });
});

test('reports a picker that fails', async () => {
  await attachFiles(await renderNewItem(), 'Gallery', new Error('pickImages failed'));

  expect(screen.getByText(/^Nothing was added/)).toBeVisible();
});

test('explains a denied camera and links to the system settings', async () => {
  const { picker, device } = await renderNewItem();
  picker.isCameraAllowed = false;

  await press('Photo');
  expect(screen.getByText('Paperdue can’t use the camera')).toBeVisible();
  await press('Open settings');

  expect(device.settingsOpenCount).toBe(1);
});

describe('nothing changes until Save', () => {
  test('Discard deletes the added files and the draft', async () => {
    const services = await renderNewItem();
    await attachFiles(services, 'PDF', [invoice]);

    await press('Cancel');
    await press('Discard');

    expect([...services.files.listDocumentPaths(), ...services.files.listCachePaths()]).toEqual([]);
    expect(countRows(services, 'drafts')).toBe(0);
  });

  test('Cancel asks when the only change is a file', async () => {
    await attachFiles(await renderItemWithInvoice(), 'PDF', [invoice]);

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('a cancelled picker causes neither a confirmation nor a draft', async () => {
    const services = await renderItemWithInvoice();
    await attachFiles(services, 'PDF', []);

    await press('Cancel');

    expect(screen.getByRole('heading', { name: 'Washing machine' })).toBeVisible();
    expect(countRows(services, 'drafts')).toBe(0);
  });

  test('Discard keeps a file that was removed in the form', async () => {
    const services = await renderItemWithInvoice();
    await press('Remove Invoice');

    await press('Cancel');
    await press('Discard');

    expect(screen.getByRole('button', { name: INVOICE_TILE })).toBeVisible();
    expect(listAttachmentPaths(services)).toHaveLength(1);
  });

  test('Save deletes a file that was removed in the form', async () => {
    const services = await renderItemWithInvoice();
    await press('Remove Invoice');

    await press('Save');

    expect(screen.getByText('Add a scan, photo or PDF')).toBeVisible();
    expect(listAttachmentPaths(services)).toEqual([]);
  });
});

describe('after the app is killed', () => {
  async function killDuringCamera(): Promise<TestServices> {
    const services = await renderNewItem();
    await attachFiles(services, 'PDF', [invoice]);
    await typeText('Brand', 'Lenovo');
    jest.spyOn(services.picker, 'takePhoto').mockReturnValue(createDeferred<null>().promise);
    await press('Photo');
    services.picker.queue('recoverPendingImages', [{ ...receipt, name: null }]);
    await relaunchApp(services);
    return services;
  }

  test('the draft returns with its text, its files and the pending photo', async () => {
    await killDuringCamera();
    expect(screen.getByText('“Laptop” was still open when the app closed.')).toBeVisible();

    await press('Keep editing');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Lenovo');
    expect(screen.getByRole('button', { name: INVOICE_TILE })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Photo 11 Jan 2027, Image' })).toBeVisible();
  });

  test('text typed before a crash in the foreground returns', async () => {
    const services = await renderNewItem();
    await typeText('Brand', 'Lenovo');
    await waitFor(() => expect(countRows(services, 'drafts')).toBe(1));

    await relaunchApp(services);
    await press('Keep editing');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Lenovo');
  });

  test('saving the draft attaches its files and ends the offer', async () => {
    const services = await killDuringCamera();
    await press('Keep editing');

    await press('Save');
    await press('Back');

    expect(countRows(services, 'attachments')).toBe(2);
    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  test('discarding the draft from Home deletes its files', async () => {
    const services = await killDuringCamera();

    await press('Discard');
    await press('Discard');

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
    expect(services.files.listDocumentPaths()).toEqual([]);
  });

  test('a form that was changed before the app went to the background is offered', async () => {
    const services = await renderNewItem();
    await performAction(() => services.device.setActivity('background'));

    await relaunchApp(services);
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Laptop');
  });

  test('an unchanged form is not offered', async () => {
    const services = await renderItemWithInvoice();
    await returnToAppAfter(services, 1000);

    await relaunchApp(services);

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  test('closing the resumed draft asks before it is lost', async () => {
    await killDuringCamera();
    await press('Keep editing');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
