import { markOf } from '@/rules/agenda/marks';
import { urgencyOf } from '@/rules/agenda/urgency';
import { overdueUntil } from '@/rules/medicines/missedDose';
import type { Records } from '@/rules/records/records';
import { compareText, LAST_DAY } from '@/rules/time/days';
import { addMinutes, LAST_TIME, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { nextOpenSlots } from './history';
import { remindersSettledOn } from './missed';
import type { Reminder } from './schema';
import { slotsUpTo } from './slots';
import { reminderEntry } from './source';

export interface ReminderStatus {
  reminder: Reminder;
  status: 'overdue' | 'snoozed' | 'active' | 'paused' | 'finished';
  next?: LocalTime;
}

/** The soonest first, then those with no next time, newest first. */
function inListOrder(a: ReminderStatus, b: ReminderStatus): number {
  if (a.next && b.next) return compareText(a.next, b.next);
  if (a.next || b.next) return a.next ? -1 : 1;
  return compareText(b.reminder.at, a.reminder.at);
}

function ringsOnce({ recurrence, times, overrides }: Reminder): boolean {
  return !recurrence && !times && !overrides;
}

/** A reminder with no time to come is finished only once its last has been dealt with, or has left Today. */
function afterLastTime(records: Records, reminder: Reminder, now: Moment): ReminderStatus {
  const [slot] = ringsOnce(reminder) ? [reminder.at] : slotsUpTo(records, reminder, now.local, 1);
  const entry =
    slot && !markOf(records, reminder.id, slot) && reminderEntry(records, reminder, slot);
  if (!entry || (overdueUntil(records, reminder.id, entry.start) ?? LAST_TIME) <= now.local)
    return { reminder, status: 'finished' };
  const urgency = urgencyOf(entry, records.snoozes, now);
  return urgency?.is === 'snoozed'
    ? { reminder, status: 'snoozed', next: urgency.until }
    : { reminder, status: 'overdue' };
}

/** Every reminder with its next time. */
export function reminderOverview(records: Records, now: Moment): ReminderStatus[] {
  const from = addMinutes(now.local, 1);
  // These need no look through the marks of their month.
  const dealtWith = new Set(
    remindersSettledOn.batchesWhere(records, (day) => day !== LAST_DAY).flat(),
  );
  return records.reminders
    .all()
    .map((reminder): ReminderStatus => {
      const ranOut = ringsOnce(reminder) && reminder.at < from;
      const [next] = ranOut ? [] : nextOpenSlots(records, reminder, from, 1);
      if (!next && !reminder.active) return { reminder, status: 'paused' };
      if (next || reminder.asNeeded) return { reminder, next, status: 'active' };
      if (ranOut && dealtWith.has(reminder)) return { reminder, status: 'finished' };
      return afterLastTime(records, reminder, now);
    })
    .sort(inListOrder);
}
