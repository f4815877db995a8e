import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import { hashOf } from '@/rules/records/layouts';
import type { Records } from '@/rules/records/records';
import { Summary } from '@/rules/records/summary';
import { type Day, LAST_DAY, monthOf } from '@/rules/time/days';
import { atClock, END_OF_DAY, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import {
  isReminderMark,
  type Occurrence,
  type OccurrenceMark,
  type OccurrenceState,
  type ReminderMark,
  slotKey,
} from './schema';

export const marksByOwner = memoize((marks: readonly OccurrenceMark[]) =>
  groupBy(marks, (mark) => mark.ownerId),
);

export function quantityOf(marks: OccurrenceMark[]): number {
  return marks.reduce((sum, { quantity = 0 }) => sum + quantity, 0);
}

/** Whose marks a month may hold, and how much of each medicine was taken in it. */
export const marksSummary = new Summary('occurrenceMarks', (marks) => {
  const owners = [...marksByOwner(marks)];
  return {
    owners: owners.map(([id]) => hashOf(id)),
    taken: owners
      .map(([id, own]) => [id, quantityOf(own)] as const)
      .filter(([, quantity]) => quantity > 0),
  };
});

/** A reminder's marks from a day on, and up to another if that is given. */
export function marksSince(
  marks: Records['occurrenceMarks'],
  ownerId: string,
  from: Day,
  to = LAST_DAY,
): ReminderMark[] {
  const [first, last] = [atClock(from, START_OF_DAY), atClock(to, END_OF_DAY)];
  const [firstMonth, lastMonth, owner] = [monthOf(from), monthOf(to), hashOf(ownerId)];
  const mayHoldSome = (month: string): boolean =>
    month >= firstMonth &&
    month <= lastMonth &&
    marksSummary.of({ occurrenceMarks: marks }, month).owners.includes(owner);
  return marks
    .batches(mayHoldSome)
    .flatMap((batch) => marksByOwner(batch).get(ownerId) ?? [])
    .filter(isReminderMark)
    .filter(({ slot }) => slot >= first && slot <= last);
}

export function markOf(
  records: Pick<Records, 'occurrenceMarks'>,
  ownerId: string,
  slot: Day | LocalTime,
): OccurrenceMark | undefined {
  return records.occurrenceMarks.get(slotKey(slot, ownerId));
}

export function setMark(
  records: Records,
  { id, slot }: Occurrence,
  state: OccurrenceState,
  now: Moment,
  dose?: Pick<OccurrenceMark, 'quantity' | 'filledIn'>,
): Records {
  if ((markOf(records, id, slot)?.state ?? 'open') === state) return records;
  const occurrenceMarks =
    state === 'open'
      ? records.occurrenceMarks.remove([slotKey(slot, id)])
      : records.occurrenceMarks.put([{ ownerId: id, slot, state, at: now.local, ...dose }]);
  return { ...records, occurrenceMarks };
}

export function replaceMarks(
  records: Records,
  old: OccurrenceMark[],
  next: OccurrenceMark[],
): Records {
  return { ...records, occurrenceMarks: records.occurrenceMarks.removeRows(old).put(next) };
}

/** For a change of time. A snooze of what is done or paused is only silent, so that it can return. */
export function withoutSnoozes(
  records: Records,
  source: Occurrence['source'],
  id: string,
): Records {
  const snoozes = records.snoozes.removeWhere((each) => each.source === source && each.id === id);
  return { ...records, snoozes };
}
