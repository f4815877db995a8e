import { cancelBySource } from '@/rules/bills/cancelBy';
import { billSource } from '@/rules/bills/source';
import { expirySource } from '@/rules/documents/expiry';
import { groupBy } from '@/rules/groupBy';
import { habitSource } from '@/rules/habits/source';
import { refillSource } from '@/rules/medicines/refillSource';
import { itemSource } from '@/rules/planner/source';
import type { ChangeContext, Records } from '@/rules/records/records';
import { reminderSource } from '@/rules/reminders/source';
import { compareText, type Day } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import type { AgendaEntry, AgendaSource, Outline } from './entry';
import type { Occurrence, OccurrenceState } from './schema';

export const SOURCES: Record<Occurrence['source'], AgendaSource> = {
  reminder: reminderSource,
  item: itemSource,
  habit: habitSource,
  bill: billSource,
  expiry: expirySource,
  cancelBy: cancelBySource,
  refill: refillSource,
};

function inDayOrder(a: AgendaEntry, b: AgendaEntry): number {
  if (a.allDay !== b.allDay) return a.allDay ? -1 : 1;
  return compareText(a.start, b.start);
}

/** What is on each day of an inclusive range: all-day entries first, then by time. Empty days are absent. */
export function agendaBetween(
  records: Records,
  from: Day,
  to: Day,
  now: Moment,
  outline?: Outline,
): Map<Day, AgendaEntry[]> {
  const entries = Object.values(SOURCES).reduce<AgendaEntry[]>(
    (all, source) => all.concat(source.entriesBetween(records, from, to, now, outline)),
    [],
  );
  const days = groupBy(entries, (entry) => entry.day);
  for (const dayEntries of days.values()) dayEntries.sort(inDayOrder);
  return days;
}

export function agendaOn(records: Records, day: Day, now: Moment): AgendaEntry[] {
  return agendaBetween(records, day, day, now).get(day) ?? [];
}

/** The one way to tick, skip or reopen anything, from a screen or from an alert. */
export function setOccurrenceState(
  records: Records,
  occurrence: Occurrence,
  state: OccurrenceState,
  context: ChangeContext,
): Records {
  return SOURCES[occurrence.source].setState(records, occurrence, state, context);
}
