import { DAY_MS } from '@/constants/durations';
import { rewindBills } from '@/rules/bills/changes';
import { rewindIncome } from '@/rules/money/income';
import { rewindLimits } from '@/rules/money/limits';
import { endedBy, presentSince } from '@/rules/recurrence/pastSchedules';
import { hasGoneBack, logClock, wasAhead } from '@/rules/time/clockLog';
import { addDays, earlier, LAST_DAY } from '@/rules/time/days';
import { addMinutes, atClock, dayOf, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { changedCollections, type Records, withDevice } from './records';

/** Travel, and a habit's change from tomorrow, date things up to this far ahead. */
const USUAL_LEAD_MS = 2 * DAY_MS;

/** Brings back to `now` what the app itself dated later. Nothing that the user entered is removed. */
function rewind(records: Records, now: Moment): Records {
  const [nextMinute, tomorrow] = [addMinutes(now.local, 1), addDays(now.today, 1)];
  const reminders = records.reminders
    .batchesBetween(now.today, LAST_DAY)
    .flat()
    .filter(
      ({ pastSchedules, pastTitles = [] }) =>
        presentSince(pastSchedules) > nextMinute ||
        pastTitles.some(({ lastSlot }) => dayOf(lastSlot) > now.today),
    )
    .map((reminder) => ({
      ...reminder,
      overrides: reminder.overrides?.filter(({ slot }) => dayOf(slot) <= tomorrow),
      pastSchedules: endedBy(reminder.pastSchedules, nextMinute),
      pastTitles: reminder.pastTitles?.map(({ title, lastSlot }) => ({
        title,
        lastSlot: earlier(lastSlot, now.local),
      })),
    }));
  const habits = records.habits
    .all()
    .filter(({ pastSchedules }) => dayOf(presentSince(pastSchedules)) > tomorrow)
    .map((habit) => ({
      ...habit,
      pastSchedules: endedBy(habit.pastSchedules, atClock(now.today, START_OF_DAY)),
    }));
  const { unbackedSince, backupNudgeDismissedOn: dismissedOn } = records.device;
  const money = rewindLimits(rewindIncome(rewindBills(records, now), now), now);
  return {
    ...withDevice(money, {
      unbackedSince: unbackedSince && earlier(unbackedSince, now.today),
      backupNudgeDismissedOn: dismissedOn && earlier(dismissedOn, now.today),
    }),
    reminders: records.reminders.put(reminders),
    habits: records.habits.put(habits),
    snoozes: records.snoozes.removeWhere(({ fireAt }) => Date.parse(fireAt) > now.instant + DAY_MS),
    answeredAlerts: records.answeredAlerts.removeWhere(({ at }) => Date.parse(at) > now.instant),
  };
}

/** Such a tick would silence its dose when the day really comes. */
function withoutFutureTicks(records: Records, now: Moment): Records {
  const { occurrenceMarks: marks, habitChecks: checks } = records;
  const [laterMarks, laterChecks] = [
    marks.batchesBetween(now.today, LAST_DAY).flat(),
    checks.batchesBetween(now.today, LAST_DAY).flat(),
  ];
  return {
    ...records,
    occurrenceMarks: marks.removeRows(
      laterMarks.filter(({ slot, at }) => dayOf(slot) > now.today && dayOf(at) > now.today),
    ),
    habitChecks: checks.removeRows(
      laterChecks.filter(({ done, date }) => done && date > now.today),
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
