import * as v from 'valibot';
import { dayField, wholeNumber } from '@/rules/records/fields';

export const MAX_INTERVAL = 365;
export const MAX_COUNT = 9999;

const weekdayField = wholeNumber(0, 6);

export const recurrenceSchema = v.object({
  kind: v.picklist(['daily', 'weekly', 'monthly', 'everyNDays']),
  /** Days, weeks or months; `daily` ignores it. Yearly is monthly with an interval of 12. */
  interval: wholeNumber(1, MAX_INTERVAL),
  /** For `weekly`; empty means the weekday of the start. */
  weekdays: v.array(weekdayField),
  monthDay: wholeNumber(1, 31),
  until: v.nullable(dayField),
  /** For `monthly`, in place of `monthDay`: "second Tuesday". An `nth` of -1 is the last. */
  nthWeekday: v.optional(v.object({ nth: v.picklist([1, 2, 3, 4, -1]), weekday: weekdayField })),
  /** Ends after this many times. */
  count: v.optional(wholeNumber(1, MAX_COUNT)),
  /** Where weeks begin when the interval skips some; Monday unless given. */
  weekStart: v.optional(weekdayField),
});

/** A reminder's rule, which can also be a cycle. */
export const cyclingRecurrenceSchema = v.object({
  ...recurrenceSchema.entries,
  /** For `everyNDays`: it falls on this many days in a row, such as 21 of every 28. */
  daysOn: v.optional(wholeNumber(1, MAX_INTERVAL)),
});

export type Recurrence = v.InferOutput<typeof cyclingRecurrenceSchema>;

export type NthWeekday = NonNullable<Recurrence['nthWeekday']>;

export function repeating(kind: Recurrence['kind'], details: Partial<Recurrence> = {}): Recurrence {
  return { kind, interval: 1, weekdays: [], monthDay: 1, until: null, ...details };
}
