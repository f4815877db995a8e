import { attachToReturned, attachToWholeSeries } from '@/rules/attachments/changes';
import { payAutomaticBills } from '@/rules/bills/payments';
import { groupBy } from '@/rules/groupBy';
import { archiveHabit, unarchiveHabit } from '@/rules/habits/changes';
import { logRegularIncome } from '@/rules/money/income';
import { type AnyRow, type CollectionName, collectionOf } from '@/rules/records/collections';
import { type ChangeContext, mapTables, type Records, tableOf } from '@/rules/records/records';
import { followGone, referencesOf } from '@/rules/records/references';
import { reverted, type RowChange } from '@/rules/records/undo';
import { Refusal } from '@/rules/refusal';
import { setReminderActive } from '@/rules/reminders/changes';
import { addDays } from '@/rules/time/days';
import { addMinutes, atClock } from '@/rules/time/localTime';
import { type Moment, momentAt } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { takenBetween } from './deletions';
import { fitIntoSeries } from './occurrences';
import type { Deletion } from './schema';

/** Makes up for the time that a record was away. */
type CatchUp = (records: Records, id: string, deleted: Moment, context: ChangeContext) => Records;

/** Whole days on which nothing could be ticked become a pause. Money fell due all the same. */
const CATCH_UPS: Partial<Record<CollectionName, CatchUp>> = {
  habits(records, id, deleted, { now }) {
    const from = addDays(deleted.today, 1);
    if (records.habits.get(id)!.archived || from >= now.today) return records;
    return unarchiveHabit(archiveHabit(records, id, deleted.today), id, now.today);
  },
  reminders(records, id, deleted, { now: { today, dayEnd, zone } }) {
    const { active, recurrence } = records.reminders.get(id)!;
    // A pause would lengthen a course, and ring for tablets that were finished weeks ago.
    if (!active || !recurrence || recurrence.count || addDays(deleted.today, 1) >= today)
      return records;
    const lastNight = momentAt(
      toInstant(addMinutes(atClock(today, dayEnd), -1), zone),
      zone,
      dayEnd,
    );
    // These times are past on purpose, which the log of the clock would take for a wrong clock.
    const paused = setReminderActive({ ...records, device: {} }, id, false, deleted);
    return { ...setReminderActive(paused, id, true, lastNight), device: records.device };
  },
  bills: (records, _id, _deleted, context) => payAutomaticBills(records, context),
  regularIncomes: (records, _id, _deleted, context) => logRegularIncome(records, context),
};

function holds({ changes }: Deletion, collection: string, id: string): boolean {
  return changes.some(({ name, key, became }) => name === collection && key === id && !became);
}

function holderOf({ deletions }: Records, collection: string, id: string): Deletion | undefined {
  return deletions.all().find((deletion) => holds(deletion, collection, id));
}

/** Whatever has been written since stays as it is. */
function withRows(records: Records, changes: RowChange[]): Records {
  const byName = groupBy(changes, ({ name }) => name);
  return mapTables(records, (name, table) => {
    const reverts = (byName.get(name) ?? []).map((change) => ({
      key: change.key,
      row: reverted(change, table.get(change.key)),
    }));
    return table
      .remove(reverts.flatMap(({ key, row }) => (row === undefined ? key : [])))
      .put(reverts.flatMap(({ row }) => (row ? [row] : [])));
  });
}

/** Reaches the rows that have been deleted since as well, but none that were given another link. */
function withLink(records: Records, link: Deletion['links'][number]): Records {
  const [name, { field, id }, keys] = [link.name as CollectionName, link, new Set(link.keys)];
  const { onDelete } = collectionOf(name).references.find((each) => each.field === field)!;
  const isUnlinked = (row?: AnyRow): boolean =>
    !!row && onDelete !== 'cascade' && row[field] === onDelete.set;
  const isHeld = (change: Deletion['changes'][number]): boolean =>
    change.name === name && keys.has(change.key) && isUnlinked(change.was);
  const table = tableOf(records, name);
  const rows = table.filter((row) => isUnlinked(row) && keys.has(table.keyOf(row)));
  const holders = records.deletions
    .filter(({ changes }) => changes.some(isHeld))
    .map((holder) => ({
      ...holder,
      changes: holder.changes.map((each) =>
        isHeld(each) ? { ...each, was: { ...each.was, [field]: id } } : each,
      ),
    }));
  return {
    ...records,
    [name]: table.put(rows.map((row) => ({ ...row, [field]: id }))),
    deletions: records.deletions.put(holders),
  };
}

/** As if the record had been deleted only now. What that takes joins its entry, if it still has one. */
function withoutLinksTo(records: Records, { to, id }: { to: CollectionName; id: string }): Records {
  const next = followGone(records, to, new Set([id]));
  const holder = holderOf(records, to, id);
  if (!holder) return next;
  const { changes, links } = takenBetween(records, next);
  const joined = {
    ...holder,
    changes: holder.changes.concat(changes),
    links: holder.links.concat(links),
  };
  return { ...next, deletions: next.deletions.put([joined]) };
}

/** Returns a deleted record with its history and links, and keeps whatever has changed since. */
export function putBack(records: Records, id: string, context: ChangeContext): Records {
  const deletion = records.deletions.get(id);
  if (!deletion) return records;
  const { title, key, deletedAt } = deletion;
  const collection = deletion.collection as CollectionName;
  const wentWhole = holds(deletion, collection, key);
  if (wentWhole && records[collection].get(key))
    throw new Refusal(`${title} is here already. To put this version back, delete that one first.`);

  const stored = deletion.changes as RowChange[];
  const changes = collection === 'plannerItems' ? fitIntoSeries(records, stored, context) : stored;
  const rest = { ...records, deletions: records.deletions.remove([id]) };
  const returned = deletion.links.reduce(withLink, withRows(rest, changes));
  const references = changes.flatMap(({ name, was }) => (was ? referencesOf(name, was) : []));
  const distinct = new Map(references.map((each) => [`${each.to}|${each.id}`, each]));
  const gone = [...distinct.values()].filter((each) => !returned[each.to].get(each.id));
  const linked = gone.reduce(withoutLinksTo, returned);
  const next =
    collection === 'plannerItems'
      ? attachToReturned(records, linked)
      : attachToWholeSeries(records, linked);
  if (!wentWhole) return next;

  if (!next[collection].get(key)) {
    const owner = holderOf(next, collection, key);
    throw new Refusal(
      owner ? `Put ${owner.title} back first.` : `What ${title} belonged to is gone for good.`,
    );
  }
  const deleted = momentAt(Date.parse(deletedAt), context.now.zone, context.now.dayEnd);
  return CATCH_UPS[collection]?.(next, key, deleted, context) ?? next;
}
