import { memoize } from '@/rules/memoize';
import { withoutDaysAway } from '@/rules/planner/away';
import type { Records } from '@/rules/records/records';
import { countBefore, dayNumbersBetween } from '@/rules/recurrence/expand';
import { schedulePeriods } from '@/rules/recurrence/pastSchedules';
import {
  type Day,
  fromDayNumber,
  LAST_DAY,
  monthAt,
  monthStart,
  toDayNumber,
} from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { startOf } from './checks';
import { periodOf } from './kinds';
import type { Habit, HabitSchedule } from './schema';

/** Consecutive day numbers, none of them archived or away, that one schedule rules. */
export interface Span {
  schedule: HabitSchedule;
  anchor: Day;
  first: number;
  last: number;
}

export function anchorOf(habit: Habit, schedule = habit.schedule): Day {
  return schedule.anchor ?? habit.createdAt;
}

/** The schedule that judges a day. In the archive, that is the one which the habit went back to. */
export function scheduleOn({ pastSchedules, schedule }: Habit, day: Day): HabitSchedule {
  return (
    pastSchedules?.find((past) => past.schedule && dayOf(past.endedAt) > day)?.schedule ?? schedule
  );
}

const spansOf = memoize((habit: Habit): Span[] =>
  schedulePeriods(habit.pastSchedules, habit.archived ? null : habit.schedule).flatMap(
    ({ schedule, beganAt, endedAt }) => {
      if (!schedule) return [];
      const last = Math.min(
        toDayNumber(dayOf(endedAt)) - 1,
        toDayNumber(schedule.until ?? LAST_DAY),
      );
      return {
        schedule,
        anchor: anchorOf(habit, schedule),
        first: toDayNumber(dayOf(beganAt)),
        last,
      };
    },
  ),
);

/** Lengthens "10 times" by those that fell in the archive or in time away before a day. */
export function withTimesMadeUp(
  records: Records,
  habit: Habit,
  schedule: HabitSchedule,
  before: number,
): HabitSchedule {
  if (!schedule.count) return schedule;
  const endless = { ...schedule, count: undefined };
  const timesBefore = (day: number): number =>
    countBefore(endless, anchorOf(habit, schedule), fromDayNumber(Math.min(day, before)));
  const due = withoutDaysAway(records, habit.id, spansOf(habit)).reduce(
    (sum, { first, last }) => sum + Math.max(0, timesBefore(last + 1) - timesBefore(first)),
    0,
  );
  return { ...schedule, count: schedule.count + timesBefore(before) - due };
}

/** The spans of a habit within an inclusive range of day numbers, in order. */
export function spansBetween(records: Records, habit: Habit, from: number, to: number): Span[] {
  const start =
    from < toDayNumber(habit.createdAt) ? Math.max(from, startOf(records, habit)) : from;
  return withoutDaysAway(records, habit.id, spansOf(habit))
    .map((span) => ({ ...span, first: Math.max(span.first, start), last: Math.min(span.last, to) }))
    .filter(({ first, last }) => first <= last)
    .map((span) => ({
      ...span,
      schedule: withTimesMadeUp(records, habit, span.schedule, span.first),
    }));
}

/** Moves an anchor back past `day` by whole intervals, so that the schedule keeps its rhythm. */
function anchorBefore({ kind, interval }: HabitSchedule, anchor: number, day: number): number {
  const stepBack = (from: number, to: number, step: number): number =>
    from - Math.ceil((from - to) / step) * step;
  if (kind === 'monthly') return monthStart(stepBack(monthAt(anchor), monthAt(day), interval));
  return stepBack(anchor, day, kind === 'weekly' ? interval * 7 : interval);
}

function everyDay(first: number, last: number): number[] {
  const days = new Array<number>(last - first + 1);
  for (let day = first; day <= last; day++) days[day - first] = day;
  return days;
}

/** The days of a span on which the habit can fall due: all of them under a weekly or monthly target. */
export function scheduledDays({ schedule, anchor, first, last }: Span, limit = Infinity): number[] {
  if (periodOf(schedule) || (schedule.kind === 'daily' && !schedule.count))
    return everyDay(first, Math.min(last, first + limit - 1));
  const days = dayNumbersBetween(schedule, anchor, first, last, limit);
  const anchorDay = toDayNumber(anchor);
  if (first >= anchorDay) return days;
  const earlier = dayNumbersBetween(
    { ...schedule, count: undefined },
    fromDayNumber(anchorBefore(schedule, anchorDay, first)),
    first,
    Math.min(last, anchorDay - 1),
    limit,
  );
  return earlier.concat(days).slice(0, limit);
}
