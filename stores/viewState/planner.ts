import { create } from 'zustand';
import { dayAfterPaging, nearestShownDay, type PlannerView } from '@/rules/planner/periods';
import type { Day } from '@/rules/time/days';
import { currentMoment } from '@/stores/clock';

interface PlannerPage {
  view: PlannerView;
  /** Null stays on today as the days pass. */
  day: Day | null;
  /** Counts the presses of "Today", each of which scrolls back to the current time. */
  returns: number;
}

export const usePlannerPage = create<PlannerPage>(() => ({ view: 'day', day: null, returns: 0 }));

export function showView(view: PlannerView): void {
  usePlannerPage.setState({ view });
}

export function showDay(day: Day): void {
  usePlannerPage.setState({ day: day === currentMoment().today ? null : nearestShownDay(day) });
}

export function showToday(): void {
  usePlannerPage.setState(({ returns }) => ({ day: null, returns: returns + 1 }));
}

export function turnPage(pages: number): void {
  const { view, day } = usePlannerPage.getState();
  showDay(dayAfterPaging(view, day ?? currentMoment().today, pages));
}
