import type { Format } from '@/components/common/format';
import type { Medicine } from '@/rules/medicines/dose';
import type { Supply } from '@/rules/medicines/stock';
import { recentUse } from '@/rules/medicines/taken';
import { describeAmount, formatQuantity } from '@/rules/medicines/wording';
import type { Records } from '@/rules/records/records';
import { daysBetween } from '@/rules/time/days';
import { clockOf, dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { countOf, joinDetails } from '@/rules/words';

/** "46 left · until 31 Jan", "12 left · 6 days". */
export function describeSupply(
  { dose: { unit } }: Medicine,
  supply: Supply,
  format: Format,
): string {
  const { left, isLow, lastCovered, daysLeft, coversCourse } = supply;
  if (left === 0) return 'None left';
  const until = lastCovered && `until ${format.day(dayOf(lastCovered), 'short')}`;
  return joinDetails(
    `${formatQuantity({ quantity: left, unit }, format.decimalMark)} left`,
    isLow && daysLeft ? countOf(daysLeft, 'day') : until,
    coversCourse && 'enough for the course',
  );
}

/** "Last taken 09:10" above "2 tablets in the past 24 hours". */
export function describeRecentUse(
  records: Records,
  medicine: Medicine,
  now: Moment,
  format: Format,
): string {
  const { lastTaken, quantity } = recentUse(records, medicine, now);
  const { dose } = medicine;
  if (!lastTaken) return joinDetails(describeAmount(dose, format.decimalMark), 'not taken yet');
  const day =
    ['', 'yesterday '][daysBetween(dayOf(lastTaken), now.calendarDay)] ??
    `${format.day(dayOf(lastTaken))} `;
  const amount = quantity > 0 ? describeAmount({ ...dose, quantity }, format.decimalMark) : 'None';
  return `Last taken ${day}${format.clock(clockOf(lastTaken))}\n${amount} in the past 24 hours`;
}
