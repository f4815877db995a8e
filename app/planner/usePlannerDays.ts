import { useMemo } from 'react';
import { useSteady } from '@/components/common/useSteady';
import { type PlannerDay, plannerDays } from '@/rules/planner/plannerDays';
import type { Period } from '@/rules/time/days';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

/** A day or an entry that a change did not touch stays the same object. */
export function usePlannerDays({ from, to }: Period, timesHabits: boolean): PlannerDay[] {
  const records = useAllRecords();
  const moment = useDayMoment();
  return useSteady(
    useMemo(
      () => plannerDays(records, { from, to }, moment, timesHabits),
      [records, from, to, moment, timesHabits],
    ),
  );
}
