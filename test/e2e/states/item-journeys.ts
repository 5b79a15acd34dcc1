import { generatePdf } from '../../node/generated-files';
import type { InputFile } from '../app-driver';

import type { Journey } from './journey';

function buildPdfFile(name: string, bytes: Uint8Array | string): InputFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
}

export const ITEM_JOURNEYS: Record<string, Journey> = {
  detail: {
    parameters: { scenario: 'sample' },
    async run({ t, pressByPrefix }, capture) {
      await pressByPrefix('Washing machine');
      await capture('product');
      await pressByPrefix('Invoice');
      await capture('pdf-viewer');
      await pressByPrefix(t('common.close'));
      await pressByPrefix('Serial label');
      await capture('image-viewer');
      await pressByPrefix(t('attachments.viewer.rename'));
      await capture('rename');
      await pressByPrefix(t('common.save'));
      await pressByPrefix(t('common.delete'));
      await capture('delete-attachment');
    },
  },
  'detail-end': {
    parameters: { scenario: 'free' },
    async run({ t, pressByPrefix, scrollToText }, capture) {
      await pressByPrefix('Washing machine');
      await scrollToText(t('common.delete'));
      await capture('fields');
      await pressByPrefix(t('common.delete'));
      await capture('delete');
    },
  },
  renew: {
    parameters: { scenario: 'sample' },
    async run({ t, pressByPrefix, openTab, typeByPrefix }, capture) {
      await pressByPrefix('Car inspection');
      await capture('expired-document');
      await pressByPrefix(t('detail.renew.action'));
      await capture('sheet');
      await pressByPrefix(t('detail.renew.action'));
      await capture('renewed');
      await pressByPrefix(t('common.back'));
      await pressByPrefix('Home internet');
      await capture('contract');
      await pressByPrefix(t('common.back'));
      await openTab('library');
      await typeByPrefix(t('library.search'), 'gym');
      await pressByPrefix('Gym membership');
      await capture('undated');
    },
  },
  'missing-file': {
    parameters: { scenario: 'missingFiles' },
    async run({ t, pressByPrefix, scrollToText }, capture) {
      await pressByPrefix('Washing machine');
      await scrollToText(t('attachments.missing'));
      await capture('detail');
      await pressByPrefix('Invoice');
      await capture('viewer');
    },
  },
  'product-editor': {
    parameters: { scenario: 'free' },
    async run({ t, pressByPrefix, typeByPrefix, pickDate, scrollToText, updatePhone }, capture) {
      await pressByPrefix(t('common.addItem'));
      await capture('type-picker');
      await pressByPrefix(`${t('item.type.product')} ${t('home.typePicker.product')}`);
      await capture('new');
      await pressByPrefix(`${t('item.field.purchaseDate')},`);
      await capture('date-picker');
      await pressByPrefix(t('common.done'));
      await typeByPrefix(t('item.field.warrantyMonths'), '300');
      await typeByPrefix(t('item.field.price'), '4.6555');
      await pressByPrefix(t('common.save'));
      await capture('errors');
      await scrollToText(t('item.field.notes'));
      await capture('amount-error');
      await pressByPrefix(`${t('item.field.currency')},`);
      await capture('currency');
      await pressByPrefix('RON', 'radio');
      await typeByPrefix(t('item.field.price'), '649');
      await pickDate(t('item.field.purchaseDate'), '2025-02-20');
      await typeByPrefix(t('item.field.warrantyMonths'), '24');
      await typeByPrefix(t('item.field.title'), 'Dishwasher');
      await capture('filled');
      await updatePhone({ failure: 'writes' });
      await pressByPrefix(t('common.save'));
      await capture('save-failed');
      await pressByPrefix(t('common.cancel'));
      await capture('discard');
    },
  },
  'other-editors': {
    parameters: { scenario: 'sample' },
    async run({ t, pressByPrefix, typeByPrefix, pickDate, scrollToText }, capture) {
      await pressByPrefix('Passport');
      await pressByPrefix(t('detail.edit'));
      await capture('document');
      await pressByPrefix(t('item.field.docKind'));
      await capture('document-kind');
      await pressByPrefix(t('item.docKind.passport'), 'radio');
      await pressByPrefix(t('common.save'));
      await capture('saved');
      await pressByPrefix(t('common.back'));
      await pressByPrefix(t('common.addItem'));
      await pressByPrefix(`${t('item.type.contract')} ${t('home.typePicker.contract')}`);
      await typeByPrefix(t('item.field.title'), 'Gas');
      await pickDate(t('item.field.endDate'), '2026-12-31');
      await pressByPrefix(t('common.save'));
      await capture('contract-date-error');
      await pickDate(t('item.field.endDate'), '2027-12-31');
      await typeByPrefix(t('item.field.noticePeriod'), '3');
      await capture('contract-notice');
      await scrollToText(t('item.field.notes'));
      await capture('contract-details');
    },
  },
  attaching: {
    parameters: { scenario: 'free', camera: 'denied' },
    async run({ t, pressByPrefix, typeByPrefix, chooseFiles, scrollToText }, capture) {
      await pressByPrefix('Electricity');
      await pressByPrefix(t('detail.edit'));
      await pressByPrefix(t('attachments.source.photo'));
      await scrollToText(t('attachments.cameraDenied.title'));
      await capture('camera-denied');
      await chooseFiles(t('attachments.source.pdf'), [
        buildPdfFile('Protected.pdf', await generatePdf({ password: 'orchard' })),
        buildPdfFile('Damaged.pdf', '%PDF-1.7 cut short'),
        buildPdfFile('Letter.pdf', 'plain text'),
        buildPdfFile('Empty.pdf', ''),
      ]);
      await scrollToText(t('attachments.refusedTitle', { count: 2 }));
      await capture('refused-files');
      await pressByPrefix('Damaged,');
      await capture('damaged-pdf');
      await pressByPrefix(t('common.close'));
      await pressByPrefix('Protected,');
      await typeByPrefix(t('attachments.viewer.password.label'), 'orange');
      await pressByPrefix(t('attachments.viewer.password.open'));
      await capture('pdf-password');
    },
  },
  longest: {
    parameters: { scenario: 'longest' },
    async run({ t, pressByPrefix, scrollToText }, capture) {
      await capture('home');
      await pressByPrefix('Contract');
      await capture('contract');
      await pressByPrefix(t('detail.renew.action'));
      await capture('renew');
      await pressByPrefix(t('detail.renew.action'));
      await capture('toast');
      await pressByPrefix(t('common.back'));
      await pressByPrefix('Product');
      await scrollToText(t('item.field.serialNumber'));
      await capture('fields');
      await pressByPrefix('Kraftfahrzeug');
      await capture('viewer');
      await pressByPrefix(t('common.close'));
      await pressByPrefix(t('detail.edit'));
      await scrollToText(t('item.field.price'));
      await capture('editor');
      await pressByPrefix(t('common.cancel'));
      await pressByPrefix(t('common.delete'));
      await capture('delete');
    },
  },
};
