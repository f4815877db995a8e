import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { ChangeContext, Records } from '@/rules/records/records';
import { editReminder } from '@/rules/reminders/changes';
import { toReminderDraft } from '@/rules/reminders/draft';
import { addDays, daysBetween, earlier, later, type Period } from '@/rules/time/days';
import { addMinutes, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { convertZone } from '@/rules/time/zones';
import type { ItemDraft } from './draft';
import { movedDraft, type Opened } from './scope';
import { minuteOfDay } from './timeline';

const STEP_MINUTES = 15;

/** A slip of the thumb must never change when medicine is due, or when it was taken. */
export function canDrag({ occurrence: { source }, repeats, state }: AgendaEntry): boolean {
  return source === 'item' || (source === 'reminder' && !repeats && state === 'open');
}

/** The entry after a drag, in whole days and steps, and with the part that is held still in view. */
export function draggedEntry(
  entry: AgendaEntry,
  by: { days: number; minutes: number },
  { from, to }: Period,
): AgendaEntry {
  const { start, end, pinned } = entry;
  const day = earlier(later(addDays(entry.day, Math.round(by.days)), from), to);
  const edge = minuteOfDay(end && dayOf(start) < entry.day ? addMinutes(end, -1) : start);
  const steps = Math.min(
    Math.max(Math.round(by.minutes / STEP_MINUTES), -Math.floor(edge / STEP_MINUTES)),
    Math.floor((DAY_MINUTES - 1 - edge) / STEP_MINUTES),
  );
  const minutes = daysBetween(entry.day, day) * DAY_MINUTES + steps * STEP_MINUTES;
  return {
    ...entry,
    day,
    start: addMinutes(start, minutes),
    end: end && addMinutes(end, minutes),
    pinned: pinned && { ...pinned, start: addMinutes(pinned.start, minutes) },
  };
}

/** The draft of an occurrence that was dropped at a time on the phone's clock. */
export function droppedDraft(opened: Opened, start: LocalTime, phoneZone: string): ItemDraft {
  const ownStart = convertZone(start, phoneZone, opened.draft.zone ?? phoneZone);
  return movedDraft(opened, opened.draft, ownStart);
}

export function moveReminder(
  records: Records,
  id: string,
  at: LocalTime,
  context: ChangeContext,
): Records {
  const reminder = records.reminders.get(id);
  if (!reminder || reminder.recurrence) return records;
  const draft = { ...toReminderDraft(reminder), day: dayOf(at), times: [clockOf(at)] };
  return editReminder(records, id, draft, context);
}
