import { DAY_MINUTES } from '@/constants/durations';
import { agendaBetween } from '@/rules/agenda/agenda';
import type { AgendaEntry, EntryKind } from '@/rules/agenda/entry';
import { inChunks } from '@/rules/chunks';
import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import { isSameData } from '@/rules/sameData';
import { compareText, type Day, eachDay, type Period } from '@/rules/time/days';
import { clockOf, dayOf, minutesBetween } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { type DatedItem, itemEntry } from './occurrences';
import { isNotable } from './plannerDays';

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

interface DayOutline {
  day: Day;
  count: number;
  /** All but the routines, as far as they have a chance of being drawn. */
  notable: AgendaEntry[];
  /** The titles of the rest. */
  crowdedOut: string[];
}

/** Sorts as text: by kind, then all-day ones, then by time. */
function precedenceOf(kind: EntryKind, allDay: boolean, time: string): string {
  return `${PRECEDENCE.indexOf(kind)}${allDay ? 0 : 1}${time}`;
}

/** A busy month has thousands of occurrences and room for a hundred, so only those become entries. */
function outlineDays(records: Records, { from, to }: Period, now: Moment): DayOutline[] {
  const outlines = new Map<Day, DayOutline>();
  for (const day of eachDay(from, to))
    outlines.set(day, { day, count: 0, notable: [], crowdedOut: [] });
  const repeats: { item: DatedItem; days: Day[] }[] = [];
  const agenda = agendaBetween(records, from, to, now, (days, item) => {
    if (item) repeats.push({ item, days });
    else for (let i = 0; i < days.length; i++) outlines.get(days[i]!)!.count++;
  });
  const ranks = groupBy(repeats, ({ item }) =>
    precedenceOf(item.type, item.allDay, clockOf(item.start)),
  );
  for (const rank of [...ranks.keys()].sort())
    for (const { item, days } of ranks.get(rank)!)
      for (let i = 0; i < days.length; i++) {
        const outline = outlines.get(days[i]!)!;
        outline.count++;
        if (outline.notable.length === LANES) outline.crowdedOut.push(item.title);
        else outline.notable.push(itemEntry(records, item, outline.day, now.zone));
      }
  for (const [day, entries] of agenda) {
    const outline = outlines.get(day)!;
    outline.count += entries.length;
    for (const entry of entries)
      if (isNotable(records, entry) && !isMorningAfter(entry)) outline.notable.push(entry);
  }
  return [...outlines.values()];
}

/** A night shift or a late party belongs to the day on which it begins. */
function isMorningAfter({ day, start, end }: AgendaEntry): boolean {
  return dayOf(start) < day && end !== null && minutesBetween(start, end) < DAY_MINUTES;
}

function byPrecedence({ entry: a, length }: Bar, { entry: b, length: other }: Bar): number {
  return (
    other - length ||
    PRECEDENCE.indexOf(a.kind) - PRECEDENCE.indexOf(b.kind) ||
    Number(b.allDay) - Number(a.allDay) ||
    compareText(a.start, b.start)
  );
}

/** For each day, the bars that lie over it. */
function barsByDay(days: DayOutline[]): Bar[][] {
  let latest: Bar[] = [];
  return days.map(({ day, notable }, column) => {
    latest = notable.map((entry) => {
      const begun =
        dayOf(entry.start) < day &&
        latest.find((bar) => isSameData(bar.entry.occurrence, entry.occurrence));
      const bar = begun || { entry, lane: 0, column, length: 0 };
      bar.length++;
      return bar;
    });
    return latest;
  });
}

/** A bit for each column that it covers. */
function columnsOf({ column, length }: Bar): number {
  return ((1 << length) - 1) << column;
}

function layOutWeek(days: DayOutline[]): MonthWeek {
  const columns = barsByDay(days).map((bars) => bars.sort(byPrecedence));
  const long = [...new Set(columns.flat().filter(({ length }) => length > 1))].sort(byPrecedence);
  const taken = Array<number>(LANES + 1).fill(0);
  for (const bar of long.concat(columns.flat().filter(({ length }) => length === 1))) {
    while (bar.lane < LANES && taken[bar.lane]! & columnsOf(bar)) bar.lane++;
    taken[bar.lane]! |= columnsOf(bar);
  }
  const overfull = days.reduce(
    (full, { crowdedOut }, column) => (crowdedOut.length > 0 ? full | (1 << column) : full),
    taken[LANES]!,
  );
  const isDrawn = (bar: Bar): boolean => bar.lane < (overfull & columnsOf(bar) ? LANES - 1 : LANES);
  const cells = days.map(({ day, count, crowdedOut }, column) => {
    const titles = columns[column]!.map(({ entry }) => entry.title).concat(crowdedOut);
    const drawn = columns[column]!.filter(isDrawn);
    const bars = drawn.filter(({ length }) => length === 1);
    return { day, count, titles, bars, hidden: titles.length - drawn.length };
  });
  return { cells, bars: long.filter(isDrawn) };
}

/** A period of whole weeks as the month's grid. */
export function monthGrid(records: Records, period: Period, now: Moment): MonthWeek[] {
  return inChunks(outlineDays(records, period, now), 7).map(layOutWeek);
}
