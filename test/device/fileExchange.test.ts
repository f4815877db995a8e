import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileExchange } from '@/device/fileExchange';
import { files } from '@/device/files';
import { Refusal } from '@/rules/refusal';
import { mockNativeFiles } from '../support/nativeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const disk = mockNativeFiles();
const INBOX = 'file:///mock/tmp/Inbox';

beforeEach(() => jest.clearAllMocks());

/** iOS always makes a copy of its own. Without one, Android gives the provider's address. */
function userPicks(asset) {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const copies = [
      Platform.OS === 'ios' && new File(INBOX, 'original'),
      copyToCacheDirectory && new File(Paths.cache, 'DocumentPicker', 'copy'),
    ].filter(Boolean);
    for (const copy of copies) {
      copy.create({ intermediates: true });
      copy.write('twelve bytes');
    }
    return {
      canceled: false,
      assets: [{ uri: copies.at(-1)?.uri ?? 'content://provider/1', ...asset }],
    };
  });
}

function filesUnder(folder) {
  return folder
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.uri] : filesUnder(entry)));
}

const copiesLeft = () => [Paths.cache, new Directory('file:///mock/tmp')].flatMap(filesUnder);

test.each([null, 0])(
  'a pick is measured when its size is given as %s, and leaves one copy',
  async (size) => {
    userPicks({ name: 'a/b 🦷', mimeType: null, size });
    const picked = await fileExchange.pick();
    expect(picked).toMatchObject({
      name: 'a/b 🦷',
      mimeType: 'application/octet-stream',
      sizeBytes: 12,
    });
    expect(await files.readText(picked.path)).toBe('twelve bytes');
    expect(copiesLeft()).toEqual([await files.displayUri(picked.path)]);
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  },
);

test('cancelling gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pick()).toBeNull();
});

test('a double tap opens one picker', async () => {
  userPicks({ name: 'a.txt' });
  expect(await Promise.all([fileExchange.pick(), fileExchange.pick()])).toMatchObject([
    { name: 'a.txt' },
    null,
  ]);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('a pick that fails leaves no copy, and the next one works', async () => {
  userPicks({ name: 'a.txt' });
  disk.full = true;
  await expect(fileExchange.pick()).rejects.toThrow('No space');
  expect(copiesLeft()).toEqual([]);
  disk.full = false;
  expect(await fileExchange.pick()).toMatchObject({ name: 'a.txt' });
});

test('a copy that the picker itself could not finish is removed', async () => {
  getDocumentAsync.mockImplementation(async () => {
    new File(Paths.cache, 'DocumentPicker', 'half').create({ intermediates: true });
    throw new Error('No space left on device');
  });
  await expect(fileExchange.pick()).rejects.toThrow('No space');
  expect(copiesLeft()).toEqual([]);
});

test('a package, which is a folder, is refused and removed', async () => {
  const folder = new Directory(INBOX, 'Letter.pages');
  folder.create({ intermediates: true });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: folder.uri, name: 'Letter.pages' }] });
  await expect(fileExchange.pick()).rejects.toBeInstanceOf(Refusal);
  expect(folder.exists).toBe(false);
});

const SHARED = ['file:///mock/cache/outgoing/1/My%20lease.pdf', { mimeType: 'application/pdf' }];

test('sharing passes the file and its type', async () => {
  await fileExchange.share('cache/outgoing/1/My lease.pdf', 'application/pdf');
  expect(shareAsync.mock.calls).toEqual([SHARED]);
});

test('opening is a read-only VIEW intent on Android, and the share sheet on iOS', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://daykeep/lease');
  await fileExchange.open('cache/outgoing/1/My lease.pdf', 'application/pdf');
  const view = [
    'android.intent.action.VIEW',
    { data: 'content://daykeep/lease', type: 'application/pdf', flags: 1 },
  ];
  expect([startActivityAsync.mock.calls, shareAsync.mock.calls]).toEqual(
    Platform.select({ android: [[view], []], ios: [[], [SHARED]] }),
  );
});
