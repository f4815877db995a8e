import { ensureString } from 'ensure-string';

export const TEXT_PREVIEW_BYTES = 200 * 1024;

// Ends at a line's end where it can. A phone cannot draw one very long text.
const PASSAGE = /[^]{1,2000}(?:\n|$)|[^]{1,2000}/gu;

/** The start of a file in passages short enough to draw, or null if it is not text. */
export function readPassages(bytes: Uint8Array): string[] | null {
  let end = bytes.length;
  // Half a letter at the cut would make all of it pass for another character set.
  if (end >= TEXT_PREVIEW_BYTES)
    do end--;
    while (bytes[end]! >> 6 === 0b10);
  const text = ensureString(bytes.subarray(0, end))
    .replace(/\r\n?/g, '\n')
    .replace(/\uFFFD$/, '');
  if (text.includes('\0')) return null;
  return (text.match(PASSAGE) ?? []).map((passage) => passage.replace(/\n$/, ''));
}
