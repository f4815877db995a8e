import { eraseEverything } from '@/stores/backup/erase';
import { useRecovery } from '@/stores/backup/repair';
import { startAfresh } from '@/stores/backup/restore';
import { isDaily, listSnapshots } from '@/stores/backup/snapshots';
import { deleteDocument, documentPath } from '@/stores/documents';
import { readErrorLog } from '@/stores/errors/errorLog';
import { changeSettings, commit, currentRecords, useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';
import {
  addFile,
  backupText,
  everything,
  goBackTo,
  pathsUnder,
  repair,
  restoreFile,
  spend,
} from '../../support/backups';
import { anExpense, aReminder, recordsWith } from '../../support/builders';
import { launchPhone } from '../../support/phone';

const status = () => useRecordsStore.getState().status;
const snapshotDays = async () =>
  (await listSnapshots()).filter(isDaily).map(({ taken }) => taken.today);
const documentNames = () =>
  currentRecords()
    .documents.all()
    .map(({ name }) => name)
    .sort();

async function restoreNewestSnapshot() {
  return goBackTo((await listSnapshots()).find(isDaily));
}

/** Its newest snapshot, of the 9th, holds an expense, a reminder and a document. */
async function usedPhone() {
  const phone = await launchPhone({
    records: recordsWith({
      expenses: [anExpense()],
      reminders: [aReminder()],
      device: { appLock: true },
    }),
  });
  await addFile(phone, 'Passport.pdf', '%PDF passport');
  await phone.advanceTo('2027-01-09T08:00');
  await catchUp();
  return phone;
}

test('a new install writes nothing, and is still new at its next launch', async () => {
  const phone = await launchPhone();
  await phone.launch();
  expect([status(), phone.storage.values.size, phone.files.contents.size]).toEqual(['ready', 0, 0]);
});

const keyOf = (values, text) => [...values.keys()].find((key) => key.includes(text));

describe.each([
  ['emptied', (values) => values.clear()],
  ['without its root', (values) => values.delete('daykeep/root')],
  ['without the phone’s state', (values) => values.delete(keyOf(values, 'device'))],
  ['without its settings', (values) => values.delete(keyOf(values, 'settings'))],
  ['garbled', (values) => values.forEach((_, key) => values.set(key, '[{"id"'))],
])('when storage is %s', (_, damage) => {
  test('nothing is written or deleted, but for the error log', async () => {
    const phone = await usedPhone();
    damage(phone.storage.values);
    const state = () => [
      [...phone.storage.values],
      [...phone.files.contents].filter(([path]) => !path.startsWith('documents/errors/')),
      phone.scheduler.pending.length,
    ];
    const before = state();
    await phone.launch();
    expect(status()).toBe('unreadable');
    expect(await changeSettings({ weekStart: 0 })).toBe(false);
    expect(await readErrorLog()).toContainEqual(expect.stringContaining('loading'));
    expect(currentRecords().device.appLock).toBe(true);
    expect(state()).toEqual(before);
  });

  test.each([
    ['a repair', repair],
    ['a snapshot', restoreNewestSnapshot],
  ])('%s brings everything back, the lock included', async (_, recover) => {
    const phone = await usedPhone();
    const before = everything(phone);
    damage(phone.storage.values);
    await phone.launch();
    expect(await recover()).toBe(true);
    await phone.launch();
    expect([status(), currentRecords().device.appLock]).toEqual(['ready', true]);
    expect(everything(phone)).toEqual(before);
  });
});

test('a read that fails once is tried again, and one that goes on failing leads to Recovery', async () => {
  const phone = await usedPhone();
  const locked = new Error('The phone is locked.');
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(locked);
  await phone.launch();
  expect(status()).toBe('ready');
  const failing = jest.spyOn(phone.storage, 'multiGet').mockRejectedValue(locked);
  await phone.launch();
  expect(status()).toBe('unreadable');
  failing.mockRestore();
  await catchUp();
  expect([status(), currentRecords().expenses.size]).toEqual(['ready', 1]);
});

test('a part of which the snapshot has an exact copy is repaired unasked, and named', async () => {
  const phone = await usedPhone();
  await spend({ date: '2026-12-24' });
  const before = everything(phone);
  const [bad, read] = [
    keyOf(phone.storage.values, 'expenses/2027-01'),
    phone.storage.multiGet.bind(phone.storage),
  ];
  phone.storage.multiGet = (keys) =>
    keys.includes(bad) ? Promise.reject(new Error('Bad row')) : read(keys);
  await phone.launch();
  expect([status(), everything(phone)]).toEqual(['ready', before]);
  expect(phone.lastNotice().text).toBe(
    'Repaired damage to Expenses (January 2027). Nothing was lost.',
  );
});

test('a repair keeps every intact change since the snapshot, and says what it filled in', async () => {
  const phone = await usedPhone();
  const [lunch] = currentRecords().expenses.all();
  await commit((records) => ({
    ...records,
    expenses: records.expenses.put([{ ...lunch, date: '2026-12-24' }]),
  }));
  await addFile(phone, 'Lease.pdf', '%PDF lease');
  await changeSettings({ weekStart: 0 });
  const intact = everything(phone);
  await spend({ note: 'In the damaged part' });
  phone.storage.values.set(keyOf(phone.storage.values, 'expenses/2027-01'), '[]');
  await phone.launch();
  expect(useRecovery.getState().repair.patches).toMatchObject([
    { gaps: [{ name: 'expenses', part: '2027-01' }], from: { local: '2027-01-09T08:00' } },
  ]);
  await repair();
  await phone.launch();
  expect([currentRecords().expenses.size, everything(phone)]).toEqual([1, intact]);
});

test('a repair passes over a damaged snapshot', async () => {
  const phone = await usedPhone();
  await phone.files.writeBase64((await listSnapshots())[0].path, 'AAAA');
  phone.storage.values.clear();
  await phone.launch();
  await repair();
  expect([currentRecords().expenses.size, documentNames()]).toEqual([1, ['Recovered file 1.pdf']]);
});

test('records of a newer version allow no repair, and stay locked', async () => {
  const phone = await usedPhone();
  phone.storage.values.set('daykeep/root', '{"version":99}');
  await phone.launch();
  expect([useRecovery.getState().repair, currentRecords().device.appLock]).toEqual([null, true]);
});

test('a document added after the snapshot is recovered too', async () => {
  const phone = await usedPhone();
  await addFile(phone, 'Lease.pdf', '%PDF lease');
  phone.storage.values.clear();
  await phone.launch();
  await restoreNewestSnapshot();
  await phone.launch();
  expect(documentNames()).toEqual(['Passport.pdf', 'Recovered file 1.pdf']);
  expect(pathsUnder(phone, 'documents/files')).toEqual(
    currentRecords().documents.all().map(documentPath).sort(),
  );
});

test('a backup restores over lost storage, and gets a snapshot of its own', async () => {
  const phone = await usedPhone();
  const text = await backupText(phone);
  const { documents } = everything(phone);
  for (const recover of [() => restoreFile(phone, text), restoreNewestSnapshot]) {
    phone.storage.values.clear();
    await phone.launch();
    await recover();
    expect(everything(phone).documents).toEqual(documents);
  }
});

test('starting afresh keeps the documents, the snapshots and the lock', async () => {
  const phone = await usedPhone();
  phone.storage.values.clear();
  await phone.launch();
  await startAfresh();
  await phone.launch();
  expect([status(), currentRecords().expenses.size]).toEqual(['ready', 0]);
  expect(documentNames()).toEqual(['Passport.pdf']);
  expect(currentRecords().device.appLock).toBe(true);
  expect(await snapshotDays()).toHaveLength(2);
});

test('going back to a snapshot leaves the documents as they are', async () => {
  const phone = await usedPhone();
  await addFile(phone, 'Lease.pdf', '%PDF lease');
  await commit((records) => ({ ...records, expenses: records.expenses.removeWhere(() => true) }));
  await restoreNewestSnapshot();
  expect(currentRecords().expenses.size).toBe(1);
  expect(documentNames()).toEqual(['Lease.pdf', 'Passport.pdf']);
  expect(pathsUnder(phone, 'documents/files')).toHaveLength(2);
});

test('a deleted document’s file outlasts a launch', async () => {
  const phone = await usedPhone();
  await deleteDocument(currentRecords().documents.all()[0].id);
  await phone.launch();
  expect(pathsUnder(phone, 'documents/files')).toHaveLength(1);
});

test('the sweep spares a file that arrives as soon as the records are open', async () => {
  const phone = await usedPhone();
  const stop = useRecordsStore.subscribe((state, previous) => {
    if (state.status === 'ready' && previous.status === 'loading')
      phone.files.contents.set('documents/files/arriving', new Uint8Array(1));
  });
  await phone.launch();
  stop();
  expect(pathsUnder(phone, 'documents/files')).toContain('documents/files/arriving');
});

test('erasing leaves no record, file, snapshot, leftover or alert', async () => {
  const phone = await usedPhone();
  await backupText(phone);
  expect(await eraseEverything()).toBe(true);
  expect([pathsUnder(phone, ''), phone.scheduler.pending]).toEqual([[], []]);
  expect([...phone.storage.values.values()].join()).not.toMatch(/Lunch|Tablets|Passport|appLock/);
  await phone.launch();
  expect([status(), pathsUnder(phone, '')]).toEqual(['ready', []]);
});

test('an erase that cannot be saved removes nothing', async () => {
  const phone = await usedPhone();
  const before = everything(phone);
  const paths = pathsUnder(phone, '');
  phone.storage.failWrites = true;
  expect(await eraseEverything()).toBe(false);
  expect(pathsUnder(phone, '')).toEqual(expect.arrayContaining(paths));
  await phone.launch();
  expect(everything(phone)).toEqual(before);
});
