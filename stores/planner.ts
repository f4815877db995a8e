import * as changes from '@/rules/planner/changes';
import type { ItemDraft } from '@/rules/planner/draft';
import * as drag from '@/rules/planner/drag';
import type { LocalTime } from '@/rules/time/localTime';
import { type Attached, commitAttaching } from './attachments';
import { deleteRecord } from './deleted';
import { commit } from './records';

export function addItem(
  draft: ItemDraft,
  undoText?: string,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching(
    { kind: 'plannerItems' },
    attached,
    (records, context) => changes.addItem(records, draft, context),
    undoText,
  );
}

export function editItem(
  target: changes.ItemTarget,
  draft: ItemDraft,
  undoText?: string,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching(
    { kind: 'plannerItems', id: target.id },
    attached,
    (records, context) => changes.editItem(records, target, draft, context),
    undoText,
  );
}

export function deleteItem(target: changes.ItemTarget): Promise<boolean> {
  return deleteRecord(
    'plannerItems',
    target.id,
    ({ title }) => title,
    (records, context) => changes.deleteItem(records, target, context),
  );
}

export function moveReminder(id: string, at: LocalTime, undoText: string): Promise<boolean> {
  return commit((records, context) => drag.moveReminder(records, id, at, context), undoText);
}
