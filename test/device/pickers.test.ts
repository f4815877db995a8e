import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { files } from '@/device/files';
import { pickers } from '@/device/pickers';
import { mockNativeFiles } from '../support/nativeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-intent-launcher', () => ({}));
// Asking for the library or the microphone would throw, since this has no way to.
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

mockNativeFiles();

/** The package leaves each photo in the cache. */
function cached(content) {
  const file = new File(Paths.cache, 'ImagePicker', `${content}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri, mimeType: 'image/jpeg' };
}

function checkSize(bytes) {
  if (bytes > 5) throw new Error('Too large');
}

test('a photo that is taken leaves one copy', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [cached('bill')] });
  const [{ value }] = await pickers.pickFrom('camera', checkSize);
  expect(value).toMatchObject({ mimeType: 'image/jpeg', sizeBytes: 4 });
  expect(await files.readText(value.path)).toBe('bill');
  expect(await files.list('cache/ImagePicker')).toEqual([]);
});

test('a photo that is too large leaves none, and the others still come', async () => {
  const assets = [cached('panorama'), cached('page')];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  const results = await pickers.pickFrom('photos', checkSize);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await files.list('cache/ImagePicker')).toEqual([]);
  expect(await files.list('cache/picked')).toHaveLength(1);
});

test('cancelling gives nothing', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickFrom('camera', checkSize)).toEqual([]);
});
