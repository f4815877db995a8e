import { isImportedId } from '@/rules/records/importedIds';
import type { DeletedImport, Deletion } from './schema';

/** The key that an importer would give a row again. All rows of a repeat answer to one. */
export function importIdOf(key: string, { seriesId }: { seriesId?: unknown }): string {
  return String(seriesId ?? key);
}

/** What to remember of a deletion. A category comes back with the next row that names it. */
export function deletedImportsIn(changes: Deletion['changes']): DeletedImport[] {
  return changes.flatMap(({ name, key, was, became }) => {
    if (!was || became || name === 'categories') return [];
    const importId = importIdOf(key, was);
    return was.imported || isImportedId(importId) ? { id: key, importId } : [];
  });
}

/** A habit made here goes with the days that files gave it, so their habits stay out too. */
export function joinedHabitsIn(changes: Deletion['changes']): DeletedImport[] {
  const ids = changes.flatMap(({ was }) => (was?.importedAs ? String(was.importedAs) : []));
  return [...new Set(ids)].map((id) => ({ id, importId: id }));
}
