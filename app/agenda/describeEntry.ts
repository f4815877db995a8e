import type { Format } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { KINDS } from './kinds';

function clockOrDate(time: LocalTime, { day }: AgendaEntry, format: Format): string {
  const clock = format.clock(clockOf(time));
  return dayOf(time) === day ? clock : `${format.day(dayOf(time), 'short')} ${clock}`;
}

/** "14:30–15:15", "All day", or the kind for what has no time. */
export function describeWhen(entry: AgendaEntry, format: Format): string {
  const { kind, allDay, start, end, day } = entry;
  if (kind === 'habit' || kind === 'bill') return KINDS[kind].name;
  if (allDay)
    return end && dayOf(end) > day
      ? `All day, until ${format.day(dayOf(end), 'short')}`
      : 'All day';
  if (!end) return format.clock(clockOf(start));
  const dash = dayOf(start) === dayOf(end) ? '–' : ' – ';
  return clockOrDate(start, entry, format) + dash + clockOrDate(end, entry, format);
}

/** "done 08:04" or "skipped". */
export function describeOutcome(entry: AgendaEntry, format: Format): string | undefined {
  if (entry.state === 'skipped') return 'skipped';
  return entry.recordedAt && `done ${clockOrDate(entry.recordedAt, entry, format)}`;
}
