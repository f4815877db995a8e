import { memoize } from '@/rules/memoize';
import type { Table } from '@/rules/records/table';
import { compareText } from '@/rules/time/days';
import { countOf, joinDetails } from '@/rules/words';
import { hasText } from './checklist';
import type { ChecklistItem, Note } from './schema';

const ITEMS_IN_GIST = 8;

/** The first 120 characters, without dividing an emoji. */
function startOf(text: string): string {
  return /^[^]{0,120}/u.exec(text.trimStart())![0].trimEnd();
}

/** A note without a title goes by its first line. */
export function noteHeading({ title, body, items }: Note): string {
  const [firstLine = ''] = startOf(body.trimStart() || (items.find(hasText)?.text ?? '')).split(
    '\n',
  );
  return title.trim() || firstLine.trim() || 'Untitled';
}

/** "2 of 6 checked", or nothing for an empty list. */
export function describeProgress(items: readonly ChecklistItem[]): string | undefined {
  const written = items.filter(hasText);
  if (written.length === 0) return undefined;
  return `${written.filter(({ checked }) => checked).length} of ${written.length} checked`;
}

export function describeNote({ kind, items }: Note): string {
  return kind === 'text' ? 'Note' : joinDetails('List', describeProgress(items));
}

/** One line of what follows the heading: the text, or the items still to do. */
export function noteGist(note: Note): string {
  const titled = note.title.trim() !== '';
  if (note.kind === 'text') {
    const rest = note.body.trimStart().slice(titled ? 0 : noteHeading(note).length);
    return startOf(rest).replace(/\s+/g, ' ');
  }
  const open = note.items.slice(titled ? 0 : 1).filter(({ checked }) => !checked);
  const texts = open.slice(0, ITEMS_IN_GIST).map(({ text }) => text.trim());
  return joinDetails(describeProgress(note.items), startOf(texts.join(', ')));
}

export function noteText({ title, body, items }: Note): string {
  return [title, body, ...items.map(({ text }) => text)].join('\n');
}

/** For another app. Pasted into a list, the items come back with their ticks. */
export function noteAsText({ title, body, items }: Note): string {
  const lines = items.filter(hasText).map(({ text, checked }) => `${checked ? '☑' : '☐'} ${text}`);
  return [title.trim(), body.trimEnd(), lines.join('\n')].filter(Boolean).join('\n\n');
}

export const newestNotes = memoize((notes: Table<Note>): readonly Note[] =>
  [...notes.all()].sort((a, b) => compareText(b.updatedAt, a.updatedAt)),
);

const listsIn = memoize(
  (notes: readonly Note[]) => notes.filter(({ kind }) => kind === 'checklist').length,
);

/** "12 notes · 3 lists"; empty when there are none. */
export function describeNotes(notes: Table<Note>): string {
  const lists = notes.batches().reduce((sum, batch) => sum + listsIn(batch), 0);
  const texts = notes.size - lists;
  return joinDetails(texts > 0 && countOf(texts, 'note'), lists > 0 && countOf(lists, 'list'));
}
