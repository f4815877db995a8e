import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry, EntryKind } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { inChunks } from '@/rules/chunks';
import type { Day } from '@/rules/time/days';
import { dayOf, minutesBetween } from '@/rules/time/localTime';
import type { PlannerDay } from './plannerDays';

/** The lines of titles in a cell. The last gives way to "+2" where there are more. */
export const LANES = 3;

/** What is shown first where not everything fits. */
const PRECEDENCE: EntryKind[] = ['appointment', 'event', 'task', 'expiry', 'bill', 'reminder'];

/** A title in a week of the month, from one of its seven columns over `length` of them. */
export interface Bar {
  entry: AgendaEntry;
  lane: number;
  column: number;
  length: number;
}

export interface MonthCell {
  day: Day;
  /** Everything on the day, routines included. */
  count: number;
  titles: string[];
  /** Those of this day alone. */
  bars: Bar[];
  hidden: number;
}

export interface MonthWeek {
  cells: MonthCell[];
  /** Those of several days. */
  bars: Bar[];
}

/** A night shift or a late party belongs to the day on which it begins. */
function isMorningAfter({ day, start, end }: AgendaEntry): boolean {
  return dayOf(start) < day && end !== null && minutesBetween(start, end) < DAY_MINUTES;
}

function covers({ column, length }: Bar, at: number): boolean {
  return at >= column && at < column + length;
}

function barsOf(days: PlannerDay[]): Bar[] {
  const found = new Map<string, Bar>();
  for (const [column, { notable }] of days.entries())
    for (const entry of notable.filter((each) => !isMorningAfter(each))) {
      const key = occurrenceKey(entry.occurrence);
      const bar = found.get(key) ?? { entry, lane: 0, column, length: 0 };
      found.set(key, { ...bar, length: bar.length + 1 });
    }
  const rank = ({ entry }: Bar): number => PRECEDENCE.indexOf(entry.kind);
  const bars = [...found.values()].sort((a, b) => b.length - a.length || rank(a) - rank(b));
  const taken = days.map(() => new Set<number>());
  for (const bar of bars) {
    const columns = taken.slice(bar.column, bar.column + bar.length);
    while (bar.lane < LANES && columns.some((lanes) => lanes.has(bar.lane))) bar.lane++;
    for (const lanes of columns) lanes.add(bar.lane);
  }
  return bars;
}

function layOutWeek(days: PlannerDay[]): MonthWeek {
  const all = barsOf(days);
  const overfull = days.map((_, at) => all.some((bar) => bar.lane === LANES && covers(bar, at)));
  const shown = all.filter(
    (bar) => bar.lane < LANES - Number(overfull.some((isFull, at) => isFull && covers(bar, at))),
  );
  const cells = days.map(({ day, entries }, at) => {
    const here = all.filter((bar) => covers(bar, at));
    const drawn = shown.filter((bar) => covers(bar, at));
    return {
      day,
      count: entries.length,
      titles: here.map(({ entry }) => entry.title),
      bars: drawn.filter(({ length }) => length === 1),
      hidden: here.length - drawn.length,
    };
  });
  return { cells, bars: shown.filter(({ length }) => length > 1) };
}

/** Whole weeks of days as the month's grid. */
export function layOutMonth(days: PlannerDay[]): MonthWeek[] {
  return inChunks(days, 7).map(layOutWeek);
}
