import { memoize } from '@/rules/memoize';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { type Day, FIRST_DAY, later } from '@/rules/time/days';
import { formatAmount, type MoneyStyle } from './amount';
import { categoryOf, orderedCategories } from './categories';
import { COLLECTION_OF_KIND, totalOf, TRANSACTION_KINDS, type TransactionKind } from './ledger';
import type { Expense, Refund } from './schema';

export type ExpenseDetails = Omit<Expense, 'id' | 'billId'>;
export type RefundDetails = ExpenseDetails & Partial<Pick<Refund, 'expenseId'>>;

/** What is saved as one kind is no longer another. */
export function withoutOtherKinds(records: Records, kind: TransactionKind, id?: string): Records {
  if (!id) return records;
  return TRANSACTION_KINDS.filter((other) => other !== kind).reduce(
    (next, other) => deleteRecords(next, COLLECTION_OF_KIND[other], [id]),
    records,
  );
}

/** Without an id, adds an expense. Correcting a bill's expense corrects its payment too. */
export function saveExpense(
  records: Records,
  given: ExpenseDetails,
  id: string | undefined,
  { newId }: ChangeContext,
): Records {
  const { expenses, billPayments, categories } = records;
  // The category can be deleted while the form is open.
  const details = { ...given, categoryId: categoryOf(categories, given.categoryId).id };
  const old = id === undefined ? undefined : expenses.get(id);
  if (!old)
    return {
      ...withoutOtherKinds(records, 'expense', id),
      expenses: expenses.add([{ id: newId(), billId: null, ...details }]),
    };
  const payment = old.billId && billPayments.all().find(({ expenseId }) => expenseId === id);
  return {
    ...records,
    expenses: expenses.put([{ ...old, ...details }]),
    billPayments: payment
      ? billPayments.put([{ ...payment, amountMinor: details.amountMinor, paidOn: details.date }])
      : billPayments,
  };
}

/** Without an id, adds a refund. */
export function saveRefund(
  records: Records,
  { expenseId: startedFrom, ...details }: RefundDetails,
  id: string | undefined,
  { newId }: ChangeContext,
): Records {
  const next = withoutOtherKinds(records, 'refund', id);
  const old = id === undefined ? undefined : next.refunds.get(id);
  const expenseId = startedFrom ?? old?.expenseId;
  const refund = {
    id: newId(),
    ...old,
    ...details,
    categoryId: categoryOf(next.categories, details.categoryId).id,
    expenseId: (expenseId && next.expenses.get(expenseId)?.id) ?? null,
  };
  return { ...next, refunds: next.refunds.put([refund]) };
}

/** How much of an expense has come back. */
export function refundedOf({ refunds }: Records, id: string): number {
  return totalOf(refunds.filter(({ expenseId }) => expenseId === id));
}

export type Amounts = Pick<Expense, 'amountMinor' | 'foreign'>;

/** What was paid in another currency is compared in it, since the rate may have moved. */
function exceeds(refunds: Amounts[], { amountMinor, foreign }: Amounts): boolean {
  const abroad = refunds.flatMap((each) =>
    foreign && each.foreign?.currency === foreign.currency ? each.foreign : [],
  );
  return foreign && abroad.length === refunds.length
    ? totalOf(abroad) > foreign.amountMinor
    : totalOf(refunds) > amountMinor;
}

/** No more can come back than an expense cost. `id` is the record being changed, if any. */
export function refundProblem(
  { expenses, refunds }: Records,
  saved: Amounts & { kind: TransactionKind },
  { id = '', refundOf }: { id?: string; refundOf?: string },
  style: MoneyStyle,
): string | undefined {
  const isRefund = saved.kind === 'refund';
  const expense = expenses.get(isRefund ? (refundOf ?? refunds.get(id)?.expenseId ?? '') : id);
  if (!expense) return undefined;
  const others = refunds.filter((each) => each.expenseId === expense.id && each.id !== id);
  if (!(isRefund ? exceeds([...others, saved], expense) : exceeds(others, saved))) return undefined;
  return isRefund
    ? `Only ${formatAmount(Math.max(0, expense.amountMinor - totalOf(others)), style)} of this expense is left to refund.`
    : `${formatAmount(totalOf(others), style)} of it has been refunded, so it cannot be less.`;
}

/** A refund of all that is left of an expense, for a form to start with. */
export function refundFor(
  records: Records,
  expenseId: string,
  today: Day,
): RefundDetails | undefined {
  const expense = records.expenses.get(expenseId);
  if (!expense) return undefined;
  const { amountMinor, foreign, categoryId, date, note } = expense;
  const refunded = refundedOf(records, expenseId);
  return {
    amountMinor: amountMinor - refunded,
    foreign: refunded > 0 ? undefined : foreign,
    categoryId,
    date: later(today, date),
    note,
    expenseId,
  };
}

/** What is left of a note or a name when case and spacing do not count. */
export function plainWords(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}

const latestByNote = memoize((expenses: readonly Expense[]) => {
  const latest = new Map<string, Expense>();
  for (const expense of expenses) {
    const note = plainWords(expense.note);
    if (expense.date >= (latest.get(note)?.date ?? FIRST_DAY)) latest.set(note, expense);
  }
  return latest;
});

/** The id of the category that a note last had, or else of the one that it names. */
export function suggestCategory(
  { expenses, categories }: Records,
  note: string,
): string | undefined {
  const words = plainWords(note);
  if (!words) return undefined;
  for (const batch of expenses.batches().reverse()) {
    const earlier = latestByNote(batch).get(words);
    if (earlier) return categoryOf(categories, earlier.categoryId).id;
  }
  return orderedCategories(categories).find(({ name }) => plainWords(name) === words)?.id;
}
