import type { AgendaEntry } from '@/rules/agenda/entry';
import { occurrenceKey } from '@/rules/agenda/schema';
import { todayAgenda, withoutOvertaken } from '@/rules/agenda/today';
import { groupBy } from '@/rules/groupBy';
import type { Records } from '@/rules/records/records';
import { reaches } from '@/rules/records/summary';
import { reminderEntry } from '@/rules/reminders/source';
import { addDays, compareText, type Day, isMonth, LAST_DAY } from '@/rules/time/days';
import { dayOf, FIRST_TIME, type LocalTime } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { tasksSettledOn } from './missed';
import { itemEntry, itemSlots } from './occurrences';
import { type PlannerDay, plannerDays } from './plannerDays';
import type { PlannerItem } from './schema';
import { seriesIdOf } from './series';
import { itemsLasting } from './source';

/** How far the list goes day by day, and how far back it remembers what was done. */
const LISTED_DAYS = 28;

export interface ComingUp {
  overdue: AgendaEntry[];
  /** Today, and the days that hold more than routines. */
  days: PlannerDay[];
  /** Beyond those: what happens once, and the next time of each repeat that has not shown. */
  later: AgendaEntry[];
  undated: PlannerItem[];
  /** Latest first. */
  done: PlannerItem[];
}

function laterEntries(
  records: Records,
  from: Day,
  shown: PlannerDay[],
  zone: string,
): AgendaEntry[] {
  const seen = new Set(
    shown.flatMap(({ entries }) =>
      entries.flatMap(({ item }) => (item?.recurrence ? seriesIdOf(item) : [])),
    ),
  );
  const items = itemsLasting(records, from, LAST_DAY)
    .filter((item) => !seen.has(seriesIdOf(item)))
    .flatMap((item) =>
      itemSlots(item, from, LAST_DAY, 1).map((slot) => itemEntry(records, item, slot, zone)),
    );
  const reminders = records.reminders
    .batchesBetween(from, LAST_DAY)
    .flat()
    .filter(({ active, recurrence, at }) => active && !recurrence && dayOf(at) >= from)
    .map((reminder) => reminderEntry(records, reminder, reminder.at));
  const inOrder = [...items, ...reminders].sort((a, b) => compareText(a.start, b.start));
  const bySeries = groupBy(inOrder, ({ item, occurrence }) =>
    item ? seriesIdOf(item) : occurrenceKey(occurrence),
  );
  return [...bySeries.values()].map(([first]) => first!);
}

function doneSince(records: Records, day: Day): PlannerItem[] {
  const when = ({ doneAt = FIRST_TIME }: PlannerItem): LocalTime => doneAt;
  return tasksSettledOn
    .batchesWhere(records, (settledOn, part) => reaches(day)(settledOn) || !isMonth(part))
    .flat()
    .filter((item) => item.done && item.type === 'task' && dayOf(when(item)) >= day)
    .sort((a, b) => compareText(when(b), when(a)));
}

export function comingUp(records: Records, now: Moment, tasksOnly: boolean): ComingUp {
  const { today } = now;
  const isWanted = ({ kind }: AgendaEntry): boolean => !tasksOnly || kind === 'task';
  const { overdue, undated } = withoutOvertaken(todayAgenda(records, now), now.local);
  const listed = new Set(overdue.map(({ occurrence }) => occurrenceKey(occurrence)));
  // Something of several days is listed once.
  const isNew = (entry: AgendaEntry): boolean =>
    isWanted(entry) &&
    (entry.day === today
      ? !listed.has(occurrenceKey(entry.occurrence))
      : entry.day === dayOf(entry.start));
  const all = plannerDays(records, { from: today, to: addDays(today, LISTED_DAYS - 1) }, now);
  const days = all
    .map(({ day, entries, notable }) => ({
      day,
      entries: entries.filter(isNew),
      notable: notable.filter(isNew),
    }))
    .filter(({ day, entries, notable }) => (day === today ? entries : notable).length > 0);
  return {
    overdue: overdue.filter(isWanted),
    days,
    later: laterEntries(records, addDays(today, LISTED_DAYS), all, now.zone).filter(isWanted),
    undated,
    done: doneSince(records, addDays(today, -LISTED_DAYS)),
  };
}
