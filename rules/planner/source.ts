import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import { type AgendaSource, type AlertTime, MORNING_ALERT } from '@/rules/agenda/entry';
import { markOf, setMark } from '@/rules/agenda/marks';
import { SHORT_ITEM_DAYS, STANDING_PART } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import {
  addDays,
  type Day,
  daysBetween,
  eachDay,
  eachMonth,
  earlier,
  LAST_DAY,
  later,
  monthOf,
} from '@/rules/time/days';
import { atClock, clockOf } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { formatNearDay } from '@/rules/time/wording';
import { toInstant } from '@/rules/time/zones';
import {
  type DatedItem,
  fallsOn,
  isDated,
  itemEntry,
  itemSlots,
  lastDayOf,
  ZONE_SLACK_DAYS,
  zoneOf,
} from './occurrences';
import { isSeries } from './series';

function alertInstant(item: DatedItem, slot: Day, lead: number, phoneZone: string): number {
  // Whole days go back on the calendar, so "a day before" keeps its hour when the clocks change.
  const day = addDays(slot, -Math.floor(lead / DAY_MINUTES));
  const time = atClock(day, item.allDay ? MORNING_ALERT : clockOf(item.start));
  return toInstant(time, zoneOf(item, phoneZone)) - (lead % DAY_MINUTES) * MINUTE_MS;
}

function alertTimesOf(
  records: Records,
  item: DatedItem,
  from: Day,
  now: Moment,
  limit: number,
): AlertTime[] {
  const slots = itemSlots(item, from, LAST_DAY, limit);
  const upcoming: AlertTime[][] = slots
    .filter((slot) => (item.recurrence ? !markOf(records, item.id, slot) : !item.done))
    .map((slot) =>
      (item.alerts ?? []).map((lead) => ({
        occurrence: { source: 'item' as const, id: item.id, slot },
        fireAt: alertInstant(item, slot, lead, now.zone),
      })),
    )
    .filter((times) => times.some(({ fireAt }) => fireAt > now.instant));
  if (slots.length < limit || upcoming.length === limit) return upcoming.flat();
  return upcoming
    .flat()
    .concat(alertTimesOf(records, item, addDays(slots.at(-1)!, 1), now, limit - upcoming.length));
}

export const itemSource: AgendaSource = {
  entriesBetween(records, from, to, { zone }) {
    const [earliest, latest] = [
      addDays(from, -SHORT_ITEM_DAYS - ZONE_SLACK_DAYS),
      addDays(to, ZONE_SLACK_DAYS),
    ];
    const reach = addDays(from, -ZONE_SLACK_DAYS);
    return [STANDING_PART, ...eachMonth(earliest, latest)]
      .flatMap((part) => records.plannerItems.part(part))
      .filter(isDated)
      .filter((item) => item.recurrence !== null || (item.end ?? item.start) >= reach)
      .flatMap((item) => {
        const firstSlot = item.end ? addDays(reach, -daysBetween(item.start, item.end)) : reach;
        return itemSlots(item, firstSlot, latest).map((slot) =>
          itemEntry(records, item, slot, zone),
        );
      })
      .flatMap((entry) =>
        eachDay(later(entry.day, from), earlier(lastDayOf(entry), to)).map((day) => ({
          ...entry,
          day,
        })),
      );
  },

  setState(records, occurrence, state, { now }) {
    const item = records.plannerItems.get(occurrence.id);
    if (item && isSeries(item))
      return fallsOn(item, occurrence.slot) ? setMark(records, occurrence, state, now) : records;
    const done = state === 'done';
    if (!item || item.done === done) return records;
    const ticked = {
      ...item,
      done,
      doneAt: done ? now.local : undefined,
      updatedAt: timestampOf(now),
    };
    return { ...records, plannerItems: records.plannerItems.put([ticked]) };
  },

  alertTimes(records, now, limit) {
    const from = addDays(now.today, -ZONE_SLACK_DAYS);
    return [...records.plannerItems.parts]
      .flatMap(([part, items]) => (part === STANDING_PART || part >= monthOf(from) ? items : []))
      .filter(isDated)
      .filter((item) => item.alerts?.length)
      .map((item) => alertTimesOf(records, item, from, now, limit));
  },

  alertText(records, { id, slot }, { at, clock }) {
    const item = records.plannerItems.get(id);
    if (!item || !isDated(item) || !fallsOn(item, slot)) return null;
    const { state, day, start, allDay } = itemEntry(records, item, slot, at.zone);
    if (state !== 'open') return null;
    const body = formatNearDay(day, at.today) + (allDay ? '' : ` at ${clock(clockOf(start))}`);
    return { title: item.title, body, sound: item.sound, snoozeMinutes: item.snoozeMinutes };
  },
};
