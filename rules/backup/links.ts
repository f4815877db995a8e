import { MORNING_ALERT } from '@/rules/agenda/entry';
import { groupBy } from '@/rules/groupBy';
import { OTHER_CATEGORY, OTHER_CATEGORY_ID } from '@/rules/money/schema';
import { type DatedItem, isDated, itemSlots } from '@/rules/planner/occurrences';
import { MAX_ALERT_LEAD_MINUTES, type PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import type { Reminder } from '@/rules/reminders/schema';
import { slotsBetween } from '@/rules/reminders/slots';
import type { Steps } from '@/rules/steps';
import { LAST_DAY } from '@/rules/time/days';
import { atClock, clockOf, dayOf, LAST_TIME, minutesBetween } from '@/rules/time/localTime';

/** Enough to tell two rules apart: monthly ones that differ do so by the next leap year. */
const OCCURRENCES_COMPARED = 50;

/** Gives "Other" the id by which the app knows it, and adds it if the backup has none. */
export function withOtherCategory(records: Records): Records {
  const { categories, expenses } = records;
  if (categories.get(OTHER_CATEGORY_ID)) return records;
  const found = categories.all().find(({ name }) => name.toLowerCase() === 'other');
  if (!found) {
    const order = Math.max(-1, ...categories.all().map((category) => category.order)) + 1;
    return { ...records, categories: categories.add([{ ...OTHER_CATEGORY, order }]) };
  }
  const moved = expenses.all().filter(({ categoryId }) => categoryId === found.id);
  return {
    ...records,
    categories: categories.remove([found.id]).add([{ ...found, id: OTHER_CATEGORY_ID }]),
    expenses: expenses.put(moved.map((expense) => ({ ...expense, categoryId: OTHER_CATEGORY_ID }))),
  };
}

/** The minutes by which a reminder precedes each occurrence of an item, if they are always the same. */
function steadyLead(records: Records, item: DatedItem, reminder: Reminder): number | undefined {
  const clock = item.allDay ? MORNING_ALERT : clockOf(item.start);
  const days = itemSlots(item, dayOf(item.start), LAST_DAY, OCCURRENCES_COMPARED);
  const rings = slotsBetween(records, reminder, reminder.at, LAST_TIME, OCCURRENCES_COMPARED);
  const endTogether =
    days.length < OCCURRENCES_COMPARED || item.recurrence?.until === reminder.recurrence?.until;
  if (days.length !== rings.length || !endTogether) return undefined;
  const [lead = -1, ...others] = new Set(
    days.map((day, i) => minutesBetween(rings[i]!, atClock(day, clock))),
  );
  return others.length === 0 && lead >= 0 && lead <= MAX_ALERT_LEAD_MINUTES ? lead : undefined;
}

function withOwnAlert(
  records: Records,
  item: PlannerItem,
  reminder: Reminder,
): PlannerItem | undefined {
  const lead = isDated(item) && !item.alerts ? steadyLead(records, item, reminder) : undefined;
  if (lead === undefined) return undefined;
  const { title, note, sound, snoozeMinutes } = reminder;
  const texts = new Set([item.notes, title === item.title ? '' : title, note]);
  const notes = [...texts].filter(Boolean).join('\n');
  return { ...item, notes, reminderId: null, alerts: [lead], sound, snoozeMinutes };
}

/** Makes a linked reminder its item's own alert. One that would ring at other times stays as it is. */
export function* foldLinkedReminders(records: Records): Steps<Records> {
  const folded: PlannerItem[] = [];
  const spent: string[] = [];
  for (const [id, items] of groupBy(records.plannerItems.all(), (item) => item.reminderId)) {
    const reminder = id !== null && records.reminders.get(id);
    if (!reminder) continue;
    yield;
    const alerting = items.flatMap((item) => withOwnAlert(records, item, reminder) ?? []);
    if (alerting.length < items.length) continue;
    folded.push(...alerting);
    spent.push(reminder.id);
  }
  return {
    ...records,
    plannerItems: records.plannerItems.put(folded),
    reminders: records.reminders.remove(spent),
  };
}
