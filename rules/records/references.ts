import { eachInSteps, type Steps } from '@/rules/steps';
import {
  type AnyRow,
  COLLECTION_NAMES,
  type CollectionName,
  collectionOf,
  type Reference,
} from './collections';
import { type Records, tableOf } from './records';

/** The records that a row refers to. */
export function referencesOf(
  name: CollectionName,
  row: AnyRow,
): (Reference<AnyRow> & { id: string })[] {
  return collectionOf(name).references.flatMap((reference) => {
    const id = row[reference.field];
    return typeof id === 'string' && (reference.when?.(row) ?? true) ? { ...reference, id } : [];
  });
}

/** The one way to delete. Whatever refers to the records follows, as its collection declares. */
export function deleteRecords(
  records: Records,
  name: CollectionName,
  keys: readonly string[],
): Records {
  const table = records[name].remove(keys);
  return table === records[name]
    ? records
    : followGone({ ...records, [name]: table }, name, new Set(keys));
}

/** The same, for very many rows. */
export function* deleteInSteps(
  records: Records,
  name: CollectionName,
  rows: readonly AnyRow[],
): Steps<Records> {
  if (rows.length === 0) return records;
  const { keyOf } = tableOf(records, name);
  const keys = new Set<string>();
  yield* eachInSteps(rows, (row) => keys.add(keyOf(row)));
  const table = yield* tableOf(records, name).removeInSteps(keys);
  yield;
  return table === records[name] ? records : followGone({ ...records, [name]: table }, name, keys);
}

/** Deletes or unlinks whatever still refers to these records. */
export function followGone(
  records: Records,
  name: CollectionName,
  gone: ReadonlySet<unknown>,
): Records {
  let next = records;
  for (const other of COLLECTION_NAMES) {
    for (const { field, to, when, onDelete } of collectionOf(other).references) {
      if (to !== name) continue;
      const referring = tableOf(next, other);
      const rows = referring.filter((row) => gone.has(row[field]) && (when?.(row) ?? true));
      next =
        onDelete === 'cascade'
          ? deleteRecords(next, other, rows.map(referring.keyOf))
          : {
              ...next,
              [other]: referring.put(rows.map((row) => ({ ...row, [field]: onDelete.set }))),
            };
    }
  }
  return next;
}
