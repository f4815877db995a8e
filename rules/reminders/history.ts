import { markOf } from '@/rules/agenda/marks';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { type Day, monthOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Reminder } from './schema';
import { LAST_TIME, slotsBetween } from './slots';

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
  for (const slot of slotsBetween(reminder, atClock(from, START_OF_DAY), to))
    rows.set(slot, { slot });
  const lastSlot = atClock(dayOf(to), END_OF_DAY);
  for (const [month, marks] of records.occurrenceMarks.parts) {
    if (month < monthOf(from) || month > monthOf(to)) continue;
    for (const mark of marks) {
      const { ownerId, slot } = mark;
      if (ownerId === reminder.id && slot >= from && slot <= lastSlot)
        rows.set(slot, { slot, mark });
    }
  }
  return [...rows.keys()]
    .sort()
    .reverse()
    .map((slot) => rows.get(slot)!);
}

/** Whether anything was ever recorded for a repeat. */
export function hasHistory({ occurrenceMarks }: Records, { id, recurrence }: Reminder): boolean {
  const months = [...occurrenceMarks.parts.values()];
  return !!recurrence && months.some((marks) => marks.some(({ ownerId }) => ownerId === id));
}

/** The next times from `from` on that are neither done nor skipped. */
export function nextOpenSlots(
  records: Records,
  reminder: Reminder,
  from: LocalTime,
  limit: number,
  to = LAST_TIME,
): LocalTime[] {
  const slots = slotsBetween(reminder, from, to, limit);
  const open = slots.filter((slot) => !markOf(records, reminder.id, slot));
  if (slots.length < limit || open.length === limit) return open;
  return open.concat(
    nextOpenSlots(records, reminder, addMinutes(slots.at(-1)!, 1), limit - open.length, to),
  );
}
