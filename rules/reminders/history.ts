import { markOf, marksSince } from '@/rules/agenda/marks';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Day, FIRST_DAY } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Reminder } from './schema';
import { slotsBetween } from './slots';

export interface HistoryRow {
  slot: LocalTime;
  /** Absent when nothing was recorded. */
  mark?: OccurrenceMark;
}

/** Every time it was due from `from` until `to`, and whatever was ticked early on those days. Latest first. */
export function reminderHistory(
  records: Records,
  reminder: Reminder,
  from: Day,
  to: LocalTime,
): HistoryRow[] {
  const rows = new Map<LocalTime, HistoryRow>();
  for (const slot of slotsBetween(records, reminder, atClock(from, START_OF_DAY), to))
    rows.set(slot, { slot });
  for (const mark of marksSince(records.occurrenceMarks, reminder.id, from, dayOf(to)))
    rows.set(mark.slot, { slot: mark.slot, mark });
  return [...rows.keys()]
    .sort()
    .reverse()
    .map((slot) => rows.get(slot)!);
}

/** Whether anything was ever recorded for what is or was a repeat. */
export function hasHistory(records: Records, { id, recurrence, pastSchedules }: Reminder): boolean {
  return (
    !!(recurrence ?? pastSchedules) && marksSince(records.occurrenceMarks, id, FIRST_DAY).length > 0
  );
}

/** The next times from `from` on that are neither done nor skipped. */
export function nextOpenSlots(
  records: Records,
  reminder: Reminder,
  from: LocalTime,
  limit: number,
  to = LAST_TIME,
): LocalTime[] {
  const slots = slotsBetween(records, reminder, from, to, limit);
  const open = slots.filter((slot) => !markOf(records, reminder.id, slot));
  if (slots.length < limit || open.length === limit) return open;
  return open.concat(
    nextOpenSlots(records, reminder, addMinutes(slots.at(-1)!, 1), limit - open.length, to),
  );
}
