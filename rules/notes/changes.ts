import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { blankItem, hasText } from './checklist';
import type { Note } from './schema';

export function blankNote(id: string, kind: Note['kind'], { now, newId }: ChangeContext): Note {
  const items = kind === 'checklist' ? [blankItem(newId())] : [];
  return { id, kind, title: '', body: '', items, pinned: false, updatedAt: timestampOf(now) };
}

export function isBlank({ title, body, items }: Note): boolean {
  return title.trim() === '' && body.trim() === '' && !items.some(hasText);
}

export function putNote(records: Records, note: Note): Records {
  return { ...records, notes: records.notes.put([note]) };
}

function tidy(note: Note): Note {
  return { ...note, title: note.title.trim(), items: note.items.filter(hasText) };
}

function readsTheSame(a: Note, b: Note): boolean {
  return (
    a.title === b.title &&
    a.body === b.body &&
    a.items.length === b.items.length &&
    a.items.every(
      ({ text, checked }, i) => text === b.items[i]!.text && checked === b.items[i]!.checked,
    )
  );
}

/** Blank items and blank notes are not kept. Pinning alone does not count as an edit. */
export function writeNote(records: Records, typed: Note, now: Moment): Records {
  if (isBlank(typed)) return deleteRecords(records, 'notes', [typed.id]);
  const note = tidy(typed);
  const stored = records.notes.get(note.id);
  const unedited = stored && readsTheSame(tidy(stored), note);
  if (unedited && stored.pinned === note.pinned) return records;
  const updatedAt = unedited ? stored.updatedAt : timestampOf(now);
  return putNote(records, { ...note, updatedAt });
}
