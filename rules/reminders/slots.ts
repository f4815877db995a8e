import { marksSince } from '@/rules/agenda/marks';
import type { ReminderMark } from '@/rules/agenda/schema';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { occurrencesBetween, previousOccurrences } from '@/rules/recurrence/expand';
import { schedulePeriods } from '@/rules/recurrence/pastSchedules';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import { isSameData } from '@/rules/sameData';
import { addDays, type Day, earlier, later } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Reminder, ReminderSchedule, SlotOverride } from './schema';

type Marked = Pick<Records, 'occurrenceMarks'>;

export function timesOf({ at, times }: ReminderSchedule): Clock[] {
  return times?.length ? [...new Set(times)].sort() : [clockOf(at)];
}

/** One schedule as a rule for its days, the times on each, and its inclusive bounds. */
export interface Timetable {
  rule: Recurrence;
  start: Day;
  times: Clock[];
  overrides: SlotOverride[];
  first: LocalTime;
  last: LocalTime;
}

/** Takes no account of a course's count. */
export function timetableOf(
  schedule: ReminderSchedule,
  beganAt = FIRST_TIME,
  endedAt = LAST_TIME,
): Timetable {
  const { at, recurrence, overrides = [], lastSlot = LAST_TIME } = schedule;
  const start = dayOf(at);
  return {
    rule: recurrence ? { ...recurrence, count: undefined } : repeating('daily', { until: start }),
    start,
    times: timesOf(schedule),
    overrides,
    first: later(overrides.map((override) => override.at).reduce(earlier, at), beganAt),
    last: endedAt === LAST_TIME ? lastSlot : earlier(lastSlot, addMinutes(endedAt, -1)),
  };
}

function slotsOn({ times, overrides }: Timetable, days: Day[]): LocalTime[] {
  const slots: LocalTime[] = [];
  for (const day of days) for (const time of times) slots.push(atClock(day, time));
  if (overrides.length === 0) return slots;
  const usual = slots.filter((slot) => overrides.every((override) => override.slot !== slot));
  return [...new Set(usual.concat(overrides.map(({ at }) => at)))].sort();
}

/** How many of its days are sure to hold `limit` slots. */
function daysFor({ times, overrides }: Timetable, limit: number): number {
  return Math.ceil((limit + overrides.length) / times.length) + 1;
}

/** The times at which one timetable rings within an inclusive range, earliest first. */
export function timetableSlots(
  timetable: Timetable,
  from: LocalTime,
  to: LocalTime,
  limit = Infinity,
): LocalTime[] {
  const { rule, start, first, last } = timetable;
  const low = later(from, first);
  const high = earlier(to, last);
  if (low > high) return [];
  const days = occurrencesBetween(rule, start, dayOf(low), dayOf(high), daysFor(timetable, limit));
  return slotsOn(timetable, days)
    .filter((slot) => slot >= low && slot <= high)
    .slice(0, limit);
}

/** Its latest times up to and including `to`, latest first. */
export function timetableSlotsUpTo(
  timetable: Timetable,
  to: LocalTime,
  limit: number,
): LocalTime[] {
  const { rule, start, first, last } = timetable;
  const high = earlier(to, last);
  const days = previousOccurrences(rule, start, addDays(dayOf(high), 1), daysFor(timetable, limit));
  return slotsOn(timetable, days.reverse())
    .filter((slot) => slot >= first && slot <= high)
    .reverse()
    .slice(0, limit);
}

/** Whether its own schedule rules now. */
export function isScheduled({ active, asNeeded }: Reminder): boolean {
  return active && !asNeeded;
}

const uncountedTimetables = memoize((reminder: Reminder): Timetable[] =>
  schedulePeriods<ReminderSchedule>(
    reminder.pastSchedules,
    isScheduled(reminder) ? reminder : null,
  ).flatMap(({ schedule, beganAt, endedAt }) =>
    schedule ? timetableOf(schedule, beganAt, endedAt) : [],
  ),
);

/**
 * Ends the present timetable where the course is complete. Whatever was due or recorded since its
 * first day counts, under any schedule, so no edit or pause can add a dose or take one away.
 */
function countedTimetables(reminder: Reminder, count: number, marks: ReminderMark[]): Timetable[] {
  const past = [...uncountedTimetables(reminder)];
  const present = past.pop()!;
  const [from, total] = [
    atClock(present.start, START_OF_DAY),
    count - (reminder.countedBefore ?? 0),
  ];
  const counted = new Set([
    ...marks.map(({ slot }) => slot),
    ...past.flatMap((timetable) => timetableSlots(timetable, from, LAST_TIME, Math.max(total, 0))),
  ]);
  let last = addMinutes(present.first, -1);
  for (const slot of timetableSlots(present, FIRST_TIME, LAST_TIME, Math.max(total, 0))) {
    if (counted.add(slot).size > total) break;
    last = slot;
  }
  return [...past, { ...present, last }];
}

const courses = new WeakMap<
  Reminder,
  { table: object; marks: ReminderMark[]; timetables: Timetable[] }
>();

/** Oldest first. A paused reminder has only its past ones. */
export function timetablesOf({ occurrenceMarks: table }: Marked, reminder: Reminder): Timetable[] {
  const count = isScheduled(reminder) && reminder.recurrence?.count;
  if (!count) return uncountedTimetables(reminder);
  const known = courses.get(reminder);
  if (known?.table === table) return known.timetables;
  const marks = marksSince(table, reminder.id, dayOf(reminder.at));
  const timetables =
    known && isSameData(known.marks, marks)
      ? known.timetables
      : countedTimetables(reminder, count, marks);
  courses.set(reminder, { table, marks, timetables });
  return timetables;
}

/** Marks only ever bring a course's end forward, so what lies after this needs no look at them. */
const latestEnd = memoize((reminder: Reminder): LocalTime => {
  const count = isScheduled(reminder) && reminder.recurrence?.count;
  if (!count) return LAST_TIME;
  return countedTimetables(reminder, count, [])
    .map(({ last }) => last)
    .reduce(later);
});

/** The times at which a reminder rang or will ring within an inclusive range, earliest first. */
export function slotsBetween(
  records: Marked,
  reminder: Reminder,
  from: LocalTime,
  to: LocalTime,
  limit = Infinity,
): LocalTime[] {
  if (from > latestEnd(reminder)) return [];
  return timetablesOf(records, reminder)
    .flatMap((timetable) => timetableSlots(timetable, from, to, limit))
    .slice(0, limit);
}

export function hasSlot(records: Marked, reminder: Reminder, slot: LocalTime): boolean {
  return timetablesOf(records, reminder).some(
    (each) => timetableSlots(each, slot, slot).length > 0,
  );
}

/** A reminder's latest times up to and including `to`, latest first. */
export function slotsUpTo(
  records: Marked,
  reminder: Reminder,
  to: LocalTime,
  limit: number,
): LocalTime[] {
  return timetablesOf(records, reminder).reduceRight<LocalTime[]>(
    (slots, timetable) =>
      slots.length < limit
        ? slots.concat(timetableSlotsUpTo(timetable, to, limit - slots.length))
        : slots,
    [],
  );
}

/** The last time of a repeat that has an end and is not paused. */
export function finalSlot(records: Marked, reminder: Reminder): LocalTime | undefined {
  const { recurrence } = reminder;
  const ends = isScheduled(reminder) && (recurrence?.count ?? recurrence?.until);
  return ends ? slotsUpTo(records, reminder, LAST_TIME, 1)[0] : undefined;
}
