import { lastDayOf } from '@/rules/planner/occurrences';
import type { Recurrence } from '@/rules/recurrence/schema';
import { addDays, weekdayOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { convertZone } from '@/rules/time/zones';
import { finalDay } from './exportRuns';
import { writeProperty } from './parse';
import type { Run } from './runs';
import { WEEKDAY_CODES, writeTime } from './values';

/** How a record's runs are timed. Without a zone they float, as they do in the app. */
export interface Frame {
  allDay: boolean;
  minutes: number;
  zone?: string;
}

function every(frequency: string, interval: number): string {
  return `FREQ=${frequency}${interval > 1 ? `;INTERVAL=${interval}` : ''}`;
}

function writePattern(rule: Recurrence, start: LocalTime): string {
  const { kind, interval, monthDay, nthWeekday, weekStart = 1 } = rule;
  if (kind === 'weekly') {
    const weekdays = rule.weekdays.length > 0 ? rule.weekdays : [weekdayOf(dayOf(start))];
    const codes = WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday));
    return `${every('WEEKLY', interval)};BYDAY=${codes.join()};WKST=${WEEKDAY_CODES[weekStart]}`;
  }
  if (kind !== 'monthly') return every('DAILY', kind === 'daily' ? 1 : interval);
  const day = nthWeekday
    ? `BYDAY=${nthWeekday.nth}${WEEKDAY_CODES[nthWeekday.weekday]}`
    : `BYMONTHDAY=${monthDay === 31 ? -1 : monthDay}`;
  if (interval % 12 !== 0) return `${every('MONTHLY', interval)};${day}`;
  return `${every('YEARLY', interval / 12)};BYMONTH=${+start.slice(5, 7)};${day}`;
}

function writeEnding(rule: Recurrence, start: LocalTime, { allDay, zone }: Frame): string {
  if (rule.count && !rule.until) return `;COUNT=${rule.count}`;
  const day = finalDay(rule, start);
  if (!day) return '';
  const last = atClock(day, clockOf(start));
  return `;UNTIL=${zone ? `${writeTime(convertZone(last, zone, 'UTC'))}Z` : writeTime(last, allDay)}`;
}

function writeStamp(name: string, time: LocalTime, { allDay, zone }: Frame): string {
  if (allDay) return `${name};VALUE=DATE:${writeTime(time, true)}`;
  if (zone && zone !== 'UTC') return writeProperty(name, writeTime(time), { tzid: zone });
  return `${name}:${writeTime(time)}${zone ? 'Z' : ''}`;
}

/** The lines of an event that say when it happens. */
export function writeTimes({ start, recurrence, exceptDays }: Run, frame: Frame): string[] {
  const lines = [writeStamp('DTSTART', start, frame)];
  const end = addMinutes(start, frame.minutes);
  if (frame.allDay)
    lines.push(
      writeStamp('DTEND', atClock(addDays(lastDayOf({ start, end }), 1), START_OF_DAY), frame),
    );
  else if (end > start) lines.push(writeStamp('DTEND', end, frame));
  if (!recurrence) return lines;
  const rule = writePattern(recurrence, start) + writeEnding(recurrence, start, frame);
  return [
    ...lines,
    writeProperty('rrule', rule),
    ...exceptDays.map((day) => writeStamp('EXDATE', atClock(day, clockOf(start)), frame)),
  ];
}
