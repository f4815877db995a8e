import type { Expense } from '@/rules/money/schema';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `id` edits an expense; `prefill` starts a new one. */
      ExpenseForm:
        | { id?: string; prefill?: Partial<Pick<Expense, 'amountMinor' | 'note' | 'date'>> }
        | undefined;
      Categories: undefined;
    }
  }
}

export const moneyScreens = {};
