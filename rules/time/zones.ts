import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { fromMinuteNumber, type LocalTime, toMinuteNumber } from './localTime';

// iOS knows some zones under only one of their two names.
const ZONE_SYNONYMS = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['UTC', 'Etc/UTC', 'GMT'],
];

// No zone changes its clocks twice within this span.
const STEADY_MS = 6 * DAY_MS;

interface ZoneClock {
  formatter: Intl.DateTimeFormat | null;
  /** Offsets at multiples of `STEADY_MS`; asking Intl is slow on a phone. */
  offsets: Map<number, number>;
  changes: Map<number, number>;
}

const zoneClocks = new Map<string, ZoneClock>();

function createFormatter(zone: string): Intl.DateTimeFormat | null {
  for (const timeZone of ZONE_SYNONYMS.find((names) => names.includes(zone)) ?? [zone]) {
    try {
      return new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      });
    } catch {
      // Try the zone's other name.
    }
  }
  return null;
}

function zoneClock(zone: string): ZoneClock {
  let clock = zoneClocks.get(zone);
  if (!clock) {
    clock = { formatter: createFormatter(zone), offsets: new Map(), changes: new Map() };
    zoneClocks.set(zone, clock);
  }
  return clock;
}

export function isKnownZone(zone: string): boolean {
  return zoneClock(zone).formatter !== null;
}

function measureOffset({ formatter }: ZoneClock, instant: number): number {
  // A phone's own zone may have a name that its Intl rejects; Date still knows its offset.
  if (!formatter) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    formatter.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function steadyOffset(clock: ZoneClock, step: number): number {
  let offset = clock.offsets.get(step);
  if (offset === undefined) {
    offset = measureOffset(clock, step * STEADY_MS);
    clock.offsets.set(step, offset);
  }
  return offset;
}

/** The instant at which the clocks change within a step, found once by halving. */
function changeWithin(clock: ZoneClock, step: number): number {
  const known = clock.changes.get(step);
  if (known !== undefined) return known;
  let [before, after] = [step * STEADY_MS, (step + 1) * STEADY_MS];
  while (after - before > MINUTE_MS) {
    const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
    if (measureOffset(clock, middle) === steadyOffset(clock, step)) before = middle;
    else after = middle;
  }
  clock.changes.set(step, after);
  return after;
}

/** Milliseconds by which a zone's clocks are ahead of UTC at an instant. */
export function offsetAt(instant: number, zone: string): number {
  const clock = zoneClock(zone);
  const step = Math.floor(instant / STEADY_MS);
  const offset = steadyOffset(clock, step);
  const next = steadyOffset(clock, step + 1);
  return offset === next || instant < changeWithin(clock, step) ? offset : next;
}

export function toLocalTime(instant: number, zone: string): LocalTime {
  return fromMinuteNumber(Math.floor((instant + offsetAt(instant, zone)) / MINUTE_MS));
}

/** A time that happens twice gives the first; one that the clocks skip moves on with them. */
export function toInstant(time: LocalTime, zone: string): number {
  const shown = toMinuteNumber(time) * MINUTE_MS;
  const before = offsetAt(shown - DAY_MS, zone);
  if (offsetAt(shown - before, zone) === before) return shown - before;
  const after = offsetAt(shown + DAY_MS, zone);
  return shown - (offsetAt(shown - after, zone) === after ? after : before);
}

export function convertZone(time: LocalTime, from: string, to: string): LocalTime {
  return from === to ? time : toLocalTime(toInstant(time, from), to);
}
