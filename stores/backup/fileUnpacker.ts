import type { FilePath, SliceWriter } from '@/ports/files';
import { decodedLength, isBase64, takeGroups } from '@/rules/backup/base64';
import type { UnpackedFile } from '@/rules/backup/documents';
import type { Base64Run } from '@/rules/backup/splitter';
import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { logError } from '@/stores/errors/report';
import { readWholeFile } from '@/stores/files/wholeFiles';
import { ports } from '@/stores/ports';
import { fileMeter } from './backupChecksums';
import { discard } from './disk';

/**
 * Decodes runs of base64 into files in a folder. Each run goes through a scratch file, because the
 * file system is a phone's only native way from bytes to text and from base64 to bytes.
 */
export class FileUnpacker {
  /** A fault is only noted: the document's name may come later in the backup. */
  readonly files: UnpackedFile[] = [];
  private readonly scratch: FilePath;
  private writer?: SliceWriter;
  private readonly meter = fileMeter();
  private rest = '';

  /** Without `keepsFiles` it only measures them. */
  constructor(
    private readonly folder: FilePath,
    private readonly options: { keepsFiles: boolean },
  ) {
    this.scratch = `${folder}/slice`;
  }

  async take({ file: index, bytes, last }: Base64Run): Promise<void> {
    const file = (this.files[index] ??= { name: ports().system.newId(), sizeBytes: 0 });
    if (this.options.keepsFiles)
      this.writer ??= await ports().files.openWriter(`${this.folder}/${file.name}`);
    if (!file.fault) {
      const taken = takeGroups(await this.textWithRest(bytes), last);
      const decoded = taken && (await this.decode(taken.groups));
      this.rest = taken?.rest ?? '';
      file.sizeBytes += decoded?.length ?? 0;
      if (!decoded) file.fault = 'broken';
      else if (file.sizeBytes > MAX_DOCUMENT_BYTES) file.fault = 'too large';
      else await Promise.all([this.meter.write(decoded), this.writer?.write(decoded)]);
    }
    if (!last) return;
    file.checksum = (await this.meter.finish()).checksum;
    await this.close();
  }

  /** Removes all that it has written. */
  async discard(): Promise<void> {
    await this.close().catch((error) => logError('tidying up', error));
    await discard(this.folder);
  }

  private async close(): Promise<void> {
    const { writer } = this;
    this.writer = undefined;
    this.rest = '';
    await writer?.close();
  }

  /** Joining the two in the file spares a copy of the whole string. */
  private async textWithRest(bytes: Uint8Array): Promise<string> {
    const writer = await ports().files.openWriter(this.scratch);
    try {
      await writer.write(new TextEncoder().encode(this.rest));
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
    try {
      return await ports().files.readText(this.scratch);
    } catch (error) {
      // iOS rejects bytes that are not text, where Android gives replacement characters.
      if (bytes.some((byte) => byte > 0x7f)) return '\ufffd';
      throw error;
    }
  }

  /** Null when the text is not base64. */
  private async decode(groups: string): Promise<Uint8Array | null> {
    // Overwriting a file makes ext4 flush it to the disk, where a new one stays in memory.
    await ports().files.remove(this.scratch);
    try {
      await ports().files.writeBase64(this.scratch, groups);
      const bytes = await readWholeFile(this.scratch);
      if (bytes.length !== decodedLength(groups)) throw new Error('Some base64 was not decoded.');
      return bytes;
    } catch (error) {
      if (isBase64(groups)) throw error;
      return null;
    }
  }
}
