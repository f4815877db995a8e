import { DAY_MINUTES } from '@/constants/durations';
import {
  type Brand,
  type Day,
  FIRST_DAY,
  fromDayNumber,
  isDay,
  LAST_DAY,
  toDayNumber,
  twoDigits,
} from './days';

/** A time of day, `HH:mm`. */
export type Clock = Brand<'Clock'>;
/** What a wall clock and calendar show, `YYYY-MM-DDTHH:mm`, in whatever zone the phone is in. */
export type LocalTime = Brand<'LocalTime'>;

export function makeClock(hour: number, minute = 0): Clock {
  return `${twoDigits(hour)}:${twoDigits(minute)}` as Clock;
}

export const START_OF_DAY = makeClock(0);
export const END_OF_DAY = makeClock(23, 59);

export function atClock(day: Day, clock: Clock): LocalTime {
  return `${day}T${clock}` as LocalTime;
}

export const FIRST_TIME = atClock(FIRST_DAY, START_OF_DAY);
export const LAST_TIME = atClock(LAST_DAY, END_OF_DAY);

export function dayOf(time: LocalTime | Day): Day {
  return time.slice(0, 10) as Day;
}

export function clockOf(time: LocalTime): Clock {
  return time.slice(11, 16) as Clock;
}

export function hasClock(when: Day | LocalTime): when is LocalTime {
  return when.length > FIRST_DAY.length;
}

export function isClock(text: string): text is Clock {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isLocalTime(text: string): text is LocalTime {
  return text[10] === 'T' && isDay(text.slice(0, 10)) && isClock(text.slice(11));
}

export function clockToMinutes(clock: Clock): number {
  return +clock.slice(0, 2) * 60 + +clock.slice(3, 5);
}

export function minutesToClock(minutes: number): Clock {
  return makeClock(Math.floor(minutes / 60), minutes % 60);
}

/** Wall-clock minutes since 1970, as if clocks never changed. */
export function toMinuteNumber(time: LocalTime): number {
  return toDayNumber(dayOf(time)) * DAY_MINUTES + clockToMinutes(clockOf(time));
}

export function fromMinuteNumber(minutes: number): LocalTime {
  const day = Math.floor(minutes / DAY_MINUTES);
  return atClock(fromDayNumber(day), minutesToClock(minutes - day * DAY_MINUTES));
}

export function addMinutes(time: LocalTime, minutes: number): LocalTime {
  return fromMinuteNumber(toMinuteNumber(time) + minutes);
}

export function minutesBetween(from: LocalTime, to: LocalTime): number {
  return toMinuteNumber(to) - toMinuteNumber(from);
}

export function nextFullHour(time: LocalTime): LocalTime {
  return fromMinuteNumber((Math.floor(toMinuteNumber(time) / 60) + 1) * 60);
}
