import { forgetOwner, markOf } from '@/rules/agenda/marks';
import { occurrenceKey, type OccurrenceMark, slotKey } from '@/rules/agenda/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import { countBefore } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import { addDays, type Day, FIRST_DAY, LAST_DAY } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { timestampOf } from '@/rules/time/moment';
import { type DatedItem, fallsOn, isDated, itemSlots, timesOnSlot } from './occurrences';
import type { PlannerItem } from './schema';

export type Series = DatedItem & { recurrence: Recurrence };

/** The records after a part of a series became an item of its own, and that item. */
export interface Separated {
  records: Records;
  item: PlannerItem;
}

export function isSeries(item: PlannerItem): item is Series {
  return isDated(item) && item.recurrence !== null;
}

export function hasNoDays(series: Series): boolean {
  return itemSlots(series, FIRST_DAY, LAST_DAY, 1).length === 0;
}

/** The occurrences that were changed by themselves. */
export function detachedFrom(records: Records, seriesId: string): DatedItem[] {
  return records.plannerItems
    .all()
    .filter((item) => item.seriesId === seriesId && !item.recurrence)
    .filter(isDated);
}

export function marksOf(records: Records, id: string): OccurrenceMark[] {
  return records.occurrenceMarks.all().filter(({ ownerId }) => ownerId === id);
}

export function replaceMarks(
  records: Records,
  old: OccurrenceMark[],
  next: OccurrenceMark[],
): Records {
  const keys = old.map(({ slot, ownerId }) => slotKey(slot, ownerId));
  return { ...records, occurrenceMarks: records.occurrenceMarks.remove(keys).put(next) };
}

/** An occurrence's tick, as a one-off item holds it. */
export function tickOf(mark?: OccurrenceMark): Pick<PlannerItem, 'done' | 'doneAt'> {
  const done = mark?.state === 'done';
  return { done, doneAt: done ? mark.at : undefined };
}

/** Saves both parts, and hands the snoozes over. A series with no days left goes. */
function separate(records: Records, rest: Series, item: DatedItem): Separated {
  const snoozes = records.snoozes
    .all()
    .filter(({ id, slot }) => id === rest.id && fallsOn(item, slot));
  const remaining = hasNoDays(rest)
    ? { ...forgetOwner(records, rest.id), plannerItems: records.plannerItems.remove([rest.id]) }
    : { ...records, plannerItems: records.plannerItems.put([rest]) };
  return {
    item,
    records: {
      ...remaining,
      plannerItems: remaining.plannerItems.add([item]),
      snoozes: remaining.snoozes
        .remove(snoozes.map(occurrenceKey))
        .add(snoozes.map((snooze) => ({ ...snooze, id: item.id }))),
    },
  };
}

/** Makes one occurrence a one-off item. The agenda shows what it did before. */
export function detachOccurrence(
  records: Records,
  series: Series,
  slot: Day,
  { now, newId }: ChangeContext,
): Separated {
  const mark = markOf(records, series.id, slot);
  const exceptDays = [...(series.exceptDays ?? []), slot].sort();
  return separate(
    replaceMarks(records, mark ? [mark] : [], []),
    { ...series, exceptDays, updatedAt: timestampOf(now) },
    {
      ...series,
      ...timesOnSlot(series, slot),
      ...tickOf(mark),
      id: newId(),
      recurrence: null,
      exceptDays: undefined,
      seriesId: series.id,
    },
  );
}

/** Makes the occurrences from `slot` on a series of their own. The agenda shows what it did before. */
export function splitSeries(
  records: Records,
  series: Series,
  slot: Day,
  { now, newId }: ChangeContext,
): Separated {
  const { recurrence: rule, exceptDays } = series;
  const before = countBefore(rule, dayOf(series.start), slot);
  if (before === 0) return { records, item: series };
  const id = newId();
  const marks = marksOf(records, series.id).filter((mark) => mark.slot >= slot);
  const detached = detachedFrom(records, series.id)
    .filter(({ start }) => start >= slot)
    .map((item) => ({ ...item, seriesId: id }));
  return separate(
    replaceMarks(
      { ...records, plannerItems: records.plannerItems.put(detached) },
      marks,
      marks.map((mark) => ({ ...mark, ownerId: id })),
    ),
    {
      ...series,
      recurrence: { ...rule, until: addDays(slot, -1), count: undefined },
      exceptDays: exceptDays?.filter((day) => day < slot),
      updatedAt: timestampOf(now),
    },
    {
      ...series,
      ...timesOnSlot(series, slot),
      id,
      recurrence: { ...rule, count: rule.count && rule.count - before },
      exceptDays: exceptDays?.filter((day) => day >= slot),
    },
  );
}
