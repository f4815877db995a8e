import { create } from 'zustand';
import { type Month, monthOf } from '@/rules/time/days';
import { currentMoment, useToday } from '@/stores/clock';

interface MoneyView {
  /** Null follows the calendar. */
  month: Month | null;
  /** The category that the list is narrowed to. */
  categoryId: string | null;
}

export const useMoneyView = create<MoneyView>(() => ({ month: null, categoryId: null }));

export function useShownMonth(): Month {
  const today = useToday();
  return useMoneyView((view) => view.month) ?? monthOf(today);
}

export function showMonth(month: Month): void {
  useMoneyView.setState({ month: month === monthOf(currentMoment().today) ? null : month });
}

export function showCategory(categoryId: string | null): void {
  useMoneyView.setState({ categoryId });
}
