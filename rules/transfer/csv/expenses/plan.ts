import { type Decimal, readDecimal } from '@/rules/decimals';
import { MAX_AMOUNT_MINOR } from '@/rules/money/amount';
import { categoryOf } from '@/rules/money/categories';
import type { Expense } from '@/rules/money/schema';
import type { Records } from '@/rules/records/records';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import type { Moment } from '@/rules/time/moment';
import type { Layout } from '@/rules/transfer/csv/columns';
import { SheetReader } from '@/rules/transfer/csv/reader';
import type { Sheet } from '@/rules/transfer/csv/sheet';
import type { ImportPlan, Remark } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { recogniserOf } from '@/rules/transfer/recognise';
import { quote } from '@/rules/transfer/wording';
import { createCategoryFinder } from './categories';
import { settleCurrencies } from './currencies';
import { settleDirection } from './direction';
import { type Ledger, notAnAmount, type Payment, readPayments } from './payments';

/** Two expenses are the same if these are. The category counts only where there is no note. */
function contentOf(
  { date, amountMinor, note }: Pick<Expense, 'date' | 'amountMinor' | 'note'>,
  category: string,
): string {
  return `${date} ${amountMinor} ${note || category}`;
}

function roundToMinor({ whole, fraction }: Decimal): number {
  return Number(whole + fraction.padEnd(2, '0').slice(0, 2)) + (fraction.charAt(2) >= '5' ? 1 : 0);
}

/** The payments that are expenses in a currency that comes in. */
function* chooseExpenses(
  ledger: Ledger,
  reader: SheetReader,
  interview: Interview,
  ownSymbol: string,
): Steps<{ chosen: Payment[]; warnings: Remark[] }> {
  const { payments } = ledger;
  const objectionTo = yield* within(0, 0.3, settleDirection(ledger, interview));
  const counts = new Map<string, number>();
  function count(payment: Payment): void {
    if (!objectionTo(payment))
      counts.set(payment.currency, (counts.get(payment.currency) ?? 0) + 1);
  }
  yield* within(0.3, 0.6, eachInSteps(payments, count));

  const { accepted, warnings } = settleCurrencies(counts, ownSymbol, interview);
  const chosen: Payment[] = [];
  function choose(payment: Payment): void {
    const { line, currency } = payment;
    const objection = objectionTo(payment);
    if (objection) reader.leaveOut(line, objection);
    else if (accepted.has(currency)) chosen.push(payment);
    else reader.leaveOut(line, `In another currency (${currency || ownSymbol}).`);
  }
  yield* within(0.6, 1, eachInSteps(payments, choose));
  return { chosen, warnings };
}

export function* planExpenses(
  sheet: Sheet,
  layout: Layout,
  interview: Interview,
  records: Records,
  { zone }: Moment,
): Steps<ImportPlan> {
  const reader = new SheetReader(sheet, layout);
  const symbol = records.settings.currencySymbol;
  const { mark, ...ledger } = yield* within(0, 0.55, readPayments(reader, interview, symbol, zone));
  const choosing = chooseExpenses(ledger, reader, interview, symbol);
  const { chosen, warnings } = yield* within(0.55, 0.6, choosing);
  const categories = yield* within(0.6, 0.6, createCategoryFinder(records));
  const indexing = recogniserOf(records.expenses.all(), (expense) =>
    contentOf(expense, categoryOf(records.categories, expense.categoryId).name),
  );
  const recognise = yield* within(0.6, 0.7, indexing);

  const expenses: Expense[] = [];
  const rounded: Remark[] = [];
  let alreadyHere = 0;
  function add({ line, date, text, digits }: Payment): void {
    const decimal = readDecimal(digits, mark);
    if (!decimal) return reader.leaveOut(line, notAnAmount(text));
    const amountMinor = roundToMinor(decimal);
    if (amountMinor === 0 || amountMinor > MAX_AMOUNT_MINOR) {
      return reader.leaveOut(
        line,
        `${quote(text)} is too ${amountMinor ? 'large' : 'small'} an amount.`,
      );
    }
    const details = { date, amountMinor, note: reader.words(line, 'note') };
    const category = reader.words(line, 'category');
    const { id, known } = recognise(contentOf(details, category));
    if (known) return void alreadyHere++;
    expenses.push({ id, ...details, categoryId: categories.idFor(category), billId: null });
    if (/[1-9]/.test(decimal.fraction.slice(2))) {
      rounded.push(reader.remark(line, `${quote(text)} is rounded to two decimals.`));
    }
  }
  yield* within(0.7, 0.95, eachInSteps(chosen, add));

  return {
    rows: { expenses, categories: categories.added },
    alreadyHere,
    adjusted: warnings.concat(categories.remarks, rounded),
    leftOut: yield* within(0.95, 1, reader.leftOut()),
  };
}
