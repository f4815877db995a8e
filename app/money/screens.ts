import type { Expense } from '@/rules/money/schema';
import type { Month } from '@/rules/time/days';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryForm } from './CategoryForm';
import { ExpenseForm } from './ExpenseForm';
import { TrendScreen } from './TrendScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `id` edits an expense; `prefill` starts a new one. */
      ExpenseForm:
        | { id?: string; prefill?: Partial<Pick<Expense, 'amountMinor' | 'note' | 'date'>> }
        | undefined;
      Categories: undefined;
      CategoryForm: { id: string } | undefined;
      SpendingTrend: { lastMonth: Month; categoryId?: string };
    }
  }
}

export const moneyScreens = {
  ExpenseForm,
  Categories: CategoriesScreen,
  CategoryForm,
  SpendingTrend: TrendScreen,
};
