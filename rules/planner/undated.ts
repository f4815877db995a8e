import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import type { PlannerItem } from './schema';

const undatedIn = memoize((items: readonly PlannerItem[]) => items.filter(({ start }) => !start));

/** Tasks with no date that are open, or were ticked today. */
export function undatedTasks(records: Records, today: Day): PlannerItem[] {
  return records.plannerItems
    .batches()
    .flatMap(undatedIn)
    .filter(({ done, doneAt = '' }) => !done || doneAt >= today);
}
