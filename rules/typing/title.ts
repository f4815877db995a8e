import { cutAt, type TextRange } from '@/rules/textRanges';
import type { Meaning } from './meaning';

/** Recognised words, and where they are in their line. */
export interface Part extends TextRange {
  words: string;
  meaning: Meaning;
}

/** Lower case with plain spaces, dashes and apostrophes. Every character keeps its position. */
export function simplify(text: string): string {
  return text
    .replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase())
    .replace(/\s/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/’/g, "'");
}

/** Closes the gap that a part has left, without the punctuation that set the part off. */
function mend(left: string, right: string): string {
  const bracketed = /\(\s*$/.test(left) && /^\s*\)/.test(right);
  const head = (bracketed ? left.replace(/\(\s*$/, '') : left).replace(/[\s,;:–—-]+$/, '');
  const tail = (bracketed ? right.replace(/^\s*\)/, '') : right).trimStart();
  if (!head) return tail.replace(/^(?:[,;:.–—-](?:\s+|$))+/, '');
  return /^[,;:.!?)]/.test(tail) ? head + tail : `${head} ${tail}`;
}

/** `parts` must be in the order of the line. */
export function titleWithout(text: string, parts: Part[]): string {
  if (parts.length === 0) return text;
  const pieces = cutAt(text, parts).filter((_, index) => index % 2 === 0);
  if (/^[\s.,;!]*$/.test(pieces.at(-1)!)) pieces.splice(-1, 1, '');
  return pieces.reduce(mend).trim();
}
