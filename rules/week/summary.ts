import { agendaBetween } from '@/rules/agenda/agenda';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { endsBefore, type Progress, progressOf } from '@/rules/agenda/today';
import { isLeftOver } from '@/rules/agenda/todaySections';
import { activeHabits } from '@/rules/habits/order';
import { type HabitDay, habitDays } from '@/rules/habits/overview';
import type { Habit } from '@/rules/habits/schema';
import { type Average, averagesOf } from '@/rules/health/averages';
import { holds } from '@/rules/health/periods';
import { chartUnit, readingsBetween } from '@/rules/health/readings';
import { VITAL_TYPES } from '@/rules/health/units';
import type { Medicine } from '@/rules/medicines/dose';
import { medicinesByStatus, shareTaken } from '@/rules/medicines/overview';
import { memoize } from '@/rules/memoize';
import { type Ledger, ledgerBetween } from '@/rules/money/ledger';
import { lastDayOf } from '@/rules/planner/occurrences';
import { periodOf } from '@/rules/planner/periods';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { addDays, type Day, earlier, type Period } from '@/rules/time/days';
import { FIRST_TIME, type LocalTime } from '@/rules/time/localTime';
import { type Moment, userDayOf } from '@/rules/time/moment';

/** What happened in a week. Each list is empty where the week has nothing of its kind. */
export interface WeekSummary {
  period: Period;
  /** A task belongs to the week in which it is due, or without a date to that in which it was done. */
  tasks: Progress & { dated: AgendaEntry[]; undated: PlannerItem[] };
  habits: (Progress & { habit: Habit; days: HabitDay[] })[];
  doses: (Progress & { medicine: Medicine })[];
  /** Null when neither week has any. */
  spending: { week: Ledger; weekBefore: Ledger } | null;
  /** Each vital's overall average, or for sugar one for each context. */
  vitals: Average[];
}

export function sumProgress(parts: Progress[]): Progress {
  return parts.reduce(
    (sum, { done, total }) => ({ done: sum.done + done, total: sum.total + total }),
    { done: 0, total: 0 },
  );
}

const doneUndatedIn = memoize((items: readonly PlannerItem[]) =>
  items.filter(({ start, done }) => !start && done),
);

function tasksOf(
  { plannerItems }: Records,
  entries: AgendaEntry[],
  period: Period,
  now: Moment,
): WeekSummary['tasks'] {
  const dated = entries
    .filter((entry) => entry.kind === 'task' && entry.day === lastDayOf(entry))
    .filter(
      (task) => !endsBefore(task, period.from, now) && endsBefore(task, addDays(period.to, 1), now),
    );
  const undated = plannerItems
    .batchesOutsideMonths()
    .flatMap(doneUndatedIn)
    .filter(({ doneAt }) => doneAt && holds(period, userDayOf(doneAt, now)));
  const { done, total } = progressOf(dated);
  return { dated, undated, done: done + undated.length, total: total + undated.length };
}

function habitsOf(
  records: Records,
  entries: AgendaEntry[],
  { from, to }: Period,
  today: Day,
): WeekSummary['habits'] {
  const soFar = entries.filter(({ kind, day }) => kind === 'habit' && day <= earlier(today, to));
  return activeHabits(records)
    .map((habit) => {
      const days = habitDays(records, habit, from, to, today);
      const spared = days.find(({ state }) => state === 'spared')?.day;
      const due = soFar.filter(
        ({ occurrence, day }) => occurrence.id === habit.id && day !== spared,
      );
      return { habit, days, ...progressOf(due) };
    })
    .filter(({ days }) => days.some(({ state }) => state !== 'unscheduled'));
}

function dosesOf(records: Records, period: Period, now: Moment): WeekSummary['doses'] {
  const { scheduled, asNeeded, stopped } = medicinesByStatus(records, now.today);
  return [...scheduled, ...asNeeded, ...stopped].flatMap((medicine) => {
    const { taken, due } = shareTaken(records, medicine, period, now.local, now.dayEnd);
    return due > 0 ? { medicine, done: taken, total: due } : [];
  });
}

function spendingOf(records: Records, { from }: Period): WeekSummary['spending'] {
  const weekFrom = (first: Day): Ledger => ({
    ...ledgerBetween(records, first, addDays(first, 6)),
    incomes: [],
  });
  const [week, weekBefore] = [weekFrom(from), weekFrom(addDays(from, -7))];
  const hasAny = ({ expenses, refunds }: Ledger): boolean => expenses.length + refunds.length > 0;
  return hasAny(week) || hasAny(weekBefore) ? { week, weekBefore } : null;
}

/** The last of the user's days can reach into the next date. */
function datesOf({ from, to }: Period): Period {
  return { from, to: addDays(to, 1) };
}

function vitalsOf(records: Records, period: Period, now: Moment): WeekSummary['vitals'] {
  return VITAL_TYPES.flatMap((type) => {
    const readings = readingsBetween(records.vitals, type, datesOf(period)).filter(({ at }) =>
      holds(period, userDayOf(at, now)),
    );
    if (readings.length === 0) return [];
    const averages = averagesOf({ type, unit: chartUnit(records, type), readings });
    return averages.find(({ of }) => !of) ?? averages;
  });
}

/** The user's week that holds `day`. */
export function weekSummary(records: Records, day: Day, now: Moment): WeekSummary {
  const period = periodOf('week', day, records.settings.weekStart);
  const agenda = agendaBetween(records, period.from, datesOf(period).to, now);
  const entries = [...agenda.keys()].sort().flatMap((each) => agenda.get(each)!);
  return {
    period,
    tasks: tasksOf(records, entries, period, now),
    habits: habitsOf(records, entries, period, now.today),
    doses: dosesOf(records, period, now),
    spending: spendingOf(records, period),
    vitals: vitalsOf(records, period, now),
  };
}

export function hasFigures({ tasks, habits, doses, spending, vitals }: WeekSummary): boolean {
  return !!spending || tasks.total + habits.length + doses.length + vitals.length > 0;
}

/** Those ticked from the time `since` on keep their place, so that a tick moves nothing. */
export function tasksLeftOver(
  { tasks }: WeekSummary,
  now: Moment,
  since: LocalTime,
): AgendaEntry[] {
  return tasks.dated.filter((task) =>
    isLeftOver((task.recordedAt ?? FIRST_TIME) >= since ? { ...task, state: 'open' } : task, now),
  );
}

/** Today offers the week on its last day, if there is anything to look back on. */
export function isWeekOffered(records: Records, now: Moment): boolean {
  const { to } = periodOf('week', now.today, records.settings.weekStart);
  return to === now.today && hasFigures(weekSummary(records, to, now));
}
