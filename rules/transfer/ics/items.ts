import { newItem } from '@/rules/planner/newItem';
import type { PlannerItem } from '@/rules/planner/schema';
import type { ChangeContext } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import type { Steps } from '@/rules/steps';
import { compareText, FIRST_DAY } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  LAST_TIME,
  type LocalTime,
  minutesBetween,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Remark } from '@/rules/transfer/importPlan';
import { alertsOf } from './alarms';
import { timeIn } from './clocks';
import {
  type Changes,
  type Entry,
  isCancelled,
  isDone,
  isOverride,
  isTask,
  type Timing,
  timingOf,
} from './entry';
import { OccurrenceSet } from './exceptions';
import { type Family, idOf, revisionOf, sequenceOf } from './families';
import { propertiesOf } from './parse';
import { placeRun } from './placing';
import { scheduleOf } from './repeats';
import { everHappens, once, type Run, runBetween } from './runs';
import { describeEntry, wordsOf } from './wording';

/** What is noted for the preview while a family is read. */
export interface Reading extends ChangeContext {
  changes: Changes;
  leftOut: Remark[];
}

type Fields = Parameters<typeof newItem>[0];

/** The occurrences from `from` on follow `entry`, and lie `shift` minutes from the rule's times. */
interface Stretch {
  from: LocalTime;
  shift: number;
  entry: Entry;
  timing: Timing;
}

function detailsOf(
  entry: Entry,
  head: Entry,
  timing: Timing | null,
  changes: Changes,
): Omit<Fields, 'start'> {
  const { component, clocks } = entry;
  const done = isDone(entry);
  const completed = done && clocks.stamp(component, 'completed');
  return {
    type: isTask(entry) ? 'task' : 'event',
    ...wordsOf(entry, head, changes),
    alerts: alertsOf(entry, timing, changes),
    done,
    ...(completed && { doneAt: timeIn(clocks.phone, completed) }),
  };
}

function singleItem(entry: Entry, head: Entry, timing: Timing | null, reading: Reading): Fields {
  const details = detailsOf(entry, head, timing, reading.changes);
  if (!timing) return { ...details, start: null };
  return { ...details, ...placeRun(once(timing.start.time), timing, reading.now.zone) };
}

function reachesOnward({ component }: Entry): boolean {
  const [id] = propertiesOf(component, 'recurrence-id');
  return id?.params.range?.toUpperCase() === 'THISANDFUTURE';
}

/** The first stretch is the head's own; each "this and future" change begins another. */
function stretchesOf(
  { head, overrides }: Family,
  timing: Timing,
  occurrences: OccurrenceSet,
  changes: Changes,
): Stretch[] {
  const onward = overrides.filter(reachesOnward).flatMap((entry) => {
    const id = entry.clocks.stamp(entry.component, 'recurrence-id');
    if (!id) return [];
    const { start, length } = timingOf(entry, changes)!;
    const from = occurrences.identify(id);
    const shift = minutesBetween(from, occurrences.timeOf(start));
    return { from, shift, entry, timing: { start: timing.start, length } };
  });
  onward.sort((a, b) => compareText(a.from, b.from));
  return [{ from: atClock(FIRST_DAY, START_OF_DAY), shift: 0, entry: head, timing }, ...onward];
}

function changesDay({ start, recurrence }: Run, { shift }: Stretch): boolean {
  return recurrence !== null && dayOf(addMinutes(start, shift)) !== dayOf(start);
}

/** Takes the changed occurrences out of the set, and gives those that still happen. */
function* detach(family: Family, occurrences: OccurrenceSet, reading: Reading): Steps<Fields[]> {
  const items: Fields[] = [];
  for (const entry of family.overrides) {
    const id = entry.clocks.stamp(entry.component, 'recurrence-id');
    const time = id && occurrences.identify(id);
    const isLeftOver =
      time && !occurrences.includes(time) && sequenceOf(entry) < sequenceOf(family.head);
    if (time) occurrences.remove(time);
    try {
      if (isLeftOver) throw new Refusal('This date has since been taken out of its repeat.');
      if (isCancelled(entry))
        throw new Refusal(`It is cancelled ${reachesOnward(entry) ? 'from' : 'on'} this date.`);
      const item = singleItem(entry, family.head, timingOf(entry, reading.changes), reading);
      items.push(time ? { ...item, seriesSlot: dayOf(time) } : item);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reading.leftOut.push({ about: describeEntry(entry), reason: error.message });
    }
    yield;
  }
  return items;
}

function* seriesItems(family: Family, timing: Timing, reading: Reading): Steps<Fields[]> {
  const { now, changes } = reading;
  const repeat = { entry: family.head, start: timing.start, today: now.today, changes };
  const { runs: ruled, zone } = yield* scheduleOf(repeat, true);
  let occurrences = new OccurrenceSet(repeat, ruled);
  const stretches = stretchesOf(family, timing, occurrences, changes);
  if (ruled.some((run) => stretches.some((stretch) => changesDay(run, stretch))))
    occurrences = new OccurrenceSet(repeat, (yield* scheduleOf(repeat, false)).runs);
  yield* occurrences.applyListedDates();
  const detached = yield* detach(family, occurrences, reading);

  const runs = occurrences.runs();
  const items: Fields[] = [];
  for (const [i, { from, shift, entry, timing: own }] of stretches.entries()) {
    if (isCancelled(entry)) continue;
    const next = stretches[i + 1];
    const to = next ? addMinutes(next.from, -1) : LAST_TIME;
    const details = detailsOf(entry, family.head, own, changes);
    for (const run of runs.flatMap((each) => runBetween(each, from, to)).filter(everHappens)) {
      const length = occurrences.lengths.get(run.start) ?? own.length;
      const moved = { ...run, start: addMinutes(run.start, shift) };
      items.push({ ...details, ...placeRun(moved, { ...own, length }, now.zone, zone) });
      yield;
    }
  }
  return items.concat(detached);
}

function* fieldsOf(family: Family, reading: Reading): Steps<Fields[]> {
  const { head, overrides } = family;
  const { properties } = head.component;
  if (isCancelled(head)) throw new Refusal('It is cancelled.');
  const timing = timingOf(head, reading.changes);
  const repeats = properties.has('rrule') || properties.has('rdate') || overrides.length > 0;
  if (repeats && timing && !isOverride(head)) return yield* seriesItems(family, timing, reading);
  if (repeats && !timing) reading.changes.add('It has no date, so it does not repeat.');
  return [singleItem(head, head, timing, reading)];
}

/** The planner items of a family. Refuses one that gives none. */
export function* itemsOf(family: Family, reading: Reading): Steps<PlannerItem[]> {
  const all = yield* fieldsOf(family, reading);
  if (all.length === 0) throw new Refusal('Every one of its dates is deleted or cancelled.');
  const fileRevision = revisionOf(family);
  const label = all.length > 1 && { seriesId: idOf(family, 0) };
  return all.map((fields, i) =>
    newItem({ ...fields, ...label, fileRevision, id: idOf(family, i) }, reading),
  );
}
