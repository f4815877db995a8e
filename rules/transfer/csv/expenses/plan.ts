import { groupBy } from '@/rules/groupBy';
import { categoryOf } from '@/rules/money/categories';
import type { Expense, Income, Refund } from '@/rules/money/schema';
import type { Records } from '@/rules/records/records';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import type { Moment } from '@/rules/time/moment';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { DELETED_HERE, DeletedImports } from '@/rules/transfer/deletedImports';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import type { Question } from '@/rules/transfer/questions';
import { recognise, type Recognised } from '@/rules/transfer/recognise';
import { quote } from '@/rules/transfer/wording';
import { createCategoryFinder } from './categories';
import { inChosenCurrency } from './currencies';
import { settleKinds } from './direction';
import { settleFees } from './fees';
import { WHY_LEFT_OUT } from './kinds';
import { type Payment, readPayments } from './payments';

type Paid = Pick<Expense, 'date' | 'amountMinor'>;

const SAME_AS_LOGGED: Question = {
  topic: 'logged',
  text: 'Is a row with the day and amount of a paid bill or a payday the same money?',
  options: [
    { value: 'same', label: 'Leave matching rows out' },
    { value: 'other', label: 'Add matching rows too' },
  ],
};

const dayAndAmount = ({ date, amountMinor }: Paid): string => `${date} ${amountMinor}`;
/** Two rows are the same if these are. An expense's category counts only where there is no note. */
const spentContent = (row: Paid, label: string): string => `${dayAndAmount(row)} ${label}`;
const receivedContent = (row: Paid, note: string): string => `+${spentContent(row, note)}`;

export function* planExpenses(
  reader: SheetReader,
  records: Records,
  now: Moment,
): Steps<ImportPlan> {
  const { expenses, refunds, incomes } = records;
  const symbol = records.settings.currencySymbol;
  const { payments, hasMinus, readAmount } = yield* within(
    0,
    0.5,
    readPayments(reader, symbol, now.zone),
  );
  yield* within(0.5, 0.55, settleKinds(payments, hasMinus, reader.interview));
  yield* within(0.55, 0.6, settleFees(payments, reader, readAmount));
  const keeping = reader.keep(payments, ({ kind }) => kind && WHY_LEFT_OUT[kind]);
  const counted = yield* within(0.6, 0.6, keeping);
  const chosen = yield* within(0.6, 0.6, inChosenCurrency(counted, symbol, reader));

  function contentOf({ line, kind = 'expense', date, statedMinor }: Payment): string {
    // A row is the same one, whether or not its fee was counted when it came in.
    const stated = { date, amountMinor: statedMinor };
    const note = reader.words(line, 'note');
    return kind === 'expense'
      ? spentContent(stated, note || reader.words(line, 'category'))
      : receivedContent(stated, note);
  }
  const held = [...expenses.all(), ...refunds.all(), ...incomes.all()];
  const recognising = recognise(chosen, contentOf, held, (row) =>
    'billId' in row
      ? spentContent(row, row.note || categoryOf(records.categories, row.categoryId).name)
      : receivedContent(row, row.note),
  );
  const here = new Set<string>();
  const fresh: Recognised<Payment>[] = [];
  const sorting = eachInSteps(yield* within(0.6, 0.85, recognising), (each) =>
    each.known ? here.add(each.id) : fresh.push(each),
  );
  yield* within(0.85, 0.85, sorting);

  // The app logs bills and paydays in its own words, which a bank does not use.
  const logged: (Expense | Income)[] = [];
  const finding = eachInSteps([...expenses.all(), ...incomes.all()], (row) => {
    if (('billId' in row ? row.billId : row.regularIncomeId) && !here.has(row.id)) logged.push(row);
  });
  yield* within(0.85, 0.85, finding);
  const twins = groupBy(logged, (row) => `${'billId' in row} ${dayAndAmount(row)}`);
  const { categories, idFor } = createCategoryFinder(records, reader);
  const deleted = new DeletedImports(records, reader.interview);
  const rows = { expenses: [] as Expense[], refunds: [] as Refund[], incomes: [] as Income[] };
  function add({ id, thing: payment }: Recognised<Payment>): void {
    const { line, kind = 'expense', date, amountMinor, statedMinor, note, foreign } = payment;
    if (deleted.staysOut(id)) return reader.leaveOut(line, DELETED_HERE);
    const twinOf = (amount: number): Expense | Income | undefined =>
      twins.get(`${kind === 'expense'} ${dayAndAmount({ date, amountMinor: amount })}`)?.pop();
    const twin = twinOf(amountMinor) ?? twinOf(statedMinor);
    if (twin && reader.interview.settle(SAME_AS_LOGGED, 'same') === 'same') {
      const reason = `${quote(twin.note || 'Income')} is already logged with this day and amount.`;
      return reader.leaveOut(line, `${reason} To add this too, open Columns.`);
    }
    reader.added.add(line);
    const row = { id, date, amountMinor, note, ...(foreign && { foreign }) };
    if (kind === 'income') return void rows.incomes.push({ ...row, regularIncomeId: null });
    const categoryId = idFor(reader.words(line, 'category'));
    if (kind === 'refund') rows.refunds.push({ ...row, categoryId, expenseId: null });
    else rows.expenses.push({ ...row, categoryId, billId: null });
  }
  yield* within(0.85, 0.95, eachInSteps(fresh, add));
  return yield* within(0.95, 1, reader.plan({ ...rows, categories }, chosen.length - fresh.length));
}
