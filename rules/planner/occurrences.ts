import type { AgendaEntry } from '@/rules/agenda/entry';
import { markOf } from '@/rules/agenda/marks';
import type { Records } from '@/rules/records/records';
import { occurrencesBetween } from '@/rules/recurrence/expand';
import type { Day } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  type LocalTime,
  minutesBetween,
} from '@/rules/time/localTime';
import { convertZone } from '@/rules/time/zones';
import type { PlannerItem } from './schema';

export type DatedItem = PlannerItem & { start: LocalTime };

export function isDated(item: PlannerItem): item is DatedItem {
  return item.start !== null;
}

/** The zone that an item's times are written in. All-day items are never pinned. */
export function zoneOf(item: PlannerItem, phoneZone: string): string {
  return item.allDay ? phoneZone : (item.zone ?? phoneZone);
}

/** The days, in the item's own zone, on which it starts within an inclusive range. */
export function itemSlots(item: DatedItem, from: Day, to: Day, limit = Infinity): Day[] {
  const { recurrence, exceptDays = [] } = item;
  const start = dayOf(item.start);
  if (!recurrence) return start >= from && start <= to ? [start] : [];
  const excepted = new Set(exceptDays.filter((day) => day >= from));
  return occurrencesBetween(recurrence, start, from, to, limit + excepted.size)
    .filter((day) => !excepted.has(day))
    .slice(0, limit);
}

/** One occurrence's start and end, in the item's own zone. */
export function timesOnSlot(
  item: DatedItem,
  slot: Day,
): { start: LocalTime; end: LocalTime | null } {
  const start = atClock(slot, clockOf(item.start));
  if (start === item.start || !item.end) return { start, end: item.end };
  return { start, end: addMinutes(start, minutesBetween(item.start, item.end)) };
}

/** An occurrence's entry on its first day. */
export function itemEntry(
  records: Records,
  item: DatedItem,
  slot: Day,
  phoneZone: string,
): AgendaEntry {
  const zone = zoneOf(item, phoneZone);
  const own = timesOnSlot(item, slot);
  const start = convertZone(own.start, zone, phoneZone);
  const mark = item.recurrence
    ? markOf(records, item.id, slot)
    : item.done
      ? { state: 'done' as const, at: item.doneAt }
      : undefined;
  return {
    occurrence: { source: 'item', id: item.id, slot },
    kind: item.type,
    title: item.title,
    day: dayOf(start),
    start,
    end: own.end && convertZone(own.end, zone, phoneZone),
    allDay: item.allDay,
    repeats: item.recurrence !== null,
    state: mark?.state ?? 'open',
    recordedAt: mark?.at,
  };
}

/** Something that ends at midnight does not show on the day that begins then. */
export function lastDayOf({ start, end }: Pick<AgendaEntry, 'start' | 'end'>): Day {
  return dayOf(end && end > start ? addMinutes(end, -1) : start);
}
