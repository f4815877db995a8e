import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { ChangeContext, Records } from '@/rules/records/records';
import { editReminder } from '@/rules/reminders/changes';
import { toReminderDraft } from '@/rules/reminders/draft';
import { addDays, daysBetween, earlier, later, type Period } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  type LocalTime,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { convertZone } from '@/rules/time/zones';
import type { ItemDraft } from './draft';
import { lastDayOf } from './occurrences';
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

export type Edge = 'start' | 'end';

/** Only an edge that is the item's own, and not where midnight cuts it. */
export function canResize({ occurrence, day, start, end }: AgendaEntry, edge: Edge): boolean {
  if (occurrence.source !== 'item' || !end) return false;
  return day === (edge === 'start' ? dayOf(start) : lastDayOf({ start, end }));
}

/** The entry with one edge moved by whole steps. The edge stays in its day, and short of the other. */
export function resizedEntry(entry: AgendaEntry, edge: Edge, minutes: number): AgendaEntry {
  const { day, start, end } = entry;
  const by = Math.round(minutes / STEP_MINUTES) * STEP_MINUTES;
  if (!end || by === 0) return entry;
  const least = Math.min(STEP_MINUTES, minutesBetween(start, end));
  const dawn = atClock(day, START_OF_DAY);
  const midnight = addMinutes(dawn, DAY_MINUTES);
  if (edge === 'start')
    return {
      ...entry,
      start: later(
        dawn,
        earlier(addMinutes(start, by), addMinutes(earlier(end, midnight), -least)),
      ),
      pinned: undefined,
    };
  return {
    ...entry,
    end: earlier(midnight, later(addMinutes(end, by), addMinutes(later(start, dawn), least))),
  };
}

/** The draft of an occurrence that was dropped at a time on the phone's clock. */
export function droppedDraft(opened: Opened, start: LocalTime, phoneZone: string): ItemDraft {
  const ownStart = convertZone(start, phoneZone, opened.draft.zone ?? phoneZone);
  return movedDraft(opened, opened.draft, ownStart);
}

export function resizedDraft(
  opened: Opened,
  { start, end }: AgendaEntry,
  phoneZone: string,
): ItemDraft {
  const ownEnd = end && convertZone(end, phoneZone, opened.draft.zone ?? phoneZone);
  return { ...droppedDraft(opened, start, phoneZone), end: ownEnd };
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
