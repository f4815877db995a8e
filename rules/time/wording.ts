import { memoizeForGood } from '@/rules/memoize';
import {
  dateOf,
  type Day,
  daysBetween,
  type Month,
  startOfMonth,
  toMonthNumber,
  weekdayOf,
  yearOf,
} from './days';
import type { Clock } from './localTime';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const DAY_PATTERNS = {
  /** 8 Jan */
  short: 'd MMM',
  /** Fri 8 Jan */
  medium: 'EEE d MMM',
  /** Friday 8 January */
  long: 'EEEE d MMMM',
} as const;

export type DayStyle = keyof typeof DAY_PATTERNS;

export function weekdayName(weekday: number, letters?: 1 | 3): string {
  return WEEKDAY_NAMES[weekday]!.slice(0, letters);
}

/** `d`, `do`, `yyyy`, and `E` or `M` three times for a short name, four in full and five for a letter. */
function writeField(day: Day, field: string): string {
  const date = dateOf(day);
  if (field === 'd') return `${date}`;
  if (field === 'do')
    return `${date}${['st', 'nd', 'rd'][(date > 20 ? date % 10 : date) - 1] ?? 'th'}`;
  if (field === 'yyyy') return `${yearOf(day)}`;
  const name =
    field[0] === 'E' ? weekdayName(weekdayOf(day)) : MONTH_NAMES[toMonthNumber(day) % 12]!;
  return name.slice(0, [3, undefined, 1][field.length - 3]);
}

// date-fns's formatter would take the app over its size limit, and needs a local Date.
const dayWriter = memoizeForGood((pattern: string) =>
  memoizeForGood((day: Day) =>
    pattern.replace(/do?|yyyy|E{3,5}|M{3,5}/g, (field) => writeField(day, field)),
  ),
);

/** Writes a day by a pattern such as `EEE d MMM`. */
export function formatDayAs(day: Day, pattern: string): string {
  return dayWriter(pattern)(day);
}

/** The year is left out when it is that of `today`. */
export function formatDay(day: Day, style: DayStyle, today?: Day): string {
  const thisYear = today?.slice(0, 4) === day.slice(0, 4);
  return formatDayAs(day, thisYear ? DAY_PATTERNS[style] : `${DAY_PATTERNS[style]} yyyy`);
}

/** "Today", "Tomorrow", "Yesterday", or the date. */
export function formatNearDay(day: Day, today: Day, style: DayStyle = 'medium'): string {
  return (
    ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ?? formatDay(day, style, today)
  );
}

/** "today", "tomorrow", "in 3 days", "5 days ago". */
export function formatDayDistance(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (Math.abs(days) <= 1) return formatNearDay(day, today).toLowerCase();
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}

/** "January 2027", unless another pattern is given. */
export function formatMonth(month: Month, pattern = 'MMMM yyyy'): string {
  return formatDayAs(startOfMonth(month), pattern);
}

export function onTwelveHourClock(hour: number): [hour: number, half: 'a' | 'p'] {
  return [hour % 12 || 12, hour < 12 ? 'a' : 'p'];
}

export function formatClock(clock: Clock, clock24: boolean): string {
  if (clock24) return clock;
  const [hour, half] = onTwelveHourClock(+clock.slice(0, 2));
  return `${hour}${clock.slice(2)}\u00A0${half}m`;
}

/** "40 min", "2 h", "1 h 30 min". */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
