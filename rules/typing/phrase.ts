import type { Day } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { Meaning } from './meaning';

/** Stands in for each character of a phrase that has been recognised already. */
export const TAKEN = '\uE000';

export type ZonedInstant = Pick<Moment, 'instant' | 'zone'>;

/** A phrase's place in its line. All of its text is in lower case. */
export interface Setting {
  before: string;
  after: string;
  /** The whole line, with nothing taken out. */
  line: string;
  /** The phrase with its capitals. */
  asTyped: string;
  /** What comes before it, with its capitals. */
  typedBefore: string;
  /** What the phrases read so far have said. */
  known: Meaning;
  /** Whether the entry has its day already, from words or by hand. */
  dated: boolean;
  /** Whether the entry is of a kind that has a time, so that "10.30" is one. */
  timed: boolean;
  /** Whether Habit has been chosen. */
  isHabit: boolean;
  now: LocalTime;
  /** With it, "in 2 hours" allows for a change of the clocks. */
  moment?: ZonedInstant;
  /** The user's day, from which "tomorrow" and the like are counted. */
  today: Day;
}

/** Tells the user why words that look like a date or a time were not read. */
export interface Doubt {
  doubt: string;
}

export type Groups = (string | undefined)[];

export interface Phrase {
  /** A regular expression for whole words, in which a space stands for any run of spaces. */
  pattern: string;
  /** Gives null when, in this setting, the words are ordinary ones. */
  read(groups: Groups, setting: Setting): Meaning | Doubt | null;
}

const CLAUSE_END = new RegExp(
  String.raw`^ *(?:$|[,.;:!?()@${TAKEN}-]|\d|(?:at|on|in|for|from|with|about|re|to|and|then|by|every|each|until|till|except|but|apart|starting|between|around|before|after|if|when|this|next|today|tonight|tomorrow|noon|midday|midnight|half|quarter|first thing)\b)`,
);
const NAMES_A_THING =
  /(?:^| )(?:the|an?|my|our|your|his|their|some|about|re|of|last|since|after|until|till|except|not|than|every|each|other|per) +$/;
const TAKEN_BEFORE = new RegExp(`${TAKEN}[ ,]*$`);
const TAKEN_AFTER = new RegExp(`^[ ,]*${TAKEN}`);

/** `matchAll` would copy the pattern, and the engine may then compile it again. */
export function matchesOf(matcher: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match; (match = matcher.exec(text));) matches.push(match);
  return matches;
}

/** False when the next word carries the phrase on, as in "Sunday roast" or "at 10 Downing Street". */
export function endsClause({ after }: Setting): boolean {
  return CLAUSE_END.test(after);
}

/** True when the word before makes the phrase a subject, as in "the sun" or "ask about Friday". */
export function isTalkedAbout({ before }: Setting): boolean {
  return NAMES_A_THING.test(before);
}

export function followsPhrase({ before }: Setting): boolean {
  return TAKEN_BEFORE.test(before);
}

export function adjoinsPhrase(setting: Setting): boolean {
  return followsPhrase(setting) || TAKEN_AFTER.test(setting.after);
}
