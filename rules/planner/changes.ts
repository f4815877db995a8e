import { markOf } from '@/rules/agenda/marks';
import type { DayOccurrence } from '@/rules/agenda/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { isSameRule } from '@/rules/recurrence/compare';
import { NEVER_FALLS } from '@/rules/recurrence/draft';
import { Refusal } from '@/rules/refusal';
import { isSameData } from '@/rules/sameData';
import type { Day } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  minutesBetween,
} from '@/rules/time/localTime';
import { type ItemDraft, itemFieldsOf, toItemDraft } from './draft';
import { newItem } from './newItem';
import { settleNextTask } from './nextTask';
import { type DatedItem, fallsOn, itemMark, markFields } from './occurrences';
import { reschedule } from './reschedule';
import type { PlannerItem } from './schema';
import {
  chainOf,
  leadsRepeat,
  movedDraft,
  type Opened,
  openOccurrence,
  repeatDayOf,
  type Scope,
} from './scope';
import {
  hasDays,
  isPart,
  partOf,
  partsOf,
  saveSeries,
  type Series,
  seriesOf,
  singleOf,
  slotOf,
  splitAt,
  withoutDays,
} from './series';
import { hasTickedStep, withOpenSteps, withTicksOf } from './steps';

/** The occurrence that the user chose, and how far the change reaches from it. */
export interface ItemTarget extends Pick<DayOccurrence, 'id' | 'slot'> {
  scope: Scope;
}

/** A change in the making. For "This and following", the series is already split. */
interface Change extends Opened, ChangeContext {
  scope: Scope;
  series: Series;
  reaches(row: DatedItem): boolean;
}

/** What an occurrence can have of its own, each apart from the others. */
type Traits = Omit<ItemDraft, 'start' | 'end' | 'allDay' | 'zone'> & {
  time: Pick<ItemDraft, 'allDay' | 'zone'> & { clock: Clock };
  length: number | null;
};

function traitsOf({ start, end, allDay, zone, ...details }: ItemDraft): Traits {
  const length = end === null ? null : minutesBetween(start, end);
  return {
    ...withOpenSteps(details),
    recurrence: null,
    time: { allDay, zone, clock: clockOf(start) },
    length,
  };
}

function rowTraits(row: DatedItem): Traits {
  return traitsOf(toItemDraft(row, dayOf(row.start)));
}

function withTraits(
  row: DatedItem,
  day: Day,
  { time: { clock, ...time }, length, ...details }: Traits,
): DatedItem {
  const start = atClock(day, clock);
  const end = length === null ? null : addMinutes(start, length);
  const steps = withTicksOf(row.steps, details.steps);
  const fields = itemFieldsOf({
    ...details,
    ...time,
    start,
    end,
    steps,
    recurrence: row.recurrence,
  });
  return { ...row, ...fields, start: fields.start! };
}

/** Gives the rows in scope what the form changed, unless a single occurrence has its own. */
function withDetails(change: Change, draft: ItemDraft, chain: Set<string>): Series {
  const { series, item, reaches } = change;
  const [shown, wanted] = [traitsOf(change.draft), traitsOf(draft)];
  const names = Object.keys(wanted) as (keyof Traits)[];
  const changed = names.filter((name) => !isSameData(shown[name], wanted[name]));
  const parts = partsOf(series.rows);
  // Where an import gave only dates, an unchanged one shows what is usual.
  const plain = series.rows.find((row) => !row.seriesSlot);
  const rows = series.rows.map((row) => {
    if (!reaches(row)) return row;
    const part = partOf(parts, row);
    const [own, usual] = [rowTraits(row), rowTraits(part ?? ((row.seriesSlot && plain) || row))];
    // An imported repeat may have several times a day, which must not become one.
    const sharesTime = (part && chain.has(part.id)) || isSameData(own.time, shown.time);
    const taken = changed
      .filter((name) => row.id === item.id || isSameData(own[name], usual[name]))
      .filter((name) => name !== 'time' || sharesTime);
    const day = dayOf(
      row === item && !isPart(row) && !leadsRepeat(change) ? draft.start : row.start,
    );
    const ticked =
      row === item && !isSameData(row.steps ?? [], draft.steps)
        ? { ...row, steps: draft.steps }
        : row;
    if (taken.length === 0 && day === dayOf(row.start) && ticked === row) return row;
    const next = taken.reduce((traits, name) => ({ ...traits, [name]: wanted[name] }), own);
    const { length } = next.time.allDay === draft.allDay ? next : own;
    return withTraits(ticked, day, { ...next, length });
  });
  return { ...series, rows };
}

function editSeries(change: Change, draft: ItemDraft): Series {
  const { part, place, reaches, newId } = change;
  const chain = new Set(part && chainOf(change.series.rows, part).map(({ id }) => id));
  const series = withDetails(change, draft, chain);
  const rule = draft.recurrence;
  const shown = movedDraft(change, change.draft, draft.start).recurrence;
  if (!part || !rule || !shown) return series;
  const day = repeatDayOf(change, draft);
  const next = reschedule(series, { chain, part, place, day, shown, rule, reaches, newId });
  if (!next.rows.some(hasDays)) throw new Refusal(NEVER_FALLS);
  return next;
}

function withoutScope({ series, item, slot, scope, reaches }: Change): Series {
  const { rows, marks } = series;
  if (scope !== 'one' || !isPart(item)) return { rows: rows.filter((row) => !reaches(row)), marks };
  return {
    rows: rows.map((row) => (row === item ? withoutDays(item, [slot]) : row)),
    marks: marks.filter((mark) => mark.ownerId !== item.id || mark.slot !== slot),
  };
}

/** A part with no days of its own is kept for its rule and its count, until nothing else is left. */
function unlessEmpty(series: Series): Series {
  return series.rows.some(hasDays) ? series : { rows: [], marks: [] };
}

function changeItem(
  records: Records,
  item: PlannerItem,
  { slot: asked, scope }: ItemTarget,
  context: ChangeContext,
  revise: (change: Change) => Series<PlannerItem> | undefined,
): Records {
  if (isPart(item) && !fallsOn(item, asked))
    throw new Refusal('This repeat has changed. Open it again.');
  const slot = item.start && !item.recurrence ? dayOf(item.start) : asked;
  const [old, opened] = [seriesOf(records, item), openOccurrence(records, item, slot)];
  const series = scope === 'following' ? splitAt(old, opened.place, context.newId) : old;
  const inScope = (row: DatedItem): boolean =>
    scope === 'one' ? row === item : scope === 'all' || slotOf(row) >= opened.place;
  const ids = new Set(series.rows.filter(inScope).map(({ id }) => id));
  const next = revise({ ...opened, ...context, scope, series, reaches: ({ id }) => ids.has(id) });
  return next ? saveSeries(records, old, next, context.now) : records;
}

/** Steps that are ticked as a repeat begins belong to its first occurrence alone. */
function withTicksOnFirst(item: PlannerItem, newId: () => string): PlannerItem[] {
  if (!isPart(item) || !hasTickedStep(item)) return [item];
  const { done, skipped, doneAt } = item;
  const first = { ...singleOf(item, slotOf(item), newId()), done, skipped, doneAt };
  return [{ ...withoutDays(withOpenSteps(item), [slotOf(item)]), ...markFields() }, first];
}

export function addItem(records: Records, draft: ItemDraft, context: ChangeContext): Records {
  const rows = withTicksOnFirst(newItem(itemFieldsOf(draft), context), context.newId);
  return { ...records, plannerItems: records.plannerItems.add(rows) };
}

function applyDraft(
  records: Records,
  target: ItemTarget,
  draft: ItemDraft,
  context: ChangeContext,
): Records {
  const item = records.plannerItems.get(target.id);
  if (!item) return addItem(records, draft, context);
  const fields = itemFieldsOf(draft);
  return changeItem(records, item, target, context, (change) => {
    const { part, slot, place, scope, newId, now } = change;
    const shown = itemFieldsOf(change.draft);
    const hasSameRule = isSameRule(shown.recurrence, fields.recurrence, place);
    if (hasSameRule && isSameData(shown, { ...fields, recurrence: shown.recurrence })) return;
    const staysInSeries = part
      ? fields.recurrence
      : draft.dated && !fields.recurrence && change.rows.length > 1;
    if (staysInSeries && scope !== 'one') {
      const series = editSeries(change, draft);
      if (!series.rows.some(hasDays)) throw new Refusal(NEVER_FALLS);
      return series;
    }
    const own = isPart(item) ? singleOf(item, slot, newId(), markOf(records, item.id, slot)) : item;
    const rest = withoutScope(change);
    if (staysInSeries) {
      const single = { ...own, ...fields, recurrence: null, seriesSlot: place };
      return { ...rest, rows: [...rest.rows, single] };
    }
    const { rows, marks } = unlessEmpty(rest);
    const label = rows.length > 0 ? { id: newId(), seriesId: undefined } : { id: item.id };
    const alone = { ...own, ...fields, ...label, seriesSlot: undefined };
    const mark = itemMark(records, own, slot);
    if (!isPart(alone) || !mark || hasTickedStep(alone))
      return { rows: [...rows, ...withTicksOnFirst(alone, newId)], marks };
    const first = { ...mark, ownerId: alone.id, slot: slotOf(alone), at: mark.at ?? now.local };
    return { rows: [...rows, { ...alone, ...markFields() }], marks: [...marks, first] };
  });
}

export function editItem(
  records: Records,
  target: ItemTarget,
  draft: ItemDraft,
  context: ChangeContext,
): Records {
  const item = records.plannerItems.get(target.id);
  if (item && isPart(item) && target.scope !== 'one' && hasTickedStep(draft)) {
    // The ticks need a row of their own, from which the rest of the change then reaches the others.
    const single = singleOf(
      item,
      target.slot,
      context.newId(),
      markOf(records, item.id, target.slot),
    );
    const apart = changeItem(records, item, { ...target, scope: 'one' }, context, (change) => {
      const { rows, marks } = withoutScope(change);
      return { rows: [...rows, single], marks };
    });
    return editItem(apart, { ...target, id: single.id }, draft, context);
  }
  const edited = applyDraft(records, target, draft, context);
  // A task that is already done may just have been told to repeat from then.
  const written = draft.repeatAfter ? edited.plannerItems.rowsNotIn(records.plannerItems) : [];
  return written.reduce((next, { id }) => settleNextTask(next, id, context), edited);
}

export function deleteItem(records: Records, target: ItemTarget, context: ChangeContext): Records {
  const item = records.plannerItems.get(target.id);
  if (!item) return records;
  if (!item.start) return deleteRecords(records, 'plannerItems', [item.id]);
  return changeItem(records, item, target, context, (change) => unlessEmpty(withoutScope(change)));
}

/** Gives a task with no date a day, and no time. */
export function planTask(records: Records, id: string, day: Day, context: ChangeContext): Records {
  const task = records.plannerItems.get(id);
  if (!task || task.start) return records;
  const draft = { ...toItemDraft(task, day), dated: true };
  return editItem(records, { id, slot: day, scope: 'all' }, draft, context);
}
