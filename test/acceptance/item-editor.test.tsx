import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import type { Item } from '../../src/domain/item';
import { buildContract, buildDocument, buildProduct } from '../builders';
import {
  countRows,
  listAnnouncements,
  listPendingBodies,
  listRenderedNames,
  listTexts,
} from '../inspect-app';
import {
  openItem,
  openNewItem,
  performAction,
  pickDate,
  press,
  renderApp,
  returnToAppAfter,
  typeFields,
  typeText,
} from '../render-app';
import {
  delayStatements,
  failStatements,
  ITEM_READ_STATEMENTS,
  repairDatabase,
  WRITE_STATEMENTS,
} from '../statement-faults';
import type { TestServices } from '../test-services';
import { setTimeZone } from '../time-zone';

const PRODUCT_TEXTS = {
  Title: 'Laptop',
  'Warranty length, months': '36',
  Brand: 'Lenovo',
  Model: 'T14',
  'Serial number': 'PF4K7Z2M',
  Store: 'Cyberport',
  Price: '1149.00',
  Notes: 'Box in the cellar',
};
const DOCUMENT_TEXTS = {
  Title: 'Ana’s card',
  'Document number': 'L01X00T47',
  'Issued by': 'Citizens’ office',
  Notes: 'In the wallet',
};
const CONTRACT_TEXTS = {
  Title: 'Electricity',
  'Notice period, months': '3',
  Provider: 'Northwind Energy',
  'Contract number': 'NW-55',
  Amount: '84.00',
  Notes: 'Meter in the hall',
};

function readInputs(textByLabel: Record<string, string>): Record<string, string> {
  const labels = Object.keys(textByLabel);
  return Object.fromEntries(
    labels.map((label) => [label, screen.getByLabelText(label).props.value]),
  );
}

async function renderNewItem(type: 'Product' | 'Document' | 'Contract'): Promise<TestServices> {
  const services = await renderApp();
  await openNewItem(type);
  await typeText('Title', 'My item');
  return services;
}

async function renderEditor(item: Item): Promise<TestServices> {
  const services = await renderApp({ items: [item] });
  await openItem(item.title);
  await press('Edit');
  return services;
}

describe('every field reaches the detail and returns to the form', () => {
  test('for a product', async () => {
    await renderNewItem('Product');
    await typeFields(PRODUCT_TEXTS);
    await pickDate('Purchase date', '2026-06-07');
    await press('Currency, EUR');
    await press('GBP', 'radio');

    await press('Save');
    expect(listTexts()).toEqual(
      expect.arrayContaining([
        ...['Laptop', 'Lenovo', 'T14', 'PF4K7Z2M', 'Cyberport', 'Box in the cellar'],
        ...['£1,149.00', '7 June 2026', '36 months', '7 June 2029'],
      ]),
    );
    await press('Edit');

    expect(readInputs(PRODUCT_TEXTS)).toEqual(PRODUCT_TEXTS);
    expect(screen.getByLabelText('Purchase date, 7 Jun 2026')).toBeVisible();
    expect(screen.getByLabelText('Currency, GBP')).toBeVisible();
  });

  test('for a document', async () => {
    await renderNewItem('Document');
    await typeFields(DOCUMENT_TEXTS);
    await press('Kind of document');
    await press('Identity card', 'radio');
    await pickDate('Issue date', '2020-03-01');
    await pickDate('Expiry date', '2030-02-28');

    await press('Save');
    expect(listTexts()).toEqual(
      expect.arrayContaining([
        ...Object.values(DOCUMENT_TEXTS),
        ...['Identity card', '1 March 2020', '28 February 2030'],
      ]),
    );
    await press('Edit');

    expect(readInputs(DOCUMENT_TEXTS)).toEqual(DOCUMENT_TEXTS);
    expect(screen.getByRole('button', { name: 'Identity card' })).toBeVisible();
    expect(screen.getByLabelText('Issue date, 1 Mar 2020')).toBeVisible();
    expect(screen.getByLabelText('Expiry date, 28 Feb 2030')).toBeVisible();
  });

  test('for a contract', async () => {
    await renderNewItem('Contract');
    await typeFields(CONTRACT_TEXTS);
    await pickDate('Start date', '2026-01-01');
    await pickDate('End date', '2027-12-31');
    await pickDate('Renewal date', '2028-01-01');
    await press('Quarterly', 'radio');

    await press('Save');
    expect(listTexts()).toEqual(
      expect.arrayContaining([
        ...['Electricity', 'Northwind Energy', 'NW-55', 'Meter in the hall', '€84.00', 'Quarterly'],
        ...['1 January 2026', '31 December 2027', '1 January 2028', '3 months'],
      ]),
    );
    await press('Edit');

    expect(readInputs(CONTRACT_TEXTS)).toEqual(CONTRACT_TEXTS);
    expect(screen.getByRole('radio', { name: 'Quarterly' })).toBeChecked();
    expect(screen.getByLabelText('Start date, 1 Jan 2026')).toBeVisible();
    expect(screen.getByLabelText('End date, 31 Dec 2027')).toBeVisible();
    expect(screen.getByLabelText('Renewal date, 1 Jan 2028')).toBeVisible();
  });
});

describe('dates', () => {
  test('clamps the warranty end to the last day of a shorter month', async () => {
    await renderNewItem('Product');
    await pickDate('Purchase date', '2025-01-31');

    await typeText('Warranty length, months', '13');
    expect(screen.getByText('28 Feb 2026')).toBeVisible();
    await press('Save');

    expect(screen.getByText('28 February 2026')).toBeVisible();
  });

  test('treats an empty warranty length as no warranty', async () => {
    const services = await renderNewItem('Product');

    await press('Save');

    expect(screen.getByRole('button', { name: 'No warranty' })).toBeVisible();
    expect(listPendingBodies(services)).toEqual([]);
  });

  test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'keeps the picked day in %s',
    async (zone) => {
      setTimeZone(zone);
      await renderNewItem('Document');

      await pickDate('Issue date', '2026-06-07');
      await press('Save');

      expect(screen.getByText('7 June 2026')).toBeVisible();
    },
  );

  test('removes a cleared date and its reminders', async () => {
    const services = await renderEditor(
      buildDocument({ expiryDate: '2027-08-01', reminderOffsets: { expiryDate: [30] } }),
    );

    await press('Clear Expiry date');
    expect(screen.getByLabelText('Expiry date, Add date')).toBeVisible();
    await press('Save');

    expect(screen.getByText('No expiry date')).toBeVisible();
    expect(listPendingBodies(services)).toEqual([]);
  });

  test('keeps the chosen offsets of a date that is cleared and set again', async () => {
    await renderEditor(
      buildDocument({ expiryDate: '2027-08-01', reminderOffsets: { expiryDate: [30] } }),
    );

    await press('Clear Expiry date');
    await pickDate('Expiry date', '2027-10-01');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('30 days');
  });

  test('does not offer to clear a required date', async () => {
    await renderEditor(buildContract({ endDate: '2027-08-01' }));

    expect(screen.getByRole('button', { name: /^Clear/ })).toHaveAccessibleName('Clear End date');
  });

  test('keeps the date when its picker is dismissed', async () => {
    await renderEditor(buildProduct());
    await press(/^Purchase date/);

    await performAction(() => fireEvent(screen.getByLabelText('Date picker'), 'blur'));

    expect(screen.getByLabelText('Purchase date, 20 Feb 2025')).toBeVisible();
  });
});

describe('the notice period', () => {
  test.each([
    ['End date', '2027-12-31', '30 September 2027'],
    ['Renewal date', '2028-01-01', '30 September 2027'],
    ['End date', '2027-06-30', '31 March 2027'],
  ])('of 3 months before %s %s is shown as Cancel by %s', async (label, date, expectedDate) => {
    await renderNewItem('Contract');
    await pickDate(label, date);

    await typeText('Notice period, months', '3');
    await press('Save');

    const texts = listTexts(/^(Cancel by|\d+ \w+ 202[78])$/);
    expect(texts.slice(0, 2)).toEqual(['Cancel by', expectedDate]);
  });

  test('has reminders of its own', async () => {
    const services = await renderEditor(buildContract({ endDate: '2027-12-31' }));

    await typeText('Notice period, months', '2');
    await press('weeks', 'radio');
    await press('Save');

    expect(listPendingBodies(services)).toEqual(
      [60, 30, 7].map((count) => `The last day to cancel is in ${count} days, on 17 December`),
    );
  });

  test('says that it needs an end or renewal date', async () => {
    await renderNewItem('Contract');

    await typeText('Notice period, months', '3');

    expect(screen.getByText(/^Add an end or renewal date/)).toBeVisible();
  });
});

describe('inline errors', () => {
  test.each([
    ['Contract', 'Start date', 'End date', 'The end date can’t be before the start date.'],
    ['Contract', 'Start date', 'Renewal date', 'The renewal date can’t be before the start date.'],
    ['Document', 'Issue date', 'Expiry date', 'The expiry date can’t be before the issue date.'],
  ] as const)('block a %s whose %s is after its %s', async (type, start, end, expectedMessage) => {
    const services = await renderNewItem(type);
    await pickDate(start, '2027-05-02');
    await pickDate(end, '2027-05-01');

    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(countRows(services, 'items')).toBe(0);
    expect(listPendingBodies(services)).toEqual([]);
  });

  test.each([
    ['a blank title', 'Product', 'Title', '   ', 'Enter a title.'],
    ['a long title', 'Product', 'Title', 'a'.repeat(121), 'Use at most 120 characters.'],
    ['long notes', 'Document', 'Notes', 'a'.repeat(2001), 'Use at most 2,000 characters.'],
    ['241 months', 'Product', 'Warranty length, months', '241', /months, up to 240/],
    ['1.5 months', 'Product', 'Warranty length, months', '1.5', /months, up to 240/],
    ['a negative price', 'Product', 'Price', '-5', 'Enter an amount like 1299.50.'],
    ['a third decimal', 'Contract', 'Amount', '4.655', 'Enter an amount like 1299.50.'],
    ['a notice of 366', 'Contract', 'Notice period, months', '366', /number, up to 365/],
  ] as const)('block %s', async (_, type, label, text, expectedMessage) => {
    const services = await renderNewItem(type);
    await typeText(label, text);

    await press('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(countRows(services, 'items')).toBe(0);
  });

  test('appear together', async () => {
    await renderNewItem('Contract');
    await typeFields({ Title: '', Amount: 'abc' });
    await pickDate('End date', '2020-01-01');

    await press('Save');

    expect(listTexts(/^(Enter|The end date)/)).toHaveLength(3);
  });

  test('clear while the field is corrected', async () => {
    await renderNewItem('Product');
    await typeText('Title', '');
    await press('Save');
    expect(screen.getByText('Enter a title.')).toBeVisible();

    await typeText('Title', 'L');

    expect(screen.queryByText('Enter a title.')).not.toBeOnTheScreen();
  });

  test('clear from the end date when the start date moves before it', async () => {
    await renderNewItem('Contract');
    await pickDate('End date', '2026-05-01');
    await press('Save');

    await pickDate('Start date', '2025-05-01');

    expect(screen.queryByText(/can’t be before/)).not.toBeOnTheScreen();
  });

  test('on a date close the keyboard, which would cover them', async () => {
    await renderNewItem('Contract');
    await pickDate('End date', '2026-05-01');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Save');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('amounts', () => {
  test.each([
    ['en-GB', '4,65', '4.65'],
    ['en-GB', '1,250', '1250.00'],
    ['de-DE', '4.65', '4.65'],
    ['de-DE', '1.250', '1250.00'],
    ['ro-RO', '1 299,99', '1299.99'],
  ])('in %s, %s is stored as %s', async (languageTag, text, expectedPrice) => {
    const { databaseFile } = await renderApp({
      items: [buildProduct()],
      locale: { languageTags: [languageTag] },
    });
    await openItem('Washing machine');
    await press(/^(Edit|Bearbeiten|Editează|Modifică)$/);

    await typeText(/^(Price|Preis|Preț)$/, text);
    await press(/^(Save|Speichern|Salvează)$/);

    expect(databaseFile.inspectRows('SELECT price FROM productDetails')).toEqual([
      { price: expectedPrice },
    ]);
  });

  test('are edited with the decimal comma of the locale', async () => {
    await renderApp({
      items: [buildProduct({ price: '1299.99', currency: 'EUR' })],
      locale: { languageTags: ['de-DE'] },
    });
    await openItem('Washing machine');

    await press('Bearbeiten');

    expect(screen.getByLabelText('Preis')).toHaveDisplayValue('1299,99');
  });

  test('start in the currency of the phone’s region', async () => {
    await renderApp({ locale: { currencyCode: 'RON' } });

    await openNewItem('Contract');

    expect(screen.getByLabelText('Currency, RON')).toBeVisible();
  });

  test('are checked against the decimals of a currency found by search', async () => {
    await renderNewItem('Product');
    await typeText('Price', '4.65');
    await press('Currency, EUR');
    await typeText('Search currencies', 'yen');
    await press('JPY', 'radio');

    await press('Save');

    expect(screen.getByText('Enter an amount like 1300.')).toBeVisible();
  });
});

test('names an untitled document after its kind', async () => {
  await renderApp();
  await openNewItem('Document');

  await press('Kind of document');
  await press('Passport', 'radio');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Passport');
});

test('focuses the title of a new item', async () => {
  await renderNewItem('Product');

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

describe('Save', () => {
  test('confirms with a toast and a haptic', async () => {
    const { device } = await renderNewItem('Document');

    await press('Save');

    expect(listAnnouncements()).toContain('“My item” saved');
    expect(device.haptics).toEqual(['success']);
  });

  test('keeps createdAt and moves updatedAt of an edited item', async () => {
    const item = buildDocument();
    const { clock, databaseFile } = await renderEditor(item);

    await typeText('Title', 'Old passport');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Old passport' })).toBeVisible();
    expect(databaseFile.inspectRows('SELECT createdAt, updatedAt FROM items')).toEqual([
      { createdAt: item.createdAt, updatedAt: clock.getNow().toISOString() },
    ]);
  });

  test('keeps the form when it fails, and can be repeated', async () => {
    const services = await renderNewItem('Product');
    await typeFields(PRODUCT_TEXTS);
    failStatements(services, WRITE_STATEMENTS);

    await press('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
    expect(readInputs(PRODUCT_TEXTS)).toEqual(PRODUCT_TEXTS);
    repairDatabase(services);
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Laptop' })).toBeVisible();
  });

  test('writes once on a double tap', async () => {
    const { databaseFile } = await renderNewItem('Document');
    const statements: string[] = [];
    databaseFile.beforeStatement = (sql) => void statements.push(sql);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => fireEvent.press(saveButton));
    await performAction(() => fireEvent.press(saveButton));

    expect(statements.filter((sql) => /INTO items\b/.test(sql))).toHaveLength(1);
  });

  test('does not offer to discard an item that is already being written', async () => {
    const services = await renderNewItem('Document');
    const resumeStatements = delayStatements(services, WRITE_STATEMENTS);
    await press('Save');

    await press('Cancel');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    await performAction(resumeStatements);

    expect(screen.getByRole('heading', { name: 'My item' })).toBeVisible();
  });
});

describe('Cancel', () => {
  test.each([
    buildProduct({ price: '5.00', currency: 'EUR', reminderOffsets: { warrantyEnd: [7] } }),
    buildDocument({ expiryDate: '2030-01-01' }),
    buildContract({ endDate: '2027-12-31', noticePeriod: { count: 3, unit: 'month' } }),
  ])('closes an unchanged $type without a question', async (item) => {
    await renderEditor(item);

    await press('Cancel');

    expect(screen.getByRole('heading', { name: item.title })).toBeVisible();
  });

  test('closes without a confirmation when a change has been undone', async () => {
    await renderNewItem('Contract');
    await pickDate('End date', '2027-12-31');
    await press('Clear End date');
    await typeText('Title', '');

    await press('Cancel');

    expect(screen.getByText('Nothing saved yet')).toBeVisible();
  });

  test('returns to the changed form on Keep editing', async () => {
    await renderNewItem('Product');

    await press('Cancel');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My item');
  });

  test('leaves the item as it was on Discard', async () => {
    await renderEditor(buildDocument());
    await typeText('Title', 'Old passport');

    await press('Cancel');
    await press('Discard');

    expect(screen.getByRole('heading', { name: 'Passport' })).toBeVisible();
  });

  test('asks on system back navigation too: the back button or a swipe', async () => {
    await renderNewItem('Product');
    const swipeEvent = { nativeEvent: { dismissCount: 1 } };

    await performAction(() =>
      Platform.OS === 'android'
        ? DeviceEventEmitter.emit('hardwareBackPress')
        : fireEvent(screen.getByLabelText('Title'), 'nativeDismissCancelled', swipeEvent),
    );

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('asks when only a reminder toggle has changed', async () => {
    await renderEditor(buildDocument({ expiryDate: '2030-01-01' }));
    await press('7 days', 'checkbox');

    await press('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

test('keeps the form when reading the item again fails', async () => {
  const services = await renderEditor(buildDocument());
  await typeText('Notes', 'In the safe');

  failStatements(services, ITEM_READ_STATEMENTS);
  await returnToAppAfter(services, 1000);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('In the safe');
});

describe('typing renders no other field', () => {
  const LABELS = [...Object.keys(PRODUCT_TEXTS), 'Purchase date, 11 Jan 2027', 'Gallery'];

  function listRenderedFields(label: string, text: string): Promise<string[]> {
    return listRenderedNames(LABELS, screen.getByLabelText, () => typeText(label, text));
  }

  test.each(['Title', 'Warranty length, months', 'Brand', 'Price'])('in %s', async (label) => {
    await renderNewItem('Product');

    expect(await listRenderedFields(label, '12')).toEqual([label]);
  });

  test('on the first change of the form', async () => {
    await renderApp();
    await openNewItem('Product');

    expect(await listRenderedFields('Brand', 'B')).toEqual(['Brand']);
  });

  test('while an inline error is shown', async () => {
    await renderNewItem('Product');
    await typeText('Price', 'abc');
    await press('Save');

    expect(await listRenderedFields('Brand', 'B')).toEqual(['Brand']);
  });
});
