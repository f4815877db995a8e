import type { Records } from '@/rules/records/records';
import { dayNumbersBetween } from '@/rules/recurrence/expand';
import {
  addDays,
  type Day,
  fromDayNumber,
  LAST_DAY,
  monthAt,
  monthStart,
  toDayNumber,
} from '@/rules/time/days';
import { lastDoneDay, startOf } from './checks';
import type { Habit, HabitSchedule } from './schema';

/** Consecutive day numbers, none of them archived, that one schedule rules. */
export interface Span {
  schedule: HabitSchedule;
  anchor: Day;
  first: number;
  last: number;
}

export function anchorOf(habit: Habit): Day {
  return habit.scheduleAnchor ?? habit.createdAt;
}

/** Every schedule that a habit has had, the present one last. */
export function schedulesOf(habit: Habit): NonNullable<Habit['pastSchedules']> {
  const present = { schedule: habit.schedule, anchor: anchorOf(habit), lastDay: LAST_DAY };
  return [...(habit.pastSchedules ?? []), present];
}

/** A backup need not say when a habit was archived; it then rests from after its last check. */
export function archivedSince(records: Records, { id, archivedFrom, createdAt }: Habit): Day {
  return archivedFrom ?? addDays(lastDoneDay(records, id) ?? createdAt, 1);
}

/** The spans of a habit within an inclusive range of day numbers, in order. */
export function spansBetween(records: Records, habit: Habit, from: number, to: number): Span[] {
  const spans: Span[] = [];
  const end = habit.archived ? Math.min(to, toDayNumber(archivedSince(records, habit)) - 1) : to;
  let first = from < toDayNumber(habit.createdAt) ? Math.max(from, startOf(records, habit)) : from;
  for (const { schedule, anchor, lastDay } of schedulesOf(habit)) {
    const replacedAfter = toDayNumber(lastDay);
    const last = Math.min(end, replacedAfter, schedule.until ? toDayNumber(schedule.until) : end);
    for (const pause of habit.pauses ?? []) {
      const paused = toDayNumber(pause.from);
      if (paused > last) break;
      if (paused > first) spans.push({ schedule, anchor, first, last: paused - 1 });
      first = Math.max(first, toDayNumber(pause.to) + 1);
    }
    if (first <= last) spans.push({ schedule, anchor, first, last });
    first = Math.max(first, replacedAfter + 1);
  }
  return spans;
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

/** The days of a span on which the habit can fall due: all of them under a weekly target. */
export function scheduledDays({ schedule, anchor, first, last }: Span, limit = Infinity): number[] {
  if (schedule.timesPerWeek || (schedule.kind === 'daily' && !schedule.count))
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
