import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS } from '@/constants/durations';
import type { Day } from '@/rules/time/days';
import {
  clockOf,
  dayOf,
  END_OF_DAY,
  fromMinuteNumber,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { toInstant, toLocalTime } from '@/rules/time/zones';

const ISO_TIME =
  /^([1-9]\d{3}-?(?:\d\d-?\d\d|\d{3}|W\d\d-?\d))(?:[T ]([\d:.,]+))? ?(Z|[+-](?:[01]\d|2[0-3])(?::?\d\d)?)?$/;

export interface IsoTime {
  instant: number;
  local: LocalTime;
  /** The day meant, when the time stands where only a day was wanted. */
  day: Day;
}

/** Reads any ISO 8601 date or time. One without an offset is a clock time in `zone`. */
export function readIsoTime(value: unknown, zone: string): IsoTime | null {
  const match = typeof value === 'string' && ISO_TIME.exec(value.toUpperCase());
  if (!match) return null;
  const [, date, time = '00', offset] = match;
  const shown = parseISO(`${date}T${time}Z`).getTime();
  const exact = offset && offset !== 'Z' ? parseISO(`${date}T${time}${offset}`).getTime() : shown;
  if (Number.isNaN(exact)) return null;
  const minute = Math.floor(shown / MINUTE_MS);
  const written = fromMinuteNumber(minute);
  if (!offset) {
    const instant = toInstant(written, zone) + shown - minute * MINUTE_MS;
    return { instant, local: written, day: dayOf(written) };
  }
  const local = toLocalTime(exact, zone);
  // Midnight UTC is a date with a time tacked on. Any other UTC time is a moment in the user's day.
  const asWritten = exact !== shown || [START_OF_DAY, END_OF_DAY].includes(clockOf(written));
  return { instant: exact, local, day: dayOf(asWritten ? written : local) };
}
