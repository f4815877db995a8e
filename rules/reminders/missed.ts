import type { AgendaEntry } from '@/rules/agenda/entry';
import { marksByOwner } from '@/rules/agenda/marks';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import { memoize } from '@/rules/memoize';
import { STANDING_PART } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { addDays, type Day, earlier, later } from '@/rules/time/days';
import {
  atClock,
  clockOf,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  nextFullHour,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { Reminder } from './schema';
import { LAST_TIME, slotsBetween, slotsUpTo, timesOf } from './slots';
import { reminderEntry } from './source';

/** When the last of a month's one-offs was dealt with. A month settled before today needs no look. */
const settledAt = memoize((oneOffs: readonly Reminder[]) =>
  memoize((marks: readonly OccurrenceMark[]): LocalTime =>
    oneOffs
      .flatMap((reminder) => {
        const own = marksByOwner(marks).get(reminder.id);
        return timesOf(reminder).map(
          (time) =>
            own?.find(({ slot }) => slot === atClock(dayOf(reminder.at), time))?.at ?? LAST_TIME,
        );
      })
      .reduce(later),
  ),
);

/** One of the times on the last day before today that it rang: an open one, or one settled today. */
function missedEntry(records: Records, reminder: Reminder, today: Day): AgendaEntry | undefined {
  const yesterday = addDays(today, -1);
  const [last] = slotsUpTo(reminder, atClock(yesterday, END_OF_DAY), 1);
  // A time from before a pause or an edit is worth catching up on only if it was yesterday's.
  if (!last || (last < (reminder.since ?? '') && last < yesterday)) return undefined;
  const entries = slotsBetween(reminder, atClock(dayOf(last), START_OF_DAY), last).map((slot) =>
    reminderEntry(records, reminder, slot),
  );
  return (
    entries.findLast(({ state }) => state === 'open') ??
    entries.find(({ recordedAt = '' }) => recordedAt >= today)
  );
}

/** One row for a reminder at most, however long it was ignored. */
export function missedReminders(records: Records, { today }: Moment): AgendaEntry[] {
  return [...records.reminders.parts]
    .filter(
      ([part, reminders]) =>
        part === STANDING_PART ||
        (part < today && settledAt(reminders)(records.occurrenceMarks.part(part)) >= today),
    )
    .flatMap(([, reminders]) => reminders)
    .flatMap((reminder) => (reminder.active && missedEntry(records, reminder, today)) || []);
}

/** Keeps the time of day if that is still to come; otherwise it rings at the next full hour. */
export function moveReminderToToday(records: Records, id: string, now: Moment): Records {
  const reminder = records.reminders.get(id);
  if (!reminder || reminder.recurrence) return records;
  const sameTime = atClock(now.today, clockOf(reminder.at));
  const at =
    sameTime > now.local
      ? sameTime
      : earlier(nextFullHour(now.local), atClock(now.today, END_OF_DAY));
  return { ...records, reminders: records.reminders.put([{ ...reminder, at, times: undefined }]) };
}
