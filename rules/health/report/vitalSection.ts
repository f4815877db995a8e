import type { DecimalMark } from '@/rules/decimals';
import { groupBy } from '@/rules/groupBy';
import { averagesOf } from '@/rules/health/averages';
import type { Vital } from '@/rules/health/schema';
import { type Measure, spreadOf, type Trend } from '@/rules/health/trend';
import { convert, type Unit, unitOf, VITAL_NAMES } from '@/rules/health/units';
import {
  describeGrain,
  formatFigure,
  formatReading,
  formatSpread,
  SPREAD_NAMES,
  unitName,
} from '@/rules/health/wording';
import { oneAStep, type Steps } from '@/rules/steps';
import { monthOf } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import { formatClock, formatDay, formatMonth } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { chartOf, legendOf } from './chart';
import type { Tables } from './contents';
import { type Content, type Html, longTable, markup, table } from './html';
import type { ReportConventions } from './style';

/** As it was entered, and also as it is charted if that differs. */
function readingCell(vital: Vital, unit: Unit, mark: DecimalMark): Content {
  const entered = formatReading(vital, mark);
  if (unitOf(vital) === unit) return entered;
  const charted = formatFigure(convert(Number(vital.value), unitOf(vital), unit), unit, mark);
  return markup`${entered} <small>(${charted} ${unit})</small>`;
}

function readingsTable(
  { type, unit, readings, series }: Trend,
  { decimalMark, clock24 }: ReportConventions,
): Steps<Html> {
  const withPulse = series.some(({ figure }) => figure === 'pulse');
  return longTable(
    'readings',
    [
      'Date',
      'Time',
      type === 'bp' ? 'Pressure, mmHg' : VITAL_NAMES[type],
      ...(withPulse ? ['Pulse, bpm'] : []),
      'Context',
    ],
    readings,
    (vital) => [
      formatDay(dayOf(vital.at), 'medium'),
      formatClock(clockOf(vital.at), clock24),
      readingCell(vital, unit, decimalMark),
      ...(withPulse ? [vital.pulse] : []),
      vital.context,
    ],
  );
}

function spreadCell(readings: Vital[], measure: Measure, mark: DecimalMark): Content {
  const spread = spreadOf(readings, measure);
  if (!spread) return undefined;
  const [lowest, average, highest] = formatSpread({ ...measure, ...spread }, mark);
  return markup`${average} <small>(${lowest} – ${highest})</small>`;
}

/** The readings that may share an average: all of them, or for sugar those of each context. */
function groupsOf(trend: Trend): { of?: string; readings: Vital[] }[] {
  return trend.type === 'sugar' ? averagesOf(trend) : [trend];
}

function* monthsTable(trend: Trend, mark: DecimalMark): Steps<Html> {
  // The lines of sugar are all of one figure.
  const series = trend.type === 'sugar' ? trend.series.slice(0, 1) : trend.series;
  const months = [...groupBy(trend.readings, ({ at }) => monthOf(dayOf(at)))];
  const rows = yield* oneAStep(months, ([month, all]) =>
    groupsOf({ ...trend, readings: all }).map(({ of, readings }) => [
      markup`${formatMonth(month)} <small>${of}</small>`,
      readings.length,
      ...series.map((measure) => spreadCell(readings, measure, mark)),
    ]),
  );
  const headings = series.map(
    ({ name, unit }) => markup`${name}, ${unitName(unit)}<br><small>average (range)</small>`,
  );
  return table('months', ['Month', 'Readings', ...headings], rows.flat());
}

export function* vitalSection(
  trend: Trend,
  tables: Tables,
  conventions: ReportConventions,
): Steps<Html> {
  yield;
  const figures =
    tables === 'months'
      ? yield* monthsTable(trend, conventions.decimalMark)
      : yield* readingsTable(trend, conventions);
  const { type, unit, readings, series } = trend;
  const mark = conventions.decimalMark;
  const spreads = series.map((line) => [
    markup`${legendOf(line)} ${line.of ?? line.name}, ${unitName(line.unit)}`,
    ...formatSpread(line, mark),
  ]);
  return markup`
    <section>
      <div class="together">
        <h2>${VITAL_NAMES[type]} <small>${joinDetails(unitName(unit), countOf(readings.length, 'reading'))}</small></h2>
        ${chartOf(VITAL_NAMES[type], trend.period, series, mark)}
        <p class="quiet">${describeGrain(trend)}</p>
        ${table('spreads', ['Whole period', ...SPREAD_NAMES], spreads)}
      </div>
      ${figures}
    </section>`;
}
