import { countBefore } from '@/rules/recurrence/expand';
import type { Recurrence } from '@/rules/recurrence/schema';
import { type Day, FIRST_DAY, LAST_DAY, later } from '@/rules/time/days';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { type ItemDraft, toItemDraft, withStart } from './draft';
import { fallsOn, isDated, itemSlots } from './occurrences';
import { patternChangeOf, type PatternEdit } from './pattern';
import type { PlannerItem } from './schema';
import { isSeries, type Series } from './series';

/** Which occurrences of a repeating item a change applies to. */
export type Scope = 'one' | 'following' | 'all';

/** The occurrence to edit: the one asked for if it still exists, else the next, else the last. */
export function slotToEdit(item: PlannerItem, asked: Day | undefined, today: Day): Day {
  if (!isDated(item)) return today;
  if (asked && fallsOn(item, asked)) return asked;
  return (
    itemSlots(item, today, LAST_DAY, 1)[0] ??
    itemSlots(item, FIRST_DAY, today).at(-1) ??
    dayOf(item.start)
  );
}

/** As `withStart`, but the last occurrence of a repeat can be put off beyond the repeat's end. */
export function withOccurrenceAt(draft: ItemDraft, start: LocalTime): ItemDraft {
  const moved = withStart(draft, start);
  const rule = moved.recurrence;
  if (!rule?.until) return moved;
  return { ...moved, recurrence: { ...rule, until: later(rule.until, dayOf(start)) } };
}

export function patternEditOf(
  series: Series,
  slot: Day,
  next: Recurrence,
  start: LocalTime,
): PatternEdit {
  return { rule: series.recurrence, start: dayOf(series.start), slot, next, day: dayOf(start) };
}

export function deleteScopes(item: PlannerItem): Scope[] {
  return isSeries(item) ? ['one', 'following', 'all'] : ['all'];
}

/** The scopes in which an edit does what its form shows. */
export function editScopes(item: PlannerItem, slot: Day, draft: ItemDraft): Scope[] {
  if (!isSeries(item)) return ['all'];
  if (!draft.dated) return deleteScopes(item);
  const next = draft.recurrence;
  const untouched = withOccurrenceAt(toItemDraft(item, slot), draft.start).recurrence;
  if (!next || next.until !== untouched?.until || next.count !== untouched.count)
    return ['following', 'all'];
  const change = patternChangeOf(patternEditOf(item, slot, next, draft.start));
  if (change === 'replaced') return ['following', 'all'];
  if (change === 'astray') return ['one'];
  const isFirst = countBefore(item.recurrence, dayOf(item.start), slot) === 0;
  return change === 'along' && !isFirst ? ['one', 'following'] : deleteScopes(item);
}
