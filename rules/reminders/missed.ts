import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Records } from '@/rules/records/records';
import { addDays, earlier } from '@/rules/time/days';
import { atClock, clockOf, END_OF_DAY, nextFullHour } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { slotsUpTo } from './slots';
import { reminderEntry } from './source';

/** Each reminder's last time before today, unless it was dealt with by then: one row at most. */
export function missedReminders(records: Records, now: Moment): AgendaEntry[] {
  const lastNight = atClock(addDays(now.today, -1), END_OF_DAY);
  return records.reminders
    .all()
    .filter((reminder) => reminder.active && reminder.at <= lastNight)
    .flatMap((reminder) =>
      slotsUpTo(reminder, lastNight, 1).map((slot) => reminderEntry(records, reminder, slot)),
    )
    .filter(({ recordedAt }) => recordedAt === undefined || recordedAt > lastNight);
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
