import { isDated } from '@/rules/planner/occurrences';
import type { PlannerItem } from '@/rules/planner/schema';
import { hasDays } from '@/rules/planner/series';
import type { Records } from '@/rules/records/records';
import type { Reminder } from '@/rules/reminders/schema';
import type { Steps } from '@/rules/steps';
import { yearOf } from '@/rules/time/days';
import { minutesBetween } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { isKnownZone, toLocalTime } from '@/rules/time/zones';
import { MORNING_MINUTES } from './alarms';
import { itemRuns, reminderRuns } from './exportRuns';
import { type Frame, writeTimes } from './exportTimes';
import { writeZone } from './exportZone';
import { type Owner, uidOfPart } from './known';
import { writeProperty } from './parse';
import type { Run } from './runs';
import { writeDuration, writeTime } from './values';

const LINE_END = '\r\n';
const PRODUCT_ID = '-//Daykeep//Daykeep//EN';

/** All that leaves of a record. Whoever gets the file can read it, so a calendar must show it too. */
interface Shown {
  owner: Owner;
  title: string;
  notes: string;
  place?: string;
  /** Null for a task with no date. */
  runs: Run[] | null;
  frame: Frame;
  /** Minutes after the start. */
  alarms: number[];
  done?: boolean;
}

function shownOfItem(item: PlannerItem): Shown {
  const { id, title, notes, start, end, allDay, zone, done, recurrence, alerts = [] } = item;
  return {
    owner: { kind: 'item', id },
    title,
    notes,
    place: item.place,
    runs: isDated(item) ? itemRuns(item) : null,
    frame: {
      allDay,
      minutes: start && end ? minutesBetween(start, end) : 0,
      // A restored zone can be any text. One that is unknown follows the phone, as no zone does.
      zone: zone && !allDay && isKnownZone(zone) ? zone : undefined,
    },
    alarms: done && !recurrence ? [] : alerts.map((lead) => (allDay ? MORNING_MINUTES : 0) - lead),
    done,
  };
}

function shownOfReminder(records: Records, reminder: Reminder): Shown {
  return {
    owner: { kind: 'reminder', id: reminder.id },
    title: reminder.title,
    notes: reminder.note,
    runs: reminderRuns(records, reminder),
    frame: { allDay: false, minutes: 0 },
    alarms: [0],
  };
}

function writeAlarms({ title, alarms }: Shown): string[] {
  return alarms.flatMap((minutes) => [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    writeProperty('description', title),
    `TRIGGER:${writeDuration(minutes)}`,
    'END:VALARM',
  ]);
}

/** Whatever has a date is an event, since Google and Outlook drop to-dos without a word. */
function writeComponent(shown: Shown, run: Run | null, part: number, now: Moment): string {
  const { owner, title, notes, place, frame, done } = shown;
  const name = run ? 'VEVENT' : 'VTODO';
  return [
    `BEGIN:${name}`,
    writeProperty('summary', title),
    ...(notes ? [writeProperty('description', notes)] : []),
    ...(place ? [writeProperty('location', place)] : []),
    ...(run ? writeTimes(run, frame) : [`STATUS:${done ? 'COMPLETED' : 'NEEDS-ACTION'}`]),
    writeProperty('uid', uidOfPart(owner, part)),
    `DTSTAMP:${writeTime(toLocalTime(now.instant, 'UTC'))}Z`,
    ...(run ? writeAlarms(shown) : []),
    `END:${name}`,
  ].join(LINE_END);
}

function* writeComponents(shown: Shown, now: Moment, into: string[]): Steps<void> {
  for (const [part, run] of (shown.runs ?? [null]).entries()) {
    into.push(writeComponent(shown, run, part, now));
    yield;
  }
}

/** The text of an `.ics` file. */
function* writeCalendar<Row>(
  name: string,
  rows: readonly Row[],
  show: (row: Row) => Shown,
  now: Moment,
): Steps<string> {
  const firstYears = new Map<string, number>();
  const components: string[] = [];
  for (const [i, row] of rows.entries()) {
    const shown = show(row);
    yield i / rows.length;
    yield* writeComponents(shown, now, components);
    const [{ zone }, first] = [shown.frame, shown.runs?.[0]];
    if (zone && zone !== 'UTC' && first)
      firstYears.set(zone, Math.min(yearOf(first.start), firstYears.get(zone) ?? Infinity));
  }
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${PRODUCT_ID}`, `X-WR-CALNAME:${name}`];
  for (const [zone, year] of firstYears)
    lines.push(...(yield* writeZone(zone, year, yearOf(now.today))));
  return lines.concat(components, 'END:VCALENDAR', '').join(LINE_END);
}

export function exportPlanner({ plannerItems }: Records, now: Moment): Steps<string> {
  const items = plannerItems.filter((item) => !isDated(item) || hasDays(item));
  return writeCalendar('Daykeep', items, shownOfItem, now);
}

export function exportReminders(records: Records, now: Moment): Steps<string> {
  const show = (reminder: Reminder): Shown => shownOfReminder(records, reminder);
  return writeCalendar('Daykeep reminders', records.reminders.all(), show, now);
}
