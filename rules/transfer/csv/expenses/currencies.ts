import { memoizeForGood } from '@/rules/memoize';
import {
  canBeSameCurrency,
  CODES_OF_SIGN,
  currencyName,
  withoutCurrency,
} from '@/rules/money/currency';
import type { Steps } from '@/rules/steps';
import type { Line } from '@/rules/transfer/csv/parse';
import type { SheetReader } from '@/rules/transfer/csv/reader';

export function isCurrency(word: string, ownSymbol: string): boolean {
  return withoutCurrency(`1 ${word}`, ownSymbol) === '1';
}

/** The "EUR" of "Amount (EUR)". */
export function currencyInHeader(header: string): string {
  return header.split(/[\s()[\]_]+/).find((word) => word && isCurrency(word, '')) ?? '';
}

/** Rows that name no currency are taken to be in the user's own. */
export function* inChosenCurrency<Row extends { line: Line; currency: string }>(
  rows: Row[],
  ownSymbol: string,
  reader: SheetReader,
): Steps<Row[]> {
  yield;
  const own = currencyName(ownSymbol);
  const names = new Set(rows.map(({ currency }) => currency));
  // "$" is the file's "USD", unless the file also has "CAD".
  const groupOf = memoizeForGood((name: string) => {
    const codes = CODES_OF_SIGN.get(name || own)?.filter((code) => names.has(code));
    return codes?.length === 1 ? codes[0]! : name || own;
  });
  const text = 'This file has several currencies, which are not converted. Which should come in?';
  const chosen = yield* reader.keepChosen(rows, 'currency', text, ({ currency }) =>
    groupOf(currency),
  );
  const reason = `They are not converted, and will count as ${ownSymbol}. The symbol can be changed in Settings.`;
  yield;
  const chosenNames = new Set(chosen.map(({ currency }) => currency));
  for (const name of new Set([...chosenNames].map(groupOf))) {
    if (!canBeSameCurrency(name, own))
      reader.warnings.push({ about: `Amounts in ${name}`, reason });
  }
  return chosen;
}
