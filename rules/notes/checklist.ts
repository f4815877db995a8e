import { memoize } from '@/rules/memoize';
import { Summary } from '@/rules/records/summary';
import type { Table } from '@/rules/records/table';
import type { ChecklistItem, Note } from './schema';

const LINE_BREAK = /[\n\r\u2028\u2029]+/;
/** The bullet and the box that other apps put before an item. */
const MARKER = /^(?:[-*•◦–]\s+)?(?:(\[[xX]\]|[☑☒✓✔✅]\ufe0f?)|\[ ?\]|☐)?\s*/;

export function blankItem(id: string): ChecklistItem {
  return { id, text: '', checked: false };
}

export function hasText({ text }: ChecklistItem): boolean {
  return text.trim() !== '';
}

function readLines(text: string): Omit<ChecklistItem, 'id'>[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean);
  // One line and a break is the Enter key, which leaves what was typed alone.
  if (lines.length === 1) return [...lines, ''].map((line) => ({ text: line, checked: false }));
  return lines.map((line) => {
    const [marker = '', tick] = MARKER.exec(line) ?? [];
    return { text: line.slice(marker.length), checked: tick !== undefined };
  });
}

/** Sets an item's text. Further lines become items after it; typing goes on in `lastId`. */
export function typeInItem(
  items: ChecklistItem[],
  id: string,
  text: string,
  newId: () => string,
): { items: ChecklistItem[]; lastId: string } {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  if (!item) return { items, lastId: id };
  const [first, ...further] = LINE_BREAK.test(text) ? readLines(text) : [{ text, checked: false }];
  const typed = { id, text: first?.text ?? '', checked: item.checked || !!first?.checked };
  const added = further.map((line) => ({ id: newId(), ...line }));
  return {
    items: items.slice(0, index).concat(typed, added, items.slice(index + 1)),
    lastId: added.at(-1)?.id ?? id,
  };
}

export function moveItem(items: ChecklistItem[], id: string, to: number): ChecklistItem[] {
  const moved = items.filter((item) => item.id === id);
  const others = items.filter((item) => item.id !== id);
  return others.slice(0, to).concat(moved, others.slice(to));
}

/** Where the row at `from` belongs once dragged by `distance`: past the middle of each it crosses. */
export function indexAfterDrag(heights: readonly number[], from: number, distance: number): number {
  const step = distance < 0 ? -1 : 1;
  let [index, left] = [from, Math.abs(distance)];
  while (left > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    left -= heights[index]!;
  }
  return index;
}

export function setChecked(
  items: ChecklistItem[],
  ids: readonly string[],
  checked: boolean,
): ChecklistItem[] {
  const chosen = new Set(ids);
  return items.map((item) => (chosen.has(item.id) ? { ...item, checked } : item));
}

export function removeItems(items: ChecklistItem[], ids: readonly string[]): ChecklistItem[] {
  const chosen = new Set(ids);
  return items.filter(({ id }) => !chosen.has(id));
}

/** Puts removed items back where they stood in `before`, and keeps whatever has changed since. */
export function restoreItems(
  items: ChecklistItem[],
  ids: readonly string[],
  before: ChecklistItem[],
): ChecklistItem[] {
  const chosen = new Set(ids);
  const restored = removeItems(items, ids);
  before.forEach((item, index) => {
    if (chosen.has(item.id)) restored.splice(index, 0, item);
  });
  return restored;
}

const onTodayIn = memoize((notes: readonly Note[]) =>
  notes.filter(({ kind, onToday }) => onToday && kind === 'checklist'),
);

export const hasListOnToday = new Summary('notes', (notes) => onTodayIn(notes).length > 0);

export function checklistsOnToday(notes: Table<Note>): Note[] {
  return hasListOnToday.batchesWhere({ notes }, Boolean).flatMap(onTodayIn);
}
