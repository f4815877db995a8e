import type { Records } from '@/rules/records/records';
import { compareText } from '@/rules/time/days';
import { addMinutes, type LocalTime } from '@/rules/time/localTime';
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';

export interface ReminderStatus {
  reminder: Reminder;
  status: 'active' | 'paused' | 'finished';
  next?: LocalTime;
}

/** The soonest first, then those with no next time, newest first. */
function inListOrder(a: ReminderStatus, b: ReminderStatus): number {
  if (a.next && b.next) return compareText(a.next, b.next);
  if (a.next || b.next) return a.next ? -1 : 1;
  return compareText(b.reminder.at, a.reminder.at);
}

/** Every reminder with its next time. */
export function reminderOverview(records: Records, now: LocalTime): ReminderStatus[] {
  const from = addMinutes(now, 1);
  return records.reminders
    .all()
    .map((reminder): ReminderStatus => {
      const ranOut =
        !reminder.recurrence && !reminder.times && !reminder.overrides && reminder.at < from;
      const [next] = ranOut ? [] : nextOpenSlots(records, reminder, from, 1);
      const status = next || reminder.asNeeded ? 'active' : 'finished';
      return { reminder, next, status: reminder.active || next ? status : 'paused' };
    })
    .sort(inListOrder);
}
