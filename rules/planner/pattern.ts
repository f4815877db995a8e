import { canonicalRule } from '@/rules/recurrence/compare';
import { followStart } from '@/rules/recurrence/draft';
import { countBefore, lastDayNumberOf, nextOccurrences } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  fromDayNumber,
  LAST_DAY,
  monthOf,
  startOfMonth,
  startOfWeek,
  weekdayOf,
} from '@/rules/time/days';

const SHORTEST_PERIOD_DAYS = { daily: 1, everyNDays: 1, weekly: 7, monthly: 28 };

/** A rule without its end, and one of its days. It runs from there in both directions. */
export interface Pattern {
  rule: Recurrence;
  day: Day;
}

export function patternFrom(recurrence: Recurrence, start: Day): Pattern {
  const rule = { ...canonicalRule(recurrence, start), until: null, count: undefined };
  return { rule, day: nextOccurrences(rule, start, start, 1)[0] ?? start };
}

/** A start at least `days` earlier, from which the rule keeps its rhythm. */
function rewind({ rule: { kind, interval }, day }: Pattern, days: number): Day {
  const units = Math.ceil(Math.max(days, 0) / SHORTEST_PERIOD_DAYS[kind] / interval) * interval;
  if (kind === 'monthly') return startOfMonth(addMonths(monthOf(day), -units));
  return addDays(day, -units * SHORTEST_PERIOD_DAYS[kind]);
}

export function firstFrom(pattern: Pattern, from: Day): Day {
  const start = rewind(pattern, daysBetween(from, pattern.day));
  return nextOccurrences(pattern.rule, start, from, 1)[0] ?? from;
}

export function isOnPattern(pattern: Pattern, day: Day): boolean {
  return firstFrom(pattern, day) === day;
}

/** Occurrence `index` of a rule, counted from 0. */
export function dayAt(rule: Recurrence, start: Day, index: number): Day {
  return fromDayNumber(lastDayNumberOf({ ...rule, count: index + 1 }, start));
}

/** The day that is as many occurrences along `to` as `day` is along `from`, if it is on it. */
export function counterpart(from: Pattern, to: Pattern, day: Day): Day | undefined {
  if (!isOnPattern(from, day)) return undefined;
  if (day >= from.day) return dayAt(to.rule, to.day, countBefore(from.rule, from.day, day));
  const start = rewind(to, daysBetween(day, from.day) + 7);
  const index = countBefore(to.rule, start, to.day) - countBefore(from.rule, day, from.day);
  return dayAt(to.rule, start, index);
}

/** The pattern with its day moved. Chosen weekdays turn only if they must. */
export function movedPattern({ rule, day }: Pattern, days: number): Pattern {
  const to = addDays(day, days);
  const followed = patternFrom(followStart(rule, day, to), to);
  if (followed.day === to) return followed;
  const turn = (weekday: number): number => (weekday + weekdayOf(to) - weekdayOf(day) + 7) % 7;
  const weekStart = turn(rule.weekStart ?? 1);
  return patternFrom({ ...rule, weekdays: rule.weekdays.map(turn), weekStart }, to);
}

export function movedEnd({ until }: Recurrence, days: number): Day | null {
  return until && addDays(until, Math.min(days, daysBetween(until, LAST_DAY)));
}

export function isAsFrequent({ rule: a }: Pattern, { rule: b }: Pattern): boolean {
  return a.kind === b.kind && a.interval === b.interval && a.weekdays.length === b.weekdays.length;
}

/** A rule as frequent, from the same day or else the one that takes its place in its week or month. */
export function replacedPattern({ rule: old, day }: Pattern, rule: Recurrence): Pattern {
  if (patternFrom(rule, day).day === day) return { rule, day };
  const start =
    rule.kind === 'weekly' ? startOfWeek(day, rule.weekStart ?? 1) : startOfMonth(monthOf(day));
  return { rule, day: dayAt(rule, start, countBefore({ ...old, interval: 1 }, start, day)) };
}
