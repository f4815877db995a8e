import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { keyGroups, typedKeySchema } from '@/rules/backup/recoveryKey';
import { eachDay } from '@/rules/time/days';
import { makeBackup } from '@/stores/backup/backUp';
import { SLICE_BYTES } from '@/stores/backup/disk';
import { eraseEverything } from '@/stores/backup/erase';
import {
  keepDailyCopy,
  saveToFolder,
  startDailyCopy,
  useDailyCopy,
} from '@/stores/backup/folderCopies';
import { decryptInSlices, openProtectedWriter } from '@/stores/backup/protectedFile';
import { protectBackups, revealKey, stopProtectingBackups } from '@/stores/backup/protection';
import { pickBackup } from '@/stores/backup/restore';
import { changeDevice, currentRecords } from '@/stores/records';
import {
  addFile,
  atOnce,
  backupBytes,
  everything,
  RECOVERY_KEY as KEY,
  offerFile,
  pathsUnder,
  restoreFile,
  someBytes,
  spend,
  typing,
  visit,
} from '../../support/backups';
import { launchPhone } from '../../support/phone';

const [HEADER, CHUNK] = [87, SLICE_BYTES + 28];
const scan = someBytes(SLICE_BYTES * 2 + 5);

async function protectedPhone(document = scan) {
  const phone = await launchPhone();
  await spend({ note: 'A secret' });
  await addFile(phone, 'Scan.pdf', document);
  await protectBackups(KEY);
  return phone;
}

describe('a protected backup', () => {
  let file, otherFile, before;

  beforeAll(async () => {
    const phone = await protectedPhone();
    [file, otherFile, before] = [
      await backupBytes(phone),
      await backupBytes(phone),
      everything(phone),
    ];
  });

  test('opens with the script in the documentation, into a backup that restores', async () => {
    const manual = readFileSync(join(__dirname, '../../../docs/data-formats.md'), 'utf8');
    const output = [];
    const modules = {
      'node:crypto': { createDecipheriv },
      'node:fs': { readFileSync: () => file },
    };
    new Function('require', 'process', /```js\n([^]*?)```/.exec(manual)[1])(
      (name) => modules[name],
      {
        argv: ['node', 'open.cjs', 'backup.daykeep', keyGroups(KEY).join(' ')],
        stdout: { write: (bytes) => output.push(bytes) },
      },
    );
    const phone = await launchPhone();
    await restoreFile(phone, Buffer.concat(output));
    expect(everything(phone)).toEqual(before);
  });

  test('restores on a new phone with the typed key, which then protects its backups', async () => {
    const phone = await launchPhone();
    expect(await restoreFile(phone, file, KEY)).toBe(true);
    expect(everything(phone)).toEqual(before);
    expect(pathsUnder(phone, 'cache')).toEqual([]);
    await phone.launch();
    expect([phone.keyStore.key, (await makeBackup(atOnce)).name]).toEqual([
      KEY,
      'daykeep-backup-2027-01-08.daykeep',
    ]);
  });

  test('needs no typing on its own phone, and leaves another phone’s key alone', async () => {
    const phone = await protectedPhone('small');
    expect(await restoreFile(phone, file)).toBe(true);
    await protectBackups('f'.repeat(32));
    expect(await restoreFile(phone, file, KEY)).toBe(true);
    expect(phone.keyStore.key).toBe('f'.repeat(32));
  });

  test('does not take a wrong key', async () => {
    const phone = await launchPhone();
    offerFile(phone, file);
    expect(await pickBackup(atOnce, typing(KEY.replace('0', '1')))).toBeUndefined();
    expect([phone.keyStore.key, pathsUnder(phone, '')]).toEqual([null, []]);
  });

  const chunk = (i, from = file) => from.subarray(HEADER + i * CHUNK, HEADER + (i + 1) * CHUNK);

  test.each([
    ['no chunks', () => []],
    ['its last chunk missing', () => [chunk(0), chunk(1)]],
    ['its last byte missing', () => [chunk(0), chunk(1), chunk(2).subarray(0, -1)]],
    ['a middle chunk missing', () => [chunk(0), chunk(2)]],
    ['its chunks reordered', () => [chunk(1), chunk(0), chunk(2)]],
    ['a chunk repeated', () => [chunk(0), chunk(1), chunk(1), chunk(2)]],
    ['a chunk of another backup', () => [chunk(0), chunk(1, otherFile), chunk(2)]],
    ['a chunk altered', () => [chunk(0), chunk(1).map((byte, i) => byte ^ (i === 99)), chunk(2)]],
    ['more after its end', () => [chunk(0), chunk(1), chunk(2), Buffer.from('\n')]],
  ])('is refused with %s, and nothing of it stays', async (_, chunks) => {
    const phone = await launchPhone();
    const damaged = Buffer.concat([file.subarray(0, HEADER), ...chunks()]);
    await expect(restoreFile(phone, damaged, KEY)).rejects.toThrow('damaged or cut short');
    expect([phone.storage.values.size, pathsUnder(phone, '')]).toEqual([0, []]);
  });
});

test.each([1, SLICE_BYTES - 1, SLICE_BYTES, SLICE_BYTES + 1, SLICE_BYTES * 2])(
  '%d bytes come back whole',
  async (length) => {
    await launchPhone();
    const writer = await openProtectedWriter('cache/file', KEY);
    await writer.write(scan.subarray(0, length));
    await writer.close();
    const slices = [];
    await decryptInSlices('cache/file', KEY, async (slice) => slices.push(slice));
    expect(Buffer.concat(slices).equals(scan.subarray(0, length))).toBe(true);
  },
);

test('making one leaves only the encrypted file, and the key is in no storage or file', async () => {
  const phone = await protectedPhone();
  await phone.launch();
  const { path } = await makeBackup(atOnce);
  expect(pathsUnder(phone, 'cache')).toEqual([path]);
  expect(await phone.files.readText(path)).not.toMatch(/A secret|Scan\.pdf|daily-backup/);
  for (const held of [...phone.storage.values.values(), ...phone.files.contents.values()])
    expect(Buffer.from(held).includes(KEY)).toBe(false);
});

test('after a transfer without the key, no backup is made rather than a plain one', async () => {
  const phone = await protectedPhone('small');
  phone.keyStore.key = null;
  await expect(makeBackup(atOnce)).rejects.toThrow('does not have your recovery key');
  await stopProtectingBackups();
  expect((await makeBackup(atOnce)).isProtected).toBe(false);
});

test('the key is shown only to the owner, and erasing removes it', async () => {
  const phone = await protectedPhone('small');
  expect(await revealKey()).toBe(KEY);
  phone.screenLock.answer = () => false;
  expect(await revealKey()).toBeUndefined();
  await eraseEverything();
  expect(phone.keyStore.key).toBeNull();
});

test.each([
  ['0123  4567  89AB  CDEF\n0011  2233  4455  66FF ', KEY],
  ['Ol23-4567-89ab-cdef-ooII-2233–4455—66ff', KEY],
  ['0123 4567', 'A key has 32 characters, and this has 8.'],
  [KEY.replace('5', 'S'), 'A key has only digits and the letters a to f.'],
])('the typed key %j gives %s', (key, expected) => {
  const { output, issues } = v.safeParse(typedKeySchema, { key });
  expect(issues?.[0].message ?? output.key).toBe(expected);
});

describe('a folder', () => {
  const names = (phone) =>
    [...phone.folders.contents.keys()].map((address) => address.split('/').at(-1));
  const problem = () => useDailyCopy.getState().problem;

  test('takes a backup, which counts only once it is there', async () => {
    const phone = await launchPhone();
    await spend();
    jest.spyOn(phone.folders, 'pick').mockResolvedValueOnce(null);
    expect(await saveToFolder(atOnce)).toBeUndefined();
    jest.spyOn(phone.folders, 'moveInto').mockRejectedValueOnce(new Error('The card is gone.'));
    await expect(saveToFolder(atOnce)).rejects.toThrow('gone');
    expect(currentRecords().device.lastBackupAt).toBeUndefined();
    const { exportedAt } = await saveToFolder(atOnce);
    expect(currentRecords().device.lastBackupAt).toBe(exportedAt);
    expect([names(phone), pathsUnder(phone, 'cache')]).toEqual([
      ['daykeep-backup-2027-01-08-135000.json'],
      [],
    ]);
  });

  test('gets one protected copy a day, keeps the last three, and loses no other file', async () => {
    const phone = await protectedPhone('small');
    await saveToFolder(atOnce);
    await startDailyCopy();
    await visit(phone, ...eachDay('2027-01-09', '2027-01-12'), '2027-01-12');
    expect(problem()).toBeUndefined();
    expect(names(phone)).toEqual([
      'daykeep-backup-2027-01-08-135000.daykeep',
      ...[10, 11, 12].map((date) => `daykeep-daily-2027-01-${date}-080000.daykeep`),
    ]);
    const [before, newPhone] = [everything(phone), await launchPhone()];
    await restoreFile(newPhone, [...phone.folders.contents.values()].at(-1), KEY);
    expect(everything(newPhone)).toEqual(before);
  });

  test.each([
    [
      'is out of reach',
      ({ folders }) => jest.spyOn(folders, 'canReach').mockResolvedValue(false),
      'no longer reach “Backups”',
    ],
    [
      'is full',
      ({ folders }) => jest.spyOn(folders, 'moveInto').mockRejectedValue(new Error('ENOSPC')),
      'Storage is full',
    ],
    [
      'gets nothing, for want of the key',
      ({ keyStore }) => jest.spyOn(keyStore, 'read').mockResolvedValue(null),
      'recovery key',
    ],
  ])('that %s is reported, and keeps its copies', async (_, spoil, message) => {
    const phone = await protectedPhone('small');
    await startDailyCopy();
    const spoilt = spoil(phone);
    await visit(phone, ...eachDay('2027-01-09', '2027-01-13'));
    expect([problem(), names(phone).length]).toEqual([expect.stringContaining(message), 1]);
    spoilt.mockRestore();
    await keepDailyCopy();
    expect([problem(), names(phone).length]).toEqual([undefined, 2]);
  });

  test('whose copy was cut off on an earlier day says so until one is finished', async () => {
    const phone = await protectedPhone('small');
    await changeDevice({
      dailyCopy: { folder: phone.folders.toPick, copies: [], begunOn: '2027-01-07' },
    });
    const told = [];
    const stop = useDailyCopy.subscribe(() => told.push(problem()));
    await keepDailyCopy();
    stop();
    expect(told).toEqual([expect.stringContaining('closed before it could finish'), undefined]);
  });

  test('gets no plain copy, even if protection is turned off as one begins', async () => {
    const phone = await protectedPhone('small');
    jest.spyOn(phone.folders, 'canReach').mockImplementation(stopProtectingBackups);
    await startDailyCopy();
    await visit(phone, '2027-01-09');
    expect([names(phone), pathsUnder(phone, 'cache')]).toEqual([[], []]);
  });
});
