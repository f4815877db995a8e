import { type ItemMark, slotKey } from '@/rules/agenda/schema';
import { type DatedItem, fallsOn, isDated } from '@/rules/planner/occurrences';
import type { PlannerItem } from '@/rules/planner/schema';
import {
  isPart,
  lastSlotOf,
  rowsOf,
  type Series,
  singleOf,
  slotOf,
  splitAt,
} from '@/rules/planner/series';
import type { ChangeContext, Records } from '@/rules/records/records';
import type { RowChange } from '@/rules/records/undo';
import { isSameData } from '@/rules/sameData';
import { addDays } from '@/rules/time/days';

type ItemChange = RowChange & { was: PlannerItem; became?: PlannerItem };

function itemChanges(changes: RowChange[]): ItemChange[] {
  return changes.filter(({ name, was }) => name === 'plannerItems' && was) as ItemChange[];
}

/** Deleting some occurrences only rewrites their repeat. This gives them as rows of their own. */
export function deletedOccurrences(changes: RowChange[], newId: () => string): Series {
  const rows: DatedItem[] = [];
  let marks = changes.flatMap(({ name, was }) =>
    name === 'occurrenceMarks' && was ? (was as ItemMark) : [],
  );
  for (const { was, became } of itemChanges(changes)) {
    if (!became && isDated(was)) rows.push(was);
    if (!became || !isPart(was) || !isPart(became)) continue;
    for (const day of became.exceptDays?.filter((each) => fallsOn(was, each)) ?? []) {
      const mark = marks.find(({ ownerId, slot }) => ownerId === was.id && slot === day);
      rows.push(singleOf(was, day, newId(), mark));
    }
    if (!became.recurrence.until) continue;
    const split = splitAt({ rows: [was], marks }, addDays(became.recurrence.until, 1), newId);
    rows.push(...split.rows.slice(1));
    marks = split.marks;
  }
  const ids = new Set(rows.map(({ id }) => id));
  return { rows, marks: marks.filter(({ ownerId }) => ids.has(ownerId)) };
}

function scheduleOf(item?: PlannerItem): unknown {
  return item && [item.start, item.recurrence, item.exceptDays];
}

/** A later edit of the title moves this on, and must not count as a conflict. */
function withoutEditTime(change: RowChange): RowChange {
  const { was, became } = change;
  return was && became ? { ...change, was: { ...was, updatedAt: became.updatedAt } } : change;
}

function standForOneDay(a: DatedItem, b: DatedItem): boolean {
  if (isPart(a) && isPart(b)) return slotOf(a) <= lastSlotOf(b) && slotOf(b) <= lastSlotOf(a);
  if (isPart(a)) return fallsOn(a, slotOf(b));
  return isPart(b) ? fallsOn(b, slotOf(a)) : slotOf(a) === slotOf(b);
}

/**
 * The changes to take back for a deleted item. If its repeat has been rescheduled since, the
 * occurrences return on their old dates, and apart from the repeat if that has taken their days.
 */
export function fitIntoSeries(
  records: Records,
  changes: RowChange[],
  { newId }: ChangeContext,
): RowChange[] {
  const { rows, marks } = deletedOccurrences(changes, newId);
  if (!rows[0]) return changes;
  const others = rowsOf(records, rows[0]);
  const clashes = rows.some((row) => others.some((other) => standForOneDay(row, other)));
  const isAsLeft = itemChanges(changes).every(({ key, became }) =>
    isSameData(scheduleOf(records.plannerItems.get(key)), scheduleOf(became)),
  );
  if (isAsLeft && !clashes) return changes.map(withoutEditTime);
  const isLone = rows.length === 1 && !isPart(rows[0]);
  const apart = isLone ? { seriesId: undefined, seriesSlot: undefined } : { seriesId: newId() };
  return [
    ...rows.map((row): RowChange => ({
      name: 'plannerItems',
      key: row.id,
      was: clashes ? { ...row, ...apart } : row,
    })),
    ...marks.map((was): RowChange => ({
      name: 'occurrenceMarks',
      key: slotKey(was.slot, was.ownerId),
      was,
    })),
    ...changes.filter(({ name }) => !['plannerItems', 'occurrenceMarks', 'snoozes'].includes(name)),
  ];
}
