import { followStart } from '@/rules/recurrence/draft';
import { countBefore, nextOccurrences, previousOccurrences } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  earlier,
  later,
  monthOf,
  startOfMonth,
} from '@/rules/time/days';

const SHORTEST_MONTH_DAYS = 28;

/** A repeat begun on `start`, whose occurrence on `slot` was edited to fall on `day` by `next`. */
export interface PatternEdit {
  rule: Recurrence;
  start: Day;
  slot: Day;
  next: Recurrence;
  day: Day;
}

/**
 * - `kept`: the day is the same.
 * - `along`: it moved to another of the repeat's own days.
 * - `shifted`: it moved, and every other occurrence can move in the same way.
 * - `astray`: it moved to where the repeat cannot follow, as from "weekdays" to a Saturday.
 * - `replaced`: the user chose another repeat.
 */
type PatternChange = 'kept' | 'along' | 'shifted' | 'astray' | 'replaced';

function endless(rule: Recurrence): Recurrence {
  return { ...rule, until: null, count: undefined };
}

function firstFrom(rule: Recurrence, start: Day, from: Day): Day {
  return nextOccurrences(endless(rule), start, from, 1)[0] ?? from;
}

function patternText({ kind, interval, weekdays, monthDay, nthWeekday }: Recurrence): string {
  if (kind === 'daily') return kind;
  const inMonth = nthWeekday ? [nthWeekday.nth, nthWeekday.weekday] : [monthDay];
  return [kind, interval, ...{ weekly: weekdays, monthly: inMonth, everyNDays: [] }[kind]].join();
}

export function patternChangeOf({ rule, slot, next, day }: PatternEdit): PatternChange {
  if (patternText(next) !== patternText(followStart(rule, slot, day))) return 'replaced';
  if (day === slot) return 'kept';
  if (firstFrom(next, day, day) !== day) return 'astray';
  const last = later(slot, day);
  const sameDays =
    patternText(next) === patternText(rule) && firstFrom(rule, earlier(slot, day), last) === last;
  return sameDays ? 'along' : 'shifted';
}

/** A start at least `days` before `day`, from which the rule still falls on `day`. */
function rewind({ kind, interval }: Recurrence, day: Day, days: number): Day {
  if (kind === 'monthly') {
    const periods = Math.ceil(days / SHORTEST_MONTH_DAYS / interval);
    return startOfMonth(addMonths(monthOf(day), -periods * interval));
  }
  const period = kind === 'weekly' ? interval * 7 : interval;
  return addDays(day, -Math.ceil(days / period) * period);
}

/** Where the whole repeat begins after the edit, in step with the edited occurrence. */
export function startAfter(edit: PatternEdit): Day {
  const { rule, start, slot, next, day } = edit;
  const before = countBefore(rule, start, slot);
  if (before === 0) return day;
  if (patternChangeOf(edit) === 'shifted') {
    const origin = rewind(next, day, daysBetween(start, slot) + 7);
    return previousOccurrences(endless(next), origin, day, before).at(-1) ?? day;
  }
  const [from, first] = [earlier(start, day), firstFrom(next, day, day)];
  return firstFrom(next, rewind(next, first, daysBetween(from, first)), from);
}

/** What becomes of these days of the repeat: in a shift, the fifth stays the fifth. */
export function slotsAfter(edit: PatternEdit, slots: Day[]): Day[] {
  if (patternChangeOf(edit) !== 'shifted') return slots;
  const rule = endless(edit.rule);
  const start = startAfter(edit);
  const needed = countBefore(rule, edit.start, slots.reduce(later, edit.start)) + 1;
  const days = nextOccurrences(endless(edit.next), start, start, needed);
  return slots.map((slot) => {
    // A day left over from an earlier pattern is no occurrence, and must not become one.
    const falls = nextOccurrences(rule, edit.start, slot, 1)[0] === slot;
    return (falls && days[countBefore(rule, edit.start, slot)]) || slot;
  });
}
