import { readIsoTime } from '@/rules/backup/isoTimes';
import { occurrencesBetween } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import { eachInSteps, type Steps } from '@/rules/steps';
import { type Day, daysBetween, isDay } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';

/** What this step reads of a version 1 planner item. Its other fields pass through. */
interface Version1Item {
  id: string;
  start: LocalTime | null;
  recurrence: Recurrence | null;
  createdAt: string;
  updatedAt: string;
  exceptDays?: Day[];
  /** The repeating row that a singly changed occurrence was taken from. */
  seriesId?: string;
}

interface Version1Mark {
  ownerId: string;
  slot: string;
}

/** The rows of one imported event are numbered from 0. */
const IMPORTED_ID = /^(ics-.+)-\d+$/;

function isOnRule({ start, recurrence }: Version1Item, day: Day): boolean {
  return (
    !!start && !!recurrence && occurrencesBetween(recurrence, dayOf(start), day, day).length > 0
  );
}

/** Version 1 did not note which day a changed occurrence stood for: it gets the nearest gap. */
function guessSlots(
  items: readonly Version1Item[],
  byId: Map<string, Version1Item>,
): Map<string, Day> {
  const slots = new Map<string, Day>();
  const gaps = new Map<Version1Item, Set<Day>>();
  // Those still on their own day choose first.
  for (const mayHaveMoved of [false, true]) {
    for (const { id, start, recurrence, seriesId } of items) {
      if (!seriesId || !start || recurrence || slots.has(id)) continue;
      const [day, part] = [dayOf(start), byId.get(seriesId)];
      if (!part) {
        slots.set(id, day);
        continue;
      }
      const free = gaps.get(part) ?? new Set(part.exceptDays?.filter((gap) => isOnRule(part, gap)));
      gaps.set(part, free);
      if (free.size === 0 || !(mayHaveMoved || free.has(day))) continue;
      const distance = (gap: Day): number => Math.abs(daysBetween(day, gap));
      const slot = free.has(day)
        ? day
        : [...free].reduce((a, b) => (distance(b) < distance(a) ? b : a));
      free.delete(slot);
      slots.set(id, slot);
    }
  }
  return slots;
}

/** Version 1 restored spellings that Date cannot read, and then failed on them at every launch. */
function withReadableCreation<Item extends Version1Item>(item: Item): Item {
  const readable = (text: string): string =>
    Number.isNaN(Date.parse(text))
      ? new Date(readIsoTime(text, 'UTC')?.instant ?? 0).toISOString()
      : text;
  return { ...item, createdAt: readable(item.createdAt), updatedAt: readable(item.updatedAt) };
}

/**
 * Turns `seriesId` from a reference into a label, gives changed occurrences their `seriesSlot`,
 * and drops the marks that version 1 left on days where their item no longer falls.
 */
export function* version2Items<Item extends Version1Item, Mark extends Version1Mark>(
  items: readonly Item[],
  marks: readonly Mark[],
): Steps<{ plannerItems: Item[]; occurrenceMarks: Mark[] }> {
  const byId = new Map(items.map((item) => [item.id, item]));
  const referenced = new Set(items.map(({ seriesId }) => seriesId));
  function labelOf({ id, seriesId, start, recurrence, createdAt, updatedAt }: Item): string {
    // An imported date that was since given a repeat, or no date, had left its event.
    const mayHaveLeft = !start || (recurrence && updatedAt !== createdAt && !referenced.has(id));
    return mayHaveLeft ? id : (seriesId ?? id).replace(IMPORTED_ID, '$1-0');
  }
  yield;
  const shared = new Set(items.filter((item) => labelOf(item) !== item.id).map(labelOf));
  const slots = guessSlots(items, byId);
  function withLabel(item: Item): Item {
    const [seriesId, seriesSlot] = [labelOf(item), slots.get(item.id)];
    if (!item.seriesId && !(item.start && shared.has(seriesId))) return item;
    return { ...item, seriesId, ...(seriesSlot && { seriesSlot }) };
  }
  function isKept({ ownerId, slot }: Mark): boolean {
    const owner = byId.get(ownerId);
    if (!owner || !isDay(slot)) return true;
    return isOnRule(owner, slot) && !owner.exceptDays?.includes(slot);
  }
  const [plannerItems, occurrenceMarks]: [Item[], Mark[]] = [[], []];
  yield* eachInSteps(items, (item) => plannerItems.push(withLabel(withReadableCreation(item))));
  yield* eachInSteps(marks, (mark) => isKept(mark) && occurrenceMarks.push(mark));
  return { plannerItems, occurrenceMarks };
}
