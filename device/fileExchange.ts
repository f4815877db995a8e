import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileExchange, PickedFile, SizeCheck } from '@/ports/fileExchange';
import { Refusal } from '@/rules/refusal';
import { fileAt, files, removeAt, targetAt } from './files';

type Asset = Pick<DocumentPickerAsset, 'uri' | 'name' | 'mimeType' | 'size'>;

const GRANT_READ_URI_PERMISSION = 1;

/** The picker rejects a second call while it is open, which a double tap would make. */
let picking = false;

/** Android gives the address of the user's original, which must never be moved or deleted. */
async function copyOriginal({ uri, size }: Asset, target: File): Promise<void> {
  await new File(uri).copy(target);
  // A cloud drive may send its file through a pipe, which `copy` takes to be empty.
  if (target.size === 0) await copyAsync({ from: uri, to: target.uri });
  if (size && target.size === 0)
    throw new Refusal('That file could not be read. Save it to this phone, and try again.');
}

/** iOS gives a copy of its own, and so does the photo picker. */
async function moveCopy({ uri }: Asset, target: File): Promise<void> {
  const copy = new File(uri);
  // It offers packages, such as some Pages documents, as if they were files.
  if (!copy.exists)
    throw new Refusal('That is a folder of files. Compress it first, or export it as a PDF.');
  await copy.move(target);
}

export async function bringIn(
  asset: Asset,
  given: 'original' | 'copy',
  checkSize?: SizeCheck,
): Promise<PickedFile> {
  const { uri, name, mimeType, size } = asset;
  const path = `cache/picked/${randomUUID()}` as const;
  const isOriginal = given === 'original';
  try {
    checkSize?.(size ?? 0);
    await (isOriginal ? copyOriginal : moveCopy)(asset, targetAt(path));
    const sizeBytes = fileAt(path).size;
    checkSize?.(sizeBytes);
    return { path, name, mimeType: mimeType ?? 'application/octet-stream', sizeBytes };
  } catch (error) {
    await files.remove(path);
    if (!isOriginal) removeAt(uri);
    throw error;
  }
}

export async function pickFiles(
  { multiple }: { multiple: boolean },
  checkSize?: SizeCheck,
): Promise<PromiseSettledResult<PickedFile>[]> {
  if (picking) return [];
  picking = true;
  try {
    const { assets } = await getDocumentAsync({
      multiple,
      // Narrower filters grey out valid files on some Android phones.
      type: '*/*',
      // Android would copy on its UI thread, whatever the size.
      copyToCacheDirectory: false,
    });
    const given = Platform.OS === 'android' ? 'original' : 'copy';
    return await Promise.allSettled(
      (assets ?? []).map((asset) => bringIn(asset, given, checkSize)),
    );
  } finally {
    picking = false;
  }
}

export const fileExchange: FileExchange = {
  async pick(checkSize) {
    const [result] = await pickFiles({ multiple: false }, checkSize);
    if (result?.status === 'rejected') throw result.reason;
    return result?.value ?? null;
  },
  shareText: async (message) => void (await Share.share({ message })),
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
