import { addItem } from '@/rules/planner/changes';
import type { ItemDraft } from '@/rules/planner/draft';
import { commit } from './records';

export function createItem(draft: ItemDraft, undoText?: string): Promise<boolean> {
  return commit((records, context) => addItem(records, draft, context), undoText);
}
