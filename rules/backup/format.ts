import type { StoredDocument } from '@/rules/documents/schema';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { BACKED_UP_COLLECTIONS, COLLECTION_NAMES, COLLECTIONS } from '@/rules/records/collections';
import { isLoose } from '@/rules/records/parse';
import { type Records, tableOf } from '@/rules/records/records';

export const BACKUP_FORMAT = 'daily-backup';

/** The collections that every backup must hold. */
export const REQUIRED_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => COLLECTIONS[name].inBackups === 'required',
);

export interface BackupContents {
  records: Records;
  /** Those whose files go in. */
  documents: readonly StoredDocument[];
  exportedAt: string;
  /** Rows that no restore would take. They are only carried along. */
  invalid: readonly unknown[];
}

/** A stretch of a backup: text that holds so many rows, or the place of a document's base64. */
type Stretch = { text: string; rows?: number } | { file: StoredDocument };

/**
 * A backup in order, one batch of rows at a time, since the whole may not fit in a string. It is
 * left open for its checksums.
 */
export function* backupStretches({
  records,
  documents,
  exportedAt,
  invalid,
}: BackupContents): Generator<Stretch> {
  const header = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt };
  yield { text: `${leftOpen(header)},\n"data":${leftOpen({ settings: records.settings })}` };
  for (const name of BACKED_UP_COLLECTIONS) {
    yield { text: `,\n"${name}":[` };
    for (const [i, rows] of tableOf(records, name).batches().entries()) {
      yield { text: (i > 0 ? ',\n' : '') + JSON.stringify(rows).slice(1, -1), rows: rows.length };
    }
    yield { text: ']' };
  }
  yield { text: '},\n"documents":[' };
  for (const [i, file] of documents.entries()) {
    const { id, name, mimeType } = file;
    yield { text: `${i > 0 ? ',\n' : ''}${leftOpen({ id, name, mimeType })},"base64":"` };
    yield { file };
    yield { text: '"}' };
  }
  yield { text: invalid.length > 0 ? `],\n"invalid":${JSON.stringify(invalid)}` : ']' };
}

function leftOpen(object: object): string {
  return JSON.stringify(object).slice(0, -1);
}

function collectKeys(value: unknown, keys: Set<string>): Set<string> {
  if (Array.isArray(value)) {
    for (const inner of value) if (typeof inner === 'object') collectKeys(inner, keys);
  } else if (isLoose(value)) {
    for (const key in value) {
      keys.add(key);
      if (typeof value[key] === 'object') collectKeys(value[key], keys);
    }
  }
  return keys;
}

/** The same text for the same data, however a file was indented, ordered or escaped. */
export function canonicalJson(value: unknown): string {
  // Given a list of keys, it writes every object's in that order.
  return JSON.stringify(value, [...collectKeys(value, new Set())].sort());
}
