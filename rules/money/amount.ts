import { type DecimalMark, groupThousands, readDecimal } from '@/rules/decimals';
import { twoDigits } from '@/rules/time/days';
import { withoutCurrency } from './currency';

export const MAX_AMOUNT_MINOR = 10_000_000_00;
/** A hotel bill runs to many millions in some currencies. */
export const MAX_FOREIGN_MINOR = 100_000_000_000_00;

export interface MoneyStyle {
  currencySymbol: string;
  decimalMark: DecimalMark;
  /** "12,50 €" and not "€12,50". */
  symbolAfter?: boolean;
}

export type AmountReading = { minor: number; error?: undefined } | { error: string };

/** A currency beside the number is ignored, if it is a common one or the user's `ownSymbol`. */
export function readAmount(
  text: string,
  mark: DecimalMark,
  ownSymbol = '',
  max = MAX_AMOUNT_MINOR,
): AmountReading {
  if (!text.trim()) return { error: 'Enter an amount.' };
  const decimal = readDecimal(text, mark) ?? readDecimal(withoutCurrency(text, ownSymbol), mark);
  if (!decimal) return { error: `Enter a number, such as 12${mark}50.` };
  if (decimal.fraction.length > 2) return { error: 'Use at most two decimals.' };
  const minor = Number(decimal.whole + decimal.fraction.padEnd(2, '0'));
  if (decimal.negative || minor === 0) return { error: 'The amount must be more than 0.' };
  if (minor > max) {
    return { error: `The amount can be at most ${groupThousands(max / 100, mark)}.` };
  }
  return { minor };
}

/** With an empty symbol, this is the text for an amount field. */
export function formatAmount(minor: number, style: MoneyStyle): string {
  const { currencySymbol, decimalMark, symbolAfter } = style;
  const size = Math.abs(minor);
  const sign = minor < 0 ? '-' : '';
  const whole = groupThousands(Math.floor(size / 100), decimalMark);
  const figure = `${whole}${decimalMark}${twoDigits(size % 100)}`;
  if (symbolAfter && currencySymbol) return `${sign}${figure}\u00A0${currencySymbol}`;
  const gap = /[a-zà-žа-я]\.?$/i.test(currencySymbol) ? '\u00A0' : '';
  return `${sign}${currencySymbol}${gap}${figure}`;
}

export function writesSymbolAfter(locale: string): boolean {
  try {
    const price = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1);
    return /^\d/.test(price);
  } catch {
    // Intl throws on a tag that it cannot parse, which must not keep the app from opening.
    return false;
  }
}

/** "1234.50", with no symbol and no grouping. */
export function bareAmount(minor: number, mark: DecimalMark): string {
  return `${Math.floor(minor / 100)}${mark}${twoDigits(minor % 100)}`;
}
