import type { EntryType } from '@/rules/quickEntry/draft';
import type { Recurrence } from '@/rules/recurrence/schema';
import { addDays, addMonths, dateOf, type Day, dayInMonth, monthOf } from '@/rules/time/days';
import type { Clock } from '@/rules/time/localTime';

export type Span = { days: number } | { months: number };

/** What typed words say about an entry. */
export interface Meaning {
  type?: EntryType;
  day?: Day;
  /** In order. */
  times?: Clock[];
  /** From the start to the end. */
  minutes?: number;
  repeat?: Pick<Recurrence, 'kind'> & Partial<Recurrence>;
  /** How long a repeat goes on or, without one, how many days an event takes. */
  span?: Span;
  until?: Day;
  count?: number;
}

export function dayAfterSpan(start: Day, span: Span): Day {
  return 'days' in span
    ? addDays(start, span.days)
    : dayInMonth(addMonths(monthOf(start), span.months), dateOf(start));
}

export function lastDayOfSpan(start: Day, span: Span): Day {
  return addDays(dayAfterSpan(start, span), -1);
}
