import { markOf } from '@/rules/agenda/marks';
import type { Occurrence, OccurrenceState } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Clock, clockOf, dayOf, minutesBetween } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { titleAt } from './titles';

const EARLY_MINUTES = 60;

/**
 * Names what a tap costs if it was a slip: an untick forgets when a dose was taken, and an early
 * tick silences its alert. Other taps need no word.
 */
export function describeSlip(
  records: Records,
  { source, id, slot }: Occurrence,
  state: OccurrenceState,
  now: Moment,
  formatClock: (clock: Clock) => string,
): string | undefined {
  const reminder = source === 'reminder' && records.reminders.get(id);
  if (!reminder || !reminder.recurrence) return undefined;
  const title = titleAt(reminder, slot);
  const mark = markOf(records, id, slot);

  function when(time: string): string {
    const day =
      dayOf(time) === now.today ? '' : `on ${formatDay(dayOf(time), 'short', now.today)} `;
    return `${day}at ${formatClock(clockOf(time))}`;
  }

  if (state === 'open' && mark?.state === 'done') return `Unticked ${title}, done ${when(mark.at)}`;
  return state === 'done' && minutesBetween(now.local, slot) > EARLY_MINUTES
    ? `Ticked early: ${title} will not ring ${when(slot)}`
    : undefined;
}
