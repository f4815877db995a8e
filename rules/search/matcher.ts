import { memoizeForGood } from '@/rules/memoize';
import { eachInSteps, type Steps } from '@/rules/steps';
import { closeUp, fold, withCompounds } from './fold';
import { wordsNear, wordsWith } from './words';

const BETWEEN_ROWS = '\0';
/** How many characters or rows are indexed in one step, unless a single text has more. */
const STEP_LENGTH = 10_000;
/** Gathering a row's texts is so quick that more steps would cost more than the work. */
export const ROWS_PER_STEP = 500;

/** Rows with their texts folded once, ready for any number of keystrokes. */
export interface RowIndex<Row> {
  rows: readonly Row[];
  /** Each has a space at both ends, so that every word lies between two. */
  texts: string[];
  /** One such text with every word of them all. */
  vocabulary: string;
  /** For each word, the rows that hold it, by their place in `rows`. A short list does without. */
  places?: Map<string, number[]>;
}

/** All in one call, which is far quicker than one each. */
function foldTexts(texts: string[]): string[] {
  const written = texts.map((text) => withCompounds(text.replaceAll(BETWEEN_ROWS, ' ')));
  return fold(` ${written.join(` ${BETWEEN_ROWS} `)} `).split(BETWEEN_ROWS, texts.length);
}

/** For a list that is short enough to be read through on each keystroke. */
export function foldRows<Row>(rows: readonly Row[], textOf: (row: Row) => string): RowIndex<Row> {
  const texts = foldTexts(rows.map((row) => textOf(row)));
  return { rows, texts, vocabulary: texts.join('') };
}

export interface Searchable<Row> {
  row: Row;
  texts: string[];
}

function addWords(places: Map<string, number[]>, text: string, holders: number[]): void {
  const words = text.split(' ');
  for (let i = 1; i < words.length - 1; i++) {
    const known = places.get(words[i]!);
    if (!known) places.set(words[i]!, holders.slice());
    else for (let j = 0; j < holders.length; j++) known.push(holders[j]!);
  }
}

/** For years of rows, in which the same titles and amounts recur: each is folded and split once. */
export function* indexRows<Row>(all: Searchable<Row>[]): Steps<RowIndex<Row>> {
  const rows: Row[] = [];
  const holdersOf = new Map<string, number[]>();
  function gather({ row, texts }: Searchable<Row>): void {
    const place = rows.push(row) - 1;
    for (let i = 0; i < texts.length; i++)
      if (texts[i] && !holdersOf.get(texts[i]!)?.push(place)) holdersOf.set(texts[i]!, [place]);
  }
  yield* eachInSteps(all, gather, ROWS_PER_STEP);
  const distinct = [...holdersOf.keys()];
  const texts = Array<string>(rows.length).fill(' ');
  const places = new Map<string, number[]>();
  for (let from = 0, to = 0; from < distinct.length; from = to) {
    yield;
    for (let length = 0; length < STEP_LENGTH && to < distinct.length; to++)
      length += distinct[to]!.length + holdersOf.get(distinct[to]!)!.length;
    foldTexts(distinct.slice(from, to)).forEach((text, i) => {
      const holders = holdersOf.get(distinct[from + i]!)!;
      const appended = text.slice(1);
      for (let j = 0; j < holders.length; j++) texts[holders[j]!] += appended;
      addWords(places, text, holders);
    });
  }
  return { rows, texts, places, vocabulary: ` ${[...places.keys()].join(' ')} ` };
}

export interface Matches<Row> {
  /** In the order of the index. */
  rows: Row[];
  /** What to mark in them. */
  terms: string[];
}

/**
 * In order, the places of all the rows that may hold a term or one of some other words. Nothing
 * where it is quicker to read every row, as it is for a single letter.
 */
function likelyPlaces(
  { rows, vocabulary, places }: RowIndex<unknown>,
  term: string,
  otherWords: Iterable<string> = [],
): number[] | undefined {
  const piece = term.split(' ').reduce((a, b) => (b.length > a.length ? b : a));
  const isLetter = piece.length === 1 && vocabulary.includes(piece);
  if (!places || isLetter) return undefined;
  const lists = [...wordsWith(piece, vocabulary), ...otherWords].map((word) => places.get(word)!);
  if (lists.length === 0) return [];
  const isLikely = new Uint8Array(rows.length);
  for (const list of lists) for (let i = 0; i < list.length; i++) isLikely[list[i]!] = 1;
  const likely: number[] = [];
  for (let at = isLikely.indexOf(1); at >= 0; at = isLikely.indexOf(1, at + 1)) likely.push(at);
  return likely;
}

/**
 * The index of the first term, from `from` on, that a text lacks, or -1. `closed` has each term's
 * one-piece spelling, which does as well.
 */
function firstLacking(text: string, terms: string[], closed: string[], from = 0): number {
  for (let i = from; i < terms.length; i++) {
    if (!text.includes(terms[i]!) && (closed[i] === terms[i] || !text.includes(closed[i]!)))
      return i;
  }
  return -1;
}

function rowsWhere<Row>(
  { rows, texts }: RowIndex<Row>,
  likely: number[] | undefined,
  matches: (text: string) => boolean,
): Row[] {
  if (!likely) return rows.filter((_, place) => matches(texts[place]!));
  return likely.filter((place) => matches(texts[place]!)).map((place) => rows[place]!);
}

/** Most keystrokes come here, and the first reads every record. */
function rowsWithWord<Row>(
  { rows, texts }: RowIndex<Row>,
  likely: number[] | undefined,
  word: string,
): Row[] {
  return (
    likely?.map((place) => rows[place]!) ?? rows.filter((_, place) => texts[place]!.includes(word))
  );
}

/** The rows that hold every term. */
export function exactMatches<Row>(index: RowIndex<Row>, terms: string[]): Matches<Row> {
  const first = terms[0]!;
  const likely = likelyPlaces(index, first);
  if (terms.length === 1 && !first.includes(' '))
    return { rows: rowsWithWord(index, likely, first), terms };
  const closed = terms.map(closeUp);
  return { rows: rowsWhere(index, likely, (text) => firstLacking(text, terms, closed) < 0), terms };
}

/** The rows that hold every term but one, and a word that is one typo away from that one. */
export function nearMatches<Row>(index: RowIndex<Row>, terms: string[]): Matches<Row> {
  const first = terms[0]!;
  const closed = terms.map(closeUp);
  const guessesFor = memoizeForGood((term: string) => new Set(wordsNear(term, index.vocabulary)));
  const likely = likelyPlaces(index, first, guessesFor(first));
  const marked = new Set(terms);
  const rows = rowsWhere(index, likely, (text) => {
    const lacking = firstLacking(text, terms, closed);
    if (lacking < 0 || firstLacking(text, terms, closed, lacking + 1) >= 0) return false;
    const guesses = guessesFor(terms[lacking]!);
    const word = guesses.size > 0 && text.split(' ').find((each) => guesses.has(each));
    if (word) marked.add(word);
    return !!word;
  });
  return { rows, terms: [...marked] };
}
