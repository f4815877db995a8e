import type { PlannerItem } from '@/rules/planner/schema';
import {
  nextOccurrences,
  occurrencesBetween,
  previousOccurrences,
} from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import type { Reminder, ReminderSchedule } from '@/rules/reminders/schema';
import { LAST_TIME, scheduleSlots, schedulesOf, slotsUpTo, timesOf } from '@/rules/reminders/slots';
import { dateOf, type Day, LAST_DAY, yearOf } from '@/rules/time/days';
import { atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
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
  const days = nextOccurrences(rule, dayOf(start), start, cycle);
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
  const horizon = `${Math.min(yearOf(start) + LEAP_DAY_YEARS, yearOf(LAST_DAY))}-12-31`;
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

function scheduleRuns(reminder: Reminder, schedule: ReminderSchedule): Run[] {
  const { at, recurrence: rule, endedAt } = schedule;
  if (!rule) return scheduleSlots(schedule, at, LAST_TIME).map(once);
  const [first] = scheduleSlots(schedule, at, LAST_TIME, 1);
  if (!first) return [];
  const pastSchedules = [{ ...schedule, endedAt: endedAt ?? LAST_TIME }];
  const [last = LAST_TIME] =
    endedAt || rule.count
      ? slotsUpTo({ ...reminder, active: false, pastSchedules }, LAST_TIME, 1)
      : [];
  const recurrence = { ...rule, count: undefined };
  return timesOf(schedule).flatMap((time) =>
    runBetween({ start: atClock(dayOf(at), time), recurrence, exceptDays: [] }, first, last),
  );
}

/** An event for each time of day of each schedule, since few calendars follow BYHOUR. */
export function reminderRuns(reminder: Reminder): Run[] {
  return schedulesOf(reminder)
    .flatMap((schedule) => scheduleRuns(reminder, schedule))
    .flatMap(splitAtFebruary);
}
