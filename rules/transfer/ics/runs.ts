import { countBefore, nextOccurrences, occurrencesBetween } from '@/rules/recurrence/expand';
import { MAX_COUNT, type Recurrence } from '@/rules/recurrence/schema';
import { addDays, dateOf, type Day, earlier, LAST_DAY, makeDay, yearOf } from '@/rules/time/days';
import {
  atClock,
  clockOf,
  dayOf,
  fromMinuteNumber,
  LAST_TIME,
  type LocalTime,
  toMinuteNumber,
} from '@/rules/time/localTime';
import type { Pattern } from './patterns';

/** How far ahead the exceptions of an endless repeat at a month's end are written out. */
const MONTH_END_YEARS = 100;

/** One time, or a repeat from its first time: what one item or one event of a file can hold. */
export interface Run {
  start: LocalTime;
  recurrence: Recurrence | null;
  exceptDays: Day[];
}

export function once(start: LocalTime): Run {
  return { start, recurrence: null, exceptDays: [] };
}

export function monthEndHorizon(today: Day): Day {
  return makeDay(yearOf(today) + MONTH_END_YEARS, 12, 31);
}

/** The last day on which something at the time of day of `start` is not after `last`. */
function lastDayBy(last: LocalTime, start: LocalTime): Day {
  return addDays(dayOf(last), clockOf(start) > clockOf(last) ? -1 : 0);
}

/** Whether the run's rule falls at a time, excepted or not. */
export function fallsAt({ start, recurrence }: Run, time: LocalTime): boolean {
  if (!recurrence || clockOf(start) !== clockOf(time)) return start === time;
  return occurrencesBetween(recurrence, dayOf(start), dayOf(time), dayOf(time)).length > 0;
}

export function everHappens({ start, recurrence, exceptDays }: Run): boolean {
  if (!recurrence) return true;
  const excepted = new Set(exceptDays);
  const days = nextOccurrences(recurrence, dayOf(start), dayOf(start), excepted.size + 1);
  return days.some((day) => !excepted.has(day));
}

/** The part of a run within an inclusive range, if there is one. */
export function runBetween(run: Run, from: LocalTime, to: LocalTime): Run[] {
  const { start, recurrence: rule } = run;
  if (!rule) return start >= from && start <= to ? [run] : [];
  const origin = dayOf(start);
  const firstDay = addDays(dayOf(from), clockOf(start) < clockOf(from) ? 1 : 0);
  const [first] = nextOccurrences(rule, origin, firstDay, 1);
  const last = lastDayBy(to, start);
  if (!first || first > last) return [];
  const isCutShort = nextOccurrences(rule, origin, addDays(last, 1), 1).length > 0;
  const recurrence = isCutShort
    ? { ...rule, until: last, count: undefined }
    : { ...rule, count: rule.count && rule.count - countBefore(rule, origin, first) };
  const exceptDays = run.exceptDays.filter((day) => day >= first && day <= last);
  return [{ start: atClock(first, clockOf(start)), recurrence, exceptDays }];
}

/** The time by which runs have together fallen `count` times. */
function timeOfCount(runs: Run[], count: number): LocalTime {
  function countBy(time: LocalTime): number {
    return runs.reduce((sum, { start, recurrence, exceptDays }) => {
      const end = addDays(lastDayBy(time, start), 1);
      const excepted = exceptDays.filter((day) => day < end).length;
      return sum + countBefore(recurrence!, dayOf(start), end) - excepted;
    }, 0);
  }
  let low = toMinuteNumber(runs.map(({ start }) => start).reduce(earlier, LAST_TIME));
  let high = toMinuteNumber(LAST_TIME);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (countBy(fromMinuteNumber(middle)) >= count) high = middle;
    else low = middle + 1;
  }
  return fromMinuteNumber(low);
}

function endlessRun({ start, recurrence, skipsShortMonths }: Pattern, horizon: Day): Run {
  const days = skipsShortMonths
    ? occurrencesBetween(recurrence, dayOf(start), dayOf(start), horizon)
    : [];
  return { start, recurrence, exceptDays: days.filter((day) => dateOf(day) < recurrence.monthDay) };
}

function endedAt(last: LocalTime, run: Run, byCount: boolean): Run {
  const until = lastDayBy(last, run.start);
  if (until >= LAST_DAY) return run;
  const rule = run.recurrence!;
  const count = byCount ? countBefore(rule, dayOf(run.start), addDays(until, 1)) : 0;
  return {
    start: run.start,
    recurrence: { ...rule, ...(count > 0 && count <= MAX_COUNT ? { count } : { until }) },
    exceptDays: run.exceptDays.filter((day) => day <= until),
  };
}

function fallsAgain({ start, recurrence }: Run): boolean {
  return nextOccurrences(recurrence!, dayOf(start), dayOf(start), 2).length > 1;
}

/** Ends a rule's patterns where it ends. Its start is an occurrence even if none falls there. */
export function runsOfPatterns(
  patterns: Pattern[],
  { start, until, count }: { start: LocalTime; until: LocalTime; count: number | null },
  today: Day,
): Run[] {
  const horizon = earlier(monthEndHorizon(today), dayOf(until));
  const runs = patterns.map((pattern) => endlessRun(pattern, horizon));
  const inStep = runs.some((run) => run.start === start && run.exceptDays[0] !== dayOf(start));
  const extra = inStep ? [] : [once(start)];
  const last = count ? earlier(until, timeOfCount(runs, count)) : until;
  const byCount = count !== null && runs.length === 1;
  const ended = runs.map((run) => endedAt(last, run, byCount)).filter(everHappens);
  return [...extra, ...ended.map((run) => (fallsAgain(run) ? run : once(run.start)))];
}
