import fc from 'fast-check';
import { sampleRecords } from '@/dev/sample/records';
import { BACKED_UP_COLLECTIONS } from '@/rules/records/collections';
import { mapTables } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { protectBackups } from '@/stores/backup/protection';
import { useRecovery } from '@/stores/backup/repair';
import { discardStaged, pickBackup } from '@/stores/backup/restore';
import { listSnapshots, readSnapshot } from '@/stores/backup/snapshots';
import { keepDailySnapshot } from '@/stores/backup/upkeep';
import { areRecordsReady, changeDevice, currentRecords } from '@/stores/records';
import {
  addFile,
  atOnce,
  backupBytes,
  everything,
  offerFile,
  pathsUnder,
  plainRecords,
  RECOVERY_KEY,
  repair,
  someBytes,
  typing,
} from '../../support/backups';
import { at } from '../../support/builders';
import { createPhone, launchPhone } from '../../support/phone';

const anyNumber = fc.noBias(fc.nat());
const flips = fc.record({ which: anyNumber, byte: anyNumber, bit: fc.noBias(fc.nat(7)) });
const forEachFlip = (check) => fc.assert(fc.asyncProperty(flips, check), { endOnFailure: true });
const oneOf = (items, { which }) => items[which % items.length];

function flipped(content, { byte, bit }) {
  const bytes = Buffer.from(content);
  bytes[byte % bytes.length] ^= 1 << bit;
  return bytes;
}

const scan = someBytes(2000);
let sound, records, expected, backups;

beforeAll(async () => {
  const few = mapTables(sampleRecords(at()), (name, table) =>
    table.removeRows(name === 'categories' ? [] : table.all().slice(2, -2)),
  );
  sound = await launchPhone({ records: few });
  await addFile(sound, 'Scan.pdf', scan);
  await changeDevice({ appLock: true });
  backups = { plain: await backupBytes(sound) };
  await protectBackups(RECOVERY_KEY);
  backups.protected = await backupBytes(sound);
  await keepDailySnapshot();
  [records, expected] = [currentRecords(), everything(sound)];
});

async function copyOfPhone() {
  const phone = await createPhone();
  // Planning the alerts is most of a launch's time, and no concern here.
  phone.scheduler.capacity = 5;
  phone.storage.values = new Map(sound.storage.values);
  phone.files.contents = new Map(sound.files.contents);
  return phone;
}

/** In a key's name or in its value. */
function flipInStorage({ storage: { values } }, flip) {
  const [key, value] = oneOf([...values], flip);
  const damaged = flipped(key + value, flip).toString();
  values.delete(key);
  values.set(damaged.slice(0, key.length), damaged.slice(key.length));
  return key;
}

test('a flip in storage is noticed, and the snapshot makes it good', () =>
  forEachFlip(async (flip) => {
    const phone = await copyOfPhone();
    flipInStorage(phone, flip);
    await phone.launch();
    expect(currentRecords().device.appLock).toBe(true);
    if (areRecordsReady()) expect(phone.lastNotice().text).toContain('Nothing was lost');
    else expect(await repair()).toBe(true);
    expect(everything(phone)).toEqual(expected);
  }));

test('without a snapshot, a flip in storage costs at most the part that it hit, which is named', () =>
  forEachFlip(async (flip) => {
    const phone = await copyOfPhone();
    await phone.files.remove('documents/snapshots');
    const [, , hitName, hitPart] = flipInStorage(phone, flip).split('/');
    // A name can flip into that of a neighbour, and so take two values.
    fc.pre(phone.storage.values.size === sound.storage.values.size);
    await phone.launch();
    expect(areRecordsReady()).toBe(false);
    if (hitName)
      expect(useRecovery.getState().repair.patches).toMatchObject([{ gaps: [{ name: hitName }] }]);
    await repair();
    for (const name of BACKED_UP_COLLECTIONS) {
      const intact = [...records[name].toParts()].filter(
        ([part]) => name !== hitName || part !== hitPart,
      );
      for (const row of intact.flatMap(([, rows]) => rows))
        expect(currentRecords()[name].get(records[name].keyOf(row))).toEqual(row);
      // These two get defaults and recovered files.
      if (name !== 'categories' && name !== 'documents')
        expect(records[name].all()).toEqual(expect.arrayContaining(currentRecords()[name].all()));
    }
  }));

test('a flip in a snapshot is noticed, and costs at most that snapshot', () =>
  forEachFlip(async (flip) => {
    const phone = await copyOfPhone();
    const [snapshot] = await listSnapshots();
    const manifest = await phone.files.readText(snapshot.path);
    const parts = pathsUnder(phone, 'documents/snapshots/parts').filter((path) =>
      manifest.includes(path.slice(-16)),
    );
    const path = oneOf([snapshot.path, ...parts], flip);
    phone.files.contents.set(path, flipped(phone.files.bytesAt(path), flip));
    const reading = readSnapshot(snapshot, atOnce);
    if (path === snapshot.path) return void (await expect(reading).rejects.toThrow('damaged'));
    const { records: read, gaps } = await reading;
    expect(gaps).toHaveLength(1);
    const [{ name, part }] = gaps;
    const whole = { ...read, [name]: read[name].add(records[name].toParts().get(part)) };
    expect(plainRecords(whole)).toEqual(plainRecords(records));
  }));

test.each(['plain', 'protected'])(
  'a flip in a %s backup is refused or named, unless it changes no data',
  async (kind) => {
    const phone = await launchPhone();
    const outcomes = new Set();
    await forEachFlip(async (flip) => {
      offerFile(phone, flipped(backups[kind], flip));
      const staged = await pickBackup(atOnce, typing(RECOVERY_KEY)).catch((error) => error);
      if (staged instanceof Refusal) return void outcomes.add('refused');
      const found = plainRecords(staged.records);
      for (const stored of Object.values(found.documents))
        stored.localUri = expected.documents[stored.id].localUri;
      expect(found).toEqual(expected);
      const { folder, names } = staged.files;
      if (staged.damagedFiles.length > 0) {
        expect([staged.damagedFiles, names]).toEqual([['Scan.pdf'], []]);
        outcomes.add('named');
      } else expect(phone.files.bytesAt(`${folder}/${names[0]}`)).toEqual(scan);
      await discardStaged(staged);
    });
    expect([...outcomes].sort()).toEqual(kind === 'plain' ? ['named', 'refused'] : ['refused']);
  },
);
