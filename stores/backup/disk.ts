import type { FilePath } from '@/ports/files';
import { Refusal } from '@/rules/refusal';
import { logError } from '@/stores/errors/report';
import { ports } from '@/stores/ports';
import { createSerialQueue } from '@/stores/serialQueue';

/** A multiple of three, so that slices encode to base64 one by one. */
export const SLICE_BYTES = 3 * 128 * 1024;

/** Loading, snapshots, restoring and erasing take turns, since each judges files by the records. */
export const exclusively = createSerialQueue();

/** `unreadable` is what the user is told if this file, and not `take`, is what fails. */
export async function readInSlices(
  path: FilePath,
  take: (slice: Uint8Array) => Promise<void>,
  unreadable?: string,
): Promise<void> {
  function refuse(error: unknown): never {
    throw unreadable ? new Refusal(unreadable, { cause: error }) : error;
  }
  const reader = await ports().files.openReader(path).catch(refuse);
  try {
    let slice: Uint8Array;
    while ((slice = await reader.read(SLICE_BYTES).catch(refuse)).length > 0) await take(slice);
  } finally {
    await reader.close();
  }
}

/** Removes something that a later sweep will find again if this fails. */
export async function discard(path: FilePath): Promise<void> {
  await ports()
    .files.remove(path)
    .catch((error) => logError('tidying up', error));
}
