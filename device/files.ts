import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePath, Files } from '@/ports/files';

function uriOf(path: FilePath): string {
  const [area, ...names] = path.split('/');
  const root = (area === 'cache' ? Paths.cache : Paths.document).uri.replace(/\/$/, '');
  // The package's own joining leaves brackets unescaped, and Android refuses such an address.
  return [root, ...names.map(encodeURIComponent)].join('/');
}

export function fileAt(path: FilePath): File {
  return new File(uriOf(path));
}

/** The file at `path`, with its folder made. */
export function targetAt(path: FilePath): File {
  const uri = uriOf(path);
  new Directory(uri.slice(0, uri.lastIndexOf('/'))).create({
    intermediates: true,
    idempotent: true,
  });
  return new File(uri);
}

/** Removes a file or a whole folder, if it is there. */
export function removeAt(uri: string): void {
  [new File(uri), new Directory(uri)].find(({ exists }) => exists)?.delete();
}

export const files: Files = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(uriOf(folder));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async openReader(path) {
    // In the default mode, Android would create a missing file.
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return { read: async (length) => handle.readBytes(length), close: async () => handle.close() };
  },
  async openWriter(path) {
    const file = targetAt(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    let expected = 0;
    return {
      async write(bytes) {
        expected += bytes.length;
        handle.writeBytes(bytes);
      },
      async close() {
        handle.close();
        if (file.size !== expected) throw new Error('The file was not written in full.');
      },
    };
  },
  readText: async (path) => fileAt(path).text(),
  readBase64: async (path) => fileAt(path).base64(),
  writeBase64: async (path, base64) => targetAt(path).write(base64, { encoding: 'base64' }),
  copy: async (from, to) => fileAt(from).copy(targetAt(to)),
  move: async (from, to) => fileAt(from).move(targetAt(to)),
  remove: async (path) => removeAt(uriOf(path)),
  displayUri: async (path) => uriOf(path),
};
