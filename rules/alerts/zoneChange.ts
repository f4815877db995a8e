import { DAY_MS } from '@/constants/durations';
import { SOURCES } from '@/rules/agenda/agenda';
import type { AlertTime } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import type { DeviceState } from '@/rules/settings/schema';
import { addDays } from '@/rules/time/days';
import { dayOf, hasClock } from '@/rules/time/localTime';
import { type Moment, momentAt, timestampOf } from '@/rules/time/moment';
import { toLocalTime } from '@/rules/time/zones';
import { type HeldAlert, isWarning, occurrencesOf, WARNING_ID } from './alert';
import { OCCURRENCES_AHEAD, soonestFirst, upcomingTimes } from './times';

/** No two zones are as far apart as this. */
const JUMP_DAYS = 2;

type ZoneChange = NonNullable<DeviceState['zoneChange']>;
type JumpedAlert = ZoneChange['alerts'][number];
type ClockAlert = Omit<JumpedAlert, 'fate'>;

/** Names an alert alike in every zone. A reminder's follow-ups count as its own time. */
function byTheClock({ occurrence, fireAt }: AlertTime, zone: string): ClockAlert {
  const { slot } = occurrence;
  return { occurrence, time: hasClock(slot) ? slot : toLocalTime(fireAt, zone) };
}

function keyOf({ occurrence, time }: ClockAlert): string {
  return `${occurrenceKey(occurrence)}|${time}`;
}

/** A change counts for two days. One dated in the future was noted by a wrong clock. */
export function recentZoneChange({ zoneChange }: DeviceState, now: Moment): ZoneChange | undefined {
  const age = zoneChange ? now.instant - Date.parse(zoneChange.at) : -1;
  return age >= 0 && age < JUMP_DAYS * DAY_MS ? zoneChange : undefined;
}

/** Leaves out what already rang before a flight west. */
export function withoutRung(times: AlertTime[], device: DeviceState, now: Moment): AlertTime[] {
  const change = recentZoneChange(device, now);
  if (!change) return times;
  const rung = new Set(change.alerts.filter(({ fate }) => fate === 'rung').map(keyOf));
  return times.filter((time) => !rung.has(keyOf(byTheClock(time, now.zone))));
}

function nextTimes(records: Records, now: Moment): AlertTime[] {
  const until = addDays(now.calendarDay, JUMP_DAYS);
  return Object.values(SOURCES)
    .flatMap((source) => upcomingTimes(source, records, now, OCCURRENCES_AHEAD, until))
    .flatMap(({ times }) => times);
}

/** The last alert of each occurrence. */
function lastTimes(times: AlertTime[]): Map<string, AlertTime> {
  return new Map(
    [...times].sort(soonestFirst).map((time) => [occurrenceKey(time.occurrence), time]),
  );
}

/** What the old zone's clock had reached and the new one's has not. In doubt, it has not rung. */
function alreadyRung(records: Records, old: Moment, now: Moment, held: HeldAlert[]): ClockAlert[] {
  const pending = held.flatMap(({ occurrence, fireAt }) =>
    occurrence ? occurrencesOf(occurrence).map((each) => ({ occurrence: each, fireAt })) : [],
  );
  const late = pending.filter(({ fireAt }) => fireAt <= now.instant);
  const neverRang = new Set(late.map((time) => keyOf(byTheClock(time, old.zone))));
  const ranOut =
    held.some(isWarning) &&
    !held.some(({ id, fireAt }) => id === WARNING_ID && fireAt > now.instant);
  const wasArmed = ({ occurrence: { id } }: AlertTime): boolean =>
    !ranOut ||
    pending.some(({ occurrence, fireAt }) => occurrence.id === id && fireAt > now.instant);
  // An item pinned to a zone keeps its instants.
  const before = lastTimes([...nextTimes(records, old), ...pending]);
  const times = nextTimes(records, now);
  const after = lastTimes(times);
  const hasMoved = (key: string): boolean => before.get(key)?.fireAt !== after.get(key)?.fireAt;
  return times
    .filter((time) => hasMoved(occurrenceKey(time.occurrence)) && wasArmed(time))
    .map((time) => byTheClock(time, now.zone))
    .filter((alert) => alert.time <= old.local && !neverRang.has(keyOf(alert)));
}

/** The occurrences that were still to ring in the old zone, and never will in the new one. */
function passedOver(records: Records, old: Moment, now: Moment): ClockAlert[] {
  const stillToRing = lastTimes(nextTimes(records, now));
  return [...lastTimes(nextTimes(records, old))]
    .filter(([key]) => !stillToRing.has(key))
    .map(([, time]) => byTheClock(time, old.zone))
    .filter(({ time }) => time > old.local && time <= now.local);
}

/**
 * What leaving `oldZone` does to the alerts, given those that the phone still holds, or null if it
 * may not alert. It names single alerts, so whatever is added or moved afterwards rings as usual.
 */
export function noteZoneChange(
  records: Records,
  oldZone: string,
  now: Moment,
  held: HeldAlert[] | null,
): ZoneChange | undefined {
  const old = momentAt(now.instant, oldZone, now.dayEnd);
  const rung = held ? alreadyRung(records, old, now, held) : [];
  const earlier = recentZoneChange(records.device, now)?.alerts ?? [];
  const alerts: JumpedAlert[] = [
    ...rung.map((alert) => ({ ...alert, fate: 'rung' as const })),
    ...passedOver(records, old, now).map((alert) => ({ ...alert, fate: 'passed' as const })),
    // Last, since an earlier leg of the journey knows better what became of an alert.
    ...earlier.filter(({ time }) => dayOf(time) >= addDays(now.calendarDay, -JUMP_DAYS)),
  ];
  const distinct = [...new Map(alerts.map((alert) => [keyOf(alert), alert])).values()]
    // One that was passed over and lies ahead again rings as usual.
    .filter(({ fate, time }) => fate === 'rung' || time <= now.local);
  return distinct.length > 0 ? { at: timestampOf(now), alerts: distinct } : undefined;
}

export function withPassedOverTold(change: ZoneChange): ZoneChange {
  const alerts = change.alerts.map((alert) =>
    alert.fate === 'passed' ? { ...alert, fate: 'told' as const } : alert,
  );
  return { ...change, alerts };
}
