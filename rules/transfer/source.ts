import { Refusal } from '@/rules/refusal';
import { type Steps, within } from '@/rules/steps';
import { readSheet, type Sheet } from '@/rules/transfer/csv/sheet';
import { isLoopExport, type LoopHabit, readLoopExport } from '@/rules/transfer/loop/files';
import { isZip, readZip } from './zip';

/** What a file holds, whatever its name says. */
export type Source =
  | { format: 'calendar'; texts: string[] }
  | { format: 'loop'; habits: LoopHabit[] }
  | { format: 'table'; sheet: Sheet };

const SLICE_BYTES = 32 * 1024;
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
  [/\0[^]?\0/, `This is not a UTF-8 text file. ${READABLE} Save a spreadsheet as “CSV UTF-8”.`],
];

function* decode(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield start / bytes.length;
    const end = start + SLICE_BYTES;
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  }
  return pieces.join('');
}

function* openText(text: string): Steps<Source> {
  const start = text.slice(0, 2000);
  if (/^\s*BEGIN:V(CALENDAR|EVENT|TODO)/im.test(start))
    return { format: 'calendar', texts: [text] };
  const mistake = MISTAKES.find(([pattern]) => pattern.test(start));
  if (mistake) throw new Refusal(mistake[1]);
  return { format: 'table', sheet: yield* readSheet(text) };
}

/** Leaves out the twins that macOS adds to a ZIP, and Loop's scores. */
function isWorthUnpacking(path: string): boolean {
  return /\.(csv|ics)$/i.test(path) && !/(^|\/)(\._|Scores\.csv$)/.test(path);
}

function* openZip(bytes: Uint8Array): Steps<Source> {
  const files = yield* within(0, 0.5, readZip(bytes, isWorthUnpacking));
  if (isLoopExport(files)) {
    return { format: 'loop', habits: yield* within(0.5, 1, readLoopExport(files)) };
  }
  const texts = files.filter(({ path }) => /\.ics$/i.test(path)).map(({ text }) => text);
  if (texts.length > 0) return { format: 'calendar', texts };
  if (files.length === 1) return yield* within(0.5, 1, openText(files[0]!.text));
  throw new Refusal(
    files.length > 1
      ? 'This ZIP holds several CSV files. Unpack it, and import them one by one.'
      : `There is nothing to import in this file. ${READABLE} Save a spreadsheet as CSV first.`,
  );
}

export function* openSource(bytes: Uint8Array): Steps<Source> {
  if (isZip(bytes)) return yield* openZip(bytes);
  return yield* within(0.3, 1, openText(yield* within(0, 0.3, decode(bytes))));
}
