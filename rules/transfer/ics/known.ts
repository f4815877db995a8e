import { groupBy } from '@/rules/groupBy';
import type { PlannerItem } from '@/rules/planner/schema';
import { seriesIdOf } from '@/rules/planner/series';
import type { Records } from '@/rules/records/records';
import { canonicalRule } from '@/rules/recurrence/compare';
import type { Steps } from '@/rules/steps';
import { dayOf } from '@/rules/time/localTime';
import { toInstant } from '@/rules/time/zones';
import type { DeletedImports } from '@/rules/transfer/deletedImports';

/** The record that an exported event stands for. Its UID names it, so it never comes in twice. */
export interface Owner {
  kind: 'item' | 'reminder';
  id: string;
}

export function uidOfPart({ kind, id }: Owner, part: number): string {
  return `${id}.${part}@${kind}.daykeep`;
}

export function ownerOf(uid: string): Owner | null {
  const [, id, kind] = /^(.+)\.\d+@(item|reminder)\.daykeep$/.exec(uid) ?? [];
  return id ? { kind: kind as Owner['kind'], id } : null;
}

function likenessOf(item: PlannerItem): string {
  const { type, title, notes, start, end, zone, allDay, recurrence, exceptDays } = item;
  const rule = recurrence && start && JSON.stringify(canonicalRule(recurrence, dayOf(start)));
  // The zone of a single time depends on where the phone was when it came in.
  const times =
    zone && !rule ? [start, end].map((time) => time && toInstant(time, zone)) : [start, end, zone];
  // Format version 1 held an imported place in the notes, in these words.
  const words = [item.place && `Location: ${item.place}`, notes].filter(Boolean).join('\n\n');
  return [type, title, times, allDay, rule, exceptDays, words].join('\n');
}

/** What the app holds already. */
export class KnownRecords {
  private readonly ids = { item: new Set<string>(), reminder: new Set<string>() };
  private readonly unclaimed = new Map<string, number>();
  private series = new Map<string, PlannerItem[]>();

  constructor(private readonly deleted: DeletedImports) {}

  *learn(records: Records): Steps<void> {
    this.series = groupBy(records.plannerItems.all(), seriesIdOf);
    for (const { id } of records.reminders.all()) this.ids.reminder.add(id);
    for (const item of records.plannerItems.all()) {
      this.ids.item.add(item.id);
      const likeness = likenessOf(item);
      this.unclaimed.set(likeness, (this.unclaimed.get(likeness) ?? 0) + 1);
      yield;
    }
  }

  /** Whether this UID was exported from a record that is still here. */
  wasExported(uid: string): boolean {
    const owner = ownerOf(uid);
    return owner !== null && this.ids[owner.kind].has(owner.id);
  }

  /**
   * Whether the items of one event are here: by id or, as some sites make up new UIDs for each
   * download, by being alike in every way. An item here answers for only one in the file.
   */
  claim(items: PlannerItem[]): 'new' | 'same' | 'updated' | 'outdated' | 'edited' | 'deleted' {
    const label = seriesIdOf(items[0]!);
    const ifAbsent = (): 'deleted' | 'new' => (this.deleted.staysOut(label) ? 'deleted' : 'new');
    if (this.unclaimed.size === 0) return ifAbsent();
    const likenesses = items.map(likenessOf);
    const held = this.series.get(label) ?? [];
    const isEdited = held.some(({ createdAt, updatedAt }) => updatedAt !== createdAt);
    const hasLostDates = !isEdited && held.filter(({ doneAt }) => !doneAt).length > items.length;
    if (!hasLostDates && likenesses.every((likeness) => (this.unclaimed.get(likeness) ?? 0) > 0)) {
      for (const likeness of likenesses)
        this.unclaimed.set(likeness, this.unclaimed.get(likeness)! - 1);
      return 'same';
    }
    if (held.length === 0) return ifAbsent();
    if (isEdited || this.deleted.has(label)) return 'edited';
    const { fileRevision = '' } = items[0]!;
    return held.some((item) => (item.fileRevision ?? '') > fileRevision) ? 'outdated' : 'updated';
  }
}
