import type { Records } from '@/rules/records/records';
import { type Day, fromDayNumber, toDayNumber } from '@/rules/time/days';
import { checkOn, hasHappened, startOf } from './checks';
import { dayStates } from './dayStates';
import { storeMilestonesThrough } from './milestones';
import { scheduleOn } from './spans';
import { weekAt } from './weeks';

/** The missed days between the ticks on either side of `day`; none unless it was missed itself. */
export function gapAround(records: Records, id: string, day: Day, today: Day): Day[] {
  const habit = records.habits.get(id);
  if (!habit) return [];
  const first = Math.min(startOf(records, habit), toDayNumber(today));
  const states = dayStates(records, habit, fromDayNumber(first), today, today);
  const index = toDayNumber(day) - first;
  if (states[index] !== 'missed') return [];
  const from = states.lastIndexOf('done', index) + 1;
  const to = [...states, 'done'].indexOf('done', index);
  const missed = states
    .slice(from, to)
    .flatMap((state, i) => (state === 'missed' ? first + from + i : []));
  if (scheduleOn(habit, day).goal?.per !== 'week') return missed.map(fromDayNumber);
  // A weekly amount is let off only by skipping all of a short week's empty days.
  const short = new Set(missed.map((each) => weekAt(habit, each)));
  return states
    .flatMap((state, i) =>
      short.has(weekAt(habit, first + i)) && state !== 'skipped' ? fromDayNumber(first + i) : [],
    )
    .filter((each) => !hasHappened(checkOn(records, id, each)));
}

/** Skips a whole holiday or illness at once. */
export function skipGap(records: Records, id: string, day: Day, today: Day): Records {
  const habit = records.habits.get(id);
  const days = gapAround(records, id, day, today);
  if (!habit || days.length === 0) return records;
  const habitChecks = records.habitChecks.put(
    days.map((date) => ({
      ...checkOn(records, id, date),
      habitId: id,
      date,
      done: false,
      skipped: true,
    })),
  );
  return storeMilestonesThrough({ ...records, habitChecks }, habit, day, today);
}
