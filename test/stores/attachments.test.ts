import { ownersOf } from '@/rules/attachments/links';
import { groupDocuments } from '@/rules/documents/groups';
import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { repeating } from '@/rules/recurrence/schema';
import { setOccurrenceState } from '@/stores/agenda';
import { commitAttaching } from '@/stores/attachments';
import { putBack } from '@/stores/deleted';
import { deleteDocument, documentPath } from '@/stores/documents';
import { pickFiles } from '@/stores/files/newFiles';
import { saveLabSummary } from '@/stores/health';
import { deleteExpense, saveExpense, saveIncome, saveRefund } from '@/stores/money';
import { NoteDraft } from '@/stores/notes/noteDraft';
import { deleteItem } from '@/stores/planner';
import { commit, currentRecords } from '@/stores/records';
import { attachedNames, withPhotos } from '../support/attachments';
import { anItem, recordsWith } from '../support/builders';
import { aLabSummary } from '../support/healthBuilders';
import { aDocument, aNote } from '../support/notesAndDocuments';
import { launchPhone } from '../support/phone';
import { edit, remove } from '../support/planner';

const GROCERIES = { amountMinor: 4200, categoryId: 'food', date: '2027-01-06', note: 'Groceries' };
const LEASE = { kind: 'documents', id: 'lease' };

const launchWith = (rows = {}) =>
  launchPhone({ records: recordsWith({ documents: [aDocument({ id: 'lease' })], ...rows }) });
const only = (name) => currentRecords()[name].all()[0];
const link = (kind, id, ...targets) =>
  commitAttaching({ kind, id }, { targets, files: [] }, (records) => records);

test('new files are named after their owner, and numbered', async () => {
  const phone = await launchWith();
  await saveExpense(GROCERIES, undefined, await withPhotos(phone, 1, 2));
  const names = ['Groceries · 6 Jan', 'Groceries · 6 Jan (2)'];
  expect(attachedNames('expenses', only('expenses').id)).toEqual(names);
  const { receipts, unattached } = groupDocuments(currentRecords());
  expect(receipts.map((stored) => phone.files.bytesAt(documentPath(stored))[0])).toEqual([1, 2]);
  expect(unattached).toMatchObject([{ id: 'lease' }]);
  expect(await phone.files.list('cache/picked')).toEqual([]);
});

test('a form that fails to save keeps nothing, and can be saved again', async () => {
  const phone = await launchPhone();
  const attached = await withPhotos(phone, 7);
  phone.storage.failWrites = true;
  expect(await saveExpense(GROCERIES, undefined, attached)).toBe(false);
  expect(await phone.files.list('documents/files')).toEqual([]);
  phone.storage.failWrites = false;
  await saveExpense(GROCERIES, undefined, attached);
  expect(phone.files.bytesAt(documentPath(only('documents')))).toEqual(Uint8Array.of(7));
});

test('a form is not saved without a file that is still on its way', async () => {
  await launchPhone();
  const attached = { targets: [], files: [], copying: true };
  expect(await saveExpense(GROCERIES, undefined, attached)).toBe(false);
});

test('of several files, only the one that is too large is left out', async () => {
  const phone = await launchPhone();
  const bytes = new Uint8Array(MAX_DOCUMENT_BYTES + 1);
  phone.exchange.toPick.push({ name: 'Film', mimeType: 'video/mp4', bytes });
  expect((await withPhotos(phone, 1)).files).toHaveLength(1);
  expect(phone.lastNotice().text).toMatch(/^Left out 1 of 2\. That file is over 25 MB/);
});

test('only taking a photo needs the camera', async () => {
  const phone = await launchPhone();
  phone.pickers.cameraAllowed = false;
  expect(await pickFiles('camera')).toBe('cameraRefused');
  expect((await withPhotos(phone, 1)).files).toHaveLength(1);
});

test('deleting either end keeps the other, and Undo joins them again', async () => {
  const phone = await launchWith();
  await saveExpense(GROCERIES, undefined, { targets: [LEASE], files: [] });
  const { id } = only('expenses');
  for (const [deletion, kept] of [
    [() => deleteExpense(id), 'documents'],
    [() => deleteDocument('lease'), 'expenses'],
  ]) {
    await deletion();
    expect([currentRecords()[kept].size, currentRecords().attachments.size]).toEqual([1, 0]);
    await phone.lastNotice().undo();
    expect(attachedNames('expenses', id)).toEqual(['Lease.pdf']);
  }
});

test.each([
  ['expenses', 'documents'],
  ['documents', 'expenses'],
])(
  'with both ends deleted, putting back %s and then %s joins them again',
  async (first, second) => {
    await launchWith();
    await saveExpense(GROCERIES, undefined, { targets: [LEASE], files: [] });
    const { id } = only('expenses');
    await deleteExpense(id);
    await deleteDocument('lease');
    for (const name of [first, second]) {
      const [deletion] = currentRecords().deletions.filter(({ collection }) => collection === name);
      await putBack(deletion);
    }
    expect(attachedNames('expenses', id)).toEqual(['Lease.pdf']);
  },
);

test.each([
  ['refunds', saveRefund],
  ['incomes', saveIncome],
])('a receipt follows an expense into %s, and back with Undo', async (kind, saveAs) => {
  const phone = await launchWith();
  const attached = { targets: [LEASE], files: [] };
  await saveExpense(GROCERIES, undefined, attached);
  const { id } = only('expenses');
  await saveAs(GROCERIES, id, attached);
  expect(ownersOf(currentRecords(), LEASE)).toEqual([{ kind, id: only(kind).id }]);
  await phone.lastNotice().undo();
  expect(ownersOf(currentRecords(), LEASE)).toEqual([{ kind: 'expenses', id }]);
});

test("a lab summary's documentId is always its first document", async () => {
  const lab = aLabSummary({ id: 'lab', date: '2027-01-04', documentId: 'lease' });
  const phone = await launchWith({ labSummaries: [lab] });
  expect(attachedNames('labSummaries', 'lab')).toEqual(['Lease.pdf']);
  await saveLabSummary(lab, 'lab', { ...(await withPhotos(phone, 1)), targets: [LEASE] });
  expect(attachedNames('labSummaries', 'lab')).toEqual(['Lease.pdf', 'Blood panel · 4 Jan']);
  const photo = { kind: 'documents', id: only('attachments').targetId };
  await saveLabSummary(lab, 'lab', { targets: [photo], files: [] });
  expect(only('labSummaries').documentId).toBe(photo.id);
  expect(attachedNames('labSummaries', 'lab')).toEqual(['Blood panel · 4 Jan']);
});

test('a note that is cleared and written anew stays attached', async () => {
  const note = aNote({ title: '' });
  await launchWith({ notes: [note], plannerItems: [anItem({ id: 'trip' })] });
  await link('plannerItems', 'trip', { kind: 'notes', id: note.id });
  const draft = new NoteDraft(note);
  for (const changes of [{ body: '' }, { title: 'Packing' }]) {
    draft.edit(changes);
    await draft.save();
  }
  expect(attachedNames('plannerItems', 'trip')).toEqual(['Packing']);
});

describe('a repeating item', () => {
  function expectOnEveryRow(records) {
    const rows = records.plannerItems.all();
    expect(rows.map(({ id }) => attachedNames('plannerItems', id, records))).toEqual(
      rows.map(() => ['Lease.pdf']),
    );
    expect(records.attachments.size).toBe(rows.length);
  }

  test('keeps its attachments through splits, single edits and the loss of its first part', async () => {
    await launchWith({ plannerItems: [anItem({ id: 'gym', recurrence: repeating('daily') })] });
    await link('plannerItems', 'gym', LEASE);
    const split = edit(currentRecords(), 'gym', '2027-01-20', 'following', { title: 'Swim' });
    const single = edit(split, 'gym', '2027-01-10', 'one', { title: 'Run' });
    const rest = single.plannerItems.all().find(({ title }) => title === 'Swim');
    const shortened = remove(single, rest.id, '2027-01-25', 'following');
    const stopped = edit(single, rest.id, '2027-01-22', 'all', { recurrence: null });
    expect([single.plannerItems.size, stopped.plannerItems.size]).toEqual([3, 1]);
    [split, single, shortened, stopped].forEach(expectOnEveryRow);
    expect(ownersOf(single, LEASE)).toHaveLength(1);
  });

  test('gives a part that is put back what was attached meanwhile', async () => {
    const daily = anItem({ id: 'gym', recurrence: repeating('daily') });
    const split = edit(recordsWith({ plannerItems: [daily] }), 'gym', '2027-01-20', 'following', {
      title: 'Swim',
    });
    await launchWith({ plannerItems: split.plannerItems.all() });
    const { id } = split.plannerItems.all().find(({ title }) => title === 'Swim');
    await deleteItem({ id, slot: '2027-01-20', scope: 'following' });
    await link('plannerItems', 'gym', LEASE);
    await putBack(only('deletions'));
    expect(currentRecords().plannerItems.size).toBe(2);
    expectOnEveryRow(currentRecords());
  });

  test('gives a document that is put back to the parts made meanwhile', async () => {
    await launchWith({ plannerItems: [anItem({ id: 'gym', recurrence: repeating('daily') })] });
    await link('plannerItems', 'gym', LEASE);
    await deleteDocument('lease');
    await commit((records) => edit(records, 'gym', '2027-01-20', 'following', { title: 'Swim' }));
    await putBack(only('deletions'));
    expect(currentRecords().plannerItems.size).toBe(2);
    expectOnEveryRow(currentRecords());
  });

  test('hands them to the next task when it repeats from being done', async () => {
    const repeatAfter = { interval: 3, unit: 'month' };
    await launchWith({ plannerItems: [anItem({ id: 'filter', repeatAfter })] });
    await link('plannerItems', 'filter', LEASE);
    await setOccurrenceState({ source: 'item', id: 'filter', slot: '2027-01-08' }, 'done');
    expect(currentRecords().plannerItems.size).toBe(2);
    expectOnEveryRow(currentRecords());
  });
});
