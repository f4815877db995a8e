import { DAY_MS } from '@/constants/durations';
import type { StoredDocument } from '@/rules/documents/schema';
import { groupBy } from '@/rules/groupBy';
import type { CollectionName } from '@/rules/records/collections';
import type { ChangeContext, Records } from '@/rules/records/records';
import { referencesOf } from '@/rules/records/references';
import { changedFields, type RowChange, rowChanges } from '@/rules/records/undo';
import { logClock, trustedNow } from '@/rules/time/clockLog';
import { compareText, daysBetween } from '@/rules/time/days';
import { dayOfTimestamp, type Moment, momentAt, timestampOf } from '@/rules/time/moment';
import { deletedImportsIn, joinedHabitsIn } from './imported';
import type { Deletion } from './schema';

export const DAYS_KEPT = 30;

/** The reference that a row lost, if that is all that happened to it. */
function lostLink({ name, was, became }: RowChange): { field: string; id: string } | undefined {
  if (!was || !became) return undefined;
  const [only, ...others] = changedFields(was, became);
  return others.length > 0
    ? undefined
    : referencesOf(name, was).find(({ field }) => field === only);
}

/** A category can have thousands of expenses, so a row that only lost a link is kept by its key. */
export function takenBetween(before: Records, after: Records): Pick<Deletion, 'changes' | 'links'> {
  const all = rowChanges(before, after).map((change) => ({ change, link: lostLink(change) }));
  const unlinked = all.flatMap(({ change, link }) => (link ? { ...change, ...link } : []));
  const byLink = groupBy(unlinked, ({ name, field, id }) => `${name}|${field}|${id}`);
  return {
    changes: all.flatMap(({ change, link }) => (link ? [] : change)),
    links: [...byLink.values()].map((rows) => {
      const { name, field, id } = rows[0]!;
      return { name, field, id, keys: rows.map(({ key }) => key) };
    }),
  };
}

/** Adds to `after` an entry that holds whatever deleting this record took from `before`. */
export function keepDeleted(
  before: Records,
  after: Records,
  record: { collection: CollectionName; key: string; title: string },
  { now, newId }: ChangeContext,
): Records {
  const taken = takenBetween(before, after);
  if (taken.changes.length === 0) return after;
  const deletedAt = timestampOf(trustedNow(before.device.clock, now));
  const imported = deletedImportsIn(
    taken.changes.filter(({ name }) => name === record.collection),
  ).concat(joinedHabitsIn(taken.changes));
  // Among the changes, so that putting the record back takes them away again.
  for (const became of imported)
    taken.changes.push({ name: 'deletedImports', key: became.id, became });
  const deletion = { id: newId(), deletedAt, ...record, ...taken };
  return {
    ...after,
    deletedImports: after.deletedImports.put(imported),
    deletions: after.deletions.add([deletion]),
  };
}

export function newestDeletions({ deletions }: Records): Deletion[] {
  return [...deletions.all()].sort((a, b) => compareText(b.deletedAt, a.deletedAt));
}

/** 0 on its last day. */
export function daysLeft({ deletedAt }: Deletion, now: Moment): number {
  return DAYS_KEPT - daysBetween(dayOfTimestamp(deletedAt, now), now.today);
}

/** A clock that has just leapt ahead may be wrong, so until a day later the last visit decides. */
export function expiredDeletions({ deletions, device }: Records, now: Moment): Deletion[] {
  const leap = logClock(device.clock, now).gaps.find(({ to }) => now.instant - to < DAY_MS);
  const believed = leap ? momentAt(leap.from, now.zone, now.dayEnd) : now;
  return deletions.filter((deletion) => daysLeft(deletion, believed) < 0);
}

/** Their files live as long as their entries do. */
export function deletedDocuments({ deletions }: Records): StoredDocument[] {
  return deletions
    .all()
    .flatMap(({ changes }) => changes.filter(({ name, was }) => name === 'documents' && was))
    .map(({ was }) => was as StoredDocument);
}
