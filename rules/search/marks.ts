import type { TextRange } from '@/rules/textRanges';
import { closeUp, fold } from './fold';

const EXCERPT_LENGTH = 140;
/** How much of an excerpt comes before its match, at most. */
const RUN_UP = 24;
/** A long text is folded a stretch at a time, and only until there is a match. */
const STRETCH = 2000;

/** Where a position in the folded text lies in the text itself. */
function unfoldedIndex(text: string, position: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where a text has a term in another spelling, with more or fewer joints. */
function compoundMatch(folded: string, term: string): TextRange[] {
  const letters = [...closeUp(term)].map((letter) => letter.replace(/[+^]/, '\\$&'));
  const match = new RegExp(letters.join(' ?')).exec(folded);
  return match ? [{ start: match.index, end: match.index + match[0].length }] : [];
}

function firstMatches(folded: string, terms: readonly string[]): TextRange[] {
  const [spaced, unspaced] = [` ${folded}`, folded.replaceAll(' ', '')];
  return terms
    .filter((term) => unspaced.includes(term.replaceAll(' ', '')))
    .flatMap((term) => {
      const atWordStart = spaced.indexOf(` ${term}`);
      const start = atWordStart < 0 ? folded.indexOf(term) : atWordStart;
      return start < 0 ? compoundMatch(folded, term) : { start, end: start + term.length };
    })
    .sort((a, b) => a.start - b.start);
}

/** Where each term matches a text, preferring the start of a word. The ranges are in order and apart. */
export function matchRanges(text: string, terms: readonly string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const match of firstMatches(fold(text), terms)) {
    const [start, end] = [unfoldedIndex(text, match.start), unfoldedIndex(text, match.end)];
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (end > start) ranges.push({ start, end });
  }
  return ranges;
}

/** A little of a line before a position, and more after it. No character is cut in two. */
function passageAt(text: string, at: number): string {
  const head = text
    .slice(Math.max(0, at - RUN_UP - 1), at)
    .split('\n')
    .at(-1)!;
  const tail = text.slice(at, at + EXCERPT_LENGTH + 1).split('\n')[0]!;
  const before =
    head.length > RUN_UP ? `…${[...head].slice(2).join('').replace(/^\S* /, '')}` : head;
  const after = tail.length > EXCERPT_LENGTH ? `${[...tail].slice(0, -2).join('')}…` : tail;
  return (before + after).trim();
}

/** The passage of a record's other text that holds what its title does not, if there is one. */
export function excerptOf(
  title: string,
  body: string,
  terms: readonly string[],
): string | undefined {
  const foldedTitle = fold(title);
  const sought = terms.filter((term) => firstMatches(foldedTitle, [term]).length === 0);
  const overlap = sought.reduce((most, { length }) => Math.max(most, length), 0) + EXCERPT_LENGTH;
  for (let from = 0; sought.length > 0 && from < body.length; from += STRETCH) {
    const stretch = body.slice(from, from + STRETCH + overlap);
    const [match] = firstMatches(fold(stretch), sought);
    if (match) return passageAt(body, from + unfoldedIndex(stretch, match.start));
  }
  return undefined;
}
