import { unparse } from 'papaparse';

import { localizeAmount } from '../domain/amount';
import { toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import type { BillingFrequency, DocumentKind, Item, NoticeUnit } from '../domain/item';
import { computeWarrantyEnd } from '../domain/key-dates';
import { memoize } from '../domain/memoize';
import { computeNoticeDeadline } from '../domain/notice-deadline';
import { protectCellText } from '../domain/spreadsheet-text';
import type { Localization } from '../i18n/localization';

const BYTE_ORDER_MARK = '\ufeff';

const COLUMNS = [
  'type',
  'title',
  'brand',
  'model',
  'serialNumber',
  'store',
  'purchaseDate',
  'warrantyMonths',
  'warrantyEnd',
  'price',
  'docKind',
  'documentNumber',
  'issuer',
  'issueDate',
  'expiryDate',
  'provider',
  'contractNumber',
  'startDate',
  'endDate',
  'renewalDate',
  'noticePeriod',
  'noticeDeadline',
  'billingFrequency',
  'amount',
  'currency',
  'notes',
  'createdAt',
  'updatedAt',
] as const;

type Column = (typeof COLUMNS)[number];
type Cells = Partial<Record<Column, string | number | null>>;

function translateHeader(column: Column, { t }: Localization): string {
  const hasOwnHeader =
    column === 'type' ||
    column === 'warrantyMonths' ||
    column === 'createdAt' ||
    column === 'updatedAt';
  return hasOwnHeader ? t(`export.column.${column}`) : t(`item.field.${column}`);
}

function createRowBuilder(
  { t, decimalSeparator }: Localization,
  today: CalendarDate,
): (item: Item) => Cells {
  // Translating a label again for every row would cost more than the rest of the export.
  const translateType = memoize((type: Item['type']) => t(`item.type.${type}`));
  const translateKind = memoize((kind: DocumentKind) => t(`item.docKind.${kind}`));
  const translateFrequency = memoize((frequency: BillingFrequency) =>
    t(`item.billingFrequency.${frequency}`),
  );
  const translateDuration = memoize((unit: NoticeUnit) =>
    memoize((count: number) => t(`common.duration.${unit}`, { count })),
  );

  function buildDetailCells(item: Item): Cells {
    switch (item.type) {
      case 'product':
        return {
          brand: protectCellText(item.brand),
          model: protectCellText(item.model),
          serialNumber: protectCellText(item.serialNumber),
          store: protectCellText(item.store),
          purchaseDate: item.purchaseDate,
          warrantyMonths: item.warrantyMonths,
          warrantyEnd: computeWarrantyEnd(item.purchaseDate, item.warrantyMonths),
          price: item.price && localizeAmount(item.price, decimalSeparator),
          currency: item.currency,
        };
      case 'document':
        return {
          docKind: translateKind(item.docKind),
          documentNumber: protectCellText(item.documentNumber),
          issuer: protectCellText(item.issuer),
          issueDate: item.issueDate,
          expiryDate: item.expiryDate,
        };
      case 'contract':
        return {
          provider: protectCellText(item.provider),
          contractNumber: protectCellText(item.contractNumber),
          startDate: item.startDate,
          endDate: item.endDate,
          renewalDate: item.renewalDate,
          noticePeriod:
            item.noticePeriod && translateDuration(item.noticePeriod.unit)(item.noticePeriod.count),
          noticeDeadline: computeNoticeDeadline(item, today),
          billingFrequency: item.billingFrequency && translateFrequency(item.billingFrequency),
          amount: item.amount && localizeAmount(item.amount, decimalSeparator),
          currency: item.currency,
        };
    }
  }

  return (item) =>
    Object.assign(buildDetailCells(item), {
      type: translateType(item.type),
      title: protectCellText(item.title),
      notes: protectCellText(item.notes),
      createdAt: toCalendarDate(new Date(item.createdAt)),
      updatedAt: toCalendarDate(new Date(item.updatedAt)),
    });
}

/** Where amounts have a decimal comma, spreadsheets expect a semicolon between cells. */
export function buildCsv(items: Item[], now: Date, localization: Localization): string {
  const buildRow = createRowBuilder(localization, toCalendarDate(now));
  const header = COLUMNS.map((column) => translateHeader(column, localization));
  const rows = items.map(buildRow).map((cells) => COLUMNS.map((column) => cells[column]));
  const delimiter = localization.decimalSeparator === ',' ? ';' : ',';
  // Given `fields`, Papa Parse would list the keys of every row, so the header is passed as a row.
  return `${BYTE_ORDER_MARK}${unparse([header, ...rows], { delimiter, newline: '\r\n' })}`;
}
