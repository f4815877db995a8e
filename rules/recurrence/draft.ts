import * as v from 'valibot';
import { typedCount } from '@/rules/records/fields';
import {
  addDays,
  dateOf,
  type Day,
  monthLength,
  toMonthNumber,
  weekdayOf,
} from '@/rules/time/days';
import { nextOccurrences } from './expand';
import { MAX_COUNT, MAX_INTERVAL, type NthWeekday, type Recurrence, repeating } from './schema';

type RepeatUnit = 'day' | 'week' | 'month' | 'year';

/** A rule as the repeat editor holds it, with numbers still as typed. */
export interface RepeatDraft {
  unit: RepeatUnit;
  interval: string;
  weekdays: number[];
  nthWeekday: NthWeekday | null;
  monthDay: string;
  ends: 'never' | 'until' | 'count';
  until: Day;
  count: string;
}

export const NEVER_FALLS = 'The repeat ends before its first date.';

export function everFalls(rule: Recurrence | null, start: Day): boolean {
  return !rule || nextOccurrences(rule, start, start, 1).length > 0;
}

/** The ways in which a day is an nth weekday: "the fourth Friday", "the last Friday". */
export function nthWeekdaysOf(day: Day): NthWeekday[] {
  const counted = ([1, 2, 3, 4] as const).filter((nth) => nth === Math.ceil(dateOf(day) / 7));
  const last = dateOf(day) + 7 > monthLength(toMonthNumber(day)) ? ([-1] as const) : [];
  return [...counted, ...last].map((nth) => ({ nth, weekday: weekdayOf(day) }));
}

/** The usual rules for something that starts on `day`. */
export function commonRules(day: Day): Recurrence[] {
  return [
    repeating('daily'),
    repeating('weekly', { weekdays: [1, 2, 3, 4, 5] }),
    repeating('weekly', { weekdays: [weekdayOf(day)] }),
    repeating('monthly', { monthDay: dateOf(day) }),
    repeating('monthly', { monthDay: dateOf(day), interval: 12 }),
  ];
}

/** Keeps "weekly on Tuesday" or "monthly on day 8" in step when the start moves to another day. */
export function followStart<Rule extends Recurrence | null>(rule: Rule, from: Day, to: Day): Rule {
  if (!rule || from === to || nextOccurrences({ ...rule, until: null }, from, from, 1)[0] !== from)
    return rule;
  if (rule.kind === 'weekly' && rule.weekdays.length === 1)
    return { ...rule, weekdays: [weekdayOf(to)] };
  if (rule.kind !== 'monthly' || nextOccurrences(rule, to, to, 1)[0] === to) return rule;
  const nthWeekday = rule.nthWeekday && nthWeekdaysOf(to).at(rule.nthWeekday.nth < 0 ? -1 : 0);
  return { ...rule, monthDay: dateOf(to), nthWeekday };
}

function unitOf({ kind, interval }: Recurrence): RepeatUnit {
  if (kind === 'monthly') return interval % 12 === 0 ? 'year' : 'month';
  return kind === 'weekly' ? 'week' : 'day';
}

export function toRepeatDraft(rule: Recurrence, start: Day): RepeatDraft {
  const unit = unitOf(rule);
  return {
    unit,
    interval: String(rule.kind === 'daily' ? 1 : rule.interval / (unit === 'year' ? 12 : 1)),
    weekdays: rule.weekdays.length > 0 ? rule.weekdays : [weekdayOf(start)],
    nthWeekday: rule.nthWeekday ?? null,
    monthDay: String(rule.kind === 'monthly' ? rule.monthDay : dateOf(start)),
    ends: rule.count ? 'count' : rule.until ? 'until' : 'never',
    until: rule.until ?? addDays(start, 30),
    count: String(rule.count ?? 10),
  };
}

export interface RepeatReading {
  rule: Recurrence | null;
  errors: Partial<Record<keyof RepeatDraft, string>>;
}

/** Reads only the fields that the chosen unit and ending use. */
export function readRepeatDraft(draft: RepeatDraft, start: Day, weekStart: number): RepeatReading {
  const errors: RepeatReading['errors'] = {};
  function numberIn(field: 'interval' | 'monthDay' | 'count', max: number): number {
    const result = v.safeParse(typedCount(1, max), draft[field]);
    if (result.success) return result.output;
    errors[field] = result.issues[0].message;
    return 1;
  }
  function pattern(): Recurrence {
    const months = draft.unit === 'year' ? 12 : 1;
    const interval = numberIn('interval', Math.floor(MAX_INTERVAL / months)) * months;
    if (draft.unit === 'day')
      return repeating(interval === 1 ? 'daily' : 'everyNDays', { interval });
    if (draft.unit === 'week') {
      if (draft.weekdays.length === 0) errors.weekdays = 'Choose at least one day.';
      const weekdays = [...draft.weekdays].sort();
      return repeating('weekly', { interval, weekdays, ...(interval > 1 && { weekStart }) });
    }
    const { nthWeekday } = draft;
    return repeating(
      'monthly',
      nthWeekday ? { interval, nthWeekday } : { interval, monthDay: numberIn('monthDay', 31) },
    );
  }
  const rule = pattern();
  if (draft.ends === 'count') rule.count = numberIn('count', MAX_COUNT);
  if (draft.ends === 'until') rule.until = draft.until;
  if (!everFalls(rule, start)) errors.until = NEVER_FALLS;
  return { rule: Object.keys(errors).length > 0 ? null : rule, errors };
}
