import { memoize } from '@/rules/memoize';
import {
  nextOccurrences,
  occurrencesBetween,
  previousOccurrences,
} from '@/rules/recurrence/expand';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import { addDays, type Day, earlier, LAST_DAY, later } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  END_OF_DAY,
  type LocalTime,
} from '@/rules/time/localTime';
import type { Reminder, ReminderSchedule } from './schema';

export const LAST_TIME = atClock(LAST_DAY, END_OF_DAY);

export function timesOf({ at, times }: ReminderSchedule): Clock[] {
  return times?.length ? [...new Set(times)].sort() : [clockOf(at)];
}

/** A schedule as a rule for its days, the times on each, and its inclusive bounds. */
interface Pattern {
  rule: Recurrence;
  start: Day;
  times: Clock[];
  first: LocalTime;
  last: LocalTime;
}

/** "After N times" counts each ring, so 21 tablets at three a day are 21 alerts. */
function lastCountedSlot({ rule, start, times, first }: Pattern, left: number): LocalTime {
  if (left < 1) return addMinutes(first, -1);
  const ringsOnFirstDay = nextOccurrences(rule, start, dayOf(first), 1)[0] === dayOf(first);
  const position =
    left - 1 + (ringsOnFirstDay ? times.filter((time) => time < clockOf(first)).length : 0);
  const dayIndex = Math.floor(position / times.length);
  const day = nextOccurrences(rule, start, dayOf(first), dayIndex + 1)[dayIndex];
  return day ? atClock(day, times[position % times.length]!) : LAST_TIME;
}

const patternOf = memoize((schedule: ReminderSchedule): Pattern => {
  const { at, recurrence, since = at, counted = 0, endedAt } = schedule;
  const start = dayOf(at);
  const { count, ...rule } = recurrence ?? repeating('daily', { until: start });
  const last = endedAt ? addMinutes(endedAt, -1) : LAST_TIME;
  const pattern = { rule, start, times: timesOf(schedule), first: later(at, since), last };
  return count
    ? { ...pattern, last: earlier(last, lastCountedSlot(pattern, count - counted)) }
    : pattern;
});

/** The times at which one schedule rings within an inclusive range, earliest first. */
export function scheduleSlots(
  schedule: ReminderSchedule,
  from: LocalTime,
  to: LocalTime,
  limit = Infinity,
): LocalTime[] {
  const { rule, start, times, first, last } = patternOf(schedule);
  const [low, high] = [later(from, first), earlier(to, last)];
  if (low > high) return [];
  return occurrencesBetween(rule, start, low, high, Math.ceil(limit / times.length) + 1)
    .flatMap((day) => times.map((time) => atClock(day, time)))
    .filter((slot) => slot >= low && slot <= high)
    .slice(0, limit);
}

function scheduleSlotsUpTo(schedule: ReminderSchedule, to: LocalTime, limit: number): LocalTime[] {
  const { rule, start, times, first, last } = patternOf(schedule);
  const high = earlier(to, last);
  return previousOccurrences(rule, start, addDays(high, 1), Math.ceil(limit / times.length) + 1)
    .flatMap((day) => times.map((time) => atClock(day, time)).reverse())
    .filter((slot) => slot >= first && slot <= high)
    .slice(0, limit);
}

/** The last time of a repeat that has an end. */
export function finalSlot(schedule: ReminderSchedule): LocalTime | undefined {
  const ends = schedule.recurrence?.count ?? schedule.recurrence?.until;
  return ends ? scheduleSlotsUpTo(schedule, LAST_TIME, 1)[0] : undefined;
}

/** Oldest first. A paused reminder has only its past ones. */
export function schedulesOf(reminder: Reminder): ReminderSchedule[] {
  const past = reminder.pastSchedules ?? [];
  return reminder.active ? [...past, reminder] : past;
}

/** The times at which a reminder rang or will ring within an inclusive range, earliest first. */
export function slotsBetween(
  reminder: Reminder,
  from: LocalTime,
  to: LocalTime,
  limit = Infinity,
): LocalTime[] {
  return schedulesOf(reminder)
    .flatMap((schedule) => scheduleSlots(schedule, from, to, limit))
    .slice(0, limit);
}

/** A reminder's latest times up to and including `to`, latest first. */
export function slotsUpTo(reminder: Reminder, to: LocalTime, limit: number): LocalTime[] {
  return schedulesOf(reminder).reduceRight<LocalTime[]>(
    (slots, schedule) =>
      slots.length < limit
        ? slots.concat(scheduleSlotsUpTo(schedule, to, limit - slots.length))
        : slots,
    [],
  );
}
