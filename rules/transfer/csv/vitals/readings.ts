import { readUnit, VITAL_NAMES, VITAL_TYPES, type VitalType } from '@/rules/health/units';
import { memoizeForGood } from '@/rules/memoize';
import type { Role } from '@/rules/transfer/csv/columns';
import type { Line } from '@/rules/transfer/csv/parse';
import type { Cell, SheetReader } from '@/rules/transfer/csv/reader';
import type { Question } from '@/rules/transfer/questions';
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

export interface Found {
  measured: Measured;
  cell: Cell;
  /** Tells apart several readings of one vital in a row. */
  label?: string;
}

/** A row has a column for each vital, or else one value and a column that says what it is. */
export function createRowReader(reader: SheetReader): (line: Line) => Found[] {
  const { interview } = reader;
  const typeNamed = memoizeForGood(readVitalType);
  const typeMeasuredIn = memoizeForGood(typeOfUnit);

  function read(type: VitalType, cell: Cell, line: Line): Measured {
    if (type === 'bp') {
      const beside = (role: Role): string | undefined => reader.beside(line, cell, role)?.text;
      const [upper, lower = beside('diastolic'), pulse = beside('pulse')] =
        cell.text.split(/ ?\/ ?/);
      return readPressure(upper, lower, pulse);
    }
    const units = reader.cells(line, 'unit').map(({ text }) => text);
    return type === 'sleep'
      ? readSleep(cell, units, interview)
      : readWithUnit(type, cell, units, interview);
  }

  /** "Fasting" and "After meal" are two readings, but a column in another unit repeats one. */
  function readColumns(type: VitalType, all: Cell[], line: Line): Found[] {
    const units = all.map(({ header }) => all[1] && readUnit(type, unitInHeader(header) ?? ''));
    const cells = all.filter((_, i) => !units[0] || !units[i] || units[i] === units[0]);
    return cells.map((cell) => {
      const { header, sitting } = cell;
      const isNamed = sitting || cells.some((other) => other.header !== header);
      const label = isNamed ? header.replace(/\b(sys(tolic)?|bp)\b|\(mmHg\)/gi, '').trim() : '';
      return { measured: read(type, cell, line), cell, label };
    });
  }

  function readValue(cell: Cell, line: Line): Measured {
    const name = reader.words(line, 'type');
    const type = reader.columns.has('type')
      ? typeNamed(name)
      : interview.settle(WHAT_IS_MEASURED, typeMeasuredIn(reader.words(line, 'unit')));
    if (type) return read(type, cell, line);
    return name ? `Daykeep does not keep ${quote(name)}.` : 'It does not say what was measured.';
  }

  return (line) => {
    const [uppers, lowers] = [reader.cells(line, 'systolic'), reader.cells(line, 'diastolic')];
    const found = VITAL_TYPES.flatMap((type) =>
      readColumns(type, type === 'bp' && uppers[0] ? uppers : reader.cells(line, type), line),
    );
    if (lowers.length > uppers.length) found.push({ measured: readPressure(), cell: lowers[0]! });
    const stages = reader.cells(line, 'sleepStage');
    if (stages[0] && reader.cells(line, 'sleep').length === 0) {
      const measured = addStages(stages.map((stage) => read('sleep', stage, line)));
      found.push({ measured, cell: stages[0] });
    }
    const [cell] = reader.cells(line, 'value');
    return found.length === 0 && cell ? [{ measured: readValue(cell, line), cell }] : found;
  };
}
