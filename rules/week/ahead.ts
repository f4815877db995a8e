import type { AgendaEntry } from '@/rules/agenda/entry';
import { endsBefore } from '@/rules/agenda/today';
import { isUndecided, type Undecided } from '@/rules/bills/cancelBy';
import { owedBetween } from '@/rules/bills/dueDates';
import { awaitsAnswer } from '@/rules/bills/dueSoon';
import { holds } from '@/rules/health/periods';
import type { Medicine } from '@/rules/medicines/dose';
import { refillsDue } from '@/rules/medicines/overview';
import { plannerDays } from '@/rules/planner/plannerDays';
import type { Records } from '@/rules/records/records';
import { addDays, compareText, type Day, later, type Period } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';

export type Upcoming = { day: Day } & (
  { entry: AgendaEntry } | { medicine: Medicine } | { membership: Undecided }
);

export interface WeekAhead {
  /** Soonest first. A refill that is due already is still to be done, and so is among them. */
  upcoming: Upcoming[];
  owedMinor: number;
}

/** What is still to come in the week after `week`, without the routines. */
export function weekAhead(records: Records, week: Period, now: Moment): WeekAhead {
  const [from, to] = [later(addDays(week.to, 1), now.today), addDays(week.to, 7)];
  if (from > to) return { upcoming: [], owedMinor: 0 };
  const bills = records.bills.all();
  const entries = plannerDays(records, { from, to }, now)
    .flatMap(({ notable }) => notable)
    // Something of several days is listed once.
    .filter(({ state, day, start }) => state === 'open' && day === later(dayOf(start), from))
    .filter((entry) => !endsBefore(entry, from, now) && !awaitsAnswer(records, entry, from))
    .map((entry) => ({ day: entry.day, entry }));
  const memberships = bills
    .filter(isUndecided)
    .map((membership) => ({ day: membership.cancelBy.day, membership }))
    .filter(({ day }) => holds({ from, to }, day));
  return {
    upcoming: [...refillsDue(records, now.today, to), ...memberships, ...entries].sort((a, b) =>
      compareText(a.day, b.day),
    ),
    owedMinor: bills.reduce((sum, bill) => sum + owedBetween(records, bill, from, to), 0),
  };
}
