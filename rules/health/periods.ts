import {
  addDays,
  type Day,
  daysBetween,
  FIRST_DAY,
  LAST_DAY,
  type Period,
} from '@/rules/time/days';

export const SPANS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type Span = (typeof SPANS)[number];

export const SPAN_DAYS = { week: 7, month: 30, quarter: 91, year: 365 };

/** The period that ends today, or the one `back` whole periods before it. */
export function periodOf(span: Span, today: Day, back = 0): Period {
  if (span === 'all') return { from: FIRST_DAY, to: LAST_DAY };
  const to = addDays(today, -back * SPAN_DAYS[span]);
  return { from: addDays(to, 1 - SPAN_DAYS[span]), to };
}

export function holds({ from, to }: Period, day: Day): boolean {
  return day >= from && day <= to;
}

export function lengthOf({ from, to }: Period): number {
  return daysBetween(from, to) + 1;
}

/** The shortest span, from `least` up, that reaches from today to `day`. */
export function spanReaching(day: Day, today: Day, least: Span): Span {
  return (
    SPANS.slice(SPANS.indexOf(least)).find((span) => holds(periodOf(span, today), day)) ?? 'all'
  );
}

/** Evenly spaced days from the first to the last, for an axis. */
export function daysAcross(period: Period, count: number): Day[] {
  const length = lengthOf(period);
  return Array.from({ length: count }, (_, i) =>
    addDays(period.from, Math.min(Math.floor((length * i) / (count - 1)), length - 1)),
  );
}
