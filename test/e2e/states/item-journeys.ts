import { generatePdf } from '../../node/generated-files';

import type { InputFile, Journey } from './journey';

function buildPdfFile(name: string, bytes: Uint8Array | string): InputFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

export const ITEM_JOURNEYS: Record<string, Journey> = {
  detail: {
    parameters: { scenario: 'sample' },
    async run({ t, press }, capture) {
      await press('Washing machine');
      await capture('product');
      await press('Invoice');
      await capture('pdf-viewer');
      await press(t('common.close'));
      await press('Serial label');
      await capture('image-viewer');
      await press(t('attachments.viewer.rename'));
      await capture('rename');
      await press(t('common.save'));
      await press(t('common.delete'));
      await capture('delete-attachment');
    },
  },
  'detail-end': {
    parameters: { scenario: 'free' },
    async run({ t, press, reveal }, capture) {
      await press('Washing machine');
      await reveal(t('common.delete'));
      await capture('fields');
      await press(t('common.delete'));
      await capture('delete');
    },
  },
  renew: {
    parameters: { scenario: 'sample' },
    async run({ t, press, openTab, fill }, capture) {
      await press('Car inspection');
      await capture('expired-document');
      await press(t('detail.renew.action'));
      await capture('sheet');
      await press(t('detail.renew.action'));
      await capture('renewed');
      await press(t('common.back'));
      await press('Home internet');
      await capture('contract');
      await press(t('common.back'));
      await openTab('library');
      await fill(t('library.search'), 'gym');
      await press('Gym membership');
      await capture('undated');
    },
  },
  'missing-file': {
    parameters: { scenario: 'missingFiles' },
    async run({ t, press, reveal }, capture) {
      await press('Washing machine');
      await reveal(t('attachments.missing'));
      await capture('detail');
      await press('Invoice');
      await capture('viewer');
    },
  },
  'product-editor': {
    parameters: { scenario: 'free' },
    async run({ t, press, fill, pickDate, reveal, updatePhone }, capture) {
      await press(t('common.addItem'));
      await capture('type-picker');
      await press(`${t('item.type.product')} ${t('home.typePicker.product')}`);
      await capture('new');
      await press(`${t('item.field.purchaseDate')},`);
      await capture('date-picker');
      await press(t('common.done'));
      await fill(t('item.field.warrantyMonths'), '300');
      await fill(t('item.field.price'), '4.6555');
      await press(t('common.save'));
      await capture('errors');
      await reveal(t('item.field.notes'));
      await capture('amount-error');
      await press(`${t('item.field.currency')},`);
      await capture('currency');
      await press('RON', 'radio');
      await fill(t('item.field.price'), '649');
      await pickDate(t('item.field.purchaseDate'), '2025-02-20');
      await fill(t('item.field.warrantyMonths'), '24');
      await fill(t('item.field.title'), 'Dishwasher');
      await capture('filled');
      await updatePhone({ failure: 'writes' });
      await press(t('common.save'));
      await capture('save-failed');
      await press(t('common.cancel'));
      await capture('discard');
    },
  },
  'other-editors': {
    parameters: { scenario: 'sample' },
    async run({ t, press, fill, pickDate, reveal }, capture) {
      await press('Passport');
      await press(t('detail.edit'));
      await capture('document');
      await press(t('item.field.docKind'));
      await capture('document-kind');
      await press(t('item.docKind.passport'), 'radio');
      await press(t('common.save'));
      await capture('saved');
      await press(t('common.back'));
      await press(t('common.addItem'));
      await press(`${t('item.type.contract')} ${t('home.typePicker.contract')}`);
      await fill(t('item.field.title'), 'Gas');
      await pickDate(t('item.field.endDate'), '2026-12-31');
      await press(t('common.save'));
      await capture('contract-date-error');
      await pickDate(t('item.field.endDate'), '2027-12-31');
      await fill(t('item.field.noticePeriod'), '3');
      await capture('contract-notice');
      await reveal(t('item.field.notes'));
      await capture('contract-details');
    },
  },
  attaching: {
    parameters: { scenario: 'free', camera: 'denied' },
    async run({ t, press, fill, chooseFiles, reveal }, capture) {
      await press('Electricity');
      await press(t('detail.edit'));
      await press(t('attachments.source.photo'));
      await reveal(t('attachments.cameraDenied.title'));
      await capture('camera-denied');
      await chooseFiles(t('attachments.source.pdf'), [
        buildPdfFile('Protected.pdf', await generatePdf({ password: 'orchard' })),
        buildPdfFile('Damaged.pdf', '%PDF-1.7 cut short'),
        buildPdfFile('Letter.pdf', 'plain text'),
        buildPdfFile('Empty.pdf', ''),
      ]);
      await reveal(t('attachments.refusedTitle', { count: 2 }));
      await capture('refused-files');
      await press('Damaged,');
      await capture('damaged-pdf');
      await press(t('common.close'));
      await press('Protected,');
      await fill(t('attachments.viewer.password.label'), 'orange');
      await press(t('attachments.viewer.password.open'));
      await capture('pdf-password');
    },
  },
  longest: {
    parameters: { scenario: 'longest' },
    async run({ t, press, reveal }, capture) {
      await capture('home');
      await press('Contract');
      await capture('contract');
      await press(t('detail.renew.action'));
      await capture('renew');
      await press(t('detail.renew.action'));
      await capture('toast');
      await press(t('common.back'));
      await press('Product');
      await reveal(t('item.field.serialNumber'));
      await capture('fields');
      await press('Kraftfahrzeug');
      await capture('viewer');
      await press(t('common.close'));
      await press(t('detail.edit'));
      await reveal(t('item.field.price'));
      await capture('editor');
      await press(t('common.cancel'));
      await press(t('common.delete'));
      await capture('delete');
    },
  },
};
