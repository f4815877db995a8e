import { isSameData } from '@/rules/sameData';
import { type AnyRow, type CollectionName, collectionOf } from './collections';
import { changedCollections, mapTables, type Records, tableOf } from './records';
import { referencesOf } from './references';

/** One row before and after a change. It lacks the one if it was added, and the other if deleted. */
export interface RowChange {
  name: CollectionName;
  key: string;
  was?: AnyRow;
  became?: AnyRow;
}

export function rowChanges(before: Records, after: Records): RowChange[] {
  return changedCollections(before, after).flatMap((name) => {
    const [old, next] = [tableOf(before, name), tableOf(after, name)];
    const byKey = (rows: AnyRow[]): Map<string, AnyRow> =>
      new Map(rows.map((row) => [old.keyOf(row), row]));
    const [was, became] = [byKey(old.rowsNotIn(next)), byKey(next.rowsNotIn(old))];
    return [...new Set([...was.keys(), ...became.keys()])]
      .map((key) => ({ name, key, was: was.get(key), became: became.get(key) }))
      .filter((change) => !isSameData(change.was, change.became));
  });
}

export function changedFields(was: AnyRow, became: AnyRow): string[] {
  return Object.keys({ ...was, ...became }).filter(
    (field) => !isSameData(was[field], became[field]),
  );
}

/** The families of which a change wrote the scheduled record itself, and those it touched at all. */
function familiesOf(
  changes: RowChange[],
  records: Records,
): { rescheduled: string[]; touched: Set<string> } {
  function familyOf(name: CollectionName, row?: AnyRow): string[] {
    const family = row && collectionOf(name).familyOf?.(row);
    return family ? [`${name}|${family}`] : [];
  }
  const rescheduled = changes.flatMap(({ name, was, became }) =>
    familyOf(name, was).concat(familyOf(name, became)),
  );
  const owners = changes
    .flatMap(({ name, was, became }) => referencesOf(name, (was ?? became)!))
    .filter(({ onDelete }) => onDelete === 'cascade')
    .flatMap(({ to, id }) => familyOf(to, tableOf(records, to).get(id)));
  return { rescheduled, touched: new Set([...rescheduled, ...owners]) };
}

/** A tick made under a new schedule would be stranded by the old one, and the other way round. */
function sharesSchedule(own: RowChange[], since: RowChange[], records: Records): boolean {
  const [a, b] = [familiesOf(own, records), familiesOf(since, records)];
  return (
    a.rescheduled.some((family) => b.touched.has(family)) ||
    b.rescheduled.some((family) => a.touched.has(family))
  );
}

/** The row with only this change's fields put back: undefined to delete it, null if they moved on. */
export function reverted({ was, became }: RowChange, now?: AnyRow): AnyRow | undefined | null {
  if (isSameData(now, became)) return was;
  if (!was || !became || !now) return null;
  const fields = changedFields(was, became);
  if (fields.some((field) => !isSameData(now[field], became[field]))) return null;
  return { ...now, ...Object.fromEntries(fields.map((field) => [field, was[field]])) };
}

/** Whether a row would refer to a record that `source` has and `undone` lacks. */
function isOrphaned(name: CollectionName, key: string, source: Records, undone: Records): boolean {
  const row = tableOf(undone, name).get(key);
  return (
    !!row && referencesOf(name, row).some(({ to, id }) => source[to].get(id) && !undone[to].get(id))
  );
}

/**
 * Takes back the change from `before` to `after`, and keeps whatever has changed since. Gives null
 * when the two cannot be told apart, so that undoing would lose or double something.
 */
export function undoChange(current: Records, before: Records, after: Records): Records | null {
  const since = rowChanges(after, current);
  if (since.length === 0) return mapTables(current, (name) => tableOf(before, name));
  const own = rowChanges(before, after);
  if (sharesSchedule(own, since, after)) return null;
  const reverts = own.map((change) => ({
    ...change,
    row: reverted(change, tableOf(current, change.name).get(change.key)),
  }));
  if (reverts.some(({ row }) => row === null)) return null;
  const undone = mapTables(current, (name, table) => {
    if (table === after[name]) return tableOf(before, name);
    const inTable = reverts.filter((revert) => revert.name === name);
    return table
      .remove(inTable.flatMap(({ key, row }) => (row ? [] : key)))
      .put(inTable.flatMap(({ row }) => (row ? [row] : [])));
  });
  const orphans =
    own.some(({ name, key }) => isOrphaned(name, key, before, undone)) ||
    since.some(({ name, key }) => isOrphaned(name, key, current, undone));
  return orphans ? null : undone;
}
