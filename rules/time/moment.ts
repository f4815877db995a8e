import type { Day } from './days';
import { dayOf, type LocalTime } from './localTime';
import { toLocalTime } from './zones';

/** "Now", as the rules receive it. */
export interface Moment {
  instant: number;
  zone: string;
  local: LocalTime;
  today: Day;
}

export function momentAt(instant: number, zone: string): Moment {
  const local = toLocalTime(instant, zone);
  return { instant, zone, local, today: dayOf(local) };
}

/** The form in which records keep when they were created or changed. */
export function timestampOf(now: Moment): string {
  return new Date(now.instant).toISOString();
}

export function dayOfTimestamp(timestamp: string, zone: string): Day {
  return dayOf(toLocalTime(Date.parse(timestamp), zone));
}
