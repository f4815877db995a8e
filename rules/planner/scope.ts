import type { Records } from '@/rules/records/records';
import { isSamePattern, isSameRule } from '@/rules/recurrence/compare';
import { isSameData } from '@/rules/sameData';
import { type Day, daysBetween, FIRST_DAY, LAST_DAY } from '@/rules/time/days';
import { clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';
import { type ItemDraft, itemFieldsOf, toItemDraft, withStart } from './draft';
import { type DatedItem, fallsOn, isDated, itemSlots } from './occurrences';
import { isOnPattern, movedEnd, patternFrom } from './pattern';
import type { PlannerItem } from './schema';
import {
  hasDays,
  isOnRule,
  lastSlotOf,
  type Part,
  partOf,
  partsOf,
  patternOf,
  rowsOf,
  seriesOf,
  slotOf,
  tickedDays,
  timesOf,
} from './series';
import { withOpenSteps } from './steps';

/** Which occurrences of a repeating item a change applies to. */
export type Scope = 'one' | 'following' | 'all';

/** One occurrence, as the user finds it. */
export interface Opened {
  item: PlannerItem;
  slot: Day;
  /** The day of the series that it stands for. */
  place: Day;
  rows: DatedItem[];
  part?: Part;
  /** Its own details, its part's pattern and the whole series' end. */
  draft: ItemDraft;
}

/**
 * The parts that come before and after `part`, with it. That is all of them, unless an imported
 * repeat needs several side by side, as "the 1st and the 15th" does.
 */
export function chainOf(rows: DatedItem[], part: Part): Part[] {
  const parts = partsOf(rows);
  if (parts.slice(1).every((each, i) => slotOf(each) > lastSlotOf(parts[i]!))) return parts;
  const alike = parts.filter(
    ({ start, recurrence }) =>
      clockOf(start) === clockOf(part.start) &&
      isSamePattern(recurrence, part.recurrence, dayOf(start)),
  );
  return alike.filter((each) => isOnPattern(patternOf(part), slotOf(each)));
}

export function openOccurrence(records: Records, item: PlannerItem, slot: Day): Opened {
  const rows = rowsOf(records, item);
  const part = isDated(item) ? partOf(partsOf(rows), item) : undefined;
  const draft = toItemDraft(item, slot);
  if (part) {
    const chain = chainOf(rows, part);
    const { until, count } = chain.pop()!.recurrence;
    draft.recurrence = { ...patternOf(part).rule, until, count: count && count + timesOf(chain) };
  }
  return { item, slot, place: item.seriesSlot ?? slot, rows, part, draft };
}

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

/** A part whose occurrences were all changed or deleted opens another row of its series. */
export function openToEdit(
  records: Records,
  { id, slot }: { id: string; slot?: Day },
  today: Day,
): Opened | undefined {
  const asked = records.plannerItems.get(id);
  if (!asked) return undefined;
  const isEmpty = isDated(asked) && !hasDays(asked);
  const item = (isEmpty && rowsOf(records, asked).find(hasDays)) || asked;
  return openOccurrence(records, item, slotToEdit(item, slot, today));
}

/** As `withStart`, and the repeat's last date moves as far. */
export function withOccurrenceAt(draft: ItemDraft, start: LocalTime): ItemDraft {
  const moved = withStart(draft, start);
  const rule = moved.recurrence;
  const days = daysBetween(dayOf(draft.start), dayOf(start));
  return { ...moved, recurrence: rule && { ...rule, until: movedEnd(rule, days) } };
}

/** Only an occurrence that is on its own day of the repeat can take the others to another day. */
export function leadsRepeat({ part, slot, place }: Opened): boolean {
  return part !== undefined && slot === place && isOnRule(part, place);
}

/** The day that a form's repeat is reckoned from. */
export function repeatDayOf(opened: Opened, draft: ItemDraft): Day {
  return opened.part && !leadsRepeat(opened) ? opened.place : dayOf(draft.start);
}

/** A form after its start is changed. */
export function movedDraft(opened: Opened, draft: ItemDraft, start: LocalTime): ItemDraft {
  const moved = withOccurrenceAt(draft, start);
  return opened.part && !leadsRepeat(opened) ? { ...moved, recurrence: draft.recurrence } : moved;
}

export function deleteScopes({ part, rows }: Opened): Scope[] {
  return part || rows.length > 1 ? ['one', 'following', 'all'] : ['all'];
}

/** Whether a form takes its occurrence out of the repeat, which deletes the others in scope. */
export function endsRepeat({ part, rows }: Opened, { dated, recurrence }: ItemDraft): boolean {
  return part ? !dated || !recurrence : !dated && rows.length > 1;
}

/** How many ticked occurrences a scope reaches, besides the opened one. */
export function otherTicks(records: Records, { item, place }: Opened, scope: Scope): number {
  const days = scope === 'one' ? [] : [...tickedDays(seriesOf(records, item))];
  return days.filter((day) => (scope === 'all' ? day !== place : day > place)).length;
}

/** The scopes in which an edit does what its form shows. */
export function editScopes(opened: Opened, draft: ItemDraft): Scope[] {
  const { rows, part, slot, place } = opened;
  const every = deleteScopes(opened);
  const [rule, day] = [draft.recurrence, repeatDayOf(opened, draft)];
  const isMoved = dayOf(draft.start) !== slot;
  if (every.length === 1 || !draft.dated) return every;
  // Ticking steps is no change to the repeat.
  const [was, is] = [opened.draft, draft].map(itemFieldsOf).map(withOpenSteps);
  if (isSameData(was, is)) return ['one'];
  if (!part) return rule || isMoved ? ['one'] : every;
  if (!rule) return ['following', 'all'];
  const before = chainOf(rows, part).filter((each) => slotOf(each) < place);
  const leavesEarlier =
    before.every((each) => lastSlotOf(each, place) < day) &&
    timesOf(before, place) < (rule.count ?? Infinity);
  if (!isSameRule(rule, movedDraft(opened, opened.draft, draft.start).recurrence, day))
    return leavesEarlier ? ['following', 'all'] : ['all'];
  if (!isMoved) return every;
  if (day === place || patternFrom(rule, day).day !== day) return ['one'];
  if (!leavesEarlier) return ['one', 'all'];
  // Putting the rest off to another of the repeat's own days is no reason to move the past.
  const isAlong = isOnPattern(patternOf(part), day);
  return isAlong && before.length > 0 ? ['one', 'following'] : every;
}
