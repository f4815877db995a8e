// Only names of whole units are listed, so that "50c", "50¢" and "12k" are refused, not misread.
const SIGN = /^(?:[a-z]{0,3}[$£¥]|[\u20A0-\u20C0¤฿֏﷼￥円元원])$/;
const ABBREVIATION = /^(?:kr|rs|fr|zł|kč|ft|lei|лв|грн|руб|rp|rm|tl|r|s\/)\.?$/;
const CODES = new Set(
  `aed ars aud bdt bgn brl cad chf clp cny cop czk dkk egp eur gbp hkd huf idr ils inr isk jpy kes
   krw mxn myr ngn nok nzd pen php pkr pln ron rsd rub sar sek sgd thb try twd uah usd vnd zar`.split(
    /\s+/,
  ),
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
