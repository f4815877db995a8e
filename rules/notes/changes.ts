import type { ChangeContext, Records } from '@/rules/records/records';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { blankItem, hasText } from './checklist';
import { noteText } from './overview';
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

/** Whether an edit did nothing but take out one stretch of text. */
export function isErasure(before: Note, after: Note): boolean {
  const [old, left] = [noteText(before), noteText(after)];
  if (left.length >= old.length) return false;
  let shared = 0;
  while (shared < left.length && left[shared] === old[shared]) shared++;
  return old.endsWith(left.slice(shared));
}

/** Blank items are dropped, and a blank note is not written. Pinning alone is not an edit. */
export function writeNote(records: Records, typed: Note, now: Moment): Records {
  if (isBlank(typed)) return records;
  const note = tidy(typed);
  const stored = records.notes.get(note.id);
  const unedited = stored && readsTheSame(tidy(stored), note);
  if (unedited && stored.pinned === note.pinned && stored.onToday === note.onToday) return records;
  const updatedAt = unedited ? stored.updatedAt : timestampOf(now);
  return putNote(records, { ...note, updatedAt });
}
