import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ensureThumbnail } from '../../src/operations/attachment-files';
import { saveWithFiles, type TestFiles } from '../attach-files';
import { buildProduct } from '../builders';
import { countRows } from '../inspect-app';
import { generateJpeg, generatePdf } from '../node/generated-files';
import { openItem, performAction, press, relaunchApp, renderApp, typeText } from '../render-app';
import { failStatements, WRITE_STATEMENTS } from '../statement-faults';
import type { TestServices } from '../test-services';

/** Opens the detail of an item with `files`, whose thumbnails exist already. */
async function renderDetail(files: TestFiles): Promise<TestServices> {
  const services = await renderApp({
    prepare: async (vault) => {
      for (const attachment of await saveWithFiles(vault, buildProduct(), files)) {
        if (attachment.kind === 'image') await ensureThumbnail(vault, attachment);
      }
    },
  });
  await openItem('Washing machine');
  return services;
}

async function renderPdf(bytes?: Uint8Array, name = 'Invoice.pdf'): Promise<TestServices> {
  const pdf = { name, bytes: bytes ?? (await generatePdf({ pageCount: 3 })) };
  const services = await renderDetail({ pdfs: [pdf] });
  await press(/, PDF/);
  return services;
}

async function renderImage(): Promise<TestServices> {
  const image = { name: 'Receipt.jpg', bytes: await generateJpeg() };
  const services = await renderDetail({ images: [image] });
  await press('Receipt, Image');
  return services;
}

function listImageUris(): string[] {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

describe('an image', () => {
  test('shows a spinner until it is decoded', async () => {
    await renderImage();
    expect(screen.getByLabelText('Loading')).toBeVisible();
    const source = { width: 60, height: 80 };

    await performAction(() =>
      fireEvent(screen.getByLabelText('Receipt'), 'load', { nativeEvent: { source } }),
    );

    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });

  test('is drawn from the full-size file', async () => {
    await renderImage();

    expect(listImageUris()).toContainEqual(expect.stringContaining('/attachments/'));
  });

  test('that cannot be decoded is reported as damaged', async () => {
    await renderImage();

    await performAction(() =>
      fireEvent(screen.getByLabelText('Receipt'), 'error', { nativeEvent: { error: 'corrupt' } }),
    );

    expect(screen.getByText('This file can’t be shown')).toBeVisible();
  });
});

describe('a PDF', () => {
  test('shows the number of the current page', async () => {
    await renderPdf();
    const view = await screen.findByLabelText('PDF, 3 pages');

    await performAction(() => fireEvent(view, 'pageChange', 2));

    expect(screen.getByText('2 of 3')).toBeVisible();
  });

  test('that is damaged says so, and can still be shared', async () => {
    await renderPdf(new TextEncoder().encode('%PDF-1.7\ntruncated'));

    expect(await screen.findByText('This file can’t be shown')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('gives its tile the page count that was unknown at import', async () => {
    const services = await renderDetail({
      pdfs: [{ name: 'Invoice.pdf', bytes: await generatePdf({ pageCount: 3 }) }],
    });
    services.databaseFile.inspectRows('UPDATE attachments SET pageCount = 0');
    await relaunchApp(services);
    await openItem('Washing machine');

    await press('Invoice, PDF');
    await screen.findByText('1 of 3');
    await press('Close');

    expect(screen.getByRole('button', { name: 'Invoice, PDF, 3 pages' })).toBeVisible();
  });

  test('opens after the app’s directory has moved', async () => {
    const services = await renderPdf();
    services.files.moveRoot();
    await relaunchApp(services);
    await openItem('Washing machine');

    await press(/, PDF/);

    expect(await screen.findByText('1 of 3')).toBeVisible();
  });
});

describe('a protected PDF', () => {
  async function enterPassword(password: string): Promise<void> {
    await renderPdf(await generatePdf({ pageCount: 2, password: 'orchard' }));
    await typeText('Password', password);
    await press('Open');
  }

  test('opens with its password', async () => {
    await enterPassword('orchard');

    expect(await screen.findByText('1 of 2')).toBeVisible();
  });

  test('asks again after a wrong password', async () => {
    await enterPassword('garden');

    expect(await screen.findByText('That password doesn’t open this PDF.')).toBeVisible();
  });
});

test('marks a missing file on its tile and in the viewer, where it cannot be shared', async () => {
  const services = await renderPdf();
  await services.files.delete(services.files.getDocumentUri('attachments'));
  await relaunchApp(services);
  await openItem('Washing machine');

  await press(/File missing/);

  expect(screen.getByText('This file is missing')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

describe('Rename', () => {
  async function renameFile(name: string): Promise<void> {
    await press('Rename');
    await typeText('Name', name);
    await press('Save');
  }

  test('shows the new name in the viewer and on the tile', async () => {
    await renderPdf();

    await renameFile('Warranty card');
    expect(screen.getByRole('heading', { name: 'Warranty card' })).toBeVisible();
    await press('Close');

    expect(screen.getByRole('button', { name: 'Warranty card, PDF, 3 pages' })).toBeVisible();
  });

  test('refuses a blank name', async () => {
    await renderPdf();

    await renameFile('  ');

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('keeps the typed name when the write fails', async () => {
    failStatements(await renderPdf(), WRITE_STATEMENTS);

    await renameFile('Warranty card');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warranty card');
  });

  test('also names the shared file', async () => {
    const { sharing } = await renderPdf();
    await renameFile('Poliță RCA #1');

    await press('Share');

    expect(sharing.shares[0]?.files).toMatchObject([
      { name: 'Poliță RCA #1.pdf', mimeType: 'application/pdf' },
    ]);
  });
});

test('reports a share that fails', async () => {
  const { sharing } = await renderPdf();
  sharing.nextOutcome = 'error';

  await press('Share');

  expect(screen.getByText(/couldn’t be shared/)).toBeVisible();
});

describe('Delete', () => {
  test('names the file, removes it with its thumbnail, and returns to the detail', async () => {
    const services = await renderImage();

    await press('Delete');
    expect(screen.getByText('Delete “Receipt”?')).toBeVisible();
    await press('Delete');

    expect(screen.getByText('Add a scan, photo or PDF')).toBeVisible();
    expect(services.files.listDocumentPaths()).toEqual([]);
  });

  test('keeps the file when the write fails', async () => {
    const services = await renderPdf();
    failStatements(services, WRITE_STATEMENTS);

    await press('Delete');
    await press('Delete');

    expect(screen.getByText(/couldn’t be deleted/)).toBeVisible();
    expect(countRows(services, 'attachments')).toBe(1);
    expect(services.files.listDocumentPaths()).toHaveLength(1);
  });
});

describe('thumbnails', () => {
  test('are all that a detail with 30 photos decodes', async () => {
    const bytes = await generateJpeg();
    const images = Array.from({ length: 30 }, (_, index) => ({ name: `Photo ${index}`, bytes }));
    const services = await renderDetail({ images });
    const renderJpeg = jest.spyOn(services.images, 'renderJpeg');
    await relaunchApp(services);

    await openItem('Washing machine');

    const directories = listImageUris().map((uri) => uri.split('/').at(-2));
    expect(new Set(directories)).toEqual(new Set(['thumbnails']));
    expect(renderJpeg).not.toHaveBeenCalled();
  });

  test('are regenerated when they are missing', async () => {
    const services = await renderImage();
    await services.files.delete(services.files.getDocumentUri('thumbnails'));
    await relaunchApp(services);

    await openItem('Washing machine');

    await waitFor(() => expect(listImageUris()).toEqual([expect.stringContaining('/thumbnails/')]));
    expect(services.files.listDocumentPaths()).toHaveLength(2);
  });
});
