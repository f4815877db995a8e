import { Directory, File } from 'expo-file-system';
import type { Folders } from '@/ports/fileExchange';
import { fileAt } from './files';

/** Android's addresses end in an escaped id, usually like `primary:Documents/Backups`. */
function lastNameOf(address: string): string {
  return decodeURIComponent(address).split(/[/:]/).findLast(Boolean) ?? '';
}

/** For Android. iOS forgets a picked folder at a restart, and its share sheet can save a file. */
export const folders: Folders = {
  async pick() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      return { address: uri, name: lastNameOf(uri) };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },
  canReach: async ({ address }) => new Directory(address).exists,
  async moveInto({ address }, path) {
    const [file, directory] = [fileAt(path), new Directory(address)];
    const { name } = file;
    const findNamesake = (): Directory | File | undefined =>
      directory.list().find(({ uri }) => lastNameOf(uri) === name);
    if (findNamesake()) throw new Error('The folder has a file of that name.');
    try {
      // Not through a handle, whose descriptor the garbage collector may close during a long write.
      await file.move(directory);
    } catch (error) {
      findNamesake()?.delete();
      throw error;
    }
    return file.uri;
  },
  async remove(address) {
    const file = new File(address);
    if (file.exists) file.delete();
  },
};
