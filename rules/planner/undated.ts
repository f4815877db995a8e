import { UNDATED_PART } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import type { PlannerItem } from './schema';

/** Tasks with no date that are open, or were ticked today. */
export function undatedTasks(records: Records, today: Day): PlannerItem[] {
  return records.plannerItems
    .part(UNDATED_PART)
    .filter(({ done, doneAt = '' }) => !done || doneAt >= today);
}
