import {
  canBeSameCurrency,
  CODES_OF_SIGN,
  currencyName,
  withoutCurrency,
} from '@/rules/money/currency';
import type { Remark } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { countOf } from '@/rules/words';

const ALL = 'all';
const MAX_OFFERED = 20;

export function isCurrency(word: string, ownSymbol: string): boolean {
  return withoutCurrency(`1 ${word}`, ownSymbol) === '1';
}

/** The "EUR" of "Amount (EUR)". */
export function currencyInHeader(header: string): string {
  return header.split(/[\s()[\]_]+/).find((word) => word && isCurrency(word, '')) ?? '';
}

/**
 * Which of a file's currencies come in, given how many rows each has. An empty name stands for
 * rows that name none, which are taken to be in the user's own.
 */
export function settleCurrencies(
  counts: Map<string, number>,
  ownSymbol: string,
  interview: Interview,
): { accepted: Set<string>; warnings: Remark[] } {
  const own = currencyName(ownSymbol);
  const names = [...counts.keys()];
  // "$" is the file's "USD", unless the file also has "CAD".
  function groupOf(name: string): string {
    const codes = CODES_OF_SIGN.get(name || own)?.filter((code) => counts.has(code));
    return codes?.length === 1 ? codes[0]! : name || own;
  }
  const sizes = new Map<string, number>();
  for (const [name, count] of counts) {
    sizes.set(groupOf(name), (sizes.get(groupOf(name)) ?? 0) + count);
  }
  const largest = [...sizes].sort((a, b) => b[1] - a[1]).slice(0, MAX_OFFERED);
  const options = [
    ...largest.map(([value, size]) => ({
      value,
      label: `Only ${value}`,
      detail: countOf(size, 'row'),
    })),
    {
      value: ALL,
      label: 'All of them',
      detail: `Every amount counts as ${ownSymbol}, unconverted`,
    },
  ];
  const text = 'This file has several currencies, and Daykeep keeps one. Which should come in?';
  const chosen = sizes.size > 1 ? interview.settle({ topic: 'currency', text, options }) : ALL;
  const isChosen = (group: string): boolean => chosen === ALL || group === chosen;
  const warnings = largest
    .filter(([group]) => isChosen(group) && !canBeSameCurrency(group, own))
    .map(([group]) => ({
      about: `Amounts in ${group}`,
      reason: `They are not converted, and will count as ${ownSymbol}. The symbol can be changed in Settings.`,
    }));
  return { accepted: new Set(names.filter((name) => isChosen(groupOf(name)))), warnings };
}
