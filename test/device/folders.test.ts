import { Directory, File } from 'expo-file-system';
import { files } from '@/device/files';
import { folders } from '@/device/folders';
import { mockNativeFiles } from '../support/nativeFiles';

mockNativeFiles();

const FOLDER = { address: 'file:///mock/tmp/', name: 'tmp' };
const namesInFolder = () => new Directory(FOLDER.address).list().map(({ name }) => name);

beforeEach(() => files.writeBase64('cache/outgoing/backup.json', 'QUJD'));

test('a picked folder is named by the end of its address, and cancelling is no error', async () => {
  const uri =
    'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FMy%20copies/';
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValueOnce({ uri })
    .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' }))
    .mockRejectedValueOnce(new Error('No picker'));
  expect(await folders.pick()).toEqual({ address: uri, name: 'My copies' });
  expect(await folders.pick()).toBeNull();
  await expect(folders.pick()).rejects.toThrow('No picker');
});

test('a file moves in, and is removed by the address that this gave', async () => {
  expect(await folders.canReach(FOLDER)).toBe(true);
  expect(await folders.canReach({ address: 'file:///mock/gone/' })).toBe(false);
  const address = await folders.moveInto(FOLDER, 'cache/outgoing/backup.json');
  expect([await new File(address).text(), namesInFolder()]).toEqual(['ABC', ['backup.json']]);
  await folders.remove(address);
  await folders.remove(address);
  expect(namesInFolder()).toEqual([]);
});

test('a move that fails takes away its half file, but never one that was there', async () => {
  const inFolder = new File(FOLDER.address, 'backup.json');
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async () => {
    inFolder.write('A');
    throw new Error('No space left on device');
  });
  await expect(folders.moveInto(FOLDER, 'cache/outgoing/backup.json')).rejects.toThrow('No space');
  expect(namesInFolder()).toEqual([]);
  inFolder.write('Mine');
  await expect(folders.moveInto(FOLDER, 'cache/outgoing/backup.json')).rejects.toThrow('that name');
  expect(await inFolder.text()).toBe('Mine');
});
