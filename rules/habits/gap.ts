import type { Records } from '@/rules/records/records';
import { type Day, fromDayNumber, toDayNumber } from '@/rules/time/days';
import { checkOn, hasHappened, startOf } from './checks';
import { dayStates } from './dayStates';
import { storeMilestonesThrough } from './milestones';
import { periodAt } from './periods';
import { scheduleOn } from './spans';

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
  const { per = 'day' } = scheduleOn(habit, day).goal ?? {};
  if (per === 'day') return missed.map(fromDayNumber);
  // A week or a month that is short of its amount is let off only by skipping all its empty days.
  const startAt = (each: number): number => periodAt(habit, per, each).first;
  const short = new Set(missed.map(startAt));
  return states
    .flatMap((state, i) =>
      short.has(startAt(first + i)) && state !== 'skipped' ? fromDayNumber(first + i) : [],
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
