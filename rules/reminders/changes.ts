import { forgetOwner, markOf } from '@/rules/agenda/marks';
import { slotKey } from '@/rules/agenda/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import { earlier, later } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { type ReminderDraft, toReminderDraft } from './draft';
import type { Reminder, ReminderSchedule } from './schema';
import { LAST_TIME, scheduleSlots, timesOf } from './slots';

type Timing = Pick<ReminderDraft, 'day' | 'times' | 'recurrence'>;

function scheduleOf({ day, times, recurrence }: Timing): ReminderSchedule {
  return {
    at: atClock(day, times.reduce(earlier)),
    recurrence,
    times: times.length > 1 ? times : undefined,
    since: undefined,
  };
}

/** A new repeat starts at its first time still to come, so it is never born overdue. */
export function firstSchedule(timing: Timing, now: Moment): ReminderSchedule {
  const schedule = scheduleOf(timing);
  if (!schedule.recurrence) return schedule;
  if (timing.day < now.today) return { ...schedule, since: now.local };
  const uncounted = { ...schedule, recurrence: { ...schedule.recurrence, count: undefined } };
  const [at] = scheduleSlots(uncounted, now.local, LAST_TIME, 1);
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

/** The reminder's past with its current schedule ended, leaving out schedules that never rang. */
function pastUntil(reminder: Reminder, endedAt: LocalTime): Reminder['pastSchedules'] {
  const { at, recurrence, times, since, active, pastSchedules } = reminder;
  const ended = { at, recurrence, times, since, endedAt };
  const rang = active && scheduleSlots(ended, at, LAST_TIME, 1).length > 0;
  return rang ? [...(pastSchedules ?? []), ended] : pastSchedules;
}

/** Pairs each old time of day with what it became: itself, or the new time in its place. */
function pairTimes(before: string[], after: string[]): Map<string, string> {
  const pairs = new Map(before.filter((time) => after.includes(time)).map((time) => [time, time]));
  const added = after.filter((time) => !pairs.has(time));
  before
    .filter((time) => !pairs.has(time))
    .slice(0, added.length)
    .forEach((time, i) => pairs.set(time, added[i]!));
  return pairs;
}

/**
 * A new schedule applies from today. What was recorded today follows its time, so a dose taken
 * at 08:00 does not come up again when the reminder moves to 09:00.
 */
function reschedule(records: Records, old: Reminder, draft: ReminderDraft, now: Moment): Records {
  const dayStart = atClock(now.today, START_OF_DAY);
  const pairs = pairTimes(timesOf(old), draft.times);
  const moves = scheduleSlots(old, dayStart, atClock(now.today, END_OF_DAY)).flatMap((from) => {
    const time = pairs.get(clockOf(from));
    return time
      ? [{ from, to: atClock(now.today, time), mark: markOf(records, old.id, from) }]
      : [];
  });
  const schedule = scheduleOf(draft);
  // A course that began in the afternoon keeps its count when only its times change.
  const firstTime = old.recurrence && draft.day === dayOf(old.at) && pairs.get(clockOf(old.at));
  if (firstTime && draft.day < now.today) schedule.at = atClock(draft.day, firstTime);
  let { occurrenceMarks } = records;
  let { pastSchedules } = old;
  if (old.recurrence || draft.recurrence) {
    schedule.since = old.active ? moves.map(({ to }) => to).reduce(earlier, now.local) : now.local;
    if (draft.day === now.today)
      schedule.at = firstSchedule(draft, { ...now, local: schedule.since }).at;
    pastSchedules = pastUntil(old, dayStart);
    occurrenceMarks = occurrenceMarks
      .remove(moves.map(({ from }) => slotKey(from, old.id)))
      .put(moves.flatMap(({ to, mark }) => (mark ? [{ ...mark, slot: to }] : [])));
  }
  const reminder = { ...old, ...detailsOf(draft), ...schedule, pastSchedules };
  const stillRings = (slot: LocalTime): boolean =>
    (slot < dayStart && old.recurrence !== null) || scheduleSlots(reminder, slot, slot).length > 0;
  return {
    ...records,
    occurrenceMarks,
    reminders: records.reminders.put([reminder]),
    snoozes: records.snoozes.removeWhere(({ id, slot }) => id === old.id && !stillRings(slot)),
  };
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

export function editReminder(
  records: Records,
  id: string,
  draft: ReminderDraft,
  context: ChangeContext,
): Records {
  const old = records.reminders.get(id);
  if (!old) return addReminder(records, draft, context);
  if (timingText(draft) !== timingText(toReminderDraft(old)))
    return reschedule(records, old, draft, context.now);
  return { ...records, reminders: records.reminders.put([{ ...old, ...detailsOf(draft) }]) };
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
    ...records,
    reminders: records.reminders.put([reminder]),
    snoozes: records.snoozes.removeWhere((snooze) => snooze.id === id),
  };
}

export function deleteReminder(records: Records, id: string): Records {
  return forgetOwner({ ...records, reminders: records.reminders.remove([id]) }, id);
}
