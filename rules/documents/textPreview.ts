export const TEXT_PREVIEW_BYTES = 200 * 1024;

// Ends at a line's end where it can. A phone cannot draw one very long text.
const PASSAGE = /[^]{1,2000}(?:\n|$)|[^]{1,2000}/gu;

/** The start of a file in passages short enough to draw, or null if it is not UTF-8 text. */
export function readPassages(bytes: Uint8Array): string[] | null {
  if (bytes.includes(0)) return null;
  // As a stream, a character that the cut divides is left out and not garbled.
  const text = new TextDecoder().decode(bytes, { stream: true }).replace(/\r\n?/g, '\n');
  return (text.match(PASSAGE) ?? []).map((passage) => passage.replace(/\n$/, ''));
}
