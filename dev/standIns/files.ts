import { clear, createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FilePath, Files } from '@/ports/files';

const store = createStore('daykeep-files', 'values');
/** An object URL lasts as long as the page, so each file gets only one. */
const addresses = new Map<FilePath, string>();

export async function blobAt(path: FilePath): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`There is no file at ${path}.`);
  return blob;
}

export function putBlob(path: FilePath, blob: Blob): Promise<void> {
  return set(path, blob, store);
}

export function clearFiles(): Promise<void> {
  return clear(store);
}

async function pathsUnder(folder: FilePath): Promise<string[]> {
  return (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`));
}

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: Files = {
  size: async (path) => (await get<Blob>(path, store))?.size ?? null,
  async list(folder) {
    const paths = await pathsUnder(folder);
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]!))];
  },
  async openReader(path) {
    const blob = await blobAt(path);
    let offset = 0;
    return {
      read: async (length) =>
        new Uint8Array(await blob.slice(offset, (offset += length)).arrayBuffer()),
      close: async () => undefined,
    };
  },
  async openWriter(path) {
    const slices: Blob[] = [];
    return {
      write: async (bytes) => void slices.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      close: () => putBlob(path, new Blob(slices)),
    };
  },
  readText: async (path) => (await blobAt(path)).text(),
  readBase64: async (path) => base64Of(await blobAt(path)),
  writeBase64: async (path, base64) =>
    putBlob(path, new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))])),
  copy: async (from, to) => putBlob(to, await blobAt(from)),
  async move(from, to) {
    await files.copy(from, to);
    await del(from, store);
  },
  remove: async (path) => delMany([path, ...(await pathsUnder(path))], store),
  async displayUri(path) {
    if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(await blobAt(path)));
    return addresses.get(path)!;
  },
};
