import { Directory, File, Paths } from 'expo-file-system';
import type { FilePath, Files } from '@/ports/files';

function locate(path: FilePath): [Directory, ...string[]] {
  const [area, ...names] = path.split('/');
  return [area === 'cache' ? Paths.cache : Paths.document, ...names];
}

export function fileAt(path: FilePath): File {
  return new File(...locate(path));
}

export function targetAt(path: FilePath): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(folder) {
    const directory = new Directory(...locate(folder));
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async openReader(path) {
    const handle = fileAt(path).open();
    return { read: async (length) => handle.readBytes(length), close: async () => handle.close() };
  },
  async openWriter(path) {
    const file = targetAt(path);
    file.create({ overwrite: true });
    const handle = file.open();
    let written = 0;
    return {
      async write(bytes) {
        written += bytes.length;
        handle.writeBytes(bytes);
      },
      async close() {
        handle.close();
        if (file.size !== written) throw new Error('The file was not written in full.');
      },
    };
  },
  copy: async (from, to) => fileAt(from).copy(targetAt(to)),
  move: async (from, to) => fileAt(from).move(targetAt(to)),
  async remove(path) {
    const found = [fileAt(path), new Directory(...locate(path))].find(({ exists }) => exists);
    found?.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
  displayUri: async (path) => fileAt(path).uri,
};
