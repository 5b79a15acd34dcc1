import * as fc from 'fast-check';

import { assertProperty } from '../../test/properties';

import { localizeAmount, parseAmount } from './amount';
import { CURRENCY_CODES, getFractionDigitCount } from './currency';

const amountArbitrary = fc
  .record({
    currency: fc.oneof(fc.constantFrom('JPY', 'KWD'), fc.constantFrom(...CURRENCY_CODES)),
    units: fc.bigInt({ min: 0n, max: 999_999_999_999n }),
    decimals: fc.stringMatching(/^\d{3}$/),
  })
  .map(({ currency, units, decimals }) => {
    const fraction = decimals.slice(0, getFractionDigitCount(currency));
    return { currency, amount: fraction ? `${units}.${fraction}` : `${units}` };
  });

describe.each(['.', ','] as const)('where the decimal separator is "%s"', (separator) => {
  it.each([
    ['4,65', '4.65'],
    ['4.65', '4.65'],
    ['1.299,99', '1299.99'],
    ['1,299.99', '1299.99'],
    ['1 299,99', '1299.99'],
    ['1\u202f299,99', '1299.99'],
    ['1’299.99', '1299.99'],
    ['1.250.000', '1250000.00'],
    [' 649 ', '649.00'],
    ['4,5', '4.50'],
    ['4,', '4.00'],
    [',5', '0.50'],
    ['007', '7.00'],
    ['0', '0.00'],
    ['999999999999,99', '999999999999.99'],
  ])('reads "%s" as %s', (input, expectedAmount) => {
    expect(parseAmount(input, 'EUR', separator)).toBe(expectedAmount);
  });

  it.each([
    ['649,-', 'EUR', '649.00'],
    ['899.--', 'CHF', '899.00'],
    ['€ 79', 'EUR', '79.00'],
    ['1.299,99\u00a0€', 'EUR', '1299.99'],
    ['49 Lei', 'RON', '49.00'],
    ['149,90 RON', 'RON', '149.90'],
  ])('reads "%s" as on a receipt in %s', (input, currency, expectedAmount) => {
    expect(parseAmount(input, currency, separator)).toBe(expectedAmount);
  });

  it.each([
    '',
    ',',
    '-5',
    '1e3',
    '$5',
    '49 lei',
    '4 65',
    '1.29.99',
    '1,2.50',
    '0,250',
    '1.299,999',
    '4.6543',
  ])('refuses "%s"', (input) => {
    expect(parseAmount(input, 'EUR', separator)).toBeNull();
  });

  it('refuses decimals in a currency that has none', () => {
    expect(parseAmount('1200.5', 'JPY', separator)).toBeNull();
  });

  it('reads back every amount as the editor shows it', () => {
    assertProperty(
      fc.property(amountArbitrary, ({ amount, currency }) => {
        expect(parseAmount(localizeAmount(amount, separator), currency, separator)).toBe(amount);
      }),
    );
  });
});

it.each([
  ['1.250', 'EUR', ',', '1250.00'],
  ['1,250', 'EUR', '.', '1250.00'],
  ['1,250', 'EUR', ',', null],
  ['1.250', 'EUR', '.', null],
  ['1.250', 'KWD', '.', '1.250'],
  ['1,250', 'JPY', '.', '1250'],
] as const)(
  'reads %s %s with the locale separator "%s" as %s',
  (input, currency, separator, expected) => {
    expect(parseAmount(input, currency, separator)).toBe(expected);
  },
);

it.each([
  ['en-GB', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['ro-RO', ','],
] as const)('reads every amount with the digit grouping of %s', (languageTag, separator) => {
  assertProperty(
    fc.property(amountArbitrary, ({ amount, currency }) => {
      const minimumFractionDigits = getFractionDigitCount(currency);
      const input = Number(amount).toLocaleString(languageTag, { minimumFractionDigits });
      expect(parseAmount(input, currency, separator)).toBe(amount);
    }),
  );
});
