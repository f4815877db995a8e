import { holds } from '@/rules/health/periods';
import type { Records } from '@/rules/records/records';
import { scheduleAt } from '@/rules/recurrence/pastSchedules';
import { type HistoryRow, nextOpenSlots, reminderHistory } from '@/rules/reminders/history';
import type { Reminder } from '@/rules/reminders/schema';
import { hasSlot, slotsUpTo, timesOf } from '@/rules/reminders/slots';
import { addDays, compareText, type Day, earlier, later, type Period } from '@/rules/time/days';
import { addMinutes, atClock, dayOf, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, timeInUserDay, userDayOf } from '@/rules/time/moment';
import { allMedicines, doseDayOf, type Medicine } from './dose';
import { supplyOf } from './stock';

const SHARE_DAYS = 28;

/** Taken while the schedule rested. A tick made ahead of a pause is not one of these. */
export function wasAsNeeded(
  records: Records,
  reminder: Reminder,
  { slot, mark }: HistoryRow,
): boolean {
  const { asNeeded, dose, pastSchedules } = reminder;
  if (!dose || mark?.state !== 'done' || mark.at < slot) return false;
  const rested = (at: LocalTime): boolean => scheduleAt(pastSchedules, at)?.isPaused ?? !!asNeeded;
  // A rest begins in the minute after the edit that asked for it.
  return (
    (rested(slot) || (!!pastSchedules && rested(addMinutes(slot, 1)))) &&
    !hasSlot(records, reminder, slot)
  );
}

/** Of the doses that have come due in a period, how many were taken. A skipped one was due. */
export function shareTaken(
  records: Records,
  reminder: Reminder,
  period: Period,
  now: LocalTime,
  dayEnd = START_OF_DAY,
): { taken: number; due: number } {
  const end = period.to < dayOf(now) ? earlier(now, atClock(addDays(period.to, 1), dayEnd)) : now;
  const rows = reminderHistory(records, reminder, period.from, end).filter(
    (row) => holds(period, userDayOf(row.slot, { dayEnd })) && !wasAsNeeded(records, reminder, row),
  );
  return { taken: rows.filter(({ mark }) => mark?.state === 'done').length, due: rows.length };
}

/** Of the past four weeks. One that is no longer taken keeps its last four, so a course's tally stays. */
export function recentShare(
  records: Records,
  medicine: Medicine,
  { today, calendarDay, local }: Moment,
): { taken: number; due: number } {
  const isOver = medicineStatus(records, medicine, today) === 'stopped';
  const [last] = isOver ? slotsUpTo(records, medicine, local, 1) : [];
  const from = addDays(last ? dayOf(last) : today, 1 - SHARE_DAYS);
  return shareTaken(records, medicine, { from, to: calendarDay }, local);
}

/** The day that today's doses have in a taper, whose days may end at another hour than the user's. */
export function doseDateOf(medicine: Medicine, now: Moment): Day {
  return doseDayOf(medicine.dose, timeInUserDay(now.today, timesOf(medicine).reduce(later), now));
}

export type MedicineStatus = 'scheduled' | 'asNeeded' | 'stopped';

/** A course that has finished counts as stopped. `today` is the user's day. */
export function medicineStatus(records: Records, medicine: Medicine, today: Day): MedicineStatus {
  if (!medicine.active) return 'stopped';
  if (medicine.asNeeded) return 'asNeeded';
  const dayStart = atClock(today, records.settings.dayEndsAt ?? START_OF_DAY);
  const [next] = nextOpenSlots(records, medicine, dayStart, 1);
  return next ? 'scheduled' : 'stopped';
}

/** Those that are neither stopped nor finished. */
export function currentMedicines(records: Records, today: Day): Medicine[] {
  const { scheduled, asNeeded } = medicinesByStatus(records, today);
  return [...scheduled, ...asNeeded];
}

/** In an order that a tick does not change: by first time of day, then by name. */
export function medicinesByStatus(
  records: Records,
  today: Day,
): Record<MedicineStatus, Medicine[]> {
  const lists: Record<MedicineStatus, Medicine[]> = { scheduled: [], asNeeded: [], stopped: [] };
  const keyOf = (medicine: Medicine): string =>
    `${medicine.asNeeded ? '' : timesOf(medicine)[0]}${medicine.title.toLowerCase()}`;
  for (const medicine of allMedicines(records).sort((a, b) => compareText(keyOf(a), keyOf(b))))
    lists[medicineStatus(records, medicine, today)].push(medicine);
  return lists;
}

/** The medicines to refill by the day `until`, soonest first. Those that are low are due today. */
export function refillsDue(
  records: Records,
  today: Day,
  until = today,
): { medicine: Medicine; day: Day }[] {
  return allMedicines(records)
    .flatMap((medicine) => {
      const day = supplyOf(records, medicine, today)?.refillDay;
      return day && day <= until ? { medicine, day } : [];
    })
    .sort((a, b) => compareText(a.day, b.day));
}
