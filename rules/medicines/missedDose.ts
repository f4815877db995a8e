import { DAY_MINUTES } from '@/constants/durations';
import type { Records } from '@/rules/records/records';
import { repeating } from '@/rules/recurrence/schema';
import { slotsBetween, timetableSlots, timetablesOf } from '@/rules/reminders/slots';
import { later } from '@/rules/time/days';
import { addMinutes, LAST_TIME, type LocalTime, minutesBetween } from '@/rules/time/localTime';
import { type Moment, userDayOf } from '@/rules/time/moment';

/**
 * When a medicine's next dose is due after `missed`, or would have been had its schedule gone on
 * past its end or through a cycle's days off.
 */
function nextDoseAt(records: Records, id: string, missed: LocalTime): LocalTime | undefined {
  const medicine = records.reminders.get(id);
  const then = medicine?.dose && timetablesOf(records, medicine).find(({ last }) => last >= missed);
  if (!then) return undefined;
  const rule = then.rule.daysOn ? repeating('daily') : { ...then.rule, until: null };
  const from = addMinutes(missed, 1);
  return timetableSlots({ ...then, rule, last: LAST_TIME }, from, LAST_TIME, 1)
    .concat(slotsBetween(records, medicine, from, LAST_TIME, 1))
    .sort()[0];
}

/** A medicine's missed dose stays on Today for a day, or until its next if that is further off. */
export function overdueUntil(
  records: Records,
  id: string,
  missed: LocalTime,
): LocalTime | undefined {
  const next = nextDoseAt(records, id, missed);
  return next && later(next, addMinutes(missed, DAY_MINUTES));
}

/** From halfway to the next dose, Daykeep asks only whether a missed one was taken. */
export function lapsesAt(records: Records, id: string, missed: LocalTime): LocalTime | undefined {
  const next = nextDoseAt(records, id, missed);
  return next && addMinutes(missed, Math.ceil(minutesBetween(missed, next) / 2));
}

/** A tick on a later day of the user's, from halfway to the next dose, fills in one taken at its time. */
export function tickFillsIn(records: Records, id: string, slot: LocalTime, now: Moment): boolean {
  return (
    now.today > userDayOf(slot, now) && now.local >= (lapsesAt(records, id, slot) ?? LAST_TIME)
  );
}
