import type { Steps } from '@/rules/steps';
import { JsonReader } from './jsonReader';

const QUOTE = 0x22;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const WHITE_SPACE = [0x20, 0x09, 0x0a, 0x0d];
const COMMA = 0x2c;
const CLOSE_BRACE = 0x7d;
const AFTER_VALUE = [COMMA, CLOSE_BRACE, ...WHITE_SPACE];
const KEY = new TextEncoder().encode('"base64"');
/** The byte of the key to search for, which ids lack. `indexOf` is native, where a loop is not. */
const ANCHOR = 3;

/** Some of the still escaped base64 of the `file`th value in the backup. */
export interface Base64Run {
  file: number;
  bytes: Uint8Array;
  last: boolean;
}

/**
 * Takes a backup in slices cut anywhere, and hands back each `base64` value as it passes. The rest
 * is read as JSON, with the value's number, as text, in its place.
 */
export class BackupSplitter {
  private readonly json = new JsonReader();
  private awaiting: 'key' | 'colon' | 'value' | 'end of value' = 'key';
  /** The end of the previous slice, where a key may have begun. */
  private tail: number[] = [];
  private files = 0;

  *push(slice: Uint8Array): Steps<Base64Run[]> {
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
        yield* this.json.read(slice.subarray(at, start));
        if (start !== undefined) yield* this.json.read(new TextEncoder().encode(`${this.files++}`));
        at = start ?? slice.length;
      }
    }
    this.tail = [...this.tail, ...slice.subarray(-KEY.length)].slice(-KEY.length);
    return runs;
  }

  finish(): unknown {
    return this.json.finish();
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
        if (slice[start] !== QUOTE) continue;
      }
      let matched = 0;
      while (matched < KEY.length && byteAt(start + matched) === KEY[matched]) matched++;
      if (matched === KEY.length && byteAt(start - 1) !== BACKSLASH) return start + matched - 1;
    }
    return slice.length;
  }
}

/** Where a base64 value ends. A quote that no JSON can follow is damage inside the value. */
function closingQuote(slice: Uint8Array, from: number): number {
  let quote = slice.indexOf(QUOTE, from);
  while (quote >= 0 && !AFTER_VALUE.includes(slice[quote + 1] ?? COMMA))
    quote = slice.indexOf(QUOTE, quote + 1);
  return quote;
}
