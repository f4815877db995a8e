import type { StoredDocument } from '@/rules/documents/schema';
import { groupBy } from '@/rules/groupBy';
import type { CollectionName } from '@/rules/records/collections';
import type { ChangeContext, Records } from '@/rules/records/records';
import { referencesOf } from '@/rules/records/references';
import { changedFields, type RowChange, rowChanges } from '@/rules/records/undo';
import { trustedNow } from '@/rules/time/clockLog';
import { timestampOf } from '@/rules/time/moment';
import type { Deletion } from './schema';

/** The reference that a row lost, if that is all that happened to it. */
function lostLink({ name, was, became }: RowChange): { field: string; id: string } | undefined {
  if (!was || !became) return undefined;
  const [only, ...others] = changedFields(was, became);
  return others.length > 0
    ? undefined
    : referencesOf(name, was).find(({ field }) => field === only);
}

/** Adds to `after` an entry that holds whatever deleting this record took from `before`. */
export function keepDeleted(
  before: Records,
  after: Records,
  record: { collection: CollectionName; key: string; title: string },
  { now, newId }: ChangeContext,
): Records {
  const all = rowChanges(before, after).map((change) => ({ change, link: lostLink(change) }));
  if (all.length === 0) return after;
  const unlinked = all.flatMap(({ change, link }) => (link ? { ...change, ...link } : []));
  const byLink = groupBy(unlinked, ({ name, field, id }) => `${name}|${field}|${id}`);
  const deletion: Deletion = {
    id: newId(),
    deletedAt: timestampOf(trustedNow(before.device.clock, now)),
    ...record,
    changes: all.flatMap(({ change, link }) => (link ? [] : change)),
    links: [...byLink.values()].map((rows) => {
      const { name, field, id } = rows[0]!;
      return { name, field, id, keys: rows.map(({ key }) => key) };
    }),
  };
  return { ...after, deletions: after.deletions.add([deletion]) };
}

/** Their files live as long as their entries do. */
export function deletedDocuments({ deletions }: Records): StoredDocument[] {
  return deletions
    .all()
    .flatMap(({ changes }) => changes.filter(({ name, was }) => name === 'documents' && was))
    .map(({ was }) => was as StoredDocument);
}
