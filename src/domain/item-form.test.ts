import { buildContract, buildDocument, buildProduct } from '../../test/builders';

import type { ItemType } from './item';
import {
  createEmptyFormValues,
  parseFormValues,
  toFormValues,
  type FormResult,
  type ItemFormValues,
} from './item-form';

const EMPTY_VALUES = createEmptyFormValues({
  today: '2027-01-11',
  currency: 'RON',
  defaultOffsets: [60, 30, 7],
});

function parseForm(type: ItemType, values: Partial<ItemFormValues>): FormResult {
  const { id, createdAt, updatedAt } = buildDocument();
  const identity = { id, type, createdAt, updatedAt };
  return parseFormValues({ ...EMPTY_VALUES, title: 'Title', ...values }, identity, ',');
}

it.each<[ItemType, keyof ItemFormValues, string, Partial<ItemFormValues>]>([
  ['document', 'title', 'titleRequired', { title: '  ' }],
  ['document', 'title', 'titleTooLong', { title: 'x'.repeat(121) }],
  ['document', 'notes', 'notesTooLong', { notes: 'x'.repeat(2001) }],
  ['document', 'issuer', 'textTooLong', { issuer: 'x'.repeat(201) }],
  ['document', 'expiryDate', 'dateInvalid', { expiryDate: '2027-02-30' }],
  [
    'document',
    'expiryDate',
    'expiryBeforeIssue',
    { issueDate: '2027-01-02', expiryDate: '2027-01-01' },
  ],
  ['product', 'purchaseDate', 'dateInvalid', { purchaseDate: '' }],
  ['product', 'warrantyMonths', 'warrantyInvalid', { warrantyMonths: '241' }],
  ['product', 'warrantyMonths', 'warrantyInvalid', { warrantyMonths: '1,5' }],
  ['product', 'price', 'amountInvalid', { price: '4,655' }],
  ['product', 'price', 'amountInvalid', { price: '1000000000000' }],
  ['contract', 'startDate', 'dateInvalid', { startDate: '' }],
  ['contract', 'endDate', 'endBeforeStart', { endDate: '2027-01-10' }],
  ['contract', 'renewalDate', 'renewalBeforeStart', { renewalDate: '2027-01-10' }],
  ['contract', 'noticePeriod', 'noticeInvalid', { noticePeriod: { count: 'x', unit: 'day' } }],
])('reports on a %s that %s has the error %s', (type, field, code, values) => {
  expect(parseForm(type, values).errors).toEqual({ [field]: code });
});

it('reports the errors of several fields at once', () => {
  expect(parseForm('contract', { title: '', amount: 'x', endDate: '2020-01-01' }).errors).toEqual({
    title: 'titleRequired',
    amount: 'amountInvalid',
    endDate: 'endBeforeStart',
  });
});

it('accepts a document without any date', () => {
  expect(parseForm('document', {}).item).toMatchObject({ issueDate: null, expiryDate: null });
});

it('accepts a contract that ends on its first day', () => {
  expect(parseForm('contract', { endDate: '2027-01-11' }).errors).toBeUndefined();
});

it.each(['', '0'])('reads warrantyMonths "%s" as no warranty and no reminder', (warrantyMonths) => {
  expect(parseForm('product', { warrantyMonths }).item).toEqual(
    expect.objectContaining({ warrantyMonths: 0, reminderOffsets: {} }),
  );
});

it('stores a price as an exact decimal string in the default currency', () => {
  expect(parseForm('product', { price: '1.299,9' }).item).toMatchObject({
    price: '1299.90',
    currency: 'RON',
  });
});

it('stores no currency without an amount', () => {
  expect(parseForm('contract', {}).item).toMatchObject({ amount: null, currency: null });
});

it('offers the default offsets only for dates that the item does not have yet', () => {
  const contract = buildContract({ endDate: '2027-12-31' });
  expect(toFormValues(contract, EMPTY_VALUES, ',').reminderOffsets).toMatchObject({
    endDate: [],
    renewalDate: [60, 30, 7],
  });
});

it.each([
  buildProduct({ price: '1.250', currency: 'KWD', reminderOffsets: { warrantyEnd: [30] } }),
  buildDocument({ expiryDate: '2030-01-01', reminderOffsets: { expiryDate: [] } }),
  buildContract({
    renewalDate: '2028-01-01',
    noticePeriod: { count: 6, unit: 'week' },
    amount: '29.90',
    currency: 'EUR',
    reminderOffsets: { renewalDate: [7], noticeDeadline: [60, 7] },
  }),
])('leaves a $type unchanged when it is opened and saved', (item) => {
  const { id, type, createdAt, updatedAt } = item;
  const values = toFormValues(item, EMPTY_VALUES, ',');
  expect(parseFormValues(values, { id, type, createdAt, updatedAt }, ',').item).toEqual(item);
});
