import { forgetOwner, markOf, withoutSnoozes } from '@/rules/agenda/marks';
import type { Occurrence } from '@/rules/agenda/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import { NEVER_FALLS } from '@/rules/recurrence/draft';
import { Refusal } from '@/rules/refusal';
import type { Day } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { type ItemDraft, type ItemFields, itemFieldsOf, toItemDraft } from './draft';
import { newItem } from './newItem';
import { fallsOn, timesOnSlot } from './occurrences';
import { slotsAfter, startAfter } from './pattern';
import type { PlannerItem } from './schema';
import { patternEditOf, type Scope } from './scope';
import {
  detachedFrom,
  detachOccurrence,
  hasNoDays,
  isSeries,
  marksOf,
  replaceMarks,
  type Separated,
  type Series,
  splitSeries,
  tickOf,
} from './series';

/** The occurrence that the user chose, and how far the change reaches from it. */
export interface ItemTarget extends Pick<Occurrence, 'id' | 'slot'> {
  scope: Scope;
}

const SHARED_DETAILS = ['type', 'title', 'notes', 'alerts'] as const;

function withItems(records: Records, items: PlannerItem[]): Records {
  return { ...records, plannerItems: records.plannerItems.put(items) };
}

export function addItem(records: Records, draft: ItemDraft, context: ChangeContext): Records {
  const item = newItem(itemFieldsOf(draft), context);
  return { ...records, plannerItems: records.plannerItems.add([item]) };
}

/** Makes what is in scope one item, so that a change then applies to the whole of it. */
function isolate(
  records: Records,
  item: PlannerItem,
  { slot, scope }: ItemTarget,
  context: ChangeContext,
): Separated {
  if (!isSeries(item)) return { records, item };
  if (!fallsOn(item, slot)) throw new Refusal('This repeat has changed. Open it again.');
  if (scope === 'all') return { records, item };
  return (scope === 'one' ? detachOccurrence : splitSeries)(records, item, slot, context);
}

/** Detached occurrences take a new title or the like, unless they were given their own. */
function shareDetails(records: Records, old: Series, edited: Series): Records {
  const differs = (a: PlannerItem, name: (typeof SHARED_DETAILS)[number]): boolean =>
    String(a[name] ?? '') !== String(old[name] ?? '');
  const changed = SHARED_DETAILS.filter((name) => differs(edited, name));
  if (changed.length === 0) return records;
  const followers = detachedFrom(records, old.id).map((item) =>
    changed
      .filter((name) => !differs(item, name))
      .reduce(
        (next, name) => ({ ...next, [name]: edited[name], updatedAt: edited.updatedAt }),
        item,
      ),
  );
  return withItems(records, followers);
}

/** `edited` starts on the edited occurrence; the series is wound back to its beginning. */
function rewriteSeries(records: Records, old: Series, slot: Day, edited: Series): Records {
  const edit = patternEditOf(old, slot, edited.recurrence, edited.start);
  const exceptDays =
    old.exceptDays && slotsAfter(edit, old.exceptDays).filter((day) => day !== edit.day);
  const series = { ...edited, ...timesOnSlot(edited, startAfter(edit)), exceptDays };
  if (hasNoDays(series)) throw new Refusal(NEVER_FALLS);
  const saved = withItems(shareDetails(records, old, edited), [series]);
  if (edit.day === slot) return saved;
  const marks = marksOf(records, old.id);
  const slots = slotsAfter(
    edit,
    marks.map((mark) => mark.slot),
  );
  return replaceMarks(
    saved,
    marks,
    marks.map((mark, i) => ({ ...mark, slot: slots[i]! })),
  );
}

function rewrite(
  records: Records,
  old: PlannerItem,
  slot: Day,
  fields: ItemFields,
  now: Moment,
): Records {
  const seriesId = fields.start && !fields.recurrence ? old.seriesId : undefined;
  const edited = { ...old, ...fields, seriesId, updatedAt: timestampOf(now) };
  if (isSeries(old)) {
    if (isSeries(edited)) return rewriteSeries(records, old, slot, edited);
    const tick = tickOf(markOf(records, old.id, slot));
    return withItems(removeWhole(records, old), [{ ...edited, ...tick, exceptDays: undefined }]);
  }
  if (!isSeries(edited) || !old.done) return withItems(records, [edited]);
  const at = old.doneAt ?? now.local;
  const tick = { ownerId: old.id, slot: dayOf(edited.start), state: 'done' as const, at };
  return withItems(replaceMarks(records, [], [tick]), [{ ...edited, ...tickOf() }]);
}

/** A snooze belongs to the old time, and to an item that still alerts. */
function endsSnoozes(was: ItemFields, now: ItemFields): boolean {
  const moved = was.start !== now.start || was.allDay !== now.allDay || was.zone !== now.zone;
  return moved || now.alerts?.length === 0;
}

/** The form shows the whole series' "10 times"; left alone, it means those that remain. */
function repeatInScope(draft: ItemDraft, whole: PlannerItem, part: PlannerItem): ItemDraft {
  const rule = draft.recurrence;
  if (!rule || !whole.recurrence) return draft;
  if (!part.recurrence) return { ...draft, recurrence: null };
  if (rule.count !== whole.recurrence.count) return draft;
  return { ...draft, recurrence: { ...rule, count: part.recurrence.count } };
}

export function editItem(
  before: Records,
  target: ItemTarget,
  draft: ItemDraft,
  context: ChangeContext,
): Records {
  const whole = before.plannerItems.get(target.id);
  if (!whole) return addItem(before, draft, context);
  const { records, item } = isolate(before, whole, target, context);
  const fields = itemFieldsOf(repeatInScope(draft, whole, item));
  const after = rewrite(records, item, target.slot, fields, context.now);
  if (!endsSnoozes(itemFieldsOf(toItemDraft(item, target.slot)), fields)) return after;
  return withoutSnoozes(after, item.id);
}

function removeWhole(records: Records, { id, recurrence }: PlannerItem): Records {
  // Only a series has marks and detached occurrences, and finding them means reading every row.
  const ids = recurrence ? [id, ...detachedFrom(records, id).map((item) => item.id)] : [id];
  return {
    ...(recurrence ? forgetOwner(records, id) : records),
    plannerItems: records.plannerItems.remove(ids),
    snoozes: records.snoozes.removeWhere((snooze) => ids.includes(snooze.id)),
  };
}

export function deleteItem(before: Records, target: ItemTarget, context: ChangeContext): Records {
  const whole = before.plannerItems.get(target.id);
  if (!whole) return before;
  const { records, item } = isolate(before, whole, target, context);
  return removeWhole(records, item);
}

/** Gives a task with no date a day, and no time. */
export function planTask(records: Records, id: string, day: Day, context: ChangeContext): Records {
  const task = records.plannerItems.get(id);
  if (!task || task.start) return records;
  const draft = { ...toItemDraft(task, day), dated: true };
  return editItem(records, { id, slot: day, scope: 'all' }, draft, context);
}
