import { addDocuments } from '@/rules/documents/changes';
import type { StoredDocument } from '@/rules/documents/schema';
import { categoryOf } from '@/rules/money/categories';
import type { Expense, Refund } from '@/rules/money/schema';
import { rowsOf } from '@/rules/planner/series';
import type { RowOf } from '@/rules/records/collections';
import { type Records, tableOf } from '@/rules/records/records';
import { isSameData } from '@/rules/sameData';
import type { Day } from '@/rules/time/days';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { documentsOf, linkBetween, targetsOf } from './links';
import type { Owner, OwnerKind, Target } from './schema';

/** The record that a form saves. A new one has no id yet. */
export type SavedOwner = Pick<Owner, 'kind'> & Partial<Owner>;

type Label = [title: string, day?: Day];

/** An expense's note can run to a paragraph. */
const TITLE_START = /^[^]{0,80}/u;

function spendingLabel({ note, categoryId, date }: Expense | Refund, records: Records): Label {
  return [note.trim() || categoryOf(records.categories, categoryId).name, date];
}

const LABELS: { [Kind in OwnerKind]: (row: RowOf<Kind>, records: Records) => Label } = {
  expenses: spendingLabel,
  refunds: spendingLabel,
  incomes: ({ note, date }) => [note.trim() || 'Income', date],
  plannerItems: ({ title }) => [title],
  bills: ({ name }) => [name],
  reminders: ({ title }) => [title],
  labSummaries: ({ title, date }) => [title, date],
};

/** "Groceries · 20 Jan". A record of something that happened gives its date; for others it is today. */
function fileNameFor(records: Records, { kind, id }: Owner, today: Day): string {
  const [title, day = today] = LABELS[kind](records[kind].get(id) as never, records);
  return joinDetails(TITLE_START.exec(title)![0].trim(), formatDay(day, 'short', today));
}

function setTargets(records: Records, owner: Owner, targets: Target[]): Records {
  const old = targetsOf(records, owner);
  if (isSameData(old, targets)) return records;
  const lab = owner.kind === 'labSummaries' ? records.labSummaries.get(owner.id) : undefined;
  const own = lab && targets.find(({ kind }) => kind === 'documents');
  return {
    ...records,
    ...(lab && {
      labSummaries: records.labSummaries.put([{ ...lab, documentId: own?.id ?? null }]),
    }),
    attachments: records.attachments
      .removeRows(old.map((target) => linkBetween(owner, target)))
      .put(targets.filter((each) => each !== own).map((target) => linkBetween(owner, target))),
  };
}

/** The rows that a form's record has once it is saved: those that it had, and any new ones. */
function savedRows(before: Records, after: Records, { kind, id }: SavedOwner): Owner[] {
  const [old, table] = [tableOf(before, kind), tableOf(after, kind)];
  const item = kind === 'plannerItems' && id ? before.plannerItems.get(id) : undefined;
  const added = table
    .rowsNotIn(old)
    .map(table.keyOf)
    .filter((key) => !old.get(key));
  const series = item ? rowsOf(before, item).map((row) => row.id) : [];
  return [...new Set(added.concat(id ?? [], series))]
    .filter((key) => table.get(key))
    .map((key) => ({ kind, id: key }));
}

/**
 * Gives the record that was saved between `before` and `after` exactly these attachments. New files
 * are named after it. Every row of a repeating item gets the same ones.
 */
export function attachToSaved(
  before: Records,
  after: Records,
  saved: SavedOwner,
  { targets, files }: { targets: Target[]; files: StoredDocument[] },
  today: Day,
): Records {
  const owners = savedRows(before, after, saved);
  const [first] = owners;
  const name = first ? fileNameFor(after, first, today) : formatDay(today, 'short');
  const taken = owners.flatMap((owner) => documentsOf(before, owner)).map((each) => each.name);
  const next = addDocuments(after, files, name, taken);
  // A target can be deleted while the form is open.
  const wanted = targets
    .concat(files.map(({ id }) => ({ kind: 'documents', id })))
    .filter(({ kind, id }) => next[kind].get(id));
  return owners.reduce((records, owner) => setTargets(records, owner, wanted), next);
}

/** Gives the rows that return to a series whatever is attached to it by now. */
export function attachToReturned(before: Records, after: Records): Records {
  const [returned] = after.plannerItems.rowsNotIn(before.plannerItems);
  const [stayed] = returned ? rowsOf(before, returned) : [];
  if (!stayed || !before.plannerItems.get(stayed.id)) return after;
  const owner = { kind: 'plannerItems', id: stayed.id } as const;
  const targets = targetsOf(before, owner);
  return savedRows(before, after, owner).reduce(
    (next, row) => setTargets(next, row, targets),
    after,
  );
}

/** Gives a document or a note that returns to the rows that its series have gained meanwhile. */
export function attachToWholeSeries(before: Records, after: Records): Records {
  return after.attachments.rowsNotIn(before.attachments).reduce((next, link) => {
    const item = link.ownerKind === 'plannerItems' && next.plannerItems.get(link.ownerId);
    if (!item) return next;
    const lacking = rowsOf(next, item)
      .map(({ id }) => ({ ...link, ownerId: id }))
      .filter((each) => !next.attachments.get(next.attachments.keyOf(each)));
    return { ...next, attachments: next.attachments.put(lacking) };
  }, after);
}
