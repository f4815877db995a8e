import { DAY_MINUTES } from '@/constants/durations';
import { nextOccurrences } from '@/rules/recurrence/expand';
import {
  MAX_INTERVAL,
  type NthWeekday,
  type Recurrence,
  repeating,
} from '@/rules/recurrence/schema';
import { addDays, type Day, fromMonthNumber, startOfMonth, toMonthNumber } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  type LocalTime,
  minutesToClock,
} from '@/rules/time/localTime';
import { isWithinDay, type Rule } from './rule';

/** A rule that needs more repeating items than this is listed date by date. */
const MAX_PATTERNS = 48;

/** An endless repeat that an item can hold, from its first time. */
export interface Pattern {
  start: LocalTime;
  recurrence: Recurrence;
  /** iCalendar passes over a month that lacks the day, where a Daykeep repeat takes its last. */
  skipsShortMonths?: boolean;
}

type DayPattern = Omit<Pattern, 'start'> & { origin: Day };
type InMonth = Partial<Recurrence> & Pick<Pattern, 'skipsShortMonths'>;

/** After how many steps a walk round a cycle is back where it began. */
export function stepsToReturn(step: number, cycle: number): number {
  let steps = 1;
  while (steps < cycle && (steps * step) % cycle !== 0) steps++;
  return steps;
}

function everyNDays(interval: number): Recurrence {
  return repeating(interval === 1 ? 'daily' : 'everyNDays', { interval });
}

function onDates(dates: number[]): InMonth[] | null {
  const mayCoincide = dates.includes(-1) && dates.some((date) => date >= 28);
  if (mayCoincide || dates.some((date) => date < -1 || date === 0 || date > 31)) return null;
  return dates.map((date) =>
    date === -1 ? { monthDay: 31 } : { monthDay: date, skipsShortMonths: date > 28 },
  );
}

function onNthWeekdays(days: Rule['weekdays']): InMonth[] | null {
  const nths = days.map(({ nth }) => nth);
  const mayCoincide = nths.includes(4) && nths.includes(-1);
  if (mayCoincide || nths.some((nth) => nth < -1 || nth === 0 || nth > 4)) return null;
  return days.map((day) => ({ nthWeekday: day as NthWeekday }));
}

/** "The last of 28, 29, 30" and "the first of 30 and the last day" both mean a clamped day 30. */
function onClampedDate({ monthDays, positions }: Rule): InMonth[] | null {
  const clamps =
    positions.join() === '-1'
      ? monthDays.every((date, i) => date === 28 + i)
      : positions.join() === '1' && monthDays.length === 2 && monthDays[0] === -1;
  return clamps ? [{ monthDay: monthDays.at(-1)! }] : null;
}

function daysInMonth(rule: Rule): InMonth[] | null {
  const { monthDays, weekdays, positions } = rule;
  if (weekdays.length === 0) return positions.length > 0 ? onClampedDate(rule) : onDates(monthDays);
  if (monthDays.length + positions.length === 0) return onNthWeekdays(weekdays);
  if (monthDays.length > 0 || weekdays.some(({ nth }) => nth !== 0)) return null;
  if (weekdays.length === 7) return onDates(positions);
  if (weekdays.length > 1) return null;
  return onNthWeekdays(positions.map((nth) => ({ nth, weekday: weekdays[0]!.weekday })));
}

/** The rule's months, as first months that each recur at one interval. */
function monthsOf(rule: Rule, start: Day): { firsts: number[]; interval: number } | null {
  const { frequency, months, interval, positions } = rule;
  const month = toMonthNumber(start);
  if (frequency === 'YEARLY') {
    if (months.length === 0 || (months.length > 1 && positions.length > 0)) return null;
    return { firsts: months.map((nth) => month - (month % 12) + nth - 1), interval: interval * 12 };
  }
  if (months.length % 12 === 0) return { firsts: [month], interval };
  const steps = stepsToReturn(interval, 12);
  const firsts = Array.from({ length: steps }, (_, i) => month + i * interval);
  return {
    firsts: firsts.filter((first) => months.includes((first % 12) + 1)),
    interval: interval * steps,
  };
}

function dayPatterns(rule: Rule, origin: Day): DayPattern[] | null {
  const { frequency, interval, weekStart } = rule;
  const narrowed = rule.months.length + rule.monthDays.length + rule.positions.length > 0;
  if (!narrowed && rule.weekdays.every(({ nth }) => nth === 0)) {
    const weekdays = [...new Set(rule.weekdays.map(({ weekday }) => weekday))].sort();
    if (weekdays.length === 0) return [{ origin, recurrence: everyNDays(interval) }];
    if (frequency !== 'WEEKLY' && interval > 1) return null;
    const details = { interval, weekdays, ...(interval > 1 && { weekStart }) };
    return [{ origin, recurrence: repeating('weekly', details) }];
  }
  if (frequency !== 'MONTHLY' && frequency !== 'YEARLY') return null;
  const [months, days] = [monthsOf(rule, origin), daysInMonth(rule)];
  if (!months || !days) return null;
  return months.firsts.flatMap((month) =>
    days.map(({ skipsShortMonths, ...day }) => ({
      origin: startOfMonth(fromMonthNumber(month)),
      recurrence: repeating('monthly', { interval: months.interval, ...day }),
      skipsShortMonths,
    })),
  );
}

function patternsByDay(rule: Rule, start: LocalTime): Pattern[] | null {
  const clocks = rule.hours.flatMap((hour) =>
    rule.minutes.map((minute) => minutesToClock(hour * 60 + minute)),
  );
  const days = dayPatterns(rule, dayOf(start));
  if (!days || days.length * clocks.length > MAX_PATTERNS) return null;
  if (clocks.length > 1 && rule.positions.length > 0) return null;
  return days.flatMap(({ origin, ...pattern }) =>
    clocks.flatMap((clock) => {
      const from = addDays(dayOf(start), clock < clockOf(start) ? 1 : 0);
      const [first] = nextOccurrences(pattern.recurrence, origin, from, 1);
      return first ? { ...pattern, start: atClock(first, clock) } : [];
    }),
  );
}

/** "Every 8 hours" is three daily repeats. */
function patternsWithinDay(rule: Rule, start: LocalTime): Pattern[] | null {
  const hourly = rule.frequency === 'HOURLY';
  const limits = [rule.months, rule.monthDays, rule.weekdays, rule.hours, rule.positions];
  const ownMinutes = hourly ? [+start.slice(-2)] : [];
  const step = rule.interval * (hourly ? 60 : 1);
  const length = stepsToReturn(step, DAY_MINUTES);
  if (limits.flat().length > 0 || rule.minutes.join() !== ownMinutes.join()) return null;
  if (length > MAX_PATTERNS) return null;
  return Array.from({ length }, (_, i) => ({
    start: addMinutes(start, i * step),
    recurrence: everyNDays((length * step) / DAY_MINUTES),
  }));
}

/** Repeats that share no time and together fall exactly as the rule does, if there are any. */
export function patternsOf(rule: Rule, start: LocalTime): Pattern[] | null {
  if (rule.yearDays.length + rule.weekNumbers.length > 0) return null;
  const patterns = (isWithinDay(rule) ? patternsWithinDay : patternsByDay)(rule, start);
  return patterns?.every(({ recurrence }) => recurrence.interval <= MAX_INTERVAL) ? patterns : null;
}
