import { MINUTE_MS } from '@/constants/durations';
import { Refusal } from '@/rules/refusal';
import { daysBetween, LAST_DAY, yearOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  LAST_TIME,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { type CalendarClocks, type Stamp, timeIn } from './clocks';
import { type Component, keywordOf, textOf } from './parse';
import { type Duration, minutesIn, readDuration } from './values';

/** An event or to-do of a file. */
export interface Entry {
  component: Component;
  calendar: Component;
  clocks: CalendarClocks;
}

/** Collects, in words for the user, the ways in which something comes in changed. */
export class Changes {
  readonly sentences = new Set<string>();
  /** An all-day alert keeps only its day. This is counted for the whole file. */
  movedToMorning = false;

  add(sentence: string): void {
    this.sentences.add(sentence);
  }
}

export interface Timing {
  start: Stamp;
  length: Duration;
  /** Where a to-do differs from the file, whose alarms count from what is written there. */
  written?: Timing;
}

const NO_LENGTH: Duration = { days: 0, minutes: 0 };
/** These write a repeat's start in UTC, but its weekdays as the phone shows them. */
const LOCAL_RULE_WRITERS = /Fossify|Simple Mobile Tools/i;
const ALL_DAY_FLAGS = ['x-microsoft-cdo-alldayevent', 'x-microsoft-msncalendar-alldayevent'];

export function isTask({ component }: Entry): boolean {
  return component.name === 'vtodo';
}

/** Whether it stands for one occurrence of a repeat. */
export function isOverride({ component }: Entry): boolean {
  return component.properties.has('recurrence-id');
}

export function isCancelled({ component, calendar }: Entry): boolean {
  return (
    /^CANCELL?ED$/.test(keywordOf(component, 'status')) ||
    keywordOf(calendar, 'method') === 'CANCEL'
  );
}

export function isDone(entry: Entry): boolean {
  if (!isTask(entry)) return false;
  const { component } = entry;
  const status = keywordOf(component, 'status');
  if (status) return status === 'COMPLETED';
  return component.properties.has('completed') || textOf(component, 'percent-complete') === '100';
}

/** The property that says when it begins, if it has one. */
export function startName({ component }: Entry): string | undefined {
  return ['dtstart', 'due', 'recurrence-id', 'dtend'].find((name) =>
    component.properties.has(name),
  );
}

export function lengthBetween(start: Stamp, end: Stamp, clocks: CalendarClocks): Duration {
  if (start.isDate) {
    const endsWithinDay = end.isUtc ? end.time.endsWith('9') : clockOf(end.time) > START_OF_DAY;
    const days = daysBetween(dayOf(start.time), clocks.dayMeant(end)) + Number(endsWithinDay);
    return { days, minutes: 0 };
  }
  const minutes = start.zone
    ? ((end.zone ?? start.zone).toInstant(end.time) - start.zone.toInstant(start.time)) / MINUTE_MS
    : minutesBetween(start.time, timeIn(clocks.phone, end));
  return { days: 0, minutes };
}

function lengthOf(entry: Entry, start: Stamp, changes: Changes): Duration {
  const { component, clocks } = entry;
  const endName = isTask(entry) ? 'due' : 'dtend';
  const [end, duration] = [clocks.stamp(component, endName), textOf(component, 'duration')];
  if (!duration && !component.properties.has(endName)) return NO_LENGTH;
  const length = end ? lengthBetween(start, end, clocks) : readDuration(duration);
  if (!length || minutesIn(length) > minutesBetween(start.time, LAST_TIME)) {
    changes.add('Its end cannot be read, so it comes in without one.');
    return NO_LENGTH;
  }
  if (minutesIn(length) >= 0) return length;
  changes.add('It ends before it starts, so it comes in without an end.');
  return NO_LENGTH;
}

/** Null for a to-do with no date. */
export function timingOf(entry: Entry, changes: Changes): Timing | null {
  const { component, clocks } = entry;
  const name = startName(entry);
  if (!name && isTask(entry)) return null;
  if (!name) throw new Refusal('It has no date.');
  let start = clocks.stamp(component, name);
  if (!start)
    throw new Refusal(`Its date, “${textOf(component, name).slice(0, 40)}”, cannot be read.`);
  if (ALL_DAY_FLAGS.some((flag) => keywordOf(component, flag) === 'TRUE')) {
    const time = atClock(clocks.dayMeant(start), START_OF_DAY);
    start = { time, isDate: true, isUtc: false, zone: null };
  }
  if (start.doubt) changes.add(start.doubt);
  if (dayOf(start.time) >= LAST_DAY)
    throw new Refusal(`Its year, ${yearOf(start.time)}, is out of range.`);
  const repeats = component.properties.has('rrule');
  if (repeats && start.isUtc && LOCAL_RULE_WRITERS.test(textOf(entry.calendar, 'prodid')))
    start = { ...start, time: timeIn(clocks.phone, start), isUtc: false, zone: clocks.phone };
  const length = lengthOf(entry, start, changes);
  const due = addMinutes(start.time, minutesIn(length));
  if (!isTask(entry) || dayOf(due) === dayOf(start.time)) return { start, length };
  // A rule counts from the start, so a repeating to-do lasts from there through its due day.
  if (repeats)
    return {
      start,
      length: { ...length, days: length.days + Number(start.isDate) },
      written: { start, length },
    };
  changes.add('It comes in on the day that it is due, and not on the day that it starts.');
  return { start: { ...start, time: due }, length: NO_LENGTH, written: { start, length } };
}
