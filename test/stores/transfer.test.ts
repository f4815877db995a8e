import { setHabitDay } from '@/rules/habits/recordDay';
import { deleteHabit } from '@/stores/habits';
import { deleteVital } from '@/stores/health';
import { deleteExpense, saveExpense } from '@/stores/money';
import { createPace } from '@/stores/pace';
import { commit, currentRecords } from '@/stores/records';
import {
  confirmImport,
  pickImport,
  reviewImport,
  undoImport,
  useImports,
} from '@/stores/transfer/importing';
import { aHabit } from '../support/builders';
import { launchPhone } from '../support/phone';
import { bytesOf, zipOf } from '../support/transfer';

const BOOKS = 'Date,Amount,Category\n2027-01-04,5,Books\n2026-12-04,6,Games';
const COFFEES = 'Date,Amount,Note,Category\n2027-01-04,3,Coffee,Food';
const pace = async () => undefined;
const loop = (history) =>
  zipOf({ 'Habits.csv': 'Position,Name\n001,Run', '001 Run/Checkmarks.csv': history });

function pick(phone, file) {
  phone.exchange.toPick.push({ name: 'file', mimeType: '', bytes: bytesOf(file) });
  return pickImport(pace);
}

async function confirm(pending) {
  expect(await confirmImport(pending, pending.review.plan, pace)).toBe(true);
  return useImports.getState().last;
}

const tick = (id, day, mark = 'done') =>
  commit((records, { now }) => setHabitDay(records, id, day, mark, now.today));

function untick(key) {
  const { habitId, date } = currentRecords().habitChecks.get(key);
  return tick(habitId, date, 'open');
}

const includeDeleted = (pending) => reviewImport(pending, { answers: { deleted: 'in' } }, pace);

async function expectLeftOut(phone, file) {
  const { plan } = (await pick(phone, file)).review;
  expect(Object.values(plan.rows).flat()).toEqual([]);
  expect(plan.leftOut).toMatchObject([{ reason: 'It came in before, and you have deleted it.' }]);
}

test('nothing changes before the confirmation, and all of it survives a restart', async () => {
  const phone = await launchPhone();
  const pending = await pick(phone, BOOKS);
  expect(currentRecords().expenses.size).toBe(0);
  expect(await phone.files.list('cache/picked')).toEqual([]);
  await confirm(pending);
  await phone.launch();
  expect(currentRecords().expenses.size).toBe(2);
});

test.each([
  ['expenses', BOOKS, deleteExpense],
  ['vitals', 'Date,SYS,DIA\n2027-01-04 08:00,120,80', deleteVital],
  ['habits', loop('2027-01-04,2'), deleteHabit],
  ['habitChecks', loop('2027-01-04,2\n2027-01-05,2'), untick],
  ['expenses', `${COFFEES}\n2027-01-04,3,Coffee,Work`, deleteExpense],
  ['vitals', 'Date,SYS,DIA,Pulse\n2027-01-04,120,80,60\n2027-01-04,120,80,70', deleteVital],
])(
  'deleted %s come back only when asked for, and only until Undo (%#)',
  async (name, file, remove) => {
    const phone = await launchPhone();
    const { rows } = await confirm(await pick(phone, file));
    const held = () => new Set(currentRecords()[name].all());
    await remove(currentRecords()[name].keyOf(rows[name][0]));
    const left = held();
    await phone.launch();
    await expectLeftOut(phone, file);

    const again = await confirm(await includeDeleted(await pick(phone, file)));
    expect(held()).toEqual(new Set(rows[name]));
    expect(currentRecords().deletedImports.size).toBe(0);

    await undoImport(again);
    expect(held()).toEqual(left);
    await expectLeftOut(phone, file);
  },
);

test('of a habit made here, only an unticked day that came from a file stays out', async () => {
  const phone = await launchPhone();
  const own = aHabit({ name: 'Run' });
  await commit((records) => ({ ...records, habits: records.habits.add([own]) }));
  await confirm(await pick(phone, loop('2027-01-04,2')));
  await tick(own.id, '2027-01-04', 'skipped');
  await tick(own.id, '2027-01-05');
  for (const day of ['2027-01-04', '2027-01-05']) await tick(own.id, day, 'open');
  await confirm(await pick(phone, loop('2027-01-04,2\n2027-01-05,2')));
  expect(currentRecords().habitChecks.all()).toMatchObject([{ date: '2027-01-05' }]);
});

test('a habit made here stays the one of a file when it is renamed or deleted', async () => {
  const phone = await launchPhone();
  const own = aHabit({ name: 'Run' });
  const save = (habit) =>
    commit((records) => ({ ...records, habits: records.habits.put([habit]) }));
  await save(own);
  await confirm(await pick(phone, loop('2027-01-04,2')));
  await save({ ...own, name: 'Jog' });
  const newer = loop('2027-01-04,2\n2027-01-05,2');
  const { rows } = await confirm(await pick(phone, newer));
  expect(rows).toMatchObject({
    habits: [],
    habitChecks: [{ habitId: own.id, date: '2027-01-05' }],
  });

  await deleteHabit(own.id);
  await expectLeftOut(phone, newer);
  await confirm(await includeDeleted(await pick(phone, newer)));
  expect(currentRecords().habitChecks.size).toBe(2);
  expect(currentRecords().deletedImports.size).toBe(0);
});

test('the one coffee of a later file is the one that is left of two', async () => {
  const phone = await launchPhone();
  const { rows } = await confirm(await pick(phone, `${COFFEES}\n2027-01-04,3,Coffee,Food`));
  await deleteExpense(rows.expenses[0].id);
  expect((await pick(phone, COFFEES)).review.plan).toMatchObject({ alreadyHere: 1, leftOut: [] });
});

test('a cancelled import or a failed save adds nothing', async () => {
  const phone = await launchPhone();
  const pending = await pick(phone, BOOKS);
  const cancelled = createPace(AbortSignal.abort(), () => undefined);
  await expect(confirmImport(pending, pending.review.plan, cancelled)).rejects.toThrow();
  jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('Full'));
  expect(await confirmImport(pending, pending.review.plan, pace)).toBe(false);
  await phone.launch();
  expect([currentRecords().expenses.size, currentRecords().categories.size]).toEqual([0, 6]);
});

test('a file that is too large is refused unread', async () => {
  const phone = await launchPhone();
  const opened = jest.spyOn(phone.files, 'openReader');
  await expect(pick(phone, new Uint8Array(50 * 2 ** 20 + 1))).rejects.toThrow('50 MB');
  expect(opened).not.toHaveBeenCalled();
});

test('Undo keeps what the user has added since, and the category that it uses', async () => {
  const finished = await confirm(await pick(await launchPhone(), BOOKS));
  const [books, games] = finished.rows.categories;
  await saveExpense({ amountMinor: 9_00, categoryId: books.id, date: '2027-01-08', note: 'Mine' });
  await undoImport(finished);
  const { expenses, categories } = currentRecords();
  expect(expenses.all().map(({ note }) => note)).toEqual(['Mine']);
  expect([categories.get(books.id), categories.get(games.id)]).toEqual([books, undefined]);
});

test('a day ticked during the preview is not added twice, and Undo leaves no stray checks', async () => {
  const phone = await launchPhone();
  const first = await confirm(await pick(phone, loop('2027-01-06,2')));
  const pending = await pick(phone, loop('2027-01-06,2\n2027-01-07,2\n2027-01-08,2'));
  await tick(first.rows.habits[0].id, '2027-01-08');
  await confirm(pending);
  expect(currentRecords().habitChecks.size).toBe(3);
  await undoImport(first);
  expect([currentRecords().habits.size, currentRecords().habitChecks.size]).toEqual([0, 0]);
});

test('what is recorded while an import is being worked out is kept', async () => {
  const phone = await launchPhone();
  const pending = await pick(phone, BOOKS);
  const mine = { amountMinor: 9_00, categoryId: 'other', date: '2027-01-08', note: 'Mine' };
  const interrupted = jest.fn().mockImplementationOnce(() => saveExpense(mine));
  expect(await confirmImport(pending, pending.review.plan, interrupted)).toBe(true);
  await phone.launch();
  const amounts = currentRecords()
    .expenses.all()
    .map(({ amountMinor }) => amountMinor);
  expect(amounts.sort()).toEqual([5_00, 6_00, 9_00]);
});
