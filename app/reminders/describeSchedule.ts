import type { Format } from '@/components/common/format';
import type { Records } from '@/rules/records/records';
import { describeRecurrence } from '@/rules/recurrence/describe';
import type { Reminder } from '@/rules/reminders/schema';
import { finalSlot, timesOf } from '@/rules/reminders/slots';
import { daysBetween } from '@/rules/time/days';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { joinDetails } from '@/rules/words';

/** "Daily · 08:00, 20:00". A count is given as the day on which it runs out. */
export function describeSchedule(records: Records, reminder: Reminder, format: Format): string {
  const start = dayOf(reminder.at);
  const last = finalSlot(records, reminder);
  const end = last && { count: undefined, until: dayOf(last) };
  const days = reminder.recurrence
    ? describeRecurrence({ ...reminder.recurrence, ...end }, start, format.weekStart)
    : format.nearDay(start);
  return joinDetails(days, timesOf(reminder).map(format.clock).join(', '));
}

/** "next at 20:00", "next tomorrow at 08:00". */
export function describeNext(next: LocalTime, format: Format): string {
  const day =
    ['', 'tomorrow '][daysBetween(format.today, dayOf(next))] ?? `${format.day(dayOf(next))} `;
  return `next ${day}at ${format.clock(clockOf(next))}`;
}
