import { groupBy } from '@/rules/groupBy';
import { COLLECTION_NAMES, type CollectionName, COLLECTIONS } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { isMonth } from '@/rules/time/days';
import { formatMonth } from '@/rules/time/wording';

export type StoredName = CollectionName | 'settings' | 'device';

export const STORED_NAMES: StoredName[] = [...COLLECTION_NAMES, 'settings', 'device'];

const NAMES_LISTED = 4;

/** Something that could not be read. Without a `part`, it is not known which parts there were. */
export interface Gap {
  name: StoredName;
  part?: string;
  /** What the part's checksum was, by which an exact copy can be told. */
  checksum?: string;
}

/** All that could be read of the storage or a snapshot, and what could not. */
export interface Readable {
  records: Records;
  gaps: Gap[];
}

export function isSingle(name: string): name is 'settings' | 'device' {
  return name === 'settings' || name === 'device';
}

/** Takes from an older copy only what is missing. What that copy lacks too stays a gap. */
export function fillGaps(damaged: Readable, older: Readable): Readable & { filled: Gap[] } {
  let { records } = damaged;
  function inParts(gap: Gap): Gap[] {
    const { name } = gap;
    if (isSingle(name) || gap.part !== undefined) return [gap];
    const partsOf = (side: Readable): string[] => [
      ...tableOf(side.records, name).toParts().keys(),
      ...side.gaps.flatMap((other) => (other.name === name ? (other.part ?? []) : [])),
    ];
    const known = new Set(partsOf(damaged));
    return partsOf(older).flatMap((part) => (known.has(part) ? [] : { name, part }));
  }
  const wanted = damaged.gaps.flatMap(inParts);
  const gaps = wanted.filter(({ name, part }) =>
    older.gaps.some((gap) => gap.name === name && gap.part === part),
  );
  const filled = wanted.filter((gap) => !gaps.includes(gap));
  for (const [name, parts] of groupBy(filled, (gap) => gap.name)) {
    if (isSingle(name)) {
      records = { ...records, [name]: older.records[name] };
      continue;
    }
    const [table, copies] = [tableOf(records, name), tableOf(older.records, name).toParts()];
    // A row may have moved to an intact part since.
    const intact = new Set(table.all().map(table.keyOf));
    const rows = parts.flatMap(({ part }) => copies.get(part!) ?? []);
    records = {
      ...records,
      [name]: table.add(rows.filter((row) => !intact.has(table.keyOf(row)))),
    };
  }
  return { records, gaps, filled };
}

export function labelOf(name: StoredName): string {
  if (name === 'device') return 'Lock and backup settings';
  return name === 'settings' ? 'Settings' : COLLECTIONS[name].label;
}

/** "A, B and C", or "A, B, C and 9 more". */
export function listNames(names: readonly string[]): string {
  const shown =
    names.length > NAMES_LISTED
      ? [...names.slice(0, NAMES_LISTED - 1), `${names.length - NAMES_LISTED + 1} more`]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
}

/** "Expenses (January 2027) and Snoozes". */
export function describeGaps(gaps: readonly Gap[]): string {
  const kinds = groupBy(gaps, ({ name }) => name);
  const names = [...kinds].map(([name, parts]) => {
    const months = parts.map(({ part = '' }) => part).filter(isMonth);
    if (months.length < parts.length || kinds.size > NAMES_LISTED) return labelOf(name);
    const when = months.length > 1 ? `${months.length} months` : formatMonth(months[0]!);
    return `${labelOf(name)} (${when})`;
  });
  return listNames(names);
}
