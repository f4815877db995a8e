import { DAY_MINUTES } from '@/constants/durations';
import { SWATCHES } from '@/constants/palettes';
import { type Line, type Marker, MARKERS } from '@/rules/charts/linePlot';
import { roundTo } from '@/rules/decimals';
import { groupBy } from '@/rules/groupBy';
import {
  type Day,
  daysBetween,
  monthOf,
  type Period,
  startOfWeek,
  toDayNumber,
} from '@/rules/time/days';
import { dayOf, toMinuteNumber } from '@/rules/time/localTime';
import { byContext, type ReadingGroup } from './contexts';
import { lengthOf } from './periods';
import type { Figure, Reading } from './ranges';
import type { Vital } from './schema';
import { convert, type Unit, unitOf, UNITS, VITAL_NAMES, type VitalType } from './units';

/** Beyond this many points, a chart shows averages. */
const MOST_POINTS = 125;

/** One figure of a vital, as it is charted. */
export interface Measure {
  figure: Figure;
  name: string;
  unit: Unit | 'bpm';
  color: string;
  marker: Marker;
}

export interface Spread {
  lowest: number;
  average: number;
  highest: number;
  /** How many readings have this figure; for sleep, how many days. */
  count: number;
}

export type Grain = 'reading' | 'day' | 'week' | 'month';

/** The readings behind one point of a chart. */
interface Stop extends ReadingGroup {
  x: number;
}

export interface Trend {
  type: VitalType;
  unit: Unit;
  period: Period;
  /** Earliest first. */
  readings: Vital[];
  grain: Grain;
  stops: Stop[];
  /** None when the period has no readings. Sugar has one for each context. */
  series: (Measure & Line & Spread & Pick<ReadingGroup, 'of'>)[];
}

const PRESSURE_MEASURES: Measure[] = [
  {
    figure: 'systolic',
    name: 'Systolic',
    unit: 'mmHg',
    color: SWATCHES.violet.light,
    marker: 'circle',
  },
  {
    figure: 'diastolic',
    name: 'Diastolic',
    unit: 'mmHg',
    color: SWATCHES.teal.light,
    marker: 'square',
  },
  { figure: 'pulse', name: 'Pulse', unit: 'bpm', color: SWATCHES.grey.light, marker: 'diamond' },
];

/** `place` tells the lines of one figure apart. */
function measuresOf(type: VitalType, unit: Unit, place = 0): Measure[] {
  if (type === 'bp') return PRESSURE_MEASURES;
  return [
    {
      figure: 'value',
      name: VITAL_NAMES[type],
      unit,
      color: Object.values(SWATCHES)[place]!.light,
      marker: MARKERS[place % MARKERS.length]!,
    },
  ];
}

function sumByDay(readings: Vital[]): Vital[] {
  return [...groupBy(readings, ({ at }) => dayOf(at)).values()].map((day) => ({
    ...day[0]!,
    value: day.reduce((sum, { value }) => sum + Number(value), 0),
  }));
}

/** Undefined when none of the readings has this figure. A day's night and naps count as one. */
export function spreadOf(readings: Vital[], { figure, unit }: Measure): Spread | undefined {
  let [lowest, highest, sum, count] = [Infinity, -Infinity, 0, 0];
  for (const reading of unit === 'h' ? sumByDay(readings) : readings) {
    const entered = reading[figure];
    if (typeof entered !== 'number') continue;
    const asCharted = unit === reading.unit || unit === 'bpm';
    const value = asCharted ? entered : convert(entered, unitOf(reading), unit);
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
    sum += value;
    count++;
  }
  return count > 0 ? { lowest, average: sum / count, highest, count } : undefined;
}

/** Readings of one vital as one, in `unit`. Sleep is that of an average day. */
export function averageReading(
  { type, unit }: Pick<Trend, 'type' | 'unit'>,
  readings: Vital[],
): Reading {
  const average: Reading = { type, unit };
  for (const measure of measuresOf(type, unit)) {
    const spread = spreadOf(readings, measure);
    if (spread) average[measure.figure] = roundTo(spread.average, UNITS[unit].decimals);
  }
  return average;
}

function combine(spreads: Spread[]): Spread {
  const count = spreads.reduce((sum, spread) => sum + spread.count, 0);
  return {
    lowest: Math.min(...spreads.map(({ lowest }) => lowest)),
    average: spreads.reduce((sum, spread) => sum + spread.average * spread.count, 0) / count,
    highest: Math.max(...spreads.map(({ highest }) => highest)),
    count,
  };
}

function grainOf(type: VitalType, readings: Vital[]): Grain {
  if (type === 'sleep' && sumByDay(readings).length <= MOST_POINTS) return 'day';
  if (readings.length <= MOST_POINTS) return 'reading';
  const days = daysBetween(dayOf(readings[0]!.at), dayOf(readings.at(-1)!.at));
  return days <= MOST_POINTS ? 'day' : days <= MOST_POINTS * 7 ? 'week' : 'month';
}

function gather(readings: Vital[], grain: Grain, weekStart: number): Vital[][] {
  if (grain === 'reading') return readings.map((reading) => [reading]);
  const keyOf = { day: dayOf, week: (day: Day) => startOfWeek(day, weekStart), month: monthOf }[
    grain
  ];
  return [...groupBy(readings, ({ at }) => keyOf(dayOf(at))).values()];
}

/** Places a period's readings on its time axis. */
export function trendOf(
  subject: Pick<Trend, 'type' | 'unit' | 'period' | 'readings'>,
  weekStart: number,
): Trend {
  const { type, unit, period, readings } = subject;
  const start = toDayNumber(period.from) * DAY_MINUTES;
  const minutes = lengthOf(period) * DAY_MINUTES;
  const grain = grainOf(type, readings);
  const groups = type === 'sugar' ? byContext(readings) : [{ readings }];
  const trend: Trend = { ...subject, grain, stops: [], series: [] };
  for (const [place, { of, readings: own }] of groups.entries()) {
    const stops = gather(own, grain, weekStart).map((group) => {
      const middle = (toMinuteNumber(group[0]!.at) + toMinuteNumber(group.at(-1)!.at)) / 2;
      return { x: (middle - start) / minutes, of, readings: group };
    });
    trend.stops.push(...stops);
    for (const measure of measuresOf(type, unit, place)) {
      const points = stops.flatMap((stop) => {
        const spread = spreadOf(stop.readings, measure);
        return spread ? [{ x: stop.x, ...spread }] : [];
      });
      if (points.length > 0) trend.series.push({ ...measure, ...combine(points), of, points });
    }
  }
  return trend;
}

/** The readings behind the point at `x`. Two contexts may have one there, and are never mixed. */
export function readingsAt({ stops }: Trend, x: number | undefined): ReadingGroup | undefined {
  const [first, ...others] = stops.filter((stop) => stop.x === x);
  const alike = others.flatMap(({ of, readings }) => (of === first?.of ? readings : []));
  return first && { of: first.of, readings: first.readings.concat(alike) };
}
