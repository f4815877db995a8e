/** Thai to Burmese, and Chinese and Japanese, where a word can begin anywhere. */
const UNSPACED_SCRIPT = /[\u0e00-\u109f\u3040-\u9fff]/;
const SHORTEST_TERM = 3;

/** Whether `word`, from `start`, begins with `term` but for one wrong, missing, extra or swapped letter. */
function beginsNearly(word: string, start: number, term: string): boolean {
  let same = 0;
  while (same < term.length && word[start + same] === term[same]) same++;
  const at = start + same;
  const rest = term.slice(same + 1);
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(term.slice(same), at + 1) ||
    (word[at] === rest[0] && word[at + 1] === term[same] && word.startsWith(rest.slice(1), at + 2))
  );
}

function holdsNearly(word: string, term: string): boolean {
  for (let start = 0; start <= word.length - term.length + 1; start++) {
    if (beginsNearly(word, start, term)) return true;
  }
  return false;
}

/** Each word of a text in which a piece is found. A space in the piece ties it to a word's edge. */
export function wordsWith(piece: string, text: string): string[] {
  const words: string[] = [];
  for (let at = text.indexOf(piece); at >= 0 && at < text.length - 1;) {
    const end = text.indexOf(' ', at + 1);
    words.push(text.slice(text.lastIndexOf(' ', at) + 1, end));
    at = text.indexOf(piece, end);
  }
  return words;
}

/**
 * The words that a term could be with one typo, in a text that begins and ends with a space. A
 * number with another digit is another number.
 */
export function wordsNear(term: string, text: string): string[] {
  if (term.length < SHORTEST_TERM || /^[\d ]+$/.test(term)) return [];
  // One slip cannot spoil both sides of the middle letter.
  const middle = (term.length - 1) >> 1;
  const [head, tail] = [term.slice(0, middle), term.slice(middle + 1)];
  const wordsOf = (first: string, last: string): string[] => [
    ...new Set(wordsWith(first, text).concat(wordsWith(last, text))),
  ];
  if (UNSPACED_SCRIPT.test(term))
    return wordsOf(head, tail).filter((word) => holdsNearly(word, term));
  // Almost anything begins nearly like three letters, so these must be the whole word.
  const likely =
    term.length > SHORTEST_TERM
      ? wordsOf(` ${head}`, tail)
      : wordsOf(` ${head}`, `${tail} `).filter((word) => word.length === term.length);
  return likely.filter((word) => beginsNearly(word, 0, term));
}
