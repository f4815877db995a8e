import {
  blankItem,
  hasText,
  moveItem,
  removeItems,
  restoreItems,
  setChecked,
  typeInItem,
} from '@/rules/notes/checklist';
import type { Note } from '@/rules/notes/schema';
import { countOf } from '@/rules/words';
import { ports } from '@/stores/ports';

type Checklist = Pick<Note, 'items'>;

/** A list being edited: a note's items, or a planner item's steps. */
export interface ChecklistDraft {
  readonly note: Checklist;
  edit(changes: Checklist): void;
  offerUndo(text: string, takeBack: (list: Checklist) => Checklist): void;
}

/** Gives the id of the item in which typing goes on. */
export function enterItemText(draft: ChecklistDraft, id: string, text: string): string {
  const { items, lastId } = typeInItem(draft.note.items, id, text, ports().system.newId);
  draft.edit({ items });
  return lastId;
}

/** Gives the id of an empty item at the end of the list, adding one if there is none. */
export function emptyLastItem(draft: ChecklistDraft): string {
  const { items } = draft.note;
  const last = items.at(-1);
  if (last && !hasText(last)) return last.id;
  const added = blankItem(ports().system.newId());
  draft.edit({ items: [...items, added] });
  return added.id;
}

export function tickItem(draft: ChecklistDraft, id: string, checked: boolean): void {
  if (checked) ports().system.tap();
  draft.edit({ items: setChecked(draft.note.items, [id], checked) });
}

export function placeItem(draft: ChecklistDraft, id: string, index: number): void {
  const { items } = draft.note;
  if (items[index]?.id === id) return;
  ports().system.tap();
  draft.edit({ items: moveItem(items, id, index) });
}

export function dropItems(draft: ChecklistDraft, ids: readonly string[]): void {
  const before = draft.note.items;
  const after = removeItems(before, ids);
  draft.edit({ items: after });
  const kept = new Set(after.map(({ id }) => id));
  const lost = before.filter((item) => hasText(item) && !kept.has(item.id));
  if (lost.length === 0) return;
  const what = lost.length === 1 ? lost[0]!.text.trim() : countOf(lost.length, 'item');
  draft.offerUndo(`${what} removed`, ({ items }) => ({
    items: restoreItems(items, ids, before),
  }));
}

function checkedIds({ note }: ChecklistDraft): string[] {
  return note.items.filter(({ checked }) => checked).map(({ id }) => id);
}

export function clearChecked(draft: ChecklistDraft): void {
  dropItems(draft, checkedIds(draft));
}

export function uncheckAll(draft: ChecklistDraft): void {
  const ids = checkedIds(draft);
  draft.edit({ items: setChecked(draft.note.items, ids, false) });
  draft.offerUndo(`${countOf(ids.length, 'item')} unchecked`, ({ items }) => ({
    items: setChecked(items, ids, true),
  }));
}
