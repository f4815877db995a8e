import type { OccurrenceState } from '@/rules/agenda/schema';
import { deletedImportsIn } from '@/rules/deleted/imported';
import type { Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { isSameData } from '@/rules/sameData';
import { type Day, LAST_DAY } from '@/rules/time/days';
import { checkOn, hasHappened } from './checks';
import type { DayDraft } from './draft';
import { earnsTick, roundAmount } from './kinds';
import { storeMilestonesThrough } from './milestones';
import { type Goal, type HabitCheck, MAX_HABIT_AMOUNT } from './schema';
import { scheduleOn } from './spans';

export type DayMark = OccurrenceState | 'slipped';

const UNMARKED = { done: false, skipped: false, slipped: false };

/** Without the fields that say nothing, or undefined when none says anything. */
export function tidyCheck({ habitId, date, done, ...rest }: HabitCheck): HabitCheck | undefined {
  const said = Object.entries(rest).filter(([, value]) => value);
  const saysAny = done || said.some(([field]) => field !== 'imported' && field !== 'importedAs');
  return saysAny ? { habitId, date, done, ...Object.fromEntries(said) } : undefined;
}

/** A day that was ticked before its habit came to be counted stands for the day's target. */
export function amountOf(check: HabitCheck | undefined, goal: Goal | undefined): number {
  return check?.amount ?? (check?.done && goal?.per === 'day' && !goal.atMost ? goal.amount : 0);
}

/** A day that came from a file is remembered, so that no import ticks it again. */
function withoutCheck(records: Records, was: HabitCheck): Records {
  const key = records.habitChecks.keyOf(was);
  const imported = deletedImportsIn([{ name: 'habitChecks', key, was }]);
  return {
    ...records,
    habitChecks: records.habitChecks.remove([key]),
    deletedImports: records.deletedImports.put(imported),
  };
}

/** Changes what a day holds, and stores any milestone that this reaches. */
function changeCheck(
  records: Records,
  id: string,
  day: Day,
  changes: Partial<HabitCheck>,
  today: Day,
): Records {
  const [habit, old] = [records.habits.get(id), checkOn(records, id, day)];
  const check = tidyCheck({ habitId: id, date: day, done: false, ...old, ...changes });
  if (!habit || isSameData(check, old)) return records;
  if (day > today && hasHappened(changes))
    throw new Refusal('A habit cannot be ticked before its day.');
  const next = check
    ? { ...records, habitChecks: records.habitChecks.put([check]) }
    : withoutCheck(records, old!);
  return storeMilestonesThrough(next, habit, day, today);
}

function goalOn(records: Records, id: string, day: Day): Goal | undefined {
  const habit = records.habits.get(id);
  return habit && scheduleOn(habit, day).goal;
}

export function setHabitAmount(
  records: Records,
  id: string,
  day: Day,
  amount: number,
  today: Day,
): Records {
  const goal = goalOn(records, id, day);
  if (!goal) return records;
  if (amount > MAX_HABIT_AMOUNT) throw new Refusal('A day cannot hold more than this.');
  return changeCheck(
    records,
    id,
    day,
    { ...UNMARKED, amount, done: earnsTick(goal, amount) },
    today,
  );
}

export function saveHabitDay(
  records: Records,
  id: string,
  day: Day,
  { amount, note }: DayDraft,
  today: Day,
): Records {
  const counted = amount === undefined ? records : setHabitAmount(records, id, day, amount, today);
  return changeCheck(counted, id, day, { note }, today);
}

/** Marks or clears a day, and keeps its note. On a counted day, each `done` adds one step. */
export function setHabitDay(
  records: Records,
  id: string,
  day: Day,
  mark: DayMark,
  today: Day,
): Records {
  const [goal, old] = [goalOn(records, id, day), checkOn(records, id, day)];
  if (goal && mark === 'done') {
    const { step = 1 } = records.habits.get(id)!;
    return setHabitAmount(records, id, day, roundAmount(amountOf(old, goal) + step), today);
  }
  // A skip only sets an amount aside, so taking the skip back brings it back.
  if (goal && mark === 'open')
    return setHabitAmount(records, id, day, old?.skipped ? amountOf(old, goal) : 0, today);
  return changeCheck(
    records,
    id,
    day,
    { ...UNMARKED, ...(mark !== 'open' && { [mark]: true }) },
    today,
  );
}

/** For a clock that was ahead: takes back what was done on days still to come, but for their notes. */
export function withoutFutureChecks({ habitChecks }: Records, today: Day): Records['habitChecks'] {
  const early = habitChecks
    .batchesBetween(today, LAST_DAY)
    .flat()
    .filter((check) => check.date > today && hasHappened(check));
  return habitChecks
    .removeRows(early)
    .add(early.flatMap((check) => tidyCheck({ ...check, ...UNMARKED, amount: 0 }) ?? []));
}
