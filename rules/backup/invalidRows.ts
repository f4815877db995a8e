import * as v from 'valibot';
import {
  type AnyRow,
  BACKED_UP_COLLECTIONS,
  type CollectionName,
  collectionOf,
} from '@/rules/records/collections';
import { emptyTable, type Records, tableOf } from '@/rules/records/records';
import { type Settings, settingsSchema } from '@/rules/settings/schema';
import { eachInSteps, mapInSteps, type Steps } from '@/rules/steps';
import { countOf } from '@/rules/words';
import { describeGaps } from './gaps';

export interface InvalidRow {
  name: CollectionName;
  row: unknown;
}

function validSettings(settings: Settings, defaults: Settings): Settings {
  if (v.is(settingsSchema, settings as unknown)) return settings;
  const valid = Object.entries(settings).filter(([field, value]) =>
    v.is(settingsSchema, { ...defaults, [field]: value }),
  );
  return { ...defaults, ...Object.fromEntries(valid) };
}

/**
 * Sets aside the rows that a restore would refuse. Launch validates none, so storage that was
 * damaged before it had checksums can hold some.
 */
export function* setAsideInvalidRows(
  stored: Records,
  defaults: Settings,
): Steps<{ records: Records; invalid: InvalidRow[] }> {
  let records = { ...stored, settings: validSettings(stored.settings, defaults) };
  const invalid: InvalidRow[] = [];
  yield* mapInSteps(BACKED_UP_COLLECTIONS, function* (name) {
    const [table, { schema }] = [tableOf(stored, name), collectionOf(name)];
    const valid = new Map<string, AnyRow>();
    yield* eachInSteps(table.all(), (row) => {
      if (v.is(schema, row) && !valid.has(table.keyOf(row))) valid.set(table.keyOf(row), row);
      else invalid.push({ name, row });
    });
    if (valid.size < table.size)
      records = { ...records, [name]: emptyTable(name).add([...valid.values()]) };
  });
  return { records, invalid };
}

/** "1 damaged record, in Expenses". */
export function describeInvalidRows(invalid: readonly InvalidRow[]): string {
  return `${countOf(invalid.length, 'damaged record')}, in ${describeGaps(invalid)}`;
}
