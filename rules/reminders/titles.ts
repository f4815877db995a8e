import { markOf } from '@/rules/agenda/marks';
import type { Records } from '@/rules/records/records';
import { trustedNow } from '@/rules/time/clockLog';
import { addDays, earlier } from '@/rules/time/days';
import {
  atClock,
  END_OF_DAY,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';
import { slotsBetween } from './slots';

/** What the reminder was called when it was due at `slot`. */
export function titleAt({ title, pastTitles }: Reminder, slot: LocalTime): string {
  return pastTitles?.find(({ lastSlot }) => slot <= lastSlot)?.title ?? title;
}

/** Leaves `title` on earlier days and on what has been recorded so far today. */
export function keepPastTitle(records: Records, id: string, title: string, clock: Moment): Records {
  const now = trustedNow(records.device.clock, clock);
  const reminder = records.reminders.get(id);
  if (!reminder) return records;
  const [nextOpen = LAST_TIME] = nextOpenSlots(records, reminder, now.local, 1);
  const soFar = slotsBetween(
    records,
    reminder,
    atClock(now.today, START_OF_DAY),
    earlier(nextOpen, atClock(now.today, END_OF_DAY)),
  );
  const lastSlot =
    soFar.findLast((slot) => markOf(records, id, slot)) ??
    atClock(addDays(now.today, -1), END_OF_DAY);
  const pastTitles = [...(reminder.pastTitles ?? []), { title, lastSlot }];
  return { ...records, reminders: records.reminders.put([{ ...reminder, pastTitles }]) };
}
