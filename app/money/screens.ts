import type { Screens } from '@/app/navigation/routes';
import type { TransactionDetails } from '@/rules/money/transactionDraft';
import type { Month } from '@/rules/time/days';
import { BudgetScreen } from './BudgetScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryForm } from './CategoryForm';
import { ExpenseForm } from './ExpenseForm';
import { RegularIncomeForm } from './RegularIncomeForm';
import { TrendScreen } from './TrendScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ExpenseForm:
        | {
            /** The expense, refund or income to edit. */
            id?: string;
            /** The expense to start a refund from. */
            refundOf?: string;
            /** Starts a new one. */
            prefill?: Partial<TransactionDetails>;
          }
        | undefined;
      RegularIncomeForm: { id: string };
      Budget: undefined;
      Categories: undefined;
      CategoryForm: { id: string } | undefined;
      SpendingTrend: { lastMonth: Month; categoryId?: string };
    }
  }
}

export const moneyScreens = {
  ExpenseForm: () => ExpenseForm,
  RegularIncomeForm: () => RegularIncomeForm,
  Budget: () => BudgetScreen,
  Categories: () => CategoriesScreen,
  CategoryForm: () => CategoryForm,
  SpendingTrend: () => TrendScreen,
} satisfies Partial<Screens>;
