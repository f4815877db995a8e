import { MORNING_ALERT } from '@/rules/agenda/entry';
import { type Clock, makeClock } from '@/rules/time/localTime';
import { NIGHT, type Span } from './meaning';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(
    ' ',
  );
const OTHER_NUMBERS: Record<string, number> = {
  a: 1,
  an: 1,
  other: 2,
  'a couple of': 2,
  twenty: 20,
  thirty: 30,
  forty: 40,
  sixty: 60,
  ninety: 90,
};
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];
const WEEKDAY_STEMS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const DAY_PARTS: Record<string, Clock> = {
  morning: MORNING_ALERT,
  'first thing': MORNING_ALERT,
  lunchtime: makeClock(12),
  afternoon: makeClock(15),
  evening: makeClock(18),
  night: NIGHT,
};

// These are pieces of patterns. None of them captures.
export const NUMBER = String.raw`(?:\d{1,3}|${NUMBER_WORDS.join('|')}|twenty|thirty|forty|sixty|ninety|a couple of)`;
export const HOUR_WORD = `(?:${NUMBER_WORDS.slice(0, 12).join('|')})`;
export const ORDINAL = String.raw`(?:\d{1,2}(?:st|nd|rd|th)|${ORDINAL_WORDS.join('|')})`;
export const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const DAY_PART = `(?:${Object.keys(DAY_PARTS).join('|')})`;
export const SPAN_UNIT = '(?:day|week|wk|fortnight|month|quarter|year|yr)';
/** The verbs with which something still to do begins. */
export const CHORE =
  '(?:ask|book|borrow|bring|budget|buy|call|cancel|chase|check|claim|clean|collect|cook|deposit|do|donate|drop|email|feed|find|finish|fix|get|give|go|install|invoice|lend|make|meet|move|order|owe|pack|pay|phone|pick|post|put|read|refund|release|remind|renew|repay|return|ring|save|see|sell|send|submit|take|text|top up|transfer|update|upgrade|visit|wash|withdraw|write)';
export const THROUGH = '(?: ?- ?| (?:to|until|till|til|through|thru) )';
export const AND = '(?:,? and | ?[,&+/] ?)';

/** "Book dentist appointment" and "order tablets" are things to do. "Take" and "see" are not errands. */
export const ERRAND = new RegExp(
  `^(?!(?:take|give|see|go|read|do|write) )(?:${CHORE}|confirm|(?:re)?schedule|(?:re)?arrange|rebook|(?:re)?fill|prepare) `,
);
/** A strength, a word that only ever means medicine, or the ending of a common drug's name. */
export const DRUG =
  /\d ?(?:mg|mcg|µg|iu)\b|\b(?:medicines?|medications?|meds|pills?|antibiotics?|painkillers?|vitamins?|insulin|inhaler|nicotine)\b|(?:statin|[ao]pril|ipril|olol|sartan|dipine|formin|cillin|mycin|azole|thyroxine|aspirin|cetamol|minophen|profen|predniso(?:lo)?ne)s?\b(?<!\bapril)/;
/** With the forms that a medicine takes, which have other meanings too. */
export const MEDICINE = new RegExp(
  String.raw`${DRUG.source}|\b(?:tablets?|capsules?|puffs?|drops|doses?)\b`,
);
export const BODY_OR_AILMENT =
  /\b(?:eyes?|ears?|nose|nostrils?|nasal|tongue|mouth|throat|skin|scalp|stomach|tummy|belly|abdomen|thigh|pain|(?:head|back|tooth|ear)?aches?|migraines?|cough|(?:hay)?fever|allerg(?:y|ies)|asthma|nausea|sickness|heartburn|infection|rash|blood (?:pressure|sugar))\b/;
/** What follows a figure that counts something other than money or a vital. */
export const MEASURE =
  /^(?:%|(?:k?g|kilos?|lbs?|oz|[mc]?l|litres?|[kcm]?m|metres?|miles?|inch(?:es)?|mg|[ap]m|h|hrs?|hours?|mins?|minutes?|days?|nights?|weeks?|months?|years?|times|cups?|x)(?: |$))/i;

/** Lets each space of a pattern stand for any run of spaces. */
export function anySpaces(pattern: string): string {
  return pattern.replace(/ \??/g, (space) => (space === ' ' ? ' +' : ' *'));
}

/** Reads "3", "three", "3rd" and "third", and the "other" of "every other day". */
export function numberOf(word: string): number {
  const place = Math.max(NUMBER_WORDS.indexOf(word), ORDINAL_WORDS.indexOf(word));
  return place >= 0 ? place + 1 : (OTHER_NUMBERS[word] ?? parseFloat(word.replace(',', '.')));
}

/** The weekdays that some words name, in the order given. */
export function weekdaysIn(words: string): number[] {
  return (words.match(/\b(?:sun|mon(?!th)|tue|wed|thu|fri|sat)/g) ?? []).map((stem) =>
    WEEKDAY_STEMS.indexOf(stem),
  );
}

export function roughTimesIn(words = ''): Clock[] | undefined {
  const times = Object.entries(DAY_PARTS).flatMap(([part, time]) =>
    words.includes(part) ? [time] : [],
  );
  return times.length > 0 ? [...new Set(times)] : undefined;
}

export function spanOf(count: number, unit: string): Span {
  if (unit.startsWith('d')) return { days: count };
  if (unit.startsWith('w')) return { days: count * 7 };
  if (unit.startsWith('f')) return { days: count * 14 };
  return { months: count * (unit.startsWith('m') ? 1 : unit.startsWith('q') ? 3 : 12) };
}
