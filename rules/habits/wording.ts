import { type DecimalMark, groupThousands } from '@/rules/decimals';
import { describeRecurrence } from '@/rules/recurrence/describe';
import type { Day } from '@/rules/time/days';
import { formatDay, formatMonth } from '@/rules/time/wording';
import { capitalize, countOf, joinDetails } from '@/rules/words';
import { type DayState, keepsItself, periodOf, roundAmount, timesOf } from './kinds';
import type { DayProgress, HabitDay, HabitSummary, MonthHistory } from './overview';
import { periodsIn } from './periods';
import type { Goal, Habit, HabitSchedule } from './schema';
import { anchorOf } from './spans';

interface Conventions {
  today: Day;
  weekStart: number;
  decimalMark: DecimalMark;
}

const DAY_WORDS: Record<DayState, string> = {
  done: 'done',
  extra: 'done, not scheduled',
  skipped: 'skipped',
  missed: 'missed',
  open: 'not done yet',
  spared: 'first day, not counted',
  rest: 'rest day',
  unscheduled: 'not scheduled',
};

/** "Daily", "Mon, Wed, Fri", "3 times a week". */
export function describeHabitSchedule(
  schedule: HabitSchedule,
  anchor: Day,
  weekStart: number,
): string {
  const times = timesOf(schedule);
  if (times) return `${['Once', 'Twice'][times - 1] ?? `${times} times`} a ${periodOf(schedule)}`;
  return describeRecurrence(schedule, anchor, weekStart, { brief: true });
}

/** "2.5 km", "10,000 steps". */
export function describeAmount(amount: number, mark: DecimalMark, unit = ''): string {
  const [whole, fraction] = String(roundAmount(amount)).split('.');
  return `${groupThousands(Number(whole), mark)}${fraction ? mark + fraction : ''} ${unit}`.trim();
}

/** "8 glasses a day", "At most 5 drinks a week". */
export function describeGoal({ amount, unit, per, atMost }: Goal, mark: DecimalMark): string {
  return `${atMost ? 'At most ' : ''}${describeAmount(amount, mark, unit)} a ${per}`;
}

/** A habit's present target and schedule, and its start if that is still to come. */
export function describeRhythm(
  habit: Habit,
  { today, weekStart, decimalMark }: Conventions,
): string {
  const { schedule, createdAt } = habit;
  const days = describeHabitSchedule(schedule, anchorOf(habit), weekStart);
  const aim = schedule.goal ? describeGoal(schedule.goal, decimalMark) : schedule.avoid && 'Avoid';
  const text = joinDetails(aim, !(aim && days === 'Daily') && days);
  return createdAt > today ? `${text}, from ${formatDay(createdAt, 'short', today)}` : text;
}

/** "3 of 8 glasses", "2 of 3 this week"; empty where nothing is counted. */
export function describeProgress(
  { schedule, amount, period }: HabitDay & Partial<DayProgress>,
  mark: DecimalMark,
): string {
  const { goal } = schedule;
  const progress = period ?? (goal && { done: amount, needed: goal.amount });
  if (!progress) return '';
  const [done, needed] = [
    describeAmount(progress.done, mark),
    describeAmount(progress.needed, mark, goal?.unit),
  ];
  return `${done} of ${goal?.atMost ? 'at most ' : ''}${needed}${period ? ` this ${periodOf(schedule)}` : ''}`;
}

function describeState({ state, schedule, slipped }: HabitDay): string {
  if (slipped) return 'slipped';
  if (state === 'missed' && schedule.goal?.atMost) return 'over the limit';
  if (state === 'missed' && periodOf(schedule)) return `short ${periodOf(schedule)}, missed`;
  if (state === 'done' && keepsItself(schedule)) return 'kept';
  return state === 'open' && keepsItself(schedule) ? 'not counted yet' : DAY_WORDS[state];
}

/** "done", "5 of 8 glasses, missed". */
export function describeDay(day: HabitDay, mark: DecimalMark): string {
  const {
    amount,
    schedule: { goal },
  } = day;
  if (amount === 0) return describeState(day);
  const counted =
    goal?.per === 'day'
      ? describeProgress({ ...day, period: null }, mark)
      : describeAmount(amount, mark, goal?.unit);
  return `${counted}, ${describeState(day)}`;
}

export function describeMonth({ month, done, missed, skipped }: MonthHistory): string {
  const counts = [`${done} done`, missed && `${missed} missed`, skipped && `${skipped} skipped`];
  return `${formatMonth(month)}: ${counts.filter(Boolean).join(', ')}`;
}

/** A streak under a weekly or monthly target is told in whole weeks or months. */
function lengthOf(days: number, schedule: HabitSchedule): [count: number, unit: Goal['per']] {
  const period = periodOf(schedule);
  const whole = period ? Math.floor(periodsIn(days, period)) : 0;
  return period && (whole > 0 || days === 0) ? [whole, period] : [days, 'day'];
}

export function describeLength(days: number, schedule: HabitSchedule): string {
  return countOf(...lengthOf(days, schedule));
}

function describeStreak({ streak, schedule, daysSinceSlip, state }: HabitSummary): string {
  if (daysSinceSlip === 0) return 'Slipped today';
  if (daysSinceSlip) return `${countOf(daysSinceSlip, 'day')} since the last slip`;
  if (streak === 0) return schedule.avoid && state === 'open' ? 'Started today' : '';
  if (schedule.avoid) return `${countOf(streak, 'day')} without a slip`;
  const [count, unit] = lengthOf(streak, schedule);
  if (unit === 'day') return `${count}-day streak`;
  return `${countOf(count, unit)} ${count === 1 ? 'met' : 'in a row'}`;
}

/** "3 of 8 glasses · 2-day streak"; empty for a plain habit that has no streak yet. */
export function describeSummary(summary: HabitSummary, mark: DecimalMark): string {
  const { day, state, amount, awayUntil } = summary;
  const isDue = state !== 'unscheduled' || amount > 0;
  return capitalize(
    joinDetails(
      awayUntil && `away until ${formatDay(awayUntil, 'short', day)}`,
      isDue && describeProgress(summary, mark),
      describeStreak(summary),
      state === 'skipped' && 'skipped',
    ),
  );
}
