import type { Format } from '@/components/common/format';
import type { ReadingGroup } from '@/rules/health/contexts';
import { lengthOf, SPAN_DAYS } from '@/rules/health/periods';
import type { Reading } from '@/rules/health/ranges';
import { latestReading, readingsBetween } from '@/rules/health/readings';
import { averageReading, type Trend } from '@/rules/health/trend';
import type { VitalType } from '@/rules/health/units';
import { formatReading, formatSpread } from '@/rules/health/wording';
import type { Records } from '@/rules/records/records';
import { type Day, daysBetween, type Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import type { Caption } from './ChartCaption';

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
  { of, readings }: ReadingGroup,
  format: Format,
): Caption {
  const [first, last] = [readings[0]!, readings.at(-1)!];
  const shown = first === last ? first : averageReading(trend, readings);
  const headline = joinDetails(formatReading(shown, format.decimalMark), describePulse(shown));
  if (first === last)
    return { headline, detail: joinDetails(format.time(first.at), first.context) };

  const dates = describePeriod({ from: dayOf(first.at), to: dayOf(last.at) }, format.today);
  const ofSleep = dayOf(first.at) === dayOf(last.at) ? 'In all' : 'Average a day';
  const what = trend.type === 'sleep' ? ofSleep : `Average of ${readings.length}`;
  return { headline, detail: joinDetails(what, dates, of) };
}

/** Each line's name, with its lowest and highest. Pulse has no tile for its average. */
export function describeLines({ series }: Trend, { decimalMark }: Format): Caption[] {
  return series.map((line) => {
    const [lowest, average, highest] = formatSpread(line, decimalMark);
    const headline = [...new Set([lowest, highest])].join(' – ');
    if (series.length === 1) return { headline, detail: 'Lowest to highest' };
    const detail = line.figure === 'pulse' ? `Pulse, average ${average}` : (line.of ?? line.name);
    return { headline, detail, line };
  });
}

/** The latest reading. For sleep it is that day's total, so that a nap does not hide the night. */
export function describeLatest(
  { vitals }: Records,
  type: VitalType,
  format: Format,
): Caption | undefined {
  const latest = latestReading(vitals, type);
  if (!latest) return undefined;
  if (type !== 'sleep')
    return { headline: formatReading(latest, format.decimalMark), detail: format.time(latest.at) };
  const day = dayOf(latest.at);
  const total = averageReading(
    { type, unit: 'h' },
    readingsBetween(vitals, type, { from: day, to: day }),
  );
  return {
    headline: formatReading(total, format.decimalMark),
    detail: format.nearDayOf(latest.at),
  };
}
