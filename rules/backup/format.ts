import type { StoredDocument } from '@/rules/documents/schema';
import { COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { SCHEMA_VERSION } from '@/rules/settings/schema';

export const BACKUP_FORMAT = 'daily-backup';

/** The collections that every backup must hold, as the user knows them. The others are optional. */
export const REQUIRED_COLLECTIONS = new Map<CollectionName, string>([
  ['plannerItems', 'Planner items'],
  ['reminders', 'Reminders'],
  ['habits', 'Habits'],
  ['habitChecks', 'Habit checks'],
  ['expenses', 'Expenses'],
  ['categories', 'Categories'],
  ['bills', 'Bills'],
  ['vitals', 'Vitals'],
  ['labSummaries', 'Lab summaries'],
  ['notes', 'Notes'],
  ['documents', 'Documents'],
]);

/** Parsed JSON that has not been validated. */
export type Loose = Record<string, unknown>;

export function isLoose(value: unknown): value is Loose {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A stretch of a backup: text that holds so many rows, or the place of a document's base64. */
type Stretch = { text: string; rows?: number } | { file: StoredDocument };

/** A backup in order, one part of a table at a time, since the whole may not fit in a string. */
export function* backupStretches(
  records: Records,
  files: readonly StoredDocument[],
  exportedAt: string,
): Generator<Stretch> {
  const header = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt };
  yield { text: `${leftOpen(header)},\n"data":${leftOpen({ settings: records.settings })}` };
  for (const name of COLLECTION_NAMES) {
    const table = tableOf(records, name);
    yield { text: `,\n"${name}":[` };
    for (const [i, part] of table.partNames().entries()) {
      const rows = table.part(part);
      yield { text: (i > 0 ? ',\n' : '') + JSON.stringify(rows).slice(1, -1), rows: rows.length };
    }
    yield { text: ']' };
  }
  yield { text: '},\n"documents":[' };
  for (const [i, file] of files.entries()) {
    const { id, name, mimeType } = file;
    yield { text: `${i > 0 ? ',\n' : ''}${leftOpen({ id, name, mimeType })},"base64":"` };
    yield { file };
    yield { text: '"}' };
  }
  yield { text: ']}\n' };
}

function leftOpen(object: object): string {
  return JSON.stringify(object).slice(0, -1);
}
