import { getFractionDigitCount, listCurrencySigns } from './currency';

export type DecimalSeparator = '.' | ',';

/** Digits, or groups of three with one kind of separator between them. */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])\d{3}(\2\d{3})*)$/;
/** Only before three digits, so that `4 65` is refused instead of being read as 465. */
const SPACE_GROUPING_PATTERN = /[\s'’](?=\d{3}(\D|$))/g;
/** The dash that stands for no cents, as in `649,-`. */
const NO_CENTS_PATTERN = /[.,][-–]{1,2}$/;

/** The sign of another currency stays, so that such an amount is refused. */
function removeCurrencySign(text: string, currency: string): string {
  const sign = listCurrencySigns(currency).find(
    (candidate) => text.startsWith(candidate) || text.endsWith(candidate),
  );
  return sign ? text.replace(sign, '').trim() : text;
}

/** Returns the index of the decimal separator in `text`, or -1 when it has none. */
function findDecimalIndex(text: string, localeSeparator: DecimalSeparator): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) !== index) return -1;
  const isLocaleGrouping = separator !== localeSeparator && INTEGER_PATTERN.test(text);
  return isLocaleGrouping ? -1 : index;
}

/**
 * Reads an amount typed with either decimal separator, and returns an exact decimal string with
 * the currency's number of decimals. Returns null when `input` is not such an amount.
 */
export function parseAmount(
  input: string,
  currency: string,
  localeSeparator: DecimalSeparator,
): string | null {
  const text = removeCurrencySign(input.trim().toLowerCase(), currency)
    .replace(NO_CENTS_PATTERN, '')
    .replace(SPACE_GROUPING_PATTERN, '');
  if (!/^[\d.,]*\d[\d.,]*$/.test(text)) return null;

  const decimalIndex = findDecimalIndex(text, localeSeparator);
  const integerPart = decimalIndex === -1 ? text : text.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : text.slice(decimalIndex + 1);
  const fractionDigitCount = getFractionDigitCount(currency);
  if (!INTEGER_PATTERN.test(integerPart) || fractionPart.length > fractionDigitCount) return null;

  const integerDigits = integerPart.replace(/[.,]/g, '').replace(/^0+/, '') || '0';
  if (fractionDigitCount === 0) return integerDigits;
  return `${integerDigits}.${fractionPart.padEnd(fractionDigitCount, '0')}`;
}

/** Writes a stored amount with the locale's decimal separator and no grouping. */
export function localizeAmount(amount: string, separator: DecimalSeparator): string {
  return amount.replace('.', separator);
}
