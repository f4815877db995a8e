import type { FilePath, SliceWriter } from '@/ports/files';
import { Refusal } from '@/rules/refusal';
import { logError } from '@/stores/errors/report';
import type { Pace } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { createSerialQueue } from '@/stores/serialQueue';

/** A multiple of three, so that slices encode to base64 one by one. The file formats depend on it. */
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

/** Hands on what is written in slices of `SLICE_BYTES`, and then the rest. `take` must not keep a slice. */
export function inEvenSlices(
  take: (slice: Uint8Array, isLast: boolean) => Promise<void>,
): SliceWriter {
  const slice = new Uint8Array(SLICE_BYTES);
  let filled = 0;
  async function handOn(isLast: boolean): Promise<void> {
    const length = filled;
    filled = 0;
    if (length > 0) await take(slice.subarray(0, length), isLast);
  }
  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length;) {
        if (filled === SLICE_BYTES) await handOn(false);
        const some = bytes.subarray(at, at + SLICE_BYTES - filled);
        slice.set(some, filled);
        filled += some.length;
        at += some.length;
      }
    },
    close: () => handOn(true),
  };
}

/** For the part of a job that lies between two fractions of it. */
export function paceWithin(from: number, to: number, pace: Pace): Pace {
  return (fraction) => pace(from + Math.min(fraction, 1) * (to - from));
}

/** Removes something that a later sweep will find again if this fails. */
export async function discard(path: FilePath): Promise<void> {
  await ports()
    .files.remove(path)
    .catch((error) => logError('tidying up', error));
}
