import { storePastMilestones } from '@/rules/habits/milestones';
import { type AnyRow, COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { checkAhead, mapTables, type Records, tableOf } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { tickForReadings } from '@/rules/reminders/readings';
import { eachInSteps, mapInSteps, type Steps } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import type { ImportPlan } from './importPlan';

type Rows = ImportPlan['rows'];

const ROWS_TO_LOOK_FOR = 50;

function rowsOf(rows: Rows, name: CollectionName): readonly AnyRow[] {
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
  const added = mapTables(records, (name, table) => {
    const all = rowsOf(rows, name);
    if (all.length === 0) return table;
    const { keyOf } = table;
    // A tick's key comes from its day and owner, so even an older row can hold it.
    const rivals = 'id' in all[0]! ? table.rowsNotIn(tableOf(planned, name)) : table.all();
    const taken = new Set(rivals.map(keyOf));
    return table.add(taken.size === 0 ? all : all.filter((row) => !taken.has(keyOf(row))));
  });
  const ticked = tickForReadings(added, rows.vitals ?? []);
  return rows.habitChecks?.length ? storePastMilestones(ticked, today) : ticked;
}

/** What has since been recorded for an imported record goes with it. A category in use stays. */
export function removeImported(records: Records, { categories = [], ...rows }: Rows): Records {
  const rest = COLLECTION_NAMES.reduce(
    (left, name) => deleteRecords(left, name, rowsOf(rows, name).map(tableOf(left, name).keyOf)),
    records,
  );
  const used = new Set([...rest.expenses.all(), ...rest.bills.all()].map((row) => row.categoryId));
  const unused = categories.map(({ id }) => id).filter((id) => !used.has(id));
  return deleteRecords(rest, 'categories', unused);
}

/** False once the import has been undone, or the records have been erased or restored. */
export function holdsImported(records: Records, rows: Rows): boolean {
  return COLLECTION_NAMES.some((name) => {
    const table = tableOf(records, name);
    return rowsOf(rows, name)
      .slice(0, ROWS_TO_LOOK_FOR)
      .some((row) => table.includes(row));
  });
}
