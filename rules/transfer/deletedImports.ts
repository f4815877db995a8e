import { importIdOf } from '@/rules/deleted/imported';
import { type AnyRow, COLLECTION_NAMES } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { eachInSteps, type Steps } from '@/rules/steps';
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

function deletedImportIds({ deletedImports }: Records): Set<string> {
  return new Set(deletedImports.all().map(({ importId }) => importId));
}

/** What earlier imports added, and the user has deleted since. */
export class DeletedImports {
  private readonly ids: Set<string>;

  constructor(
    records: Records,
    private readonly interview: Interview,
  ) {
    this.ids = deletedImportIds(records);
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
  const lasting = deletedImportIds(records);
  if (lasting.size === 0) return records;
  for (const name of COLLECTION_NAMES) {
    const { keyOf } = tableOf(records, name);
    yield* eachInSteps<AnyRow>(rows[name] ?? [], (row) =>
      lasting.delete(importIdOf(keyOf(row), row)),
    );
  }
  return {
    ...records,
    deletedImports: deletedImports.removeWhere(({ importId }) => !lasting.has(importId)),
  };
}
