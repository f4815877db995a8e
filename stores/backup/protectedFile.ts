import type { FilePath, SliceWriter } from '@/ports/files';
import { MADE_BY_NEWER } from '@/rules/backup/check';
import { Refusal } from '@/rules/refusal';
import { readFileStart } from '@/stores/files/wholeFiles';
import { ports } from '@/stores/ports';
import { checksumOf } from '@/stores/saving/checksums';
import { inEvenSlices, SLICE_BYTES } from './disk';

const FORMAT = 'daykeep-protected';
const VERSION = '1';
/** One line: the format, its version, the file's id, a check of the key, and a checksum of those. */
const HEADER_BYTES = 87;
const NONCE_AND_TAG_BYTES = 12 + 16;

const DAMAGED = 'This protected backup is damaged or cut short. Try another copy.';

function keyCheckOf(fileId: string, key: string): Promise<string> {
  return checksumOf(`${fileId} ${key}`);
}

/** Ties a chunk to its file and its place, so that none can be moved, repeated or dropped. */
function additionalData(fileId: string, index: number, isLast: boolean): Uint8Array {
  return new TextEncoder().encode(`${fileId} ${index} ${isLast ? 'last' : 'more'}`);
}

/** Encrypts on the way, so the plain text never reaches the disk. */
export async function openProtectedWriter(path: FilePath, key: string): Promise<SliceWriter> {
  const { files, cryptography } = ports();
  const fileId = await cryptography.newKey();
  const fields = `${FORMAT} ${VERSION} ${fileId} ${await keyCheckOf(fileId, key)}`;
  const header = new TextEncoder().encode(`${fields} ${await checksumOf(fields)}\n`);
  const writer = await files.openWriter(path);
  let index = 0;
  const chunks = inEvenSlices(async (plain, isLast) => {
    if (index === 0) await writer.write(header);
    const place = additionalData(fileId, index++, isLast);
    await writer.write(await cryptography.encrypt(key, plain, place));
  });
  return { write: chunks.write, close: () => chunks.close().finally(() => writer.close()) };
}

/** Gives nothing for a file that is not protected. */
async function readHeader(
  path: FilePath,
): Promise<{ fileId: string; keyCheck: string } | undefined> {
  const line = String.fromCharCode(...(await readFileStart(path, HEADER_BYTES)));
  if (!line.startsWith(FORMAT)) return undefined;
  const [, version, fileId = '', keyCheck = ''] = line.split(' ');
  const fields = [FORMAT, version, fileId, keyCheck].join(' ');
  if (line !== `${fields} ${await checksumOf(fields)}\n`) throw new Refusal(DAMAGED);
  if (version !== VERSION) throw new Refusal(MADE_BY_NEWER);
  return { fileId, keyCheck };
}

export type KeyTest = (key: string) => Promise<boolean>;

/** Gives the test of whether a key is this file's, or nothing if it needs none. */
export async function keyTestFor(path: FilePath): Promise<KeyTest | undefined> {
  const header = await readHeader(path);
  return header && (async (key) => (await keyCheckOf(header.fileId, key)) === header.keyCheck);
}

export async function decryptInSlices(
  path: FilePath,
  key: string,
  take: (slice: Uint8Array) => Promise<void>,
): Promise<void> {
  const { files, cryptography } = ports();
  const header = await readHeader(path);
  let left = ((await files.size(path)) ?? 0) - HEADER_BYTES;
  if (!header || left <= 0) throw new Refusal(DAMAGED);
  const reader = await files.openReader(path);
  try {
    await reader.read(HEADER_BYTES);
    for (let index = 0; left > 0; index++) {
      const chunk = await reader.read(SLICE_BYTES + NONCE_AND_TAG_BYTES);
      left -= chunk.length;
      const place = additionalData(header.fileId, index, left === 0);
      await take(
        await cryptography.decrypt(key, chunk, place).catch((cause) => {
          throw new Refusal(DAMAGED, { cause });
        }),
      );
    }
  } finally {
    await reader.close();
  }
}
