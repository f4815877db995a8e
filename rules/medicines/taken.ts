import { DAY_MS } from '@/constants/durations';
import { marksByOwner, marksSince } from '@/rules/agenda/marks';
import { isReminderMark, type ReminderMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { lapsesAt } from '@/rules/reminders/missed';
import { addDays, later } from '@/rules/time/days';
import { dayOf, LAST_TIME, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import type { Medicine } from './dose';

/** A tick on a later day, from halfway to the next dose, fills in a dose that was taken at its time. */
export function isFilledIn(records: Records, id: string, slot: LocalTime, at: LocalTime): boolean {
  return dayOf(at) > dayOf(slot) && at >= (lapsesAt(records, id, slot) ?? LAST_TIME);
}

export function timeTaken(
  records: Records,
  { ownerId, slot, at, corrected }: ReminderMark,
): LocalTime {
  return !corrected && isFilledIn(records, ownerId, slot, at) ? slot : at;
}

function isDone({ state }: ReminderMark): boolean {
  return state === 'done';
}

/** When it was last taken, and how much of it in the past 24 hours. */
export function recentUse(
  records: Records,
  { id, dose }: Medicine,
  now: Moment,
): { lastTaken?: LocalTime; quantity: number } {
  const marks = records.occurrenceMarks;
  const timeOf = (mark: ReminderMark): LocalTime => timeTaken(records, mark);
  const quantity = marksSince(marks, id, addDays(now.today, -2))
    .filter((mark) => isDone(mark) && toInstant(timeOf(mark), now.zone) > now.instant - DAY_MS)
    .reduce((sum, mark) => sum + (mark.quantity ?? dose.quantity), 0);
  for (const batch of marks.batches().reverse()) {
    const taken = marksByOwner(batch).get(id)?.filter(isReminderMark).filter(isDone);
    if (taken?.length) return { lastTaken: taken.map(timeOf).reduce(later), quantity };
  }
  return { quantity };
}
