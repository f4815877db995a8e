import ICAL from 'ical.js';
import { dateOf, toMonthNumber, weekdayOf } from '@/rules/time/days';
import { clockOf, clockToMinutes, dayOf } from '@/rules/time/localTime';
import { readTime, WEEKDAY_CODES, type WrittenTime } from './values';

/** An RRULE, with whatever it leaves to the start filled in. An empty list sets no limit. */
export interface Rule {
  frequency: 'MINUTELY' | 'HOURLY' | 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  count: number | null;
  until: WrittenTime | null;
  weekStart: number;
  months: number[];
  weekNumbers: number[];
  yearDays: number[];
  monthDays: number[];
  /** An `nth` of 0 is every such weekday. */
  weekdays: { nth: number; weekday: number }[];
  hours: number[];
  minutes: number[];
  positions: number[];
}

const KNOWN_PART =
  /^(FREQ|INTERVAL|COUNT|UNTIL|WKST|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=/;
const IDLE_PART = /^(X-|RSCALE=GREGORIAN$|SKIP=OMIT$|[^=]*=?$)/;

export function isWithinDay({ frequency }: Rule): boolean {
  return frequency === 'HOURLY' || frequency === 'MINUTELY';
}

function parseRecur(parts: string[]): ICAL.Recur | null {
  try {
    return ICAL.Recur.fromString(parts.join(';'));
  } catch {
    return null;
  }
}

function ascending(values: number[] = []): number[] {
  return [...values].sort((a, b) => a - b);
}

function completedBy({ time, isDate }: WrittenTime, given: Rule): Rule {
  const rule = { ...given };
  const { frequency, monthDays, weekNumbers } = rule;
  if (rule.weekdays.length + rule.yearDays.length === 0) {
    if (frequency === 'WEEKLY' || weekNumbers.length > 0) {
      if (monthDays.length === 0) rule.weekdays = [{ nth: 0, weekday: weekdayOf(dayOf(time)) }];
    } else if (frequency === 'MONTHLY' || frequency === 'YEARLY') {
      if (monthDays.length === 0) rule.monthDays = [dateOf(dayOf(time))];
      if (frequency === 'YEARLY' && rule.months.length === 0 && monthDays.length < 2)
        rule.months = [(toMonthNumber(dayOf(time)) % 12) + 1];
    }
  }
  const minute = clockToMinutes(clockOf(time));
  if (isDate || (rule.hours.length === 0 && !isWithinDay(rule)))
    rule.hours = [Math.floor(minute / 60)];
  if (isDate || (rule.minutes.length === 0 && frequency !== 'MINUTELY'))
    rule.minutes = [minute % 60];
  return rule;
}

/** Null for a rule that is malformed, counts in seconds or follows another calendar. */
export function readRule(text: string, start: WrittenTime): Rule | null {
  const parts = text
    .toUpperCase()
    .split(';')
    .map((part) => part.replace(/[\s\\]|,\s*$/g, ''))
    .filter((part) => !IDLE_PART.test(part));
  if (!parts.every((part) => KNOWN_PART.test(part))) return null;
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const until = untilPart ? readTime(untilPart.slice('UNTIL='.length)) : null;
  const recur = parseRecur(parts.filter((part) => part !== untilPart));
  if (!recur?.freq || recur.freq === 'SECONDLY' || (untilPart && !until)) return null;
  const numbersWeekdays = recur.freq === 'MONTHLY' || recur.freq === 'YEARLY';
  return completedBy(start, {
    frequency: recur.freq as Rule['frequency'],
    interval: recur.interval,
    count: recur.count && recur.count > 0 ? recur.count : null,
    until,
    weekStart: recur.wkst - ICAL.Time.SUNDAY,
    months: ascending(recur.parts.BYMONTH),
    weekNumbers: ascending(recur.parts.BYWEEKNO),
    yearDays: ascending(recur.parts.BYYEARDAY),
    monthDays: ascending(recur.parts.BYMONTHDAY),
    weekdays: (recur.parts.BYDAY ?? []).map((code) => ({
      nth: numbersWeekdays ? Number(code.slice(0, -2)) : 0,
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
    })),
    hours: ascending(recur.parts.BYHOUR),
    minutes: ascending(recur.parts.BYMINUTE),
    positions: ascending(recur.parts.BYSETPOS),
  });
}
