import { readUnit, VITAL_NAMES, VITAL_TYPES, type VitalType } from '@/rules/health/units';
import { memoizeForGood } from '@/rules/memoize';
import type { Line } from '@/rules/transfer/csv/parse';
import type { Cell, SheetReader } from '@/rules/transfer/csv/reader';
import type { Interview, Question } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';
import {
  addStages,
  type Measured,
  readPressure,
  readSleep,
  readWithUnit,
  unitInHeader,
} from './measures';
import { readVitalType, typeOfUnit } from './roles';

const WHAT_IS_MEASURED: Question<VitalType> = {
  topic: 'values',
  text: 'What do the values in this file measure?',
  options: VITAL_TYPES.map((value) => ({ value, label: VITAL_NAMES[value] })),
};

/** A row has a column for each vital, or else one value and a column that says what it is. */
export function createRowReader(
  reader: SheetReader,
  interview: Interview,
  hasTypes: boolean,
): (line: Line) => Measured[] {
  const typeNamed = memoizeForGood(readVitalType);
  const typeMeasuredIn = memoizeForGood(typeOfUnit);

  function read(type: VitalType, cell: Cell, line: Line): Measured {
    if (type === 'bp') {
      const [upper, lower] = cell.text.split(/ ?\/ ?/);
      return readPressure(upper, lower);
    }
    const units = reader.cells(line, 'unit').map(({ text }) => text);
    return type === 'sleep'
      ? readSleep(cell, units, interview)
      : readWithUnit(type, cell, units, interview);
  }

  /** "Fasting" and "After meal" are two readings, but a column in another unit repeats one. */
  function readColumns(type: VitalType, line: Line): Measured[] {
    const all = reader.cells(line, type);
    if (all.length < 2) return all.map((cell) => read(type, cell, line));
    const units = all.map(({ header }) => readUnit(type, unitInHeader(header) ?? ''));
    const cells = all.filter((_, i) => !units[0] || !units[i] || units[i] === units[0]);
    return cells.map((cell) => {
      const measured = read(type, cell, line);
      return typeof measured === 'string' || cells.length === 1
        ? measured
        : { ...measured, column: cell.header };
    });
  }

  function readValue(cell: Cell, line: Line): Measured {
    const name = reader.words(line, 'type');
    const type = hasTypes
      ? typeNamed(name)
      : interview.settle(WHAT_IS_MEASURED, typeMeasuredIn(reader.words(line, 'unit')));
    if (type) return read(type, cell, line);
    return name ? `Daykeep does not keep ${quote(name)}.` : 'It does not say what was measured.';
  }

  return (line) => {
    const found: Measured[] = [];
    const [upper, lower] = [reader.cells(line, 'systolic')[0], reader.cells(line, 'diastolic')[0]];
    if (upper || lower) found.push(readPressure(upper?.text, lower?.text));
    for (const type of VITAL_TYPES) {
      if (type !== 'bp' || !upper) found.push(...readColumns(type, line));
    }
    const stages = reader.cells(line, 'sleepStage');
    if (stages.length > 0 && reader.cells(line, 'sleep').length === 0) {
      found.push(addStages(stages.map((stage) => read('sleep', stage, line))));
    }
    const value = reader.cells(line, 'value')[0];
    return found.length === 0 && value ? [readValue(value, line)] : found;
  };
}
