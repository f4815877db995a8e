import { MAX_NOTE_LENGTH, noteLength } from '@/rules/notes/limits';
import type { ChecklistItem } from '@/rules/notes/schema';
import type { PlannerItem } from './schema';

/** The editor draws every step at once. */
export const MAX_STEPS = 200;

/** Restored steps can be over a limit already. They stay editable as long as they do not grow. */
export function outgrowsLimits(steps: ChecklistItem[], before: ChecklistItem[]): boolean {
  const length = (items: ChecklistItem[]): number => noteLength({ body: '', items });
  return (
    steps.length > Math.max(MAX_STEPS, before.length) ||
    length(steps) > Math.max(MAX_NOTE_LENGTH, length(before))
  );
}

export function hasTickedStep({ steps }: { steps?: ChecklistItem[] }): boolean {
  return steps?.some(({ checked }) => checked) ?? false;
}

/** The steps, ticked as they are in `ticked`. A repeat shares their words, but not their ticks. */
export function withTicksOf(ticked: ChecklistItem[] = [], steps: ChecklistItem[]): ChecklistItem[] {
  const ids = new Set(ticked.filter(({ checked }) => checked).map(({ id }) => id));
  return steps.map((step) => ({ ...step, checked: ids.has(step.id) }));
}

export function withOpenSteps<Item extends { steps?: ChecklistItem[] }>(item: Item): Item {
  return hasTickedStep(item) ? { ...item, steps: withTicksOf([], item.steps!) } : item;
}

/** All of an item's words but its title, a line each. */
export function itemDetails({ place, notes, steps = [] }: PlannerItem): string {
  if (!place && steps.length === 0) return notes;
  return [place, notes, ...steps.map(({ text }) => text)].filter(Boolean).join('\n');
}
