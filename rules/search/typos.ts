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

/** The words that a term could be with one typo. A number with another digit is another number. */
export function wordsNear(term: string, words: readonly string[]): string[] {
  if (term.length < SHORTEST_TERM || /^[\d ]+$/.test(term)) return [];
  const first = term[0]!;
  const tail = term.slice(2);
  // One slip cannot spoil both the first letter and everything after the second.
  if (UNSPACED_SCRIPT.test(term))
    return words.filter(
      (word) => (word.includes(first) || word.includes(tail)) && holdsNearly(word, term),
    );
  const near = words.filter(
    (word) => (word[0] === first || word.includes(tail)) && beginsNearly(word, 0, term),
  );
  // Almost anything begins nearly like three letters, so these must be the whole word.
  return term.length > SHORTEST_TERM ? near : near.filter((word) => word.length === term.length);
}
