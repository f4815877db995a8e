import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange, Folders, PickedFile, SizeCheck } from '@/ports/fileExchange';
import { blobAt, files, putBlob } from './files';

export async function bringIn(file: File, checkSize?: SizeCheck): Promise<PickedFile> {
  checkSize?.(file.size);
  const path = `cache/picked/${crypto.randomUUID()}` as const;
  await putBlob(path, new Blob([file]));
  const mimeType = file.type || 'application/octet-stream';
  return { path, name: file.name, mimeType, sizeBytes: file.size };
}

function download(name: string, content: Blob | string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = name;
  link.click();
}

export const fileExchange: FileExchange = {
  async pick(checkSize) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? bringIn(file, checkSize) : null;
  },
  share: async (path, type) =>
    download(path.slice(path.lastIndexOf('/') + 1), await blobAt(path), type),
  shareText: async (text) => download('shared.txt', text, 'text/plain'),
  open: (path, type) => fileExchange.share(path, type),
};

/** The browser's downloads take the place of a picked folder. A page cannot remove any of them. */
export const folders: Folders = {
  pick: async () => ({ address: 'downloads', name: 'Downloads' }),
  canReach: async ({ address }) => address === 'downloads',
  async moveInto(_folder, path) {
    await fileExchange.share(path, 'application/octet-stream');
    await files.remove(path);
    return path;
  },
  remove: async () => undefined,
};
