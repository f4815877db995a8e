import { slotKey } from '@/rules/agenda/schema';
import { hasHappened } from '@/rules/habits/checks';
import { nextOrder } from '@/rules/habits/order';
import { tidyCheck } from '@/rules/habits/recordDay';
import { changedFrom } from '@/rules/habits/reschedule';
import {
  type Habit,
  type HabitCheck,
  MAX_DAY_NOTE_LENGTH,
  MAX_HABIT_NAME_LENGTH,
} from '@/rules/habits/schema';
import { memoizeForGood } from '@/rules/memoize';
import { importedId } from '@/rules/records/importedIds';
import type { Records } from '@/rules/records/records';
import { eachInSteps, mapInSteps, type Steps, within } from '@/rules/steps';
import { addDays, type Day, earlier, later } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { settleDateOrder } from '@/rules/transfer/csv/dateOrder';
import { dayFrom, splitDate } from '@/rules/transfer/csv/dates';
import { DELETED_HERE, DeletedImports } from '@/rules/transfer/deletedImports';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { comparable, recognise, type Recognised } from '@/rules/transfer/recognise';
import { quote, shorten } from '@/rules/transfer/wording';
import { countCharacters, joinDetails } from '@/rules/words';
import { convertHabit, nearestSwatch } from './convert';
import type { LoopEntry, LoopHabit } from './files';
import { readLoopValue } from './history';

function nameOf({ name }: LoopHabit): string {
  return shorten(name, MAX_HABIT_NAME_LENGTH) || 'Unnamed habit';
}

/** A habit that the app already has keeps its settings, and gains the days that it lacks. */
export function* planLoopImport(
  loopHabits: LoopHabit[],
  interview: Interview,
  records: Records,
  { today }: Moment,
): Steps<ImportPlan> {
  const habits: Habit[] = [];
  const habitChecks: HabitCheck[] = [];
  const plan: ImportPlan = {
    rows: { habits, habitChecks },
    alreadyHere: 0,
    adjusted: [],
    leftOut: [],
  };
  const deleted = new DeletedImports(records, interview);
  const entries = ([] as LoopEntry[]).concat(...loopHabits.map((habit) => habit.entries));
  const order = yield* within(
    0,
    0.1,
    settleDateOrder(entries, ({ date }) => date, interview),
  );
  const readDay = memoizeForGood((text: string) => {
    const written = splitDate(text);
    return written && dayFrom(written, order);
  });

  function leaveOut(name: string, what: string, reason: string): void {
    plan.leftOut.push({ about: joinDetails(name, what), reason });
  }

  function* readValues(
    loop: LoopHabit,
    name: string,
  ): Steps<{ values: Map<Day, number>; notes: Map<Day, string> }> {
    const values = new Map<Day, number>();
    const notes = new Map<Day, string>();
    yield* eachInSteps(loop.entries, (entry) => {
      const [day, value] = [readDay(entry.date), readLoopValue(entry.value)];
      if (day && entry.note) notes.set(day, entry.note);
      if (!day) leaveOut(name, '', `${quote(entry.date)} is not a date.`);
      else if (value === undefined) leaveOut(name, day, `${quote(entry.value)} is not a check.`);
      else values.set(day, value);
    });
    return { values, notes };
  }

  const joined = new Map<string, string>();
  const joining = eachInSteps(
    records.habitChecks.all(),
    ({ importedAs, habitId }) => importedAs && joined.set(importedAs, habitId),
  );
  yield* within(0.1, 0.1, joining);

  function* add({ thing: loop, ...byName }: Recognised<LoopHabit>): Steps<void> {
    const name = nameOf(loop);
    const idInFile = importedId(comparable(name), byName.earlier);
    const id = (!byName.known && joined.get(idInFile)) || byName.id;
    const known = !!records.habits.get(id);
    const { values, notes } = yield* within(0, 0.5, readValues(loop, name));
    const { timing, marks, amounts, difference } = convertHabit(
      loop,
      values,
      today,
      records.settings.weekStart,
    );
    if (known) plan.alreadyHere++;
    else if (deleted.staysOut(id)) return leaveOut(name, '', DELETED_HERE);
    else {
      const habit = {
        id,
        name,
        color: nearestSwatch(loop.color),
        reminderTime: null,
        archived: false,
        order: nextOrder(records) + habits.length,
        ...timing,
      };
      // Loop does not say when a habit was archived, so it rests from after its last check.
      const lastDone = [...marks.keys()]
        .filter((day) => marks.get(day) === 'done')
        .reduce(later, habit.createdAt);
      const restsFrom = addDays(earlier(lastDone, today), 1);
      habits.push(loop.archived ? changedFrom(habit, { archived: true }, restsFrom) : habit);
      if (difference) plan.adjusted.push({ about: name, reason: difference });
      if (loop.name.length > name.length)
        plan.adjusted.push({ about: name, reason: 'Its name is shortened.' });
    }
    function addCheck(date: Day): void {
      const [mark, note = ''] = [marks.get(date), notes.get(date)];
      const done = mark === 'done';
      const check = tidyCheck({
        habitId: id,
        date,
        done,
        skipped: mark && !done,
        amount: amounts?.get(date),
        note: note && shorten(note, MAX_DAY_NOTE_LENGTH),
        imported: true,
        importedAs: id === idInFile ? undefined : idInFile,
      });
      if (!check) return;
      if (hasHappened(check) && date > today) leaveOut(name, date, 'This day is still to come.');
      else if (known && records.habitChecks.get(slotKey(date, id))) plan.alreadyHere++;
      else if (known && deleted.staysOut(slotKey(date, id))) leaveOut(name, date, DELETED_HERE);
      else {
        habitChecks.push(check);
        if (countCharacters(note) > MAX_DAY_NOTE_LENGTH)
          plan.adjusted.push({ about: joinDetails(name, date), reason: 'Its note is shortened.' });
      }
    }
    const dates = new Set([...marks.keys(), ...(amounts?.keys() ?? []), ...notes.keys()]);
    yield* within(0.5, 1, eachInSteps([...dates], addCheck));
  }

  for (const loop of loopHabits)
    if (!loop.position) leaveOut(nameOf(loop), '', 'Its row in Habits.csv has no number.');
  const numbered = loopHabits.filter(({ position }) => position);
  const recognising = recognise(numbered, nameOf, records.habits.all(), ({ name }) => name);
  yield* within(0.1, 1, mapInSteps(yield* within(0.1, 0.1, recognising), add));
  return plan;
}
