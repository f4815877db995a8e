import { MORNING_ALERT } from '@/rules/agenda/entry';
import { groupBy } from '@/rules/groupBy';
import type { PlannerItem } from '@/rules/planner/schema';
import { type ChangeContext, checkAhead, type Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { type Steps, within } from '@/rules/steps';
import { DELETED_HERE, DeletedImports } from '@/rules/transfer/deletedImports';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { countOf } from '@/rules/words';
import { CalendarClocks } from './clocks';
import { Changes, type Entry } from './entry';
import { contentKey, familiesOf, type Family } from './families';
import { itemsOf, type Reading } from './items';
import { KnownRecords, ownerOf } from './known';
import { type Component, parseCalendars, textOf } from './parse';
import { describeEntry } from './wording';

const MAX_CALENDAR_ITEMS = 100_000;

const TOO_MANY = 'This calendar has more than 100,000 events. Export it in smaller parts.';
const REPEATED = 'The file has it more than once, and only the newest comes in.';
const MOVED_TO_MORNING = `Alerts keep their day, and ring at ${MORNING_ALERT}.`;
/** The share of the progress that goes to reading the text. */
const PARSING = 0.5;
const NOT_PLANNED: Partial<Record<string, string>> = {
  vjournal: 'It is a journal entry, not an event or a to-do.',
  vfreebusy: 'It lists busy times, not an event or a to-do.',
};

interface Job {
  plan: ImportPlan & { rows: { plannerItems: PlannerItem[] } };
  known: KnownRecords;
  context: ChangeContext;
  /** Nearly every birthday is one of these, so they share a remark and bury no other. */
  movedToMorning: number;
}

function leaveOut({ plan }: Job, entry: Entry, reason: string): void {
  plan.leftOut.push({ about: describeEntry(entry), reason });
}

function uidOf({ component }: Entry): string {
  return textOf(component, 'uid');
}

function* refuseTooMany(texts: string[]): Steps<void> {
  let count = 0;
  for (const text of texts) {
    const beginnings = /^BEGIN:V(EVENT|TODO)/gim;
    while (beginnings.test(text)) {
      if (++count > MAX_CALENDAR_ITEMS) throw new Refusal(TOO_MANY);
      if (count % 100 === 0) yield;
    }
  }
}

function* parseAll(texts: string[], { plan }: Job): Steps<Component[]> {
  const size = texts.reduce((sum, text) => sum + text.length, 0);
  const files: Component[][] = [];
  let done = 0;
  for (const text of texts) {
    const calendars = yield* within(done / size, (done + text.length) / size, parseCalendars(text));
    const about = texts.length > 1 ? `File ${files.length + 1}` : 'The file';
    if (calendars.length === 0) plan.leftOut.push({ about, reason: 'It is not a calendar.' });
    if (calendars.at(-1)?.whole === false)
      plan.leftOut.push({ about, reason: 'It stops before its end, so events may be missing.' });
    files.push(calendars);
    done += text.length;
  }
  if (files.every((calendars) => calendars.length === 0))
    throw new Refusal('This is not a calendar file. Choose one that ends in .ics.');
  return files.flat();
}

/** The events and to-dos that belong together: those of one UID, or of one record of ours. */
function* groupEntries(calendars: Component[], job: Job): Steps<Map<string, Entry[]>> {
  const groups = new Map<string, Entry[]>();
  const copies = new Map<string, number>();
  function keyOf(entry: Entry): string {
    const uid = uidOf(entry);
    const owner = ownerOf(uid);
    if (uid) return owner ? `${owner.kind}\n${owner.id}` : uid;
    const content = contentKey(entry);
    copies.set(content, (copies.get(content) ?? 0) + 1);
    return `${content}\n${copies.get(content)}`;
  }
  for (const calendar of calendars) {
    const clocks = new CalendarClocks(calendar, job.context.now.zone);
    for (const component of calendar.children) {
      const entry = { component, calendar, clocks };
      const reason = NOT_PLANNED[component.name];
      if (component.name === 'vevent' || component.name === 'vtodo') {
        const key = keyOf(entry);
        if (!component.whole) leaveOut(job, entry, 'The file stops in the middle of it.');
        else if (groups.has(key)) groups.get(key)!.push(entry);
        else groups.set(key, [entry]);
      } else if (reason) leaveOut(job, entry, reason);
      yield;
    }
  }
  return groups;
}

function* planFamily(family: Family, job: Job): Steps<void> {
  const { plan, known, context } = job;
  const reading: Reading = { ...context, changes: new Changes(), leftOut: plan.leftOut };
  try {
    const items = yield* itemsOf(family, reading);
    for (const item of items) {
      if (!checkAhead('plannerItems', item)) throw new Refusal('Its dates are out of range.');
      yield;
    }
    const match = known.claim(items);
    if (match === 'deleted') throw new Refusal(DELETED_HERE);
    if (match === 'edited')
      throw new Refusal('It came in before, and you have changed it here. Your version is kept.');
    if (match === 'outdated') throw new Refusal('A newer version of it came in before.');
    if (match === 'updated') reading.changes.add('It replaces the version that came in before.');
    if (match === 'same') {
      plan.alreadyHere++;
      return;
    }
    for (const item of items) plan.rows.plannerItems.push(item);
    if (reading.changes.movedToMorning) job.movedToMorning++;
    if (reading.changes.sentences.size > 0) {
      const reason = [...reading.changes.sentences].join(' ');
      plan.adjusted.push({ about: describeEntry(family.head), reason });
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    leaveOut(job, family.head, error.message);
  }
}

function* planGroup(key: string, group: Entry[], job: Job): Steps<void> {
  yield;
  if (job.known.wasExported(uidOf(group[0]!))) {
    job.plan.alreadyHere++;
    return;
  }
  for (const [uid, entries] of groupBy(group, uidOf)) {
    const { families, outdated } = yield* familiesOf(uid || key, entries);
    for (const entry of outdated) yield leaveOut(job, entry, REPEATED);
    for (const family of families) {
      yield* planFamily(family, job);
      if (job.plan.rows.plannerItems.length > MAX_CALENDAR_ITEMS) throw new Refusal(TOO_MANY);
    }
  }
}

/** What importing these `.ics` files together would do. */
export function* planCalendarImport(
  texts: string[],
  records: Records,
  context: ChangeContext,
  interview: Interview,
): Steps<ImportPlan> {
  const plan: Job['plan'] = {
    rows: { plannerItems: [] },
    alreadyHere: 0,
    adjusted: [],
    leftOut: [],
  };
  const known = new KnownRecords(new DeletedImports(records, interview));
  const job: Job = { plan, known, context, movedToMorning: 0 };
  yield* refuseTooMany(texts);
  const calendars = yield* within(0, PARSING, parseAll(texts, job));
  const groups = yield* groupEntries(calendars, job);
  yield* job.known.learn(records);
  let done = 0;
  for (const [key, group] of groups) {
    yield PARSING + ((1 - PARSING) * done++) / groups.size;
    yield* planGroup(key, group, job);
  }
  if (job.movedToMorning > 0) {
    const about = countOf(job.movedToMorning, 'all-day item');
    plan.adjusted.push({ about, reason: MOVED_TO_MORNING });
  }
  return plan;
}
