import { deletedDocuments, expiredDeletions, keepDeleted } from '@/rules/deleted/deletions';
import * as returns from '@/rules/deleted/putBack';
import type { Deletion } from '@/rules/deleted/schema';
import { localUriOf } from '@/rules/documents/schema';
import type { CollectionName, RowOf } from '@/rules/records/collections';
import { type Change, type Records, tableOf } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { exclusively } from './backup/disk';
import { listDocumentFiles, removeStrayFiles } from './backup/documentFiles';
import { currentMoment } from './clock';
import { logError } from './errors/report';
import { commit, readRecords } from './records';
import { checkTheDate } from './wrongClock';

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
  const title = await readRecords((records) => {
    const row = tableOf(records, collection).get(key);
    return row && titleOf(row as RowOf<Name>, records);
  });
  if (title === undefined) return true;
  return commit(
    (records, context) =>
      keepDeleted(records, rule(records, context), { collection, key, title }, context),
    `${title} deleted`,
  );
}

export function putBack({ id, title }: Deletion): Promise<boolean> {
  return commit(
    (records, context) => returns.putBack(records, id, context),
    `${title} put back`,
  ).finally(checkTheDate);
}

/** The entries go before their files. A file that stays is removed at the next launch. */
export function deleteForGood(entries: readonly Deletion[]): Promise<boolean> {
  return exclusively(async () => {
    const held = new Set((await readRecords(deletedDocuments)).map(({ localUri }) => localUri));
    const saved = await commit((records) => ({
      ...records,
      deletions: records.deletions.removeRows(entries),
    }));
    if (saved && held.size > 0) {
      await listDocumentFiles()
        .then((names) => removeStrayFiles(names.filter((name) => held.has(localUriOf(name)))))
        .catch((error) => logError('tidying up', error));
    }
    return saved;
  });
}

export async function deleteExpired(): Promise<void> {
  const expired = await readRecords((records) => expiredDeletions(records, currentMoment()));
  if (expired.length > 0) await deleteForGood(expired);
}
