import * as v from 'valibot';
import { memoize } from '@/rules/memoize';
import { typedCount, wholeNumber } from '@/rules/records/fields';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import { addDays, addMonths, dateOf, type Day, dayInMonth, monthOf } from '@/rules/time/days';
import { countOf } from '@/rules/words';

const MAX_CYCLE_INTERVAL = 99;
/** Every month has this many days. */
export const SHORTEST_MONTH = 28;
/** As a day of the month, this means the last one. */
export const LONGEST_MONTH = 31;

export const CYCLES = {
  weekly: { unit: 'week', timesAYear: 52 },
  monthly: { unit: 'month', timesAYear: 12 },
  yearly: { unit: 'year', timesAYear: 1 },
} as const;

/** How a bill or a regular income comes round. */
export const cycleSchema = v.object({
  cycle: v.picklist(['weekly', 'monthly', 'yearly']),
  /** How many cycles lie between two dates: quarterly is 3 monthly ones. */
  interval: v.optional(wholeNumber(1, MAX_CYCLE_INTERVAL)),
  /** The day of the month to return to after a shorter month. */
  anchorDay: v.optional(wholeNumber(1, LONGEST_MONTH)),
});

export type Cycle = v.InferOutput<typeof cycleSchema>;
export type DatedCycle = Cycle & { nextDue: Day };

/** A cycle as a form holds it. `anchorDay` outlasts a date that does not fall on it. */
export interface CycleDraft {
  cycle: Cycle['cycle'];
  interval: string;
  anchorDay: number;
}

export const typedInterval = typedCount(1, MAX_CYCLE_INTERVAL);

export function toCycleDraft(given: Cycle | undefined, day: Day): CycleDraft {
  const { cycle = 'monthly', interval = 1, anchorDay = dateOf(day) } = given ?? {};
  return { cycle, interval: String(interval), anchorDay };
}

export const ruleOf = memoize(
  ({ cycle, interval = 1, anchorDay, nextDue }: DatedCycle): Recurrence =>
    cycle === 'weekly'
      ? repeating('everyNDays', { interval: interval * 7 })
      : repeating('monthly', {
          interval: cycle === 'yearly' ? interval * 12 : interval,
          monthDay: anchorDay ?? dateOf(nextDue),
        }),
);

/** Nothing older is logged by itself: a year mistyped as 1027 would bury the records. */
export function oldestToLog(today: Day): Day {
  return addDays(today, -10 * 365);
}

export function oneCycleAfter(cycle: DatedCycle, day: Day): Day {
  const { kind, interval, monthDay } = ruleOf(cycle);
  return kind === 'monthly'
    ? dayInMonth(addMonths(monthOf(day), interval), monthDay)
    : addDays(day, interval);
}

/** The day of the month that a date stands for: 28 February is the 31st, if that is `wanted`. */
export function anchorDayOf(day: Day, wanted?: number): number {
  return wanted && dayInMonth(monthOf(day), wanted) === day ? wanted : dateOf(day);
}

/** "monthly", "quarterly", "every 2 years". */
export function describeCycle({ cycle, interval = 1 }: Cycle): string {
  if (interval === 1) return cycle;
  if (cycle === 'monthly' && interval === 3) return 'quarterly';
  return `every ${countOf(interval, CYCLES[cycle].unit)}`;
}
