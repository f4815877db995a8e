import type { Format } from '@/components/common/format';
import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { PlannerItem } from '@/rules/planner/schema';
import { cityOf } from '@/rules/planner/zoneChoices';
import { describeRepeatAfter } from '@/rules/recurrence/repeatAfter';
import { clockOf, dayOf, type LocalTime, minutesBetween } from '@/rules/time/localTime';
import { countOf, joinDetails } from '@/rules/words';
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
  // "22:00–06:30" can only end the next morning.
  const isOneNight = dayOf(start) === entry.day && minutesBetween(start, end) < DAY_MINUTES;
  return isOneNight || dayOf(start) === dayOf(end)
    ? `${from}–${format.clock(clockOf(end))}`
    : `${from} – ${dateAndClock(end, format)}`;
}

/** "14:30–15:15", "All day", or the kind for what has no time. */
export function describeWhen(entry: AgendaEntry, format: Format): string {
  const { kind, allDay, end, day, pinned } = entry;
  if (kind === 'habit' || kind === 'bill' || kind === 'expiry') return KINDS[kind].name;
  if (allDay)
    return end && dayOf(end) > day
      ? `All day, until ${format.day(dayOf(end), 'short')}`
      : kind === 'task'
        ? 'Any time'
        : 'All day';
  return joinDetails(
    describeTimes(entry, format),
    pinned && `${format.clock(clockOf(pinned.start))} in ${cityOf(pinned.zone)}`,
  );
}

/** "2 of 5 steps". */
export function describeSteps(item: PlannerItem | undefined): string | undefined {
  if (!item?.steps?.length) return undefined;
  return `${item.steps.filter(({ checked }) => checked).length} of ${countOf(item.steps.length, 'step')}`;
}

/** What a row says of a task, an event or an appointment besides its time. */
export function describeItem(item: PlannerItem | undefined): string {
  return joinDetails(
    item?.place,
    describeSteps(item),
    item?.repeatAfter && describeRepeatAfter(item.repeatAfter),
  );
}

/** The time and the rest. A task for any time of its day needs no word on that if it has others. */
export function describeEntry(entry: AgendaEntry, format: Format, status?: string): string {
  const about = describeItem(entry.item);
  const isAnyTime = entry.kind === 'task' && entry.allDay && !entry.end;
  return joinDetails(!(about && isAnyTime) && describeWhen(entry, format), status, about);
}

/** "done 08:04" or "skipped". */
export function describeOutcome(entry: AgendaEntry, format: Format): string | undefined {
  if (entry.state === 'skipped') return 'skipped';
  return entry.recordedAt && `done ${clockOrDate(entry.recordedAt, entry, format)}`;
}
