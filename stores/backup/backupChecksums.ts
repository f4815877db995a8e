import * as v from 'valibot';
import type { SliceWriter } from '@/ports/files';
import type { FileChecksum } from '@/rules/backup/documents';
import { canonicalJson } from '@/rules/backup/format';
import { describeGaps, type Gap, STORED_NAMES } from '@/rules/backup/gaps';
import { inChunks } from '@/rules/chunks';
import { isLoose, type Loose } from '@/rules/records/parse';
import { Refusal } from '@/rules/refusal';
import type { Pace } from '@/stores/pace';
import { checksumOf } from '@/stores/saving/checksums';
import { inEvenSlices } from './disk';

const ROWS_PER_CHUNK = 1000;

const measureSchema = v.object({ size: v.number(), checksum: v.string() });
const checksumsSchema = v.object({
  data: v.record(v.string(), measureSchema),
  documents: v.array(v.object({ id: v.string(), ...measureSchema.entries })),
  whole: v.string(),
});

type Measure = v.InferOutput<typeof measureSchema>;
type Checksums = v.InferOutput<typeof checksumsSchema>;

/** Measures one file after another. The system hashes only whole buffers, hence the two levels. */
export function fileMeter(): Pick<SliceWriter, 'write'> & { finish(): Promise<Measure> } {
  let [size, checksums] = [0, ''];
  const { write, close } = inEvenSlices(async (slice) => {
    size += slice.length;
    checksums += await checksumOf(slice);
  });
  async function finish(): Promise<Measure> {
    await close();
    const measure = { size, checksum: await checksumOf(checksums) };
    [size, checksums] = [0, ''];
    return measure;
  }
  return { write, finish };
}

async function measureData(data: Loose, pace: Pace): Promise<Checksums['data']> {
  const measures: Checksums['data'] = {};
  // `concat` copies a long list at once, where `flat` takes a frame or two.
  const lists = STORED_NAMES.filter((name) => name in data).map(
    (name) => [name, ([] as unknown[]).concat(data[name])] as const,
  );
  const total = lists.reduce((sum, [, rows]) => sum + rows.length, 0);
  let done = 0;
  for (const [name, rows] of lists) {
    let checksums = '';
    for (const chunk of inChunks(rows, ROWS_PER_CHUNK)) {
      checksums += await checksumOf(canonicalJson(chunk));
      await pace((done += chunk.length) / total);
    }
    measures[name] = { size: rows.length, checksum: await checksumOf(checksums) };
  }
  return measures;
}

function wholeChecksum(
  { schemaVersion, exportedAt }: Loose,
  { data, documents }: Omit<Checksums, 'whole'>,
): Promise<string> {
  return checksumOf(canonicalJson({ schemaVersion, exportedAt, data, documents }));
}

export async function makeChecksums(
  file: Loose & { data: Loose },
  documents: FileChecksum[],
  pace: Pace,
): Promise<Checksums> {
  const measures = { data: await measureData(file.data, pace), documents };
  return { ...measures, whole: await wholeChecksum(file, measures) };
}

/** Refuses damaged records by name. Gives what the documents' files should be, if the backup says. */
export async function verifyChecksums(
  file: Loose,
  pace: Pace,
): Promise<FileChecksum[] | undefined> {
  const { checksums, data } = file;
  if (checksums === undefined) return undefined;
  if (
    !v.is(checksumsSchema, checksums) ||
    checksums.whole !== (await wholeChecksum(file, checksums))
  )
    throw new Refusal(
      'This backup is damaged in its date or its list of contents. Try another copy.',
    );
  const found = await measureData(isLoose(data) ? data : {}, pace);
  const damaged = STORED_NAMES.flatMap((name): Gap | [] =>
    found[name]?.checksum === checksums.data[name]?.checksum ? [] : { name },
  );
  if (damaged.length > 0)
    throw new Refusal(`This backup is damaged in ${describeGaps(damaged)}. Try another copy.`);
  return checksums.documents;
}
