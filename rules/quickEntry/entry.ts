import type { MoneyStyle } from '@/rules/money/amount';
import { followStart } from '@/rules/recurrence/draft';
import type { Day } from '@/rules/time/days';
import { daysBetween } from '@/rules/time/days';
import type { Clock, LocalTime } from '@/rules/time/localTime';
import type { Meaning } from '@/rules/typing/meaning';
import { type Offer, readOffer } from '@/rules/typing/offers';
import { meaningOf, readLine } from '@/rules/typing/readLine';
import type { Part } from '@/rules/typing/title';
import { type EntryDraft, type EntryType, hasEnd } from './draft';
import { type Choices, fillDraft } from './fill';

const LEFT_IN_TITLE = 'Words that do not fit your own choices stay in the title.';

/** What the user has done to the form. */
interface Input {
  line: string;
  /** Recognised words that were turned back into plain text. */
  plain: string[];
  chosen: Choices;
  /** Holds until typed words say otherwise. */
  assumed: Meaning;
}

/** The state of Quick Entry: the input, and the fields that follow from it. */
export type Entry = Input &
  EntryDraft & {
    parts: Part[];
    hint?: string;
    offer: Offer | null;
  };

export interface EntryContext extends MoneyStyle {
  now: LocalTime;
  /** The user's day, if it has outlasted its date. */
  today?: Day;
}

/** Where Quick Entry was opened from, such as a planner slot. */
export interface EntryOrigin {
  type?: EntryType;
  day?: Day;
  time?: Clock;
}

function isOverruled(meaning: Meaning, chosen: Choices): boolean {
  const { day, times, roughTimes, repeat, minutes, span } = meaning;
  if (chosen.undated) return !!(day ?? times ?? roughTimes ?? repeat);
  return (
    !!(chosen.day && day) ||
    !!(chosen.times && (times ?? (!day && !repeat && roughTimes))) ||
    !!(chosen.recurrence !== undefined && repeat) ||
    !!(chosen.endClock && minutes !== undefined) ||
    !!(chosen.endDay && day && span)
  );
}

function fitsType(meaning: Meaning, known: Meaning, { chosen, assumed }: Input): boolean {
  const type = chosen.type ?? known.type ?? meaning.type;
  if (meaning.repeat?.timesPerWeek) return type === 'habit';
  if (known.repeat?.timesPerWeek && (meaning.until ?? meaning.span ?? meaning.count)) return false;
  if ((meaning.times ?? meaning.roughTimes)?.[1]) return !type || type === 'reminder';
  if (meaning.day && meaning.span) return hasEnd(type);
  if (meaning.times || meaning.minutes === undefined) return true;
  // With no start, "read for 20 min" says what to do and not how long an event is.
  const start = chosen.times ?? known.times ?? assumed.times;
  return hasEnd(type) && (start ? start.length > 0 : hasEnd(chosen.type));
}

function entryOf(input: Input, context: EntryContext): Entry {
  const { line, plain, chosen, assumed } = input;
  const offer = readOffer(line, context.now, context, context.today);
  let hint: string | undefined;
  const { title, parts, meaning, doubt } = readLine(offer ? '' : line, context.now, {
    today: context.today,
    plain,
    dated: !!(chosen.day ?? assumed.day),
    accepts(phrase, known) {
      const overruled = isOverruled(phrase, chosen);
      const fits = fitsType(phrase, known, input);
      if (overruled || (!fits && phrase.minutes === undefined)) hint = LEFT_IN_TITLE;
      return fits && !overruled;
    },
  });
  const said = { ...assumed, ...(meaning.roughTimes && { times: undefined }), ...meaning };
  const draft = fillDraft(offer ? line : title, chosen, said, context.now, context.today);
  return { line, plain, chosen, assumed, ...draft, parts, offer, hint: doubt ?? hint };
}

export function blankEntry({ type, day, time }: EntryOrigin, context: EntryContext): Entry {
  const chosen = { type, day, times: time ? [time] : undefined };
  return entryOf({ line: '', plain: [], chosen, assumed: time ? { type: 'event' } : {} }, context);
}

/** The line after "Save and add": a chosen type stays, and the planner's day is assumed. */
export function nextEntry(
  { chosen: { type } }: Entry,
  { day }: EntryOrigin,
  context: EntryContext,
): Entry {
  return entryOf({ line: '', plain: [], chosen: { type }, assumed: { day } }, context);
}

export function withLine(entry: Entry, text: string, context: EntryContext): Entry {
  const line = text.replace(/[\r\n\t]+/g, ' ');
  return entryOf(
    { ...entry, line, plain: entry.plain.filter((words) => line.includes(words)) },
    context,
  );
}

export function withPlainPart(entry: Entry, part: Part, context: EntryContext): Entry {
  return entryOf({ ...entry, plain: [...entry.plain, part.words] }, context);
}

/** Changing a field that words had filled takes the recognised words out, and keeps what they said. */
export function withChoices(entry: Entry, choices: Choices, context: EntryContext): Entry {
  const chosen = { ...entry.chosen, ...choices };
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
  const assumed = { ...entry.assumed, ...meaningOf(entry.parts), type: entry.type };
  return entryOf({ ...entry, line: entry.title, chosen, assumed }, context);
}
