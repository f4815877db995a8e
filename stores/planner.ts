import { addItem, deleteItem, editItem, type ItemTarget, planTask } from '@/rules/planner/changes';
import type { ItemDraft } from '@/rules/planner/draft';
import { dropReminder } from '@/rules/planner/drag';
import type { Day } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import { commit } from './records';

export function createItem(draft: ItemDraft, undoText?: string): Promise<boolean> {
  return commit((records, context) => addItem(records, draft, context), undoText);
}

export function saveItem(
  target: ItemTarget,
  draft: ItemDraft,
  undoText?: string,
): Promise<boolean> {
  return commit((records, context) => editItem(records, target, draft, context), undoText);
}

export function removeItem(target: ItemTarget, undoText: string): Promise<boolean> {
  return commit((records, context) => deleteItem(records, target, context), undoText);
}

export function planUndatedTask(id: string, day: Day, undoText: string): Promise<boolean> {
  return commit((records, context) => planTask(records, id, day, context), undoText);
}

export function moveReminder(id: string, at: LocalTime, undoText: string): Promise<boolean> {
  return commit((records, context) => dropReminder(records, id, at, context), undoText);
}
