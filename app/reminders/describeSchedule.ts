import type { Format } from '@/components/common/format';
import { daysBetween } from '@/rules/time/days';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';

/** "next at 20:00", "next tomorrow at 08:00". */
export function describeNext(next: LocalTime, format: Format): string {
  const day =
    ['', clockOf(next) < format.dayEnd ? 'tomorrow night ' : 'tomorrow '][
      daysBetween(format.today, userDayOf(next, format))
    ] ?? `${format.day(dayOf(next))} `;
  return `next ${day}at ${format.clock(clockOf(next))}`;
}
