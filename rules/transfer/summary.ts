import { type DecimalMark, groupThousands } from '@/rules/decimals';
import type { Expense, Income, Refund } from '@/rules/money/schema';
import type { CollectionName } from '@/rules/records/collections';
import { eachInSteps, type Steps } from '@/rules/steps';
import { type Day, earlier, later } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { ImportPlan } from './importPlan';

/** What a preview shows of a plan at a glance. */
export interface PlanFigures {
  /** The first and the last on which it adds something. */
  days?: [first: Day, last: Day];
  moneyOut: number;
  moneyIn: number;
  largest: (Expense | Refund | Income)[];
}

const LARGEST_KEPT = 3;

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

export function* figuresOf(rows: ImportPlan['rows']): Steps<PlanFigures> {
  const figures: PlanFigures = { moneyOut: 0, moneyIn: 0, largest: [] };
  function cover(day: Day): void {
    const { days = [day, day] } = figures;
    figures.days = [earlier(days[0], day), later(days[1], day)];
  }
  function count(row: Expense | Refund | Income): void {
    cover(row.date);
    figures['billId' in row ? 'moneyOut' : 'moneyIn'] += row.amountMinor;
    if (row.amountMinor <= (figures.largest[LARGEST_KEPT - 1]?.amountMinor ?? 0)) return;
    figures.largest = [...figures.largest, row]
      .sort((a, b) => b.amountMinor - a.amountMinor)
      .slice(0, LARGEST_KEPT);
  }
  yield* eachInSteps(rows.expenses ?? [], count);
  yield* eachInSteps(rows.refunds ?? [], count);
  yield* eachInSteps(rows.incomes ?? [], count);
  yield* eachInSteps(rows.habitChecks ?? [], ({ date }) => cover(date));
  yield* eachInSteps(rows.vitals ?? [], ({ at }) => cover(dayOf(at)));
  yield* eachInSteps(rows.plannerItems ?? [], ({ start }) => start && cover(dayOf(start)));
  return figures;
}
