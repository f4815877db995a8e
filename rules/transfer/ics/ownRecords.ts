import * as v from 'valibot';
import { type OccurrenceMark, occurrenceMarkSchema } from '@/rules/agenda/schema';
import { type PlannerItem, plannerItemSchema } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { type Reminder, reminderSchema } from '@/rules/reminders/schema';
import { minutesBetween } from '@/rules/time/localTime';
import type { Entry } from './entry';
import { itemRuns, reminderRuns } from './exportRuns';
import { type Frame, writeTimes } from './exportTimes';
import { propertiesOf, textOf, writeProperty } from './parse';
import type { Run } from './runs';
import type { Work } from './work';

// What iCalendar has no words for travels in properties of our own, which other apps ignore.

export const PRODUCT_ID = '-//Daykeep//Daykeep//EN';

export type OwnRecord = PlannerItem | Reminder;

/** The record that an exported event belongs to. */
export interface Owner {
  collection: 'plannerItems' | 'reminders';
  id: string;
}

const TIME_PROPERTIES = ['dtstart', 'dtend', 'rrule', 'exdate'];

export function isItem(record: OwnRecord): record is PlannerItem {
  return 'type' in record;
}

export function runsOf(records: Records, record: OwnRecord): Run[] {
  return isItem(record) ? itemRuns(record) : reminderRuns(records, record);
}

export function frameOf(record: OwnRecord): Frame {
  if (!isItem(record)) return { allDay: false, minutes: 0 };
  const { start, end, allDay, zone } = record;
  const minutes = start && end ? minutesBetween(start, end) : 0;
  return { allDay, minutes, zone: allDay ? undefined : zone };
}

export function writeUid(record: OwnRecord, part: number): string {
  const kind = isItem(record) ? 'item' : 'reminder';
  return writeProperty('uid', `${record.id}.${part}@${kind}.daykeep`);
}

export function ownerOf(uid: string): Owner | null {
  const [, id, kind] = /^(.+)\.\d+@(item|reminder)\.daykeep$/.exec(uid) ?? [];
  return id ? { collection: kind === 'item' ? 'plannerItems' : 'reminders', id } : null;
}

export function writeRecord(record: OwnRecord): string {
  const writtenElsewhere = { id: undefined, title: undefined, notes: undefined, note: undefined };
  return writeProperty('x-daykeep-record', JSON.stringify({ ...record, ...writtenElsewhere }));
}

export function writeMark({ slot, state, at }: OccurrenceMark): string {
  return `X-DAYKEEP-MARK:${slot} ${state} ${at}`;
}

function parseRecord({ component }: Entry, { collection, id }: Owner): OwnRecord | null {
  const notes = propertiesOf(component, 'description')[0]?.value ?? '';
  const words = { id, title: textOf(component, 'summary'), notes, note: notes };
  try {
    const record = { ...JSON.parse(textOf(component, 'x-daykeep-record')), ...words };
    return v.parse(collection === 'reminders' ? reminderSchema : plannerItemSchema, record);
  } catch {
    return null;
  }
}

function timesAsWritten({ component }: Entry): string {
  return TIME_PROPERTIES.flatMap((name) => propertiesOf(component, name))
    .map(({ value }) => value.trim())
    .join();
}

function timesAsExported(run: Run, frame: Frame): string {
  return writeTimes(run, frame)
    .map((line) => line.slice(line.lastIndexOf(':') + 1).replace(/\s/g, ''))
    .join();
}

/** The record behind these entries; null if their times were changed after we exported them. */
export function readRecord(records: Records, owner: Owner, entries: Entry[]): OwnRecord | null {
  const first = entries[0]!;
  const record = textOf(first.calendar, 'prodid') === PRODUCT_ID && parseRecord(first, owner);
  if (!record) return null;
  const frame = frameOf(record);
  const untouched = runsOf(records, record).every(
    (run, i) => entries[i] && timesAsWritten(entries[i]) === timesAsExported(run, frame),
  );
  return untouched ? record : null;
}

export function* readMarks({ component }: Entry, ownerId: string): Work<OccurrenceMark[]> {
  const marks = new Map<string, OccurrenceMark>();
  for (const { value } of propertiesOf(component, 'x-daykeep-mark')) {
    const [slot, state, at] = value.split(' ');
    const mark = { ownerId, slot, state, at };
    if (v.is(occurrenceMarkSchema, mark)) marks.set(mark.slot, mark);
    yield;
  }
  return [...marks.values()];
}
