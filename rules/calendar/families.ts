import { groupBy } from '@/rules/groupBy';
import { type Entry, isOverride, startName } from './entry';
import { textOf } from './parse';

/** An event or to-do with the occurrences of it that were changed by themselves. */
export interface Family {
  /** The same whenever the file is read, so that a second import finds the first. */
  id: string;
  head: Entry;
  overrides: Entry[];
}

/** Two 32-bit FNV-style hashes: a UID can be hundreds of characters of any kind. */
function idFrom(text: string): string {
  let [low, high] = [0x811c9dc5, 0x9e3779b9];
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ code, 0x5bd1e995) ^ (high >>> 15);
  }
  return `ics-${(low >>> 0).toString(36)}-${(high >>> 0).toString(36)}`;
}

function sequenceOf({ component }: Entry): number {
  return Number(textOf(component, 'sequence')) || 0;
}

function newest(versions: Entry[]): Entry {
  const modified = ({ component }: Entry): string => textOf(component, 'last-modified');
  return versions.reduce((best, entry) => {
    const lead = sequenceOf(entry) - sequenceOf(best);
    return lead > 0 || (lead === 0 && modified(entry) >= modified(best)) ? entry : best;
  });
}

function newestOfEach(entries: Entry[], keyOf: (entry: Entry) => string): Entry[] {
  return entries.length < 2 ? entries : [...groupBy(entries, keyOf).values()].map(newest);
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
export function familiesOf(
  uid: string,
  entries: Entry[],
): { families: Family[]; outdated: Entry[] } {
  const overrides = newestOfEach(entries.filter(isOverride), occurrenceKey);
  const heads = newestOfEach(
    entries.filter((entry) => !isOverride(entry)),
    contentKey,
  );
  if (heads.length === 0) {
    const alone = (head: Entry): Family => ({
      id: idFrom(`${uid}\n${occurrenceKey(head)}`),
      head,
      overrides: [],
    });
    return { families: overrides.map(alone), outdated: [] };
  }
  const areVersions = new Set(heads.map(sequenceOf)).size === heads.length;
  const current = areVersions ? [newest(heads)] : heads;
  const parent = current.find(({ component }) => component.properties.has('rrule')) ?? current[0];
  return {
    families: current.map((head) => ({
      id: idFrom(areVersions ? uid : `${uid}\n${contentKey(head)}`),
      head,
      overrides: head === parent ? overrides : [],
    })),
    outdated: areVersions ? heads.filter((head) => head !== current[0]) : [],
  };
}
