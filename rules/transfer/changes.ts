import { storePastMilestones } from '@/rules/habits/milestones';
import type { PlannerItem } from '@/rules/planner/schema';
import { type AnyRow, COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { checkAhead, mapTables, type Records, tableOf } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { tickForReadings } from '@/rules/reminders/readings';
import { eachInSteps, mapInSteps, type Steps } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import { heldVersions, replaceItems } from '@/rules/transfer/ics/replace';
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
  const replaced = heldVersions(records, rows.plannerItems);
  const updated =
    replaced.length > 0 ? replaceItems(records, replaced, rows.plannerItems!) : records;
  const added = mapTables(updated, (name, table) => {
    const all = rowsOf(rows, name);
    if (all.length === 0 || table !== records[name]) return table;
    const { keyOf } = table;
    // A tick's key comes from its day and owner, so even an older row can hold it.
    const rivals = 'id' in all[0]! ? table.rowsNotIn(tableOf(planned, name)) : table.all();
    const taken = new Set(rivals.map(keyOf));
    return table.add(taken.size === 0 ? all : all.filter((row) => !taken.has(keyOf(row))));
  });
  const ticked = tickForReadings(added, rows.vitals ?? []);
  return rows.habitChecks?.length ? storePastMilestones(ticked, today) : ticked;
}

/**
 * What has since been recorded for an imported record goes with it, and the items that it
 * `replaced` return. A category in use stays.
 */
export function removeImported(
  records: Records,
  { categories = [], plannerItems, ...rows }: Rows,
  replaced: PlannerItem[] = [],
): Records {
  const rest = COLLECTION_NAMES.reduce(
    (left, name) => deleteRecords(left, name, rowsOf(rows, name).map(tableOf(left, name).keyOf)),
    replaceItems(records, heldVersions(records, plannerItems), replaced),
  );
  const used = new Set(
    [...rest.expenses.all(), ...rest.refunds.all(), ...rest.bills.all()].map(
      (row) => row.categoryId,
    ),
  );
  const unused = categories.map(({ id }) => id).filter((id) => !used.has(id));
  return deleteRecords(rest, 'categories', unused);
}

/** False once the import has been undone, or the records have been erased or restored. */
export function holdsImported(records: Records, rows: Rows): boolean {
  return COLLECTION_NAMES.some((name) => {
    const table = tableOf(records, name);
    return rowsOf(rows, name)
      .slice(0, ROWS_TO_LOOK_FOR)
      .some(
        (row) =>
          table.includes(row) ||
          (row.createdAt && table.get(table.keyOf(row))?.createdAt === row.createdAt),
      );
  });
}
