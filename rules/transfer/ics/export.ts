import { marksByOwner } from '@/rules/agenda/marks';
import { isReminderMark, type OccurrenceMark } from '@/rules/agenda/schema';
import { isDated } from '@/rules/planner/occurrences';
import { hasDays } from '@/rules/planner/series';
import type { Records } from '@/rules/records/records';
import { hasSlot } from '@/rules/reminders/slots';
import type { Steps } from '@/rules/steps';
import { yearOf } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toLocalTime } from '@/rules/time/zones';
import { MORNING_MINUTES } from './alarms';
import { writeTimes } from './exportTimes';
import { writeZone } from './exportZone';
import {
  frameOf,
  isItem,
  type OwnRecord,
  PRODUCT_ID,
  runsOf,
  writeMark,
  writeRecord,
  writeUid,
} from './ownRecords';
import { writeProperty } from './parse';
import { once, type Run } from './runs';
import { writeDuration, writeTime } from './values';
import { reporting, type Work } from './work';

const LINE_END = '\r\n';

function writeAlarms(record: OwnRecord): string[] {
  const leads = isItem(record) ? (record.alerts ?? []) : [0];
  const origin = isItem(record) && record.allDay ? MORNING_MINUTES : 0;
  return leads.flatMap((lead) => [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    writeProperty('description', record.title),
    `TRIGGER:${writeDuration(origin - lead)}`,
    'END:VALARM',
  ]);
}

/** Whatever has a date is an event, since Google and Outlook drop to-dos without a word. */
function writeComponent(record: OwnRecord, run: Run | undefined, properties: string[]): string {
  const name = run ? 'VEVENT' : 'VTODO';
  const notes = isItem(record) ? record.notes : record.note;
  const done = isItem(record) && record.done;
  return [
    `BEGIN:${name}`,
    writeProperty('summary', record.title),
    ...(notes ? [writeProperty('description', notes)] : []),
    ...(run ? writeTimes(run, frameOf(record)) : [`STATUS:${done ? 'COMPLETED' : 'NEEDS-ACTION'}`]),
    properties.join(LINE_END),
    ...(run && (run.recurrence || !done) ? writeAlarms(record) : []),
    `END:${name}`,
  ].join(LINE_END);
}

/** A recorded dose stays in the Planner after its time was taken off the reminder. */
function isOffSchedule(records: Records, record: OwnRecord, slot: LocalTime): boolean {
  return !isItem(record) && !hasSlot(records, record, slot);
}

function* writeComponents(
  records: Records,
  record: OwnRecord,
  marks: OccurrenceMark[],
  now: Moment,
): Work<string> {
  const runs = runsOf(records, record);
  const own = [writeRecord(record)];
  for (const mark of marks) {
    own.push(writeMark(mark));
    if (isReminderMark(mark) && isOffSchedule(records, record, mark.slot))
      runs.push(once(mark.slot));
    yield;
  }
  const stamp = `DTSTAMP:${writeTime(toLocalTime(now.instant, 'UTC'))}Z`;
  const components: string[] = [];
  for (let part = 0; part < Math.max(runs.length, 1); part++) {
    const properties = [writeUid(record, part), stamp].concat(part === 0 ? own : []);
    components.push(writeComponent(record, runs[part], properties));
    yield;
  }
  return components.join(LINE_END);
}

function* gatherMarks(records: Records): Work<Map<string, OccurrenceMark[]>> {
  const marks = new Map<string, OccurrenceMark[]>();
  for (const batch of records.occurrenceMarks.batches()) {
    for (const [id, own] of marksByOwner(batch)) {
      if (!marks.has(id)) marks.set(id, []);
      marks.get(id)!.push(...own);
    }
    yield;
  }
  return marks;
}

/** The planner's items and the reminders, as the text of an `.ics` file. */
export function* exportCalendar(records: Records, now: Moment): Steps<string> {
  const all = [
    ...records.plannerItems.filter((item) => !isDated(item) || hasDays(item)),
    ...records.reminders.all(),
  ];
  const marks = yield* reporting(0, gatherMarks(records));
  const firstYears = new Map<string, number>();
  const components: string[] = [];
  for (const [i, record] of all.entries()) {
    const work = writeComponents(records, record, marks.get(record.id) ?? [], now);
    components.push(yield* reporting(i / all.length, work));
    const { zone } = frameOf(record);
    const [first] = zone && zone !== 'UTC' ? runsOf(records, record) : [];
    if (zone && first)
      firstYears.set(zone, Math.min(yearOf(first.start), firstYears.get(zone) ?? Infinity));
  }
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${PRODUCT_ID}`, 'X-WR-CALNAME:Daykeep'];
  for (const [zone, year] of firstYears)
    lines.push(...(yield* reporting(1, writeZone(zone, year, yearOf(now.today)))));
  return lines.concat(components, 'END:VCALENDAR', '').join(LINE_END);
}
