import { isSameData } from '@/rules/sameData';
import { type Day, weekdayOf } from '@/rules/time/days';
import { type Recurrence, repeating } from './schema';

/** A weekly repeat on this many days, such as every working day, is as good as daily. */
const ROUTINE_WEEKDAYS = 5;

function canonicalPattern(rule: Recurrence, start: Day): Recurrence {
  const { kind, interval, monthDay, nthWeekday, daysOn, weekStart = 1 } = rule;
  if (kind === 'monthly') {
    if (!nthWeekday) return repeating(kind, { interval, monthDay });
    const { nth, weekday } = nthWeekday;
    return repeating(kind, { interval, nthWeekday: { nth, weekday } });
  }
  if (kind !== 'weekly')
    return kind === 'daily' || interval === 1
      ? repeating('daily')
      : repeating(kind, { interval, daysOn });
  const weekdays = rule.weekdays.length ? [...new Set(rule.weekdays)].sort() : [weekdayOf(start)];
  if (interval > 1) return repeating(kind, { interval, weekdays, weekStart });
  return weekdays.length === 7 ? repeating('daily') : repeating(kind, { weekdays });
}

/** One spelling for rules that mean the same: without the fields that their kind ignores. */
export function canonicalRule(rule: Recurrence, start: Day): Recurrence {
  return { ...canonicalPattern(rule, start), until: rule.until, count: rule.count };
}

/** Whether two rules begun on `start` fall on the same days, wherever each of them ends. */
export function isSamePattern(a: Recurrence, b: Recurrence, start: Day): boolean {
  return isSameData(canonicalPattern(a, start), canonicalPattern(b, start));
}

export function isSameRule(a: Recurrence | null, b: Recurrence | null, start: Day): boolean {
  return a && b ? isSameData(canonicalRule(a, start), canonicalRule(b, start)) : a === b;
}

/** Whether it comes round every day, or nearly. */
export function isRoutineRule(rule?: Recurrence | null): boolean {
  if (!rule || rule.kind === 'monthly') return false;
  if (rule.kind === 'daily') return true;
  return (
    rule.interval === 1 && (rule.kind !== 'weekly' || rule.weekdays.length >= ROUTINE_WEEKDAYS)
  );
}
