import { SWATCHES } from '@/constants/palettes';
import type { Line } from '@/rules/charts/linePlot';
import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Table } from '@/rules/records/table';
import { daysBetween, type Period } from '@/rules/time/days';
import { labsNewestFirst } from './readings';
import type { LabResult, LabSummary } from './schema';

export type DatedResult = LabResult & { lab: LabSummary };

export interface ResultChart {
  name: string;
  unit: string;
  period: Period;
  /** Earliest first, one for each point. */
  results: DatedResult[];
  line: Line & { color: string };
}

/** Case and spaces tell no names or units apart. Signs do, as in "CD4+". */
export function resultKey(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\s/g, '');
}

function unitKey({ unit }: LabResult): string {
  return resultKey(unit).replace(/\u03BC|mc(?=g)/g, 'u');
}

/** Each name's results by `resultKey`, newest first. The names tested last come first. */
export const resultsByName = memoize((labs: Table<LabSummary>) =>
  groupBy(
    labsNewestFirst(labs).flatMap((lab) =>
      (lab.results ?? []).map((result): DatedResult => ({ ...result, lab })),
    ),
    ({ name }) => resultKey(name),
  ),
);

export function latestResults(labs: Table<LabSummary>): DatedResult[] {
  return [...resultsByName(labs).values()].map(([latest]) => latest!);
}

/** Earlier results whose names hold what has been typed, and are not yet `used`. */
export function offeredResults(
  labs: Table<LabSummary>,
  typed: string,
  used: string[],
): LabResult[] {
  const taken = used.map(resultKey);
  return latestResults(labs).filter(
    ({ name }) => resultKey(name).includes(resultKey(typed)) && !taken.includes(resultKey(name)),
  );
}

/** One name's charts: one for each unit that has numbers from more than one day. */
export function chartsOfResults(newestFirst: DatedResult[]): ResultChart[] {
  const numbers = newestFirst.filter(({ value }) => typeof value === 'number');
  return [...groupBy(numbers, unitKey).values()].flatMap((group): ResultChart[] => {
    const { name, unit, lab } = group[0]!;
    const results = group.toReversed();
    const period = { from: results[0]!.lab.date, to: lab.date };
    if (period.from === period.to) return [];
    const points = results.map((result) => {
      const value = Number(result.value);
      const x = daysBetween(period.from, result.lab.date) / daysBetween(period.from, period.to);
      return { x, average: value, lowest: value, highest: value };
    });
    const line = { marker: 'circle', color: SWATCHES.violet.light, points } as const;
    return [{ name, unit, period, results, line }];
  });
}
