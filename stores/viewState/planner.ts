import { create } from 'zustand';
import {
  type CalendarView,
  dayAfterPaging,
  nearestShownDay,
  type PlannerView,
} from '@/rules/planner/periods';
import type { Day } from '@/rules/time/days';
import { currentMoment } from '@/stores/clock';
import { changeDevice, useRecords } from '@/stores/records';

interface PlannerPage {
  /** Null until one is chosen, which leaves the view that this phone remembers. */
  view: PlannerView | null;
  /** Null stays on today as the days pass. */
  day: Day | null;
  /** Counts the presses of "Today", each of which scrolls back to the current time. */
  returns: number;
  tasksOnly: boolean;
}

export const usePlannerPage = create<PlannerPage>(() => ({
  view: null,
  day: null,
  returns: 0,
  tasksOnly: false,
}));

export function usePlannerView(): PlannerView {
  const chosen = usePlannerPage(({ view }) => view);
  return useRecords(({ device }) => chosen ?? device.plannerView ?? 'day');
}

/** The view changes at once, and is remembered afterwards. */
export function showView(view: PlannerView): void {
  usePlannerPage.setState({ view });
  void changeDevice({ plannerView: view });
}

export function showDay(day: Day): void {
  usePlannerPage.setState({
    day: day === currentMoment().calendarDay ? null : nearestShownDay(day),
  });
}

export function showToday(): void {
  usePlannerPage.setState(({ returns }) => ({ day: null, returns: returns + 1 }));
}

export function showTasksOnly(tasksOnly: boolean): void {
  usePlannerPage.setState({ tasksOnly });
}

export function turnPage(view: CalendarView, pages: number): void {
  const { day } = usePlannerPage.getState();
  showDay(dayAfterPaging(view, day ?? currentMoment().calendarDay, pages));
}
