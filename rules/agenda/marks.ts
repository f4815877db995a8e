import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Moment } from '@/rules/time/moment';
import {
  type Occurrence,
  occurrenceKey,
  type OccurrenceMark,
  type OccurrenceState,
  slotKey,
} from './schema';

export const marksByOwner = memoize((marks: readonly OccurrenceMark[]) =>
  groupBy(marks, (mark) => mark.ownerId),
);

export function markOf(
  records: Records,
  ownerId: string,
  slot: string,
): OccurrenceMark | undefined {
  return records.occurrenceMarks.get(slotKey(slot, ownerId));
}

export function setMark(
  records: Records,
  { id, slot }: Occurrence,
  state: OccurrenceState,
  now: Moment,
): Records {
  if ((markOf(records, id, slot)?.state ?? 'open') === state) return records;
  const occurrenceMarks =
    state === 'open'
      ? records.occurrenceMarks.remove([slotKey(slot, id)])
      : records.occurrenceMarks.put([{ ownerId: id, slot, state, at: now.local }]);
  return { ...records, occurrenceMarks };
}

export function withoutSnoozes(records: Records, ownerId: string): Records {
  return { ...records, snoozes: records.snoozes.removeWhere(({ id }) => id === ownerId) };
}

/** An occurrence that a change has dealt with no longer needs its snooze. */
export function unsnoozedIfChanged(
  before: Records,
  after: Records,
  occurrence: Occurrence,
): Records {
  return after === before
    ? before
    : { ...after, snoozes: after.snoozes.remove([occurrenceKey(occurrence)]) };
}

/** Removes the marks and snoozes of a deleted record. */
export function forgetOwner(records: Records, id: string): Records {
  return {
    ...withoutSnoozes(records, id),
    occurrenceMarks: records.occurrenceMarks.removeWhere((mark) => mark.ownerId === id),
  };
}
