import { agendaBetween } from '@/rules/agenda/agenda';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { isRoutine } from '@/rules/agenda/today';
import type { Records } from '@/rules/records/records';
import { type Day, eachDay, type Period } from '@/rules/time/days';
import { atClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { hasTickedStep } from './steps';
import { habitsLast } from './timeline';

export interface PlannerDay {
  day: Day;
  entries: AgendaEntry[];
  /** The entries that set this day apart from others: all but the routines. */
  notable: AgendaEntry[];
}

export function isNotable(records: Records, entry: AgendaEntry): boolean {
  if (!entry.repeats) return true;
  // Ticking a step gives an occurrence a row of its own, but it is as routine as its repeat.
  const id = entry.item && hasTickedStep(entry.item) && entry.item.seriesId;
  return !isRoutine(records, id ? { ...entry, item: records.plannerItems.get(id) } : entry);
}

/** What sets the day apart, and then its routines. A tick moves nothing. */
export function routinesLast({ entries, notable }: PlannerDay): AgendaEntry[] {
  const keys = new Set(notable.map(({ occurrence }) => occurrenceKey(occurrence)));
  const routines = entries.filter(({ occurrence }) => !keys.has(occurrenceKey(occurrence)));
  return [...notable, ...habitsLast(routines)];
}

function atItsTime(records: Records, entry: AgendaEntry): AgendaEntry {
  const clock = entry.kind === 'habit' && records.habits.get(entry.occurrence.id)?.reminderTime;
  return clock ? { ...entry, allDay: false, start: atClock(entry.day, clock) } : entry;
}

/** Every day of a period. With `timesHabits`, a habit that has a time sits at that time. */
export function plannerDays(
  records: Records,
  { from, to }: Period,
  now: Moment,
  timesHabits = false,
): PlannerDay[] {
  const agenda = agendaBetween(records, from, to, now);
  return eachDay(from, to).map((day) => {
    const found = agenda.get(day) ?? [];
    const entries = timesHabits ? found.map((entry) => atItsTime(records, entry)) : found;
    return { day, entries, notable: entries.filter((entry) => isNotable(records, entry)) };
  });
}
