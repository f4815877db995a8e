import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import {
  type AgendaEntry,
  type AgendaSource,
  type AlertTime,
  MORNING_ALERT,
} from '@/rules/agenda/entry';
import { setMark } from '@/rules/agenda/marks';
import type { DayOccurrence } from '@/rules/agenda/schema';
import { MOST_SEARCHED } from '@/rules/alerts/times';
import { describeWhen } from '@/rules/alerts/wording';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { isRoutineRule } from '@/rules/recurrence/compare';
import { lastDayNumberOf, previousOccurrences } from '@/rules/recurrence/expand';
import {
  addDays,
  type Day,
  daysBetween,
  eachDay,
  earlier,
  LAST_DAY,
  later,
  toDayNumber,
} from '@/rules/time/days';
import { atClock, clockOf, dayOf } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { isAway, isEverAway } from './away';
import { settleNextTask } from './nextTask';
import {
  type DatedItem,
  fallsOn,
  isDated,
  itemEntry,
  itemMark,
  itemSlots,
  lastDayOf,
  markFields,
  ZONE_SLACK_DAYS,
  zoneOf,
} from './occurrences';
import { MAX_ALERT_LEAD_MINUTES, type PlannerItem } from './schema';
import { isPart } from './series';

/** A daily repeat that lasts for centuries shows only its latest occurrences. */
const MOST_AT_ONCE = 31;

function alertInstant(item: DatedItem, slot: Day, lead: number, phoneZone: string): number {
  // Whole days go back on the calendar, so "a day before" keeps its hour when the clocks change.
  const day = addDays(slot, -Math.floor(lead / DAY_MINUTES));
  const time = atClock(day, item.allDay ? MORNING_ALERT : clockOf(item.start));
  return toInstant(time, zoneOf(item, phoneZone)) - (lead % DAY_MINUTES) * MINUTE_MS;
}

function alertTimesOf(
  records: Records,
  item: DatedItem,
  [from, to]: [Day, Day],
  now: Moment,
  limit: number,
  searched = 0,
): AlertTime[] {
  const slots = itemSlots(item, from, to, limit);
  const upcoming: AlertTime[][] = slots
    .filter((slot) => !itemMark(records, item, slot) && !isAway(records, item, slot, now.zone))
    .map((slot) =>
      (item.alerts ?? []).map((lead) => ({
        occurrence: { source: 'item' as const, id: item.id, slot },
        fireAt: alertInstant(item, slot, lead, now.zone),
      })),
    )
    .filter((times) => times.some(({ fireAt }) => fireAt > now.instant));
  if (slots.length < limit || upcoming.length === limit || searched > MOST_SEARCHED)
    return upcoming.flat();
  const rest: [Day, Day] = [addDays(slots.at(-1)!, 1), to];
  return upcoming
    .flat()
    .concat(alertTimesOf(records, item, rest, now, limit - upcoming.length, searched + limit));
}

interface Extent {
  item: DatedItem;
  nights: number;
  /** The day number by which it is over. Most series of an imported calendar ended long ago. */
  lastDay: number;
}

const extentsOf = memoize((items: readonly PlannerItem[]) =>
  items.filter(isDated).map((item): Extent => {
    const first = dayOf(item.start);
    const nights =
      item.end && !item.end.startsWith(first) ? daysBetween(first, dayOf(item.end)) : 0;
    const lastStart = item.recurrence
      ? lastDayNumberOf(item.recurrence, first)
      : toDayNumber(first);
    return { item, nights, lastDay: lastStart + nights };
  }),
);

function extentsLasting({ plannerItems }: Records, from: Day, to: Day): Extent[] {
  const dayNumber = toDayNumber(from);
  return ([] as Extent[])
    .concat(...plannerItems.batchesBetween(from, to).map(extentsOf))
    .filter(({ lastDay }) => lastDay >= dayNumber);
}

/** The items that can fall within an inclusive range, unless they are over before it. */
export function itemsLasting(records: Records, from: Day, to: Day): DatedItem[] {
  return extentsLasting(records, from, to).map(({ item }) => item);
}

/** The first day on which an occurrence can have begun that still lasts on `day`. */
function earliestLasting(item: DatedItem, length: number, day: Day): Day {
  if (length === 0) return day;
  const { start, recurrence } = item;
  const earliest = addDays(day, -length);
  if (!recurrence || length <= MOST_AT_ONCE) return earliest;
  return later(
    earliest,
    previousOccurrences(recurrence, dayOf(start), day, MOST_AT_ONCE).at(-1) ?? day,
  );
}

export const itemSource: AgendaSource<DayOccurrence> = {
  entriesBetween(records, from, to, { zone }, outline) {
    const [first, last] = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
    const entries: AgendaEntry[] = [];
    for (const { item, nights } of extentsLasting(records, first, last)) {
      const isLocal = zoneOf(item, zone) === zone;
      const earliest = earliestLasting(item, nights, isLocal ? from : first);
      const slots = itemSlots(item, earliest, isLocal ? to : last);
      if (slots.length === 0) continue;
      // Such a repeat has one entry on each day of its rule, and no other.
      if (outline && item.recurrence && isLocal && nights === 0 && !isEverAway(records, item)) {
        outline(slots, isRoutineRule(item.recurrence) ? undefined : item);
        continue;
      }
      for (const slot of slots) {
        const entry = itemEntry(records, item, slot, zone);
        if (entry.state === 'open' && isAway(records, item, slot, zone)) continue;
        const lastDay = lastDayOf(entry);
        if (lastDay !== entry.day) {
          for (const day of eachDay(later(entry.day, from), earlier(lastDay, to)))
            entries.push({ ...entry, day });
        } else if (lastDay >= from && lastDay <= to) entries.push(entry);
      }
    }
    return entries;
  },

  setState(records, occurrence, state, context) {
    const { now } = context;
    const item = records.plannerItems.get(occurrence.id);
    if (item && isPart(item))
      return fallsOn(item, occurrence.slot) ? setMark(records, occurrence, state, now) : records;
    if (!item || (itemMark(records, item, occurrence.slot)?.state ?? 'open') === state)
      return records;
    const mark = state === 'open' ? undefined : { state, at: now.local };
    // A next task is taken back unless it was edited, and a tick that came and went is no edit.
    const updatedAt = item.repeatAfter ? item.updatedAt : timestampOf(now);
    const ticked = { ...item, ...markFields(mark), updatedAt };
    const plannerItems = records.plannerItems.put([ticked]);
    return settleNextTask({ ...records, plannerItems }, item.id, context);
  },

  alertTimes(records, now, limit, until) {
    const from = addDays(now.today, -ZONE_SLACK_DAYS);
    const to = addDays(until, MAX_ALERT_LEAD_MINUTES / DAY_MINUTES + ZONE_SLACK_DAYS);
    return itemsLasting(records, from, earlier(to, LAST_DAY))
      .filter((item) => item.alerts?.length)
      .map((item) => alertTimesOf(records, item, [from, to], now, limit));
  },

  alertText(records, { id, slot }, wording) {
    const item = records.plannerItems.get(id);
    if (!item || !isDated(item) || !fallsOn(item, slot)) return null;
    const { state, day, start, allDay } = itemEntry(records, item, slot, wording.at.zone);
    if (state !== 'open' || isAway(records, item, slot, wording.at.zone)) return null;
    const when = allDay ? day : start;
    const body = joinDetails(describeWhen(when, wording), item.place);
    return { title: item.title, body, when, sound: item.sound, snoozeMinutes: item.snoozeMinutes };
  },
};
