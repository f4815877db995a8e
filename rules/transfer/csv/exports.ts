import type { DecimalMark } from '@/rules/decimals';
import { amountText } from '@/rules/habits/kindDraft';
import { scheduleOn } from '@/rules/habits/spans';
import { unitOf, VITAL_NAMES } from '@/rules/health/units';
import { bareAmount } from '@/rules/money/amount';
import { categoryOf } from '@/rules/money/categories';
import { loggedMonths, monthLedger, transactionsOf } from '@/rules/money/ledger';
import type { Records } from '@/rules/records/records';
import type { Batch } from '@/rules/records/table';
import { mapInSteps, type Steps } from '@/rules/steps';
import { compareText, type Month } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { capitalize } from '@/rules/words';
import { BYTE_ORDER_MARK, writeRows } from './write';

const ROWS_PER_STEP = 300;

interface ByMonth<Row> {
  months(): readonly Month[];
  inMonth(month: Month): Batch<Row>;
}

interface Columns<Row> {
  headers: string[];
  timeOf(row: Row): string;
  /** Undefined leaves the row out. */
  cellsOf(row: Row): string[] | undefined;
}

/** Oldest first. */
function* writeTable<Row>(
  table: ByMonth<Row>,
  mark: DecimalMark,
  { headers, timeOf, cellsOf }: Columns<Row>,
): Steps<string> {
  const pieces = [BYTE_ORDER_MARK, writeRows([headers], mark)];
  yield* mapInSteps(table.months(), function* (month) {
    const rows = [...table.inMonth(month)].sort((a, b) => compareText(timeOf(a), timeOf(b)));
    for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
      yield start / rows.length;
      const lines = rows.slice(start, start + ROWS_PER_STEP).map(cellsOf);
      const kept = lines.filter((cells) => cells !== undefined);
      pieces.push(writeRows(kept, mark));
    }
  });
  return pieces.join('');
}

/** With refunds and income, so that the file adds up to what Money shows. */
export function exportExpenses(records: Records, mark: DecimalMark): Steps<string> {
  const transactions = {
    months: () => loggedMonths(records),
    inMonth: (month: Month) => transactionsOf(monthLedger(records, month)),
  };
  return writeTable(transactions, mark, {
    // Every amount is positive, and its type says which way the money went.
    headers: [
      'Date',
      'Amount',
      'Currency',
      'Category',
      'Note',
      'Type',
      'Foreign amount',
      'Foreign currency',
      'Rate',
    ],
    timeOf: ({ date }) => date,
    cellsOf: ({ kind, date, amountMinor, categoryId, note, foreign }) => [
      date,
      bareAmount(amountMinor, mark),
      records.settings.currencySymbol,
      categoryId ? categoryOf(records.categories, categoryId).name : '',
      note,
      capitalize(kind),
      foreign ? bareAmount(foreign.amountMinor, mark) : '',
      foreign?.currency ?? '',
      foreign?.rate.replace('.', mark) ?? '',
    ],
  });
}

export function exportVitals({ vitals }: Records, mark: DecimalMark): Steps<string> {
  return writeTable(vitals, mark, {
    headers: ['Date', 'Time', 'Type', 'Systolic', 'Diastolic', 'Pulse', 'Value', 'Unit', 'Context'],
    timeOf: ({ at }) => at,
    cellsOf(vital) {
      const { at, type, systolic, diastolic, pulse, value, context } = vital;
      const figures = type === 'bp' ? [systolic, diastolic, pulse, ''] : ['', '', '', value];
      const written = figures.map((figure) => String(figure ?? '').replace('.', mark));
      return [dayOf(at), clockOf(at), VITAL_NAMES[type], ...written, unitOf(vital), context];
    },
  });
}

export function exportHabitChecks(records: Records, mark: DecimalMark): Steps<string> {
  return writeTable(records.habitChecks, mark, {
    headers: ['Date', 'Habit', 'State', 'Amount', 'Unit', 'Note'],
    timeOf: ({ date }) => date,
    cellsOf({ date, habitId, done, skipped, slipped, amount, note = '' }) {
      const habit = records.habits.get(habitId);
      const state = done ? 'Done' : skipped ? 'Skipped' : slipped ? 'Slipped' : '';
      if (!habit || !(state || amount || note)) return undefined;
      const unit = (amount && scheduleOn(habit, date).goal?.unit) || '';
      return [date, habit.name, state, amountText(amount, mark), unit, note];
    },
  });
}
