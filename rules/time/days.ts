import { memoizeForGood } from '@/rules/memoize';

declare const brand: unique symbol;

/** Text of a known form, which the compiler keeps apart from other text. */
export type Brand<Name extends string> = string & { readonly [brand]: Name };

/** A calendar day, `YYYY-MM-DD`. It belongs to no zone, and sorts as text. */
export type Day = Brand<'Day'>;
/** `YYYY-MM`. */
export type Month = Brand<'Month'>;

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const FIRST_DAY = '1000-01-01' as Day;
export const LAST_DAY = '9998-12-31' as Day;

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const DAYS_FROM_YEAR_1_TO_1970 = 719_162;
const AVERAGE_MONTH_DAYS = 30.436875;
const LAST_WRITABLE_MONTH = 9999 * 12 + 11;

export function twoDigits(value: number): string {
  return TWO_DIGITS[value] ?? String(value);
}

function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** A month number is `year * 12 + month - 1`, so months add and subtract as integers. */
export function toMonthNumber(dayOrMonth: Day | Month): number {
  return +dayOrMonth.slice(0, 4) * 12 + +dayOrMonth.slice(5, 7) - 1;
}

/** A year of three or five digits would sort out of place, so it is padded, and stops at 9999. */
export function fromMonthNumber(monthNumber: number): Month {
  const month = Math.max(0, Math.min(monthNumber, LAST_WRITABLE_MONTH));
  return `${String(Math.floor(month / 12)).padStart(4, '0')}-${TWO_DIGITS[(month % 12) + 1]}` as Month;
}

export function monthLength(monthNumber: number): number {
  const month = monthNumber % 12;
  return month === 1 && isLeapYear((monthNumber - 1) / 12) ? 29 : MONTH_LENGTHS[month]!;
}

/** The day number of a month's first day. */
export function monthStart(monthNumber: number): number {
  const month = monthNumber % 12;
  const past = (monthNumber - month) / 12 - 1;
  const leapDays = (past >> 2) - ((past / 100) | 0) + ((past / 400) | 0);
  const leapDay = month > 1 && isLeapYear(past + 1) ? 1 : 0;
  return past * 365 + leapDays + DAYS_BEFORE_MONTH[month]! + leapDay - DAYS_FROM_YEAR_1_TO_1970;
}

/** The month number that holds a day number. */
export function monthAt(dayNumber: number): number {
  const guess = 1970 * 12 + Math.floor(dayNumber / AVERAGE_MONTH_DAYS);
  const start = monthStart(guess);
  if (dayNumber < start) return guess - 1;
  return dayNumber >= start + monthLength(guess) ? guess + 1 : guess;
}

/** Days since 1 January 1970. */
export const toDayNumber = memoizeForGood(
  (day: Day): number => monthStart(toMonthNumber(day)) + dateOf(day) - 1,
);

export const fromDayNumber = memoizeForGood((dayNumber: number): Day => {
  const day = Math.max(monthStart(0), Math.min(dayNumber, monthStart(LAST_WRITABLE_MONTH + 1) - 1));
  const month = monthAt(day);
  return `${fromMonthNumber(month)}-${TWO_DIGITS[day - monthStart(month) + 1]}` as Day;
});

export function makeDay(year: number, month: number, date: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(date)}` as Day;
}

export function isDay(text: string): text is Day {
  return (
    /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    (text.slice(8) <= '28' || dateOf(text as Day) <= monthLength(toMonthNumber(text as Day)))
  );
}

export function isMonth(text: string): text is Month {
  return /^\d{4}-\d\d$/.test(text);
}

export function addDays(day: Day, days: number): Day {
  return fromDayNumber(toDayNumber(day) + days);
}

export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Every day of an inclusive range. */
export function eachDay(from: Day, to: Day): Day[] {
  const last = toDayNumber(to);
  const days: Day[] = [];
  for (let day = toDayNumber(from); day <= last; day++) days.push(fromDayNumber(day));
  return days;
}

/** 0 is Sunday. */
export function weekdayAt(dayNumber: number): number {
  return ((dayNumber % 7) + 11) % 7;
}

export function weekdayOf(day: Day): number {
  return weekdayAt(toDayNumber(day));
}

/** The day number on which the week of `dayNumber` begins. */
export function weekStartAt(dayNumber: number, weekStart: number): number {
  return dayNumber - ((weekdayAt(dayNumber) - weekStart + 7) % 7);
}

export function startOfWeek(day: Day, weekStart: number): Day {
  return fromDayNumber(weekStartAt(toDayNumber(day), weekStart));
}

export function weekdaysFrom(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, i) => (weekStart + i) % 7);
}

export function dateOf(day: Day): number {
  return +day.slice(8, 10);
}

export function monthOf(day: Day | Month): Month {
  return day.slice(0, 7) as Month;
}

export function yearOf(when: Day | Month | Brand<'LocalTime'>): number {
  return +when.slice(0, 4);
}

export function addMonths(month: Month, months: number): Month {
  return fromMonthNumber(toMonthNumber(month) + months);
}

/** The given date of a month, or its last day when the month is shorter. */
export function dayInMonth(month: Month, date: number): Day {
  return `${month}-${twoDigits(Math.min(date, monthLength(toMonthNumber(month))))}` as Day;
}

export function startOfMonth(dayOrMonth: Day | Month): Day {
  return dayInMonth(monthOf(dayOrMonth), 1);
}

export function endOfMonth(dayOrMonth: Day | Month): Day {
  return dayInMonth(monthOf(dayOrMonth), 31);
}

/** Orders days, local times and instants, which all sort as text. */
export function compareText<Text extends string>(a: Text, b: NoInfer<Text>): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function earlier<Time extends string>(a: Time, b: NoInfer<Time>): Time {
  return a < b ? a : b;
}

export function later<Time extends string>(a: Time, b: NoInfer<Time>): Time {
  return a > b ? a : b;
}

/** Every month that an inclusive range of days touches. */
export function eachMonth(from: Day, to: Day): Month[] {
  const first = toMonthNumber(from);
  return Array.from({ length: toMonthNumber(to) - first + 1 }, (_, i) =>
    fromMonthNumber(first + i),
  );
}

export function monthsOfYear(year: number): Month[] {
  return eachMonth(makeDay(year, 1, 1), makeDay(year, 12, 31));
}
