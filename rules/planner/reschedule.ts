import { isSamePattern } from '@/rules/recurrence/compare';
import { countBefore } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import {
  addDays,
  dateOf,
  type Day,
  daysBetween,
  earlier,
  FIRST_DAY,
  LAST_DAY,
  later,
} from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { type DatedItem, fallsOn, itemSlots, timesOnSlot } from './occurrences';
import {
  counterpart,
  dayAt,
  firstFrom,
  isAsFrequent,
  isOnPattern,
  movedEnd,
  movedPattern,
  type Pattern,
  patternFrom,
  replacedPattern,
} from './pattern';
import { IMPORTED } from './schema';
import {
  isOnRule,
  isPart,
  lastSlotOf,
  type Part,
  partOf,
  partsOf,
  patternOf,
  type Series,
  seriesIdOf,
  singleOf,
  slotOf,
  tickedDays,
  timesOf,
  withoutDays,
} from './series';

/** What a form asks of the days of a series. */
interface Rescheduling {
  /** The ids of the parts that share the edited one's count and end. */
  chain: Set<string>;
  part: Part;
  /** The edited occurrence's day in the repeat, before and after. */
  place: Day;
  day: Day;
  /** The form's repeat if Repeat had been left alone, and as it is. */
  shown: Recurrence;
  rule: Recurrence;
  reaches(row: DatedItem): boolean;
  newId(): string;
}

/** What a part becomes, and where each of its days goes if they move. */
interface Revision {
  part?: Part;
  moveDay?(day: Day): Day;
}

/** `before` holds the earlier parts as they were revised. */
type Reviser = (part: Part, before: Part[], next?: Part) => Revision;

/** Marks and single occurrences go where their days go. A marked one without a day becomes single. */
function reviseParts(
  series: Series,
  { chain, newId, reaches }: Rescheduling,
  revise: Reviser,
): Series {
  const all = partsOf(series.rows);
  const parts = all.filter(({ id }) => chain.has(id));
  const revised: Part[] = [];
  const revisions = new Map<string | undefined, Revision & { old: Part }>();
  for (const [i, old] of parts.entries()) {
    const revision = revise(old, revised, parts[i + 1]);
    const part = revision.part && timesOf([revision.part]) > 0 ? revision.part : undefined;
    revisions.set(old.id, { ...revision, part, old });
    if (part) revised.push(part);
  }
  const rows = series.rows.flatMap((row) => {
    const revision = revisions.get(partOf(all, row)?.id);
    if (revision && isPart(row)) return revision.part ?? [];
    const slot = reaches(row) && revision?.moveDay?.(slotOf(row));
    if (!slot) return row;
    const times = slotOf(row) === dayOf(row.start) && timesOnSlot(row, slot);
    return { ...row, ...times, seriesSlot: row.seriesSlot && slot };
  });
  const marked = new Set<Day>();
  const marks = series.marks.flatMap((mark) => {
    const { old, part, moveDay } = revisions.get(mark.ownerId) ?? {};
    if (!old || old === part) return mark;
    if (!fallsOn(old, mark.slot)) return [];
    const slot = moveDay?.(mark.slot) ?? mark.slot;
    const owner = revised.find((each) => fallsOn(each, slot));
    if (owner && !marked.has(slot)) {
      marked.add(slot);
      return { ...mark, ownerId: owner.id, slot };
    }
    rows.push(singleOf(old, slot, newId(), mark));
    return [];
  });
  return { rows, marks };
}

function withRule(part: Part, recurrence: Recurrence, first: Day): Part {
  return { ...part, ...timesOnSlot(part, first), recurrence };
}

/** A part can begin only once the one before it is over, and has then been left out `gap` times. */
function freeAfter(previous: Part | undefined, gap = 0): Day {
  if (!previous) return FIRST_DAY;
  return addDays(dayAt(patternOf(previous).rule, lastSlotOf(previous), gap), 1);
}

/** How many times a repeat was left out by putting off its `next` part. */
function gapBetween(previous: Part, next: Part): number {
  const { rule } = patternOf(previous);
  // Of these, the first is its last occurrence, and the last is where `next` took over.
  return Math.max(0, countBefore(rule, lastSlotOf(previous), addDays(slotOf(next), 1)) - 2);
}

/** The fifth occurrence stays the fifth, and a part that is in step with `edited` stays in step. */
function shift(
  old: Part,
  notBefore: Day,
  edited: Pattern,
  days: number,
  change: (pattern: Pattern) => Pattern,
  staying?: Set<Day>,
): Revision {
  const [from, lead] = [patternOf(old), change(edited)];
  const inStep =
    isSamePattern(from.rule, edited.rule, from.day) && counterpart(edited, lead, from.day);
  const wanted = inStep ? { ...lead, day: inStep } : change(from);
  const to = { ...wanted, day: firstFrom(wanted, later(wanted.day, notBefore)) };
  const moveDay = (day: Day): Day => counterpart(from, to, day) ?? addDays(day, days);
  const moveUnlessStaying = (day: Day): Day => (staying?.has(day) ? day : moveDay(day));
  // A day left over from an earlier pattern is no occurrence, and must not delete one.
  const exceptDays = old.exceptDays
    ?.filter((day) => isOnPattern(from, day) || !isOnPattern(to, moveDay(day)))
    .map(moveUnlessStaying);
  const ending = (until: Day | null): Part =>
    withRule({ ...old, exceptDays }, { ...to.rule, until, count: old.recurrence.count }, to.day);
  const part = ending(movedEnd(old.recurrence, days));
  const isWhole = !old.recurrence.until || timesOf([part]) === timesOf([old]);
  return { part: isWhole ? part : ending(moveDay(lastSlotOf(old))), moveDay: moveUnlessStaying };
}

/** Lays the form's pattern over the dates that a part covers. */
function overlay(part: Part, before: Part[], { rule, day }: Rescheduling, next?: Part): Revision {
  const to = patternFrom(rule, day);
  const until = next
    ? earlier(part.recurrence.until ?? LAST_DAY, addDays(slotOf(next), -1))
    : rule.until;
  const first = firstFrom(to, later(slotOf(part), freeAfter(before.at(-1))));
  return { part: withRule(part, { ...to.rule, until }, first) };
}

/** Shares out an end that is given for the whole series. */
function endAt({ until, count: total }: Recurrence): Reviser {
  return (part, before, next) => {
    const count = total && total - timesOf(before);
    if (count === 0) return {};
    const goesOn = next && (!until || until >= slotOf(next)) && (!count || count > timesOf([part]));
    return { part: goesOn ? part : { ...part, recurrence: { ...part.recurrence, until, count } } };
  };
}

/** Drops the single occurrences that an earlier end has cut off, unless they were dealt with. */
function withoutCutOff(before: Series, { rows, marks }: Series): Series {
  const [old, parts] = [partsOf(before.rows), partsOf(rows)];
  const isCutOff = (day: Day): boolean =>
    old.some((part) => isOnRule(part, day)) && !parts.some((part) => isOnRule(part, day));
  const stays = ({ seriesSlot, done, skipped }: DatedItem): boolean =>
    done || skipped || !seriesSlot || !isCutOff(seriesSlot);
  return { rows: rows.filter(stays), marks };
}

/** Where a rule has come to fall on a single occurrence's day, that one stands for it. */
function withoutDoubles({ rows, marks }: Series): Series {
  const parts = partsOf(rows);
  const isOpen = (part: Part, day: Day): boolean =>
    fallsOn(part, day) && !marks.some(({ ownerId, slot }) => ownerId === part.id && slot === day);
  function tidy(part: Part): Part {
    const days = rows
      .filter((row) => row.seriesSlot && isOpen(part, slotOf(row)) && partOf(parts, row) === part)
      .map(slotOf);
    return days.length > 0 ? withoutDays(part, days) : part;
  }
  return { rows: rows.map((row) => (isPart(row) ? tidy(row) : row)), marks };
}

/**
 * A calendar file's "on the 31st" passes over shorter months, and so comes in with their last days
 * deleted. Those gaps belong to that date, and must not follow the repeat to another.
 */
function withShortMonths({ rows, marks }: Series, { chain, reaches }: Rescheduling): Series {
  const singleDays = new Set(rows.map(({ seriesSlot }) => seriesSlot));
  function filled(part: Part): Part {
    const { kind, monthDay, nthWeekday } = part.recurrence;
    if (kind !== 'monthly' || nthWeekday || !seriesIdOf(part).startsWith(IMPORTED)) return part;
    // "The last day" does fall in shorter months, so any gap in it was made on purpose.
    if (itemSlots(part, slotOf(part), LAST_DAY, 12).some((day) => dateOf(day) < monthDay))
      return part;
    const exceptDays = part.exceptDays?.filter(
      (day) => dateOf(day) >= monthDay || singleDays.has(day),
    );
    return { ...part, exceptDays };
  }
  const isReached = (row: DatedItem): row is Part => chain.has(row.id) && reaches(row);
  return { rows: rows.map((row) => (isReached(row) ? filled(row) : row)), marks };
}

/** Moves the parts in scope, then gives them their new pattern, and then ends the series. */
export function reschedule(old: Series, asked: Rescheduling): Series {
  const { place, day, shown, rule, reaches } = asked;
  const inScope = (series: Series, revise: Reviser): Series =>
    reviseParts(series, asked, (part, ...rest) =>
      reaches(part) ? revise(part, ...rest) : { part },
    );
  const days = daysBetween(place, day);
  const pattern = patternOf(asked.part);
  const from = { ...pattern, day: firstFrom(pattern, place) };
  const [moved, to] = [movedPattern(from, days), patternFrom(rule, day)];
  const hasNewPattern = !isSamePattern(rule, moved.rule, day);
  const hasNewEnd = rule.until !== shown.until || rule.count !== shown.count;

  // Moved along its own days, a repeat would otherwise tick days on which nothing was done.
  const staying = isOnPattern(pattern, day) ? tickedDays(old) : undefined;

  let series = days !== 0 || hasNewPattern ? withShortMonths(old, asked) : old;
  if (days !== 0)
    series = inScope(series, (part, before) =>
      shift(
        part,
        freeAfter(before.at(-1)),
        from,
        days,
        (each) => movedPattern(each, days),
        staying,
      ),
    );
  const parts = partsOf(series.rows);
  if (hasNewPattern)
    series = inScope(series, (part, before, next) => {
      if (!isAsFrequent(patternOf(part), to)) return overlay(part, before, asked, next);
      // Two parts that shared a week push the second one on, which must not use up a later gap.
      const previous = before.at(-1);
      const was = parts.find(({ id }) => id === previous?.id);
      const gap =
        was && reaches(was) && isAsFrequent(patternOf(was), to) ? gapBetween(was, part) : 0;
      return shift(part, freeAfter(previous, gap), moved, 0, (each) =>
        replacedPattern(each, to.rule),
      );
    });
  if (!hasNewPattern && !hasNewEnd) return series;
  const ended = hasNewEnd || rule.count ? reviseParts(series, asked, endAt(rule)) : series;
  return withoutDoubles(hasNewEnd ? withoutCutOff(series, ended) : ended);
}
