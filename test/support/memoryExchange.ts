import type { FileExchange, Folder, Folders, SizeCheck } from '@/ports/fileExchange';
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
  sharedTexts: string[] = [];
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

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async open(path: FilePath, mimeType: string) {
    this.opened.push(this.passed(path, mimeType));
  }
}

export class MemoryFolders implements Folders {
  /** What the user will pick; with nothing here, they cancel. */
  toPick: Folder | null = { address: 'card/Backups', name: 'Backups' };
  reachable = true;
  contents = new Map<string, Uint8Array>();
  private files: MemoryFiles;

  constructor(files: MemoryFiles) {
    this.files = files;
  }

  async pick() {
    return this.toPick;
  }

  async canReach() {
    return this.reachable;
  }

  async moveInto(folder: Folder, path: FilePath) {
    const address = `${folder.address}/${path.split('/').at(-1)}`;
    if (this.contents.has(address)) throw new Error(`${address} exists.`);
    this.contents.set(address, this.files.bytesAt(path));
    this.files.contents.delete(path);
    return address;
  }

  async remove(address: string) {
    this.contents.delete(address);
  }
}
