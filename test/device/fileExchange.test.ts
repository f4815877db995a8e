import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileExchange } from '@/device/fileExchange';
import { files } from '@/device/files';
import { Refusal } from '@/rules/refusal';
import { mockNativeFiles } from '../support/nativeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const disk = mockNativeFiles();
const INBOX = 'file:///mock/tmp/Inbox';

beforeEach(() => jest.clearAllMocks());

const android = Platform.OS === 'android';
const ORIGINAL = 'content://drive/document/home%3Aa%2Fb%20c.txt';
const CONTENT = 'twelve bytes';

beforeEach(() => {
  const original = new File(ORIGINAL);
  original.create({ intermediates: true, overwrite: true });
  original.write(CONTENT);
});

// Moving or deleting a provider's address takes the user's own file.
afterEach(() => expect(new File(ORIGINAL).textSync()).toBe(CONTENT));

/** iOS makes a copy of its own. Android gives the provider's address. */
function userPicks(asset) {
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    if (copyToCacheDirectory) throw new Error('The picker copies on the UI thread.');
    if (android) return { canceled: false, assets: [{ uri: ORIGINAL, ...asset }] };
    const copy = new File(INBOX, 'copy');
    copy.create({ intermediates: true });
    copy.write(CONTENT);
    return { canceled: false, assets: [{ uri: copy.uri, ...asset }] };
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

test.each([
  ['reported as too large is refused before it is copied', 12, 0],
  ['reported as small is refused once it is measured', 1, 1],
  ['of no reported size is refused once it is measured', null, 1],
])('a file %s', async (_name, size, copies) => {
  userPicks({ name: 'film.mp4', size });
  const picking = fileExchange.pick((bytes) => {
    if (bytes > 11) throw new Refusal('Too large');
  });
  await expect(picking).rejects.toThrow('Too large');
  expect(File.prototype.copySync).toHaveBeenCalledTimes(copies);
  expect(copiesLeft()).toEqual([]);
});

if (android) {
  describe('a file that comes through a pipe', () => {
    function streamGives(text) {
      userPicks({ name: 'a.txt', size: 12 });
      // `copy` moves as many bytes as the descriptor's size, which for a pipe is none.
      File.prototype.copySync.mockImplementationOnce((target) => target.create());
      copyAsync.mockImplementation(async ({ to }) => new File(to).write(text));
    }

    test('is read as a stream', async () => {
      streamGives(CONTENT);
      expect(await files.readText((await fileExchange.pick()).path)).toBe(CONTENT);
      expect(copyAsync).toHaveBeenCalledWith(expect.objectContaining({ from: ORIGINAL }));
      expect(File.prototype.copySync.mock.contexts[0].uri).toBe(ORIGINAL);
    });

    test('is refused when nothing arrives', async () => {
      streamGives('');
      await expect(fileExchange.pick()).rejects.toBeInstanceOf(Refusal);
      expect(copiesLeft()).toEqual([]);
    });
  });
} else {
  test('a package, which is a folder, is refused and removed', async () => {
    const folder = new Directory(INBOX, 'Letter.pages');
    folder.create({ intermediates: true });
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: folder.uri, name: 'Letter.pages' }] });
    await expect(fileExchange.pick()).rejects.toBeInstanceOf(Refusal);
    expect(folder.exists).toBe(false);
  });
}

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
