import { IMPORTED } from '@/rules/planner/schema';
import { importedId } from '@/rules/records/importedIds';
import type { Steps } from '@/rules/steps';
import { type Entry, isOverride, startName } from './entry';
import { textOf } from './parse';

/** An event or to-do with the occurrences of it that were changed by themselves. */
export interface Family {
  /** The same whenever the file is read, so that a second import finds the first. */
  key: string;
  head: Entry;
  overrides: Entry[];
}

/** A UID that some other site's calendar will have too. */
const ROW_NUMBER = /^\d{1,6}$/;

/** A UID can be hundreds of characters of any kind. */
export function idOf({ key }: Family, item: number): string {
  return importedId(key, item, IMPORTED);
}

export function sequenceOf({ component }: Entry): number {
  return Number(textOf(component, 'sequence')) || 0;
}

/** Sorts as text, later versions last. */
export function revisionOf({ head, overrides }: Family): string {
  const changed = [head, ...overrides].map(
    ({ component }) => textOf(component, 'last-modified') || textOf(component, 'dtstamp'),
  );
  return `${String(sequenceOf(head)).padStart(10, '0')} ${changed.sort().at(-1)!.slice(0, 16)}`;
}

function newer(a: Entry, b: Entry): Entry {
  if (sequenceOf(a) !== sequenceOf(b)) return sequenceOf(a) > sequenceOf(b) ? a : b;
  return textOf(a.component, 'last-modified') > textOf(b.component, 'last-modified') ? a : b;
}

function* newestOfEach(entries: Entry[], keyOf: (entry: Entry) => string): Steps<Entry[]> {
  if (entries.length < 2) return entries;
  const newest = new Map<string, Entry>();
  for (const entry of entries) {
    const key = keyOf(entry);
    newest.set(key, newer(newest.get(key) ?? entry, entry));
    yield;
  }
  return [...newest.values()];
}

/** Tells entries apart where their UIDs do not. */
export function contentKey(entry: Entry): string {
  const { component } = entry;
  return `${textOf(component, 'summary')}\n${textOf(component, startName(entry) ?? 'dtstart')}`;
}

function occurrenceKey({ component, clocks }: Entry): string {
  const stamp = clocks.stamp(component, 'recurrence-id');
  return String(stamp?.zone?.toInstant(stamp.time) ?? textOf(component, 'recurrence-id'));
}

/**
 * Sorts out the entries that share a UID. Usually they are one family; some writers keep outdated
 * versions, and some give every event the same UID.
 */
export function* familiesOf(
  uid: string,
  entries: Entry[],
): Steps<{ families: Family[]; outdated: Entry[] }> {
  const overrides = yield* newestOfEach(entries.filter(isOverride), occurrenceKey);
  const copies = entries.filter((entry) => !isOverride(entry));
  const heads = yield* newestOfEach(copies, contentKey);
  if (heads.length === 0) {
    const families = overrides.map((head) => ({
      key: `${uid}\n${occurrenceKey(head)}`,
      head,
      overrides: [],
    }));
    return { families, outdated: [] };
  }
  const areVersions = new Set(heads.map(sequenceOf)).size === heads.length;
  const current = areVersions ? [heads.reduce(newer)] : heads;
  const parent = current.find(({ component }) => component.properties.has('rrule')) ?? current[0];
  const kept = new Set(current);
  return {
    families: current.map((head) => ({
      key: areVersions && !ROW_NUMBER.test(uid) ? uid : `${uid}\n${contentKey(head)}`,
      head,
      overrides: head === parent ? overrides : [],
    })),
    outdated: copies.filter((entry) => !kept.has(entry)),
  };
}
