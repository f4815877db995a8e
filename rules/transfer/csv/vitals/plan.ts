import { checkReading } from '@/rules/health/ranges';
import type { Vital } from '@/rules/health/schema';
import { unitOf } from '@/rules/health/units';
import type { Records } from '@/rules/records/records';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import { atClock, dayOf, type LocalTime, makeClock, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { type Dated, readClock, readOffset, timeIn } from '@/rules/transfer/csv/dates';
import type { Line } from '@/rules/transfer/csv/parse';
import type { Cell, SheetReader } from '@/rules/transfer/csv/reader';
import { DELETED_HERE, DeletedImports } from '@/rules/transfer/deletedImports';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import { recognise, type Recognised } from '@/rules/transfer/recognise';
import { quote } from '@/rules/transfer/wording';
import { countOf, joinDetails } from '@/rules/words';
import { createRowReader, type Found } from './readings';

interface Reading {
  line: Line;
  fields: Omit<Vital, 'id'>;
  isTimed: boolean;
  /** Why its pulse was dropped. */
  badPulse?: string | null;
}

/** Two readings are the same if these are. A spreadsheet may have rounded the value. */
function contentOf(vital: Omit<Vital, 'id'>): string {
  const { at, type, systolic, diastolic, value } = vital;
  return `${at} ${type === 'bp' ? `${systolic}/${diastolic}` : value?.toFixed(2)} ${unitOf(vital)}`;
}

export function* planVitals(reader: SheetReader, records: Records, now: Moment): Steps<ImportPlan> {
  const readRow = createRowReader(reader);
  const deleted = new DeletedImports(records, reader.interview);
  const readings: Reading[] = [];
  const vitals: Vital[] = [];
  let [alreadyHere, untimed] = [0, 0];

  /** Joins the date, the time, "PM" and the offset, each of which may have a column. */
  function timeOf(line: Line, when: Dated, cell: Cell): { at?: LocalTime; unread?: string } {
    // A spreadsheet writes a plain day with midnight, so then the time column knows better.
    const isTimed = when.clock && when.clock !== START_OF_DAY;
    const time = isTimed ? undefined : reader.beside(line, cell, 'time');
    const written = time ? readClock(time.text) : when.clock;
    if (!written) return { unread: time?.text };
    const { header, sitting } = time ?? reader.cells(line, 'date')[0]!;
    const isLate = /pm|evening|afternoon/.test(sitting) && /^[1-9][\d:.]*$/.test(time?.text ?? '');
    const half = reader.beside(line, cell, 'half')?.text ?? (isLate ? 'pm' : '');
    const clock = half ? readClock(`${written} ${half}`) : written;
    if (!clock) return { unread: half };
    const { day, offset = /utc|gmt/i.test(header) ? readOffset(header) : undefined } = when;
    const ahead = readOffset(reader.words(line, 'offset'));
    if (ahead === undefined) return { at: timeIn(now.zone, day, clock, offset) };
    const times = {
      utc: timeIn('UTC', day, clock, (offset ?? 0) - ahead),
      local: atClock(day, clock),
    };
    if (offset !== undefined || ahead === 0) return { at: times.utc };
    const answer = reader.interview.settle({
      topic: 'times',
      text: `When was the reading in row ${line.number} taken?`,
      options: [
        { value: 'utc', label: 'UTC, plus the offset', detail: times.utc.replace('T', ' at ') },
        { value: 'local', label: 'As written', detail: times.local.replace('T', ' at ') },
      ],
    });
    return { at: times[answer] };
  }

  /** Gives the reason if it cannot. */
  function read(line: Line, when: Dated, { measured, cell, label }: Found): string | undefined {
    if (typeof measured === 'string') return measured;
    const { type, unit, systolic = null, diastolic = null, value = null, pulse } = measured;
    const figures = { type, unit, systolic, diastolic, value };
    const problem = checkReading(figures);
    if (problem) {
      const figure = value === null ? `${systolic}/${diastolic}` : Number(value.toFixed(2));
      return `${figure} is out of range. ${problem}`;
    }
    const time = timeOf(line, when, cell);
    if (time.unread) return `${quote(time.unread)} is not a time.`;
    const at = time.at ?? atClock(when.day, makeClock(12));
    if (dayOf(at) > now.calendarDay) return 'Its date is in the future.';
    const half = !time.at && reader.words(line, 'half');
    const fields = { ...figures, at, context: joinDetails(label, half, reader.note(line)) };
    // A pulse that cannot be right is no reason to lose the blood pressure.
    const badPulse = checkReading(measured);
    const whole = pulse && !badPulse ? { ...fields, pulse } : fields;
    readings.push({ line, fields: whole, isTimed: !!time.at, badPulse });
  }

  function add({ id, known, thing }: Recognised<Reading>): void {
    const { line, fields, isTimed, badPulse } = thing;
    if (known) return void alreadyHere++;
    if (deleted.staysOut(id)) return reader.leaveOut(line, DELETED_HERE);
    if (!isTimed) untimed++;
    if (badPulse) reader.adjust(line, `Comes in without its pulse. ${badPulse}`);
    vitals.push({ id, ...fields });
    reader.added.add(line);
  }

  const rows: { line: Line; when: Dated }[] = [];
  const dating = reader.eachDated((line, when) => void rows.push({ line, when }));
  yield* within(0, 0.3, dating);
  const text = 'This file has the readings of several people. Which are yours?';
  const choosing = reader.keepChosen(rows, 'person', text, ({ line }) =>
    reader.words(line, 'person'),
  );
  const own = yield* within(0.3, 0.3, choosing);
  const reading = eachInSteps(own, ({ line, when }) => {
    const found = readRow(line);
    if (found.length === 0) reader.leaveOut(line, 'No blood pressure, sugar, weight or sleep.');
    for (const one of found) reader.leaveOut(line, read(line, when, one));
  });
  yield* within(0.3, 0.7, reading);
  const held = records.vitals.all();
  const recognising = recognise(readings, ({ fields }) => contentOf(fields), held, contentOf);
  yield* within(0.9, 0.95, eachInSteps(yield* within(0.7, 0.9, recognising), add));
  const about = `${countOf(untimed, 'reading')} without a time`;
  if (untimed > 0) reader.warnings.push({ about, reason: 'Entered at noon.' });
  return yield* within(0.95, 1, reader.plan({ vitals }, alreadyHere));
}
