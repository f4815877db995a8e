import type { TextRange } from '@/rules/textRanges';
import { closeUp, fold } from './fold';

const EXCERPT_LENGTH = 140;
/** How much of an excerpt comes before its match, at most. */
const RUN_UP = 24;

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
function compoundMatch(folded: string, term: string): TextRange {
  const letters = [...closeUp(term)].map((letter) => letter.replace(/[+^]/, '\\$&'));
  const match = new RegExp(letters.join(' ?')).exec(folded);
  return match
    ? { start: match.index, end: match.index + match[0].length }
    : { start: -1, end: -1 };
}

function firstMatches(folded: string, terms: readonly string[]): TextRange[] {
  return terms
    .map((term) => {
      const atWordStart = ` ${folded}`.indexOf(` ${term}`);
      const start = atWordStart < 0 ? folded.indexOf(term) : atWordStart;
      return start < 0 ? compoundMatch(folded, term) : { start, end: start + term.length };
    })
    .filter(({ start }) => start >= 0)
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

/** The passage of a record's other text that holds what its title does not, if there is one. */
export function excerptOf(
  title: string,
  body: string,
  terms: readonly string[],
): string | undefined {
  const foldedTitle = fold(title);
  const sought = terms.filter((term) => firstMatches(foldedTitle, [term]).length === 0);
  for (const line of sought.length > 0 ? body.split('\n') : []) {
    const [match] = firstMatches(fold(line), sought);
    if (!match) continue;
    const at = unfoldedIndex(line, match.start);
    const before =
      at > RUN_UP
        ? `…${[...line.slice(at - RUN_UP, at)].slice(1).join('').replace(/^\S* /, '')}`
        : line.slice(0, at);
    const after = [...line.slice(at, at + EXCERPT_LENGTH)];
    if (at + EXCERPT_LENGTH < line.length) after.splice(-1, 1, '…');
    return (before + after.join('')).trim();
  }
  return undefined;
}
