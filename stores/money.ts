import {
  type CategoryDetails,
  deleteCategory,
  moveCategory,
  putCategory,
} from '@/rules/money/categories';
import { type ExpenseDetails, putExpense } from '@/rules/money/expenses';
import { deleteRecords } from '@/rules/records/references';
import { monthOf } from '@/rules/time/days';
import { commit } from './records';
import { showCategory, showMonth, useMoneyView } from './viewState/money';

/** Money then shows the expense, whichever month or category it was on. */
export async function saveExpense(details: ExpenseDetails, id?: string): Promise<boolean> {
  const saved = await commit(
    (records, context) => putExpense(records, details, id, context),
    id && 'Expense changed',
  );
  if (saved) {
    showMonth(monthOf(details.date));
    if (!id && useMoneyView.getState().categoryId !== details.categoryId) showCategory(null);
  }
  return saved;
}

export function removeExpense(id: string): Promise<boolean> {
  return commit((records) => deleteRecords(records, 'expenses', [id]), 'Expense deleted');
}

export function saveCategory(details: CategoryDetails, id?: string): Promise<boolean> {
  return commit((records, context) => putCategory(records, details, id, context));
}

export function shiftCategory(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => moveCategory(records, id, step));
}

export function removeCategory(id: string): Promise<boolean> {
  return commit((records) => deleteCategory(records, id), 'Category deleted');
}
