import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';

export const NOT_A_BACKUP = 'This file is not a Daykeep backup.';
const CUT_SHORT = 'This backup is cut short: its end is missing. Copy the whole file again.';
const MALFORMED = 'This file is not valid JSON, so it is damaged or is not a backup.';
const NOT_UTF8 = 'This file is not UTF-8 text. It is damaged, or was saved in another encoding.';
const TOO_LARGE = 'This file holds more records than a phone can open.';

/** A little under the longest string that Hermes can hold. */
const MAX_TEXT_LENGTH = 250_000_000;
const BYTES_PER_STEP = 32 * 1024;
const LONGEST_INDENT = 32;
const OPEN_BRACE = 0x7b;

/** Roughly the memory that each mark stands for. Records have six characters or more for each unit. */
const WEIGHTS: Record<string, number> = { '{': 3, '[': 3, ',': 1 };
const CHARACTERS_PER_WEIGHT = 4;
const FREE_WEIGHT = 100_000;

/**
 * Reads a backup's JSON from bytes cut anywhere, without ever holding up the screen. Each outermost
 * list goes to `JSON.parse` a few rows at a time, and the outline around the lists goes last.
 */
export class JsonReader {
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });
  private readonly lists: unknown[][] = [];
  /** The text so far, in which each list holds only its number. */
  private outline = '';
  /** The text of the open list's rows that are still to be parsed. */
  private rows = '';
  private depth = 0;
  private listDepth?: number;
  private isQuoted = false;
  private isEscaped = false;
  private length = 0;
  private weight = 0;

  *read(bytes: Uint8Array): Steps<void> {
    for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
      if (at > 0) yield;
      this.scan(this.takeWholeRows(this.decode(bytes.subarray(at, at + BYTES_PER_STEP))));
    }
  }

  finish(): unknown {
    if (this.length === 0) throw new Refusal('This file is empty.');
    if (this.depth > 0) throw new Refusal(CUT_SHORT);
    return parse(this.outline, (_, value) => (Array.isArray(value) ? this.lists[value[0]] : value));
  }

  private decode(bytes: Uint8Array): string {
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
    this.length += text.length;
    if (this.length > MAX_TEXT_LENGTH) throw new Refusal(TOO_LARGE);
    return text;
  }

  /**
   * Spares nearly all the scanning, which is slow. The last `},` likely ends a row, and surely does
   * if what comes before it parses. Gives the text that is left.
   */
  private takeWholeRows(text: string): string {
    if (this.listDepth === undefined || this.rows.length > BYTES_PER_STEP) return text;
    let brace = text.lastIndexOf('},');
    while (brace > 0 && !/^\s*\{/.test(text.slice(brace + 2, brace + LONGEST_INDENT)))
      brace = text.lastIndexOf('},', brace - 1);
    const rows = this.rows + text.slice(0, brace + 1);
    const weight = weightAtMost(rows);
    if (brace < 0 || weight > rows.length / CHARACTERS_PER_WEIGHT) return text;
    try {
      this.addRows(rows);
    } catch {
      return text;
    }
    this.weight += weight;
    [this.depth, this.isQuoted, this.isEscaped] = [this.listDepth, false, false];
    return text.slice(brace + 2);
  }

  /** Follows the brackets and commas outside strings, to find where lists and rows end. */
  private scan(text: string): void {
    if (!text) return;
    const marks = /\\[^]?|["{}[\],]/g;
    let [from, lastComma] = [0, -1];
    marks.lastIndex = Number(this.isEscaped);
    this.isEscaped = false;
    for (let match = marks.exec(text); match; match = marks.exec(text)) {
      const { 0: mark, index } = match;
      this.isEscaped = mark === '\\';
      if (mark === '"') this.isQuoted = !this.isQuoted;
      if (this.isQuoted) continue;
      this.weight += WEIGHTS[mark] ?? 0;
      if (mark === ',' && this.depth === this.listDepth) lastComma = index;
      else if (mark === '{' || mark === '[') this.depth++;
      else if (mark === '}' || mark === ']') this.depth--;

      if (mark === '[' && this.listDepth === undefined) {
        this.outline += `${text.slice(from, index)}[${this.lists.push([]) - 1}`;
        [from, this.listDepth] = [index + 1, this.depth];
      } else if (this.depth + 1 === this.listDepth) {
        const rows = this.rows + text.slice(from, index);
        if (rows.trim() || this.lists.at(-1)!.length > 0) this.addRows(rows);
        [from, this.rows, this.listDepth] = [index, '', undefined];
      }
    }
    // Far more values for its length than records have would fill the memory.
    if (this.weight > FREE_WEIGHT + this.length / CHARACTERS_PER_WEIGHT)
      throw new Refusal(NOT_A_BACKUP);
    if (lastComma >= from) this.addRows(this.rows + text.slice(from, lastComma));
    const rest = text.slice(Math.max(from, lastComma + 1));
    if (this.listDepth === undefined) this.outline += rest;
    else this.rows += rest;
  }

  private addRows(text: string): void {
    const [list, rows] = [this.lists.at(-1)!, parse(`[${text}]`) as unknown[]];
    if (rows.length === 0) throw new Refusal(MALFORMED);
    for (const row of rows) list.push(row);
    this.rows = '';
  }
}

function parse(...json: Parameters<typeof JSON.parse>): unknown {
  try {
    return JSON.parse(...json);
  } catch (cause) {
    throw new Refusal(MALFORMED, { cause });
  }
}

/** A native count. It includes the marks that users typed, so it can clear a text but not condemn it. */
function weightAtMost(text: string): number {
  let total = 0;
  for (const [mark, weight] of Object.entries(WEIGHTS))
    for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) total += weight;
  return total;
}
