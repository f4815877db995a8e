import { indexChecks } from '@/rules/habits/checks';
import { storePastMilestones } from '@/rules/habits/milestones';
import { type AnyRow, COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { deleteInSteps } from '@/rules/records/references';
import { tickForReadings } from '@/rules/reminders/readings';
import { eachChunk, oneAStep, type Steps } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import { heldVersions, replaceItems } from '@/rules/transfer/ics/replace';
import { forgetDeleted } from './deletedImports';
import type { ImportPlan } from './importPlan';

type Rows = ImportPlan['rows'];

/** The earlier versions of the events that an import updated, and the deletions that it overruled. */
export type Replaced = Pick<Rows, 'plannerItems' | 'deletedImports'>;

const ROWS_TO_LOOK_FOR = 50;
const ROWS_PER_STEP = 1000;
/** Each may tick a reminder, which rewrites a month of ticks. */
const READINGS_PER_STEP = 20;

function rowsOf(rows: Rows, name: CollectionName): readonly AnyRow[] {
  return rows[name] ?? [];
}

/** `planned` is the state that the rows were worked out against. What was recorded since stays. */
export function* addImported(
  records: Records,
  rows: Rows,
  planned: Records,
  today: Day,
): Steps<Records> {
  const replaced = heldVersions(records, rows.plannerItems);
  let next =
    replaced.length > 0 ? yield* replaceItems(records, replaced, rows.plannerItems!) : records;
  for (const name of COLLECTION_NAMES) {
    const [table, all] = [tableOf(records, name), rowsOf(rows, name)];
    if (all.length === 0 || table !== next[name]) continue;
    const { keyOf } = table;
    const since = new Set(table.rowsNotIn(tableOf(planned, name)).map(keyOf));
    // A tick's key comes from its day and owner, so even an older row can hold it.
    const isNew = (row: AnyRow): boolean =>
      !('id' in row ? since.has(keyOf(row)) : table.get(keyOf(row)));
    yield* eachChunk(all, ROWS_PER_STEP, (chunk) => {
      next = { ...next, [name]: tableOf(next, name).add(chunk.filter(isNew)) };
    });
  }
  yield* eachChunk(rows.vitals ?? [], READINGS_PER_STEP, (vitals) => {
    next = tickForReadings(next, vitals);
  });
  if (rows.habitChecks?.length) {
    yield* indexChecks(next.habitChecks);
    yield* eachChunk(next.habits.all(), 1, (habits) => {
      next = storePastMilestones(next, today, habits);
    });
  }
  return yield* forgetDeleted(next, rows);
}

/**
 * What has since been recorded for an imported record goes with it, and what the import `replaced`
 * returns. A category in use stays.
 */
export function* removeImported(
  records: Records,
  imported: Rows,
  replaced: Replaced = {},
): Steps<Records> {
  const { categories = [], habitChecks = [], plannerItems, ...rows } = imported;
  let rest = plannerItems
    ? yield* replaceItems(records, heldVersions(records, plannerItems), replaced.plannerItems ?? [])
    : records;
  // Ticks first, or each habit would take all of its own along at once.
  rest = yield* deleteInSteps(rest, 'habitChecks', habitChecks);
  for (const name of COLLECTION_NAMES) rest = yield* deleteInSteps(rest, name, rowsOf(rows, name));
  const unused = new Set<unknown>(categories.map(({ id }) => id));
  if (unused.size > 0) {
    const users = [rest.expenses, rest.refunds, rest.bills].flatMap<readonly AnyRow[]>((table) =>
      table.batches(),
    );
    yield* oneAStep(users, (batch) => batch.forEach(({ categoryId }) => unused.delete(categoryId)));
    rest = yield* deleteInSteps(
      rest,
      'categories',
      categories.filter(({ id }) => unused.has(id)),
    );
  }
  rest = yield* forgetDeleted(rest, imported);
  return { ...rest, deletedImports: rest.deletedImports.put(replaced.deletedImports ?? []) };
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
