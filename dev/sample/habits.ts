import { SWATCHES } from '@/constants/palettes';
import { storePastMilestones } from '@/rules/habits/milestones';
import type { Habit, HabitCheck, HabitSchedule } from '@/rules/habits/schema';
import type { Records } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { addDays, type Day, eachDay } from '@/rules/time/days';

/** From today back, and round again. */
const GLASSES = [3, 8, 8, 5, 8, 9, 8, 8, 10, 8, 8, 9, 6, 8, 8, 8, 7, 9, 8];

/** Adds a habit that is counted and one that is avoided. */
export function withOtherHabitKinds(records: Records, today: Day): Records {
  const createdAt = addDays(today, -60);
  function habit(id: string, name: string, color: string, kind: Partial<HabitSchedule>): Habit {
    const schedule = { ...repeating('daily'), ...kind };
    return { id, name, color, schedule, reminderTime: null, archived: false, createdAt, order: 0 };
  }
  const goal = { amount: 8, unit: 'glasses', per: 'day', atMost: false } as const;
  const glasses = eachDay(createdAt, today)
    .reverse()
    .map((date, i): HabitCheck => {
      const amount = GLASSES[i % GLASSES.length]!;
      return {
        habitId: 'water',
        date,
        amount,
        done: amount >= goal.amount,
        ...(i === 3 && { note: 'On the train all day' }),
      };
    });
  const slip = { habitId: 'smoking', date: addDays(today, -41), done: false, slipped: true };
  const habits = records.habits.add([
    habit('water', 'Water', SWATCHES.blue.light, { goal }),
    habit('smoking', 'No smoking', SWATCHES.green.light, { avoid: true }),
  ]);
  return storePastMilestones(
    { ...records, habits, habitChecks: records.habitChecks.add([...glasses, slip]) },
    today,
  );
}
