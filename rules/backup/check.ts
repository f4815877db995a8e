import * as v from 'valibot';
import {
  isKnownVersion,
  migrateInSteps,
  SCHEMA_VERSION,
  type StoredData,
} from '@/rules/migrations/migrate';
import {
  COLLECTION_NAMES,
  type CollectionName,
  collectionOf,
  COLLECTIONS,
} from '@/rules/records/collections';
import { idField } from '@/rules/records/fields';
import { isLoose, type Loose, parseRecord } from '@/rules/records/parse';
import { buildRecords, emptyTable, type Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { settingsSchema } from '@/rules/settings/schema';
import { eachChunk, type Steps, within } from '@/rules/steps';
import { BACKUP_FORMAT, REQUIRED_COLLECTIONS } from './format';
import { readIsoTime } from './isoTimes';
import { NOT_A_BACKUP } from './jsonReader';
import { foldLinkedReminders, withOtherCategory } from './links';
import { normaliseRow } from './normalise';

export const MADE_BY_NEWER =
  'This backup was made by a newer Daykeep. Update the app to restore it.';

const ROWS_PER_STEP = 200;
const NORMALISED = 0.1;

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
  /** Whether the app lock was on, which only version 1 put in its files. */
  wasLocked: boolean;
  fileEntries: v.InferOutput<typeof fileEntrySchema>[];
}

/** Gives a function that checks the rows of one list, in order. */
function rowChecker<Row>(
  label: string,
  schema: v.GenericSchema<unknown, Row>,
  keyOf: (row: Row) => string,
): (row: unknown) => Row {
  const keys = new Set<string>();
  return (loose) => {
    const row = parseRecord(schema, loose, label, keys.size);
    const key = keyOf(row);
    if (keys.has(key)) {
      throw new Refusal(`This backup has a duplicate id (${label}, “${key.slice(0, 60)}”).`);
    }
    keys.add(key);
    return row;
  };
}

/** Refuses what is no backup, or one of a version that this app does not know. */
export function checkFormat(file: unknown): asserts file is Loose & { schemaVersion: number } {
  if (!isLoose(file) || file.format !== BACKUP_FORMAT) throw new Refusal(NOT_A_BACKUP);
  const version = file.schemaVersion;
  if (typeof version === 'number' && version > SCHEMA_VERSION) throw new Refusal(MADE_BY_NEWER);
  if (!isKnownVersion(version)) throw new Refusal('This backup has no valid version number.');
}

function checkComplete(data: Loose, files: unknown): asserts data is StoredData {
  const missing = COLLECTION_NAMES.filter(
    (name) => !Array.isArray(data[name]) && (name in data || REQUIRED_COLLECTIONS.includes(name)),
  ).map((name) => COLLECTIONS[name].label);
  if (!isLoose(data.settings)) missing.push('Settings');
  if (!Array.isArray(files)) missing.push('Document files');
  if (missing.length > 0) throw new Refusal(`This backup is missing: ${missing.join(', ')}.`);
}

/** Hands over each collection's rows in order, a few at a time. */
function* eachSlice(
  data: StoredData,
  take: (name: CollectionName, rows: unknown[]) => void,
): Steps<void> {
  const rowsOf = (name: CollectionName): unknown[] => (data[name] ?? []) as unknown[];
  const total = COLLECTION_NAMES.reduce((sum, name) => sum + rowsOf(name).length, 0);
  let taken = 0;
  for (const name of COLLECTION_NAMES) {
    const taking = eachChunk(rowsOf(name), ROWS_PER_STEP, (rows) => take(name, rows));
    yield* within(taken / total, (taken += rowsOf(name).length) / total, taking);
  }
}

function* normalised(data: StoredData, zone: string): Steps<StoredData> {
  const lists: Partial<Record<CollectionName, unknown[]>> = {};
  yield* eachSlice(data, (name, rows) =>
    (lists[name] ??= []).push(...rows.map((row) => normaliseRow(name, row, zone))),
  );
  return { ...data, ...lists };
}

/** Validates a parsed backup, and refuses with the first thing that is wrong. */
export function* checkBackup(file: unknown, zone: string): Steps<CheckedBackup> {
  checkFormat(file);
  const data = isLoose(file.data) ? file.data : {};
  checkComplete(data, file.documents);
  const exportedAt = readIsoTime(file.exportedAt, zone)?.instant;
  if (exportedAt === undefined) throw new Refusal('This backup has no valid date.');
  const fileEntries = (file.documents as unknown[]).map(
    rowChecker('Document files', fileEntrySchema, ({ id }) => id),
  );
  const older = yield* within(0, NORMALISED, normalised(data, zone));
  const current = yield* within(NORMALISED, NORMALISED, migrateInSteps(older, file.schemaVersion));
  const settings = parseRecord(settingsSchema, current.settings, 'Settings');
  const checked = new Map(
    COLLECTION_NAMES.map((name) => {
      const [{ label, schema }, table] = [collectionOf(name), emptyTable(name)];
      return [name, { table, checkRow: rowChecker(label, schema, table.keyOf) }];
    }),
  );
  const checking = eachSlice(current, (name, rows) => {
    const list = checked.get(name)!;
    list.table = list.table.add(rows.map(list.checkRow));
  });
  yield* within(NORMALISED, 1, checking);
  const records = withOtherCategory(
    buildRecords({ settings, device: {} }, (name) => checked.get(name)!.table),
  );
  // In Daykeep's own files a reminder has a history, which folding would orphan.
  const own = 'occurrenceMarks' in data;
  const wasLocked = current.device?.appLock === true;
  return {
    exportedAt,
    fileEntries,
    wasLocked,
    records: own ? records : yield* foldLinkedReminders(records),
  };
}
