import { forgetOwner, withoutSnoozes } from '@/rules/agenda/marks';
import type { ChangeContext, Records } from '@/rules/records/records';
import { later } from '@/rules/time/days';
import { addMinutes } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { type ReminderDraft, toReminderDraft } from './draft';
import {
  pastUntil,
  reschedule,
  scheduleOf,
  type Timing,
  uncounted,
  withCountCarried,
} from './reschedule';
import type { Reminder, ReminderSchedule } from './schema';
import { LAST_TIME, scheduleSlots } from './slots';

/** A new repeat starts at its first time still to come, so it is never born overdue. */
function firstSchedule(timing: Timing, now: Moment): ReminderSchedule {
  const schedule = scheduleOf(timing);
  if (!schedule.recurrence) return schedule;
  if (timing.day < now.today) {
    const { count } = schedule.recurrence;
    const counted = count && scheduleSlots(schedule, schedule.at, addMinutes(now.local, -1)).length;
    return { ...schedule, since: now.local, counted };
  }
  const [at] = scheduleSlots(uncounted(schedule), now.local, LAST_TIME, 1);
  return at ? { ...schedule, at } : { ...schedule, since: now.local };
}

function detailsOf({
  day,
  times,
  recurrence,
  ...details
}: ReminderDraft): Omit<ReminderDraft, keyof Timing> {
  return details;
}

export function addReminder(
  records: Records,
  draft: ReminderDraft,
  { now, newId }: ChangeContext,
): Records {
  const reminder: Reminder = {
    id: newId(),
    ...detailsOf(draft),
    ...firstSchedule(draft, now),
    active: true,
    notificationIds: [],
    lastFiredAt: null,
  };
  return { ...records, reminders: records.reminders.add([reminder]) };
}

function timingText({ day, times, recurrence }: Timing): string {
  return JSON.stringify([
    day,
    times,
    recurrence &&
      Object.entries(recurrence)
        .filter(([, value]) => value !== undefined)
        .sort(),
  ]);
}

function retime(records: Records, reminder: Reminder, timing: Timing, now: Moment): Records {
  return timingText(timing) === timingText(toReminderDraft(reminder))
    ? { ...records, reminders: records.reminders.put([reminder]) }
    : reschedule(records, reminder, timing, now);
}

/** The schedule that saving would give, for a form to show beforehand. */
export function scheduleIfSaved(
  records: Records,
  timing: Timing,
  now: Moment,
  id = '',
): ReminderSchedule {
  const old = records.reminders.get(id);
  return old ? retime(records, old, timing, now).reminders.get(id)! : firstSchedule(timing, now);
}

export function editReminder(
  records: Records,
  id: string,
  draft: ReminderDraft,
  context: ChangeContext,
): Records {
  const old = records.reminders.get(id);
  if (!old) return addReminder(records, draft, context);
  return retime(records, { ...old, ...detailsOf(draft) }, draft, context.now);
}

/** The paused stretch holds no occurrences, so it never reads as missed. */
export function setReminderActive(
  records: Records,
  id: string,
  active: boolean,
  now: Moment,
): Records {
  const old = records.reminders.get(id);
  if (!old || old.active === active) return records;
  const reminder = { ...old, active };
  if (old.recurrence && active)
    reminder.since = later(now.local, old.pastSchedules?.at(-1)?.endedAt ?? now.local);
  if (old.recurrence && !active) reminder.pastSchedules = pastUntil(old, addMinutes(now.local, 1));
  return {
    ...withoutSnoozes(records, id),
    reminders: records.reminders.put([withCountCarried(records, reminder, old)]),
  };
}

export function deleteReminder(records: Records, id: string): Records {
  return forgetOwner({ ...records, reminders: records.reminders.remove([id]) }, id);
}
