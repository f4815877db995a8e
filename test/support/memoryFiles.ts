import type { FilePath, Files } from '@/ports/files';

export class MemoryFiles implements Files {
  contents = new Map<string, Uint8Array>();
  capacity = Infinity;

  bytesAt(path: FilePath) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  }

  private pathsUnder(folder: FilePath) {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  private requireRoom(added: Uint8Array[]) {
    if (this.capacity === Infinity) return;
    const used = [...this.contents.values(), ...added].reduce((sum, { length }) => sum + length, 0);
    if (used > this.capacity) throw new Error('No space left on device');
  }

  async size(path: FilePath) {
    return this.contents.get(path)?.length ?? null;
  }

  async list(folder: FilePath) {
    return [
      ...new Set(
        this.pathsUnder(folder).map((path) => path.slice(folder.length + 1).split('/')[0]!),
      ),
    ];
  }

  async openReader(path: FilePath) {
    const bytes = this.bytesAt(path);
    let offset = 0;
    return {
      read: async (length: number) => new Uint8Array(bytes.subarray(offset, (offset += length))),
      close: async () => undefined,
    };
  }

  async openWriter(path: FilePath) {
    const slices: Uint8Array[] = [];
    this.contents.set(path, new Uint8Array());
    return {
      write: async (bytes: Uint8Array) => {
        this.requireRoom([...slices, bytes]);
        slices.push(new Uint8Array(bytes));
      },
      close: async () => void this.contents.set(path, new Uint8Array(Buffer.concat(slices))),
    };
  }

  async readText(path: FilePath) {
    return Buffer.from(this.bytesAt(path)).toString();
  }

  async readBase64(path: FilePath) {
    return Buffer.from(this.bytesAt(path)).toString('base64');
  }

  async writeBase64(path: FilePath, base64: string) {
    const bytes = new Uint8Array(Buffer.from(base64, 'base64'));
    this.requireRoom([bytes]);
    this.contents.set(path, bytes);
  }

  async copy(from: FilePath, to: FilePath) {
    if (this.contents.has(to)) throw new Error(`${to} exists.`);
    this.contents.set(to, this.bytesAt(from));
  }

  async move(from: FilePath, to: FilePath) {
    await this.copy(from, to);
    this.contents.delete(from);
  }

  async remove(path: FilePath) {
    for (const found of [path, ...this.pathsUnder(path)]) this.contents.delete(found);
  }

  async displayUri(path: FilePath) {
    return `file:///${path}`;
  }
}
