import type { AgendaEntry } from '@/rules/agenda/entry';
import { markOf } from '@/rules/agenda/marks';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { occurrencesBetween } from '@/rules/recurrence/expand';
import { addDays, type Day, daysBetween } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  type LocalTime,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { convertZone } from '@/rules/time/zones';
import type { PlannerItem } from './schema';

/** Two zones' calendars differ by at most this many days. */
export const ZONE_SLACK_DAYS = 2;

export type DatedItem = PlannerItem & { start: LocalTime };

type Times = Pick<AgendaEntry, 'start' | 'end'>;

type Mark = Pick<OccurrenceMark, 'state'> & { at?: LocalTime };

export function isDated(item: PlannerItem): item is DatedItem {
  return item.start !== null;
}

/** The zone that an item's times are written in. All-day items are never pinned. */
export function zoneOf(item: PlannerItem, phoneZone: string): string {
  return item.allDay ? phoneZone : (item.zone ?? phoneZone);
}

/** The days, in the item's own zone, on which it starts within an inclusive range. */
export function itemSlots(item: DatedItem, from: Day, to: Day, limit = Infinity): Day[] {
  const { recurrence, exceptDays } = item;
  const start = dayOf(item.start);
  if (!recurrence) return start >= from && start <= to ? [start] : [];
  if (!exceptDays) return occurrencesBetween(recurrence, start, from, to, limit);
  const excepted = new Set(exceptDays.filter((day) => day >= from));
  return occurrencesBetween(recurrence, start, from, to, limit + excepted.size)
    .filter((day) => !excepted.has(day))
    .slice(0, limit);
}

export function fallsOn(item: DatedItem, slot: Day): boolean {
  return itemSlots(item, slot, slot).length > 0;
}

/** One occurrence's start and end, in the item's own zone. */
export function timesOnSlot(item: DatedItem, slot: Day): Times {
  const start = atClock(slot, clockOf(item.start));
  if (!item.end) return { start, end: null };
  const first = dayOf(item.start);
  const last = dayOf(item.end);
  const endDay = first === last ? slot : addDays(slot, daysBetween(first, last));
  return { start, end: atClock(endDay, clockOf(item.end)) };
}

export function timesOnPhone(
  item: DatedItem,
  slot: Day,
  phoneZone: string,
): Times & Pick<AgendaEntry, 'pinned'> {
  const zone = zoneOf(item, phoneZone);
  const own = timesOnSlot(item, slot);
  if (zone === phoneZone) return own;
  const start = convertZone(own.start, zone, phoneZone);
  const pinned = start === own.start ? undefined : { zone, start: own.start };
  if (!own.end) return { start, end: null, pinned };
  const end = convertZone(own.end, zone, phoneZone);
  // When the clocks change in between, the end can read earlier than the start.
  return {
    start,
    end: end > start ? end : addMinutes(start, minutesBetween(own.start, own.end)),
    pinned,
  };
}

export function itemMark(records: Records, item: PlannerItem, slot: Day): Mark | undefined {
  if (item.recurrence) return markOf(records, item.id, slot);
  if (!item.done && !item.skipped) return undefined;
  return { state: item.done ? 'done' : 'skipped', at: item.doneAt };
}

/** A tick or a skip, as a row that does not repeat holds it. */
export function markFields(mark?: Mark): Pick<PlannerItem, 'done' | 'skipped' | 'doneAt'> {
  const { state, at } = mark ?? {};
  return { done: state === 'done', skipped: state === 'skipped' || undefined, doneAt: at };
}

/** An occurrence's entry on its first day. */
export function itemEntry(
  records: Records,
  item: DatedItem,
  slot: Day,
  phoneZone: string,
): AgendaEntry {
  const { start, end, pinned } = timesOnPhone(item, slot, phoneZone);
  const mark = itemMark(records, item, slot);
  return {
    occurrence: { source: 'item', id: item.id, slot },
    kind: item.type,
    title: item.title,
    day: dayOf(start),
    start,
    end,
    allDay: item.allDay,
    repeats: item.recurrence !== null || item.seriesSlot !== undefined,
    state: mark?.state ?? 'open',
    recordedAt: mark?.at,
    pinned,
    color: item.color,
    item,
  };
}

/** Something that ends at midnight does not show on the day that begins then. */
export function lastDayOf({ start, end }: Times): Day {
  if (!end || end <= start) return dayOf(start);
  return clockOf(end) === START_OF_DAY ? addDays(dayOf(end), -1) : dayOf(end);
}
