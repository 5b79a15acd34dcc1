import { randomUUID } from 'node:crypto';

import type { Contract, PersonalDocument, Product } from '../src/domain/item';

const CREATED_AT = '2027-01-01T10:00:00.000Z';

function buildBase(): Pick<
  Product,
  'id' | 'notes' | 'reminderOffsets' | 'createdAt' | 'updatedAt'
> {
  return {
    id: randomUUID(),
    notes: '',
    reminderOffsets: {},
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...buildBase(),
    type: 'product',
    title: 'Washing machine',
    purchaseDate: '2025-02-20',
    warrantyMonths: 24,
    price: null,
    currency: null,
    store: '',
    brand: '',
    model: '',
    serialNumber: '',
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<PersonalDocument> = {}): PersonalDocument {
  return {
    ...buildBase(),
    type: 'document',
    title: 'Passport',
    docKind: 'passport',
    documentNumber: '',
    issuer: '',
    issueDate: null,
    expiryDate: null,
    ...overrides,
  };
}

export function buildContract(overrides: Partial<Contract> = {}): Contract {
  return {
    ...buildBase(),
    type: 'contract',
    title: 'Electricity',
    provider: '',
    contractNumber: '',
    startDate: '2025-01-01',
    endDate: null,
    renewalDate: null,
    noticePeriod: null,
    billingFrequency: null,
    amount: null,
    currency: null,
    ...overrides,
  };
}
