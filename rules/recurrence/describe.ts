import { dateOf, type Day, weekdayOf, weekdaysFrom } from '@/rules/time/days';
import { formatDay, formatDayAs, weekdayName } from '@/rules/time/wording';
import { countOf } from '@/rules/words';
import type { NthWeekday, Recurrence } from './schema';

const NTH_WORDS = { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last' };

export function describeNthWeekday({ nth, weekday }: NthWeekday): string {
  return `the ${NTH_WORDS[nth]} ${weekdayName(weekday)}`;
}

function every(interval: number, single: string, unit: string): string {
  return interval === 1 ? single : `Every ${interval} ${unit}s`;
}

function describeWeekly(rule: Recurrence, start: Day, weekStart: number): string {
  const chosen = rule.weekdays.length > 0 ? rule.weekdays : [weekdayOf(start)];
  const weekdays = weekdaysFrom(weekStart).filter((weekday) => chosen.includes(weekday));
  if (rule.interval === 1 && weekdays.length === 7) return 'Daily';
  if (rule.interval === 1 && weekdays.join('') === '12345') return 'Every weekday';
  const names = weekdays.map((weekday) => weekdayName(weekday, 3)).join(', ');
  return `${every(rule.interval, 'Weekly', 'week')} on ${names}`;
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

function describePattern(rule: Recurrence, start: Day, weekStart: number): string {
  if (rule.kind === 'weekly') return describeWeekly(rule, start, weekStart);
  if (rule.kind === 'monthly') return describeMonthly(rule, start);
  return every(rule.kind === 'daily' ? 1 : rule.interval, 'Daily', 'day');
}

/** "Weekly on Mon, Wed, until 3 Mar 2027". */
export function describeRecurrence(rule: Recurrence | null, start: Day, weekStart: number): string {
  if (!rule) return 'Never';
  const until = rule.until && `until ${formatDay(rule.until, 'short')}`;
  const pattern = describePattern(rule, start, weekStart);
  // "Daily, 3 times" would read as three times a day.
  const count = rule.count && countOf(rule.count, 'time') + (pattern === 'Daily' ? ' in all' : '');
  return [pattern, count, until].filter(Boolean).join(', ');
}
