import { markOf } from '@/rules/agenda/marks';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import type { Reminder } from '@/rules/reminders/schema';
import { type Day, daysBetween } from '@/rules/time/days';
import { type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import type { Amount, Dose, TaperStep } from './schema';

export type Medicine = Reminder & { dose: Dose };

export function isMedicine(reminder?: Reminder): reminder is Medicine {
  return reminder?.dose !== undefined;
}

const medicinesIn = memoize((reminders: readonly Reminder[]) => reminders.filter(isMedicine));

/** Stopped and finished ones too. */
export function allMedicines({ reminders }: Records): Medicine[] {
  return reminders.batchesOutsideMonths().flatMap(medicinesIn);
}

/** What remains of a taper from `day` on, that day included. */
export function stepsFrom({ taper }: Dose, day: Day): TaperStep[] {
  if (!taper) return [];
  let gone = Math.max(0, daysBetween(taper.from, day));
  return taper.steps.flatMap((step) => {
    if (!step.days) return step;
    const days = step.days - gone;
    gone = Math.max(0, -days);
    return days > 0 ? { ...step, days } : [];
  });
}

/** The day of a taper in which a time falls. */
export function doseDayOf({ taper }: Dose, time: LocalTime): Day {
  return userDayOf(time, { dayEnd: taper?.dayEnd ?? START_OF_DAY });
}

export function amountOn(dose: Dose, day: Day): Amount {
  return { quantity: (stepsFrom(dose, day)[0] ?? dose).quantity, unit: dose.unit };
}

/** What was taken at `slot`, or else what was due then. Nothing if it was not a medicine then. */
export function amountAt(
  records: Records,
  reminder: Reminder,
  slot: LocalTime,
): Amount | undefined {
  const { dose } = reminder.pastDoses?.find(({ lastSlot }) => slot <= lastSlot) ?? reminder;
  if (!dose) return undefined;
  const due = amountOn(dose, doseDayOf(dose, slot));
  return { ...due, quantity: markOf(records, reminder.id, slot)?.quantity ?? due.quantity };
}
