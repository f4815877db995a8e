import type { AgendaSource, AlertTime } from '@/rules/agenda/entry';
import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import type { Day } from '@/rules/time/days';
import { clockOf, hasClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';

export const OCCURRENCES_AHEAD = 30;
/** A record may never want an alert again, so the search gives up after this many occurrences. */
export const MOST_SEARCHED = 1000;

export interface Upcoming {
  times: AlertTime[];
  /** No time before this one is missing. */
  firstLeftOut: number;
}

export function soonestFirst(a: { fireAt: number }, b: { fireAt: number }): number {
  return a.fireAt - b.fireAt;
}

/** For each record, the alerts of its next `count` occurrences at each of its times of day. */
export function upcomingTimes(
  source: AgendaSource,
  records: Records,
  now: Moment,
  count: number,
  until: Day,
  limit = count + 1,
): Upcoming[] {
  const upcoming: Upcoming[] = [];
  for (const all of source.alertTimes(records, now, limit, until)) {
    const times = all.filter(({ fireAt }) => fireAt > now.instant);
    const slots = new Set(times.map(({ occurrence }) => occurrence.slot));
    if (slots.size <= count) {
      upcoming.push({ times, firstLeftOut: Infinity });
      continue;
    }
    const byClock = groupBy(slots, (slot) => hasClock(slot) && clockOf(slot));
    const extra = new Set([...byClock.values()].flatMap((at) => at.slice(count)));
    // More times of day than the source allowed for may have used up the limit.
    if (extra.size === 0 && slots.size >= limit)
      return upcomingTimes(source, records, now, count, until, limit * 3);
    const leftOut = times.filter(({ occurrence }) => extra.has(occurrence.slot));
    upcoming.push({
      times: times.filter(({ occurrence }) => !extra.has(occurrence.slot)),
      firstLeftOut: Math.min(...leftOut.map(({ fireAt }) => fireAt)),
    });
  }
  return upcoming;
}
