import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import { compareText, type Day, type Month } from '@/rules/time/days';
import { categoryOf } from './categories';
import type { Expense, Income, Refund } from './schema';

export const COLLECTION_OF_KIND = {
  expense: 'expenses',
  income: 'incomes',
  refund: 'refunds',
} as const;

export type TransactionKind = keyof typeof COLLECTION_OF_KIND;
export const TRANSACTION_KINDS = Object.keys(COLLECTION_OF_KIND) as TransactionKind[];

export type Transaction =
  | (Expense & { kind: 'expense' })
  | (Refund & { kind: 'refund' })
  | (Income & { kind: 'income'; categoryId?: undefined });

/** Some of the money that went out and came in, such as a month's or a search's. */
export interface Ledger {
  expenses: readonly Expense[];
  refunds: readonly Refund[];
  incomes: readonly Income[];
}

export type LedgerTables = Pick<Records, keyof Ledger>;

export function totalOf(rows: readonly { amountMinor: number }[]): number {
  return rows.reduce((total, { amountMinor }) => total + amountMinor, 0);
}

/** The one rule for what was spent. It is below zero where more came back than went out. */
export function totalSpent({ expenses, refunds }: Omit<Ledger, 'incomes'>): number {
  return totalOf(expenses) - totalOf(refunds);
}

export function monthLedger({ expenses, refunds, incomes }: LedgerTables, month: Month): Ledger {
  return {
    expenses: expenses.inMonth(month),
    refunds: refunds.inMonth(month),
    incomes: incomes.inMonth(month),
  };
}

/** For an inclusive range of days. */
export function ledgerBetween(tables: LedgerTables, from: Day, to: Day): Ledger {
  function within<Row extends { date: Day }>(table: Table<Row>): Row[] {
    return table
      .batchesBetween(from, to)
      .flatMap((rows) => rows.filter(({ date }) => date >= from && date <= to));
  }
  return {
    expenses: within(tables.expenses),
    refunds: within(tables.refunds),
    incomes: within(tables.incomes),
  };
}

/** The months in which anything is logged, from the earliest. */
export function loggedMonths({ expenses, refunds, incomes }: LedgerTables): Month[] {
  return [...new Set([...expenses.months(), ...refunds.months(), ...incomes.months()])].sort();
}

/** Other also holds the rows whose category is gone. */
export function inCategory(ledger: Ledger, id: string, categories: Records['categories']): Ledger {
  const belongs = (row: { categoryId: string }): boolean =>
    categoryOf(categories, row.categoryId).id === id;
  return {
    expenses: ledger.expenses.filter(belongs),
    refunds: ledger.refunds.filter(belongs),
    incomes: [],
  };
}

export function transactionsOf({ expenses, refunds, incomes }: Ledger): Transaction[] {
  return [
    ...incomes.map((row) => ({ ...row, kind: 'income' as const })),
    ...refunds.map((row) => ({ ...row, kind: 'refund' as const })),
    ...expenses.map((row) => ({ ...row, kind: 'expense' as const })),
  ];
}

export function findTransaction(tables: LedgerTables, id: string): Transaction | undefined {
  for (const kind of TRANSACTION_KINDS) {
    const row = tables[COLLECTION_OF_KIND[kind]].get(id);
    if (row) return { ...row, kind } as Transaction;
  }
  return undefined;
}

/** The latest day first, and within a day the latest expense. */
export function transactionsByDay(
  ledger: Ledger,
): { day: Day; spentMinor: number; transactions: Transaction[] }[] {
  return [...groupBy(transactionsOf(ledger), ({ date }) => date)]
    .map(([day, rows]) => ({
      day,
      spentMinor: totalSpent({
        expenses: rows.filter((row) => row.kind === 'expense'),
        refunds: rows.filter((row) => row.kind === 'refund'),
      }),
      transactions: rows.reverse(),
    }))
    .sort((a, b) => compareText(b.day, a.day));
}
