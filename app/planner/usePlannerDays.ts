import { useCallback } from 'react';
import { type PlannerDay, plannerDays } from '@/rules/planner/plannerDays';
import type { Period } from '@/rules/time/days';
import { useDayMoment } from '@/stores/clock';
import { useDerived } from '@/stores/useDerived';

/** A day or an entry that a change did not touch stays the same object. */
export function usePlannerDays({ from, to }: Period, timesHabits: boolean): PlannerDay[] {
  const moment = useDayMoment();
  return useDerived(
    useCallback(
      (records) => plannerDays(records, { from, to }, moment, timesHabits),
      [from, to, moment, timesHabits],
    ),
  );
}
