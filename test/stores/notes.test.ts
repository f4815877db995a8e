import { blankNote } from '@/rules/notes/changes';
import { MAX_NOTE_LENGTH } from '@/rules/notes/limits';
import { clearChecked, enterItemText, uncheckAll } from '@/stores/notes/checklist';
import { NoteDraft } from '@/stores/notes/noteDraft';
import { currentRecords } from '@/stores/records';
import { contextAt, recordsWith } from '../support/builders';
import { aChecklist, aNote, textsOf } from '../support/notesAndDocuments';
import { launchPhone } from '../support/phone';

afterEach(() => jest.useRealTimers());

async function edit(note, notes = [note]) {
  const phone = await launchPhone({ records: recordsWith({ notes }) });
  jest.useFakeTimers({ doNotFake: ['Date'] });
  const draft = new NoteDraft(note);
  return { phone, draft, close: draft.open(), stored: () => currentRecords().notes.get(note.id) };
}

test('steady typing is saved as it goes and at a pause, but not at every key', async () => {
  const { draft, stored } = await edit(aNote({ body: '' }));
  const saved = new Set();
  for (const key of 'abcdefgh') {
    draft.edit({ body: draft.note.body + key });
    await jest.advanceTimersByTimeAsync(300);
    saved.add(stored().body);
  }
  expect([...saved]).toEqual(['', 'abcdefg']);
  await jest.advanceTimersByTimeAsync(100);
  expect(stored().body).toBe('abcdefgh');
});

test('what is typed during a save is saved after it', async () => {
  const { draft, close, stored } = await edit(aNote());
  draft.edit({ body: 'one' });
  const saving = draft.save();
  draft.edit({ body: 'one two' });
  await saving;
  expect(draft.state.getState().saving).toBe('due');
  await close();
  expect(stored().body).toBe('one two');
});

test.each(['text', 'checklist'])('an untouched new %s note writes nothing', async (kind) => {
  const { phone, close } = await edit(blankNote('new', kind, contextAt()), []);
  const write = jest.spyOn(phone.storage, 'multiSet');
  await close();
  expect(write).not.toHaveBeenCalled();
  expect(phone.lastNotice()).toBeNull();
});

test('a failed write keeps the text, and a later try saves all of it', async () => {
  const { phone, draft, stored } = await edit(aNote({ body: 'one' }));
  phone.storage.failWrites = true;
  draft.edit({ body: 'one two' });
  expect(await draft.save()).toBe(false);
  const told = phone.lastNotice();
  draft.edit({ body: 'one two three' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.lastNotice()).toBe(told);
  expect(draft.state.getState()).toMatchObject({
    saving: 'failed',
    note: { body: 'one two three' },
  });
  expect(stored().body).toBe('one');

  phone.storage.failWrites = false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(draft.state.getState().saving).toBe('done');
  expect(stored().body).toBe('one two three');
});

test('text past the limit is held whole, while the rest is still saved', async () => {
  const { draft, stored } = await edit(aNote());
  const long = 'x'.repeat(MAX_NOTE_LENGTH + 1);
  draft.edit({ body: 'Typed before the paste' });
  draft.edit({ body: long });
  draft.edit({ title: 'Book' });
  expect(await draft.save()).toBe(false);
  expect(draft.note.body).toBe(long);
  expect(stored()).toMatchObject({ title: 'Book', body: 'Typed before the paste' });
  draft.edit({ body: long.slice(1) });
  expect(await draft.save()).toBe(true);
  expect(stored().body).toHaveLength(MAX_NOTE_LENGTH);
});

test('a deleted note stays deleted, and Undo brings back its last words', async () => {
  const { phone, draft, close, stored } = await edit(aNote());
  draft.edit({ body: 'Just typed' });
  await draft.remove();
  await close();
  await jest.advanceTimersByTimeAsync(1000);
  expect(stored()).toBeUndefined();
  await phone.lastNotice().undo();
  expect(stored().body).toBe('Just typed');
});

test('a note that could not be deleted goes on saving', async () => {
  const { phone, draft, close, stored } = await edit(aNote());
  phone.storage.failWrites = true;
  expect(await draft.remove()).toBe(false);
  phone.storage.failWrites = false;
  draft.edit({ body: 'Kept' });
  await close();
  expect(stored().body).toBe('Kept');
});

test('an emptied note goes, with Undo', async () => {
  const note = aNote();
  const { phone, draft, close, stored } = await edit(note);
  draft.edit({ title: '', body: '' });
  await close();
  expect(stored()).toBeUndefined();
  await phone.lastNotice().undo();
  expect(stored()).toEqual(note);
});

test.each([
  ['at once', ['']],
  ['bit by bit', ['First.\n\nSec', 'First.', 'F', '']],
])('a note that is emptied %s comes back with all that was written', async (_, steps) => {
  const { phone, draft, close, stored } = await edit(aNote({ title: '', body: 'First.' }));
  for (const body of ['First.\n\nSecond.', ...steps]) {
    draft.edit({ body });
    await draft.save();
  }
  await close();
  expect(stored()).toBeUndefined();
  await phone.lastNotice().undo();
  expect(stored().body).toBe('First.\n\nSecond.');
});

test('unchecking can be undone after the editor has closed', async () => {
  const { phone, draft, close, stored } = await edit(aChecklist(['+milk', 'eggs']));
  uncheckAll(draft);
  await close();
  expect(textsOf(stored().items)).toEqual(['milk', 'eggs']);
  await phone.lastNotice().undo();
  expect(textsOf(stored().items)).toEqual(['+milk', 'eggs']);
});

test('Undo reaches a list that was opened again, and keeps what was typed there', async () => {
  const { phone, draft, close, stored } = await edit(aChecklist(['+milk', 'eggs']));
  clearChecked(draft);
  await close();
  const again = new NoteDraft(stored());
  again.open();
  enterItemText(again, 'eggs', 'six eggs');
  await phone.lastNotice().undo();
  expect(textsOf(again.note.items)).toEqual(['+milk', 'six eggs']);
  expect(stored().items).toEqual(again.note.items);
});

test('a list is shared as text, with what was just typed', async () => {
  const { phone, draft } = await edit(aChecklist(['+milk', 'eggs']));
  enterItemText(draft, 'eggs', 'six eggs\n');
  await draft.share();
  expect(phone.exchange.sharedTexts).toEqual(['Shopping\n\n☑ milk\n☐ six eggs']);
});
