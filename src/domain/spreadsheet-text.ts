const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Digits with only the marks of a number, date, time or percentage: 004417, 12E4, 3/2027. */
const NUMERIC_PATTERN = /^[\s(.,]*\d[\d\s.,:/%()+\-eE]*$/;
/** A month's abbreviation beside a number, which is read as a date: MAR-12, 1SEP. */
const MONTH_PATTERN =
  /^(?=.*\d)\d{0,2}[\s./-]?([ij]an|feb|m[aä]r|apr|ma[iy]|[ij]u[ln]|aug|sep|o[ck]t|nov|de[cz])[\s./-]?\d{0,4}$/i;
/** Short enough to be shown in full, and without a leading zero. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or rewrite. */
export function protectCellText(text: string): string {
  const isAltered =
    FORMULA_PATTERN.test(text) ||
    MONTH_PATTERN.test(text) ||
    (NUMERIC_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text));
  return isAltered ? `'${text}` : text;
}
