import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Pickers } from '@/ports/pickers';
import { bringIn, pickFiles } from './fileExchange';

/** Before this, the package's camera needs access to shared storage, which Daykeep does not have. */
const ANDROID_10 = 29;
/** Small print stays sharp, at a fraction of the size. */
const CAMERA_QUALITY = 0.7;

function pickPhotos(source: 'camera' | 'photos'): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync({ quality: CAMERA_QUALITY });
  // The system's own picker hands over only what is chosen, and so needs no permission.
  return launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    // JPEG in place of HEIC, which not every phone or recipient can show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
}

export const pickers: Pickers = {
  hasCamera: Platform.OS !== 'android' || Platform.Version >= ANDROID_10,
  askForCamera: async () => (await requestCameraPermissionsAsync()).granted,
  async pickFrom(source, checkSize) {
    if (source === 'files') return pickFiles({ multiple: true }, checkSize);
    const { assets } = await pickPhotos(source);
    return Promise.allSettled(
      (assets ?? []).map(({ uri, mimeType }) =>
        bringIn({ uri, name: '', mimeType: mimeType ?? 'image/jpeg' }, 'copy', checkSize),
      ),
    );
  },
};
