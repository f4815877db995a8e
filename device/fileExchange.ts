import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange, PickedFile } from '@/ports/fileExchange';
import { Refusal } from '@/rules/refusal';
import { fileAt, files, removeAt, targetAt } from './files';

const GRANT_READ_URI_PERMISSION = 1;

/** The picker rejects a second call while it is open, which a double tap would make. */
let picking = false;

async function takeCopy({ uri, name, mimeType }: DocumentPickerAsset): Promise<PickedFile> {
  const path = `cache/picked/${randomUUID()}` as const;
  try {
    const copy = new File(uri);
    // iOS offers packages, such as some Pages documents, as if they were files.
    if (!copy.exists)
      throw new Refusal('That is a folder of files. Compress it first, or export it as a PDF.');
    await copy.move(targetAt(path));
  } catch (error) {
    removeAt(uri);
    throw error;
  }
  return {
    path,
    name,
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: fileAt(path).size,
  };
}

export const fileExchange: FileExchange = {
  async pick() {
    if (picking) return null;
    picking = true;
    try {
      const { assets } = await getDocumentAsync({
        // Narrower filters grey out valid files on some Android phones.
        type: '*/*',
        // iOS hands over a copy of its own.
        copyToCacheDirectory: Platform.OS === 'android',
      });
      return assets?.[0] ? await takeCopy(assets[0]) : null;
    } catch (error) {
      // Android keeps the part of a copy that filled the disk.
      await files.remove('cache/DocumentPicker');
      throw error;
    } finally {
      picking = false;
    }
  },
  share: async (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  async open(path, mimeType) {
    // The share sheet of iOS lists the apps that open a file. Android's only sends it.
    if (Platform.OS !== 'android') return fileExchange.share(path, mimeType);
    await startActivityAsync('android.intent.action.VIEW', {
      data: fileAt(path).contentUri,
      type: mimeType,
      flags: GRANT_READ_URI_PERMISSION,
    });
  },
};
