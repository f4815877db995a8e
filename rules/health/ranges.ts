import { type DecimalMark, formatNumber, readNumber } from '@/rules/decimals';
import { MAX_MMOL, type Unit, unitOf, type VitalType } from './units';

export type Figure = 'systolic' | 'diastolic' | 'pulse' | 'value';

/** What was measured, without when. A `Vital` is one. */
export type Reading = { type: VitalType; unit: string } & { [Name in Figure]?: number | null };

export interface Problem {
  figure: Figure;
  message: string;
}

interface Range {
  name: string;
  min: number;
  max: number;
  unit: string;
}

const PRESSURE_RANGES: Record<Exclude<Figure, 'value'>, Range> = {
  systolic: { name: 'Systolic', min: 50, max: 260, unit: 'mmHg' },
  diastolic: { name: 'Diastolic', min: 30, max: 160, unit: 'mmHg' },
  pulse: { name: 'Pulse', min: 20, max: 300, unit: 'bpm' },
};

const VALUE_RANGES: Record<Exclude<Unit, 'mmHg'>, Range> = {
  'mg/dL': { name: 'Blood sugar', min: 10, max: 700, unit: 'mg/dL' },
  'mmol/L': { name: 'Blood sugar', min: 0.5, max: MAX_MMOL, unit: 'mmol/L' },
  kg: { name: 'Weight', min: 1, max: 500, unit: 'kg' },
  lb: { name: 'Weight', min: 2.3, max: 1102.3, unit: 'lb' },
  h: { name: 'Sleep', min: 0, max: 24, unit: 'hours' },
};

/** The figures that are missing or outside what a record may hold, in the reading's own unit. */
export function rangeProblems(reading: Reading, mark: DecimalMark = '.'): Problem[] {
  const problems: Problem[] = [];
  function hold(figure: Figure, { name, min, max, unit }: Range): void {
    const value = reading[figure] ?? NaN;
    const inRange = value >= min && value <= max;
    if (inRange && (figure === 'value' || Number.isInteger(value))) return;
    const span = `from ${formatNumber(min, mark)} to ${formatNumber(max, mark)} ${unit}`;
    problems.push({
      figure,
      message: `${name} must be ${inRange ? 'a whole number ' : ''}${span}.`,
    });
  }
  const unit = unitOf(reading);
  if (unit === 'mmHg') {
    hold('systolic', PRESSURE_RANGES.systolic);
    hold('diastolic', PRESSURE_RANGES.diastolic);
    if (typeof reading.pulse === 'number') hold('pulse', PRESSURE_RANGES.pulse);
  } else hold('value', VALUE_RANGES[unit]);
  return problems;
}

/** A new reading must also have its systolic above its diastolic; a restored one need not. */
export function entryProblems(reading: Reading, mark?: DecimalMark): Problem[] {
  const problems = rangeProblems(reading, mark);
  const swapped = reading.type === 'bp' && Number(reading.systolic) <= Number(reading.diastolic);
  return problems.length === 0 && swapped
    ? [{ figure: 'systolic', message: 'Systolic must be higher than diastolic.' }]
    : problems;
}

/** Why a typed or imported reading cannot be saved, or null when it can. */
export function checkReading(reading: Reading, mark?: DecimalMark): string | null {
  return entryProblems(reading, mark)[0]?.message ?? null;
}

/** Whether one more digit could only take a pressure out of range: "95" and "124", but not "12". */
export function isFigureComplete(figure: 'systolic' | 'diastolic', text: string): boolean {
  const { min, max } = PRESSURE_RANGES[figure];
  const value = readNumber(text, '.') ?? NaN;
  return value >= min && value <= max;
}
