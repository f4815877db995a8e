import type { AgendaEntry } from '@/rules/agenda/entry';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { previousOccurrences } from '@/rules/recurrence/expand';
import { type Day, later } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { toLocalTime } from '@/rules/time/zones';
import { type DatedItem, isDated, itemEntry, lastDayOf, timesOnSlot } from './occurrences';
import type { PlannerItem } from './schema';

const tasksIn = memoize((items: readonly PlannerItem[]) => {
  const all = items.filter(isDated).filter((item) => item.type === 'task');
  return {
    all,
    open: all.filter((task) => task.recurrence !== null || !task.done),
    lastDoneAt: all.map((task) => task.doneAt ?? '').reduce(later, ''),
  };
});

function lastEntryBefore(records: Records, task: DatedItem, now: Moment): AgendaEntry[] {
  const start = dayOf(task.start);
  if (!task.recurrence) return [itemEntry(records, task, start, now.zone)];
  const created = toLocalTime(Date.parse(task.createdAt), now.zone);
  return previousOccurrences(task.recurrence, start, now.today, 1)
    .filter((slot) => !task.exceptDays?.includes(slot))
    .map((slot) => itemEntry(records, task, slot, now.zone))
    .filter((entry) => entry.start >= (entry.allDay ? dayOf(created) : created));
}

/** Tasks that ended before today and were not dealt with by then; a repeat gives its last only. */
export function missedTasks(records: Records, now: Moment): AgendaEntry[] {
  return [...records.plannerItems.parts.values()]
    .map(tasksIn)
    .flatMap(({ all, open, lastDoneAt }) => (lastDoneAt >= now.today ? all : open))
    .filter((task) => task.start < now.today)
    .flatMap((task) => lastEntryBefore(records, task, now))
    .filter((entry) => lastDayOf(entry) < now.today)
    .filter(({ state, recordedAt = '' }) => state === 'open' || recordedAt >= now.today);
}

/** Moves a one-off item to another day, at the same time. */
export function moveItemToDay(records: Records, id: string, day: Day, now: Moment): Records {
  const item = records.plannerItems.get(id);
  if (!item || !isDated(item) || item.recurrence) return records;
  const moved = { ...item, ...timesOnSlot(item, day), updatedAt: timestampOf(now) };
  return { ...records, plannerItems: records.plannerItems.put([moved]) };
}
