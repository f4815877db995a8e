import * as v from 'valibot';
import {
  type Collection,
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
} from '@/rules/records/collections';
import { idField } from '@/rules/records/fields';
import { buildRecords, type Records } from '@/rules/records/records';
import { Table } from '@/rules/records/table';
import { Refusal } from '@/rules/refusal';
import { SCHEMA_VERSION, settingsSchema } from '@/rules/settings/schema';
import type { Steps } from '@/rules/steps';
import { BACKUP_FORMAT, isLoose, type Loose, REQUIRED_COLLECTIONS } from './format';
import { readIsoTime } from './isoTimes';
import { foldLinkedReminders, withOtherCategory } from './links';
import { normaliseRow } from './normalise';
import { NOT_A_BACKUP } from './splitter';

const ROWS_PER_STEP = 2000;

/** `base64` holds the number that `BackupSplitter` left in place of the value. */
const fileEntrySchema = v.object({
  id: idField,
  name: v.string(),
  mimeType: v.string(),
  base64: v.string(),
});

export interface CheckedBackup {
  exportedAt: number;
  records: Records;
  fileEntries: v.InferOutput<typeof fileEntrySchema>[];
}

function describeIssue({ received }: v.BaseIssue<unknown>): string {
  return received === 'undefined' ? 'It is missing.' : `It cannot be ${received.slice(0, 40)}.`;
}

const CHECKING = { abortEarly: true, message: describeIssue };

function invalid(place: string, [issue]: [v.BaseIssue<unknown>, ...unknown[]]): Refusal {
  const field = v.getDotPath(issue);
  const where = field ? `${place}, “${field}”` : place;
  // The schemas word their messages for forms.
  const reason = issue.message.replace(/^Enter /, 'It needs ');
  return new Refusal(`This backup has an invalid record (${where}). ${reason}`);
}

/** Gives a function that checks the rows of one list, in order. */
function rowChecker<Row>(
  label: string,
  { schema, keyOf }: Pick<Collection<Row>, 'schema' | 'keyOf'>,
): (row: unknown) => Row {
  const keys = new Set<string>();
  return (row) => {
    const result = v.safeParse(schema, row, CHECKING);
    if (!result.success) throw invalid(`${label}, number ${keys.size + 1}`, result.issues);
    const key = keyOf(result.output);
    if (keys.has(key)) {
      throw new Refusal(`This backup has a duplicate id (${label}, “${key.slice(0, 60)}”).`);
    }
    keys.add(key);
    return result.output;
  };
}

function checkVersion(version: unknown): void {
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new Refusal('This backup was made by a newer Daykeep. Update the app to restore it.');
  }
  if (version !== SCHEMA_VERSION) throw new Refusal('This backup has no valid version number.');
}

function checkComplete(data: Loose, files: unknown): asserts files is unknown[] {
  const missing = COLLECTION_NAMES.filter(
    (name) => !Array.isArray(data[name]) && (name in data || REQUIRED_COLLECTIONS.has(name)),
  ).map(labelOf);
  if (!isLoose(data.settings)) missing.push('Settings');
  if (!Array.isArray(files)) missing.push('Document files');
  if (missing.length > 0) throw new Refusal(`This backup is missing: ${missing.join(', ')}.`);
}

function labelOf(name: CollectionName): string {
  return REQUIRED_COLLECTIONS.get(name) ?? name;
}

/** Validates a parsed backup, and refuses with the first thing that is wrong. */
export function* checkBackup(file: unknown, zone: string): Steps<CheckedBackup> {
  if (!isLoose(file) || file.format !== BACKUP_FORMAT) throw new Refusal(NOT_A_BACKUP);
  checkVersion(file.schemaVersion);
  const data = isLoose(file.data) ? file.data : {};
  checkComplete(data, file.documents);
  const exportedAt = readIsoTime(file.exportedAt, zone)?.instant;
  if (exportedAt === undefined) throw new Refusal('This backup has no valid date.');
  const settings = v.safeParse(settingsSchema, data.settings, CHECKING);
  if (!settings.success) throw invalid('Settings', settings.issues);
  const fileEntries = file.documents.map(
    rowChecker('Document files', { schema: fileEntrySchema, keyOf: ({ id }) => id }),
  );

  const rowsOf = (name: CollectionName): unknown[] => (data[name] ?? []) as unknown[];
  const total = COLLECTION_NAMES.reduce((sum, name) => sum + rowsOf(name).length, 0);
  const tables = new Map<CollectionName, Table<unknown>>();
  let [checked, reported] = [0, 0];
  for (const name of COLLECTION_NAMES) {
    const checkRow = rowChecker<unknown>(labelOf(name), COLLECTIONS[name]);
    let table = new Table<unknown>(COLLECTIONS[name]);
    for (let from = 0; from < rowsOf(name).length; from += ROWS_PER_STEP) {
      const rows = rowsOf(name).slice(from, from + ROWS_PER_STEP);
      table = table.add(rows.map((row) => checkRow(normaliseRow(name, row, zone))));
      checked += rows.length;
      if (checked - reported >= ROWS_PER_STEP) yield (reported = checked) / total;
    }
    tables.set(name, table);
  }
  const records = withOtherCategory(buildRecords(settings.output, (name) => tables.get(name)!));
  // In Daykeep's own files a reminder has a history, which folding would orphan.
  const own = 'occurrenceMarks' in data;
  return { exportedAt, fileEntries, records: own ? records : foldLinkedReminders(records) };
}
