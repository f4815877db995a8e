import { type Day, daysBetween, monthOf, type Period } from '@/rules/time/days';

/** How a table keys its rows and spreads them over parts. Changing one changes the stored format. */
export interface TableLayout<Row> {
  keyOf(row: Row): string;
  /** A month, or any other name for rows that can matter in every month. */
  partOf(row: Row): string;
  /** Given where a key alone tells the part, which spares a look through the others. */
  partOfKey?(key: string): string;
  /** How many days past the day that decides its month a row can last. */
  overhangDays?: number;
}

type WithId = { id: string };

const SCATTERED_PARTS = 64;
const OVERHANG_DAYS = 14;

function byKey<Row>(
  keyOf: (row: Row) => string,
  partOfKey: (key: string) => string,
): TableLayout<Row> {
  return { keyOf, partOfKey, partOf: (row) => partOfKey(keyOf(row)) };
}

export const ONLY_PART = 'all';

export function inOnePart<Row>(keyOf: (row: Row) => string): TableLayout<Row> {
  return byKey(keyOf, () => ONLY_PART);
}

/** A number below 65,521 that few ids share. */
export function hashOf(id: string): number {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65_521;
  return hash;
}

/** Spreads records that have no lasting date evenly. */
export function scattered(): TableLayout<WithId> {
  return byKey(
    ({ id }) => id,
    (id) => String(hashOf(id) % SCATTERED_PARTS),
  );
}

/** Keeps the rows of one owner together, and so in the order in which they were added. */
export function byOwner<Row extends { ownerId: string }>(
  keyOf: (row: Row) => string,
): TableLayout<Row> {
  const { partOf } = scattered();
  return { keyOf, partOf: ({ ownerId }) => partOf({ id: ownerId }) };
}

/** For keys that begin with a day. */
export function byMonthInKey<Row>(keyOf: (row: Row) => string): TableLayout<Row> {
  return byKey(keyOf, (key) => key.slice(0, 'YYYY-MM'.length));
}

export function byMonth<Row extends WithId>(dayOf: (row: Row) => Day): TableLayout<Row> {
  return { keyOf: ({ id }) => id, partOf: (row) => monthOf(dayOf(row)) };
}

/** By the month in which a row begins, unless it lasts long. */
export function byDays<Row extends WithId>(
  daysOf: (row: Row) => Period | 'ongoing' | 'undated' | 'away',
): TableLayout<Row> {
  function partOf(row: Row): string {
    const days = daysOf(row);
    if (typeof days === 'string') return days;
    return daysBetween(days.from, days.to) > OVERHANG_DAYS ? 'ongoing' : monthOf(days.from);
  }
  return { keyOf: ({ id }) => id, partOf, overhangDays: OVERHANG_DAYS };
}
