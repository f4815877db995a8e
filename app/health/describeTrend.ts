import type { Format } from '@/components/common/format';
import { lengthOf, SPAN_DAYS } from '@/rules/health/periods';
import type { Reading } from '@/rules/health/ranges';
import type { Vital } from '@/rules/health/schema';
import { averageReading, type Trend } from '@/rules/health/trend';
import { formatReading } from '@/rules/health/wording';
import { type Day, daysBetween, type Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';

/** A day of a period. The year is left out only while the whole period is recent. */
export function formatPeriodDay(day: Day, period: Period, today: Day): string {
  const recent = Math.max(daysBetween(period.from, today), lengthOf(period)) <= SPAN_DAYS.quarter;
  return formatDay(day, 'short', recent ? day : undefined);
}

export function describePeriod(period: Period, today: Day): string {
  return [...new Set([period.from, period.to])]
    .map((day) => formatPeriodDay(day, period, today))
    .join(' – ');
}

export function describePulse({ pulse }: Reading): string | undefined {
  return typeof pulse === 'number' ? `${pulse} bpm` : undefined;
}

/** What a touched point of the chart stands for: one reading, or the average of several. */
export function describeReadout(
  trend: Trend,
  readings: Vital[],
  format: Format,
): { headline: string; detail: string } {
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const shown = first === last ? first : averageReading(trend, readings);
  const headline = joinDetails(formatReading(shown, format.decimalMark), describePulse(shown));
  if (first === last)
    return { headline, detail: joinDetails(format.time(first.at), first.context) };

  const dates = describePeriod({ from: dayOf(first.at), to: dayOf(last.at) }, format.today);
  return { headline, detail: joinDetails(`Average of ${readings.length}`, dates) };
}
