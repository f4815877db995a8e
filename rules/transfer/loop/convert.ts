import { SWATCHES } from '@/constants/palettes';
import type { Habit } from '@/rules/habits/schema';
import { MAX_INTERVAL, repeating } from '@/rules/recurrence/schema';
import { addDays, type Day, earlier, later } from '@/rules/time/days';
import { atClock, START_OF_DAY } from '@/rules/time/localTime';
import { countOf } from '@/rules/words';
import type { LoopHabit } from './files';
import { fitToWeeks, isMeasured, type Marks, measuredMarks, tickedMarks } from './history';

interface Converted {
  timing: Pick<Habit, 'createdAt' | 'schedule' | 'pastSchedules'>;
  marks: Marks;
  /** How the habit differs from what Loop had. */
  difference?: string;
}

const DAILY = repeating('daily');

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

function describeMeasured({ target, days }: LoopHabit): string {
  if (!target) return 'Its amounts are not kept. The file has no target, so any amount is done.';
  if (days <= 1) return 'Its amounts are not kept. A day that met the target is done.';
  return `Its amounts are not kept, and it comes in as daily. In a ${days <= 7 ? 'week' : 'month'} that met the target, days with an amount are done and the others skipped.`;
}

function between(marks: Marks, first: Day, last: Day): Marks {
  return new Map([...marks].filter(([day]) => day >= first && day <= last));
}

/** A schedule and a history that give the streaks that Loop showed. */
export function convertHabit(
  habit: LoopHabit,
  values: Map<Day, number>,
  today: Day,
  weekStart: number,
): Converted {
  const { times, days } = habit;
  const measured = isMeasured(habit, values);
  const marks = measured ? measuredMarks(habit, values, weekStart) : tickedMarks(values);
  const done = [...marks.keys()].filter((day) => marks.get(day) === 'done');
  const createdAt = done.reduce(earlier, today);
  const daily = { createdAt, schedule: DAILY };

  if (measured) {
    const difference = describeMeasured(habit);
    return { timing: daily, marks: between(marks, createdAt, today), difference };
  }
  if (times >= days || times < 1) return { timing: daily, marks };
  if (days === 7) {
    const schedule = { ...DAILY, timesPerWeek: times };
    return { timing: { createdAt, schedule }, marks: fitToWeeks(marks, times, weekStart) };
  }
  if (times === 1 && days <= MAX_INTERVAL) {
    // Loop counts the interval afresh from each check, so a fixed rhythm fits only after the last.
    const lastDay = done.reduce(later, createdAt);
    const timing = {
      createdAt,
      schedule: { ...repeating('everyNDays', { interval: days }), anchor: lastDay },
      pastSchedules: [{ schedule: DAILY, endedAt: atClock(addDays(lastDay, 1), START_OF_DAY) }],
    };
    return { timing, marks: between(marks, createdAt, lastDay) };
  }
  const difference = `Daykeep has no “${countOf(times, 'time')} in ${days} days”. It comes in as daily, with its free days skipped.`;
  return { timing: daily, marks, difference };
}
