import type { OccurrenceState } from '@/rules/agenda/schema';
import * as changes from '@/rules/habits/changes';
import type { HabitDraft } from '@/rules/habits/draft';
import * as gap from '@/rules/habits/gap';
import * as order from '@/rules/habits/order';
import type { ChangeContext, Records } from '@/rules/records/records';
import { trustedNow } from '@/rules/time/clockLog';
import type { Day } from '@/rules/time/days';
import { commitTick, setOccurrenceState } from './agenda';
import { deleteRecord } from './deleted';
import { commit } from './records';

function changeDay({ device }: Records, { now }: ChangeContext): Day {
  return trustedNow(device.clock, now).today;
}

export function saveHabit(draft: HabitDraft, id?: string): Promise<boolean> {
  return commit((records, context) =>
    id
      ? changes.editHabit(records, id, draft, changeDay(records, context))
      : changes.addHabit(records, draft, context),
  );
}

export function setHabitDay(id: string, day: Day, state: OccurrenceState): Promise<boolean> {
  return setOccurrenceState({ source: 'habit', id, slot: day }, state);
}

export function skipGap(id: string, day: Day): Promise<boolean> {
  return commitTick((records, { now }) => gap.skipGap(records, id, day, now.today), 'Days skipped');
}

export function archiveHabit(id: string): Promise<boolean> {
  return commit(
    (records, context) => changes.archiveHabit(records, id, changeDay(records, context)),
    'Habit archived',
  );
}

export function unarchiveHabit(id: string): Promise<boolean> {
  return commit(
    (records, context) => changes.unarchiveHabit(records, id, changeDay(records, context)),
    'Habit unarchived',
  );
}

export function moveHabit(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => order.moveHabit(records, id, step));
}

export function deleteHabit(id: string): Promise<boolean> {
  return deleteRecord('habits', id, ({ name }) => name);
}
