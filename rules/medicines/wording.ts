import { type DecimalMark, formatNumber } from '@/rules/decimals';
import type { Records } from '@/rules/records/records';
import { describeRecurrence } from '@/rules/recurrence/describe';
import type { Reminder } from '@/rules/reminders/schema';
import { finalSlot, timesOf } from '@/rules/reminders/slots';
import { addDays, type Day } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { formatClock, formatDay, formatNearDay } from '@/rules/time/wording';
import { countOf, joinDetails } from '@/rules/words';
import { stepsFrom } from './dose';
import type { Amount, Dose, DoseUnit } from './schema';
import type { Supply } from './stock';

const FRACTIONS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export function isMeasure(unit: DoseUnit): boolean {
  return unit === 'ml' || unit === 'mg';
}

/** In the plural unless a quantity says otherwise. */
export function doseUnitName(unit: DoseUnit, quantity = 0): string {
  if (isMeasure(unit) || (quantity > 0 && quantity <= 1)) return unit;
  return unit === 'patch' ? 'patches' : `${unit}s`;
}

/** "1½" of what is counted, and "2.5" of what is measured. */
export function formatQuantity({ quantity, unit }: Amount, mark: DecimalMark): string {
  const fraction = !isMeasure(unit) && FRACTIONS[quantity % 1];
  return fraction ? `${Math.floor(quantity) || ''}${fraction}` : formatNumber(quantity, mark, 3);
}

/** "½ tablet", "2 capsules", "2.5 ml". */
export function describeAmount(amount: Amount, mark: DecimalMark): string {
  return `${formatQuantity(amount, mark)} ${doseUnitName(amount.unit, amount.quantity)}`;
}

/** "1 tablet", or what remains of a taper: "3 tablets until 9 Jan, then 2, then 1". */
export function describeDose(dose: Dose, today: Day, mark: DecimalMark): string {
  const [step, ...rest] = stepsFrom(dose, today).map((each) => ({ ...each, unit: dose.unit }));
  if (!dose.taper || !step?.days) return describeAmount(dose, mark);
  const span =
    dose.taper.from >= today
      ? `for ${countOf(step.days, 'day')}`
      : step.days === 1
        ? 'today'
        : `until ${formatDay(addDays(today, step.days - 1), 'short', today)}`;
  const following = rest.map((each) => formatQuantity(each, mark));
  return [`${describeAmount(step, mark)} ${span}`, ...following].join(', then ');
}

/**
 * "Daily · 08:00, 20:00", or "As needed". A count is given as the day on which it runs out.
 * `brief` is for after a dose, where times alone mean every day.
 */
export function describeSchedule(
  records: Records,
  reminder: Reminder,
  { today, clock24, weekStart }: { today: Day; clock24: boolean; weekStart: number },
  { brief = false } = {},
): string {
  if (reminder.asNeeded) return 'As needed';
  const start = dayOf(reminder.at);
  const last = finalSlot(records, reminder);
  const end = last && { count: undefined, until: dayOf(last) };
  const days = reminder.recurrence
    ? describeRecurrence({ ...reminder.recurrence, ...end }, start, weekStart)
    : formatNearDay(start, today);
  const goesWithoutSaying =
    brief &&
    start <= addDays(today, 1) &&
    ((reminder.recurrence?.kind === 'daily' && !last) || !!reminder.dose?.taper);
  const begins =
    brief &&
    reminder.recurrence &&
    start > addDays(today, 1) &&
    `from ${formatDay(start, 'short', today)}`;
  return joinDetails(
    !goesWithoutSaying && days,
    begins,
    timesOf(reminder)
      .map((time) => formatClock(time, clock24))
      .join(', '),
  );
}

export function describeRunningOut({ left, lastCovered }: Supply, today: Day): string {
  if (lastCovered) return `Lasts until ${formatDay(dayOf(lastCovered), 'medium', today)}`;
  return left > 0 ? 'Running low' : 'None left';
}
