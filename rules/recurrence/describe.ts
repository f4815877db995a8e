import { isSameData } from '@/rules/sameData';
import { dateOf, type Day, weekdaysFrom } from '@/rules/time/days';
import { formatDay, formatDayAs, weekdayName } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import { canonicalRule } from './compare';
import type { NthWeekday, Recurrence } from './schema';

const NTH_WORDS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };

export function describeNthWeekday({ nth, weekday }: NthWeekday): string {
  return `the ${NTH_WORDS[nth]} ${weekdayName(weekday)}`;
}

function every(interval: number, single: string, unit: string): string {
  return interval === 1 ? single : `Every ${interval} ${unit}s`;
}

function describeWeekly(
  { interval, weekdays }: Recurrence,
  weekStart: number,
  brief: boolean,
): string {
  if (interval === 1 && isSameData(weekdays, [1, 2, 3, 4, 5])) return 'Every weekday';
  const names = weekdaysFrom(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => weekdayName(weekday, 3))
    .join(', ');
  if (brief && interval === 1 && weekdays.length > 1) return names;
  return `${every(interval, 'Weekly', 'week')} on ${names}`;
}

function describeMonthly({ interval, monthDay, nthWeekday }: Recurrence, start: Day): string {
  if (interval % 12 === 0) {
    const date = nthWeekday
      ? `${describeNthWeekday(nthWeekday)} of`
      : monthDay === 31 && dateOf(start) < 31
        ? 'the last day of'
        : monthDay;
    return `${every(interval / 12, 'Yearly', 'year')} on ${date} ${formatDayAs(start, 'MMMM')}`;
  }
  const date = monthDay === 31 ? 'the last day' : `day ${monthDay}`;
  return `${every(interval, 'Monthly', 'month')} on ${nthWeekday ? describeNthWeekday(nthWeekday) : date}`;
}

function describePattern(rule: Recurrence, start: Day, weekStart: number, brief: boolean): string {
  if (rule.kind === 'weekly') return describeWeekly(rule, weekStart, brief);
  if (rule.kind === 'monthly') return describeMonthly(rule, start);
  if (rule.daysOn) return `${countOf(rule.daysOn, 'day')} on, ${rule.interval - rule.daysOn} off`;
  return every(rule.interval, 'Daily', 'day');
}

/** "Weekly on Mon, Wed, until 3 Mar 2027". In brief, several days of each week go by their names. */
export function describeRecurrence(
  given: Recurrence | null,
  start: Day,
  weekStart: number,
  { brief = false } = {},
): string {
  if (!given) return 'Never';
  const rule = canonicalRule(given, start);
  const until = rule.until && `until ${formatDay(rule.until, 'short')}`;
  // "Daily, 3 times" would read as three times a day.
  const count =
    rule.count && countOf(rule.count, 'time') + (rule.kind === 'daily' ? ' in all' : '');
  return [describePattern(rule, start, weekStart, brief), count, until].filter(Boolean).join(', ');
}
