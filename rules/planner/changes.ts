import type { ChangeContext, Records } from '@/rules/records/records';
import { type ItemDraft, itemFieldsOf } from './draft';
import { newItem } from './newItem';

export function addItem(records: Records, draft: ItemDraft, context: ChangeContext): Records {
  const item = newItem(itemFieldsOf(draft), context);
  return { ...records, plannerItems: records.plannerItems.add([item]) };
}
