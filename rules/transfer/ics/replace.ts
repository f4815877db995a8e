import type { OccurrenceMark } from '@/rules/agenda/schema';
import { groupBy } from '@/rules/groupBy';
import { fallsOn, isDated, itemMark, markFields } from '@/rules/planner/occurrences';
import type { PlannerItem } from '@/rules/planner/schema';
import { isPart, seriesIdOf, singleOf } from '@/rules/planner/series';
import type { Records } from '@/rules/records/records';
import { deleteInSteps } from '@/rules/records/references';
import { inFewChunks, type Steps } from '@/rules/steps';
import { dayOf } from '@/rules/time/localTime';

/** The rows that the app holds of the same events, those that were split off here included. */
export function heldVersions(records: Records, items: readonly PlannerItem[] = []): PlannerItem[] {
  const labels = new Set(items.map(seriesIdOf));
  return labels.size > 0 ? records.plannerItems.filter((item) => labels.has(seriesIdOf(item))) : [];
}

/** Each ticked or skipped occurrence of these items, as an item of its own. */
function settledOccurrences(records: Records, items: PlannerItem[]): PlannerItem[] {
  const parts = new Map(items.filter(isPart).map((part) => [part.id, part]));
  const marks =
    parts.size > 0 ? records.occurrenceMarks.filter(({ ownerId }) => parts.has(ownerId)) : [];
  return [
    ...items.filter(({ doneAt }) => doneAt),
    ...marks.map((mark) =>
      singleOf(parts.get(mark.ownerId)!, dayOf(mark.slot), `${mark.ownerId}-${mark.slot}`, mark),
    ),
  ];
}

/** Puts `items` in place of other versions of their events. Ticks stay on their days. */
export function* replaceItems(
  records: Records,
  old: PlannerItem[],
  items: readonly PlannerItem[],
): Steps<Records> {
  yield;
  const next = new Map(items.map((item) => [item.id, item]));
  const marks: OccurrenceMark[] = [];
  const [bySeries, byTitle] = [groupBy(items, seriesIdOf), groupBy(items, ({ title }) => title)];
  yield;
  for (const settled of settledOccurrences(records, old).filter(isDated)) {
    yield;
    const slot = dayOf(settled.start);
    const { state, at = settled.start } = itemMark(records, settled, slot)!;
    // The later part of a repeat that was split comes as another event with the same title.
    const related = (bySeries.get(seriesIdOf(settled)) ?? []).concat(
      byTitle.get(settled.title) ?? [],
    );
    const heir = related.filter(isDated).find((item) => fallsOn(item, slot));
    if (heir?.recurrence) marks.push({ ownerId: heir.id, slot, state, at });
    else if (heir) next.set(heir.id, { ...heir, ...markFields({ state, at }) });
    else if (settled.seriesSlot && related.length > 0) {
      const id = `${seriesIdOf(settled)}-${settled.start}`;
      next.set(id, { ...settled, id });
    }
  }
  let { plannerItems } = records;
  yield* inFewChunks([...next.values()], (chunk) => (plannerItems = plannerItems.put(chunk)));
  yield;
  const staying = new Set(old.map(({ id }) => id).filter((id) => next.has(id)));
  const gone = old.filter(({ id }) => !staying.has(id));
  const rest = yield* deleteInSteps({ ...records, plannerItems }, 'plannerItems', gone);
  yield;
  const others = rest.occurrenceMarks.removeWhere(({ ownerId }) => staying.has(ownerId));
  return { ...rest, occurrenceMarks: others.put(marks) };
}
