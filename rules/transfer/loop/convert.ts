import { SWATCHES } from '@/constants/palettes';
import { roundAmount, type TargetPeriod } from '@/rules/habits/kinds';
import { type Goal, type Habit, MAX_HABIT_AMOUNT, MAX_UNIT_LENGTH } from '@/rules/habits/schema';
import { MAX_INTERVAL, repeating } from '@/rules/recurrence/schema';
import { addDays, type Day, earlier, later } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import { shorten } from '@/rules/transfer/wording';
import { countOf } from '@/rules/words';
import type { LoopHabit } from './files';
import {
  amountsOf,
  fitToCalendar,
  isMeasured,
  type Marks,
  measuredMarks,
  tickedMarks,
} from './history';

interface Converted {
  timing: Pick<Habit, 'createdAt' | 'schedule' | 'pastSchedules' | 'weekStart'>;
  marks: Marks;
  amounts?: Map<Day, number>;
  /** How the habit differs from what Loop had. */
  difference?: string;
}

const DAILY = repeating('daily');
/** Loop takes both 30 and 31 days for a month. */
const PERIOD_OF_DAYS: Partial<Record<number, TargetPeriod>> = {
  7: 'week',
  30: 'month',
  31: 'month',
};

function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) || 0);
}

/** Loop's own colours are too faint on some of our pages. */
export function nearestSwatch(color: string): string {
  const wanted = channelsOf(color);
  const distanceTo = (other: string): number =>
    Math.hypot(...channelsOf(other).map((channel, i) => channel - wanted[i]!));
  const swatches = Object.values(SWATCHES);
  const distances = swatches.map(({ light, dark }) => distanceTo(light) + distanceTo(dark));
  return swatches[distances.indexOf(Math.min(...distances))]!.light;
}

function convertMeasured(
  { target, days }: LoopHabit,
  values: Map<Day, number>,
  today: Day,
  weekStart: number,
): Converted {
  const amounts = amountsOf(values);
  const { unit = '', atMost = false } = target ?? {};
  const per = days <= 1 ? 'day' : PERIOD_OF_DAYS[days];
  const amount = roundAmount((target?.amount ?? NaN) * (per ? 1 : 7 / days));
  const hasTarget = amount <= MAX_HABIT_AMOUNT && (atMost ? amount >= 0 : amount > 0);
  const easiest = [...amounts.values()].sort((a, b) => a - b).at(atMost ? -1 : 0) ?? 1;
  const goal: Goal = {
    amount: hasTarget ? amount : easiest,
    unit: shorten(unit, MAX_UNIT_LENGTH),
    per: per ?? 'week',
    atMost,
  };
  // Under a limit, a recorded zero is a day kept.
  const createdAt = [...values.keys()]
    .filter((day) => amounts.has(day) || (atMost && values.get(day) === 0))
    .reduce(earlier, today);
  const timing = {
    createdAt,
    schedule: { ...DAILY, goal },
    ...(goal.per === 'week' && { weekStart }),
  };
  const differences = [
    !hasTarget && 'The file has no target for it, so it gets one that all of its amounts meet.',
    !per && `Its target for ${days} days becomes a week’s share of it.`,
    atMost && 'A day without an amount counts as within the limit.',
  ];
  return {
    timing,
    marks: measuredMarks(goal, values),
    amounts,
    difference: differences.find(Boolean) || undefined,
  };
}

/** A schedule and a history that give the streaks that Loop showed. */
export function convertHabit(
  habit: LoopHabit,
  values: Map<Day, number>,
  today: Day,
  weekStart: number,
): Converted {
  const { times, days } = habit;
  if (isMeasured(habit, values)) return convertMeasured(habit, values, today, weekStart);
  const marks = tickedMarks(values);
  const done = [...marks.keys()].filter((day) => marks.get(day) === 'done');
  const createdAt = done.reduce(earlier, today);
  const daily = { createdAt, schedule: DAILY };

  if (times >= days || times < 1) return { timing: daily, marks };
  const period = PERIOD_OF_DAYS[days];
  if (period) {
    const timing =
      period === 'week'
        ? { createdAt, schedule: { ...DAILY, timesPerWeek: times }, weekStart }
        : { createdAt, schedule: { ...DAILY, timesPerMonth: times } };
    return { timing, marks: fitToCalendar(marks, times, period, weekStart) };
  }
  if (times === 1 && days <= MAX_INTERVAL) {
    // Loop counts the interval afresh from each check, so a fixed rhythm fits only after the last.
    const lastDay = done.reduce(later, createdAt);
    const timing = {
      createdAt,
      schedule: { ...repeating('everyNDays', { interval: days }), anchor: lastDay },
      pastSchedules: [{ schedule: DAILY, endedAt: atClock(addDays(lastDay, 1), START_OF_DAY) }],
    };
    const kept = [...marks].filter(
      ([day, mark]) => day >= createdAt && (day <= lastDay || mark === 'skipped'),
    );
    return { timing, marks: new Map(kept) };
  }
  const difference = `Daykeep has no “${countOf(times, 'time')} in ${days} days”. It comes in as daily, with its free days skipped.`;
  return { timing: daily, marks, difference };
}
