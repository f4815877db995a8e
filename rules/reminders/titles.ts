import { marksSince } from '@/rules/agenda/marks';
import type { Records } from '@/rules/records/records';
import { trustedNow } from '@/rules/time/clockLog';
import { addDays, later } from '@/rules/time/days';
import { atClock, END_OF_DAY, LAST_TIME, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';

/** What the reminder was called when it was due at `slot`. */
export function titleAt({ title, pastTitles }: Reminder, slot: LocalTime): string {
  return pastTitles?.find(({ lastSlot }) => slot <= lastSlot)?.title ?? title;
}

/** A change "from now on" leaves alone earlier days, and what has been recorded so far today. */
export function lastSettledSlot(records: Records, reminder: Reminder, clock: Moment): LocalTime {
  const { local, calendarDay: today } = trustedNow(records.device.clock, clock);
  const [nextOpen = LAST_TIME] = nextOpenSlots(records, reminder, local, 1);
  return marksSince(records.occurrenceMarks, reminder.id, today, today)
    .map(({ slot }) => slot)
    .filter((slot) => slot < nextOpen)
    .reduce(later, atClock(addDays(today, -1), END_OF_DAY));
}

export function keepPastTitle(records: Records, id: string, title: string, now: Moment): Records {
  const reminder = records.reminders.get(id);
  if (!reminder) return records;
  const lastSlot = lastSettledSlot(records, reminder, now);
  const pastTitles = [...(reminder.pastTitles ?? []), { title, lastSlot }];
  return { ...records, reminders: records.reminders.put([{ ...reminder, pastTitles }]) };
}
