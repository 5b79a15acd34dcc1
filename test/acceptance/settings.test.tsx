import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { de } from '../../src/i18n/de/catalog';
import { en } from '../../src/i18n/en/catalog';
import { saveWithFiles } from '../attach-files';
import { buildContract, buildDocument, buildProduct } from '../builders';
import { listAnnouncements, listPendingBodies, listTexts } from '../inspect-app';
import { generatePdf } from '../node/generated-files';
import {
  openItem,
  openNewItem,
  openTab,
  pickDate,
  press,
  relaunchApp,
  renderApp,
  returnToAppAfter,
  type RenderAppOptions,
} from '../render-app';
import { failStatements, WRITE_STATEMENTS } from '../statement-faults';
import type { TestServices } from '../test-services';

const PRODUCT = buildProduct({ reminderOffsets: { warrantyEnd: [30, 7] } });

async function renderSettings(options?: RenderAppOptions): Promise<TestServices> {
  const services = await renderApp({ items: [PRODUCT], ...options });
  await openTab('Settings');
  return services;
}

async function selectLanguage(name: string): Promise<void> {
  await press('Language');
  await press(name, 'radio');
}

function listMessages(catalog: object): string[] {
  return Object.values(catalog).flatMap((value) =>
    typeof value === 'string' ? value : listMessages(value),
  );
}

describe('language', () => {
  test('German applies to every screen at once', async () => {
    await renderSettings();

    await selectLanguage('Deutsch');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
    await openTab('Start');
    expect(screen.getByText('Zuletzt hinzugefügt')).toBeVisible();
    await openTab('Bibliothek');
    expect(screen.getByText('in 40 Tagen')).toBeVisible();
    await openItem('Washing machine');
    expect(screen.getByText('20. Februar 2027')).toBeVisible();
    await press('Bearbeiten');

    expect(screen.getByLabelText('Seriennummer')).toBeVisible();
  });

  test.each([
    de.settings.backup,
    de.settings.restore,
    de.settings.checkBackup,
    de.settings.export,
    de.settings.about,
    de.premium.upgrade,
  ])('German leaves no English message on the screen behind "%s"', async (rowName) => {
    const germanMessages = listMessages(de);
    const englishMessages = listMessages(en).filter((text) => !germanMessages.includes(text));
    await renderSettings();
    await selectLanguage('Deutsch');

    await press(rowName);

    expect(listTexts()).not.toContain(de.settings.yourData);
    expect(listTexts().filter((text) => englishMessages.includes(text))).toEqual([]);
  });

  test('German applies to the pending notifications and their channel', async () => {
    const services = await renderSettings();

    await selectLanguage('Deutsch');

    expect(listPendingBodies(services)).toEqual([
      'Die Garantie endet in 30 Tagen, am 20. Februar',
      'Die Garantie endet in 7 Tagen, am 20. Februar',
    ]);
    expect(services.notifications.channelName).toBe('Erinnerungen');
  });

  test('Romanian uses its plural forms', async () => {
    await renderSettings();

    await selectLanguage('Română');

    expect(listTexts(/^\d+ (de )?zile$/)).toEqual(['60 de zile', '30 de zile', '7 zile']);
  });

  test('is kept after a relaunch', async () => {
    const services = await renderSettings();
    await selectLanguage('Deutsch');

    await relaunchApp(services);

    expect(screen.getByRole('heading', { name: 'Start' })).toBeVisible();
  });

  test('System follows a change made while the app was in the background', async () => {
    const services = await renderSettings();

    services.device.locale = { languageTags: ['de-AT'], currencyCode: 'EUR' };
    await returnToAppAfter(services, 1000);

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
    expect(listPendingBodies(services)[0]).toMatch(/^Die Garantie endet/);
  });

  test('System is English on a phone with an unsupported language', async () => {
    await renderApp({ locale: { languageTags: ['fr-FR'] } });

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('returns to the previous one when it cannot be saved', async () => {
    failStatements(await renderSettings(), WRITE_STATEMENTS);

    await selectLanguage('Deutsch');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
  });
});

describe('reminders', () => {
  test('the default offsets preselect the toggles of a new item', async () => {
    await renderSettings();
    await press('60 days', 'checkbox');
    await press('7 days', 'checkbox');

    await openTab('Home');
    await openNewItem('Document');
    await pickDate('Expiry date', '2030-01-01');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('30 days');
  });

  test('the default offsets do not change existing items', async () => {
    const services = await renderSettings();

    await press('7 days', 'checkbox');

    expect(services.scheduler.getPending()).toHaveLength(2);
  });

  test('the time of day moves the pending notifications', async () => {
    const { scheduler } = await renderSettings();

    await press('Time of day');
    await press('18:00', 'radio');

    expect(screen.getByText('18:00')).toBeVisible();
    expect(scheduler.getPending()[0]?.fireAt).toEqual(new Date('2027-01-21T18:00:00+01:00'));
  });

  test('the notification status shows a denied permission and opens the system settings', async () => {
    const { device } = await renderSettings({ notificationPermission: 'denied' });

    await press('Off');

    expect(device.settingsOpenCount).toBe(1);
  });
});

describe('About', () => {
  test('shows the version and that the app does not replace originals', async () => {
    const { device } = await renderSettings();

    await press('About');

    expect(screen.getByText(`Version ${device.appVersion}`)).toBeVisible();
    expect(screen.getByText(/does not replace original documents/)).toBeVisible();
  });

  test('leads to the privacy page', async () => {
    await renderSettings();
    await press('About');

    await press('Privacy');

    expect(screen.getByText('No tracking')).toBeVisible();
  });

  test('leads to the text of each open-source licence', async () => {
    await renderSettings();
    await press('About');
    await press('Open-source licences');

    await press('react');

    expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
  });
});

describe('Export details', () => {
  const ITEMS = [
    buildProduct({ brand: 'Bosch', model: 'Serie 6', store: 'Otto', serialNumber: 'WAU-1' }),
    buildDocument({ documentNumber: 'C01X', issuer: 'City office', notes: 'A, "B"\nC' }),
    buildContract({ provider: 'Northwind Energy', contractNumber: 'NW-55' }),
  ];

  async function renderExport(): Promise<TestServices> {
    const pdfs = [{ name: 'Invoice.pdf', bytes: await generatePdf() }];
    const services = await renderSettings({
      items: ITEMS,
      prepare: (vault) => saveWithFiles(vault, ITEMS[0]!, { pdfs }),
    });
    await press('Export details');
    return services;
  }

  function readSavedText({ sharing }: TestServices): string {
    return Buffer.from(sharing.savedFiles[0]!.bytes).toString();
  }

  test('states the item count, and that the file is unencrypted and has no attachments', async () => {
    await renderExport();

    expect(screen.getByText('3 items')).toBeVisible();
    expect(screen.getByText(/isn’t encrypted and has no attachments/)).toBeVisible();
  });

  test('as CSV holds every item’s text fields and no attachment data', async () => {
    const services = await renderExport();

    await press('Export');

    const text = readSavedText(services);
    const { data: rows } = parse(text, { header: true });
    const expectedRows = [
      {
        Title: 'Washing machine',
        Brand: 'Bosch',
        Model: 'Serie 6',
        Store: 'Otto',
        'Serial number': 'WAU-1',
      },
      {
        Title: 'Passport',
        'Document number': 'C01X',
        'Issued by': 'City office',
        Notes: 'A, "B"\nC',
      },
      { Title: 'Electricity', Provider: 'Northwind Energy', 'Contract number': 'NW-55' },
    ];
    expect(rows).toHaveLength(3);
    for (const row of expectedRows) expect(rows).toContainEqual(expect.objectContaining(row));
    expect(text).not.toMatch(/Invoice|attachments\/|%PDF|JVBER/);
  });

  test('as JSON holds the exact values', async () => {
    const services = await renderExport();
    await press('JSON', 'radio');

    await press('Export');

    expect(JSON.parse(readSavedText(services)).items).toContainEqual(ITEMS[1]);
  });

  test('confirms the save and leaves no copy', async () => {
    const { files } = await renderExport();

    await press('Export');

    expect(listAnnouncements()).toEqual(['Export saved']);
    expect(files.listCachePaths()).toEqual([]);
  });

  test('claims neither success nor failure when the dialog is cancelled', async () => {
    const { sharing } = await renderExport();
    sharing.nextOutcome = 'cancelled';

    await press('Export');

    expect(listAnnouncements()).toEqual([]);
  });

  test('reports full storage and leaves no partial file', async () => {
    const { files } = await renderExport();
    files.freeBytes = 10;

    await press('Export');

    expect(screen.getByText(/free space/)).toBeVisible();
    expect(files.listCachePaths()).toEqual([]);
  });

  test('has its own state for an empty vault', async () => {
    await renderSettings({ items: [] });

    await press('Export details');

    expect(screen.getByText('Nothing to export yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Export' })).not.toBeOnTheScreen();
  });
});
