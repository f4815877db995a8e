import type { Format } from '@/components/common/format';
import { lengthOf, type Period, SPAN_DAYS } from '@/rules/health/periods';
import type { Vital } from '@/rules/health/schema';
import { spreadOf, type Trend } from '@/rules/health/trend';
import { UNITS } from '@/rules/health/units';
import { formatReading } from '@/rules/health/wording';
import { type Day, daysBetween } from '@/rules/time/days';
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

export function describePulse({ pulse }: { pulse?: number }): string | undefined {
  return pulse === undefined ? undefined : `${pulse} bpm`;
}

/** What a touched point of the chart stands for: one reading, or the average of several. */
export function describeReadout(
  { type, unit, series }: Trend,
  readings: Vital[],
  format: Format,
): { headline: string; detail: string } {
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const averages = series.map((measure) => {
    const average = spreadOf(readings, measure)?.average;
    return [measure.figure, average && Number(average.toFixed(UNITS[unit].decimals))] as const;
  });
  const shown =
    first === last ? first : { type, unit, pulse: undefined, ...Object.fromEntries(averages) };
  return {
    headline: joinDetails(formatReading(shown, format.decimalMark), describePulse(shown)),
    detail:
      first === last
        ? joinDetails(format.time(first.at), first.context)
        : joinDetails(
            `Average of ${readings.length}`,
            describePeriod({ from: dayOf(first.at), to: dayOf(last.at) }, format.today),
          ),
  };
}
