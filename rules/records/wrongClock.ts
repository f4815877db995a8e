import { DAY_MS } from '@/constants/durations';
import { rewindBills } from '@/rules/bills/changes';
import { rewindHabits } from '@/rules/habits/changes';
import { withoutFutureChecks } from '@/rules/habits/recordDay';
import { rewindIncome } from '@/rules/money/income';
import { rewindLimits } from '@/rules/money/limits';
import { takeBackNext } from '@/rules/planner/nextTask';
import { markFields } from '@/rules/planner/occurrences';
import { rewindReminders } from '@/rules/reminders/rewind';
import { hasGoneBack, latestByTravel, logClock, wasAhead } from '@/rules/time/clockLog';
import { type Day, earlier, LAST_DAY } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { changedCollections, type Records, withDevice } from './records';
import type { Table } from './table';

/** Travel, and a habit's change from tomorrow, date things up to this far ahead. */
const USUAL_LEAD_MS = 2 * DAY_MS;

/** Brings back to `now` what the app itself dated later. Nothing that the user entered is removed. */
function rewind(before: Records, now: Moment): Records {
  const records = rewindHabits(rewindReminders(before, now), now);
  const { unbackedSince, backupNudgeDismissedOn: dismissedOn } = records.device;
  const money = rewindLimits(rewindIncome(rewindBills(records, now), now), now);
  return {
    ...withDevice(money, {
      unbackedSince: unbackedSince && earlier(unbackedSince, now.calendarDay),
      backupNudgeDismissedOn: dismissedOn && earlier(dismissedOn, now.calendarDay),
    }),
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
  const unticked = ahead(plannerItems)
    .filter(({ start, doneAt }) => start && doneAt && isWrong(dayOf(start), doneAt))
    .map((item) => ({ ...item, ...markFields() }));
  return unticked.reduce(takeBackNext, {
    ...records,
    occurrenceMarks: occurrenceMarks.removeRows(
      ahead(occurrenceMarks).filter(({ slot, at }) => isWrong(dayOf(slot), at)),
    ),
    habitChecks: withoutFutureChecks(records, dayOf(latest)),
    plannerItems: plannerItems.put(unticked),
  });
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
