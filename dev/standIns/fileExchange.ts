import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange, Folders } from '@/ports/fileExchange';
import { blobAt, files, putBlob } from './files';

export const fileExchange: FileExchange = {
  async pick(checkSize) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    checkSize?.(file.size);
    const path = `cache/picked/${crypto.randomUUID()}` as const;
    await putBlob(path, new Blob([file]));
    return {
      path,
      name: file.name,
      mimeType: file.type || 'application/octet-stream',
      sizeBytes: file.size,
    };
  },
  async share(path, type) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await blobAt(path)], { type }));
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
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
