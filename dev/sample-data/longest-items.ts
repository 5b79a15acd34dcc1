import { MAX_FILE_NAME_LENGTH } from '../../src/domain/attachment';
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
} from '../../src/domain/calendar-date';

import type { SampleItem } from './sample-item';

const LONG_WORDS = 'Kraftfahrzeughaftpflichtversicherung mit erweiterter Herstellergarantie ';

function repeatToLength(text: string, length: number): string {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

/** One item of each type, with every field at its limit and every key date needing attention. */
export function listLongestItems(today: CalendarDate): SampleItem[] {
  const text = repeatToLength(LONG_WORDS, 200);
  const number = repeatToLength('WX0123456789', 200);
  const amount = '999999999999.99';
  const notes = repeatToLength(LONG_WORDS, 2000);
  const startDate = addCalendarMonths(addCalendarDays(today, 45), -240);
  const name = repeatToLength(LONG_WORDS, MAX_FILE_NAME_LENGTH);
  const buildTitle = (prefix: string) => repeatToLength(`${prefix} ${LONG_WORDS}`, 120);

  return [
    {
      type: 'product',
      title: buildTitle('Product'),
      notes,
      purchaseDate: startDate,
      warrantyMonths: 240,
      price: amount,
      currency: 'RON',
      store: text,
      brand: text,
      model: text,
      serialNumber: number,
      attachments: [
        { name, kind: 'pdf', pageCount: 12 },
        { name, kind: 'image', pageCount: 1 },
      ],
    },
    {
      type: 'document',
      title: buildTitle('Document'),
      notes,
      docKind: 'vehicle',
      documentNumber: number,
      issuer: text,
      issueDate: startDate,
      expiryDate: addCalendarDays(today, -90),
    },
    {
      type: 'contract',
      title: buildTitle('Contract'),
      notes,
      provider: text,
      contractNumber: number,
      startDate,
      endDate: addCalendarDays(today, 425),
      renewalDate: addCalendarDays(today, 426),
      noticePeriod: { count: 365, unit: 'day' },
      billingFrequency: 'quarterly',
      amount,
      currency: 'CHF',
    },
  ];
}
