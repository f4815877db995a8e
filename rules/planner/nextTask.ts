import { inheritAttachments } from '@/rules/attachments/links';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { dueAgainOn, type RepeatAfter } from '@/rules/recurrence/repeatAfter';
import { earlier } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { itemFieldsOf, toItemDraft } from './draft';
import { newItem } from './newItem';
import type { PlannerItem } from './schema';
import { withOpenSteps } from './steps';

function addNext(
  records: Records,
  task: PlannerItem,
  repeat: RepeatAfter,
  context: ChangeContext,
): Records {
  const { today } = context.now;
  const due = dueAgainOn(repeat, earlier(dayOf(task.doneAt ?? today), today));
  const fields = itemFieldsOf(withOpenSteps({ ...toItemDraft(task, due), dated: true }));
  const next = newItem(
    { ...fields, sound: task.sound, snoozeMinutes: task.snoozeMinutes },
    context,
  );
  const plannerItems = records.plannerItems.put([{ ...task, nextId: next.id }]).add([next]);
  const from = { kind: 'plannerItems', id: task.id } as const;
  return inheritAttachments({ ...records, plannerItems }, from, [next.id]);
}

/** A next task that has been worked on stays, and ticking this one again adds no second. */
export function takeBackNext(records: Records, task: PlannerItem): Records {
  const { nextId } = task;
  if (!nextId) return records;
  const next = records.plannerItems.get(nextId);
  if (next && (next.done || next.skipped || next.updatedAt !== next.createdAt)) return records;
  const plannerItems = records.plannerItems.put([{ ...task, nextId: undefined }]);
  return deleteRecords({ ...records, plannerItems }, 'plannerItems', [nextId]);
}

/** For a task that repeats from when it was done: once dealt with it has a next one, and else none. */
export function settleNextTask(records: Records, id: string, context: ChangeContext): Records {
  const task = records.plannerItems.get(id);
  if (!task) return records;
  const { done, skipped, repeatAfter, nextId } = task;
  if (done || skipped)
    return repeatAfter && !nextId ? addNext(records, task, repeatAfter, context) : records;
  return takeBackNext(records, task);
}
