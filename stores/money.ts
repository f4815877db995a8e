import * as categories from '@/rules/money/categories';
import * as expenses from '@/rules/money/expenses';
import { monthOf } from '@/rules/time/days';
import { deleteRecord } from './deleted';
import { commit } from './records';
import { showCategory, showMonth, useMoneyView } from './viewState/money';

/** Money then shows the expense, whichever month or category it was on. */
export async function saveExpense(details: expenses.ExpenseDetails, id?: string): Promise<boolean> {
  const saved = await commit(
    (records, context) => expenses.saveExpense(records, details, id, context),
    id && 'Expense changed',
  );
  if (saved) {
    showMonth(monthOf(details.date));
    if (!id && useMoneyView.getState().categoryId !== details.categoryId) showCategory(null);
  }
  return saved;
}

export function deleteExpense(id: string): Promise<boolean> {
  return deleteRecord(
    'expenses',
    id,
    ({ note, categoryId }, records) =>
      note.trim() || `${categories.categoryOf(records.categories, categoryId).name} expense`,
  );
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
