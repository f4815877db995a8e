import fc from 'fast-check';
import { agendaBetween } from '@/rules/agenda/agenda';
import { newestDeletions } from '@/rules/deleted/deletions';
import { movedDraft, openOccurrence } from '@/rules/planner/scope';
import { repeating } from '@/rules/recurrence/schema';
import { setOccurrenceState } from '@/stores/agenda';
import { eraseEverything } from '@/stores/backup/erase';
import { deleteBill, payBill } from '@/stores/bills';
import { currentMoment } from '@/stores/clock';
import { deleteForGood, deleteRecord, putBack } from '@/stores/deleted';
import { deleteDocument } from '@/stores/documents';
import { deleteHabit } from '@/stores/habits';
import { deleteCategory, deleteExpense, saveExpense } from '@/stores/money';
import { deleteItem, editItem } from '@/stores/planner';
import { changeDevice, currentRecords } from '@/stores/records';
import { deleteReminder } from '@/stores/reminders';
import { catchUp } from '@/stores/session';
import {
  addFile,
  backupText,
  everything,
  pathsUnder,
  restoreFile,
  someBytes,
} from '../support/backups';
import { aBill, aHabit, anExpense, anItem, aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const phoneWith = (rows) => launchPhone({ records: recordsWith(rows) });
const entries = () => newestDeletions(currentRecords());
const entry = (title) => entries().find((each) => each.title === title);
const agenda = (from, to) =>
  [...agendaBetween(currentRecords(), from, to, currentMoment()).values()].flat();

async function openOn(phone, day) {
  await phone.advanceTo(`${day}T12:00`);
  await catchUp();
}

test('linked records come back whole, in whatever order they go and return', async () => {
  const targets = ['categories', 'bills', 'expenses', 'documents', 'labSummaries', 'habits'];
  const order = fc.shuffledSubarray(targets, { minLength: targets.length });
  await fc.assert(
    fc.asyncProperty(order, order, async (going, returning) => {
      const phone = await phoneWith({
        bills: [aBill({ id: 'bill', categoryId: 'food' })],
        habits: [aHabit({ id: 'habit' })],
        habitChecks: [{ habitId: 'habit', date: '2027-01-07', done: true }],
        documents: [
          {
            id: 'scan',
            name: 'Scan',
            mimeType: '',
            sizeBytes: 0,
            localUri: 'files/scan',
            addedAt: '2027-01-01T00:00:00.000Z',
          },
        ],
        labSummaries: [
          { id: 'lab', title: 'Blood', date: '2027-01-02', summary: '', documentId: 'scan' },
        ],
      });
      await payBill(currentRecords().bills.get('bill'));
      const before = everything(phone);
      for (const name of going)
        await deleteRecord(name, currentRecords()[name].all()[0].id, () => name);
      await phone.launch();
      for (const name of returning) expect(await putBack(entry(name))).toBe(true);
      expect(everything(phone)).toEqual(before);
      expect(entries()).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('a category takes back only the expenses that were not moved since', async () => {
  const [stays, moves] = [anExpense({ categoryId: 'food' }), anExpense({ categoryId: 'food' })];
  await phoneWith({ expenses: [stays, moves] });
  await deleteCategory('food');
  await saveExpense({ ...moves, categoryId: 'health' }, moves.id);
  await putBack(entry('Food'));
  expect(currentRecords().expenses.all()).toMatchObject([
    { categoryId: 'food' },
    { categoryId: 'health' },
  ]);
});

test('an expense whose category is gone for good returns in Other', async () => {
  await phoneWith({ expenses: [anExpense({ id: 'lunch', note: 'Lunch', categoryId: 'food' })] });
  await deleteExpense('lunch');
  await deleteCategory('food');
  await deleteForGood([entry('Food')]);
  await putBack(entry('Lunch'));
  expect(currentRecords().expenses.get('lunch').categoryId).toBe('other');
});

test('a record that cannot stand without its owner waits for it', async () => {
  const habitChecks = [{ habitId: 'walk', date: '2027-01-07', done: true }];
  const phone = await phoneWith({ habits: [aHabit({ id: 'walk', name: 'Walk' })], habitChecks });
  await deleteRecord('habitChecks', '2027-01-07|walk', () => 'Thursday');
  await deleteHabit('walk');
  expect(await putBack(entry('Thursday'))).toBe(false);
  expect(phone.lastNotice().text).toBe('Put Walk back first.');
  await putBack(entry('Walk'));
  await putBack(entry('Thursday'));
  expect(currentRecords().habitChecks.all()).toEqual(habitChecks);
});

describe('after three weeks away', () => {
  async function returned(rows, remove) {
    const phone = await phoneWith(rows);
    await remove();
    await openOn(phone, '2027-01-29');
    await putBack(entries()[0]);
    return phone;
  }
  const daysDue = () => agenda('2027-01-07', '2027-01-30').map(({ day }) => day.slice(8));
  const tablets = (count) => ({
    reminders: [
      aReminder({ id: 'it', at: '2027-01-07T08:00', recurrence: repeating('daily', { count }) }),
    ],
  });

  test('a reminder has missed nothing, is due today and rings again', async () => {
    const phone = await returned(tablets(), () => deleteReminder('it'));
    expect(daysDue()).toEqual(['07', '08', '29', '30']);
    expect(await phone.pendingAlerts()).toContain('2027-01-30T08:00 Tablets');
  });

  test('a course that has run out does not start again', async () => {
    const phone = await returned(tablets(4), () => deleteReminder('it'));
    expect(daysDue()).toEqual(['07', '08', '09', '10']);
    expect(await phone.pendingAlerts()).toEqual([]);
  });

  test('a habit has missed nothing', async () => {
    await returned({ habits: [aHabit({ id: 'it', createdAt: '2027-01-07' })] }, () =>
      deleteHabit('it'),
    );
    expect(daysDue()).toEqual(['07', '29', '30']);
  });

  test('an automatic bill logs what fell due', async () => {
    const bill = aBill({ nextDue: '2027-01-15', autoPay: true });
    await returned({ bills: [bill] }, () => deleteBill(bill));
    expect(currentRecords().expenses.all()).toMatchObject([{ date: '2027-01-15' }]);
  });
});

describe('occurrences of a repeat', () => {
  const shown = () =>
    agenda('2027-01-01', '2027-02-28')
      .map(
        ({ start, title, state }) =>
          `${start.slice(8, 13)} ${title}${state === 'done' ? ' ✓' : ''}`,
      )
      .sort();
  const on = (date) => agenda(`2027-01-${date}`, `2027-01-${date}`)[0]?.occurrence;
  function editAll(date, change) {
    const { id, slot } = on(date);
    const opened = openOccurrence(currentRecords(), currentRecords().plannerItems.get(id), slot);
    return editItem({ id, slot, scope: 'all' }, change(opened.draft, opened));
  }
  async function fourDays() {
    const recurrence = repeating('daily', { count: 4 });
    await phoneWith({
      plannerItems: [anItem({ title: 'Run', start: '2027-01-11T09:00', recurrence })],
    });
    await setOccurrenceState(on(13), 'done');
  }

  test('return with their ticks, however they went and in any order', async () => {
    const anyDeletion = fc.tuple(
      fc.integer({ min: 11, max: 14 }),
      fc.constantFrom('one', 'one', 'following', 'all'),
      fc.nat(),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(anyDeletion, { minLength: 1, maxLength: 4 }), async (deletions) => {
        await fourDays();
        const before = shown();
        for (const [date, scope] of deletions)
          if (on(date)) await deleteItem({ ...on(date), scope });
        for (const [, , pick] of deletions)
          if (entries().length > 0) await putBack(entries()[pick % entries().length]);
        expect(shown()).toEqual(before);
        await deleteItem({ ...on(11), scope: 'all' });
        expect(shown()).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  test('take a title that the repeat was given since', async () => {
    await fourDays();
    await deleteItem({ ...on(13), scope: 'one' });
    await editAll(11, (draft) => ({ ...draft, title: 'Jog' }));
    await putBack(entry('Run'));
    expect(shown()).toEqual(['11T09 Jog', '12T09 Jog', '13T09 Jog ✓', '14T09 Jog']);
  });

  test('keep their dates when the repeat has moved', async () => {
    await fourDays();
    await deleteItem({ ...on(13), scope: 'following' });
    await editAll(11, (draft, opened) => movedDraft(opened, draft, '2027-01-20T10:00'));
    await putBack(entry('Run'));
    expect(shown()).toEqual(['13T09 Run ✓', '14T09 Run', '20T10 Run', '21T10 Run']);
  });

  test('stand apart when the repeat has taken their day', async () => {
    await fourDays();
    await deleteItem({ ...on(13), scope: 'one' });
    await editAll(11, (draft, opened) => movedDraft(opened, draft, '2027-01-12T10:00'));
    await putBack(entry('Run'));
    await deleteItem({ ...on(12), scope: 'all' });
    expect(shown()).toEqual(['13T09 Run ✓']);
  });
});

describe('a deleted document', () => {
  async function withDeletedScan() {
    const phone = await phoneWith({ expenses: [anExpense()] });
    const { id } = await addFile(phone, 'Biopsy.pdf', someBytes(40));
    const [before, backup] = [everything(phone), await backupText(phone)];
    await deleteDocument(id);
    return {
      phone,
      before,
      backup,
      kept: () => [entries().length, pathsUnder(phone, 'documents/files').length],
    };
  }

  test('comes back with its file on its last day', async () => {
    const { phone, before } = await withDeletedScan();
    for (const day of ['2027-02-05', '2027-02-06', '2027-02-07']) await openOn(phone, day);
    await phone.launch();
    await putBack(entry('Biopsy.pdf'));
    expect(everything(phone)).toEqual(before);
  });

  test('goes with its file after 30 days, which outdates no backup', async () => {
    const { phone, kept } = await withDeletedScan();
    await changeDevice({ unbackedSince: undefined });
    for (const day of ['2027-02-07', '2027-02-08']) await openOn(phone, day);
    expect(kept()).toEqual([0, 0]);
    expect(currentRecords().device.unbackedSince).toBeUndefined();
  });

  test('outlasts a clock that was a year ahead', async () => {
    const { phone, kept } = await withDeletedScan();
    for (const day of ['2028-01-09', '2028-01-09', '2027-01-09']) await openOn(phone, day);
    expect(kept()).toEqual([1, 1]);
  });

  test.each([
    ['emptying', () => deleteForGood(entries())],
    ['erasing everything', eraseEverything],
  ])('goes with its file on %s', async (_, act) => {
    const { phone, kept } = await withDeletedScan();
    const { undo } = phone.lastNotice();
    await act();
    expect(await undo()).toBe(false);
    expect(kept()).toEqual([0, 0]);
  });

  test('is in no backup, and outlasts a restore', async () => {
    const { phone, before } = await withDeletedScan();
    const backup = await backupText(phone);
    expect(backup).not.toContain('Biopsy');
    await restoreFile(phone, backup);
    await putBack(entry('Biopsy.pdf'));
    expect(everything(phone)).toEqual(before);
  });

  test('outlasts a repair of other records', async () => {
    const { phone, before } = await withDeletedScan();
    const { values } = phone.storage;
    values.set(
      [...values.keys()].find((key) => key.includes('/expenses/')),
      '[',
    );
    await phone.launch();
    expect(phone.lastNotice().text).toMatch(/^Repaired/);
    await putBack(entry('Biopsy.pdf'));
    expect(everything(phone)).toEqual(before);
  });

  test('is not doubled after a restore has brought it back', async () => {
    const { phone, before, backup } = await withDeletedScan();
    await restoreFile(phone, backup);
    expect(await putBack(entry('Biopsy.pdf'))).toBe(false);
    expect(phone.lastNotice().text).toMatch(/^Biopsy.pdf is here already/);
    expect(everything(phone)).toEqual(before);
  });
});
