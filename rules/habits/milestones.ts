import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import { keepsItself } from './kinds';
import type { Habit } from './schema';
import { habitStatistics } from './statistics';
import { bestStreakFrom } from './streak';

export const MILESTONES = [7, 21, 30, 66, 100, 365];

/** A stored milestone stays reached, even when a check behind it is taken back. */
export function milestonesReached({ milestones = [] }: Habit, bestStreak: number): number[] {
  return MILESTONES.filter((days) => days <= bestStreak || milestones.includes(days));
}

/** Null once all are reached. */
export function daysToNextMilestone(reached: number[], streak: number): number | null {
  const next = MILESTONES.find((days) => !reached.includes(days));
  return next === undefined ? null : next - streak;
}

function storeMilestones(records: Records, habit: Habit, streak: number, today: Day): Records {
  const milestones = milestonesReached(habit, streak);
  const fresh = milestones.filter((days) => !habit.milestones?.includes(days));
  if (fresh.length === 0) return records;
  const arrivals = [
    ...(habit.arrivals ?? []),
    ...fresh.map((milestone) => ({ milestone, on: today })),
  ];
  const stored = { ...habit, milestones, ...(keepsItself(habit.schedule) && { arrivals }) };
  return { ...records, habits: records.habits.put([stored]) };
}

function storeBestStreaks(records: Records, habits: readonly Habit[], today: Day): Records {
  return habits.reduce(
    (next, habit) =>
      storeMilestones(next, habit, habitStatistics(next, habit, today).bestStreak, today),
    records,
  );
}

/** Stores what the streak through a day that was just marked has reached. */
export function storeMilestonesThrough(
  records: Records,
  habit: Habit,
  day: Day,
  today: Day,
): Records {
  // Spares a tick the walk through a streak of years.
  if (milestonesReached(habit, 0).length === MILESTONES.length) return records;
  return storeMilestones(records, habit, bestStreakFrom(records, habit, day, today), today);
}

/** For imported histories: stores what habits have already reached. */
export function storePastMilestones(
  records: Records,
  today: Day,
  habits = records.habits.all(),
): Records {
  return storeBestStreaks(records, habits, today);
}

/** Stores those that the passing of time has brought to habits that need no tick, and frees those held. */
export function storeArrivedMilestones(records: Records, today: Day): Records {
  const freed = records.habits.put(
    records.habits
      .filter(({ unannounced }) => !!unannounced)
      .map(({ unannounced, ...habit }) => habit),
  );
  const habits = freed.filter(({ archived, schedule }) => !archived && keepsItself(schedule));
  return storeBestStreaks(
    freed === records.habits ? records : { ...records, habits: freed },
    habits,
    today,
  );
}

/** For a clock that was ahead: takes back those that arrived on a day still to come. */
export function rewindMilestones(records: Records, today: Day): Records {
  const rewound = records.habits.all().flatMap((habit) => {
    const { arrivals = [], milestones = [] } = habit;
    const early = arrivals.flatMap(({ milestone, on }) => (on > today ? milestone : []));
    if (early.length === 0) return [];
    const { bestStreak } = habitStatistics(records, habit, today);
    return {
      ...habit,
      milestones: milestones.filter((days) => days <= bestStreak || !early.includes(days)),
      arrivals: arrivals.filter(({ on }) => on <= today),
    };
  });
  return { ...records, habits: records.habits.put(rewound) };
}

/** For each habit, the highest milestone that a change reached for the first time. */
export function newMilestones(
  before: Records,
  after: Records,
  today: Day,
): { habit: Habit; days: number }[] {
  return after.habits.rowsNotIn(before.habits).flatMap((habit) => {
    const was = before.habits.get(habit.id);
    if (!was || habit.unannounced) return [];
    // What time alone has reached is new until it is stored.
    const best = keepsItself(was.schedule) ? 0 : habitStatistics(before, was, today).bestStreak;
    const known = milestonesReached(was, best);
    const days =
      habit.milestones?.filter((stored) => !known.includes(stored)).at(-1) ?? was.unannounced;
    return days ? { habit, days } : [];
  });
}

/** Keeps what a change reached from being announced until the app is next opened. */
export function holdMilestones(before: Records, after: Records, today: Day): Records {
  return newMilestones(before, after, today).reduce(
    (next, { habit, days }) => ({
      ...next,
      habits: next.habits.put([{ ...habit, unannounced: days }]),
    }),
    after,
  );
}
