import { agendaBetween } from '@/rules/agenda/agenda';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { isRoutine } from '@/rules/agenda/today';
import { habitSource } from '@/rules/habits/source';
import type { Records } from '@/rules/records/records';
import { addDays, type Day, eachDay, type Period } from '@/rules/time/days';
import { dayOf, START_OF_DAY } from '@/rules/time/localTime';
import { type Moment, timeInUserDay } from '@/rules/time/moment';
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

/** A time before the day's end is on the next date, where its alert rings. */
function atItsTime(records: Records, entry: AgendaEntry, now: Moment): AgendaEntry {
  const clock = entry.kind === 'habit' && records.habits.get(entry.occurrence.id)?.reminderTime;
  if (!clock) return entry;
  const start = timeInUserDay(entry.day, clock, now);
  return { ...entry, allDay: false, start, day: dayOf(start) };
}

function withTimedHabits(
  records: Records,
  entries: AgendaEntry[],
  day: Day,
  now: Moment,
): AgendaEntry[] {
  const eve = addDays(day, -1);
  const lastNight =
    now.dayEnd === START_OF_DAY ? [] : habitSource.entriesBetween(records, eve, eve, now);
  return [...entries, ...lastNight]
    .map((entry) => atItsTime(records, entry, now))
    .filter((entry) => entry.day === day);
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
    const entries = timesHabits ? withTimedHabits(records, found, day, now) : found;
    return { day, entries, notable: entries.filter((entry) => isNotable(records, entry)) };
  });
}
