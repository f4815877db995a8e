import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange } from '@/ports/fileExchange';
import { fileAt, targetAt } from './files';

export const fileExchange: FileExchange = {
  async pick() {
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const path = `cache/picked/${randomUUID()}` as const;
    await new File(asset.uri).move(targetAt(path));
    return {
      path,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: fileAt(path).size,
    };
  },
  share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
  open: (path, mimeType) => fileExchange.share(path, mimeType),
};
