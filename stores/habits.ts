import type { OccurrenceState } from '@/rules/agenda/schema';
import { addHabit, archiveHabit, editHabit, unarchiveHabit } from '@/rules/habits/changes';
import type { HabitDraft } from '@/rules/habits/draft';
import { skipGap } from '@/rules/habits/gap';
import { moveHabit } from '@/rules/habits/order';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { trustedNow } from '@/rules/time/clockLog';
import type { Day } from '@/rules/time/days';
import { commitTick, markOccurrence } from './agenda';
import { commit } from './records';

function changeDay({ device }: Records, { now }: ChangeContext): Day {
  return trustedNow(device.clock, now).today;
}

export function saveHabit(draft: HabitDraft, id?: string): Promise<boolean> {
  return commit((records, context) =>
    id
      ? editHabit(records, id, draft, changeDay(records, context))
      : addHabit(records, draft, context),
  );
}

export function markHabitDay(id: string, day: Day, state: OccurrenceState): Promise<boolean> {
  return markOccurrence({ source: 'habit', id, slot: day }, state);
}

export function skipMissedDaysAround(id: string, day: Day): Promise<boolean> {
  return commitTick((records, { now }) => skipGap(records, id, day, now.today), 'Days skipped');
}

export function sendToArchive(id: string): Promise<boolean> {
  return commit(
    (records, context) => archiveHabit(records, id, changeDay(records, context)),
    'Habit archived',
  );
}

export function takeFromArchive(id: string): Promise<boolean> {
  return commit(
    (records, context) => unarchiveHabit(records, id, changeDay(records, context)),
    'Habit unarchived',
  );
}

export function shiftHabit(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => moveHabit(records, id, step));
}

export function removeHabit(id: string): Promise<boolean> {
  return commit((records) => deleteRecords(records, 'habits', [id]), 'Habit deleted');
}
