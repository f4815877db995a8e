import type { ChangeContext } from '@/rules/records/records';
import { timestampOf } from '@/rules/time/moment';
import type { PlannerItem } from './schema';

export function newItem(
  fields: Pick<PlannerItem, 'type' | 'title' | 'start'> & Partial<PlannerItem>,
  { now, newId }: ChangeContext,
): PlannerItem {
  const createdAt = timestampOf(now);
  return {
    id: fields.id ?? newId(),
    notes: '',
    end: null,
    allDay: false,
    recurrence: null,
    done: false,
    reminderId: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
