import { MINUTE_MS } from '@/constants/durations';
import type { SoundId } from '@/constants/sounds';
import { SOURCES } from '@/rules/agenda/agenda';
import type { AlertText, AlertTime, AlertWording } from '@/rules/agenda/entry';
import { type Occurrence, occurrenceKey } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { addDays, type Day, LAST_DAY } from '@/rules/time/days';
import { atClock, END_OF_DAY } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';

const OCCURRENCES_PER_RECORD = 30;
const BUSY_DAY_ALERTS = 10;

export interface PlannedAlert {
  /** The same for the same occurrence and time, so that two plans can be compared. */
  id: string;
  title: string;
  body: string;
  fireAt: number;
  sound: SoundId;
  /** Null for the alert that asks the user to open the app. */
  occurrence: Occurrence | null;
}

export type Wording = Omit<AlertWording, 'at'>;

const PRIVATE_TITLES: Record<Occurrence['source'], string> = {
  reminder: 'Reminder',
  item: 'Something is planned',
  habit: 'Habit reminder',
  bill: 'A bill is due',
};

/** Null when the occurrence is done, paused or gone. */
export function alertTextOf(
  records: Records,
  occurrence: Occurrence,
  at: Moment,
  wording: Wording,
): AlertText | null {
  return SOURCES[occurrence.source].alertText(records, occurrence, { ...wording, at });
}

/** Snoozing means "not before then", so a reminder's follow-ups wait until it has rung. */
function withSnoozes(records: Records, times: AlertTime[]): AlertTime[] {
  if (records.snoozes.size === 0) return times;
  const snoozes = records.snoozes
    .all()
    .map(({ fireAt, ...occurrence }) => ({ occurrence, fireAt: Date.parse(fireAt) }));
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

interface Wanted {
  /** Soonest first. */
  times: AlertTime[];
  /** No time before this one is missing. */
  firstLeftOut: number;
}

/** Every wanted time up to the end of a day, within the limit for each record. */
function wantedUntil(records: Records, now: Moment, until: Day): Wanted {
  const end = until === LAST_DAY ? Infinity : toInstant(atClock(until, END_OF_DAY), now.zone);
  const times: AlertTime[] = [];
  let firstLeftOut = end;
  for (const source of Object.values(SOURCES)) {
    for (const recordTimes of source.alertTimes(records, now, OCCURRENCES_PER_RECORD + 1, until)) {
      const slots = new Set<string>();
      for (const time of recordTimes) {
        if (time.fireAt <= now.instant) continue;
        if (slots.add(time.occurrence.slot).size <= OCCURRENCES_PER_RECORD) times.push(time);
        else firstLeftOut = Math.min(firstLeftOut, time.fireAt);
      }
    }
  }
  return {
    times: withSnoozes(records, times)
      .filter(({ fireAt }) => fireAt > now.instant && fireAt <= end)
      .sort((a, b) => a.fireAt - b.fireAt),
    firstLeftOut,
  };
}

/** Looks no further than it takes to fill the phone, so that birthdays are not worked out for 30 years. */
function wantedTimes(records: Records, now: Moment, capacity: number): Wanted {
  for (const days of [Math.ceil(capacity / BUSY_DAY_ALERTS), 366]) {
    const wanted = wantedUntil(records, now, addDays(now.today, days));
    if (wanted.times.length > capacity + records.snoozes.size) return wanted;
  }
  return wantedUntil(records, now, LAST_DAY);
}

/** The alerts that should be pending now: the soonest `capacity`, and one more where they run out. */
export function planAlerts(
  records: Records,
  now: Moment,
  capacity: number,
  wording: Wording,
): PlannedAlert[] {
  const { defaultSound, hideAlertTitles } = records.settings;
  const wanted = wantedTimes(records, now, capacity);
  let runsOutAt = wanted.firstLeftOut;
  const alerts = new Map<string, PlannedAlert>();
  for (const { occurrence, fireAt } of wanted.times) {
    if (alerts.size === capacity) {
      runsOutAt = Math.min(runsOutAt, fireAt);
      break;
    }
    const text = alertTextOf(records, occurrence, momentAt(fireAt, now.zone), wording);
    if (!text) continue;
    const { title, body } = hideAlertTitles
      ? { title: PRIVATE_TITLES[occurrence.source], body: 'Open Daykeep to see it.' }
      : text;
    const id = `${occurrenceKey(occurrence)}|${fireAt}`;
    alerts.set(id, { id, title, body, fireAt, sound: text.sound ?? defaultSound, occurrence });
  }
  if (runsOutAt === Infinity) return [...alerts.values()];
  return [
    ...alerts.values(),
    {
      id: 'open-the-app',
      title: 'Open Daykeep to keep your alerts coming',
      body: 'Something is due now. Opening the app schedules the next alerts.',
      fireAt: runsOutAt,
      sound: defaultSound,
      occurrence: null,
    },
  ];
}
