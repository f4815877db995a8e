import type { Records } from '@/rules/records/records';
import { compareText } from '@/rules/time/days';
import { addMinutes, type LocalTime } from '@/rules/time/localTime';
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';

export interface ReminderStanding {
  reminder: Reminder;
  status: 'active' | 'paused' | 'finished';
  next?: LocalTime;
}

/** Every reminder with its next time: the soonest first, then those with none, newest first. */
export function reminderOverview(records: Records, now: LocalTime): ReminderStanding[] {
  const from = addMinutes(now, 1);
  return records.reminders
    .all()
    .map((reminder): ReminderStanding => {
      const ranOut = !reminder.recurrence && !reminder.times && reminder.at < from;
      const [next] = ranOut ? [] : nextOpenSlots(records, reminder, from, 1);
      return { reminder, next, status: next ? 'active' : reminder.active ? 'finished' : 'paused' };
    })
    .sort(
      (a, b) =>
        Number(!a.next) - Number(!b.next) ||
        compareText(a.next ?? b.reminder.at, b.next ?? a.reminder.at),
    );
}
