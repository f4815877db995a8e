import type { Role } from './columns';
import { isHalfOfDay, looksLikeDate } from './dates';
import { currencyInHeader, isCurrency } from './expenses/currencies';
import { kindNamed } from './expenses/kinds';
import { splitNumber } from './numbers';
import { headerWords, isNumeric } from './roles';
import type { Column } from './sheet';

interface Columns {
  all: Column[];
  /** Those that hold something and have no role yet. */
  free: Column[];
  having(...roles: Role[]): Column[];
}

/** Finds a role's column by what it holds, where no header that we know names it. */
type Finder = (columns: Columns) => Column | undefined;

/** Under such a header, "Credit" is a card and not income. */
const HOW_IT_WAS_PAID =
  /method|card|account|bank|wallet|fund|source|tender|\b(paid|pay|payment|mode|how|via|with)\b/;
const OTHER_CURRENCY = /orig|foreign|local|fremd|etrang|ester[ao]|extranj|balance|fee/;

function findAmount({ free, having }: Columns): Column | undefined {
  if (having('debit', 'credit').length > 0) return undefined;
  // Plain whole numbers are references, and a second column of money may be the balance.
  const [only, ...others] = free.filter(
    ({ samples }) =>
      samples.every((cell) => isNumeric(cell) && !looksLikeDate(cell)) &&
      samples.some((cell) => /\d[.,]\d/.test(cell) || showsMoney(cell)),
  );
  return others.length === 0 && only?.samples.some(showsMoney) ? only : undefined;
}

export function showsMoney(cell: string): boolean {
  const number = splitNumber(cell);
  return !!number && (number.label ? isCurrency(number.label, '') : number.negative);
}

function findCurrency({ free, having }: Columns): Column | undefined {
  if (having('amount', 'debit').some(({ header }) => currencyInHeader(header))) return undefined;
  return free.find(
    ({ header, samples }) =>
      !OTHER_CURRENCY.test(headerWords(header)) &&
      samples.some((cell) => isCurrency(cell, '')) &&
      samples.every((cell) => /^([A-Z]{3}|[^\w\s])$/.test(cell)),
  );
}

function findDirection({ free }: Columns): Column | undefined {
  return free.find(({ header, samples }) => {
    if (HOW_IT_WAS_PAID.test(headerWords(header))) return false;
    const kinds = samples.map(kindNamed).filter(Boolean);
    // By itself, "C" may be "cleared" and "IN" a country.
    const isSure = new Set(kinds).size > 1 || /^cr$/i.test(samples.join());
    return isSure && kinds.length * 2 >= samples.length;
  });
}

function findNote({ free }: Columns): Column | undefined {
  const wordCounts = free.map(({ header, samples }) => {
    if (HOW_IT_WAS_PAID.test(headerWords(header)) || samples.some(looksLikeDate)) return 0;
    const words = samples.flatMap((cell) => headerWords(cell).split(' '));
    return new Set(words.filter((word) => /^\D{3,}$/.test(word))).size;
  });
  const most = Math.max(1, ...wordCounts);
  return free[wordCounts.indexOf(most)];
}

/** In a table of nights, "7:30" may be a length of time. */
function findTime({ all, free, having }: Columns): Column | undefined {
  if (having('sleep', 'sleepStage').length > 0) return undefined;
  const afterDate = all[all.indexOf(having('date')[0]!) + 1];
  const isClock = (cell: string): boolean => /^\d\d?:\d\d/.test(cell);
  return free.find((column) => column === afterDate && column.samples.every(isClock));
}

/** Hours are hours of sleep only where another header speaks of it, and nothing else is measured. */
function findSleep({ all, free, having }: Columns): Column | undefined {
  if (having('systolic', 'bp', 'sugar', 'weight', 'sleepStage').length > 0) return undefined;
  if (!all.some(({ header }) => /sleep/i.test(header))) return undefined;
  return free.find(({ header }) => /^(hours|duration)( \(.*\))?$/i.test(header));
}

function findHalf({ free }: Columns): Column | undefined {
  return free.find(({ samples }) => samples.every(isHalfOfDay));
}

/** In the order in which columns are given out. */
export const FINDERS: Record<'expenses' | 'vitals', [Role, Finder][]> = {
  expenses: [
    ['amount', findAmount],
    ['currency', findCurrency],
    ['direction', findDirection],
    ['note', findNote],
  ],
  vitals: [
    ['sleep', findSleep],
    ['time', findTime],
    ['half', findHalf],
  ],
};
