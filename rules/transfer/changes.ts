import { storePastMilestones } from '@/rules/habits/milestones';
import { COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { buildRecords, checkAhead, type Records, tableOf } from '@/rules/records/records';
import { eachInSteps, mapInSteps, type Steps } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import type { ImportPlan } from './importPlan';

type Rows = ImportPlan['rows'];

const ROWS_TO_LOOK_FOR = 50;

function rowsOf(rows: Rows, name: CollectionName): readonly unknown[] {
  return rows[name] ?? [];
}

export function* checkImported(rows: Rows): Steps<void> {
  const names = COLLECTION_NAMES.filter((name) => rows[name]?.length);
  yield* mapInSteps(names, (name) =>
    eachInSteps(rowsOf(rows, name), (row) => checkAhead(name, row)),
  );
}

/** `planned` is the state that the rows were worked out against. What was recorded since stays. */
export function addImported(records: Records, rows: Rows, planned: Records, today: Day): Records {
  const added = buildRecords(records.settings, (name) => {
    const table = tableOf(records, name);
    const all = rowsOf(rows, name);
    if (all.length === 0) return table;
    const { keyOf, partOfKey } = table.shape;
    // A tick's key comes from its day and owner, so even an older row can hold it.
    const rivals = partOfKey ? table.all() : table.rowsNotIn(tableOf(planned, name));
    const taken = new Set(rivals.map(keyOf));
    return table.add(taken.size === 0 ? all : all.filter((row) => !taken.has(keyOf(row))));
  });
  return rows.habitChecks?.length ? storePastMilestones(added, today) : added;
}

/** A habit takes its later checks with it. A category that the user has since used stays. */
export function removeImported(records: Records, rows: Rows): Records {
  const rest = buildRecords(records.settings, (name) => {
    const [table, unwanted] = [tableOf(records, name), rowsOf(rows, name)];
    return unwanted.length === 0 ? table : table.remove(unwanted.map(table.shape.keyOf));
  });
  const idsOf = (list: { id: string }[] = []): string[] => list.map(({ id }) => id);
  const gone = new Set([rows.habits, rows.plannerItems, rows.reminders].flatMap(idsOf));
  const used = new Set([...rest.expenses.all(), ...rest.bills.all()].map((row) => row.categoryId));
  return {
    ...rest,
    categories: records.categories.remove(idsOf(rows.categories).filter((id) => !used.has(id))),
    habitChecks: rest.habitChecks.removeWhere(({ habitId }) => gone.has(habitId)),
    occurrenceMarks: rest.occurrenceMarks.removeWhere(({ ownerId }) => gone.has(ownerId)),
    snoozes: rest.snoozes.removeWhere(({ id }) => gone.has(id)),
  };
}

/** False once the import has been undone, or the records have been erased or restored. */
export function holdsImported(records: Records, rows: Rows): boolean {
  return COLLECTION_NAMES.some((name) => {
    const table = tableOf(records, name);
    return rowsOf(rows, name)
      .slice(0, ROWS_TO_LOOK_FOR)
      .some((row) => table.part(table.shape.partOf(row)).includes(row));
  });
}
