import { type DecimalMark, formatNumber, roundTo } from '@/rules/decimals';
import { formatMinutes } from '@/rules/time/wording';
import type { Reading } from './ranges';
import type { LabResult, LabSummary } from './schema';
import type { Measure, Spread, Trend } from './trend';
import { unitOf, UNITS } from './units';

export const DISCLAIMER = 'For personal reference only. Not medical advice.';

/** Enough to write any figure as it was typed. */
export const KEPT_DECIMALS = 6;

export const SPREAD_NAMES = ['Lowest', 'Average', 'Highest'];

function formatHours(hours: number): string {
  return formatMinutes(Math.round(hours * 60));
}

/** A reading as it was entered: "124 / 79", "5.5 mmol/L", "7 h 30 min". */
export function formatReading(reading: Reading, mark: DecimalMark): string {
  if (reading.type === 'bp') return `${reading.systolic} / ${reading.diastolic}`;
  const value = Number(reading.value);
  return reading.type === 'sleep'
    ? formatHours(value)
    : `${formatNumber(value, mark, 3)} ${unitOf(reading)}`;
}

/** A converted or averaged figure. Only sleep carries its unit. */
export function formatFigure(value: number, unit: Measure['unit'], mark: DecimalMark): string {
  if (unit === 'h') return formatHours(value);
  const decimals = unit === 'bpm' ? 0 : UNITS[unit].decimals;
  return roundTo(value, decimals).toFixed(decimals).replace('.', mark);
}

/** In the order of `SPREAD_NAMES`. */
export function formatSpread(
  { lowest, average, highest, unit }: Spread & Measure,
  mark: DecimalMark,
): string[] {
  return [lowest, average, highest].map((value) => formatFigure(value, unit, mark));
}

export function unitName(unit: Measure['unit']): string {
  return unit === 'h' ? 'hours' : unit;
}

/** How to read a chart whose points are averages. */
export function describeGrain({ type, grain }: Trend): string | undefined {
  if (type === 'sleep' && grain === 'day') return 'Each day’s sleep is added up, naps included.';
  if (grain === 'reading') return undefined;
  return `The chart shows each ${grain}’s average and range.`;
}

/** "5.4%", "88 µg/L", "negative". */
export function formatResult({ value, unit }: LabResult, mark: DecimalMark): string {
  const figure = typeof value === 'number' ? formatNumber(value, mark, KEPT_DECIMALS) : value;
  return unit === '' || unit === '%' ? figure + unit : `${figure} ${unit}`;
}

/** A summary's results, one to a line, and then its text. */
export function labText({ results = [], summary }: LabSummary, mark: DecimalMark = '.'): string {
  const lines = results.map((result) => `${result.name} ${formatResult(result, mark)}`);
  return [...lines, summary].join('\n').trim();
}
