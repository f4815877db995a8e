import { earnsTick } from '@/rules/habits/kinds';
import { repeating } from '@/rules/recurrence/schema';
import { eachDay } from '@/rules/time/days';
import { aHabit, recordsWith } from './builders';

export const HABIT = 'stretch';
export const MON_WED_FRI = repeating('weekly', { weekdays: [1, 3, 5] });
export const timesAWeek = (timesPerWeek) => ({ ...repeating('daily'), timesPerWeek });
export const timesAMonth = (timesPerMonth) => ({ ...repeating('daily'), timesPerMonth });

export const counted = (amount, goal = {}) => ({
  ...repeating('daily'),
  goal: { amount, unit: 'glasses', per: 'day', atMost: false, ...goal },
});
export const AVOIDED = { ...repeating('daily'), avoid: true };

/** Days, and ranges written as "2027-01-05..2027-01-08". */
const expand = (days) => days.flatMap((text) => eachDay(text.slice(0, 10), text.slice(-10)));

/** Records that hold one habit, with the id `HABIT`, and its checks. */
export function habitHistory({
  done = [],
  skipped = [],
  slipped = [],
  amounts = {},
  settings = {},
  ...fields
} = {}) {
  return recordsWith({
    settings,
    habits: [aHabit({ id: HABIT, ...fields })],
    habitChecks: [
      ...expand(done).map((date) => ({ habitId: HABIT, date, done: true })),
      ...expand(skipped).map((date) => ({ habitId: HABIT, date, done: false, skipped: true })),
      ...expand(slipped).map((date) => ({ habitId: HABIT, date, done: false, slipped: true })),
      ...Object.entries(amounts).flatMap(([days, amount]) =>
        expand([days]).map((date) => ({
          habitId: HABIT,
          date,
          amount,
          done: earnsTick(fields.schedule.goal, amount),
        })),
      ),
    ],
  });
}
