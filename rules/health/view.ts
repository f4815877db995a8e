import type { Records } from '@/rules/records/records';
import { type Day, earlier, later, type Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { holds, periodOf, type Span, spanReaching } from './periods';
import { chartUnit, firstReading, latestReading, readingsBetween } from './readings';
import type { Vital } from './schema';
import { type Trend, trendOf } from './trend';
import { VITAL_TYPES, type VitalType } from './units';

/** Which readings the Vitals tab shows. */
export interface VitalsView {
  type: VitalType;
  span: Span;
  /** How many periods before the current one. */
  back: number;
}

type Source = Pick<Records, 'vitals' | 'settings'>;

/** Fills in what the user has not chosen, so that the tab opens on something they have recorded. */
export function settleView(
  { vitals }: Source,
  chosen: Partial<VitalsView>,
  today: Day,
): VitalsView {
  const type = chosen.type ?? VITAL_TYPES.find((each) => latestReading(vitals, each)) ?? 'bp';
  const latest = latestReading(vitals, type)?.at ?? today;
  return {
    type,
    span: chosen.span ?? spanReaching(dayOf(latest), today, 'month'),
    back: chosen.back ?? 0,
  };
}

/** The least change to a view that brings a reading into it. */
export function viewShowing(
  view: VitalsView,
  { type, at }: Pick<Vital, 'type' | 'at'>,
  today: Day,
): VitalsView {
  if (holds(periodOf(view.span, today, view.back), dayOf(at))) return { ...view, type };
  return { type, span: spanReaching(dayOf(at), today, view.span), back: 0 };
}

/** From the first reading to today, and never less than a week. */
function periodAround(readings: Vital[], today: Day): Period {
  return {
    from: earlier(dayOf(readings[0]!.at), periodOf('week', today).from),
    to: later(dayOf(readings.at(-1)!.at), today),
  };
}

/** Undefined when the vital has never been recorded. */
export function viewedTrend(
  source: Source,
  { type, span, back }: VitalsView,
  today: Day,
): (Trend & { hasEarlier: boolean }) | undefined {
  const first = firstReading(source.vitals, type);
  if (!first) return undefined;
  const asked = periodOf(span, today, back);
  const readings = readingsBetween(source.vitals, type, asked);
  const period = span === 'all' && readings.length > 0 ? periodAround(readings, today) : asked;
  const trend = trendOf(
    { type, unit: chartUnit(source, type), period, readings },
    source.settings.weekStart,
  );
  return { ...trend, hasEarlier: dayOf(first.at) < period.from };
}
