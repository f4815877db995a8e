import * as changes from '@/rules/habits/changes';
import type { DayDraft, HabitDraft } from '@/rules/habits/draft';
import * as gap from '@/rules/habits/gap';
import * as milestones from '@/rules/habits/milestones';
import * as order from '@/rules/habits/order';
import * as days from '@/rules/habits/recordDay';
import type { Habit } from '@/rules/habits/schema';
import { describeAmount } from '@/rules/habits/wording';
import type { ChangeContext, Records } from '@/rules/records/records';
import { trustedNow } from '@/rules/time/clockLog';
import type { Day } from '@/rules/time/days';
import { commitTick, setOccurrenceState } from './agenda';
import { currentRegion } from './clock';
import { deleteRecord } from './deleted';
import { commit, currentRecords } from './records';

function changeDay({ device }: Records, { now }: ChangeContext): Day {
  return trustedNow(device.clock, now).today;
}

function nameOf(id: string): string | undefined {
  return currentRecords().habits.get(id)?.name;
}

export function saveHabit(draft: HabitDraft, id?: string): Promise<boolean> {
  return commit((records, context) =>
    id
      ? changes.editHabit(records, id, draft, changeDay(records, context))
      : changes.addHabit(records, draft, context),
  );
}

export function setHabitDay(id: string, day: Day, mark: days.DayMark): Promise<boolean> {
  return mark === 'slipped'
    ? commitTick(
        (records, { now }) => days.setHabitDay(records, id, day, mark, now.today),
        'Slip recorded',
      )
    : setOccurrenceState({ source: 'habit', id, slot: day }, mark);
}

/** A second tap adds again, so Undo is the way back. */
export function addHabitStep({ id, name, step = 1 }: Habit, day: Day): Promise<boolean> {
  const text = `Added ${describeAmount(step, currentRegion().decimalMark)} to ${name}`;
  return setOccurrenceState({ source: 'habit', id, slot: day }, 'done', text);
}

export function saveHabitDay(id: string, day: Day, draft: DayDraft): Promise<boolean> {
  return commitTick((records, { now }) => days.saveHabitDay(records, id, day, draft, now.today));
}

export function storeArrivedMilestones(): Promise<boolean> {
  return commitTick((records, { now }) => milestones.storeArrivedMilestones(records, now.today));
}

export function skipGap(id: string, day: Day): Promise<boolean> {
  return commitTick(
    (records, { now }) => gap.skipGap(records, id, day, now.today),
    `Days of ${nameOf(id)} skipped`,
  );
}

export function archiveHabit(id: string): Promise<boolean> {
  return commit(
    (records, context) => changes.archiveHabit(records, id, changeDay(records, context)),
    `${nameOf(id)} archived`,
  );
}

export function unarchiveHabit(id: string): Promise<boolean> {
  return commit(
    (records, context) => changes.unarchiveHabit(records, id, changeDay(records, context)),
    `${nameOf(id)} unarchived`,
  );
}

export function moveHabit(id: string, step: -1 | 1): Promise<boolean> {
  return commit((records) => order.moveHabit(records, id, step));
}

export function deleteHabit(id: string): Promise<boolean> {
  return deleteRecord('habits', id, ({ name }) => name);
}
