export const FALLBACK_CURRENCY = 'EUR';

/** The ISO 4217 currencies in circulation. */
export const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST
  XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

const ZERO_DIGIT_CODES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_DIGIT_CODES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Returns the number of decimals that ISO 4217 gives the currency. */
export function getFractionDigitCount(currency: string): number {
  if (ZERO_DIGIT_CODES.includes(currency)) return 0;
  return THREE_DIGIT_CODES.includes(currency) ? 3 : 2;
}

const CURRENCY_SIGNS: Record<string, string[]> = {
  CHF: ['fr.'],
  EUR: ['€', 'euro'],
  GBP: ['£'],
  RON: ['lei'],
  USD: ['$'],
};

/** Lists, in lower case, what people write beside an amount in `currency`. */
export function listCurrencySigns(currency: string): string[] {
  return [...(CURRENCY_SIGNS[currency] ?? []), currency.toLowerCase()];
}
