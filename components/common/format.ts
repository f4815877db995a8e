import { createContext, useContext } from 'react';
import { formatAmount, type MoneyStyle } from '@/rules/money/amount';
import { type Day, daysBetween } from '@/rules/time/days';
import { type Clock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { type DayStyle, formatClock, formatDay, formatNearDay } from '@/rules/time/wording';

interface Conventions extends MoneyStyle {
  today: Day;
  calendarDay: Day;
  dayEnd: Clock;
  clock24: boolean;
  weekStart: 0 | 1;
}

/** Writes times and amounts the way this user reads them. */
export interface Format extends Conventions {
  clock(clock: Clock): string;
  day(day: Day, style?: DayStyle): string;
  /** "Today", "Tomorrow", "Yesterday", or the date. */
  nearDay(day: Day, style?: DayStyle): string;
  /** As `nearDay`, for a date that goes with a time: it may be "Tonight" or "Last night". */
  nearDayOf(time: LocalTime): string;
  /** "Today 07:40". */
  time(time: LocalTime): string;
  money(minor: number): string;
}

export function createFormat(conventions: Conventions): Format {
  const { today, dayEnd, clock24 } = conventions;
  /** Before the day has ended, "Tomorrow 00:30" would name a time that is minutes away. */
  function nearDayOf(time: LocalTime): string {
    const date = dayOf(time);
    if (clockOf(time) >= dayEnd) return formatNearDay(date, today);
    return ['Last night', 'Tonight'][daysBetween(today, date)] ?? formatDay(date, 'medium', today);
  }
  return {
    ...conventions,
    clock: (clock) => formatClock(clock, clock24),
    day: (day, style = 'medium') => formatDay(day, style, today),
    nearDay: (day, style) => formatNearDay(day, today, style),
    nearDayOf,
    time: (time) => `${nearDayOf(time)} ${formatClock(clockOf(time), clock24)}`,
    money: (minor) => formatAmount(minor, conventions),
  };
}

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatContext above it.');
  return format;
}
