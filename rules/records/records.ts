import * as v from 'valibot';
import { DEFAULT_SOUND } from '@/constants/sounds';
import { FIRST_CATEGORIES } from '@/rules/money/schema';
import { Refusal } from '@/rules/refusal';
import { SCHEMA_VERSION, type Settings, settingsSchema } from '@/rules/settings/schema';
import type { Moment } from '@/rules/time/moment';
import { COLLECTION_NAMES, type CollectionName, COLLECTIONS, type RowOf } from './collections';
import { Table } from './table';

type Tables = { readonly [Name in CollectionName]: Table<RowOf<Name>> };

/** Everything the user has recorded. */
export type Records = Tables & { readonly settings: Settings };

/** What a rule needs from outside to make a change. */
export interface ChangeContext {
  now: Moment;
  newId(): string;
}

export type Change = (records: Records, context: ChangeContext) => Records;

/** A collection, for code that treats all of them alike. */
export function tableOf(records: Records, name: CollectionName): Table<unknown> {
  return records[name];
}

export function buildRecords(
  settings: Settings,
  build: (name: CollectionName) => Table<unknown>,
): Records {
  const tables = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, build(name)]));
  return { ...(tables as Tables), settings };
}

/** Rows must have distinct keys. */
export function recordsFrom(
  settings: Settings,
  rows: { [Name in CollectionName]?: readonly RowOf<Name>[] },
): Records {
  return buildRecords(settings, (name) =>
    new Table<unknown>(COLLECTIONS[name]).add(rows[name] ?? []),
  );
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

export function changedCollections(before: Records, after: Records): CollectionName[] {
  return COLLECTION_NAMES.filter((name) => before[name] !== after[name]);
}

const checkedAhead = new WeakSet<object>();

function check(schema: v.GenericSchema, value: unknown): void {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new Refusal(`Not saved. ${result.issues[0].message}`);
}

/** Lets a very large change have its rows checked a few at a time, before it is made. */
export function checkAhead(name: CollectionName, row: unknown): void {
  check(COLLECTIONS[name].schema, row);
  checkedAhead.add(row as object);
}

/** Holds what a change wrote to the schemas of restore, so that every backup can be restored. */
export function checkChange(before: Records, after: Records): void {
  if (after.settings !== before.settings) check(settingsSchema, after.settings);
  for (const name of changedCollections(before, after)) {
    for (const row of tableOf(after, name).rowsNotIn(tableOf(before, name))) {
      if (!checkedAhead.has(row as object)) check(COLLECTIONS[name].schema, row);
    }
  }
}

/** Takes back the rows of one change, and leaves alone whatever else has changed since. */
export function undoChange(current: Records, before: Records, after: Records): Records {
  return buildRecords(current.settings, (name) => {
    const [now, was, became] = [
      tableOf(current, name),
      tableOf(before, name),
      tableOf(after, name),
    ];
    if (now === became) return was;
    return now.remove(became.rowsNotIn(was).map(now.shape.keyOf)).put(was.rowsNotIn(became));
  });
}
