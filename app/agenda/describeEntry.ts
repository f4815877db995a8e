import type { Format } from '@/components/common/format';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { cityOf } from '@/rules/planner/zoneChoices';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { joinDetails } from '@/rules/words';
import { KINDS } from './kinds';

function dateAndClock(time: LocalTime, format: Format): string {
  return `${format.day(dayOf(time), 'short')} ${format.clock(clockOf(time))}`;
}

function clockOrDate(time: LocalTime, { day }: AgendaEntry, format: Format): string {
  return dayOf(time) === day ? format.clock(clockOf(time)) : dateAndClock(time, format);
}

function describeTimes(entry: AgendaEntry, format: Format): string {
  const { start, end } = entry;
  if (!end) return format.clock(clockOf(start));
  const from = clockOrDate(start, entry, format);
  return dayOf(start) === dayOf(end)
    ? `${from}–${format.clock(clockOf(end))}`
    : `${from} – ${dateAndClock(end, format)}`;
}

/** "14:30–15:15", "All day", or the kind for what has no time. */
export function describeWhen(entry: AgendaEntry, format: Format): string {
  const { kind, allDay, end, day, pinned } = entry;
  if (kind === 'habit' || kind === 'bill') return KINDS[kind].name;
  if (allDay)
    return end && dayOf(end) > day
      ? `All day, until ${format.day(dayOf(end), 'short')}`
      : 'All day';
  return joinDetails(
    describeTimes(entry, format),
    pinned && `${format.clock(clockOf(pinned.start))} in ${cityOf(pinned.zone)}`,
  );
}

/** "done 08:04" or "skipped". */
export function describeOutcome(entry: AgendaEntry, format: Format): string | undefined {
  if (entry.state === 'skipped') return 'skipped';
  return entry.recordedAt && `done ${clockOrDate(entry.recordedAt, entry, format)}`;
}
