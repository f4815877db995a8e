import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import type { Steps } from '@/rules/steps';
import { dateOf, makeDay, monthLength, toMonthNumber, weekdayOf, yearOf } from '@/rules/time/days';
import {
  atClock,
  clockOf,
  dayOf,
  fromMinuteNumber,
  type LocalTime,
  minutesToClock,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { offsetAt } from '@/rules/time/zones';
import { writeProperty } from './parse';
import { WEEKDAY_CODES, writeTime } from './values';

/** In this many years a date falls on every weekday, which shows the rule behind a change. */
const YEARS_AHEAD = 12;
const EARLIEST_YEAR = 1900;
const PROBE_MS = 24 * DAY_MS;
const LAST_WEEK = -1;

/** A change of the clocks that is made in the same way in successive years. */
interface Observance {
  from: number;
  to: number;
  first: LocalTime;
  last: LocalTime;
  /** The dates on which a week can begin that holds every one of them. */
  weeks: number[];
}

function changeBetween(from: number, to: number, zone: string): number {
  const before = offsetAt(from, zone);
  let [low, high] = [from / MINUTE_MS, to / MINUTE_MS];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (offsetAt(middle * MINUTE_MS, zone) === before) low = middle;
    else high = middle;
  }
  return high * MINUTE_MS;
}

function weeksHolding(time: LocalTime): number[] {
  const date = dateOf(dayOf(time));
  const weeks = [0, 1, 2, 3, 4, 5, 6].map((back) => date - back).filter((day) => day >= 1);
  return date + 7 > monthLength(toMonthNumber(dayOf(time))) ? [LAST_WEEK, ...weeks] : weeks;
}

function* observancesOf(zone: string, start: number, end: number): Steps<Observance[]> {
  const all: Observance[] = [];
  const latest = new Map<string, Observance>();
  for (let probe = start; probe < end; probe += PROBE_MS) {
    yield;
    const [from, to] = [offsetAt(probe, zone), offsetAt(probe + PROBE_MS, zone)];
    if (from === to) continue;
    const time = fromMinuteNumber(
      (changeBetween(probe, probe + PROBE_MS, zone) + from) / MINUTE_MS,
    );
    const kind = [from, to, time.slice(5, 7), weekdayOf(dayOf(time)), clockOf(time)].join();
    const known = latest.get(kind);
    const weeks = weeksHolding(time).filter((week) => known?.weeks.includes(week));
    if (known && weeks.length > 0 && yearOf(time) === yearOf(known.last) + 1) {
      Object.assign(known, { last: time, weeks });
    } else {
      all.push({ from, to, first: time, last: time, weeks: weeksHolding(time) });
      latest.set(kind, all.at(-1)!);
    }
  }
  return all;
}

function writeOffset(offset: number): string {
  return (offset < 0 ? '-' : '+') + minutesToClock(Math.abs(offset) / MINUTE_MS).replace(':', '');
}

function writeDays({ first, weeks }: Observance): string {
  const code = WEEKDAY_CODES[weekdayOf(dayOf(first))];
  const week = weeks.find((day) => day === LAST_WEEK || day % 7 === 1);
  if (week) return `BYDAY=${week === LAST_WEEK ? -1 : Math.ceil(week / 7)}${code}`;
  const dates = [0, 1, 2, 3, 4, 5, 6].map((i) => weeks[0]! + i).filter((date) => date <= 31);
  return `BYDAY=${code};BYMONTHDAY=${dates.join()}`;
}

function writeObservance(observance: Observance, lastYear: number): string[] {
  const { from, to, first, last } = observance;
  const name = to > from ? 'DAYLIGHT' : 'STANDARD';
  const end = yearOf(last) < lastYear ? `;COUNT=${yearOf(last) - yearOf(first) + 1}` : '';
  const rule = `FREQ=YEARLY;BYMONTH=${+first.slice(5, 7)};${writeDays(observance)}${end}`;
  return [
    `BEGIN:${name}`,
    `DTSTART:${writeTime(first)}`,
    `TZOFFSETFROM:${writeOffset(from)}`,
    `TZOFFSETTO:${writeOffset(to)}`,
    ...(last > first ? [writeProperty('rrule', rule)] : []),
    `END:${name}`,
  ];
}

/** The lines of a VTIMEZONE that holds from `firstYear` on, worked out from the phone's clocks. */
export function* writeZone(zone: string, firstYear: number, thisYear: number): Steps<string[]> {
  const year = Math.max(EARLIEST_YEAR, Math.min(firstYear, thisYear) - 1);
  const lastYear = thisYear + YEARS_AHEAD;
  const start = Date.UTC(year, 0);
  const changes = yield* observancesOf(zone, start, Date.UTC(lastYear + 1, 0));
  const offset = offsetAt(start, zone);
  const first = atClock(makeDay(Math.min(year, firstYear), 1, 1), START_OF_DAY);
  const opening = { from: offset, to: offset, first, last: first, weeks: [1] };
  return [
    'BEGIN:VTIMEZONE',
    writeProperty('tzid', zone),
    ...[opening, ...changes].flatMap((observance) => writeObservance(observance, lastYear)),
    'END:VTIMEZONE',
  ];
}
