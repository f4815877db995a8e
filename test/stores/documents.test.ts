import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { deleteDocument, documentPath, handOverDocument, loadPreview } from '@/stores/documents';
import { currentRecords } from '@/stores/records';
import { addDocument } from '../support/attachments';
import { recordsWith } from '../support/builders';
import { aDocument } from '../support/notesAndDocuments';
import { createPhone, launchPhone } from '../support/phone';

function add(phone, fields = {}) {
  phone.exchange.toPick.push({
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(1, 2),
    ...fields,
  });
  return addDocument();
}

const filesOn = (phone) =>
  [...phone.files.contents.keys()].filter((path) => /^(cache|documents\/files)\//.test(path));

function expectNothingAdded(phone, message) {
  expect(phone.lastNotice()).toMatchObject({ text: expect.stringContaining(message), tone: 'bad' });
  expect(currentRecords().documents.size).toBe(0);
  expect(filesOn(phone)).toEqual([]);
}

test('two files of one awkward name stay apart, and are shared under it after a restart', async () => {
  const phone = await launchPhone();
  const name = 'Tax 2026/27 🧾.pdf';
  const added = [
    await add(phone, { name, bytes: Uint8Array.of(1) }),
    await add(phone, { name, bytes: Uint8Array.of(2) }),
  ];
  await phone.launch();
  for (const { id } of added) await handOverDocument(currentRecords().documents.get(id), 'share');
  expect(added.map((stored) => stored.name)).toEqual([name, name]);
  expect(phone.exchange.shared).toEqual(
    [1, 2].map((byte) => ({
      name: 'Tax 2026_27 🧾.pdf',
      mimeType: 'application/pdf',
      bytes: Uint8Array.of(byte),
    })),
  );
});

test('one byte over 25 MB is refused, and 25 MB is kept', async () => {
  const phone = await launchPhone();
  expect(await add(phone, { bytes: new Uint8Array(MAX_DOCUMENT_BYTES + 1) })).toBeUndefined();
  expectNothingAdded(phone, 'over 25 MB');
  expect(await add(phone, { bytes: new Uint8Array(MAX_DOCUMENT_BYTES) })).toMatchObject({
    sizeBytes: 26_214_400,
  });
});

test('cancelling says nothing', async () => {
  const phone = await launchPhone();
  expect(await addDocument()).toBeUndefined();
  expect(phone.lastNotice()).toBeNull();
});

test('a copy that fails half way leaves no record and no file', async () => {
  const phone = await launchPhone();
  jest.spyOn(phone.files, 'move').mockImplementation(async (_from, to) => {
    phone.files.contents.set(to, Uint8Array.of(1));
    throw new Error('The disk is full.');
  });
  await add(phone);
  expectNothingAdded(phone, 'Could not copy');
});

test('a record that cannot be saved leaves no file', async () => {
  const phone = await launchPhone();
  phone.storage.failWrites = true;
  await add(phone);
  expectNothingAdded(phone, 'Could not save');
});

test('deleting keeps the lab summary, and Undo attaches the document again', async () => {
  const stored = aDocument();
  const summary = {
    id: 'lab',
    title: 'Blood panel',
    date: '2027-01-04',
    summary: '',
    documentId: stored.id,
  };
  const phone = await launchPhone({
    records: recordsWith({ documents: [stored], labSummaries: [summary] }),
  });
  phone.files.contents.set(documentPath(stored), Uint8Array.of(1));
  await deleteDocument(stored.id);
  expect(currentRecords().labSummaries.all()).toEqual([{ ...summary, documentId: null }]);
  await phone.lastNotice().undo();
  expect(currentRecords().labSummaries.all()).toEqual([summary]);
  expect(await loadPreview(currentRecords().documents.get(stored.id))).toEqual({ shows: 'icon' });
});

test('a record can only name a place inside the documents folder', () => {
  expect(documentPath({ localUri: 'files/a-1' })).toBe('documents/files/a-1');
  expect(documentPath({ localUri: '../a' })).toBe('documents/file/a');
});

test('the user hears when no app opens a file', async () => {
  const phone = await launchPhone();
  jest.spyOn(phone.exchange, 'open').mockRejectedValue(new Error('No Activity found'));
  await handOverDocument(await add(phone), 'open');
  expect(phone.lastNotice().text).toMatch(/No app on this phone opens/);
});

test('a launch sweeps what picking, sharing and printing left, and nothing else', async () => {
  const phone = await createPhone();
  for (const folder of ['picked', 'ImagePicker', 'outgoing/1', 'Print', 'fonts']) {
    phone.files.contents.set(`cache/${folder}/a`, Uint8Array.of(1));
  }
  await phone.launch();
  expect(filesOn(phone)).toEqual(['cache/fonts/a']);
});
