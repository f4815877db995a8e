import { SWATCHES } from '@/constants/palettes';
import type { ChangeContext, Records } from '@/rules/records/records';
import type { Habit } from './schema';

export type NewHabit = Pick<Habit, 'name' | 'schedule' | 'reminderTime'> & Partial<Habit>;

/** `createdAt` is the day its schedule starts: today unless given. */
export function addHabit(
  records: Records,
  fields: NewHabit,
  { now, newId }: ChangeContext,
): Records {
  const order = records.habits.size;
  const swatches = Object.values(SWATCHES);
  const habit = {
    id: newId(),
    color: swatches[order % swatches.length]!.light,
    archived: false,
    createdAt: now.today,
    order,
    ...fields,
  };
  return { ...records, habits: records.habits.add([habit]) };
}
