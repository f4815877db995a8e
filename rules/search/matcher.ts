import { memoize } from '@/rules/memoize';
import { closeUp, fold, withCompounds } from './fold';
import { wordsNear } from './typos';

const BETWEEN_ROWS = '\0';

/** Some rows with their texts folded once, ready for any number of keystrokes. */
export interface IndexSegment<Row> {
  rows: readonly Row[];
  /** Each has a space at both ends, so that every word lies between two. */
  texts: string[];
  /** All the texts in one, by which a segment with no match is passed over in a single call. */
  whole: string;
}

export function indexRows<Row>(
  rows: readonly Row[],
  textOf: (row: Row) => string,
): IndexSegment<Row> {
  const whole = fold(
    rows
      .map((row) => ` ${withCompounds(textOf(row).replaceAll(BETWEEN_ROWS, ' '))} `)
      .join(BETWEEN_ROWS),
  );
  return { rows, whole, texts: whole.split(BETWEEN_ROWS) };
}

export const wordsIn = memoize(({ whole }: IndexSegment<unknown>) => new Set(whole.split(' ')));

export const vocabularyOf = memoize((segments: readonly IndexSegment<unknown>[]): string[] => {
  const words = new Set<string>();
  for (const segment of segments) for (const word of wordsIn(segment)) words.add(word);
  return [...words];
});

export interface Matches<Row> {
  /** In the order of their segments. */
  rows: Row[];
  /** What to mark in them. */
  terms: string[];
}

/** `closed` has each term's one-piece spelling, which does as well. */
function holdsAll(text: string, terms: string[], closed: string[]): boolean {
  for (let i = 0; i < terms.length; i++) {
    if (!text.includes(terms[i]!) && (closed[i] === terms[i] || !text.includes(closed[i]!)))
      return false;
  }
  return true;
}

/** The rows that hold every term. These loops run over every record on each keystroke. */
export function exactMatches<Row>(
  segments: readonly IndexSegment<Row>[],
  terms: string[],
): Matches<Row> {
  const closed = terms.map(closeUp);
  const [first = ''] = terms;
  const alone = terms.length === 1 && closed[0] === first;
  const found = segments.map(({ rows, texts, whole }) => {
    const matches: Row[] = [];
    if (!holdsAll(whole, terms, closed)) return matches;
    for (let i = 0, count = rows.length; i < count; i++) {
      const text = texts[i]!;
      if (alone ? text.includes(first) : holdsAll(text, terms, closed)) matches.push(rows[i]!);
    }
    return matches;
  });
  return { rows: ([] as Row[]).concat(...found), terms };
}

/** The rows that hold every term but one, and a word that is one typo away from that one. */
export function nearMatches<Row>(
  segments: readonly IndexSegment<Row>[],
  terms: string[],
): Matches<Row> {
  const vocabulary = vocabularyOf(segments);
  const occurs = (term: string): boolean =>
    term.includes(' ') || vocabulary.some((word) => word.includes(term));
  const guesses = terms.flatMap((term) => {
    const others = terms.filter((other) => other !== term);
    if (!others.every(occurs)) return [];
    return wordsNear(term, vocabulary).map((word) => ({
      word,
      // The bare word rules most rows out faster than one that begins with a space.
      terms: [word, ` ${word} `, ...others],
    }));
  });
  const rows = (guesses.length > 0 ? segments : []).flatMap((segment) => {
    const words = wordsIn(segment);
    const found = guesses
      .filter(({ word }) => words.has(word))
      .map((guess) => exactMatches([segment], guess.terms).rows);
    if (found.length < 2) return found[0] ?? [];
    const any = new Set(found.flat());
    return segment.rows.filter((row) => any.has(row));
  });
  return { rows, terms: [...terms, ...guesses.map(({ word }) => word)] };
}
