import { DAY_MS, MINUTE_MS } from '@/constants/durations';
import { SOURCES } from '@/rules/agenda/agenda';
import type { AlertText, AlertTime, AlertWording } from '@/rules/agenda/entry';
import { type Occurrence, occurrenceKey } from '@/rules/agenda/schema';
import { asksForAmount } from '@/rules/bills/payments';
import { groupBy } from '@/rules/groupBy';
import { allMedicines } from '@/rules/medicines/dose';
import { SNOOZE_CHOICES } from '@/rules/records/fields';
import type { Records } from '@/rules/records/records';
import { finish, oneAStep, type Steps } from '@/rules/steps';
import { addDays, compareText, type Day, LAST_DAY } from '@/rules/time/days';
import { atClock, END_OF_DAY, type LocalTime } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { type AlertSubject, type PlannedAlert, WARNING_ID } from './alert';
import { OCCURRENCES_AHEAD, soonestFirst, type Upcoming, upcomingTimes } from './times';
import { describeWhen, privateText, sharedText } from './wording';
import { recentZoneChange, withoutRung } from './zoneChange';

const SOON_MS = 2 * DAY_MS;
const FAVOURED_ONE_OFFS = 10;
/** Past this a repeat waits its turn, or a birthday 20 years off would oust next week's dentist. */
const FAVOURED_REPEAT_DAYS = 30;
const DAYS_LOOKED_AHEAD = [7, FAVOURED_REPEAT_DAYS + 1, 366];
/** A snooze that ends later than this was timed by a wrong clock. */
const LONGEST_SNOOZE_MS = 2 * Math.max(...SNOOZE_CHOICES) * MINUTE_MS;

export type Wording = Omit<AlertWording, 'at'>;

/** Null when the occurrence is done, paused or gone. */
export function alertTextOf(
  records: Records,
  occurrence: Occurrence,
  at: Moment,
  wording: Wording,
): AlertText | null {
  return SOURCES[occurrence.source].alertText(records, occurrence, { ...wording, at });
}

/** Whether Done needs an answer: how much was paid, how much came, or cancelled or kept. */
export function doneAsks(records: Records, occurrence: Occurrence): boolean {
  return ['refill', 'cancelBy'].includes(occurrence.source) || asksForAmount(records, occurrence);
}

function idOf({ occurrence, fireAt }: AlertTime): string {
  return `${occurrenceKey(occurrence)}|${fireAt}`;
}

/** Gives the same key to the times that share one place on the phone: doses that ring together. */
function placeKey(records: Records): (time: AlertTime) => string {
  const medicines = new Set(allMedicines(records).map(({ id }) => id));
  return (time) => {
    const { source, id, slot } = time.occurrence;
    return source === 'reminder' && medicines.has(id) ? `${slot}|${time.fireAt}` : idOf(time);
  };
}

/** One alert for those of a place's times that are still open. Its id changes with whom it names. */
function alertFor(
  records: Records,
  times: AlertTime[],
  zone: string,
  given: Wording,
): PlannedAlert | null {
  const { fireAt } = times[0]!;
  const wording = { ...given, at: momentAt(fireAt, zone) };
  const named: { occurrence: Occurrence; text: AlertText }[] = [];
  for (const { occurrence } of times) {
    if (named.some((other) => other.occurrence.id === occurrence.id)) continue;
    const text = SOURCES[occurrence.source].alertText(records, occurrence, wording);
    if (text) named.push({ occurrence, text });
  }
  named.sort(
    (a, b) =>
      compareText(a.text.title, b.text.title) || compareText(a.occurrence.id, b.occurrence.id),
  );
  const first = named[0];
  if (!first) return null;
  let { text } = first;
  let occurrence: AlertSubject = first.occurrence;
  let id = idOf({ occurrence, fireAt });
  if (named.length > 1) {
    const sharedWith = named.slice(1).map((other) => other.occurrence.id);
    text = sharedText(
      named.map((dose) => dose.text),
      occurrence,
      wording,
    );
    occurrence = { ...occurrence, sharedWith };
    id = [id, ...sharedWith].join('|');
  }
  if (doneAsks(records, occurrence)) occurrence = { ...occurrence, asks: true };
  if (records.settings.hideAlertTitles) text = privateText(text, occurrence, wording, named.length);
  const sound = first.text.sound ?? records.settings.defaultSound;
  return { id, title: text.title, body: text.body, fireAt, sound, occurrence };
}

/** Snoozing means "not before then", so a reminder's follow-ups wait until it has rung. */
function withSnoozes(records: Records, times: AlertTime[], now: Moment): AlertTime[] {
  if (records.snoozes.size === 0) return times;
  const snoozes = records.snoozes
    .all()
    .map(({ fireAt, ...occurrence }) => ({ occurrence, fireAt: Date.parse(fireAt) }))
    .filter(({ fireAt }) => fireAt <= now.instant + LONGEST_SNOOZE_MS);
  const quietUntil = new Map(
    snoozes
      .filter(({ occurrence }) => occurrence.source === 'reminder')
      .map(({ occurrence, fireAt }) => [occurrenceKey(occurrence), fireAt + MINUTE_MS]),
  );
  return snoozes.concat(
    times.filter(
      ({ occurrence, fireAt }) => fireAt > (quietUntil.get(occurrenceKey(occurrence)) ?? 0),
    ),
  );
}

/** Every wanted time up to the end of a day, within the limit for each record. */
function* wantedUntil(records: Records, now: Moment, until: Day): Steps<Upcoming> {
  const end = until === LAST_DAY ? Infinity : toInstant(atClock(until, END_OF_DAY), now.zone);
  const bySource = yield* oneAStep(Object.values(SOURCES), (source) =>
    upcomingTimes(source, records, now, OCCURRENCES_AHEAD, until),
  );
  const upcoming = bySource.flat();
  const times = upcoming.flatMap((record) => record.times);
  return {
    times: withSnoozes(records, withoutRung(times, records.device, now), now).filter(
      ({ fireAt }) => fireAt > now.instant && fireAt <= end,
    ),
    firstLeftOut: upcoming.reduce((first, record) => Math.min(first, record.firstLeftOut), end),
  };
}

/**
 * Those that get a place before the rest, in order: snoozes and the next 48 hours, the nearest
 * one-off reminders however far off, and repeating reminders. A time may come more than once.
 */
function favouredOf(records: Records, now: Moment): (times: AlertTime[]) => AlertTime[] {
  const isSoon = ({ fireAt }: AlertTime): boolean => fireAt <= now.instant + SOON_MS;
  const oneOffs = upcomingTimes(SOURCES.reminder, records, now, 1, LAST_DAY)
    .flatMap((reminder) => (reminder.firstLeftOut === Infinity ? reminder.times : []))
    .sort(soonestFirst);
  const oneOffIds = new Set(oneOffs.map(({ occurrence }) => occurrence.id));
  const withFollowUps = groupBy(oneOffs, ({ occurrence }) => occurrenceKey(occurrence));
  const firstRings = [...withFollowUps.values()].map(([first]) => first!);
  const isRepeat = ({ occurrence: { source, id }, fireAt }: AlertTime): boolean =>
    source === 'reminder' &&
    !oneOffIds.has(id) &&
    fireAt <= now.instant + FAVOURED_REPEAT_DAYS * DAY_MS;
  return (times) => [
    ...times.filter(isSoon),
    ...firstRings.filter((time) => !isSoon(time)).slice(0, FAVOURED_ONE_OFFS),
    ...times.filter(isRepeat),
  ];
}

/**
 * The times that share each place, in the order in which places are given. It looks no further than
 * it takes to fill the phone, so that birthdays are not worked out for 30 years.
 */
function* claims(
  records: Records,
  now: Moment,
  capacity: number,
  favoured: (times: AlertTime[]) => AlertTime[],
): Steps<{ places: AlertTime[][]; firstLeftOut: number }> {
  const keyOf = placeKey(records);
  for (let look = 0; ; look++) {
    const days = DAYS_LOOKED_AHEAD[look];
    const until = days ? addDays(now.calendarDay, days) : LAST_DAY;
    const { times, firstLeftOut } = yield* wantedUntil(records, now, until);
    const first = new Set(favoured(times.sort(soonestFirst)));
    const places = [...groupBy(new Set([...first, ...times]), keyOf).values()];
    const leftOver = places[capacity + records.snoozes.size + FAVOURED_ONE_OFFS]?.[0];
    // Short of the favoured days, a later repeat could still take the place of any other.
    if (!days || (leftOver && (days > FAVOURED_REPEAT_DAYS || first.has(leftOver))))
      return { places, firstLeftOut };
  }
}

/** They ask for the app to be opened: when the alerts run out, on the next two days, and for good. */
function warnings(
  records: Records,
  runsOutAt: number,
  now: Moment,
  wording: Wording,
): PlannedAlert[] {
  if (runsOutAt === Infinity) return [];
  const at = momentAt(runsOutAt, now.zone);
  const warning = {
    title: 'Open Daykeep to keep your alerts coming',
    body: `From ${describeWhen(at.local, { ...wording, at })}, some will not ring until you do.`,
    sound: records.settings.defaultSound,
    occurrence: null,
  };
  // A repeating alert cannot be given a start, so its interval has to reach past the other three.
  const thisMinute = now.instant - (now.instant % MINUTE_MS);
  const everyDays = Math.floor((runsOutAt - thisMinute) / DAY_MS) + 3;
  return [
    { ...warning, id: WARNING_ID, fireAt: runsOutAt },
    { ...warning, id: `${WARNING_ID}-2`, fireAt: runsOutAt + DAY_MS },
    { ...warning, id: `${WARNING_ID}-3`, fireAt: runsOutAt + 2 * DAY_MS },
    { ...warning, id: `${WARNING_ID}-again`, fireAt: thisMinute + everyDays * DAY_MS, everyDays },
  ];
}

/** The alerts that should be pending now: `capacity` at most, and four warnings if they run out. */
export function* planAlertsInSteps(
  records: Records,
  now: Moment,
  capacity: number,
  wording: Wording,
  { nearestOnly = false } = {},
): Steps<PlannedAlert[]> {
  const favoured = nearestOnly ? (times: AlertTime[]) => times : favouredOf(records, now);
  const { places, firstLeftOut } = yield* claims(records, now, capacity, favoured);
  let runsOutAt = firstLeftOut;
  const alerts: PlannedAlert[] = [];
  for (const sharing of places) {
    const isFull = alerts.length === capacity;
    if (isFull && sharing[0]!.fireAt >= runsOutAt) continue;
    yield;
    const alert = alertFor(records, sharing, now.zone, wording);
    if (alert && isFull) runsOutAt = alert.fireAt;
    else if (alert) alerts.push(alert);
  }
  return alerts.sort(soonestFirst).concat(warnings(records, runsOutAt, now, wording));
}

export function planAlerts(...given: Parameters<typeof planAlertsInSteps>): PlannedAlert[] {
  return finish(planAlertsInSteps(...given));
}

/** The alerts that a flight east jumped over, while they are open and the user has not been told. */
export function passedOverAlerts(
  records: Records,
  now: Moment,
  wording: Wording,
): { title: string; time: LocalTime }[] {
  return (recentZoneChange(records.device, now)?.alerts ?? [])
    .flatMap(({ occurrence, time, fate }) => {
      const text = fate === 'passed' && alertTextOf(records, occurrence, now, wording);
      return text ? { title: text.title, time } : [];
    })
    .sort((a, b) => compareText(a.time, b.time));
}
