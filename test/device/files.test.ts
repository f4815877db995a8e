import { Directory, Paths } from 'expo-file-system';
import { files } from '@/device/files';
import { mockNativeFiles } from '../support/nativeFiles';

const disk = mockNativeFiles();
const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, byte) => byte);

async function write(path, ...slices) {
  const writer = await files.openWriter(path);
  for (const slice of slices) await writer.write(slice);
  await writer.close();
}

test('slices come back byte for byte, from folders that did not exist', async () => {
  await write('documents/files/a', EVERY_BYTE.subarray(0, 100), EVERY_BYTE.subarray(100));
  const reader = await files.openReader('documents/files/a');
  expect(await reader.read(200)).toEqual(EVERY_BYTE.slice(0, 200));
  expect(await reader.read(200)).toEqual(EVERY_BYTE.slice(200));
  expect(await reader.read(200)).toHaveLength(0);
  await reader.close();
});

test('a writer starts the file afresh', async () => {
  await write('cache/a', EVERY_BYTE);
  await write('cache/a', EVERY_BYTE.subarray(0, 3));
  expect(await files.size('cache/a')).toBe(3);
});

test('a file that a full disk cut short cannot be closed as if it were whole', async () => {
  const writer = await files.openWriter('cache/a');
  disk.full = true;
  await expect(writer.write(EVERY_BYTE)).rejects.toThrow('No space');
  await expect(writer.close()).rejects.toThrow('not written in full');
});

test('a missing file has no size, and reading it neither works nor creates it', async () => {
  await expect(files.openReader('documents/gone')).rejects.toThrow();
  expect(await files.size('documents/gone')).toBeNull();
  await write('documents/empty');
  expect(await files.size('documents/empty')).toBe(0);
});

test('base64 and text are converted by the system', async () => {
  await files.writeBase64('cache/scratch/a', 'R3LDvMOfZQ==');
  expect(await files.readText('cache/scratch/a')).toBe('Grüße');
  expect(await files.readBase64('cache/scratch/a')).toBe('R3LDvMOfZQ==');
});

test.each(['scan [1].pdf', '100% #2 ^{a}.txt', 'Röntgen 🦷.png', 'a%20b'])(
  'a copy can be called %s',
  async (name) => {
    await write('documents/a', EVERY_BYTE);
    await files.copy('documents/a', `cache/outgoing/1/${name}`);
    expect(await files.list('cache/outgoing/1')).toEqual([name]);
    expect(await files.size(`cache/outgoing/1/${name}`)).toBe(256);
  },
);

test('a move takes the file away, and never replaces another', async () => {
  await write('cache/a', EVERY_BYTE);
  await write('cache/b');
  await files.move('cache/a', 'documents/files/a');
  expect(await files.list('cache/')).toEqual(['b']);
  await expect(files.move('cache/b', 'documents/files/a')).rejects.toThrow();
  expect(await files.size('documents/files/a')).toBe(256);
});

test('remove takes a file or a whole folder, and accepts that there is none', async () => {
  await write('cache/folder/inner/a');
  await write('cache/b');
  for (const path of ['cache/folder', 'cache/b', 'cache/none']) await files.remove(path);
  expect(Paths.cache.list()).toEqual([]);
  expect(await files.list('cache/folder')).toEqual([]);
});

test('an address follows the container, which moves when iOS updates the app', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'));
  expect(await files.displayUri('documents/files/a')).toBe('file:///moved/Documents/files/a');
});
