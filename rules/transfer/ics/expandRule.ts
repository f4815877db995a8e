import { DAY_MINUTES } from '@/constants/durations';
import {
  monthAt,
  monthLength,
  monthStart,
  toDayNumber,
  weekdayAt,
  weekStartAt,
} from '@/rules/time/days';
import { dayOf, fromMinuteNumber, type LocalTime, toMinuteNumber } from '@/rules/time/localTime';
import { isWithinDay, type Rule } from './rule';

/** The days, weeks, months or years that a rule steps through, numbered in order. */
interface Periods {
  at(day: number): number;
  firstDay(period: number): number;
}

const EVERY_HOUR = Array.from({ length: 24 }, (_, hour) => hour);
const EVERY_MINUTE = Array.from({ length: 60 }, (_, minute) => minute);

const DAYS: Periods = { at: (day) => day, firstDay: (day) => day };
const MONTHS: Periods = { at: monthAt, firstDay: monthStart };
const YEARS: Periods = {
  at: (day) => Math.floor(monthAt(day) / 12),
  firstDay: (year) => monthStart(year * 12),
};

function periodsOf({ frequency, weekStart }: Rule): Periods {
  if (frequency === 'YEARLY') return YEARS;
  if (frequency === 'MONTHLY') return MONTHS;
  if (frequency !== 'WEEKLY') return DAYS;
  const origin = weekStartAt(0, weekStart);
  return { at: (day) => Math.floor((day - origin) / 7), firstDay: (week) => origin + week * 7 };
}

/** Whether a day is in the nth stretch of `size` days of its period; below 0 counts from the end. */
function isNth(nth: number, size: number, day: number, periods: Periods): boolean {
  const period = periods.at(day);
  return nth > 0
    ? Math.floor((day - periods.firstDay(period)) / size) + 1 === nth
    : Math.floor((day - periods.firstDay(period + 1)) / size) === nth;
}

function allows<Value>(values: Value[], matches: (value: Value) => boolean): boolean {
  return values.length === 0 || values.some(matches);
}

function fallsOn(rule: Rule, day: number): boolean {
  const countedIn = rule.frequency === 'YEARLY' && rule.months.length === 0 ? YEARS : MONTHS;
  return (
    allows(
      rule.weekdays,
      ({ nth, weekday }) => weekday === weekdayAt(day) && (!nth || isNth(nth, 7, day, countedIn)),
    ) &&
    allows(rule.monthDays, (nth) => isNth(nth, 1, day, MONTHS)) &&
    allows(rule.yearDays, (nth) => isNth(nth, 1, day, YEARS)) &&
    // A week belongs to the year that holds its fourth day.
    allows(rule.weekNumbers, (nth) => isNth(nth, 7, weekStartAt(day, rule.weekStart) + 3, YEARS))
  );
}

function atPositions(values: number[], positions: number[]): number[] {
  if (positions.length === 0) return values;
  return values.filter(
    (_, i) => positions.includes(i + 1) || positions.includes(i - values.length),
  );
}

/** The minute numbers at which a rule falls on one of its days. */
function minutesOn(rule: Rule, day: number, start: number): number[] {
  const { frequency, interval, hours, minutes, positions } = rule;
  return (hours.length > 0 ? hours : EVERY_HOUR).flatMap((hour) => {
    const top = day * DAY_MINUTES + hour * 60;
    const times = (minutes.length > 0 ? minutes : EVERY_MINUTE).map((minute) => top + minute);
    if (frequency === 'MINUTELY') return times.filter((time) => (time - start) % interval === 0);
    if (frequency !== 'HOURLY') return times;
    const inStep = (top / 60 - Math.floor(start / 60)) % interval === 0;
    return inStep ? atPositions(times, positions) : [];
  });
}

/** A period's times in batches: by the day, unless BYSETPOS must see them all. */
function* minutesInPeriod(
  rule: Rule,
  firstDay: number,
  endDay: number,
  start: number,
): Generator<number[], void, void> {
  const isByDay = isWithinDay(rule) || rule.positions.length === 0;
  const held: number[] = [];
  for (let day = firstDay; day < endDay; day++) {
    const month = monthAt(day);
    if (!allows(rule.months, (wanted) => wanted === (month % 12) + 1)) {
      day = monthStart(month) + monthLength(month) - 1;
    } else if (fallsOn(rule, day)) {
      const times = minutesOn(rule, day, start);
      if (isByDay) yield times;
      else held.push(...times);
    }
  }
  yield atPositions(held, rule.positions);
}

/**
 * The times of any rule within an inclusive range, in small batches. UNTIL needs a zone, so it is
 * left to `to`. ical.js's own expansion is slow on a phone, and wrong for BYSETPOS.
 */
export function* expandRule(
  rule: Rule,
  start: LocalTime,
  from: LocalTime,
  to: LocalTime,
): Generator<LocalTime[], void, void> {
  const { at, firstDay } = periodsOf(rule);
  const [first, low, high] = [toMinuteNumber(start), toMinuteNumber(from), toMinuteNumber(to)];
  const periodOf = (time: LocalTime): number => at(toDayNumber(dayOf(time)));
  const [origin, last] = [periodOf(start), periodOf(to)];
  const step = isWithinDay(rule) ? 1 : rule.interval;
  const skipped = rule.count ? 0 : Math.max(0, Math.floor((periodOf(from) - origin) / step));
  let left = rule.count ?? Infinity;
  for (let period = origin + skipped * step; period <= last && left > 0; period += step) {
    for (const times of minutesInPeriod(rule, firstDay(period), firstDay(period + 1), first)) {
      yield times
        .filter((time) => time >= first && left-- > 0)
        .filter((time) => time >= low && time <= high)
        .map(fromMinuteNumber);
    }
  }
}
