import type { OccurrenceState } from '@/rules/agenda/schema';
import {
  addHabit,
  archiveHabit,
  deleteHabit,
  editHabit,
  unarchiveHabit,
} from '@/rules/habits/changes';
import type { HabitDraft } from '@/rules/habits/draft';
import { skipGap } from '@/rules/habits/gap';
import { moveHabit } from '@/rules/habits/order';
import type { Day } from '@/rules/time/days';
import { commitTick, markOccurrence } from './agenda';
import { commit } from './records';

export function saveHabit(draft: HabitDraft, id?: string): Promise<boolean> {
  return commit((records, context) =>
    id ? editHabit(records, id, draft, context.now.today) : addHabit(records, draft, context),
  );
}

export function markHabitDay(id: string, day: Day, state: OccurrenceState): Promise<boolean> {
  return markOccurrence({ source: 'habit', id, slot: day }, state);
}

export function skipMissedDaysAround(id: string, day: Day): Promise<boolean> {
  return commitTick((records, { now }) => skipGap(records, id, day, now.today), 'Days skipped');
}

export function sendToArchive(id: string): Promise<boolean> {
  return commit((records, { now }) => archiveHabit(records, id, now.today), 'Habit archived');
}

export function takeFromArchive(id: string): Promise<boolean> {
  return commit((records, { now }) => unarchiveHabit(records, id, now.today), 'Habit unarchived');
}

export function shiftHabit(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => moveHabit(records, id, step));
}

export function removeHabit(id: string): Promise<boolean> {
  return commit((records) => deleteHabit(records, id), 'Habit deleted');
}
