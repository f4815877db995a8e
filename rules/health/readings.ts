import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Table } from '@/rules/records/table';
import { compareText, monthOf, type Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { holds } from './periods';
import type { LabSummary, Vital } from './schema';
import { readUnit, type Unit, unitOf, UNITS_OF, type VitalType } from './units';

const inOrder = memoize((month: readonly Vital[]) =>
  [...month].sort((a, b) => compareText(a.at, b.at)),
);
const byType = memoize((month: readonly Vital[]) => groupBy(inOrder(month), ({ type }) => type));

function readingsIn(month: readonly Vital[], type?: VitalType): Vital[] {
  if (!type) return inOrder(month);
  // Looking for a vital that was never recorded must not sort every month.
  return month.some((vital) => vital.type === type) ? byType(month).get(type)! : [];
}

/** Earliest first. */
export function readingsBetween(vitals: Table<Vital>, type: VitalType, period: Period): Vital[] {
  const [first, last] = [monthOf(period.from), monthOf(period.to)];
  return vitals.months().flatMap((month) => {
    if (month < first || month > last) return [];
    const readings = readingsIn(vitals.inMonth(month), type);
    const whole = month > first && month < last;
    return whole ? readings : readings.filter(({ at }) => holds(period, dayOf(at)));
  });
}

export function firstReading(vitals: Table<Vital>, type: VitalType): Vital | undefined {
  for (const month of vitals.months()) {
    const [reading] = readingsIn(vitals.inMonth(month), type);
    if (reading) return reading;
  }
  return undefined;
}

/** Of one vital, or of any. */
export function latestReading(vitals: Table<Vital>, type?: VitalType): Vital | undefined {
  for (const month of vitals.months().toReversed()) {
    const reading = readingsIn(vitals.inMonth(month), type).at(-1);
    if (reading) return reading;
  }
  return undefined;
}

type Source = Pick<Records, 'settings' | 'vitals'>;

/** The unit for a new reading: the one used last, unless every reading in it has gone. */
export function lastUnit({ settings, vitals }: Source, type: VitalType): Unit {
  const remembered = readUnit(type, settings.lastUnits?.[type] ?? '');
  const latest = latestReading(vitals, type);
  if (!latest) return remembered ?? UNITS_OF[type][0];
  if (!remembered || remembered === unitOf(latest)) return unitOf(latest);
  const inUse = vitals
    .batches()
    .some((batch) => batch.some((vital) => vital.type === type && unitOf(vital) === remembered));
  return inUse ? remembered : unitOf(latest);
}

/** The unit of a vital's chart and averages. */
export function chartUnit(source: Source, type: VitalType): Unit {
  return readUnit(type, source.settings.chartUnits?.[type] ?? '') ?? lastUnit(source, type);
}

export const labsNewestFirst = memoize((labs: Table<LabSummary>): readonly LabSummary[] =>
  [...labs.all()].sort((a, b) => compareText(b.date, a.date) || compareText(a.title, b.title)),
);
