import { keepDeleted } from '@/rules/deleted/deletions';
import type { CollectionName, RowOf } from '@/rules/records/collections';
import { type Change, type Records, tableOf } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { commit, currentRecords } from './records';

/**
 * Every deletion that the user asks for. All that it takes goes to Recently deleted, and a toast
 * names it and offers Undo. `rule` is for a deletion that does more than `deleteRecords` does.
 */
export async function deleteRecord<Name extends CollectionName>(
  collection: Name,
  key: string,
  titleOf: (row: RowOf<Name>, records: Records) => string,
  rule: Change = (records) => deleteRecords(records, collection, [key]),
): Promise<boolean> {
  const row = tableOf(currentRecords(), collection).get(key);
  if (!row) return true;
  const title = titleOf(row as RowOf<Name>, currentRecords());
  return commit(
    (records, context) =>
      keepDeleted(records, rule(records, context), { collection, key, title }, context),
    `${title} deleted`,
  );
}
