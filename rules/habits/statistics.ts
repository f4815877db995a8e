import type { Records } from '@/rules/records/records';
import { type Day, toDayNumber, weekdaysFrom } from '@/rules/time/days';
import { startOf } from './checks';
import type { Habit } from './schema';
import { tallyDays } from './tally';

interface WeekdayRecord {
  weekday: number;
  done: number;
  scheduled: number;
}

export interface HabitStatistics {
  /** These two are in days, with all those of each week or month that met its target. */
  currentStreak: number;
  bestStreak: number;
  /** A whole percent. */
  completion: number;
  missed: number;
  /** Null until a scheduled day is done. */
  bestWeekday: number | null;
  /** In the order of the user's week. */
  weekdays: WeekdayRecord[];
}

export function percentDone(done: number, scheduled: number): number {
  return scheduled === 0 ? 0 : Math.round((done * 100) / scheduled);
}

/** A tie goes to the earlier day. */
function bestOf(weekdays: WeekdayRecord[]): number | null {
  let best: WeekdayRecord | undefined;
  for (const day of weekdays) {
    if (best ? day.done * best.scheduled > best.done * day.scheduled : day.done > 0) best = day;
  }
  return best?.weekday ?? null;
}

export function habitStatistics(records: Records, habit: Habit, today: Day): HabitStatistics {
  const to = toDayNumber(today);
  const tally = tallyDays(records, habit, { from: startOf(records, habit), to, today: to });
  const { streak, bestStreak, kept, missed, openToday, doneOn, undoneOn } = tally;
  const weekdays = weekdaysFrom(records.settings.weekStart).map((weekday) => ({
    weekday,
    done: doneOn[weekday]!,
    scheduled: doneOn[weekday]! + undoneOn[weekday]!,
  }));
  return {
    currentStreak: streak,
    bestStreak,
    completion: percentDone(kept, kept + missed + Number(openToday)),
    missed,
    bestWeekday: bestOf(weekdays),
    weekdays,
  };
}
