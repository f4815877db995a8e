import { DEFAULT_SOUND } from '@/constants/sounds';
import { readingsBetween } from '@/rules/health/readings';
import type { Stock } from '@/rules/medicines/schema';
import { changeStock, noteLowStock } from '@/rules/medicines/stock';
import type { ChangeContext, Records } from '@/rules/records/records';
import { isSameRule } from '@/rules/recurrence/compare';
import { MAX_COUNT, repeating } from '@/rules/recurrence/schema';
import { isSameData } from '@/rules/sameData';
import { trustedNow } from '@/rules/time/clockLog';
import { addDays, type Day, daysBetween, earlier, later } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  dayOf,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { type Moment, timeInUserDay, userDayOf } from '@/rules/time/moment';
import { blankReminderDraft, type ReminderDraft, toReminderDraft } from './draft';
import { tickForReadings } from './readings';
import { nextMinute, rescheduleOneOff, rescheduleRepeat, takeOver } from './reschedule';
import type { Reminder, ReminderSchedule } from './schema';
import { finalSlot, slotsBetween, timetableOf, timetableSlots } from './slots';
import { lastSettledSlot } from './titles';

const PREVIEWED_TIMES = 3;

export type Timing = Pick<ReminderDraft, 'day' | 'times' | 'recurrence' | 'taper' | 'dayEnd'>;

function timesOn(day: Day, { times, dayEnd = START_OF_DAY }: Timing): LocalTime[] {
  return times.map((time) => timeInUserDay(day, time, { dayEnd }));
}

export function scheduleOf(timing: Timing): ReminderSchedule {
  const { day, times, recurrence, dayEnd = START_OF_DAY } = timing;
  const lastNight = times.some((time) => time < dayEnd) && recurrence?.until;
  return {
    at: timesOn(day, timing).reduce(earlier),
    recurrence,
    times: times.length > 1 ? times : undefined,
    overrides: undefined,
    lastSlot: lastNight ? addMinutes(atClock(lastNight, dayEnd), -1) : undefined,
  };
}

/** How often a repeat that began on an earlier day was due before Daykeep followed it. */
function countBefore(schedule: ReminderSchedule, followedFrom: LocalTime): number | undefined {
  if (dayOf(schedule.at) >= dayOf(followedFrom)) return undefined;
  const last = addMinutes(followedFrom, -1);
  return timetableSlots(timetableOf(schedule), FIRST_TIME, last, MAX_COUNT).length;
}

/** A new repeat starts at its first time still to come, so it is never born overdue. */
function firstSchedule(
  timing: Timing,
  now: Moment,
): ReminderSchedule & Pick<Reminder, 'pastSchedules' | 'countedBefore'> {
  const schedule = scheduleOf(timing);
  if (!schedule.recurrence) return schedule;
  const [at] = timetableSlots(timetableOf(schedule), now.local, LAST_TIME, 1);
  if (at && dayOf(schedule.at) >= now.calendarDay) return { ...schedule, at };
  return {
    ...schedule,
    pastSchedules: [{ schedule: null, endedAt: now.local }],
    countedBefore: countBefore(schedule, now.local),
  };
}

/** A taper is daily until its steps are over. Its days are the user's, and so may outlast their dates. */
function withTaperDays(draft: ReminderDraft, dayEnd: Clock): ReminderDraft {
  if (!draft.taper) return { ...draft, dayEnd: undefined };
  const timed = { ...draft, dayEnd: dayEnd > START_OF_DAY ? dayEnd : undefined };
  const length = draft.taper.reduce((sum, { days = Infinity }) => sum + days, 0);
  const until =
    length === Infinity
      ? null
      : dayOf(timesOn(addDays(draft.day, length - 1), timed).reduce(later));
  return { ...timed, recurrence: repeating('daily', { until }) };
}

/** A taper that is to begin today begins on the day of its next dose. */
function withTaperStart(draft: ReminderDraft, now: Moment): ReminderDraft {
  if (!draft.taper || draft.day < now.today || draft.day > now.calendarDay) return draft;
  const today = userDayOf(now.local, now);
  const isOver = timesOn(today, { ...draft, dayEnd: now.dayEnd }).every((at) => at < now.local);
  return { ...draft, day: addDays(today, isOver ? 1 : 0) };
}

/** New lengths apply to the round that is under way, not to every round since the first. */
function withCycleStart(
  draft: ReminderDraft,
  { at, recurrence }: Reminder,
  today: Day,
): ReminderDraft {
  const { day, recurrence: next } = draft;
  if (!recurrence?.daysOn || !next?.daysOn || next.interval === recurrence.interval) return draft;
  if (day !== dayOf(at) || day > today) return draft;
  return { ...draft, day: addDays(today, -(daysBetween(day, today) % recurrence.interval)) };
}

type Details = Pick<
  Reminder,
  | 'title'
  | 'note'
  | 'sound'
  | 'snoozeMinutes'
  | 'repeatUntilDone'
  | 'asNeeded'
  | 'reading'
  | 'dose'
  | 'stock'
>;

function detailsOf(draft: ReminderDraft, stock?: Stock): Details {
  const { day, times, recurrence, dose, taper, dayEnd, noticeDays, count, ...details } = draft;
  return {
    ...details,
    asNeeded: draft.asNeeded,
    reading: draft.reading,
    dose: dose && { ...dose, taper: taper && { from: day, steps: taper, dayEnd } },
    stock: dose && noticeDays && { changes: [], ...stock, noticeDays },
  };
}

export function withCount(
  records: Records,
  id: string,
  { count }: ReminderDraft,
  now: Moment,
): Records {
  return count === undefined
    ? records
    : changeStock(records, id, { kind: 'count', quantity: count }, now);
}

export function addReminder(
  records: Records,
  given: ReminderDraft,
  { now, newId }: ChangeContext,
): Records {
  const draft = withTaperDays(withTaperStart(given, now), now.dayEnd);
  const reminder: Reminder = {
    id: newId(),
    ...detailsOf(draft),
    ...firstSchedule(draft, now),
    active: true,
    notificationIds: [],
    lastFiredAt: null,
  };
  return withCount(
    { ...records, reminders: records.reminders.add([reminder]) },
    reminder.id,
    draft,
    now,
  );
}

function hasTiming(
  shown: ReminderDraft,
  { day, times, recurrence, asNeeded, dayEnd }: ReminderDraft,
): boolean {
  return (
    !asNeeded === !shown.asNeeded &&
    day === shown.day &&
    dayEnd === shown.dayEnd &&
    isSameData(times, shown.times) &&
    isSameRule(recurrence, shown.recurrence, day)
  );
}

/** A dose that is replaced before it applied to anything leaves no trace. */
function keepPastDose(
  records: Records,
  { id, dose, pastDoses = [] }: Reminder,
  now: Moment,
): Records {
  const edited = records.reminders.get(id)!;
  if (isSameData(dose, edited.dose)) return records;
  const lastSlot = lastSettledSlot(records, edited, now);
  if (pastDoses.some((past) => past.lastSlot >= lastSlot)) return records;
  const reminder = { ...edited, pastDoses: [...pastDoses, { dose, lastSlot }] };
  return { ...records, reminders: records.reminders.put([reminder]) };
}

function applyDraft(records: Records, old: Reminder, draft: ReminderDraft, now: Moment): Records {
  const [shown, details] = [toReminderDraft(old), detailsOf(draft, old.stock)];
  if (hasTiming(shown, draft)) {
    if (isSameData(details, detailsOf(shown, old.stock))) return records;
    return { ...records, reminders: records.reminders.put([{ ...old, ...details }]) };
  }
  const edited = { ...old, ...details, ...scheduleOf(draft) };
  if (draft.day !== shown.day) {
    const [firstDue = now.local] = slotsBetween(records, old, FIRST_TIME, now.local, 1);
    edited.countedBefore = countBefore(edited, firstDue);
  }
  if (!old.recurrence && !edited.recurrence) return rescheduleOneOff(records, old, edited, now);
  return rescheduleRepeat(records, old, edited, now);
}

export function editReminder(
  records: Records,
  id: string,
  draft: ReminderDraft,
  context: ChangeContext,
): Records {
  const old = records.reminders.get(id);
  if (!old) return addReminder(records, draft, context);
  const now = trustedNow(records.device.clock, context.now);
  const taper = old.dose?.taper;
  const { dayEnd = START_OF_DAY } = taper?.from === draft.day ? taper : context.now;
  const timed = withCycleStart(withTaperDays(draft, dayEnd), old, now.calendarDay);
  let next = keepPastDose(applyDraft(records, old, timed, now), old, now);
  if (draft.reading && draft.reading !== old.reading) {
    const today = { from: now.calendarDay, to: now.calendarDay };
    next = tickForReadings(next, readingsBetween(next.vitals, draft.reading, today));
  }
  next = withCount(next, id, draft, context.now);
  return next === records ? records : noteLowStock(next, id, context.now, { renews: true });
}

/** The next times and the last that saving would give, for a form to show beforehand. */
export function previewReminder(
  records: Records,
  { day, times, recurrence, taper }: Timing,
  now: Moment,
  id = 'preview',
): { next: LocalTime[]; last?: LocalTime } {
  const draft = { ...blankReminderDraft(now.local, DEFAULT_SOUND), day, times, recurrence, taper };
  const saved = editReminder(records, id, draft, { now, newId: () => id });
  // A paused reminder shows the times that it would have if it were resumed.
  const resumed = setReminderActive(saved, id, true, now).reminders.get(id)!;
  return {
    next: slotsBetween(saved, resumed, addMinutes(now.local, 1), LAST_TIME, PREVIEWED_TIMES),
    last: finalSlot(saved, resumed),
  };
}

/** The paused stretch holds no occurrences, so it never reads as missed. */
export function setReminderActive(
  records: Records,
  id: string,
  active: boolean,
  now: Moment,
): Records {
  const old = records.reminders.get(id);
  if (!old || old.active === active) return records;
  const from = nextMinute(old, trustedNow(records.device.clock, now));
  const switched = { ...old, active };
  const reminder = old.recurrence ? takeOver(records, old, switched, from) : switched;
  return noteLowStock({ ...records, reminders: records.reminders.put([reminder]) }, id, now);
}
