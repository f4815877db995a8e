import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Habit } from './schema';

/** A habit without an order keeps the place at which it was added. */
const inOrder = memoize((habits: Records['habits']) =>
  habits
    .all()
    .map((habit, index) => ({ habit, order: habit.order ?? index }))
    .sort((a, b) => a.order - b.order),
);

export function activeHabits({ habits }: Records): Habit[] {
  return inOrder(habits).flatMap(({ habit }) => (habit.archived ? [] : habit));
}

export function archivedHabits({ habits }: Records): Habit[] {
  return inOrder(habits).flatMap(({ habit }) => (habit.archived ? habit : []));
}

export function nextOrder({ habits }: Records): number {
  return (inOrder(habits).at(-1)?.order ?? -1) + 1;
}

/** Swaps a habit with its neighbour among those that are not archived. */
export function moveHabit(records: Records, id: string, step: -1 | 1): Records {
  const active = activeHabits(records);
  const index = active.findIndex((habit) => habit.id === id);
  const [moved, neighbour] = [active[index], active[index + step]];
  if (!moved || !neighbour) return records;
  const renumbered = inOrder(records.habits)
    .map(({ habit }) => (habit === moved ? neighbour : habit === neighbour ? moved : habit))
    .flatMap((habit, order) => (habit.order === order ? [] : { ...habit, order }));
  return { ...records, habits: records.habits.put(renumbered) };
}
