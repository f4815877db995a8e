import type { Goal, HabitSchedule } from './schema';

export const HABIT_KINDS = ['do', 'count', 'avoid'] as const;
export type HabitKind = (typeof HABIT_KINDS)[number];

export type TargetPeriod = Exclude<Goal['per'], 'day'>;

/** What a day comes down to, for every kind. */
export type DayState =
  | 'done'
  /** Done on a day that was not scheduled. */
  | 'extra'
  | 'skipped'
  | 'missed'
  /** Due today or later. */
  | 'open'
  /** The day of creation, passed without a check. */
  | 'spared'
  /** A day that a weekly or monthly target can do without. */
  | 'rest'
  | 'unscheduled';

export const AMOUNT_DECIMALS = 3;

/** So that ten steps of 0.1 make 1. */
export function roundAmount(amount: number): number {
  return Number(amount.toFixed(AMOUNT_DECIMALS));
}

export function kindOf({ goal, avoid }: HabitSchedule): HabitKind {
  return avoid ? 'avoid' : goal ? 'count' : 'do';
}

/** What a target is for, where it can be met on any days. */
export function periodOf({
  goal,
  timesPerWeek,
  timesPerMonth,
}: HabitSchedule): TargetPeriod | undefined {
  if (goal) return goal.per === 'day' ? undefined : goal.per;
  return timesPerWeek ? 'week' : timesPerMonth ? 'month' : undefined;
}

/** How many ticks a week or a month asks for; 0 for any other schedule. */
export function timesOf(schedule?: Partial<HabitSchedule> | null): number {
  return schedule?.timesPerWeek ?? schedule?.timesPerMonth ?? 0;
}

/** Whether a day is kept by doing nothing: something avoided, or held under a limit. */
export function keepsItself({ goal, avoid }: HabitSchedule): boolean {
  return !!(avoid || goal?.atMost);
}

/** Whether one day's amount is as good as a tick. */
export function earnsTick({ amount: target, per, atMost }: Goal, amount: number): boolean {
  return !atMost && amount > 0 && (per !== 'day' || amount >= target);
}
