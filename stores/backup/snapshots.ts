import type { FilePath } from '@/ports/files';
import type { Gap, Readable } from '@/rules/backup/gaps';
import { outdatedSnapshots, type SnapshotLabel } from '@/rules/backup/retention';
import { assemble, type StoredParts } from '@/rules/backup/storedParts';
import { type AnyRow, COLLECTION_NAMES, type CollectionName } from '@/rules/records/collections';
import { type Records, tableOf, withDevice } from '@/rules/records/records';
import { rowsIfRead } from '@/rules/records/table';
import { StoredPart, whenRead } from '@/rules/records/unread';
import { Refusal } from '@/rules/refusal';
import { type Moment, momentAt } from '@/rules/time/moment';
import { currentRegion } from '@/stores/clock';
import { logError } from '@/stores/errors/report';
import { writeWholeFile } from '@/stores/files/wholeFiles';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { isIntact, knownChecksum, seal, unseal, type Unsealed } from '@/stores/saving/checksums';
import { createPartPause } from '@/stores/yieldToUi';
import { discard } from './disk';
import { readBackup } from './readBackup';

export const SNAPSHOTS: FilePath = 'documents/snapshots';
/** Each part is kept once, under its checksum, so a snapshot writes only what has changed. */
const PARTS: FilePath = `${SNAPSHOTS}/parts`;
const UNFINISHED: FilePath = `${SNAPSHOTS}/unfinished`;
const TIDIED_ON: FilePath = `${SNAPSHOTS}/tidied`;
/** Version 1 named a snapshot by its instant alone. */
const NAME = /^(?:(daily|before|tried)-(\d+)-)?(\d+)\.json$/;

export interface Snapshot extends SnapshotLabel {
  path: FilePath;
}

/** What a snapshot's own file holds. */
interface Manifest extends Pick<Records, 'settings' | 'device'> {
  parts: Partial<Record<CollectionName, Record<string, string>>>;
  /** For a way back from a restore. */
  holds?: { records: number; files: string[] };
}

/** Newest first. */
export async function listSnapshots(): Promise<Snapshot[]> {
  return (await ports().files.list(SNAPSHOTS))
    .flatMap((name): Snapshot | [] => {
      const [, kind = 'daily', serial = 0, instant] = NAME.exec(name) ?? [];
      if (!instant) return [];
      return {
        path: `${SNAPSHOTS}/${name}`,
        kind: kind as Snapshot['kind'],
        serial: Number(serial),
        taken: momentAt(Number(instant), currentRegion().zone),
      };
    })
    .sort((a, b) => b.serial - a.serial || b.taken.instant - a.taken.instant);
}

export function isDaily({ kind }: Snapshot): boolean {
  return kind === 'daily';
}

/** Empty when the file cannot be read, which then counts as damaged. */
async function readText(path: FilePath): Promise<string> {
  const reading = ports().files.readText(path);
  return (await reading.catch((error) => logError('restoring', error))) ?? '';
}

export async function readManifest({ path }: Snapshot): Promise<Unsealed<Manifest> | undefined> {
  return unseal<Manifest>(await readText(path));
}

/** A file has its name only once it is whole. */
async function writeText(path: FilePath, text: string): Promise<void> {
  const { files } = ports();
  await writeWholeFile(UNFINISHED, new TextEncoder().encode(text));
  await files.remove(path);
  await files.move(UNFINISHED, path);
}

async function writePart(rows: readonly AnyRow[]): Promise<string> {
  const { text, checksum } = await seal(rows);
  const path: FilePath = `${PARTS}/${checksum}`;
  const isThere = (await ports().files.size(path)) !== null && (await readText(path)) === text;
  if (!isThere) await writeText(path, text);
  return checksum;
}

function partsNamedBy(manifest?: Unsealed<Manifest>): string[] {
  return Object.values(manifest?.value.parts ?? {}).flatMap((parts) => Object.values(parts));
}

interface SnapshotOptions extends Pick<Manifest, 'holds'> {
  kind?: Snapshot['kind'];
  /** Reads the parts that are there already, and writes any damaged one again. */
  thorough?: boolean;
}

/** A day's snapshot replaces that day's earlier one, and a tried state the one tried before it. */
export async function takeSnapshot(
  records: Records,
  now: Moment,
  { kind = 'daily', holds, thorough }: SnapshotOptions,
): Promise<FilePath> {
  const others = await listSnapshots();
  const latest = others.find((other) => isDaily(other) && other.serial > 0);
  const written = new Set(partsNamedBy(latest && (await readManifest(latest))));
  const manifest: Manifest = {
    settings: records.settings,
    device: records.device,
    parts: {},
    holds,
  };
  const pause = createPartPause();
  for (const name of COLLECTION_NAMES) {
    const table = tableOf(records, name);
    for (const [part, held] of table.parts) {
      const known = (held instanceof StoredPart ? held.checksum : knownChecksum(held)) ?? '';
      if (thorough || !written.has(known)) await pause(rowsIfRead(held)?.length ?? 0);
      const isKept =
        written.has(known) && (!thorough || (await isIntact(await readText(`${PARTS}/${known}`))));
      (manifest.parts[name] ??= {})[part] = isKept
        ? known
        : await writePart(await whenRead(() => table.rowsOf(part)));
    }
  }
  const serial = (latest?.serial ?? 0) + (latest?.taken.calendarDay === now.calendarDay ? 0 : 1);
  const sameDay = others.filter((other) => other.serial === serial && other.kind === kind);
  const instant = Math.max(now.instant, ...sameDay.map(({ taken }) => taken.instant + 1));
  const path: FilePath = `${SNAPSHOTS}/${kind}-${serial}-${instant}.json`;
  await writeText(path, (await seal(manifest)).text);
  const replaced = { daily: sameDay, before: [], tried: others.filter((old) => old.kind === kind) };
  for (const old of replaced[kind]) await discard(old.path);
  return path;
}

export async function wasTidiedOn({ today }: Moment): Promise<boolean> {
  return (await ports().files.size(TIDIED_ON)) !== null && (await readText(TIDIED_ON)) === today;
}

/** Removes outdated snapshots, and the parts that no other one names. */
export async function tidySnapshots({ today }: Moment): Promise<void> {
  const { files } = ports();
  const snapshots = await listSnapshots();
  const outdated = outdatedSnapshots(snapshots);
  await writeText(TIDIED_ON, today);
  for (const { path } of outdated) await files.remove(path);
  const named = new Set<string>();
  for (const { path } of snapshots.filter((one) => one.serial > 0 && !outdated.includes(one))) {
    // A read that fails must stop this, or the snapshot's parts would look unused.
    const manifest = await unseal<Manifest>(await files.readText(path));
    for (const checksum of partsNamedBy(manifest)) named.add(checksum);
  }
  for (const name of await files.list(PARTS))
    if (!named.has(name)) await files.remove(`${PARTS}/${name}`);
}

export async function readSnapshot(snapshot: Snapshot, pace: Pace): Promise<Readable> {
  if (snapshot.serial === 0) {
    // Version 1 wrote a backup without files.
    const { records, wasLocked } = await readBackup({ path: snapshot.path }, pace);
    return { records: withDevice(records, { appLock: wasLocked }), gaps: [] };
  }
  const manifest = await readManifest(snapshot);
  if (!manifest) throw new Refusal('This snapshot is damaged. Choose another one.');
  const { settings, device, parts } = manifest.value;
  const stored: StoredParts = { version: manifest.version, settings, device, tables: {} };
  const gaps: Gap[] = [];
  const total = partsNamedBy(manifest).length;
  let done = 0;
  for (const name of Object.keys(parts) as CollectionName[]) {
    for (const [part, checksum] of Object.entries(parts[name] ?? {})) {
      const found = await unseal<AnyRow[]>(await readText(`${PARTS}/${checksum}`));
      if (found?.checksum === checksum) (stored.tables[name] ??= new Map()).set(part, found.value);
      else gaps.push({ name, part, checksum });
      await pace(++done / total);
    }
  }
  return runSteps(assemble(stored, gaps), () => pace(1));
}
