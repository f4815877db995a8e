import { billsDueSoon } from '@/rules/bills/dueSoon';
import { overdueUntil } from '@/rules/medicines/missedDose';
import { memoize } from '@/rules/memoize';
import { missedTasks } from '@/rules/planner/missed';
import { lastDayOf } from '@/rules/planner/occurrences';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { isRoutineRule } from '@/rules/recurrence/compare';
import { dueAgainAt, missedReminders } from '@/rules/reminders/missed';
import { addDays, compareText, type Day } from '@/rules/time/days';
import {
  atClock,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
  makeClock,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { agendaBetween } from './agenda';
import type { AgendaEntry } from './entry';

const EVENING = makeClock(18);

export interface TodayAgenda {
  /** A row dealt with today stays, ticked, until the day ends. */
  overdue: AgendaEntry[];
  schedule: AgendaEntry[];
  habits: AgendaEntry[];
  bills: AgendaEntry[];
  /** Without the daily routines, the rest of what begins tonight, and bills, which have their own section. */
  tomorrow: AgendaEntry[];
  undated: PlannerItem[];
}

export function isEvening({ local, today }: Moment): boolean {
  return local >= atClock(today, EVENING);
}

/** Whether it was over before one of the user's days began. */
export function endsBefore(entry: AgendaEntry, day: Day, { dayEnd }: Moment): boolean {
  if (entry.allDay || entry.kind === 'habit') return lastDayOf(entry) < day;
  const first = atClock(day, dayEnd);
  return entry.end ? entry.end <= first : entry.start < first;
}

/** Whether it belongs to an earlier day, be it done or not. */
export function isFromEarlier(entry: AgendaEntry, now: Moment): boolean {
  return endsBefore(entry, now.today, now);
}

/** An event or an appointment that is over needs no tick. */
export function hasPassed({ kind, allDay, start, end }: AgendaEntry, now: LocalTime): boolean {
  if (allDay || (kind !== 'event' && kind !== 'appointment')) return false;
  return end ? end <= now : start < now;
}

/** Habits, and whatever else comes round every day. */
export function isRoutine(
  records: Records,
  { occurrence: { source, id }, item }: AgendaEntry,
): boolean {
  if (source === 'habit' || source === 'bill') return source === 'habit';
  return isRoutineRule((item ?? records.reminders.get(id))?.recurrence);
}

const undatedIn = memoize((items: readonly PlannerItem[]) => items.filter(({ start }) => !start));

/** What was missed before today's date, and in its small hours while they were still yesterday. */
function missedEntries(records: Records, onDate: AgendaEntry[], now: Moment): AgendaEntry[] {
  const dayStart = atClock(now.today, now.dayEnd);
  const lastNight = onDate
    .filter((entry) => ['task', 'reminder'].includes(entry.kind) && isFromEarlier(entry, now))
    .map((entry) => {
      const reminder = entry.kind === 'reminder' && records.reminders.get(entry.occurrence.id);
      return reminder
        ? { ...entry, dueAgainAt: dueAgainAt(records, reminder, entry.start, now) }
        : entry;
    });
  const isReplaced = ({ occurrence, kind, start, dueAgainAt }: AgendaEntry): boolean =>
    lastNight.some(
      (next) =>
        next.occurrence.id === occurrence.id &&
        next.start > start &&
        (next.state === 'open' || kind === 'task' || next.start === dueAgainAt),
    );
  return [...missedReminders(records, now), ...missedTasks(records, now), ...lastNight]
    .filter((entry) =>
      entry.state === 'open' ? !isReplaced(entry) : (entry.recordedAt ?? FIRST_TIME) >= dayStart,
    )
    .map((entry) =>
      entry.kind === 'reminder'
        ? { ...entry, overdueUntil: overdueUntil(records, entry.occurrence.id, entry.start) }
        : entry,
    )
    .sort((a, b) => compareText(b.start, a.start));
}

export function todayAgenda(records: Records, now: Moment): TodayAgenda {
  const { today, dayEnd } = now;
  const dates = agendaBetween(records, today, addDays(today, 2), now);
  const on = (date: Day): AgendaEntry[] => dates.get(date) ?? [];

  /** A user's day leaves its date's small hours to the day before, and takes those of the next. */
  function scheduleOf(day: Day): AgendaEntry[] {
    const next = addDays(day, 1);
    const [midnight, end] = [atClock(next, START_OF_DAY), atClock(next, dayEnd)];
    return on(day)
      .filter((entry) => !endsBefore(entry, day, now))
      .concat(on(next).filter(({ allDay, start }) => !allDay && start >= midnight && start < end))
      .filter(({ kind }) => kind !== 'habit' && kind !== 'bill' && kind !== 'expiry');
  }

  const tomorrow = addDays(today, 1);
  const isNews = (entry: AgendaEntry): boolean =>
    (entry.allDay || entry.start >= atClock(tomorrow, dayEnd)) && !isRoutine(records, entry);
  return {
    overdue: missedEntries(records, on(today), now),
    schedule: scheduleOf(today),
    habits: on(today).filter(({ kind }) => kind === 'habit'),
    bills: billsDueSoon(records, now),
    tomorrow: scheduleOf(tomorrow).filter(isNews),
    undated: records.plannerItems
      .batchesOutsideMonths()
      .flatMap(undatedIn)
      .filter(({ done, doneAt = FIRST_TIME }) => !done || doneAt >= atClock(today, dayEnd)),
  };
}

/**
 * Drops a missed dose once the same one has come round again. Side by side, the two invite a double
 * dose, or a tick on the wrong one.
 */
export function withoutOvertaken(agenda: TodayAgenda, now: LocalTime): TodayAgenda {
  const reached = agenda.schedule.filter(
    ({ kind, start, state }) => kind === 'reminder' && (start <= now || state !== 'open'),
  );
  const overdue = agenda.overdue.filter(
    ({ occurrence: { id }, dueAgainAt, overdueUntil: until = LAST_TIME, state }) =>
      state !== 'open' ||
      (until > now &&
        !reached.some(({ occurrence, start }) => occurrence.id === id && start === dueAgainAt)),
  );
  return overdue.length === agenda.overdue.length ? agenda : { ...agenda, overdue };
}

export interface Progress {
  done: number;
  total: number;
}

/** Skipped and optional entries count neither way. Given the time, events that are over count as done. */
export function progressOf(entries: AgendaEntry[], now = FIRST_TIME): Progress {
  const counted = entries.filter(({ state, optional }) => state !== 'skipped' && !optional);
  return {
    done: counted.filter((entry) => entry.state === 'done' || hasPassed(entry, now)).length,
    total: counted.length,
  };
}
