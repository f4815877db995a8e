import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { canonicalRule } from '@/rules/recurrence/compare';
import { dayOf } from '@/rules/time/localTime';
import { toInstant } from '@/rules/time/zones';
import type { Owner } from './ownRecords';
import type { Work } from './work';

function likenessOf(item: PlannerItem): string {
  const { type, title, notes, start, end, zone, allDay, recurrence, exceptDays } = item;
  const rule = recurrence && start && JSON.stringify(canonicalRule(recurrence, dayOf(start)));
  // The zone of a single time depends on where the phone was when it came in.
  const times =
    zone && !rule ? [start, end].map((time) => time && toInstant(time, zone)) : [start, end, zone];
  return [type, title, times, allDay, rule, exceptDays, notes].join('\n');
}

/** What the app holds already. */
export class KnownRecords {
  private readonly ids = { plannerItems: new Set<string>(), reminders: new Set<string>() };
  private readonly unclaimed = new Map<string, number>();

  *learn(records: Records): Work<void> {
    for (const { id } of records.reminders.all()) this.ids.reminders.add(id);
    for (const item of records.plannerItems.all()) {
      this.ids.plannerItems.add(item.id);
      const likeness = likenessOf(item);
      this.unclaimed.set(likeness, (this.unclaimed.get(likeness) ?? 0) + 1);
      yield;
    }
  }

  has({ collection, id }: Owner): boolean {
    return this.ids[collection].has(id);
  }

  /**
   * Whether the items of one event are here: by id or, as some sites make up new UIDs for each
   * download, by being alike in every way. An item here answers for only one in the file.
   */
  claim(items: PlannerItem[]): 'new' | 'same' | 'different' {
    if (this.unclaimed.size === 0) return 'new';
    const likenesses = items.map(likenessOf);
    if (likenesses.every((likeness) => (this.unclaimed.get(likeness) ?? 0) > 0)) {
      for (const likeness of likenesses)
        this.unclaimed.set(likeness, this.unclaimed.get(likeness)! - 1);
      return 'same';
    }
    return items.some(({ id }) => this.ids.plannerItems.has(id)) ? 'different' : 'new';
  }
}
