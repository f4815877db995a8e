import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSteady } from '@/components/common/useSteady';
import { type PlannerDay, plannerDays } from '@/rules/planner/plannerDays';
import type { Records } from '@/rules/records/records';
import type { Period } from '@/rules/time/days';
import { useDayMoment } from '@/stores/clock';
import { useRecords } from '@/stores/records';

const NO_DEVICE_STATE = {};

/** Leaves out the phone's own state, so that remembering the chosen view works nothing out again. */
export function usePlannedRecords(): Records {
  return useRecords(useShallow((records) => ({ ...records, device: NO_DEVICE_STATE })));
}

/** A day or an entry that a change did not touch stays the same object. */
export function usePlannerDays({ from, to }: Period, timesHabits: boolean): PlannerDay[] {
  const records = usePlannedRecords();
  const moment = useDayMoment();
  return useSteady(
    useMemo(
      () => plannerDays(records, { from, to }, moment, timesHabits),
      [records, from, to, moment, timesHabits],
    ),
  );
}
