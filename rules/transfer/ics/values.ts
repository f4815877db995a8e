import ICAL from 'ical.js';
import { DAY_MINUTES } from '@/constants/durations';
import { addMinutes, isLocalTime, type LocalTime } from '@/rules/time/localTime';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** A date or a time as the file spells it, to the minute. A date is held as its midnight. */
export interface WrittenTime {
  time: LocalTime;
  isDate: boolean;
  isUtc: boolean;
}

/** Days go by the calendar and minutes by the clock, which differ when the clocks change. */
export interface Duration {
  days: number;
  minutes: number;
}

const LONGEST_SECONDS = 1000 * 366 * DAY_MINUTES * 60;
const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?|T?Z?)$/i;

/** Minutes ahead of UTC, from `+0530` or `-5:00`. */
export function readOffset(text: string): number | null {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d?)(?:[:.]?(\d\d))?/.exec(text) ?? [];
  return hours ? (sign === '-' ? -1 : 1) * (+hours * 60 + +minutes) : null;
}

export function readTime(text: string): WrittenTime | null {
  const [, year, month, date, hour, minute, suffix] = TIME.exec(text.trim()) ?? [];
  const day = `${year}-${month}-${date}`;
  const endsDay = hour === '24';
  const time = `${day}T${hour && !endsDay ? hour : '00'}:${minute ?? '00'}`;
  if (!isLocalTime(time)) return null;
  const offset = (suffix && readOffset(suffix)) || 0;
  return {
    time: offset || endsDay ? addMinutes(time, (endsDay ? DAY_MINUTES : 0) - offset) : time,
    isDate: !hour,
    isUtc: Boolean(suffix),
  };
}

export function writeTime(time: LocalTime, isDate = false): string {
  const digits = time.replace(/[-:]/g, '');
  return isDate ? digits.slice(0, 8) : `${digits}00`;
}

export function readDuration(text: string): Duration | null {
  if (!text) return null;
  try {
    const duration = ICAL.Duration.fromString(text.trim().toUpperCase());
    if (Math.abs(duration.toSeconds()) > LONGEST_SECONDS) return null;
    const days = (duration.weeks * 7 + duration.days) * (duration.isNegative ? -1 : 1);
    return { days, minutes: Math.trunc(duration.toSeconds() / 60) - days * DAY_MINUTES };
  } catch {
    return null;
  }
}

export function writeDuration(minutes: number): string {
  const size = Math.abs(minutes);
  return new ICAL.Duration({
    isNegative: minutes < 0,
    days: Math.floor(size / DAY_MINUTES),
    hours: Math.floor((size % DAY_MINUTES) / 60),
    minutes: size % 60,
  }).toString();
}

export function minutesIn({ days, minutes }: Duration): number {
  return days * DAY_MINUTES + minutes;
}
