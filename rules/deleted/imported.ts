import type { DeletedImport, Deletion } from './schema';

/** An importer's id is a fingerprint and a count, perhaps after a prefix. Any other is a UUID. */
function isImportedId(id: string): boolean {
  return /^([a-z]+-)?\w{1,7}-\w{1,7}-\d+$/.test(id);
}

/** The id that an importer would give a row again. All rows of a repeat answer to one. */
export function importIdOf({ id, seriesId }: { id?: unknown; seriesId?: unknown }): string {
  return String(seriesId ?? id);
}

/** What to remember of a deletion. A category comes back with the next row that names it. */
export function deletedImportsIn(changes: Deletion['changes']): DeletedImport[] {
  return changes.flatMap(({ name, key, was, became }) =>
    was && !became && name !== 'categories' && isImportedId(importIdOf(was))
      ? { id: key, importId: importIdOf(was) }
      : [],
  );
}
