import { billsDueSoon } from '@/rules/bills/dueSoon';
import { memoize } from '@/rules/memoize';
import { missedTasks, moveItemToDay } from '@/rules/planner/missed';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { missedReminders, moveReminderToToday } from '@/rules/reminders/missed';
import type { Day } from '@/rules/time/days';
import { compareText } from '@/rules/time/days';
import { dayOf, FIRST_TIME, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { agendaOn } from './agenda';
import type { AgendaEntry } from './entry';
import { withoutSnoozes } from './marks';
import type { Occurrence } from './schema';

export interface TodayAgenda {
  /** A row dealt with today stays, ticked, until the day ends. */
  overdue: AgendaEntry[];
  schedule: AgendaEntry[];
  habits: AgendaEntry[];
  bills: AgendaEntry[];
  undated: PlannerItem[];
}

const undatedIn = memoize((items: readonly PlannerItem[]) => items.filter(({ start }) => !start));

/** Tasks with no date that are open, or were ticked today. */
function undatedTasks(records: Records, today: Day): PlannerItem[] {
  return records.plannerItems
    .batches()
    .flatMap(undatedIn)
    .filter(({ done, doneAt = FIRST_TIME }) => !done || dayOf(doneAt) >= today);
}

export function todayAgenda(records: Records, now: Moment): TodayAgenda {
  const entries = agendaOn(records, now.today, now);
  return {
    overdue: [...missedReminders(records, now), ...missedTasks(records, now)].sort((a, b) =>
      compareText(b.start, a.start),
    ),
    schedule: entries.filter(({ kind }) => kind !== 'habit' && kind !== 'bill'),
    habits: entries.filter(({ kind }) => kind === 'habit'),
    bills: billsDueSoon(records, now),
    undated: undatedTasks(records, now.today),
  };
}

/**
 * Drops a reminder's missed time once the same dose has come round again. Side by side, the two
 * invite a double dose, or a tick on the wrong one.
 */
export function withoutOvertaken(agenda: TodayAgenda, now: LocalTime): TodayAgenda {
  const reached = agenda.schedule.filter(
    ({ kind, start, state }) => kind === 'reminder' && (start <= now || state !== 'open'),
  );
  const overdue = agenda.overdue.filter(
    ({ occurrence, dueAgainAt, state }) =>
      state !== 'open' ||
      !reached.some((again) => again.occurrence.id === occurrence.id && again.start === dueAgainAt),
  );
  return overdue.length === agenda.overdue.length ? agenda : { ...agenda, overdue };
}

/** Skipped entries count neither way. */
export function progressOf(entries: AgendaEntry[]): { done: number; total: number } {
  return {
    done: entries.filter(({ state }) => state === 'done').length,
    total: entries.filter(({ state }) => state !== 'skipped').length,
  };
}

/** Repeats never move, so yesterday's tablets cannot land beside today's. */
export function moveToToday(records: Records, occurrence: Occurrence, now: Moment): Records {
  const { source, id } = occurrence;
  const moved =
    source === 'reminder'
      ? moveReminderToToday(records, id, now)
      : moveItemToDay(records, id, now.today, now);
  return moved === records ? records : withoutSnoozes(moved, id);
}
