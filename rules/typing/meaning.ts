import type { HabitSchedule } from '@/rules/habits/schema';
import type { EntryDraft, EntryType } from '@/rules/quickEntry/draft';
import type { RepeatAfter } from '@/rules/recurrence/repeatAfter';
import { addDays, addMonths, dateOf, type Day, dayInMonth, monthOf } from '@/rules/time/days';
import { type Clock, makeClock } from '@/rules/time/localTime';

/** What "night" stands for. */
export const NIGHT = makeClock(20);

export type Span = { days: number } | { months: number };

/** What typed words say about an entry. */
export interface Meaning {
  type?: EntryType;
  day?: Day;
  /** The day was named by its weekday alone, so it may as well be the one a week later. */
  byWeekday?: boolean;
  /** The day was named as "today", "tonight" or "tomorrow", so it may reach into the next date. */
  byUserDay?: boolean;
  /** "Someday". */
  undated?: boolean;
  /** In order. */
  times?: Clock[];
  /** What "morning" or "tonight" stands for when no time is given. */
  roughTimes?: Clock[];
  /** How many times "twice a day" promises. */
  timesADay?: number;
  /** From the start to the end. */
  minutes?: number;
  repeat?: Pick<HabitSchedule, 'kind'> & Partial<HabitSchedule>;
  repeatAfter?: RepeatAfter;
  /** The weekdays that "except" leaves of a repeat. */
  onlyOn?: number[];
  /** How long a repeat goes on or, without one, how many days an event takes. */
  span?: Span;
  until?: Day;
  count?: number;
  /** What a counted habit aims at. */
  goal?: HabitSchedule['goal'];
  /** How a medicine is taken. */
  dosing?: Pick<EntryDraft, 'dose' | 'taper' | 'asNeeded'>;
}

export function isAtNight({ roughTimes }: Meaning): boolean {
  return roughTimes?.[0] === NIGHT;
}

export function lastDayOfSpan(start: Day, span: Span): Day {
  return 'days' in span
    ? addDays(start, span.days - 1)
    : addDays(dayInMonth(addMonths(monthOf(start), span.months), dateOf(start)), -1);
}
