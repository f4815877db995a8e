import { eraseEverything } from '@/stores/backup/erase';
import { applyRestore, stageSnapshot, startAfresh } from '@/stores/backup/restore';
import { listSnapshots } from '@/stores/backup/snapshots';
import { deleteDocument, documentPath } from '@/stores/documents';
import { readErrorLog } from '@/stores/errors/errorLog';
import { changeSettings, commit, currentRecords, useRecordsStore } from '@/stores/records';
import { catchUp } from '@/stores/session';
import {
  addFile,
  atOnce,
  backupText,
  everything,
  pathsUnder,
  restoreFile,
} from '../../support/backups';
import { anExpense, aReminder, recordsWith } from '../../support/builders';
import { launchPhone } from '../../support/phone';

const status = () => useRecordsStore.getState().status;
const snapshotDays = async () => (await listSnapshots()).map(({ taken }) => taken.today);
const documentNames = () =>
  currentRecords()
    .documents.all()
    .map(({ name }) => name)
    .sort();

async function restoreNewestSnapshot() {
  return applyRestore(await stageSnapshot((await listSnapshots())[0], atOnce));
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

test('keeps one snapshot a day, and the last four', async () => {
  const phone = await usedPhone();
  for (const time of ['09T20:00', '10T08:00', '15T08:00', '15T09:00', '16T00:00']) {
    await phone.advanceTo(`2027-01-${time}`);
    await catchUp();
  }
  expect(await snapshotDays()).toEqual(['2027-01-16', '2027-01-15', '2027-01-10', '2027-01-09']);
  expect(pathsUnder(phone, 'documents/snapshots')).toHaveLength(4);
});

test('a snapshot that cannot be written costs no older one, and is tried again', async () => {
  const phone = await usedPhone();
  await phone.advanceTo('2027-01-10T08:00');
  jest.spyOn(phone.files, 'move').mockRejectedValueOnce(new Error('The disk is full.'));
  await catchUp();
  expect(await snapshotDays()).toEqual(['2027-01-09', '2027-01-08']);
  await catchUp();
  expect(await snapshotDays()).toHaveLength(3);
});

const keyOf = (values, text) => [...values.keys()].find((key) => key.includes(text));

describe.each([
  ['emptied', (values) => values.clear()],
  ['without its root', (values) => values.delete('daykeep/root')],
  ['without a part', (values) => values.delete(keyOf(values, 'expenses/'))],
  ['without its settings', (values) => values.delete(keyOf(values, 'settings'))],
  ['garbled', (values) => values.set(keyOf(values, 'expenses/'), '[{"id"')],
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
    expect(await readErrorLog()).toEqual([expect.stringContaining('loading')]);
    expect(state()).toEqual(before);
  });

  test('a snapshot brings everything back, the lock included', async () => {
    const phone = await usedPhone();
    const before = everything(phone);
    damage(phone.storage.values);
    await phone.launch();
    expect(await restoreNewestSnapshot()).toBe(true);
    await phone.launch();
    expect(everything(phone)).toEqual(before);
  });
});

test('a read that fails once succeeds when tried again', async () => {
  const phone = await usedPhone();
  jest.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('The phone is locked.'));
  await phone.launch();
  expect(status()).toBe('unreadable');
  await catchUp();
  expect([status(), currentRecords().expenses.size]).toEqual(['ready', 1]);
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

test('starting afresh keeps the files, the snapshots and the lock', async () => {
  const phone = await usedPhone();
  phone.storage.values.clear();
  await phone.launch();
  await startAfresh();
  await phone.launch();
  expect([status(), currentRecords().expenses.size]).toEqual(['ready', 0]);
  expect(documentNames()).toEqual(['Recovered file 1.pdf']);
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

test('an erase that cannot be saved keeps the records and their files', async () => {
  const phone = await usedPhone();
  const before = everything(phone);
  phone.storage.failWrites = true;
  expect(await eraseEverything()).toBe(false);
  await phone.launch();
  expect(everything(phone)).toEqual(before);
});
