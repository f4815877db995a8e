/** Whole groups of base64 that are ready to decode, and the text to put before the next stretch. */
interface Groups {
  groups: string;
  rest: string;
}

/** The longest JSON escape: `\u002B`. */
const ESCAPE_LENGTH = 6;

/**
 * Takes the whole groups from a stretch of a JSON string that was cut anywhere. Other JSON writers
 * escape `/`, `+` or `=`, wrap lines, or leave out the padding. Null when the text cannot be base64.
 */
export function takeGroups(raw: string, last: boolean): Groups | null {
  const cut = last ? -1 : raw.indexOf('\\', raw.length - ESCAPE_LENGTH + 1);
  const [whole, unfinished] = cut < 0 ? [raw, ''] : [raw.slice(0, cut), raw.slice(cut)];
  const text = whole.includes('\\') ? unescaped(whole) : whole;
  if (text === null) return null;
  const spare = text.length % 4;
  if (last) return spare === 1 ? null : { groups: text + '='.repeat((4 - spare) % 4), rest: '' };
  // The final group waits for the end, which is the only place for padding.
  const end = Math.max(0, text.length - (spare || 4));
  if (text[end - 1] === '=') return null;
  return { groups: text.slice(0, end), rest: text.slice(end) + unfinished };
}

function unescaped(raw: string): string | null {
  try {
    const text = JSON.parse(`"${raw}"`) as string;
    return text.includes('\\') ? null : text.replaceAll('\n', '').replaceAll('\r', '');
  } catch {
    return null;
  }
}

/** Phones skip characters that are not base64, so a shorter result than this means damage. */
export function decodedLength(groups: string): number {
  return (groups.length / 4) * 3 - (groups.endsWith('==') ? 2 : groups.endsWith('=') ? 1 : 0);
}

/** Looks at every character, so it is only for explaining a failure. */
export function isBase64(groups: string): boolean {
  return !/[^A-Za-z0-9+/]/.test(groups.replace(/==?$/, ''));
}
