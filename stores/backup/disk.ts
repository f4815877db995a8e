import type { FilePath } from '@/ports/files';
import { formatBytes } from '@/rules/documents/size';
import { Refusal } from '@/rules/refusal';
import { currentRegion } from '@/stores/clock';
import { ports } from '@/stores/ports';
import { createSerialQueue } from '@/stores/serialQueue';

/** A multiple of three, so that slices encode to base64 one by one. */
export const SLICE_BYTES = 3 * 128 * 1024;

const SPARE_BYTES = 2 * 1024 * 1024;

/** Loading, snapshots, restoring and erasing take turns, since each judges files by the records. */
export const exclusively = createSerialQueue();

/** `unreadable` is what the user is told if this file, and not `take`, is what fails. */
export async function readInSlices(
  path: FilePath,
  take: (slice: Uint8Array) => Promise<void>,
  unreadable?: string,
): Promise<void> {
  function refuse(error: unknown): never {
    throw unreadable ? new Refusal(unreadable) : error;
  }
  const reader = await ports().files.openReader(path).catch(refuse);
  try {
    let slice: Uint8Array;
    while ((slice = await reader.read(SLICE_BYTES).catch(refuse)).length > 0) await take(slice);
  } finally {
    await reader.close();
  }
}

export async function requireSpace(bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await ports().files.freeBytes());
  if (lacking <= 0) return;
  const size = formatBytes(Math.max(lacking, SPARE_BYTES), currentRegion().decimalMark);
  throw new Refusal(`There is too little space on this phone. Free about ${size} and try again.`);
}

/** Removes something that a later sweep will find again if this fails. */
export async function discard(path: FilePath): Promise<void> {
  await ports()
    .files.remove(path)
    .catch(() => undefined);
}
