import { Refusal } from '@/rules/refusal';

export const NOT_A_BACKUP = 'This file is not a Daykeep backup.';
const CUT_SHORT = 'This backup is cut short: its end is missing. Copy the whole file again.';
const MALFORMED = 'This file is not valid JSON, so it is damaged or is not a backup.';
const NOT_UTF8 = 'This file is not UTF-8 text. It is damaged, or was saved in another encoding.';
const TOO_LARGE = 'This file holds more records than a phone can open.';

/** A little under the longest string that Hermes can hold. */
const MAX_TEXT_LENGTH = 250_000_000;

/** Roughly the memory that each mark stands for. Records have six characters or more for each unit. */
const WEIGHTS: Record<string, number> = { '{': 3, '[': 3, ',': 1 };
const CHARACTERS_PER_WEIGHT = 4;
const FREE_WEIGHT = 100_000;

const QUOTE = 0x22;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const OPEN_BRACE = 0x7b;
const WHITE_SPACE = [0x20, 0x09, 0x0a, 0x0d];
const COMMA = 0x2c;
const CLOSE_BRACE = 0x7d;
const AFTER_VALUE = [COMMA, CLOSE_BRACE, ...WHITE_SPACE];
const KEY = new TextEncoder().encode('"base64"');
/** The byte of the key to search for: `indexOf` is native, where a loop would be interpreted. */
const ANCHOR = 1;

/** Some of the still escaped base64 of the `file`th value in the backup. */
export interface Base64Run {
  file: number;
  bytes: Uint8Array;
  last: boolean;
}

/**
 * Takes a backup in slices cut anywhere, and hands back each `base64` value as it passes. The rest
 * is kept for `JSON.parse`, with the value's number, as text, in its place.
 */
export class BackupSplitter {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly texts: string[] = [];
  private length = 0;
  private awaiting: 'key' | 'colon' | 'value' | 'end of value' = 'key';
  /** The end of the previous slice, where a key may have begun. */
  private tail: number[] = [];
  private files = 0;

  push(slice: Uint8Array): Base64Run[] {
    const runs: Base64Run[] = [];
    for (let at = 0; at < slice.length;) {
      if (this.awaiting === 'end of value') {
        const quote = closingQuote(slice, at);
        const end = quote < 0 ? slice.length : quote;
        runs.push({ file: this.files - 1, bytes: slice.subarray(at, end), last: quote >= 0 });
        if (quote >= 0) this.awaiting = 'key';
        at = end;
      } else {
        const start = this.findValue(slice, at);
        this.keep(slice.subarray(at, start));
        if (start !== undefined) this.texts.push(String(this.files++));
        at = start ?? slice.length;
      }
    }
    this.tail = [...this.tail, ...slice.subarray(-KEY.length)].slice(-KEY.length);
    return runs;
  }

  finish(): unknown {
    if (this.length === 0) throw new Refusal('This file is empty.');
    const text = this.texts.splice(0).join('');
    if (isTooDense(text)) throw new Refusal(NOT_A_BACKUP);
    try {
      return JSON.parse(text);
    } catch (cause) {
      throw new Refusal(endsEarly(text) ? CUT_SHORT : MALFORMED, { cause });
    }
  }

  /** Where the next base64 value begins, if it does so in this slice. */
  private findValue(slice: Uint8Array, from: number): number | undefined {
    for (let at = from; at < slice.length; at++) {
      const byte = slice[at]!;
      if (this.awaiting === 'key') {
        at = this.findEndOfKey(slice, at);
        if (at < slice.length) this.awaiting = 'colon';
      } else if (this.awaiting === 'value' && byte === QUOTE) {
        this.awaiting = 'end of value';
        return at + 1;
      } else if (!WHITE_SPACE.includes(byte)) {
        this.awaiting = this.awaiting === 'colon' && byte === COLON ? 'value' : 'key';
      }
    }
    return undefined;
  }

  /** A quote inside a string is always escaped, so nothing that a user typed can pass for the key. */
  private findEndOfKey(slice: Uint8Array, from: number): number {
    const byteAt = (i: number): number | undefined => (i < 0 ? this.tail.at(i) : slice[i]);
    for (let start = from - KEY.length + 1; start < slice.length; start++) {
      if (start >= 0) {
        start = slice.indexOf(KEY[ANCHOR]!, start + ANCHOR) - ANCHOR;
        if (start < 0) break;
      }
      let matched = 0;
      while (matched < KEY.length && byteAt(start + matched) === KEY[matched]) matched++;
      if (matched === KEY.length && byteAt(start - 1) !== BACKSLASH) return start + matched - 1;
    }
    return slice.length;
  }

  private keep(bytes: Uint8Array): void {
    let text: string;
    try {
      text = this.decoder.decode(bytes, { stream: true });
    } catch (cause) {
      const beganAsJson = this.length > 0 || bytes.subarray(0, 4).includes(OPEN_BRACE);
      throw new Refusal(beganAsJson ? NOT_UTF8 : NOT_A_BACKUP, { cause });
    }
    if (this.length === 0) {
      text = text.trimStart();
      if (text && !text.startsWith('{')) throw new Refusal(NOT_A_BACKUP);
    }
    this.texts.push(text);
    this.length += text.length;
    if (this.length > MAX_TEXT_LENGTH) throw new Refusal(TOO_LARGE);
  }
}

/** Where a base64 value ends. A quote that no JSON can follow is damage inside the value. */
function closingQuote(slice: Uint8Array, from: number): number {
  let quote = slice.indexOf(QUOTE, from);
  while (quote >= 0 && !AFTER_VALUE.includes(slice[quote + 1] ?? COMMA))
    quote = slice.indexOf(QUOTE, quote + 1);
  return quote;
}

/** Visits the brackets and commas outside strings, until `visit` gives true. */
function someMark(text: string, visit: (mark: string, at: number) => boolean): boolean {
  const marks = /\\.|["{}[\],]/g;
  let quoted = false;
  for (let match = marks.exec(text); match; match = marks.exec(text)) {
    if (match[0] === '"') quoted = !quoted;
    else if (!quoted && visit(match[0], match.index)) return true;
  }
  return false;
}

/** Whether the text holds far more values for its length than records do. Parsing it would fill the memory. */
function isTooDense(text: string): boolean {
  const isOver = (weight: number, length: number): boolean =>
    weight > FREE_WEIGHT + length / CHARACTERS_PER_WEIGHT;
  // A native count clears every usual file. It includes what users typed, so it cannot condemn one.
  let atMost = 0;
  for (const [mark, weight] of Object.entries(WEIGHTS)) {
    for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1))
      if (isOver((atMost += weight), text.length)) break;
  }
  let exact = 0;
  return (
    isOver(atMost, text.length) &&
    someMark(text, (mark, at) => isOver((exact += WEIGHTS[mark] ?? 0), at))
  );
}

/** Whether text that is not valid JSON stops with its first bracket still open. */
function endsEarly(text: string): boolean {
  let depth = 0;
  return !someMark(text, (mark) => mark !== ',' && (depth += '{['.includes(mark) ? 1 : -1) === 0);
}
