import { type DecimalMark, groupThousands } from '@/rules/decimals';
import type { CollectionName } from '@/rules/records/collections';
import { type Day, earlier, later } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { ImportPlan } from './importPlan';

const NOUNS: [CollectionName, one: string, many: string][] = [
  ['plannerItems', 'planner item', 'planner items'],
  ['habits', 'habit', 'habits'],
  ['habitChecks', 'day of history', 'days of history'],
  ['expenses', 'expense', 'expenses'],
  ['refunds', 'refund', 'refunds'],
  ['incomes', 'income entry', 'income entries'],
  ['categories', 'new category', 'new categories'],
  ['vitals', 'reading', 'readings'],
];

/** "1,204" and "expenses", for each kind of record that an import adds. */
export function countAdded(
  rows: ImportPlan['rows'],
  mark: DecimalMark,
): { count: string; noun: string }[] {
  return NOUNS.flatMap(([name, one, many]) => {
    const size = rows[name]?.length;
    return size ? { count: groupThousands(size, mark), noun: size === 1 ? one : many } : [];
  });
}

/** "12 expenses and 1 new category". */
export function describeAdded(rows: ImportPlan['rows'], mark: DecimalMark): string {
  return countAdded(rows, mark)
    .map(({ count, noun }) => `${count} ${noun}`)
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

/** The first and the last day on which an import adds something. */
export function daysCovered(rows: ImportPlan['rows']): [first: Day, last: Day] | undefined {
  const {
    expenses = [],
    refunds = [],
    incomes = [],
    habitChecks = [],
    vitals = [],
    plannerItems = [],
  } = rows;
  const days = [
    ...[...expenses, ...refunds, ...incomes, ...habitChecks].map(({ date }) => date),
    ...vitals.map(({ at }) => dayOf(at)),
    ...plannerItems.flatMap(({ start }) => (start ? dayOf(start) : [])),
  ];
  return days[0] && [days.reduce((a, b) => earlier(a, b)), days.reduce((a, b) => later(a, b))];
}
