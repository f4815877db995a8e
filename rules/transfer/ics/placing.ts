import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import type { PlannerItem } from '@/rules/planner/schema';
import { yearOf } from '@/rules/time/days';
import { addMinutes, type LocalTime, minutesBetween } from '@/rules/time/localTime';
import { isKnownZone, toInstant, toLocalTime } from '@/rules/time/zones';
import { UTC } from './clocks';
import type { Timing } from './entry';
import type { Run } from './runs';
import { type Duration, minutesIn } from './values';
import type { FileZone } from './zoneDefinition';

type Times = Pick<PlannerItem, 'start' | 'end' | 'zone'>;
type Placing = Times & Pick<PlannerItem, 'allDay' | 'recurrence' | 'exceptDays'>;

/** A single time is pinned to its own zone, or to the phone's when it has none that people use. */
function pinned(time: LocalTime, length: Duration, own: FileZone, phoneZone: string): Times {
  const start = own.toInstant(time);
  const lastDay = length.days ? own.toInstant(addMinutes(time, length.days * DAY_MINUTES)) : start;
  const instants = [start, lastDay + length.minutes * MINUTE_MS];
  const preferred = (own !== UTC && own.nameFor(yearOf(time), yearOf(time))) || phoneZone;
  const shown = instants.map((instant) => toLocalTime(instant, preferred));
  // No clock time names the second pass of the hour that repeats in autumn.
  const fits =
    isKnownZone(preferred) && shown.every((each, i) => toInstant(each, preferred) === instants[i]);
  const [from, to] = fits ? shown : instants.map(UTC.toLocal);
  return { start: from!, end: to! > from! ? to! : null, zone: fits ? preferred : 'UTC' };
}

/** A night shift ends at 06:00 every time, even if the clocks changed during the first. */
function minutesOnClock({ start: { time, isDate, zone }, length }: Timing): number {
  const minutes = minutesIn(length);
  const days = Math.ceil(minutes / DAY_MINUTES);
  if (isDate) return days > 1 ? days * DAY_MINUTES - 1 : 0;
  if (!zone || length.days > 0 || minutes === 0) return minutes;
  const instant = zone.toInstant(time);
  return minutesBetween(zone.toLocal(instant), zone.toLocal(instant + minutes * MINUTE_MS));
}

/** When an item happens, for a run that has the zone and length of `timing`. */
export function placeRun(
  { start, recurrence, exceptDays }: Run,
  timing: Timing,
  phoneZone: string,
  repeatZone?: string,
): Placing {
  const { isDate, zone } = timing.start;
  const repeat = { allDay: isDate, recurrence, ...(exceptDays.length > 0 && { exceptDays }) };
  if (zone && !recurrence) return { ...repeat, ...pinned(start, timing.length, zone, phoneZone) };
  const minutes = minutesOnClock(timing);
  const end = minutes > 0 ? addMinutes(start, minutes) : null;
  return { ...repeat, start, end, ...(zone && { zone: repeatZone }) };
}
