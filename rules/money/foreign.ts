import { type DecimalMark, readDecimal } from '@/rules/decimals';
import { memoize } from '@/rules/memoize';
import { compareText, type Day } from '@/rules/time/days';
import { formatAmount, type MoneyStyle } from './amount';
import { CODES_OF_SIGN, currencyName } from './currency';
import type { LedgerTables } from './ledger';
import type { Foreign } from './schema';

type Dated = { date: Day; foreign?: Foreign };

/** "EUR" for "eur" and for "€". A sign that several currencies share stays as it is. */
export function currencyCode(text: string): string {
  const name = currencyName(text.trim());
  const [code = name, ...others] = CODES_OF_SIGN.get(name) ?? [];
  return others.length > 0 ? name : code;
}

/** A typed rate as it is stored, or undefined unless it is a number above 0. */
export function readRate(text: string, mark: DecimalMark): string | undefined {
  const decimal = readDecimal(text, mark);
  if (!decimal || decimal.negative || !/[1-9]/.test(decimal.whole + decimal.fraction))
    return undefined;
  return [decimal.whole, decimal.fraction].filter(Boolean).join('.');
}

/** In whole numbers throughout, and half a cent rounds up. */
export function homeAmount({ amountMinor, rate }: Omit<Foreign, 'currency'>): number {
  const [whole, fraction = ''] = rate.split('.');
  const scale = BigInt(`1${'0'.repeat(fraction.length)}`);
  return Number((BigInt(amountMinor) * BigInt(whole + fraction) + scale / BigInt(2)) / scale);
}

/** "€6.90", or "CAD 6.90" where a sign would not tell. */
export function formatForeign({ currency, amountMinor }: Foreign, style: MoneyStyle): string {
  const sign = [...CODES_OF_SIGN.keys()].find(
    (key) => key.length === 1 && currencyCode(key) === currency,
  );
  return formatAmount(amountMinor, { ...style, currencySymbol: sign ?? currency });
}

const paidAbroad = memoize((rows: readonly Dated[]) =>
  rows.flatMap(({ date, foreign }) => (foreign ? { date, ...foreign } : [])),
);

/** The rate of each currency's latest payment, with the latest currency first. */
export function latestRates({ expenses, refunds, incomes }: LedgerTables): Map<string, string> {
  const payments = [incomes, refunds, expenses]
    .flatMap((table) => table.batches().flatMap(paidAbroad))
    .sort((a, b) => compareText(a.date, b.date));
  const rates = new Map<string, string>();
  for (const { currency, rate } of payments.reverse())
    if (!rates.has(currency)) rates.set(currency, rate);
  return rates;
}
