import * as v from 'valibot';
import { groupBy, groupInSteps } from '@/rules/groupBy';
import { dayField, localTimeField } from '@/rules/records/fields';
import { isImportedId } from '@/rules/records/importedIds';
import { isLoose, type Loose, parseRecord } from '@/rules/records/parse';
import { lastDayNumberOf } from '@/rules/recurrence/expand';
import type { PastSchedule } from '@/rules/recurrence/pastSchedules';
import { recurrenceSchema } from '@/rules/recurrence/schema';
import { eachInSteps, type Steps } from '@/rules/steps';
import {
  addDays,
  type Day,
  earlier,
  FIRST_DAY,
  fromDayNumber,
  LAST_DAY,
  later,
} from '@/rules/time/days';
import { atClock, isLocalTime, START_OF_DAY } from '@/rules/time/localTime';
import type { StoredData } from './migrate';
import { version2Items } from './version2Items';
import { reminderSchemaV1, reminderToVersion2 } from './version2Reminders';

const itemSchemaV1 = v.looseObject({
  id: v.string(),
  start: v.nullable(localTimeField),
  recurrence: v.nullable(recurrenceSchema),
  createdAt: v.string(),
  updatedAt: v.string(),
  exceptDays: v.optional(v.array(dayField)),
  seriesId: v.optional(v.string()),
});

const habitSchemaV1 = v.looseObject({
  id: v.string(),
  schedule: v.looseObject({}),
  archived: v.boolean(),
  createdAt: dayField,
  scheduleAnchor: v.optional(dayField),
  pastSchedules: v.optional(
    v.array(v.object({ schedule: v.looseObject({}), anchor: dayField, lastDay: dayField })),
  ),
  archivedFrom: v.optional(dayField),
  pauses: v.optional(v.array(v.object({ from: dayField, to: dayField }))),
});

const markSchemaV1 = v.looseObject({ ownerId: v.string(), slot: v.string() });

const billSchemaV1 = v.looseObject({
  nextDue: dayField,
  active: v.boolean(),
  pausedOn: v.optional(dayField),
  pauses: v.optional(v.array(v.object({ from: dayField, resumedOn: dayField }))),
});

/** The past of a schedule that can change only as one of `days` begins. */
function pastFrom(
  days: Day[],
  scheduleOn: (day: Day) => Loose | null,
): PastSchedule<Loose>[] | undefined {
  const past = [...new Set(days.map((day) => earlier(day, LAST_DAY)))]
    .filter((day) => day > FIRST_DAY)
    .sort()
    .flatMap((day) => {
      const schedule = scheduleOn(addDays(day, -1));
      return schedule === scheduleOn(day) ? [] : { schedule, endedAt: atClock(day, START_OF_DAY) };
    });
  return past.length > 0 ? past : undefined;
}

function habitToVersion2(
  habit: v.InferOutput<typeof habitSchemaV1>,
  checks: Loose[],
  weekStart: unknown,
): Loose {
  const { scheduleAnchor, pastSchedules = [], archivedFrom, pauses = [], ...rest } = habit;
  // The times that a finished rest used up stay used, or they would now come back as missed days.
  function withOldEnd(schedule: Loose, anchor = habit.createdAt): Loose {
    if (!v.is(recurrenceSchema, schedule) || !schedule.count) return schedule;
    const until = fromDayNumber(lastDayNumberOf(schedule, anchor));
    return pauses.some(({ from, to }) => from <= until && to >= anchor)
      ? { ...schedule, until }
      : schedule;
  }
  const present = { ...withOldEnd(habit.schedule, scheduleAnchor), anchor: scheduleAnchor };
  const older = pastSchedules.map(({ schedule, anchor, lastDay }) => ({
    schedule: { ...withOldEnd(schedule, anchor), anchor },
    lastDay,
  }));
  // A file need not say when a habit was archived; it then rests from after its last check.
  function afterLastCheck(): Day {
    const days = checks.flatMap(({ done, date }) => (done && v.is(dayField, date) ? date : []));
    return addDays(days.length > 0 ? days.reduce(later) : habit.createdAt, 1);
  }
  const archivedOn = habit.archived ? [archivedFrom ?? afterLastCheck()] : [];
  const changes = [
    ...older.map(({ lastDay }) => addDays(lastDay, 1)),
    ...pauses.flatMap(({ from, to }) => [from, addDays(to, 1)]),
    ...archivedOn,
  ];
  const past = pastFrom(changes, (day) =>
    archivedOn.some((from) => day >= from) ||
    pauses.some(({ from, to }) => day >= from && day <= to)
      ? null
      : (older.find(({ lastDay }) => day <= lastDay)?.schedule ?? present),
  );
  const isWeekly = [habit, ...pastSchedules].some(({ schedule }) => schedule.timesPerWeek);
  return { ...rest, schedule: present, pastSchedules: past, ...(isWeekly && { weekStart }) };
}

function billToVersion2(bill: v.InferOutput<typeof billSchemaV1>): Loose {
  const { pausedOn, pauses = [], ...rest } = bill;
  const running = { nextDue: bill.nextDue };
  const pausedFrom = !bill.active && pausedOn ? [pausedOn] : [];
  const changes = [...pauses.flatMap(({ from, resumedOn }) => [from, resumedOn]), ...pausedFrom];
  const pastSchedules = pastFrom(changes, (day) =>
    pausedFrom.some((from) => day >= from) ||
    pauses.some(({ from, resumedOn }) => day >= from && day < earlier(resumedOn, LAST_DAY))
      ? null
      : running,
  );
  return { ...rest, pastSchedules };
}

/**
 * Gives reminders, habits and bills one shape for their past, links the rows of each repeating item,
 * and takes what belongs to the phone out of the settings.
 */
export function* toVersion2(data: StoredData): Steps<StoredData> {
  const rowsOf = (name: string): unknown[] => (data[name] ?? []) as unknown[];
  function* read<Row>(
    name: string,
    label: string,
    schema: v.GenericSchema<unknown, Row>,
  ): Steps<Row[]> {
    const rows: Row[] = [];
    yield* eachInSteps(rowsOf(name), (row) =>
      rows.push(parseRecord(schema, row, label, rows.length)),
    );
    return rows;
  }
  const checks = yield* groupInSteps(
    rowsOf('habitChecks').filter(isLoose),
    ({ habitId }) => habitId,
  );
  // Version 1 did not note which days came from a file, so all those of an imported habit count.
  const imported = new Set(
    [...checks.keys()].filter((id) => typeof id === 'string' && isImportedId(id)),
  );
  const habitChecks: unknown[] = [];
  yield* eachInSteps(rowsOf('habitChecks'), (row) =>
    habitChecks.push(isLoose(row) && imported.has(row.habitId) ? { ...row, imported: true } : row),
  );
  const allMarks = yield* read('occurrenceMarks', 'Ticks and skips', markSchemaV1);
  const marks = groupBy(allMarks, ({ ownerId }) => ownerId);
  const { appLock, lastZone, lastBackupAt, unbackedSince, backupNudgeDismissedOn, ...settings } =
    data.settings;
  const items = yield* read('plannerItems', 'Planner items', itemSchemaV1);
  const reminders: Loose[] = [];
  for (const reminder of yield* read('reminders', 'Reminders', reminderSchemaV1)) {
    const marked = (marks.get(reminder.id) ?? []).map(({ slot }) => slot).filter(isLocalTime);
    reminders.push(reminderToVersion2(reminder, marked));
    yield;
  }
  const habits: Loose[] = [];
  for (const habit of yield* read('habits', 'Habits', habitSchemaV1)) {
    habits.push(habitToVersion2(habit, checks.get(habit.id) ?? [], settings.weekStart));
    yield;
  }
  return {
    ...data,
    settings,
    device: { appLock, lastZone, lastBackupAt, unbackedSince, backupNudgeDismissedOn },
    ...(yield* version2Items(items, allMarks)),
    reminders,
    habits,
    habitChecks,
    bills: (yield* read('bills', 'Bills', billSchemaV1)).map(billToVersion2),
  };
}
