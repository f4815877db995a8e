import type { DecimalMark } from '@/rules/decimals';
import { daysFor, type KindDraft, toKindDraft } from '@/rules/habits/kindDraft';
import { timesOf } from '@/rules/habits/kinds';
import { followStart } from '@/rules/recurrence/draft';
import { repeating } from '@/rules/recurrence/schema';
import type { Day } from '@/rules/time/days';
import { daysBetween } from '@/rules/time/days';
import { type Clock, dayOf, START_OF_DAY } from '@/rules/time/localTime';
import { findTaper, mentionsMedicine } from '@/rules/typing/doses';
import { barePrice } from '@/rules/typing/expenses';
import { guessType, namesAvoidance } from '@/rules/typing/guess';
import type { Meaning } from '@/rules/typing/meaning';
import {
  LONGEST_LINE,
  meaningOf,
  namesOneDay,
  namesOnlyType,
  readableWords,
  readLine,
} from '@/rules/typing/readLine';
import { type Part, titleWithout } from '@/rules/typing/title';
import { type EntryDraft, type EntryType, hasEnd } from './draft';
import { type Choices, fillDraft } from './fill';
import {
  type EntryContext,
  type Log,
  LOG_TYPES,
  type LogChoices,
  logHint,
  type LogType,
  readLog,
} from './log';
import { withMedicine } from './medicine';

/** Enough once the entry is known to be a habit, whatever is given up. */
const GIVING_UP = /^\s*(?:quit|give up|avoid) /i;
const LEFT_IN_TITLE = 'Words that do not fit your own choices stay in the title.';
/** The form merges each entry into the last, so these have to be cleared by name. */
const NO_MEDICINE = { dose: undefined, isMedicine: false, asNeeded: undefined, taper: undefined };

/** What the user has done to the form. */
interface Input {
  line: string;
  /** Recognised words that were turned back into plain text. */
  plain: string[];
  chosen: Choices;
  logged: LogChoices;
  /** Holds until typed words say otherwise. */
  assumed: Meaning;
}

/** The state of Quick Entry: the input, and the fields that follow from it. */
export type Entry = Input &
  EntryDraft & {
    parts: Part[];
    hint?: string;
    /** For a habit. */
    kind: KindDraft;
    /** An expense, a reading or a note, which is then shown and saved in place of the other fields. */
    log: Log | null;
  };

export type AnyType = EntryType | LogType;

/** Where Quick Entry was opened from, such as a planner slot. */
export interface EntryOrigin {
  type?: EntryType;
  day?: Day;
  time?: Clock;
}

function isOverruled(meaning: Meaning, chosen: Choices): boolean {
  const { day, times, roughTimes, minutes, span, undated, goal } = meaning;
  const repeat = meaning.repeat ?? meaning.repeatAfter;
  if (chosen.undated) return !!(day ?? times ?? roughTimes ?? repeat);
  return (
    !!(chosen.day && (day ?? undated)) ||
    !!(chosen.kind && goal) ||
    !!(chosen.times && (times ?? (!day && !repeat && roughTimes))) ||
    !!(chosen.recurrence !== undefined && repeat) ||
    !!(chosen.endClock && minutes !== undefined) ||
    !!(chosen.endDay && day && span)
  );
}

function fitsType(meaning: Meaning, known: Meaning, { chosen, assumed }: Input): boolean {
  const type = chosen.type ?? known.type ?? meaning.type;
  if (timesOf(meaning.repeat) || meaning.goal) return type === 'habit';
  if (meaning.undated ?? meaning.repeatAfter) return !type || type === 'task';
  if (known.repeatAfter && meaning.repeat) return false;
  if (timesOf(known.repeat) && (meaning.until ?? meaning.span ?? meaning.count)) return false;
  if ((meaning.times ?? meaning.roughTimes)?.[1]) return !type || type === 'reminder';
  if (meaning.day && meaning.span) return hasEnd(type);
  if (meaning.times || meaning.minutes === undefined) return true;
  // With no start, "read for 20 min" says what to do and not how long an event is.
  const start = chosen.times ?? known.times ?? assumed.times;
  return hasEnd(type) && (start ? start.length > 0 : hasEnd(chosen.type));
}

/** What the words say, with what a person would take for granted. */
function understand(
  title: string,
  parts: Part[],
  meaning: Meaning,
  { chosen, assumed }: Input,
): Meaning {
  const said = { ...assumed, ...(meaning.roughTimes && { times: undefined }), ...meaning };
  const isNamed = parts.some((part) => namesOnlyType(part.meaning));
  const isOpen =
    !chosen.type && !chosen.undated && !isNamed && (assumed.type ?? 'event') === 'event';
  // Several times and no day are a daily routine: a dose must not stop after its first day.
  const isRoutine = (said.times ?? said.roughTimes)?.[1] && !namesOneDay(parts) && !said.repeat;
  return {
    ...said,
    ...(isOpen && guessType(title, { ...said, times: chosen.times ?? said.times })),
    ...(isRoutine && !(assumed.times && assumed.day) && { repeat: { kind: 'daily' } }),
  };
}

function kindFor(title: string, { goal, times }: Meaning, mark: DecimalMark): KindDraft {
  const avoid = !goal && !times && (GIVING_UP.test(title) || namesAvoidance(title));
  // Nobody taps 10,000 times: a large target goes up in tens, hundreds or thousands.
  const step = 10 ** Math.max(0, Math.floor(Math.log10(goal?.amount ?? 1)) - 1);
  return toKindDraft(
    { schedule: { ...repeating('daily'), goal, ...(avoid && { avoid }) }, step },
    mark,
  );
}

/** A habit's fields as far as its kind has them: what is avoided has no time. */
function fitKind(draft: EntryDraft, kind: KindDraft): EntryDraft {
  if (draft.type !== 'habit') return draft;
  const recurrence = daysFor(kind, draft.recurrence!);
  return { ...draft, recurrence, ...(kind.kind === 'avoid' && { times: [], alert: false }) };
}

function logOf({ line, chosen, logged, assumed }: Input, context: EntryContext): Log | null {
  const isPlan = chosen.type ?? chosen.times ?? chosen.recurrence ?? assumed.type ?? chosen.undated;
  return isPlan && !logged.type ? null : readLog(line, logged, context, chosen.day ?? assumed.day);
}

function entryOf(input: Input, context: EntryContext): Entry {
  const { plain, chosen, logged, assumed } = input;
  const { now, today = dayOf(now), dayEnd = START_OF_DAY, moment, decimalMark } = context;
  const line = logged.type === 'note' ? input.line : input.line.replace(/[\r\n\t]+/g, ' ');
  const log = logOf({ ...input, line }, context);
  let hint = log ? logHint(line, log, logged, now) : undefined;
  const isMedical = !log && line.length <= LONGEST_LINE && mentionsMedicine(line);
  const taper = isMedical ? findTaper(readableWords(line, plain), decimalMark) : undefined;
  const reading = readLine(log ? '' : line, now, {
    today,
    moment,
    isHabit: chosen.type === 'habit',
    plain: taper ? [...plain, line.slice(taper.start, taper.end)] : plain,
    dated: !!(chosen.day ?? assumed.day),
    timed: chosen.type && (hasEnd(chosen.type) || chosen.type === 'reminder'),
    accepts(phrase, known) {
      const overruled = isOverruled(phrase, chosen);
      const fits = fitsType(phrase, known, input);
      if (overruled || (!fits && phrase.minutes === undefined)) hint = LEFT_IN_TITLE;
      return fits && !overruled;
    },
  });
  const { title, parts, meaning, doubt, unused } = reading;
  if (unused) hint ??= `“${unused}” was not read as a date, time or repeat. It stays in the title.`;
  const price = !log && !chosen.type && parts.length === 0 && barePrice(line);
  if (price) hint ??= `If ${price} is a price, tap Expense.`;
  const said = understand(title, parts, meaning, input);
  const kind = chosen.kind ?? kindFor(title, said, decimalMark);
  const present = { now, today, dayEnd };
  const draft = fitKind(fillDraft(log ? line : title, chosen, said, present), kind);
  const filled = { ...draft, ...NO_MEDICINE, parts, hint: doubt ?? hint };
  const medicine =
    isMedical &&
    withMedicine(filled, { ...reading, line, taper, said, chosen }, present, decimalMark);
  return { line, plain, chosen, logged, assumed, kind, log, ...filled, ...medicine };
}

const NOTHING_TYPED = { line: '', plain: [], logged: {} };

export function blankEntry({ type, day, time }: EntryOrigin, context: EntryContext): Entry {
  const chosen = { type, day, times: time ? [time] : undefined };
  return entryOf({ ...NOTHING_TYPED, chosen, assumed: time ? { type: 'event' } : {} }, context);
}

/** The line after "Save and add": a chosen type stays, and the planner's day is assumed. */
export function nextEntry(
  { chosen, logged }: Entry,
  { day }: EntryOrigin,
  context: EntryContext,
): Entry {
  const types = {
    chosen: { type: chosen.type },
    logged: logged.byTap ? { type: logged.type, byTap: true } : {},
  };
  return entryOf({ ...NOTHING_TYPED, ...types, assumed: { day } }, context);
}

/** Retyping a figure or a day in the line replaces what was put in its field. A category stays. */
function stillChosen(
  { line: before, logged }: Entry,
  line: string,
  context: EntryContext,
): LogChoices {
  const { type } = logged;
  if (!type || type === 'note' || !logged[type]) return logged;
  const [was, is] = [before, line].map((text): Record<string, unknown> => ({
    ...readLog(text, { type }, context)?.draft,
  }));
  const kept = Object.entries(logged[type]).filter(
    ([name]) => name === 'categoryId' || was![name] === is![name],
  );
  return { ...logged, [type]: Object.fromEntries(kept) };
}

export function withLine(entry: Entry, line: string, context: EntryContext): Entry {
  const plain = entry.plain.filter((words) => line.includes(words));
  return entryOf({ ...entry, line, plain, logged: stillChosen(entry, line, context) }, context);
}

function isLogType(type: AnyType): type is LogType {
  return LOG_TYPES.some((each) => each === type);
}

export function withType(entry: Entry, type: AnyType, context: EntryContext): Entry {
  if (isLogType(type))
    return entryOf({ ...entry, logged: { ...entry.logged, type, byTap: true } }, context);
  return withChoices({ ...entry, logged: { ...entry.logged, type: undefined } }, { type }, context);
}

/** Setting a field of an expense or a reading also settles that it is one. */
export function withLogChoices(
  entry: Entry,
  { expense, reading }: LogChoices,
  context: EntryContext,
): Entry {
  const logged = {
    ...entry.logged,
    type: entry.log?.type,
    ...(expense && { expense: { ...entry.logged.expense, ...expense } }),
    ...(reading && { reading: { ...entry.logged.reading, ...reading } }),
  };
  return entryOf({ ...entry, logged }, context);
}

export function withPlainPart(entry: Entry, part: Part, context: EntryContext): Entry {
  return entryOf({ ...entry, plain: [...entry.plain, part.words] }, context);
}

/** Changing a field that words had filled takes the recognised words out, and keeps what they said. */
export function withChoices(entry: Entry, choices: Choices, context: EntryContext): Entry {
  const chosen = { ...entry.chosen, ...choices };
  if (choices.kind) chosen.type = 'habit';
  if (choices.type) chosen.undated &&= choices.type === 'task';
  // An end that is too early stays on its date: the user is about to put the start right.
  if (chosen.endDay && (choices.endDay || chosen.nights === undefined)) {
    const nights = daysBetween(choices.day ?? entry.day, chosen.endDay);
    chosen.nights = nights < 0 ? undefined : nights;
  }
  if (choices.day && chosen.recurrence)
    chosen.recurrence = followStart(chosen.recurrence, entry.day, choices.day);
  if (!entry.parts.some(({ meaning }) => isOverruled(meaning, choices)))
    return entryOf({ ...entry, chosen }, context);
  const schedule = entry.parts.filter(({ meaning }) => !meaning.dosing);
  const line =
    schedule.length < entry.parts.length ? titleWithout(entry.line, schedule) : entry.title;
  const allDay = hasEnd(entry.type) && entry.times.length === 0;
  const assumed = {
    ...entry.assumed,
    ...meaningOf(schedule),
    type: entry.type,
    ...(entry.times[1] &&
      entry.recurrence?.kind === 'daily' && { repeat: { kind: 'daily' as const } }),
    ...(allDay && { times: [] }),
  };
  return entryOf({ ...entry, line, chosen, assumed }, context);
}
