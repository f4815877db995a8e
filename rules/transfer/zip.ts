import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';
import { checkUnpackedSize } from './limits';

const SLICE_BYTES = 4096;
const DAMAGED = 'This ZIP is damaged or has a password. Export it again.';

interface ZipEntry {
  path: string;
  bytes: Uint8Array;
}

export function isZip(bytes: Uint8Array): boolean {
  return /^PK(\x03\x04|\x05\x06)/.test(String.fromCharCode(...bytes.subarray(0, 4)));
}

function listSizes(bytes: Uint8Array, isWanted: (path: string) => boolean): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isWanted(name)) {
        checkUnpackedSize((total += originalSize));
        sizes.set(name, originalSize);
      }
      return false;
    },
  });
  return sizes;
}

function* unpack(bytes: Uint8Array, sizes: Map<string, number>): Steps<ZipEntry[]> {
  const files: ZipEntry[] = [];
  const expected = sizes.size;
  const unzip = new Unzip((entry) => {
    let left = sizes.get(entry.name) ?? 0;
    if (!sizes.delete(entry.name)) return;
    const content = new Uint8Array(left);
    entry.ondata = (error, piece, final) => {
      if (error) throw error;
      // The limit was checked against the listed sizes, so no entry may outgrow its own.
      if (piece.length > left) throw new Refusal(DAMAGED);
      content.set(piece, content.length - left);
      left -= piece.length;
      if (final && left === 0) files.push({ path: entry.name, bytes: content });
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield start / bytes.length;
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
  if (files.length < expected) throw new Refusal(DAMAGED);
  return files;
}

/** The wanted files of a ZIP. */
export function* readZip(
  bytes: Uint8Array,
  isWanted: (path: string) => boolean,
): Steps<ZipEntry[]> {
  try {
    return yield* unpack(bytes, listSizes(bytes, isWanted));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(DAMAGED, { cause: error });
  }
}
