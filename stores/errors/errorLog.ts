import config from '@/app.json';
import type { FilePath } from '@/ports/files';
import { writeWholeFile } from '@/stores/files/wholeFiles';
import { ports } from '@/stores/ports';
import { createSerialQueue } from '@/stores/serialQueue';

/** A file, so that it can tell why storage failed. */
const FOLDER: FilePath = 'documents/errors';
const LOG: FilePath = `${FOLDER}/log.txt`;
const UNFINISHED: FilePath = `${FOLDER}/unfinished`;
const ENTRIES_KEPT = 50;
const BETWEEN_ENTRIES = '\n\n';

const inTurn = createSerialQueue();
/** What a full disk could not take waits here for the next write, and can still be shared. */
let unwritten: string[] = [];

export function beginErrorLog(): void {
  unwritten = [];
}

/** An error that repeats keeps only its latest time, so that it cannot push the others out. */
function latestOf(entries: string[]): string[] {
  const untimed = entries.map((entry) => entry.slice(entry.indexOf('\n')));
  return entries.filter((_, i) => untimed.lastIndexOf(untimed[i]!) === i).slice(-ENTRIES_KEPT);
}

async function allEntries(): Promise<string[]> {
  const { files } = ports();
  const written = (await files.size(LOG)) ? (await files.readText(LOG)).split(BETWEEN_ENTRIES) : [];
  return latestOf([...written, ...unwritten]);
}

export function writeEntries(path: FilePath, entries: string[]): Promise<void> {
  return writeWholeFile(path, new TextEncoder().encode(entries.join(BETWEEN_ENTRIES)));
}

/** The old log goes only once the new one is whole. */
async function flush(): Promise<void> {
  const taken = unwritten;
  if (taken.length === 0) return;
  await writeEntries(UNFINISHED, await allEntries());
  await ports().files.remove(LOG);
  await ports().files.move(UNFINISHED, LOG);
  unwritten = unwritten.filter((entry) => !taken.includes(entry));
}

export function addToErrorLog(text: string): void {
  const entry = `${new Date(Date.now()).toISOString()}\nDaykeep ${config.expo.version}, ${text}`;
  unwritten = latestOf([...unwritten, entry]);
  // The log's own failure has nowhere to go.
  inTurn(flush).catch(() => undefined);
}

/** Oldest first. */
export function readErrorLog(): Promise<string[]> {
  return inTurn(allEntries);
}

export function removeErrorLog(): Promise<void> {
  unwritten = [];
  return inTurn(() => ports().files.remove(FOLDER));
}
