import { DAY_MINUTES, DAY_MS } from '@/constants/durations';
import { rewindBills } from '@/rules/bills/changes';
import { archiveHabit, unarchiveHabit } from '@/rules/habits/changes';
import { rewindMilestones } from '@/rules/habits/milestones';
import { withoutFutureChecks } from '@/rules/habits/recordDay';
import { reschedule } from '@/rules/habits/reschedule';
import type { Habit } from '@/rules/habits/schema';
import { rewindMedicines } from '@/rules/medicines/stock';
import { rewindIncome } from '@/rules/money/income';
import { rewindLimits } from '@/rules/money/limits';
import { markFields } from '@/rules/planner/occurrences';
import { scheduleAt } from '@/rules/recurrence/pastSchedules';
import { nextMinute, rescheduleRepeat, takeOver } from '@/rules/reminders/reschedule';
import type { Reminder } from '@/rules/reminders/schema';
import { isScheduled } from '@/rules/reminders/slots';
import { isSameData } from '@/rules/sameData';
import { hasGoneBack, logClock, wasAhead } from '@/rules/time/clockLog';
import { addDays, type Day, earlier, LAST_DAY, later } from '@/rules/time/days';
import { addMinutes, atClock, dayOf, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { changedCollections, type Records, withDevice } from './records';
import type { Table } from './table';

/** Travel, and a habit's change from tomorrow, date things up to this far ahead. */
const USUAL_LEAD_MS = 2 * DAY_MS;

/** Whatever is dated up to here may have been done before a flight west. */
function latestByTravel(now: Moment): LocalTime {
  return addMinutes(now.local, DAY_MINUTES);
}

/** Makes a reminder's later changes again, as of now. */
function rewindReminder(records: Records, reminder: Reminder, now: Moment): Records {
  const then = scheduleAt(reminder.pastSchedules, latestByTravel(now));
  if (!then) return records;
  const { pastSchedules, isPaused, schedule = reminder } = then;
  const { lastSlot, overrides, ...rest } = { lastSlot: undefined, times: undefined, ...schedule };
  const edited = {
    ...reminder,
    active: !isPaused,
    asNeeded: undefined,
    pastSchedules,
    overrides: undefined,
  };
  const recent = overrides?.filter(({ slot }) => dayOf(slot) <= addDays(now.calendarDay, 1));
  const old = { ...edited, ...rest, overrides: recent?.length ? recent : undefined };
  const next = isSameData({ ...old, overrides: undefined }, edited)
    ? { ...records, reminders: records.reminders.put([old]) }
    : rescheduleRepeat(records, old, edited, now);
  const moved = next.reminders.get(reminder.id)!;
  const wanted = { ...moved, active: reminder.active, asNeeded: reminder.asNeeded };
  const switched =
    isScheduled(moved) === isScheduled(wanted)
      ? wanted
      : takeOver(next, moved, wanted, nextMinute(moved, now));
  return { ...next, reminders: next.reminders.put([switched]) };
}

function rewindHabit(records: Records, habit: Habit, { today }: Moment): Habit[] {
  const then = scheduleAt(habit.pastSchedules, atClock(addDays(today, 1), START_OF_DAY));
  const startsLater =
    habit.schedule.anchor &&
    habit.archived &&
    !habit.schedule.count &&
    habit.schedule.anchor > later(today, habit.createdAt);
  if (!then)
    return startsLater ? [{ ...habit, schedule: { ...habit.schedule, anchor: today } }] : [];
  const { pastSchedules, isPaused, schedule = habit.schedule } = then;
  const old = { ...habit, archived: isPaused, schedule, pastSchedules };
  const moved = reschedule(records, old, habit.schedule, today);
  const next = { ...records, habits: records.habits.put([moved]) };
  return [
    (habit.archived ? archiveHabit : unarchiveHabit)(next, habit.id, today).habits.get(habit.id)!,
  ];
}

/** Brings back to `now` what the app itself dated later. Nothing that the user entered is removed. */
function rewind(before: Records, now: Moment): Records {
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
  const habits = records.habits.all().flatMap((habit) => rewindHabit(records, habit, now));
  const { unbackedSince, backupNudgeDismissedOn: dismissedOn } = records.device;
  const money = rewindLimits(rewindIncome(rewindBills(records, now), now), now);
  return {
    ...withDevice(money, {
      unbackedSince: unbackedSince && earlier(unbackedSince, now.calendarDay),
      backupNudgeDismissedOn: dismissedOn && earlier(dismissedOn, now.calendarDay),
    }),
    reminders: records.reminders.put(reminders),
    habits: rewindMilestones({ ...records, habits: records.habits.put(habits) }, now.today).habits,
    snoozes: records.snoozes.removeWhere(({ fireAt }) => Date.parse(fireAt) > now.instant + DAY_MS),
    answeredAlerts: records.answeredAlerts.removeWhere(({ at }) => Date.parse(at) > now.instant),
  };
}

/** Such a tick would silence its dose when the day really comes. */
function withoutFutureTicks(records: Records, now: Moment): Records {
  const { occurrenceMarks, plannerItems } = records;
  const ahead = <Row>(table: Table<Row>): Row[] =>
    table.batchesBetween(now.calendarDay, LAST_DAY).flat();
  const latest = latestByTravel(now);
  const isWrong = (day: Day, at: LocalTime): boolean => day > now.calendarDay && at > latest;
  return {
    ...records,
    occurrenceMarks: occurrenceMarks.removeRows(
      ahead(occurrenceMarks).filter(({ slot, at }) => isWrong(dayOf(slot), at)),
    ),
    habitChecks: withoutFutureChecks(records, dayOf(latest)),
    plannerItems: plannerItems.put(
      ahead(plannerItems)
        .filter(({ start, doneAt }) => start && doneAt && isWrong(dayOf(start), doneAt))
        .map((item) => ({ ...item, ...markFields() })),
    ),
  };
}

function believe(records: Records, now: Moment): Records {
  return withDevice(records, { clock: logClock(records.device.clock, now) });
}

/**
 * Notes the time, and takes back what a clock that was ahead has caused. A clock that went back for
 * no known reason may itself be the wrong one, so that changes nothing until the user confirms it.
 */
export function followClock(records: Records, now: Moment): Records {
  const { clock } = records.device;
  if (!hasGoneBack(clock, now)) return believe(records, now);
  return wasAhead(clock, now) ? believe(rewind(records, now), now) : records;
}

/** The user says that the phone's date is right. */
export function confirmDate(records: Records, now: Moment): Records {
  return believe(withoutFutureTicks(rewind(records, now), now), now);
}

/** Whether the app was used on a day that, by the phone's clock, is still to come. */
export function isDateInDoubt(records: Records, now: Moment): boolean {
  if (hasGoneBack(records.device.clock, now)) return true;
  const soon = momentAt(now.instant + USUAL_LEAD_MS, now.zone);
  return changedCollections(records, confirmDate(records, soon)).length > 0;
}
