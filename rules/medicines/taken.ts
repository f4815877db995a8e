import { DAY_MS } from '@/constants/durations';
import { marksByOwner, marksSince } from '@/rules/agenda/marks';
import { isReminderMark, type ReminderMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { addDays, later } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import type { Medicine } from './dose';

export function timeTaken({ slot, at, filledIn }: ReminderMark): LocalTime {
  return filledIn ? slot : at;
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
  const quantity = marksSince(marks, id, addDays(now.today, -2))
    .filter((mark) => isDone(mark) && toInstant(timeTaken(mark), now.zone) > now.instant - DAY_MS)
    .reduce((sum, mark) => sum + (mark.quantity ?? dose.quantity), 0);
  for (const batch of marks.batches().reverse()) {
    const taken = marksByOwner(batch).get(id)?.filter(isReminderMark).filter(isDone);
    if (taken?.length) return { lastTaken: taken.map(timeTaken).reduce(later), quantity };
  }
  return { quantity };
}
