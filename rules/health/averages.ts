import { clockOf } from '@/rules/time/localTime';
import { byContext, type ReadingGroup } from './contexts';
import type { Reading } from './ranges';
import type { Vital } from './schema';
import { averageReading, type Trend } from './trend';

const MORNING = { from: '04:00', before: '12:00' };
/** An evening lasts until the morning begins. */
const EVENING_FROM = '17:00';

export interface Average extends ReadingGroup {
  average: Reading;
}

function byTimeOfDay(readings: Vital[]): ReadingGroup[] {
  const taken = (holds: (clock: string) => boolean): Vital[] =>
    readings.filter(({ at }) => holds(clockOf(at)));
  return [
    { readings },
    { of: 'Mornings', readings: taken((at) => at >= MORNING.from && at < MORNING.before) },
    { of: 'Evenings', readings: taken((at) => at >= EVENING_FROM || at < MORNING.from) },
  ];
}

/** Pressure is also averaged by time of day. Sugar is averaged by context, and never across them. */
export function averagesOf(trend: Pick<Trend, 'type' | 'unit' | 'readings'>): Average[] {
  const { type, readings } = trend;
  const groups =
    type === 'bp' ? byTimeOfDay(readings) : type === 'sugar' ? byContext(readings) : [{ readings }];
  return groups
    .filter((group) => group.readings.length > 0)
    .map((group) => ({ ...group, average: averageReading(trend, group.readings) }));
}
