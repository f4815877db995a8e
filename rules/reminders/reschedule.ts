import { markOf } from '@/rules/agenda/marks';
import { slotKey } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { earlier } from '@/rules/time/days';
import {
  atClock,
  type Clock,
  clockToMinutes,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { ReminderDraft } from './draft';
import { reminderHistory } from './history';
import type { Reminder, ReminderSchedule } from './schema';
import { LAST_TIME, scheduleSlots, slotsBetween, timesOf } from './slots';

export type Timing = Pick<ReminderDraft, 'day' | 'times' | 'recurrence'>;

export function scheduleOf({ day, times, recurrence }: Timing): ReminderSchedule {
  return {
    at: atClock(day, times.reduce(earlier)),
    recurrence,
    times: times.length > 1 ? times : undefined,
    since: undefined,
    counted: undefined,
  };
}

export function uncounted({ recurrence, ...schedule }: ReminderSchedule): ReminderSchedule {
  return { ...schedule, recurrence: recurrence && { ...recurrence, count: undefined } };
}

/** The reminder's schedules cut off at `end`, leaving out those that never rang. */
export function pastUntil(reminder: Reminder, end: LocalTime): Reminder['pastSchedules'] {
  const { at, recurrence, times, since, active, pastSchedules = [] } = reminder;
  const past = pastSchedules
    .concat(active ? { at, recurrence, times, since, endedAt: end } : [])
    .map((schedule) => ({ ...schedule, endedAt: earlier(schedule.endedAt, end) }))
    .filter((schedule) => scheduleSlots(schedule, schedule.at, LAST_TIME, 1).length > 0);
  return past.length > 0 ? past : undefined;
}

/** Carries a course's count over an edit or a pause, so that it rings as often as it says. */
export function withCountCarried(records: Records, reminder: Reminder, old: Reminder): Reminder {
  const count = reminder.recurrence?.count;
  if (!count) return reminder;
  const start = dayOf(reminder.at);
  const [origin = old] = old.pastSchedules ?? [];
  const beforeItWasAdded = dayOf(origin.at) === start ? (origin.counted ?? 0) : 0;
  const rung = (reminder.pastSchedules ?? []).flatMap((schedule) =>
    scheduleSlots(schedule, atClock(start, START_OF_DAY), LAST_TIME, count),
  );
  const endless = { ...reminder, ...uncounted(reminder) };
  const recordedAtDroppedTimes = reminderHistory(
    records,
    endless,
    start,
    reminder.since ?? reminder.at,
  ).filter(({ slot }) => slotsBetween(endless, slot, slot).length === 0);
  return { ...reminder, counted: beforeItWasAdded + rung.length + recordedAtDroppedTimes.length };
}

/** What each old time of day became: in order if as many were added as taken off, else the nearest. */
function pairTimes(before: Clock[], after: Clock[]): Map<Clock, Clock> {
  const pairs = new Map(before.filter((time) => after.includes(time)).map((time) => [time, time]));
  const removed = before.filter((time) => !pairs.has(time));
  const added = after.filter((time) => !pairs.has(time));
  const candidates = removed.flatMap((from, i) =>
    added.map((to, j) => ({
      from,
      to,
      distance: Math.abs(
        removed.length === added.length ? i - j : clockToMinutes(from) - clockToMinutes(to),
      ),
    })),
  );
  const free = new Set(added);
  for (const { from, to } of candidates.sort((a, b) => a.distance - b.distance)) {
    if (!pairs.has(from) && free.delete(to)) pairs.set(from, to);
  }
  return pairs;
}

/**
 * A repeat's new schedule applies from today. What was recorded today follows its time, so a dose
 * taken at 08:00 does not come up again when the reminder moves to 09:00.
 */
function rescheduleRepeat(records: Records, old: Reminder, timing: Timing, now: Moment): Records {
  const [dayStart, dayEnd] = [atClock(now.today, START_OF_DAY), atClock(now.today, END_OF_DAY)];
  const pairs = pairTimes(timesOf(old), timing.times);
  const schedule = scheduleOf(timing);

  const [wasDue, isDue] = [
    slotsBetween(old, dayStart, dayEnd),
    scheduleSlots(uncounted(schedule), dayStart, dayEnd),
  ];
  const moves = [...pairs]
    .map(([from, to]) => ({ from: atClock(now.today, from), to: atClock(now.today, to) }))
    .map((move) => ({ ...move, mark: markOf(records, old.id, move.from) }))
    .filter(({ from, to, mark }) => isDue.includes(to) && (mark || wasDue.includes(from)));
  schedule.since = moves.map(({ to }) => to).reduce(earlier, now.local);
  const next = {
    ...records,
    occurrenceMarks: records.occurrenceMarks
      .remove(moves.map(({ from }) => slotKey(from, old.id)))
      .put(moves.flatMap(({ to, mark }) => (mark ? [{ ...mark, slot: to }] : []))),
  };
  const reminder = { ...old, ...schedule, pastSchedules: pastUntil(old, dayStart) };
  return { ...next, reminders: next.reminders.put([withCountCarried(next, reminder, old)]) };
}

/** Gives a reminder new times, and drops the snoozes of times that it no longer has. */
export function reschedule(records: Records, old: Reminder, timing: Timing, now: Moment): Records {
  const next =
    old.recurrence || timing.recurrence
      ? rescheduleRepeat(records, old, timing, now)
      : { ...records, reminders: records.reminders.put([{ ...old, ...scheduleOf(timing) }]) };
  const reminder = next.reminders.get(old.id)!;
  const snoozes = next.snoozes.removeWhere(
    ({ id, slot }) => id === old.id && slotsBetween(reminder, slot, slot).length === 0,
  );
  return { ...next, snoozes };
}
