import {
  isItemMark,
  type ItemMark,
  occurrenceKey,
  type OccurrenceMark,
} from '@/rules/agenda/schema';
import { inheritAttachments } from '@/rules/attachments/links';
import type { Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { countBefore, nextOccurrences } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import { addDays, compareText, type Day, FIRST_DAY, LAST_DAY } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import {
  type DatedItem,
  fallsOn,
  isDated,
  itemSlots,
  markFields,
  timesOnSlot,
} from './occurrences';
import { dayAt, type Pattern, patternFrom } from './pattern';
import type { PlannerItem } from './schema';

/** A row that repeats. "This and following" cuts one into two. */
export type Part = DatedItem & { recurrence: Recurrence };

/** One repeat: its parts, its single occurrences, and the marks on the parts. */
export interface Series<Row = DatedItem> {
  rows: Row[];
  marks: ItemMark[];
}

export function isPart(item: PlannerItem): item is Part {
  return isDated(item) && item.recurrence !== null;
}

export function hasDays(row: DatedItem): boolean {
  return itemSlots(row, FIRST_DAY, LAST_DAY, 1).length > 0;
}

export function seriesIdOf({ seriesId, id }: PlannerItem): string {
  return seriesId ?? id;
}

/** The first day of a part's rule from `from` on, whether or not it was deleted. */
function ruleDayFrom({ recurrence, start }: Part, from: Day): Day | undefined {
  return nextOccurrences(recurrence, dayOf(start), from, 1)[0];
}

export function isOnRule(part: Part, day: Day): boolean {
  return ruleDayFrom(part, day) === day;
}

export function patternOf({ recurrence, start }: Part): Pattern {
  return patternFrom(recurrence, dayOf(start));
}

/** A row's place in its series: a part's first day, or the day that a single one stands for. */
export function slotOf(row: DatedItem): Day {
  const day = dayOf(row.start);
  return (isPart(row) ? ruleDayFrom(row, day) : row.seriesSlot) ?? day;
}

/** How often these parts fall before `day`, deleted and singly changed occurrences included. */
export function timesOf(parts: Part[], day = LAST_DAY): number {
  return parts.reduce((sum, part) => sum + countBefore(part.recurrence, dayOf(part.start), day), 0);
}

export function lastSlotOf(part: Part, before?: Day): Day {
  return dayAt(part.recurrence, dayOf(part.start), timesOf([part], before) - 1);
}

export function partsOf(rows: DatedItem[]): Part[] {
  return rows.filter(isPart).sort((a, b) => compareText(slotOf(a), slotOf(b)));
}

/** The part that a row follows: itself, the one that it was taken from, or else the nearest. */
export function partOf(parts: Part[], row: DatedItem): Part | undefined {
  if (isPart(row)) return row;
  const slot = slotOf(row);
  const onDay = parts.filter((part) => isOnRule(part, slot));
  const gaps = onDay.filter((part) => !fallsOn(part, slot));
  const exact = gaps.find((part) => timesOnSlot(part, slot).start === row.start);
  const begun = parts.filter((part) => slotOf(part) <= slot);
  return exact ?? gaps[0] ?? onDay[0] ?? begun.at(-1) ?? parts[0];
}

export function rowsOf(records: Records, item: PlannerItem): DatedItem[] {
  // An ordinary one-off is spared a look at every row.
  const rows = item.recurrence || item.seriesId ? records.plannerItems.all() : [item];
  return rows.filter((row) => seriesIdOf(row) === seriesIdOf(item)).filter(isDated);
}

export function seriesOf(records: Records, item: PlannerItem): Series {
  const rows = rowsOf(records, item);
  const ids = new Set(rows.filter(isPart).map(({ id }) => id));
  const marks = ids.size > 0 ? records.occurrenceMarks.all() : [];
  return { rows, marks: marks.filter(({ ownerId }) => ids.has(ownerId)).filter(isItemMark) };
}

export function tickedDays({ rows, marks }: Series): Set<Day> {
  const ticks = marks.filter(({ state }) => state === 'done');
  return new Set([
    ...rows.filter(({ done }) => done).map(slotOf),
    ...ticks.map(({ slot }) => slot),
  ]);
}

/** One occurrence as a row of its own. */
export function singleOf(part: Part, slot: Day, id: string, mark?: OccurrenceMark): DatedItem {
  return {
    ...part,
    ...timesOnSlot(part, slot),
    ...markFields(mark),
    id,
    recurrence: null,
    exceptDays: undefined,
    seriesId: seriesIdOf(part),
    seriesSlot: slot,
  };
}

export function withoutDays(part: Part, days: Day[]): Part {
  return { ...part, exceptDays: [...(part.exceptDays ?? []), ...days].sort() };
}

/** Cuts the parts that run across `day` in two. The agenda shows what it did before. */
export function splitAt(series: Series, day: Day, newId: () => string): Series {
  let { marks } = series;
  const rows = series.rows.flatMap((row) => {
    if (!isPart(row)) return row;
    const { recurrence: rule, exceptDays } = row;
    const before = countBefore(rule, dayOf(row.start), day);
    const first = ruleDayFrom(row, day);
    if (before === 0 || !first) return row;
    const id = newId();
    marks = marks.map((mark) =>
      mark.ownerId === row.id && mark.slot >= day ? { ...mark, ownerId: id } : mark,
    );
    return [
      {
        ...row,
        recurrence: { ...rule, until: addDays(day, -1), count: undefined },
        exceptDays: exceptDays?.filter((each) => each < day),
      },
      {
        ...row,
        ...timesOnSlot(row, first),
        id,
        seriesId: seriesIdOf(row),
        recurrence: { ...rule, count: rule.count && rule.count - before },
        exceptDays: exceptDays?.filter((each) => each >= day),
      },
    ];
  });
  return { rows, marks };
}

/** When a row's occurrence on `slot` starts, if it has one. */
function startOn(row: PlannerItem, slot: Day): string | undefined {
  if (!isDated(row) || !fallsOn(row, slot)) return undefined;
  return [timesOnSlot(row, slot).start, row.allDay, row.zone].join();
}

/** Replaces a series. A snooze lasts while its occurrence keeps its time and still alerts. */
export function saveSeries(
  records: Records,
  old: Series,
  { rows, marks }: Series<PlannerItem>,
  now: Moment,
): Records {
  const was = new Map(old.rows.map((row) => [row.id, row]));
  const ids = new Set(rows.map(({ id }) => id));
  const changed = rows.filter((row) => row !== was.get(row.id));
  const [oldMarks, newMarks] = [new Set(old.marks), new Set(marks)];
  const snoozes = records.snoozes
    .all()
    .filter((snooze) => snooze.source !== 'reminder')
    .filter(({ id }) => was.has(id));
  const lasting = snoozes.flatMap((snooze) => {
    const start = startOn(was.get(snooze.id)!, snooze.slot);
    const heir = rows.find(
      (row) => (row.id === snooze.id || !was.has(row.id)) && startOn(row, snooze.slot) === start,
    );
    return start && heir?.alerts?.length ? { ...snooze, id: heir.id } : [];
  });
  const { plannerItems, occurrenceMarks } = records;
  const [first] = old.rows;
  const added = [...ids].filter((id) => !was.has(id));
  return deleteRecords(
    {
      ...(first
        ? inheritAttachments(records, { kind: 'plannerItems', id: first.id }, added)
        : records),
      plannerItems: plannerItems.put(
        changed.map((row) => ({ ...row, updatedAt: timestampOf(now) })),
      ),
      occurrenceMarks: occurrenceMarks
        .removeRows(old.marks.filter((mark) => !newMarks.has(mark)))
        .put(marks.filter((mark) => !oldMarks.has(mark) && ids.has(mark.ownerId))),
      snoozes: records.snoozes.remove(snoozes.map(occurrenceKey)).put(lasting),
    },
    'plannerItems',
    [...was.keys()].filter((id) => !ids.has(id)),
  );
}
