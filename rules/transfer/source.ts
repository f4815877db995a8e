import { ensureString } from 'ensure-string';
import { Refusal } from '@/rules/refusal';
import { mapInSteps, type Steps, within } from '@/rules/steps';
import { readSheet, type Sheet } from '@/rules/transfer/csv/sheet';
import { isLoopExport, type LoopHabit, readLoopExport } from '@/rules/transfer/loop/files';
import { isZip, readZip } from './zip';

/** What a file holds, whatever its name says. */
export type Source =
  { format: 'calendar'; texts: string[] } | { format: 'loop'; habits: LoopHabit[] } | TableSource;

/** It keeps its bytes, so that the user can have them read in another character set. */
export interface TableSource {
  format: 'table';
  sheet: Sheet;
  bytes: Uint8Array;
  encoding?: string;
}

const START_LENGTH = 2000;
const LINES_PER_STEP = 5000;
const [TAB, LINE_FEED, RETURN, SPACE] = [9, 10, 13, 32];
const READABLE = 'Daykeep reads calendars (.ics), CSV files and Loop Habit Tracker’s ZIP.';

/** How files begin that are easily picked by mistake. */
const MISTAKES: [RegExp, string][] = [
  [/^\s*$/, 'This file is empty. Export it again.'],
  [/^\s*\{[^]*"daily-backup"/, 'This is a backup. Open it with Restore, in Settings.'],
  [/^SQLite format/, 'This is another app’s own backup. In that app, export as CSV.'],
  [
    /^Position,Name,.*,Color|,YES_(MANUAL|AUTO)\b/,
    'This is one file of Loop Habit Tracker’s export. Import the whole ZIP, without unpacking it.',
  ],
  [/^(%PDF|\s*[{<])/, `This kind of file cannot be imported. ${READABLE}`],
  [/\0[^]?\0/, `This file cannot be read as text. ${READABLE} Save a spreadsheet as “CSV UTF-8”.`],
];

/** A fold may fall between the bytes of one letter, so those are undone before decoding. */
function* calendarText(bytes: Uint8Array): Steps<string> {
  const joined = new Uint8Array(bytes.length);
  let [from, length, lines] = [0, 0, 0];
  function copyUpTo(end: number): void {
    joined.set(bytes.subarray(from, end), length);
    length += end - from;
  }
  for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
    if (++lines % LINES_PER_STEP === 0) yield;
    const lineEnd = bytes[at - 1] === RETURN ? at - 1 : at;
    const isFold = bytes[at + 1] === SPACE || bytes[at + 1] === TAB;
    if (isFold && bytes[lineEnd - 1]! >= 0x80 && bytes[at + 2]! >= 0x80) {
      copyUpTo(lineEnd);
      from = at + 2;
    }
  }
  copyUpTo(bytes.length);
  return ensureString(joined.subarray(0, length));
}

function* openText(bytes: Uint8Array, encoding?: string): Steps<Source> {
  if (/^\W*BEGIN:V(CALENDAR|EVENT|TODO)/im.test(ensureString(bytes.subarray(0, START_LENGTH))))
    return { format: 'calendar', texts: [yield* calendarText(bytes)] };
  const text = ensureString(bytes, { encoding });
  const mistake = MISTAKES.find(([pattern]) => pattern.test(text.slice(0, START_LENGTH)));
  if (mistake) throw new Refusal(mistake[1]);
  yield;
  return { format: 'table', sheet: yield* readSheet(text), bytes, encoding };
}

/** Leaves out the twins that macOS adds to a ZIP, and Loop's scores. */
function isWorthUnpacking(path: string): boolean {
  return /\.(csv|ics)$/i.test(path) && !/(^|\/)(\._|Scores\.csv$)/.test(path);
}

function* openZip(bytes: Uint8Array): Steps<Source> {
  const files = yield* within(0, 0.5, readZip(bytes, isWorthUnpacking));
  const calendars = files.filter(({ path }) => /\.ics$/i.test(path));
  if (isLoopExport(files)) {
    const texts = files.map((file) => ({ path: file.path, text: ensureString(file.bytes) }));
    return { format: 'loop', habits: yield* within(0.5, 1, readLoopExport(texts)) };
  }
  if (calendars.length > 0) {
    const decoding = mapInSteps(calendars, (file) => calendarText(file.bytes));
    return { format: 'calendar', texts: yield* within(0.5, 1, decoding) };
  }
  if (files.length === 1) return yield* within(0.5, 1, openText(files[0]!.bytes));
  throw new Refusal(
    files.length > 1
      ? 'This ZIP holds several CSV files. Unpack it, and import them one by one.'
      : `There is nothing to import in this file. ${READABLE} Save a spreadsheet as CSV first.`,
  );
}

/** `encoding` is the character set that the user chose for a table. */
export function openSource(bytes: Uint8Array, encoding?: string): Steps<Source> {
  return isZip(bytes) ? openZip(bytes) : openText(bytes, encoding);
}
