// Only names of whole units are listed, so that "50c", "50¢" and "12k" are refused, not misread.
const SIGN = /^(?:[a-z]{0,3}[$£¥]|[\u20A0-\u20C0¤฿֏﷼￥円元원])$/;
const ABBREVIATION = /^(?:kr|rs|fr|zł|kč|ft|lei|лв|грн|руб|rp|rm|tl|r|s\/)\.?$/;
const CODES = new Set(
  `aed ars aud bdt bgn brl cad chf clp cny cop czk dkk egp eur gbp hkd huf idr ils inr isk jpy kes
   krw mxn myr ngn nok nzd pen php pkr pln ron rsd rub sar sek sgd thb try twd uah usd vnd zar`.split(
    /\s+/,
  ),
);
export const CODES_OF_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD',
    US$: 'USD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₴': 'UAH',
    '₺': 'TRY',
    '₪': 'ILS',
    '₱': 'PHP',
    '฿': 'THB',
    KR: 'SEK NOK DKK ISK',
    FR: 'CHF',
    RS: 'INR PKR',
    ZŁ: 'PLN',
    KČ: 'CZK',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);
const PARTS = /^([-+−]?)([^\d.,+−-]*)(.*\d)(?:[.,][-–—]{1,2})?(\D*)$/;
// This dot belongs to the currency: "Rs.50" is fifty, whereas "$.50" is a half.
const DOTTED_START = /^([-+−]?)(kr|rs|fr)\./;
const ANY_CURRENCY = '¤';
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E]/g;

function isCurrency(word: string): boolean {
  return SIGN.test(word) || ABBREVIATION.test(word) || CODES.has(word);
}

function bareNumber(text: string): string | undefined {
  const [, sign, before = '', number, after = ''] = PARTS.exec(text) ?? [];
  const known = [before.trim(), after.trim()].every((word) => !word || isCurrency(word));
  return number && known ? sign + number : undefined;
}

/** "$12.50", "12,50 €" and "Fr. 12.–" as bare numbers. Other text comes back as it was. */
export function withoutCurrency(text: string, ownSymbol: string): string {
  const plain = text
    .replace(DIRECTION_MARKS, '')
    .trim()
    .toLowerCase()
    .replace(DOTTED_START, '$1$2 ');
  const signed = ownSymbol ? plain.replace(ownSymbol.toLowerCase(), ANY_CURRENCY) : plain;
  return bareNumber(plain) ?? bareNumber(signed) ?? text;
}

/** The "€" of "12,50 €", or nothing. */
export function currencyIn(text: string): string {
  const [, , before = '', , after = ''] = PARTS.exec(text.trim()) ?? [];
  const word = before.trim() || after.trim();
  return isCurrency(word.toLowerCase()) ? word : '';
}

export function currencyName(text: string): string {
  return text.toUpperCase().replace(/\.$/, '');
}

/** Takes two results of `currencyName`. "$" can be "USD", but never "EUR". */
export function canBeSameCurrency(a: string, b: string): boolean {
  return a === b || !!CODES_OF_SIGN.get(a)?.includes(b) || !!CODES_OF_SIGN.get(b)?.includes(a);
}

/** What to tell someone who gives an amount in a currency that is not their own. */
export function foreignCurrencyWarning(currency: string, ownSymbol: string): string | undefined {
  if (!currency || !ownSymbol || canBeSameCurrency(currencyName(currency), currencyName(ownSymbol)))
    return undefined;
  return `${currency} is not converted: this amount will count as ${ownSymbol}.`;
}
