import { isSameData } from '@/rules/sameData';
import { compareText } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { AgendaEntry } from './entry';
import { canMove } from './move';
import { occurrenceKey } from './schema';
import { hasPassed, isEvening, isFromEarlier, type TodayAgenda } from './today';

/** How many overdue tasks and one-off reminders show before the fold. */
const OVERDUE_ROWS = 3;

/** How the day stood when the user came to it. Rows are placed by this, so a tick moves nothing. */
export interface Visit {
  /** The keys of what was done, skipped or over. */
  settled: ReadonlySet<string>;
  /** Whether those gather in a fold. */
  foldsDone: boolean;
  doses: AgendaEntry[];
}

export type SectionName =
  'overdue' | 'moreOverdue' | 'schedule' | 'habits' | 'bills' | 'tomorrow' | 'done';

export type TodaySections = Record<SectionName, AgendaEntry[]>;

function entriesOf({ overdue, schedule, habits, bills }: TodayAgenda): AgendaEntry[] {
  return [...overdue, ...schedule, ...habits, ...bills];
}

export function beginVisit(agenda: TodayAgenda, now: Moment, rowsOnScreen: number): Visit {
  const entries = entriesOf(agenda);
  const settled = entries.filter((entry) => entry.state !== 'open' || hasPassed(entry, now.local));
  return {
    settled: new Set(settled.map(({ occurrence }) => occurrenceKey(occurrence))),
    doses: entries.filter(isDose),
    foldsDone: entries.length + (isEvening(now) ? agenda.tomorrow.length : 0) > rowsOnScreen,
  };
}

function isDose({ kind, repeats }: AgendaEntry): boolean {
  return kind === 'reminder' && repeats;
}

/**
 * Ticking one dose can uncover a missed one, or overtake it. The first waits for the next visit,
 * since it would look like a tick that failed, and the second holds its place.
 */
function steadyDoses(missed: AgendaEntry[], { doses }: Visit, now: Moment): AgendaEntry[] {
  const isAmong = (others: AgendaEntry[], { occurrence }: AgendaEntry): boolean =>
    others.some((other) => isSameData(other.occurrence, occurrence));
  const isOfNewRecord = ({ occurrence: { id } }: AgendaEntry): boolean =>
    doses.every(({ occurrence }) => occurrence.id !== id);
  const overtaken = doses
    .filter((dose) => isFromEarlier(dose, now) && !isAmong(missed, dose))
    .map((dose): AgendaEntry => ({
      ...dose,
      state: 'open',
      recordedAt: undefined,
      overtaken: true,
    }));
  return missed
    .filter((dose) => isAmong(doses, dose) || isOfNewRecord(dose))
    .concat(overtaken)
    .sort((a, b) => compareText(b.start, a.start) || compareText(a.title, b.title));
}

export function todaySections(agenda: TodayAgenda, visit: Visit, now: Moment): TodaySections {
  const wasSettled = (entry: AgendaEntry): boolean =>
    visit.settled.has(occurrenceKey(entry.occurrence));
  const isFolded = (entry: AgendaEntry): boolean => visit.foldsDone && wasSettled(entry);
  const shown = (entries: AgendaEntry[]): AgendaEntry[] =>
    entries.filter((entry) => !isFolded(entry));

  const doses = steadyDoses(agenda.overdue.filter(isDose), visit, now);
  const missed = agenda.overdue.filter((entry) => !isDose(entry));
  const [others, bills] = [shown(missed), shown(agenda.bills)];
  // A fold takes the room of one row, so it never holds just one.
  const unfolded = others.length > OVERDUE_ROWS + 1 ? OVERDUE_ROWS : others.length;
  return {
    overdue: [
      ...shown(doses),
      ...bills.filter((bill) => isFromEarlier(bill, now)),
      ...others.slice(0, unfolded),
    ],
    moreOverdue: others.slice(unfolded),
    schedule: shown(agenda.schedule),
    habits: shown(agenda.habits),
    bills: bills.filter((bill) => !isFromEarlier(bill, now)),
    tomorrow: agenda.tomorrow,
    done: entriesOf({ ...agenda, overdue: [...doses, ...missed] }).filter(isFolded),
  };
}

/** Whether it can be moved and is overdue or, in the evening, has no time still to come. */
export function isLeftOver(entry: AgendaEntry, now: Moment): boolean {
  const last = entry.end ?? entry.start;
  const isPast = entry.allDay ? dayOf(last) <= now.today : last <= now.local;
  return canMove(entry) && (isFromEarlier(entry, now) || (isEvening(now) && isPast));
}

/** What can be moved in one go. */
export function leftOver({ overdue, schedule }: TodayAgenda, now: Moment): AgendaEntry[] {
  return [...overdue, ...schedule].filter((entry) => isLeftOver(entry, now));
}

/** Whether several are left over. Those ticked during the visit count, so that the offer holds its place. */
export function offersMoveAll(
  { overdue, schedule }: TodayAgenda,
  { settled }: Visit,
  now: Moment,
): boolean {
  const asFound = (entry: AgendaEntry): AgendaEntry =>
    settled.has(occurrenceKey(entry.occurrence)) ? entry : { ...entry, state: 'open' };
  return [...overdue, ...schedule].filter((entry) => isLeftOver(asFound(entry), now)).length > 1;
}
