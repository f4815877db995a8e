import { markOf } from '@/rules/agenda/marks';
import type { Occurrence, OccurrenceState } from '@/rules/agenda/schema';
import { tickFillsIn } from '@/rules/medicines/missedDose';
import { timeTaken } from '@/rules/medicines/taken';
import type { Records } from '@/rules/records/records';
import { type LocalTime, minutesBetween } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { titleAt } from './titles';

const EARLY_MINUTES = 60;

/**
 * An untick forgets when a dose was taken, an early tick silences its alert, and a late one may have
 * been meant for today's dose.
 */
export interface TickWarning {
  kind: 'untick' | 'early' | 'late';
  title: string;
  time: LocalTime;
}

/** What a tap on a dose costs if it was a mistake. Most taps cost nothing. */
export function tickWarning(
  records: Records,
  { source, id, slot }: Occurrence,
  state: OccurrenceState,
  now: Moment,
): TickWarning | undefined {
  if (source !== 'reminder') return undefined;
  const reminder = records.reminders.get(id);
  if (!reminder || !reminder.recurrence) return undefined;
  const title = titleAt(reminder, slot);
  const mark = markOf(records, id, slot);
  if (state === 'open' && mark?.state === 'done')
    return { kind: 'untick', title, time: timeTaken({ ...mark, slot }) };
  if (state !== 'done') return undefined;
  if (tickFillsIn(records, id, slot, now)) return { kind: 'late', title, time: slot };
  const early = minutesBetween(now.local, slot) > EARLY_MINUTES;
  return early ? { kind: 'early', title, time: slot } : undefined;
}
