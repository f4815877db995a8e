// Accents, Hebrew and Arabic vowel points, apostrophes, and characters that only shape others.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\ufe0f'‘’ʼ]/g;
const SEPARATORS = /[\t-\r!"$£¥\u20a0-\u20c0()*,\-./:;<=>?[\\\]_{|}¡«·»¿،؟।‐-―“-„•、。「-』]/g;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const BEYOND_ASCII = /[\u0080-\uffff]/;

function withPlainLetters(text: string): string {
  // On a phone `normalize` is a trip into the system, which most text has no need of.
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]!);
}

/** The form in which texts are compared: lower case, without accents, and spaces for punctuation. */
export function fold(text: string): string {
  return withPlainLetters(text).replace(IGNORED, '').replace(SEPARATORS, ' ');
}

/** Any space inside a term, except one that stands for a decimal mark. */
const JOINTS = /(?<=[^\d ]) (?=\S)|(?<=\d) (?=[^\d ]|\d{3}(?!\d))/g;
const COMPOUND = /\S[-‐‑]\S|\d[.,]\d{3}/;

/** A folded "Wi-Fi" or "1,200" as it is when written in one piece. */
export function closeUp(term: string): string {
  return term.includes(' ') ? term.replace(JOINTS, '') : term;
}

/** Adds the one-piece spelling of each compound, so that either finds it. */
export function withCompounds(text: string): string {
  if (!COMPOUND.test(text)) return text;
  const compounds = text.split(/\s/).filter((word) => COMPOUND.test(word));
  return [text, ...compounds.map((word) => closeUp(fold(word)))].join(' ');
}

/**
 * "12.50" stays one term, so that it finds that amount and not any 12 with any 50. The longest
 * comes first, since it rules out the most.
 */
export function termsOf(query: string): string[] {
  const terms = query.split(/\s+/).map((word) => fold(word).trim());
  return [...new Set(terms.filter(Boolean))].sort((a, b) => b.length - a.length);
}
