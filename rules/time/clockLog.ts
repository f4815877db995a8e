import * as v from 'valibot';
import { DAY_MINUTES, DAY_MS } from '@/constants/durations';
import { addMinutes, type LocalTime } from './localTime';
import { type Moment, momentAt } from './moment';

/** A clock that moves by less is treated as travel is. */
const SLACK_MS = DAY_MS;
const GAPS_KEPT_MS = 30 * DAY_MS;

/** What the phone's clock has read while the app was in use, in milliseconds since 1970. */
export const clockLogSchema = v.object({
  latest: v.number(),
  /** Recent stretches of over a day without use. Each was an absence, or the clock jumping ahead. */
  gaps: v.array(v.object({ from: v.number(), to: v.number() })),
});

export type ClockLog = v.InferOutput<typeof clockLogSchema>;

export function hasGoneBack(log: ClockLog | undefined, now: Moment): log is ClockLog {
  return log !== undefined && log.latest - now.instant > SLACK_MS;
}

/** Whether the clock went back into a stretch that it had just skipped, and so was put right. */
export function wasAhead({ latest, gaps }: ClockLog, { instant }: Moment): boolean {
  return gaps.some(({ from, to }) => instant < to && latest - instant <= to - from);
}

/** When a change to a schedule takes effect. A clock that is behind must not reach into the past. */
export function trustedNow(log: ClockLog | undefined, now: Moment): Moment {
  return hasGoneBack(log, now) ? momentAt(log.latest, now.zone, now.dayEnd) : now;
}

/** The log once the clock's present reading is believed. */
export function logClock(log: ClockLog | undefined, { instant }: Moment): ClockLog {
  const gaps = (log?.gaps ?? []).filter(({ to }) => to <= instant && instant - to < GAPS_KEPT_MS);
  if (log && instant - log.latest > SLACK_MS) gaps.push({ from: log.latest, to: instant });
  return { latest: instant, gaps };
}

/** Whatever is dated up to here may have been done before a flight west. */
export function latestByTravel(now: Moment): LocalTime {
  return addMinutes(now.local, DAY_MINUTES);
}
