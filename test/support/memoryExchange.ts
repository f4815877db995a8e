import type { FileExchange, SizeCheck } from '@/ports/fileExchange';
import type { FilePath } from '@/ports/files';
import type { MemoryFiles } from './memoryFiles';

interface Passed {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class MemoryExchange implements FileExchange {
  /** What the user will pick next; with nothing here, they cancel. */
  toPick: Passed[] = [];
  shared: Passed[] = [];
  opened: Passed[] = [];
  private picks = 0;
  private files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  private passed(path: FilePath, mimeType: string) {
    return { name: path.split('/').at(-1)!, mimeType, bytes: this.files.bytesAt(path) };
  }

  async pick(checkSize?: SizeCheck) {
    const file = this.toPick.shift();
    if (!file) return null;
    checkSize?.(file.bytes.length);
    const path = `cache/picked/${++this.picks}` as const;
    this.files.contents.set(path, file.bytes);
    return { path, name: file.name, mimeType: file.mimeType, sizeBytes: file.bytes.length };
  }

  async share(path: FilePath, mimeType: string) {
    this.shared.push(this.passed(path, mimeType));
  }

  async open(path: FilePath, mimeType: string) {
    this.opened.push(this.passed(path, mimeType));
  }
}
