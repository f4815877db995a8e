import { getDocumentAsync } from 'expo-document-picker';
import type { Pickers } from '@/ports/pickers';
import { usePhoneSettings } from '../phoneSettings';
import { bringIn } from './fileExchange';

/** The camera is a file dialog that takes one picture. */
export const pickers: Pickers = {
  hasCamera: true,
  askForCamera: async () => !usePhoneSettings.getState().cameraDenied,
  async pickFrom(source, checkSize) {
    const { assets } = await getDocumentAsync({
      base64: false,
      multiple: source !== 'camera',
      type: source === 'files' ? '*/*' : 'image/*',
    });
    return Promise.allSettled(
      (assets ?? []).map(async ({ file }) => ({
        ...(await bringIn(file!, checkSize)),
        ...(source !== 'files' && { name: '' }),
      })),
    );
  },
};
