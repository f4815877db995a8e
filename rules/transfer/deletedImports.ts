import type { DeletedImport, Deletion } from '@/rules/deleted/schema';
import { COLLECTION_NAMES } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { eachInSteps, type Steps } from '@/rules/steps';
import { isImportedId } from './fingerprint';
import type { ImportPlan } from './importPlan';
import type { Interview, Question } from './questions';

export const DELETED_HERE = 'It came in before, and you have deleted it.';

const BRING_BACK: Question = {
  topic: 'deleted',
  text: 'Should what you have deleted come in again?',
  options: [
    { value: 'out', label: 'Left out' },
    { value: 'in', label: 'Brought back' },
  ],
};

/** The id that an importer would give a row again. All rows of a repeat answer to one. */
function importIdOf({ id, seriesId }: { id?: unknown; seriesId?: unknown }): string {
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

/** What earlier imports added, and the user has deleted since. */
export class DeletedImports {
  private readonly ids: Set<string>;

  constructor(
    { deletedImports }: Records,
    private readonly interview: Interview,
  ) {
    this.ids = new Set(deletedImports.all().map(({ importId }) => importId));
  }

  has(importId: string): boolean {
    return this.ids.has(importId);
  }

  /** Unless the user asks for them in the preview. */
  staysOut(importId: string): boolean {
    return this.has(importId) && this.interview.settle(BRING_BACK, 'out') === 'out';
  }
}

/** For rows that come in afresh, or whose import is undone. */
export function* forgetDeleted(records: Records, rows: ImportPlan['rows']): Steps<Records> {
  const { deletedImports } = records;
  const lasting = new Set(deletedImports.all().map(({ importId }) => importId));
  if (lasting.size === 0) return records;
  for (const name of COLLECTION_NAMES)
    yield* eachInSteps<object>(rows[name] ?? [], (row) => lasting.delete(importIdOf(row)));
  return {
    ...records,
    deletedImports: deletedImports.removeWhere(({ importId }) => !lasting.has(importId)),
  };
}
