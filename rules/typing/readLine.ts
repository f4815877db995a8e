import { memoize } from '@/rules/memoize';
import { ENTRY_TYPES } from '@/rules/quickEntry/draft';
import type { Day } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { NAMED_DATE } from './calendar';
import { DURATION } from './clocks';
import { DATE_PHRASES } from './dates';
import { GOAL_PHRASES } from './goals';
import { expectsTime } from './guess';
import { COURSE_PHRASES, LIMIT_PHRASES } from './limits';
import type { Meaning } from './meaning';
import { endsClause, isTalkedAbout, matchesOf, type Phrase, type Setting, TAKEN } from './phrase';
import { REPEAT_PHRASES } from './repeats';
import { HOURLY_PHRASE, TIME_PHRASES } from './times';
import { type Part, simplify, titleWithout } from './title';
import { anySpaces, CHORE, FULL_WEEKDAY, MONTH, NUMBER, SPAN_UNIT, WEEKDAY } from './vocabulary';

/** Far more than a title may hold, so only a pasted page goes unread. */
export const LONGEST_LINE = 400;
const QUOTED = /"[^"]*"|“[^”]*”/g;
/** The "to" of "remind me tomorrow to call". */
const LATE_LINK = new RegExp(`^[ ,${TAKEN}]*${TAKEN} +(?:to|about|that)(?= )`);

const TYPE_PHRASES: Phrase[] = [
  {
    pattern: `^ ?(?:please )?(?:(?:remind me|(?:set|add) (?:a )?reminder)(?: to| about| that| of)?|reminder(?::| to| about|(?= ${CHORE} )))`,
    read: () => ({ type: 'reminder' }),
  },
  {
    pattern: '^ ?(task|to-?do|event|appointment|appt|habit):',
    read: ([word]) => ({ type: ENTRY_TYPES.find((type) => type[0] === word![0]) }),
  },
];

const SOMEDAY_PHRASE: Phrase = {
  pattern: 'some ?day',
  read(_, setting) {
    const { known, before } = setting;
    const meant = !before.trim() || (endsClause(setting) && !isTalkedAbout(setting));
    return meant &&
      !(known.day ?? known.times ?? known.roughTimes ?? known.repeat ?? known.repeatAfter)
      ? { undated: true }
      : null;
  },
};

/** Each kind of phrase may rely on what the kinds before it have read. */
const PHRASES = [
  ...TYPE_PHRASES,
  HOURLY_PHRASE,
  ...GOAL_PHRASES,
  ...REPEAT_PHRASES,
  ...LIMIT_PHRASES,
  ...DATE_PHRASES,
  ...TIME_PHRASES,
  ...COURSE_PHRASES,
  // Again, for a repeat that only the times imply.
  ...LIMIT_PHRASES,
  SOMEDAY_PHRASE,
];

const RIVALS = { day: 'dates', times: 'times', repeat: 'repeats' } as const;

function wholeWords(pattern: string): RegExp {
  return new RegExp(
    `(?<![^ ,;(])(?:${anySpaces(pattern)})(?=$|[ ;)]|,(?!\\d)|[.:!?]+(?:$|[ )]))`,
    'g',
  );
}

const LIKE_A_SCHEDULE = wholeWords(
  [
    String.raw`(?:every|each) (?:other |few |${NUMBER} )?(?:${SPAN_UNIT}|hour|min|minute|morning|evening|night)s?`,
    `(?:once|twice|${NUMBER}(?: \\w+)?) (?:a|per) ${SPAN_UNIT}`,
    '(?:hour|dai|night|(?:bi-?)?week|fortnight|month|quarter|year|annual)ly',
    `(?:for|in|within|after) (?:${NUMBER}|a few|a) ${SPAN_UNIT}s?|in ${DURATION}`,
    `(?:(?:${NUMBER}|a) ${SPAN_UNIT}s?|${DURATION}) (?:ago|before|after|later)`,
    `(?:this|next|last|(?:end|start) of(?: the)?) (?:${SPAN_UNIT}|weekend|night|${WEEKDAY}|${MONTH})`,
    `(?:(?:until|till) )?(?:${NAMED_DATE}|${FULL_WEEKDAY}s?|mon|tues?|wed|thu(?:rs?)?|fri|today|tonight|tomorrow|yesterday|some ?day)`,
    `(?:in|by|until|till|mid) ${MONTH}`,
    String.raw`\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?:\d\d|\d\d?/\d\d?|(?:at|by) \d\d?(?:\.\d\d)? ?$`,
  ].join('|'),
);

const matcherOf = memoize((phrase: Phrase) => wholeWords(phrase.pattern));

interface LineOptions extends Partial<Pick<Setting, 'isHabit' | 'moment'>> {
  /** The user's day, if it has outlasted its date. */
  today?: Day;
  /** Recognised words that the user has turned back into plain text. */
  plain?: readonly string[];
  /** The date has been set by hand. */
  dated?: boolean;
  /** The chosen type has a time. Without a choice, the line's own words may show that. */
  timed?: boolean;
  /** Whether the form has room for a phrase. If not, its words stay in the title. */
  accepts?(meaning: Meaning, known: Meaning): boolean;
}

export interface LineReading {
  /** The line without its recognised parts. */
  title: string;
  parts: Part[];
  meaning: Meaning;
  /** The simplified line, with every phrase in it covered. */
  rest: string;
  doubt?: string;
  /** The first words that look like a schedule and were taken for ordinary ones. */
  unused?: string;
}

/** The first part to say something has the last word on it. */
export function meaningOf(parts: Part[]): Meaning {
  const said = parts
    .flatMap(({ meaning }) => Object.entries(meaning))
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(said.reverse());
}

/** True of an opening such as "remind me" or "habit:". */
export function namesOnlyType(meaning: Meaning): boolean {
  return Object.keys(meaning).join() === 'type';
}

/** False of a first day, as in "from Monday". */
export function namesOneDay(parts: Part[]): boolean {
  return parts.some(({ meaning, words }) => meaning.day && !/^(?:start|begin|from)/i.test(words));
}

export function cover(words: string): string {
  return TAKEN.repeat(words.length);
}

/** The simplified line, with what is quoted or was turned back into text covered. */
export function readableWords(text: string, plain: readonly string[]): string {
  return plain.reduce(
    (rest, words) => rest.replace(wholeWords(simplify(words).replace(/[^\w ]/g, '\\$&')), cover),
    simplify(text).replace(QUOTED, (quote) => '"'.repeat(quote.length)),
  );
}

function findParts(
  text: string,
  now: LocalTime,
  {
    plain = [],
    dated = false,
    timed = expectsTime(text),
    isHabit = false,
    moment,
    accepts,
    today = dayOf(now),
  }: LineOptions,
): Pick<LineReading, 'parts' | 'rest' | 'doubt' | 'unused'> {
  const line = simplify(text);
  let rest = readableWords(text, plain);
  const parts: Part[] = [];
  let doubt: string | undefined;
  for (const phrase of PHRASES) {
    for (const match of matchesOf(matcherOf(phrase), rest)) {
      const [start, end] = [match.index, match.index + match[0].length];
      const [before, asTyped, after] = [
        rest.slice(0, start),
        text.slice(start, end),
        rest.slice(end),
      ];
      const known = meaningOf(parts);
      const groups = match.slice(1).map((group) => group?.replace(/ +/g, ' '));
      const reading = phrase.read(groups, {
        before,
        after,
        line,
        asTyped,
        typedBefore: text.slice(0, start),
        known,
        now,
        today,
        timed,
        moment,
        isHabit: isHabit || known.type === 'habit',
        dated: dated || !!known.day || !!known.repeat,
      });
      if (!reading) continue;
      rest = before + cover(asTyped) + after;
      if ('doubt' in reading) doubt ??= reading.doubt;
      else if (accepts?.(reading, known) ?? true)
        parts.push({ start, end, words: asTyped, meaning: reading });
    }
  }
  const link = parts[0]?.meaning.type === 'reminder' && LATE_LINK.exec(rest)?.[0];
  const linked = link && parts.find(({ end }) => end === link.lastIndexOf(TAKEN) + 1);
  if (linked) linked.end = link.length;
  const [left] = matchesOf(LIKE_A_SCHEDULE, rest);
  return {
    parts,
    rest,
    doubt,
    unused: left && text.slice(left.index, left.index + left[0].length).trim(),
  };
}

/** Reads the type, date, times and repeat out of a typed title. Words in doubt are left alone. */
export function readLine(text: string, now: LocalTime, options: LineOptions = {}): LineReading {
  if (text.length > LONGEST_LINE || !text.trim())
    return { title: text, parts: [], meaning: {}, rest: '' };
  const found = findParts(text, now, options);
  let { parts, doubt } = found;
  for (const field of ['day', 'times', 'repeat'] as const) {
    const rivals = parts.filter(({ meaning }) => meaning[field]);
    if (new Set(rivals.map(({ meaning }) => JSON.stringify(meaning[field]))).size < 2) continue;
    // What is left could belong to either of them, so only an opening "remind me" stands.
    parts = parts.filter(({ meaning }) => namesOnlyType(meaning));
    doubt = `The title has two ${RIVALS[field]}, so neither was read. Put the one to ignore in quotes.`;
  }
  const meaning = meaningOf(parts);
  const often = parts.find((part) => part.meaning.timesADay !== undefined);
  // A dose must not go missing because its time was left out.
  if (often && meaning.timesADay !== (meaning.times ?? meaning.roughTimes)?.length) {
    const plain = [...(options.plain ?? []), often.words];
    return {
      ...readLine(text, now, { ...options, plain }),
      doubt: `Give each time for “${often.words}”, as in “at 8am and 8pm”.`,
    };
  }
  parts.sort((a, b) => a.start - b.start);
  // "10000 steps a day" is named after what it counts.
  const title = titleWithout(text, parts) || (meaning.goal?.unit ?? '');
  return { ...found, title, parts, meaning, doubt };
}
