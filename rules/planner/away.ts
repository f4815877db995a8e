import type { EntryKind } from '@/rules/agenda/entry';
import { groupBy } from '@/rules/groupBy';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { type Day, type Period, toDayNumber } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { type DatedItem, isDated, itemSlots, lastDayOf, timesOnPhone } from './occurrences';
import type { Paused, PlannerItem } from './schema';
import { isPart, seriesIdOf } from './series';

// A pause is read from its event and stored nowhere else, so it follows every move, delete and Undo.

/** Day numbers, both included. */
interface Run {
  first: number;
  last: number;
}

const pausesIn = memoize((items: readonly PlannerItem[]) =>
  items
    .filter((item) => item.pauses && !item.recurrence)
    .filter(isDated)
    .flatMap((event) => event.pauses!.map(({ source, id }) => ({ key: `${source}|${id}`, event }))),
);

const pausesByKey = memoize((items: Records['plannerItems']) =>
  groupBy(items.batchesOutsideMonths().flatMap(pausesIn), ({ key }) => key),
);

function eventsPausing(records: Records, { source, id }: Paused): DatedItem[] {
  const pauses = pausesByKey(records.plannerItems);
  return (pauses.size > 0 && pauses.get(`${source}|${id}`)?.map(({ event }) => event)) || [];
}

export function daysAway(records: Records, habitId: string): Run[] {
  return eventsPausing(records, { source: 'habit', id: habitId }).map((event) => ({
    first: toDayNumber(dayOf(event.start)),
    last: toDayNumber(lastDayOf(event)),
  }));
}

/** Cuts a habit's days away out of its runs of days. */
export function withoutDaysAway<Days extends Run>(
  records: Records,
  habitId: string,
  runs: Days[],
): Days[] {
  return daysAway(records, habitId).reduce(
    (left, away) =>
      left
        .flatMap((run) => [
          { ...run, last: Math.min(run.last, away.first - 1) },
          { ...run, first: Math.max(run.first, away.last + 1) },
        ])
        .filter(({ first, last }) => first <= last),
    runs,
  );
}

/** Asked of every repeat in a month, and most people are never away. */
function eventsPausingItem(records: Records, item: PlannerItem): DatedItem[] {
  if (pausesByKey(records.plannerItems).size === 0) return [];
  return eventsPausing(records, { source: 'item', id: seriesIdOf(item) });
}

export function isEverAway(records: Records, item: PlannerItem): boolean {
  return eventsPausingItem(records, item).length > 0;
}

/** Whether an occurrence falls in time away. One that was moved there by itself is meant to. */
export function isAway(records: Records, item: DatedItem, slot: Day, zone: string): boolean {
  if (!item.recurrence && item.seriesSlot !== slot) return false;
  return eventsPausingItem(records, item).some((event) => {
    const away = timesOnPhone(event, dayOf(event.start), zone);
    if (item.allDay) return slot >= dayOf(away.start) && slot <= lastDayOf(away);
    const { start } = timesOnPhone(item, slot, zone);
    return start >= away.start && start <= (away.end ?? away.start);
  });
}

/** What an event over these days could pause. Reminders are never among them. */
export function pausable(
  { habits, plannerItems }: Records,
  { from, to }: Period,
): { paused: Paused; title: string; kind: EntryKind }[] {
  const parts = plannerItems
    .batchesBetween(from, to)
    .flatMap((batch) => batch.filter(isPart))
    .filter((part) => itemSlots({ ...part, exceptDays: undefined }, from, to, 1).length > 0);
  return [
    ...habits
      .filter(({ archived }) => !archived)
      .map(
        ({ id, name }) =>
          ({ paused: { source: 'habit', id }, title: name, kind: 'habit' }) as const,
      ),
    ...[...new Map(parts.map((part) => [seriesIdOf(part), part]))].map(
      ([id, { title, type }]) => ({ paused: { source: 'item', id }, title, kind: type }) as const,
    ),
  ];
}
