import * as v from 'valibot';
import { wholeNumber } from '@/rules/records/fields';
import { addDays, addMonths, dateOf, type Day, dayInMonth, monthOf } from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { MAX_INTERVAL } from './schema';

/** A repeat with no fixed days: the next time is this long after the last one was done. */
export const repeatAfterSchema = v.object({
  unit: v.picklist(['day', 'week', 'month', 'year']),
  interval: wholeNumber(1, MAX_INTERVAL),
});

export type RepeatAfter = v.InferOutput<typeof repeatAfterSchema>;

/** When something that was done on `day` is due again. A shorter month gives its last day. */
export function dueAgainOn({ unit, interval }: RepeatAfter, day: Day): Day {
  if (unit === 'day' || unit === 'week') return addDays(day, interval * (unit === 'week' ? 7 : 1));
  return dayInMonth(addMonths(monthOf(day), interval * (unit === 'year' ? 12 : 1)), dateOf(day));
}

export function describeRepeatAfter({ unit, interval }: RepeatAfter): string {
  return `${countOf(interval, unit)} after it was last done`;
}
