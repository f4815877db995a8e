import {
  type Day,
  fromDayNumber,
  LAST_DAY,
  monthAt,
  monthLength,
  monthStart,
  toDayNumber,
  weekdayAt,
  weekStartAt,
} from '@/rules/time/days';
import type { Recurrence } from './schema';

/**
 * A rule as a numbered sequence of day numbers. Both directions are arithmetic, so the cost of a
 * question does not depend on how long ago the rule began.
 */
interface Sequence {
  /** Occurrence `index`, counted from 0. */
  dayAt(index: number): number;
  /** The index of the first occurrence on or after a day that is not before the start. */
  indexFrom(day: number): number;
}

interface BoundedSequence extends Sequence {
  start: Day;
  first: number;
  last: number;
}

const END_OF_TIME = toDayNumber(LAST_DAY);

function everyNDays(step: number, start: number): Sequence {
  return {
    dayAt: (index) => start + index * step,
    indexFrom: (day) => Math.ceil((day - start) / step),
  };
}

function cycle(daysOn: number, length: number, start: number): Sequence {
  return {
    dayAt: (index) => start + Math.floor(index / daysOn) * length + (index % daysOn),
    indexFrom: (day) =>
      Math.floor((day - start) / length) * daysOn + Math.min((day - start) % length, daysOn),
  };
}

function weekly({ interval, weekdays, weekStart = 1 }: Recurrence, start: number): Sequence {
  const origin = weekStartAt(start, weekStart);
  const period = interval * 7;
  const offsets = weekdays.length > 0 ? [] : [start - origin];
  for (let offset = 0; offset < 7 && offsets.length < weekdays.length; offset++)
    if (weekdays.includes((weekStart + offset) % 7)) offsets.push(offset);
  const perWeek = offsets.length;
  function countBefore(day: number): number {
    const within = (day - origin) % period;
    let count = 0;
    while (count < perWeek && offsets[count]! < within) count++;
    return ((day - origin - within) / period) * perWeek + count;
  }
  const beforeStart = countBefore(start);
  return {
    dayAt(index) {
      const position = index + beforeStart;
      return origin + Math.floor(position / perWeek) * period + offsets[position % perWeek]!;
    },
    indexFrom: (day) => countBefore(day) - beforeStart,
  };
}

function dayOfMonth({ monthDay, nthWeekday }: Recurrence, month: number): number {
  const first = monthStart(month);
  if (!nthWeekday) return first + Math.min(monthDay, monthLength(month)) - 1;
  const { nth, weekday } = nthWeekday;
  const earliest = first + (nth < 0 ? monthLength(month) - 7 : (nth - 1) * 7);
  return earliest + ((weekday - weekdayAt(earliest) + 7) % 7);
}

function monthly(rule: Recurrence, start: number): Sequence {
  const startMonth = monthAt(start);
  const origin = dayOfMonth(rule, startMonth) < start ? startMonth + rule.interval : startMonth;
  const dayAt = (index: number): number => dayOfMonth(rule, origin + index * rule.interval);
  return {
    dayAt,
    indexFrom(day) {
      const index = Math.max(0, Math.ceil((monthAt(day) - origin) / rule.interval));
      return dayAt(index) < day ? index + 1 : index;
    },
  };
}

function unboundedSequence(rule: Recurrence, start: number): Sequence {
  if (rule.kind === 'weekly') return weekly(rule, start);
  if (rule.kind === 'monthly') return monthly(rule, start);
  const step = rule.kind === 'daily' ? 1 : rule.interval;
  return rule.daysOn ? cycle(Math.min(rule.daysOn, step), step, start) : everyNDays(step, start);
}

function untilOf({ until }: Recurrence): number {
  return until ? toDayNumber(until) : END_OF_TIME;
}

const sequences = new WeakMap<Recurrence, BoundedSequence>();

function sequenceOf(rule: Recurrence, start: Day): BoundedSequence {
  const known = sequences.get(rule);
  if (known?.start === start) return known;
  const first = toDayNumber(start);
  const { dayAt, indexFrom } = unboundedSequence(rule, first);
  const last = rule.count ? Math.min(untilOf(rule), dayAt(rule.count - 1)) : untilOf(rule);
  const sequence = { dayAt, indexFrom, start, first, last };
  sequences.set(rule, sequence);
  return sequence;
}

/** The day numbers on which a rule begun on `start` falls, within an inclusive range. */
export function dayNumbersBetween(
  rule: Recurrence,
  start: Day,
  from: number,
  to: number,
  limit = Infinity,
): number[] {
  const { dayAt, indexFrom, first, last } = sequenceOf(rule, start);
  const end = to < last ? to : last;
  const days: number[] = [];
  let index = from > first ? indexFrom(from) : 0;
  for (let day = dayAt(index); day <= end && days.length < limit; day = dayAt(++index)) {
    days.push(day);
  }
  return days;
}

export function occurrencesBetween(
  rule: Recurrence,
  start: Day,
  from: Day,
  to: Day,
  limit?: number,
): Day[] {
  return dayNumbersBetween(rule, start, toDayNumber(from), toDayNumber(to), limit).map(
    fromDayNumber,
  );
}

export function nextOccurrences(rule: Recurrence, start: Day, from: Day, limit: number): Day[] {
  return occurrencesBetween(rule, start, from, LAST_DAY, limit);
}

/** A rule never falls after this day number. */
export function lastDayNumberOf(rule: Recurrence, start: Day): number {
  return rule.count ? sequenceOf(rule, start).last : untilOf(rule);
}

/** How many times a rule falls before `day`. */
export function countBefore(rule: Recurrence, start: Day, day: Day): number {
  const { indexFrom, first, last } = sequenceOf(rule, start);
  const end = Math.min(toDayNumber(day), last + 1);
  return end > first ? indexFrom(end) : 0;
}

/** The latest occurrences before `day`, latest first. */
export function previousOccurrences(rule: Recurrence, start: Day, day: Day, limit: number): Day[] {
  const { dayAt } = sequenceOf(rule, start);
  const count = countBefore(rule, start, day);
  return Array.from({ length: Math.min(limit, count) }, (_, i) =>
    fromDayNumber(dayAt(count - 1 - i)),
  );
}
