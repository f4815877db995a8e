import * as v from 'valibot';
import { DEFAULT_SOUND } from '@/constants/sounds';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { FIRST_CATEGORIES } from '@/rules/money/schema';
import { Refusal } from '@/rules/refusal';
import {
  type DeviceState,
  deviceStateSchema,
  type Settings,
  settingsSchema,
} from '@/rules/settings/schema';
import { eachInSteps, mapInSteps, type Steps } from '@/rules/steps';
import type { Moment } from '@/rules/time/moment';
import {
  type AnyRow,
  COLLECTION_NAMES,
  type CollectionName,
  collectionOf,
  COLLECTIONS,
  type RowOf,
} from './collections';
import { Table } from './table';

type Tables = { readonly [Name in CollectionName]: Table<RowOf<Name>> };

/** Everything the user has recorded. */
export type Records = Tables & { readonly settings: Settings; readonly device: DeviceState };

/** What a rule needs from outside to make a change. */
export interface ChangeContext {
  now: Moment;
  newId(): string;
}

export type Change = (records: Records, context: ChangeContext) => Records;

/** A collection, for code that treats all of them alike. */
export function tableOf(records: Records, name: CollectionName): Table<AnyRow> {
  return records[name];
}

export function buildRecords(
  { settings, device }: Pick<Records, 'settings' | 'device'>,
  build: (name: CollectionName) => Table<AnyRow>,
): Records {
  const tables = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, build(name)]));
  return { ...(tables as Tables), settings, device };
}

export function mapTables(
  records: Records,
  change: (name: CollectionName, table: Table<AnyRow>) => Table<AnyRow>,
): Records {
  return buildRecords(records, (name) => change(name, tableOf(records, name)));
}

export function emptyTable(name: CollectionName): Table<AnyRow> {
  return new Table(collectionOf(name).layout);
}

/** Rows must have distinct keys. */
export function recordsFrom(
  settings: Settings,
  rows: { [Name in CollectionName]?: readonly RowOf<Name>[] },
): Records {
  return buildRecords({ settings, device: {} }, (name) => emptyTable(name).add(rows[name] ?? []));
}

/** The records of a new install. */
export function firstRecords({
  currencySymbol,
  weekStart,
}: Pick<Settings, 'currencySymbol' | 'weekStart'>): Records {
  return recordsFrom(
    { currencySymbol, weekStart, defaultSound: DEFAULT_SOUND, schemaVersion: SCHEMA_VERSION },
    { categories: FIRST_CATEGORIES },
  );
}

export function withSettings(records: Records, changes: Partial<Settings>): Records {
  return { ...records, settings: { ...records.settings, ...changes } };
}

export function withDevice(records: Records, changes: DeviceState): Records {
  return { ...records, device: { ...records.device, ...changes } };
}

export function changedCollections(before: Records, after: Records): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => before[name] !== after[name]);
}

/** Rows and whole tables that are known to be valid. */
const checkedAhead = new WeakSet<object>();

function check(schema: v.GenericSchema, value: unknown): void {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return;
  const cause = new v.ValiError(result.issues);
  throw new Refusal(`Not saved. ${cause.message}`, { cause });
}

/** Gives whether a row is valid, and spares saving it a second check. */
export function checkAhead(name: CollectionName, row: object): boolean {
  if (!checkedAhead.has(row) && v.is(COLLECTIONS[name].schema, row)) checkedAhead.add(row);
  return checkedAhead.has(row);
}

function checkRow(name: CollectionName, row: object): void {
  if (!checkedAhead.has(row)) check(COLLECTIONS[name].schema, row);
}

/** Checks the rows that a very large change wrote, which saving it would otherwise do all at once. */
export function* checkWritten(before: Records, after: Records): Steps<void> {
  yield* mapInSteps(changedCollections(before, after), function* (name) {
    const written: AnyRow[][] = [];
    for (const rows of tableOf(after, name).batchesNotIn(tableOf(before, name))) {
      written.push(rows);
      yield;
    }
    yield* mapInSteps(written, (rows) => eachInSteps(rows, (row) => checkRow(name, row)));
    checkedAhead.add(after[name]);
  });
}

/** Holds what a change wrote to the schemas of restore, so that every backup can be restored. */
export function checkChange(before: Records, after: Records): void {
  if (after.settings !== before.settings) check(settingsSchema, after.settings);
  if (after.device !== before.device) check(deviceStateSchema, after.device);
  for (const name of changedCollections(before, after)) {
    if (checkedAhead.has(after[name])) continue;
    for (const row of tableOf(after, name).rowsNotIn(tableOf(before, name))) checkRow(name, row);
  }
}
