import { addDays, type Day } from './days';
import {
  atClock,
  type Clock,
  clockOf,
  dayOf,
  type LocalTime,
  makeClock,
  START_OF_DAY,
} from './localTime';
import { toLocalTime } from './zones';

/** The times at which a user's day can end. */
export const DAY_ENDS = [0, 1, 2, 3, 4, 5, 6].map((hour) => makeClock(hour));

/** "Now", as the rules receive it. */
export interface Moment {
  instant: number;
  zone: string;
  local: LocalTime;
  /** The user's day, which lasts until `dayEnd`: what a tick counts for, and what is not yet overdue. */
  today: Day;
  /** The date of `local`. For alerts, the planner, and whatever is paired with a time of day. */
  calendarDay: Day;
  dayEnd: Clock;
}

/** The user's day in which a time falls. */
export function userDayOf(time: LocalTime, { dayEnd }: Pick<Moment, 'dayEnd'>): Day {
  return clockOf(time) < dayEnd ? addDays(dayOf(time), -1) : dayOf(time);
}

/** When the clock reads `clock` during one of the user's days. */
export function timeInUserDay(
  day: Day,
  clock: Clock,
  { dayEnd }: Pick<Moment, 'dayEnd'>,
): LocalTime {
  return atClock(clock < dayEnd ? addDays(day, 1) : day, clock);
}

export function momentAt(instant: number, zone: string, dayEnd = START_OF_DAY): Moment {
  const local = toLocalTime(instant, zone);
  const today = userDayOf(local, { dayEnd });
  return { instant, zone, local, today, calendarDay: dayOf(local), dayEnd };
}

/** The form in which records keep when they were created or changed. */
export function timestampOf(now: Moment): string {
  return new Date(now.instant).toISOString();
}

export function dayOfTimestamp(timestamp: string, now: Moment): Day {
  return userDayOf(toLocalTime(Date.parse(timestamp), now.zone), now);
}
