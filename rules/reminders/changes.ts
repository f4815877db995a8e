import { DEFAULT_SOUND } from '@/constants/sounds';
import type { ChangeContext, Records } from '@/rules/records/records';
import { isSameRule } from '@/rules/recurrence/compare';
import { MAX_COUNT } from '@/rules/recurrence/schema';
import { isSameData } from '@/rules/sameData';
import { trustedNow } from '@/rules/time/clockLog';
import { earlier } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { blankReminderDraft, type ReminderDraft, toReminderDraft } from './draft';
import { nextMinute, rescheduleOneOff, rescheduleRepeat, takeOver } from './reschedule';
import type { Reminder, ReminderSchedule } from './schema';
import { finalSlot, slotsBetween, timesOf, timetableOf, timetableSlots } from './slots';

const PREVIEWED_TIMES = 3;

export type Timing = Pick<ReminderDraft, 'day' | 'times' | 'recurrence'>;

function scheduleOf({ day, times, recurrence }: Timing): ReminderSchedule {
  return {
    at: atClock(day, times.reduce(earlier)),
    recurrence,
    times: times.length > 1 ? times : undefined,
    overrides: undefined,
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
  if (at && timing.day >= now.today) return { ...schedule, at };
  return {
    ...schedule,
    pastSchedules: [{ schedule: null, endedAt: now.local }],
    countedBefore: countBefore(schedule, now.local),
  };
}

function detailsOf({
  day,
  times,
  recurrence,
  ...details
}: ReminderDraft): Omit<ReminderDraft, keyof Timing> {
  return details;
}

export function addReminder(
  records: Records,
  draft: ReminderDraft,
  { now, newId }: ChangeContext,
): Records {
  const reminder: Reminder = {
    id: newId(),
    ...detailsOf(draft),
    ...firstSchedule(draft, now),
    active: true,
    notificationIds: [],
    lastFiredAt: null,
  };
  return { ...records, reminders: records.reminders.add([reminder]) };
}

function hasTiming(reminder: Reminder, { day, times, recurrence }: Timing): boolean {
  return (
    day === dayOf(reminder.at) &&
    isSameData(times, timesOf(reminder)) &&
    isSameRule(recurrence, reminder.recurrence, day)
  );
}

export function editReminder(
  records: Records,
  id: string,
  draft: ReminderDraft,
  context: ChangeContext,
): Records {
  const old = records.reminders.get(id);
  if (!old) return addReminder(records, draft, context);
  const details = detailsOf(draft);
  if (hasTiming(old, draft)) {
    if (isSameData(details, detailsOf(toReminderDraft(old)))) return records;
    return { ...records, reminders: records.reminders.put([{ ...old, ...details }]) };
  }
  const now = trustedNow(records.device.clock, context.now);
  const edited = { ...old, ...details, ...scheduleOf(draft) };
  if (draft.day !== dayOf(old.at)) {
    const [firstDue = now.local] = slotsBetween(records, old, FIRST_TIME, now.local, 1);
    edited.countedBefore = countBefore(edited, firstDue);
  }
  if (!old.recurrence && !edited.recurrence) return rescheduleOneOff(records, old, edited, now);
  return rescheduleRepeat(records, old, edited, now);
}

/** The next times and the last that saving would give, for a form to show beforehand. */
export function previewReminder(
  records: Records,
  { day, times, recurrence }: Timing,
  now: Moment,
  id = 'preview',
): { next: LocalTime[]; last?: LocalTime } {
  const draft = { ...blankReminderDraft(now.local, DEFAULT_SOUND), day, times, recurrence };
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
  return { ...records, reminders: records.reminders.put([reminder]) };
}
