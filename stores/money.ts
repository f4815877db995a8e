import type { SavedOwner } from '@/rules/attachments/changes';
import type { Cycle } from '@/rules/bills/cycle';
import { leftOfLimit } from '@/rules/money/budget';
import * as categories from '@/rules/money/categories';
import * as expenses from '@/rules/money/expenses';
import * as income from '@/rules/money/income';
import * as limits from '@/rules/money/limits';
import type { Expense, RegularIncome } from '@/rules/money/schema';
import type { Change, Records } from '@/rules/records/records';
import { type Day, monthOf } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';
import { alertWording } from './alerts/wording';
import { type Attached, commitAttaching } from './attachments';
import { currentMoment } from './clock';
import { deleteRecord } from './deleted';
import { notify } from './notices';
import { commit, currentRecords, readRecords } from './records';
import { showCategory, showMonth, useMoneyView } from './viewState/money';

/** Money then shows what was saved, whichever month or category it was on. */
async function saveAndShow(
  owner: SavedOwner,
  attached: Attached | undefined,
  change: Change,
  { date, categoryId }: { date: Day; categoryId?: string },
  undoText?: Parameters<typeof commit>[1],
): Promise<boolean> {
  const saved = await commitAttaching(owner, attached, change, undoText);
  if (saved) {
    showMonth(monthOf(date));
    if (!undoText && useMoneyView.getState().categoryId !== categoryId) showCategory(null);
  }
  return saved;
}

/** How an expense's category stands against its limit, if it has one. */
export function describeLimitAfter({
  categoryId,
  date,
}: expenses.ExpenseDetails): string | undefined {
  const left = leftOfLimit(currentRecords(), categoryId, monthOf(date));
  if (!left) return undefined;
  const { category, month, limitMinor, leftMinor } = left;
  const { money } = alertWording(currentRecords());
  const when = month === monthOf(currentMoment().today) ? '' : ` in ${formatMonth(month, 'MMMM')}`;
  return leftMinor < 0
    ? `${category.name}${when}: ${money(-leftMinor)} over the ${money(limitMinor)} limit`
    : `${category.name}${when}: ${money(leftMinor)} left of ${money(limitMinor)}`;
}

/** Says what is then left of its category's limit. */
export async function saveExpense(
  details: expenses.ExpenseDetails,
  id?: string,
  attached?: Attached,
): Promise<boolean> {
  const saved = await saveAndShow(
    { kind: 'expenses', id },
    attached,
    (records, context) => expenses.saveExpense(records, details, id, context),
    details,
    id &&
      (() =>
        [`${titleAs('expense')(details, currentRecords())} changed`, describeLimitAfter(details)]
          .filter(Boolean)
          .join('. ')),
  );
  const text = saved && !id && (await readRecords(() => describeLimitAfter(details)));
  if (text) notify({ text });
  return saved;
}

export function saveRefund(
  details: expenses.RefundDetails,
  id?: string,
  attached?: Attached,
): Promise<boolean> {
  return saveAndShow(
    { kind: 'refunds', id },
    attached,
    (records, context) => expenses.saveRefund(records, details, id, context),
    details,
    id && `${titleAs('refund')(details, currentRecords())} changed`,
  );
}

export function saveIncome(
  details: income.IncomeDetails,
  id?: string,
  attached?: Attached,
): Promise<boolean> {
  return saveAndShow(
    { kind: 'incomes', id },
    attached,
    (records, context) => income.saveIncome(records, details, id, context),
    details.repeat && !id ? { date: currentMoment().today } : details,
    id && `${details.note.trim() || 'Income'} changed`,
  );
}

export function changeRegularIncome(
  details: income.IncomeDetails & { repeat: Cycle },
  opened: RegularIncome,
): Promise<boolean> {
  return commit((records, context) =>
    income.changeRegularIncome(records, details, opened, context),
  );
}

/** Writes nothing unless a payday has come. */
export async function logRegularIncome(): Promise<void> {
  await commit(income.logRegularIncome);
}

function titleAs(
  kind: string,
): (row: Pick<Expense, 'note' | 'categoryId'>, records: Records) => string {
  return ({ note, categoryId }, records) =>
    note.trim() || `${categories.categoryOf(records.categories, categoryId).name} ${kind}`;
}

export function deleteExpense(id: string): Promise<boolean> {
  return deleteRecord('expenses', id, titleAs('expense'));
}

export function deleteRefund(id: string): Promise<boolean> {
  return deleteRecord('refunds', id, titleAs('refund'));
}

export function deleteIncome(id: string): Promise<boolean> {
  return deleteRecord('incomes', id, ({ note }) => note.trim() || 'Income');
}

/** What it has logged stays. */
export function deleteRegularIncome(id: string): Promise<boolean> {
  return deleteRecord('regularIncomes', id, ({ note }) => note.trim() || 'Regular income');
}

export function setBudget(amountMinor: number | undefined): Promise<boolean> {
  return commit((records, { now }) => limits.setBudget(records, amountMinor, now));
}

export function saveCategory(details: categories.CategoryDetails, id?: string): Promise<boolean> {
  return commit((records, context) => categories.saveCategory(records, details, id, context));
}

export function moveCategory(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => categories.moveCategory(records, id, step));
}

export function deleteCategory(id: string): Promise<boolean> {
  return deleteRecord(
    'categories',
    id,
    ({ name }) => name,
    (records) => categories.deleteCategory(records, id),
  );
}
