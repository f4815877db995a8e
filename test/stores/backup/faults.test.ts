import { sampleRecords } from '@/dev/sample/records';
import { eraseEverything } from '@/stores/backup/erase';
import { startDailyCopy, useDailyCopy } from '@/stores/backup/folderCopies';
import { protectBackups } from '@/stores/backup/protection';
import { applyRestore, stageSnapshot } from '@/stores/backup/restore';
import { listSnapshots, readSnapshot } from '@/stores/backup/snapshots';
import { keepDailySnapshot } from '@/stores/backup/upkeep';
import { listWaysBack } from '@/stores/backup/wayBack';
import { payBill } from '@/stores/bills';
import { deleteForGood, putBack } from '@/stores/deleted';
import { deleteDocument } from '@/stores/documents';
import { deleteCategory } from '@/stores/money';
import { areRecordsReady, commit, currentRecords } from '@/stores/records';
import {
  addFile,
  atOnce,
  backupBytes,
  backupText,
  everything,
  goBackTo,
  pathsUnder,
  plainRecords,
  RECOVERY_KEY,
  repair,
  restoreFile,
  someBytes,
} from '../../support/backups';
import { aBill, anExpense, aReminder, at, recordsWith } from '../../support/builders';
import { FAULTS, faultyPorts } from '../../support/faultyPhone';
import { createPhone, launchPhone } from '../../support/phone';

const expenses = sampleRecords(at())
  .expenses.all()
  .filter((_, i) => i % 9 === 0);
const records = recordsWith({
  expenses,
  bills: [aBill({ id: 'internet' })],
  reminders: [aReminder({ recurrence: null })],
});

let backup, protectedBackup;

beforeAll(async () => {
  const phone = await launchPhone({
    records: recordsWith({ expenses: [anExpense()], bills: [aBill()] }),
  });
  await addFile(phone, 'One.pdf', someBytes(100, 1));
  await addFile(phone, 'Two.pdf', someBytes(50, 2));
  backup = await backupText(phone);
  await protectBackups(RECOVERY_KEY);
  protectedBackup = await backupBytes(phone);
});

/** Each phone gives the same ids, so that every run of an action has the same result. */
async function freshPhone(used) {
  const phone = await createPhone({ ...faultyPorts(), records: used ? records : undefined });
  let ids = 0;
  phone.system.newId = () => `fresh-${++ids}`;
  await phone.launch();
  if (used) await addFile(phone, 'Old.pdf', someBytes(70, 3));
  return phone;
}

function moveExpenseToAnotherMonth() {
  const edited = { ...expenses[0], date: '2026-12-24' };
  return commit((before) => ({ ...before, expenses: before.expenses.put([edited]) }));
}

const restore = (phone) => restoreFile(phone, backup).catch(() => false);

const restoreProtected = (phone) =>
  restoreFile(phone, protectedBackup, RECOVERY_KEY).catch(() => false);

/** Like a user, it does not go ahead when told that some of it is damaged. */
async function undoRestore() {
  const staged = await listWaysBack()
    .then(([kept]) => stageSnapshot(kept, atOnce))
    .catch(() => undefined);
  return staged?.patches.length === 0 && applyRestore(staged);
}

/** Gives phones that are used, and then prepared. */
const after = (prepare) => async () => {
  const phone = await freshPhone(true);
  await prepare?.(phone);
  await phone.pendingAlerts();
  return phone;
};

/** Spoils each step of an action in turn, and hands over the phone once the fault is over. */
async function sweep(makePhone, act, fault, check) {
  const sound = await makePhone();
  const before = everything(sound);
  sound.steps.count = 0;
  await act(sound);
  const [stepCount, done] = [sound.steps.count, everything(sound)];
  for (let step = 0; step < stepCount; step++) {
    const phone = await makePhone();
    const paths = pathsUnder(phone, 'documents');
    phone.steps.spoil(step, fault);
    const result = await act(phone);
    await phone.pendingAlerts();
    phone.endProcess();
    await check(phone, { result, before, done, paths }).catch((error) => {
      throw Object.assign(error, { message: `At step ${step}: ${error.message}` });
    });
  }
}

describe.each(FAULTS)('when any one step %s', (fault) => {
  test.each([
    ['an edit', after(), moveExpenseToAnotherMonth],
    ['Mark paid', after(), () => payBill(currentRecords().bills.get('internet'))],
    ['a category delete', after(), () => deleteCategory('food')],
    ['a restore', after(), restore],
    ['a protected restore on a new install', () => freshPhone(false), restoreProtected],
    ['undoing a restore', after(restore), undoRestore],
    ['erasing', after(), eraseEverything],
  ])('%s leaves the whole old state or the whole new one', (_, makePhone, act) =>
    sweep(makePhone, act, fault, async (phone, { result, before, done }) => {
      const told = result ? done : before;
      expect(done).not.toEqual(before);
      expect(everything(phone)).toEqual(told);
      await phone.launch();
      expect([areRecordsReady(), everything(phone)]).toEqual([true, told]);
      const waysBack = await listWaysBack();
      const used = [
        ...currentRecords()
          .documents.all()
          .map(({ localUri }) => localUri),
        ...waysBack.flatMap(({ holds }) => holds.files.map((name) => `files/${name}`)),
      ];
      expect(pathsUnder(phone, 'documents/files')).toHaveLength(new Set(used).size);
      expect(pathsUnder(phone, 'cache')).toEqual([]);
      if (!result || ![restore, undoRestore].includes(act)) return;
      await goBackTo(waysBack.findLast(({ kind }) => kind === 'tried') ?? waysBack[0]);
      expect(everything(phone)).toEqual(before);
    }),
  );

  const deleteOld = () => deleteDocument(currentRecords().documents.all()[0].id);
  const entries = () => currentRecords().deletions.all();

  test.each([
    ['deleting it', after(), deleteOld],
    ['putting it back', after(deleteOld), () => putBack(entries()[0])],
    ['emptying Recently deleted', after(deleteOld), () => deleteForGood(entries())],
  ])('a document has its file for just as long as it is kept, after %s', (name, makePhone, act) =>
    sweep(makePhone, act, fault, async (phone, { result }) => {
      await phone.launch();
      for (const entry of entries()) expect(await putBack(entry)).toBe(true);
      const isGone = result && name.startsWith('emptying');
      const contents = isGone ? [] : [Buffer.from(someBytes(70, 3)).toString('base64')];
      const documents = Object.values(everything(phone).documents);
      expect(documents.map(({ localUri }) => localUri)).toEqual(contents);
      expect(pathsUnder(phone, 'documents/files')).toHaveLength(contents.length);
    }),
  );

  test('erasing removes nothing, or by the next launch everything', () =>
    sweep(
      after(async (phone) => (await protectBackups(RECOVERY_KEY)) && restore(phone)),
      eraseEverything,
      fault,
      async (phone, { result, paths }) => {
        if (result) await phone.launch();
        const left = pathsUnder(phone, 'documents').filter((path) => !path.includes('/errors/'));
        expect([left, phone.keyStore.key]).toEqual(result ? [[], null] : [paths, RECOVERY_KEY]);
      },
    ));

  test('the newest snapshot is whole, whether it is the old one or the new', () =>
    sweep(
      after(moveExpenseToAnotherMonth),
      () => keepDailySnapshot(),
      fault,
      async (_, { done }) => {
        const newest = await readSnapshot((await listSnapshots())[0], atOnce);
        expect(newest.gaps).toEqual([]);
        expect([plainRecords(records).expenses, done.expenses]).toContainEqual(
          plainRecords(newest.records).expenses,
        );
      },
    ));

  async function loseRoot(phone) {
    phone.storage.disk.delete('daykeep/root');
    await phone.launch();
  }

  test('a repair can be made again', () =>
    sweep(
      after(loseRoot),
      () => repair().catch(() => false),
      fault,
      async (phone, { done }) => {
        await phone.launch();
        if (!areRecordsReady()) await repair();
        expect([areRecordsReady(), everything(phone)]).toEqual([true, done]);
      },
    ));

  test('the daily copy is made and restores, or the user is told', () =>
    sweep(
      after(() => protectBackups(RECOVERY_KEY)),
      startDailyCopy,
      fault,
      async (phone, { before }) => {
        const [copy] = phone.folders.contents.values();
        if (copy) expect(await restoreFile(phone, copy)).toBe(true);
        else expect(useDailyCopy.getState().problem ?? phone.lastNotice().text).toMatch(/not|No/);
        expect(everything(phone)).toEqual(before);
      },
    ));
});

test('a backup that fails at any step shares no partial file and loses nothing', async () => {
  const sound = await freshPhone(true);
  sound.steps.count = 0;
  const [whole, before] = [await backupText(sound), everything(sound)];
  for (let step = 0; step < sound.steps.count; step++) {
    const phone = await freshPhone(true);
    phone.steps.spoil(step, 'fails');
    expect([whole, 'refused']).toContain(await backupText(phone).catch(() => 'refused'));
    expect(everything(phone)).toEqual(before);
  }
});
