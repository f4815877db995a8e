import { DAY_MINUTES } from '@/constants/durations';
import type { AgendaEntry } from '@/rules/agenda/entry';
import { clockOf, clockToMinutes, dayOf, type LocalTime } from '@/rules/time/localTime';

/** Anything shorter is drawn this long, so that its title fits. */
export const SLOT_MINUTES = 30;
const INDENT = 0.06;

/** Minutes from the start of a day. */
export interface Span {
  from: number;
  to: number;
}

/** One entry on a timeline, or several that there is no room to draw. */
export interface Block extends Span {
  entries: [AgendaEntry, ...AgendaEntry[]];
  /** As fractions of the day's width. */
  left: number;
  width: number;
  /** The minute from which another block lies over it. */
  coveredFrom?: number;
}

interface Placed extends Span {
  entry: AgendaEntry;
  column: number;
}

export function minuteOfDay(time: LocalTime): number {
  return clockToMinutes(clockOf(time));
}

/** The start of the half hour that holds a minute of the day. */
export function slotAt(minute: number): number {
  return Math.floor(Math.min(Math.max(minute, 0), DAY_MINUTES - 1) / SLOT_MINUTES) * SLOT_MINUTES;
}

/** The part of its day that an entry covers when drawn. */
export function spanOf({ day, start, end }: Pick<AgendaEntry, 'day' | 'start' | 'end'>): Span {
  const first = dayOf(start) < day ? 0 : minuteOfDay(start);
  const last = end && dayOf(end) > day ? DAY_MINUTES : minuteOfDay(end ?? start);
  const from = Math.min(first, DAY_MINUTES - SLOT_MINUTES);
  return { from, to: Math.max(last, from + SLOT_MINUTES) };
}

function overlap(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}

/** The middle days of something long belong with the all-day entries, and leave the hours free. */
function fillsItsDay({ allDay, day, start, end }: AgendaEntry): boolean {
  return allDay || (end !== null && dayOf(start) < day && dayOf(end) > day);
}

/** Habits come last, since there are many and they are much the same each day. */
export function habitsLast(entries: AgendaEntry[] = []): AgendaEntry[] {
  return [...entries].sort((a, b) => Number(a.kind === 'habit') - Number(b.kind === 'habit'));
}

export function allDayEntries(entries: AgendaEntry[] = []): AgendaEntry[] {
  return habitsLast(entries.filter(fillsItsDay));
}

export function entriesDuring(entries: AgendaEntry[], span: Span): AgendaEntry[] {
  return entries.filter((entry) => !fillsItsDay(entry) && overlap(spanOf(entry), span));
}

/** Groups spans, given in order of their starts, that are chained together by overlaps. */
function runsOf(spans: Placed[]): (Span & { members: Placed[] })[] {
  const runs: (Span & { members: Placed[] })[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run && span.from < run.to) {
      run.members.push(span);
      run.to = Math.max(run.to, span.to);
    } else runs.push({ from: span.from, to: span.to, members: [span] });
  }
  return runs;
}

function layOutRun(members: Placed[], mostColumns: number): Block[] {
  const columnEnds: number[] = [];
  for (const member of members) {
    const free = columnEnds.findIndex((end) => end <= member.from);
    member.column = free < 0 ? columnEnds.length : free;
    columnEnds[member.column] = member.to;
  }
  const columns = Math.min(columnEnds.length, mostColumns);
  const last = columns - 1;
  const alone = members
    .filter(({ column }) => column < last)
    .map(({ entry, column, ...span }): Block => {
      const neighbours = members.filter((other) => other.column > column && overlap(other, span));
      const reach = Math.min(columns, ...neighbours.map((other) => Math.min(other.column, last)));
      return {
        ...span,
        entries: [entry],
        left: column / columns,
        width: (reach - column) / columns,
      };
    });
  const gathered = runsOf(members.filter(({ column }) => column >= last)).map(
    ({ members: crowd, ...span }): Block => ({
      ...span,
      entries: crowd.map(({ entry }) => entry) as Block['entries'],
      left: last / columns,
      width: 1 / columns,
    }),
  );
  return [...alone, ...gathered].sort((a, b) => a.from - b.from);
}

function timedSpans(entries: AgendaEntry[]): Placed[] {
  return entries
    .filter((entry) => !fillsItsDay(entry))
    .map((entry) => ({ ...spanOf(entry), entry, column: 0 }))
    .sort((a, b) => a.from - b.from || b.to - a.to);
}

/** A day's timed entries side by side. What overlaps in the last column becomes one block. */
export function layOutDay(entries: AgendaEntry[], mostColumns: number): Block[] {
  return runsOf(timedSpans(entries)).flatMap(({ members }) => layOutRun(members, mostColumns));
}

/**
 * For a column too narrow to share. What starts during something else lies on top of it, a little
 * indented, and what starts together becomes one block.
 */
export function stackDay(entries: AgendaEntry[]): Block[] {
  const blocks: Block[] = [];
  for (const { entry, from, to } of timedSpans(entries)) {
    const last = blocks.at(-1);
    if (last && from < last.from + SLOT_MINUTES) {
      last.entries.push(entry);
      last.to = Math.max(last.to, to);
      continue;
    }
    if (last && from < last.to) last.coveredFrom = from;
    const left = blocks.some((under) => under.to > from) ? INDENT : 0;
    blocks.push({ from, to, entries: [entry], left, width: 1 - left });
  }
  return blocks;
}

/** The top of a block, which nothing lies over. */
export function headOf({ from, to, coveredFrom = to }: Block): Span {
  return { from, to: coveredFrom };
}
