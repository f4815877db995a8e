import { DAY_MINUTES } from '@/constants/durations';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import {
  nextOccurrences,
  occurrencesBetween,
  previousOccurrences,
} from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import type { Reminder } from '@/rules/reminders/schema';
import {
  type Timetable,
  timetableSlots,
  timetableSlotsUpTo,
  timetablesOf,
} from '@/rules/reminders/slots';
import { dateOf, type Day, LAST_DAY, makeDay, yearOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
} from '@/rules/time/localTime';
import { stepsToReturn } from './patterns';
import { everHappens, once, type Run, runBetween } from './runs';

const LEAP_DAY_YEARS = 200;

/** The last day of a repeat that ends. */
export function finalDay(rule: Recurrence, start: LocalTime): Day | null {
  if (!rule.until && !rule.count) return null;
  return previousOccurrences(rule, dayOf(start), LAST_DAY, 1)[0] ?? null;
}

function inFebruary(day: Day): boolean {
  return day.slice(5, 7) === '02';
}

/**
 * "Day 30, or the last of February" is one rule only with BYSETPOS, which calendars built on
 * ical.js get wrong. Two plain rules mean the same everywhere: day 30, and February's last.
 */
function splitAtFebruary(run: Run): Run[] {
  const { start, recurrence: rule } = run;
  if (rule?.kind !== 'monthly' || rule.nthWeekday || ![29, 30].includes(rule.monthDay))
    return [run];
  const cycle = stepsToReturn(rule.interval, 12);
  const days = nextOccurrences(rule, dayOf(start), dayOf(start), cycle);
  const [february, other] = [days.find(inFebruary), days.find((day) => !inFebruary(day))];
  if (!february) return [run];
  const ended = { ...rule, count: undefined, until: finalDay(rule, start) };
  const yearly = { ...ended, interval: rule.interval * cycle, monthDay: 31 };
  const februaries = {
    start: atClock(february, clockOf(start)),
    recurrence: yearly,
    exceptDays: run.exceptDays.filter(inFebruary),
  };
  if (!other) return [februaries];
  const horizon = makeDay(Math.min(yearOf(start) + LEAP_DAY_YEARS, yearOf(LAST_DAY)), 12, 31);
  // In a leap year both rules would give the 29th.
  const shared = occurrencesBetween(yearly, february, other, horizon).filter(
    (day) => dateOf(day) === rule.monthDay,
  );
  const exceptDays = [...new Set([...run.exceptDays, ...shared])].sort();
  return [{ start: atClock(other, clockOf(start)), recurrence: ended, exceptDays }, februaries];
}

/** The events that stand for an item in a file. Each starts on a day that its rule falls on. */
export function itemRuns({ start, recurrence, exceptDays = [] }: PlannerItem): Run[] {
  if (!start) return [];
  if (!recurrence) return [once(start)];
  return runBetween({ start, recurrence, exceptDays }, start, LAST_TIME)
    .filter(everHappens)
    .flatMap(splitAtFebruary);
}

/** No calendar rule says "21 days of every 28", so each of those days repeats by itself. */
function splitCycle(run: Run): Run[] {
  if (!run.recurrence?.daysOn) return [run];
  const { daysOn, ...recurrence } = run.recurrence;
  return Array.from({ length: Math.min(daysOn, recurrence.interval) }, (_, day) => ({
    ...run,
    start: addMinutes(run.start, day * DAY_MINUTES),
    recurrence,
  }));
}

function timetableRuns(timetable: Timetable): Run[] {
  const { rule, start, times, overrides } = timetable;
  const [first] = timetableSlots(timetable, FIRST_TIME, LAST_TIME, 1);
  if (!first) return [];
  if (rule.until === start) return timetableSlots(timetable, first, LAST_TIME).map(once);
  const [last = LAST_TIME] =
    timetable.last < LAST_TIME ? timetableSlotsUpTo(timetable, LAST_TIME, 1) : [];
  const regular = times.flatMap((time) => {
    const exceptDays = overrides.flatMap(({ slot }) => (clockOf(slot) === time ? dayOf(slot) : []));
    return splitCycle({ start: atClock(start, time), recurrence: rule, exceptDays }).flatMap(
      (run) => runBetween(run, first, last),
    );
  });
  const overridden = overrides.map(({ at }) => at).filter((at) => at >= first && at <= last);
  return regular.filter(everHappens).concat(overridden.map(once));
}

/** An event for each time of day of each schedule, since few calendars follow BYHOUR. */
export function reminderRuns(records: Records, reminder: Reminder): Run[] {
  return timetablesOf(records, reminder).flatMap(timetableRuns).flatMap(splitAtFebruary);
}
