import { checkReading, type Reading } from '@/rules/health/ranges';
import type { Vital } from '@/rules/health/schema';
import { unitOf } from '@/rules/health/units';
import type { Records } from '@/rules/records/records';
import { type Steps, within } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import {
  atClock,
  type Clock,
  clockOf,
  dayOf,
  hasClock,
  type LocalTime,
  makeClock,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { Layout } from '@/rules/transfer/csv/columns';
import { readClock, timeFrom } from '@/rules/transfer/csv/dates';
import type { Line } from '@/rules/transfer/csv/parse';
import { SheetReader } from '@/rules/transfer/csv/reader';
import type { Sheet } from '@/rules/transfer/csv/sheet';
import type { ImportPlan, Remark } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { recogniserOf } from '@/rules/transfer/recognise';
import { quote } from '@/rules/transfer/wording';
import { countOf, joinDetails } from '@/rules/words';
import { type FoundReading, readFigure } from './measures';
import { createRowReader } from './readings';
import { namesReading } from './roles';

const NOON = makeClock(12);

/** Two readings are the same if these are. A spreadsheet may have rounded the value. */
function contentOf(vital: Omit<Vital, 'id'>): string {
  const { at, type, systolic, diastolic, value } = vital;
  return `${at} ${type === 'bp' ? `${systolic}/${diastolic}` : value?.toFixed(2)} ${unitOf(vital)}`;
}

/** Such as the evening's blood pressure, beside the morning's. */
function unusedReadings({ columns }: Sheet, { roles }: Layout): Remark[] {
  return columns
    .filter(({ header, samples }, i) => !roles[i] && samples.length > 0 && namesReading(header))
    .map(({ header }) => ({
      about: `Column ${quote(header)}`,
      reason: 'Not used. To add it too, import the file again and choose it under Columns.',
    }));
}

export function* planVitals(
  sheet: Sheet,
  layout: Layout,
  interview: Interview,
  records: Records,
  { zone }: Moment,
): Steps<ImportPlan> {
  const reader = new SheetReader(sheet, layout);
  const readRow = createRowReader(reader, interview, layout.roles.includes('type'));
  const recognise = yield* within(0, 0.1, recogniserOf<Vital>(records.vitals.all(), contentOf));
  const vitals: Vital[] = [];
  const adjusted: Remark[] = [];
  let alreadyHere = 0;
  let untimed = 0;

  /** A pulse that cannot be right is no reason to lose the blood pressure. */
  function pulseOf(line: Line, reading: Reading): Pick<Vital, 'pulse'> {
    const text = reading.type === 'bp' && reader.cells(line, 'pulse')[0]?.text;
    if (!text || text === '0') return {};
    const pulse = readFigure(text) ?? NaN;
    const problem = checkReading({ ...reading, pulse });
    if (problem) adjusted.push(reader.remark(line, `Comes in without its pulse. ${problem}`));
    return problem ? {} : { pulse };
  }

  function add(line: Line, reading: FoundReading, day: Day, clock: Clock | null): void {
    const problem = checkReading(reading);
    const { type, unit, systolic = null, diastolic = null, value = null } = reading;
    if (problem) {
      const figure = value === null ? `${systolic}/${diastolic}` : Number(value.toFixed(2));
      return reader.leaveOut(line, `${figure} is out of range. ${problem}`);
    }
    const at = atClock(day, clock ?? NOON);
    const context = joinDetails(reading.column, reader.words(line, 'note'));
    const fields = { type, unit, systolic, diastolic, value, at, context };
    const { id, known } = recognise(contentOf(fields));
    if (known) return void alreadyHere++;
    if (!clock) untimed++;
    vitals.push({ id, ...fields, ...pulseOf(line, reading) });
  }

  function read(line: Line, when: Day | LocalTime): void {
    const written = hasClock(when) ? clockOf(when) : null;
    // A spreadsheet writes a plain day with midnight, so then the time column knows better.
    const time = (!written || written === START_OF_DAY) && reader.cells(line, 'time')[0]?.text;
    const clock = time ? readClock(time) : written;
    if (clock === undefined) return reader.leaveOut(line, `${quote(time || '')} is not a time.`);
    const found = readRow(line);
    if (found.length === 0) reader.leaveOut(line, 'No blood pressure, sugar, weight or sleep.');
    for (const measured of found) {
      if (typeof measured === 'string') reader.leaveOut(line, measured);
      else add(line, measured, dayOf(when), clock);
    }
  }

  const reading = reader.eachDated(interview, (date, order) => timeFrom(date, order, zone), read);
  yield* within(0.1, 0.95, reading);
  if (untimed > 0) {
    adjusted.unshift({
      about: `${countOf(untimed, 'reading')} without a time`,
      reason: 'Entered at noon.',
    });
  }
  return {
    rows: { vitals },
    alreadyHere,
    adjusted,
    leftOut: unusedReadings(sheet, layout).concat(yield* within(0.95, 1, reader.leftOut())),
  };
}
