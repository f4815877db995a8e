import { rewindMedicines } from '@/rules/medicines/stock';
import { type Records } from '@/rules/records/records';
import { schedulePeriods, standingAt } from '@/rules/recurrence/pastSchedules';
import { isSameData } from '@/rules/sameData';
import { latestByTravel } from '@/rules/time/clockLog';
import { addDays, earlier, LAST_DAY } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { type Moment } from '@/rules/time/moment';
import { nextMinute, ownSchedule, rescheduleRepeat, takeOver } from './reschedule';
import type { Reminder, ReminderSchedule } from './schema';
import { isScheduled } from './slots';

/** Whether its schedule was changed while it ran, after the pause that it was in `at` a time. */
function wasEditedAfterResuming(reminder: Reminder, at: LocalTime): boolean {
  const { active, pastSchedules, restedSchedules = [] } = reminder;
  if (restedSchedules.some(({ schedule, endedAt }) => !schedule && endedAt > at)) return true;
  const [pause, ...since] = schedulePeriods<ReminderSchedule>(
    pastSchedules,
    active ? reminder : null,
  ).filter(({ endedAt }) => endedAt > at);
  const first = restedSchedules.find(({ endedAt }) => endedAt === pause?.endedAt)?.schedule;
  const last = since.find((_, i) => !since[i + 1]?.schedule)?.schedule ?? reminder;
  return (
    !!first &&
    (['at', 'times', 'recurrence'] as const).some((key) => !isSameData(first[key], last[key]))
  );
}

/** Makes a reminder's later changes again, as of now. */
function rewindReminder(records: Records, reminder: Reminder, now: Moment): Records {
  const then = standingAt(reminder, latestByTravel(now));
  if (!then) return records;
  const { isPaused, schedule = ownSchedule(reminder), ...history } = then;
  const { lastSlot, overrides, ...rest } = { lastSlot: undefined, times: undefined, ...schedule };
  const edited = {
    ...reminder,
    ...history,
    active: !isPaused,
    asNeeded: undefined,
    overrides: undefined,
  };
  const recent = overrides?.filter(({ slot }) => dayOf(slot) <= addDays(now.calendarDay, 1));
  const old = { ...edited, ...rest, overrides: recent?.length ? recent : undefined };
  const resumed =
    isPaused &&
    wasEditedAfterResuming(reminder, latestByTravel(now)) &&
    takeOver(records, old, { ...old, active: true }, nextMinute(old, now));
  const { active, restedSchedules } = resumed || old;
  const next = isSameData({ ...old, overrides: undefined }, edited)
    ? { ...records, reminders: records.reminders.put([old]) }
    : rescheduleRepeat(records, resumed || old, { ...edited, active, restedSchedules }, now);
  const moved = next.reminders.get(reminder.id)!;
  const wanted = { ...moved, active: reminder.active, asNeeded: reminder.asNeeded };
  const switched =
    isScheduled(moved) === isScheduled(wanted)
      ? wanted
      : takeOver(next, moved, wanted, nextMinute(moved, now));
  return { ...next, reminders: next.reminders.put([switched]) };
}

/** After a clock that was ahead: brings back the schedules, doses and titles that it dated later. */
export function rewindReminders(before: Records, now: Moment): Records {
  const current = ({ reminders }: Records): Reminder[] =>
    reminders.batchesBetween(now.calendarDay, LAST_DAY).flat();
  const rescheduled = current(before).reduce(
    (next, reminder) => rewindReminder(next, reminder, now),
    before,
  );
  const records = rewindMedicines(rescheduled, now);
  const reminders = current(records)
    .filter(({ pastTitles }) =>
      pastTitles?.some(({ lastSlot }) => dayOf(lastSlot) > now.calendarDay),
    )
    .map((reminder) => ({
      ...reminder,
      pastTitles: reminder.pastTitles?.map(({ title, lastSlot }) => ({
        title,
        lastSlot: earlier(lastSlot, now.local),
      })),
    }));
  return { ...records, reminders: records.reminders.put(reminders) };
}
