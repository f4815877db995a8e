import { MORNING_ALERT } from '@/rules/agenda/entry';
import { presentSince } from '@/rules/recurrence/pastSchedules';
import { addDays, type Day, earlier, FIRST_DAY, later } from '@/rules/time/days';
import { atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { takenBackOn } from './dueDates';
import type { Bill } from './schema';

function noticeDayOf({ remindDaysBefore, lateAlert }: Bill, due: Day): Day {
  const withFullNotice = addDays(due, -remindDaysBefore);
  if (!lateAlert || withFullNotice >= lateAlert.on) return withFullNotice;
  // A notice longer than the cycle is too late for several dates, which should not ring together.
  if (due !== lateAlert.due) return due;
  return lateAlert.rangBefore ? withFullNotice : earlier(lateAlert.on, due);
}

/** The one day on which a due date alerts. It does not depend on the clock, so it cannot repeat. */
export function alertDayOf(bill: Bill, due: Day): Day {
  return later(noticeDayOf(bill, due), takenBackOn(bill, due).alertOn ?? FIRST_DAY);
}

export function morningAfter(time: LocalTime): Day {
  return addDays(dayOf(time), clockOf(time) < MORNING_ALERT ? 0 : 1);
}

/** When it is too late for a bill's notice, it alerts on the next morning, unless it already has. */
export function withLateAlert(bill: Bill, old: Bill | undefined, now: Moment): Bill {
  const { nextDue: due, remindDaysBefore } = bill;
  const sameDue = old?.nextDue === due;
  const silentSince = old?.active ? now.local : presentSince(old?.pastSchedules);
  const nextMorning = morningAfter(now.local);
  const missedNone = morningAfter(silentSince) >= nextMorning;
  if (sameDue && missedNone && old.remindDaysBefore === remindDaysBefore) return bill;
  if (addDays(due, -remindDaysBefore) >= nextMorning) return { ...bill, lateAlert: undefined };
  const rangBefore = sameDue && atClock(alertDayOf(old, due), MORNING_ALERT) <= silentSince;
  return { ...bill, lateAlert: { due, on: nextMorning, rangBefore } };
}
