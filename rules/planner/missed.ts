import type { AgendaEntry } from '@/rules/agenda/entry';
import { memoize } from '@/rules/memoize';
import type { Records } from '@/rules/records/records';
import { latestDay, reaches, Summary } from '@/rules/records/summary';
import { previousOccurrences } from '@/rules/recurrence/expand';
import { addDays, type Day, daysBetween, LAST_DAY } from '@/rules/time/days';
import { dayOf, FIRST_TIME } from '@/rules/time/localTime';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { toLocalTime } from '@/rules/time/zones';
import { isAway } from './away';
import {
  type DatedItem,
  isDated,
  itemEntry,
  lastDayOf,
  timesOnSlot,
  ZONE_SLACK_DAYS,
} from './occurrences';
import type { PlannerItem } from './schema';
import { isPart, type Part, seriesIdOf, timesOf } from './series';
import { hasTickedStep } from './steps';

/** The day on which a task was dealt with. One that is open, or repeats, never was. */
function settledOn({ recurrence, done, skipped, doneAt = FIRST_TIME }: PlannerItem): Day {
  return !recurrence && (done || skipped) ? dayOf(doneAt) : LAST_DAY;
}

const tasksIn = memoize((items: readonly PlannerItem[]) =>
  items.filter(({ type }) => type === 'task').filter(isDated),
);

export const tasksSettledOn = new Summary('plannerItems', (items) =>
  latestDay(tasksIn(items), settledOn),
);

function lastEntryBefore(records: Records, task: DatedItem, now: Moment): AgendaEntry[] {
  const start = dayOf(task.start);
  if (!task.recurrence) return [itemEntry(records, task, start, now.zone)];
  const created = toLocalTime(Date.parse(task.createdAt), now.zone);
  const slack = task.zone ? ZONE_SLACK_DAYS : 0;
  return previousOccurrences(task.recurrence, start, addDays(now.today, slack), 2 * slack + 1)
    .map((slot) => itemEntry(records, task, slot, now.zone))
    .filter((entry) => entry.day < now.today)
    .slice(0, 1)
    .filter(({ occurrence }) => !task.exceptDays?.includes(dayOf(occurrence.slot)))
    .filter((entry) => (entry.allDay ? entry.day >= dayOf(created) : entry.start >= created));
}

/** An occurrence with some steps ticked has a row of its own, but gives way to the next like any other. */
function isOvertaken(task: DatedItem, parts: Part[], today: Day): boolean {
  const day = dayOf(task.start);
  if (task.seriesSlot !== day || !hasTickedStep(task)) return false;
  const since = parts.filter((part) => seriesIdOf(part) === task.seriesId);
  return timesOf(since, today) > timesOf(since, addDays(day, 1));
}

/** Tasks that ended before today and were not dealt with by then; a repeat gives its last only. */
export function missedTasks(records: Records, now: Moment): AgendaEntry[] {
  const latestStart = addDays(now.today, ZONE_SLACK_DAYS);
  const tasks = tasksSettledOn
    .batchesWhere(records, reaches(now.today))
    .flatMap(tasksIn)
    .filter((task) => settledOn(task) >= now.today && dayOf(task.start) < latestStart);
  const parts = tasks.filter(isPart);
  return tasks
    .filter((task) => !isOvertaken(task, parts, now.today))
    .flatMap((task) =>
      lastEntryBefore(records, task, now).filter(
        ({ occurrence }) => !isAway(records, task, dayOf(occurrence.slot), now.zone),
      ),
    )
    .filter((entry) => lastDayOf(entry) < now.today)
    .filter(
      ({ state, recordedAt = FIRST_TIME }) => state === 'open' || dayOf(recordedAt) >= now.today,
    );
}

/** Moves a one-off item to another day, at the same time. */
export function moveItemToDay(records: Records, id: string, day: Day, now: Moment): Records {
  const item = records.plannerItems.get(id);
  if (!item || !isDated(item) || item.recurrence) return records;
  const slot = dayOf(item.start);
  // A pinned item's own date may not be the one on which it shows here.
  const days = daysBetween(itemEntry(records, item, slot, now.zone).day, day);
  const moved = { ...item, ...timesOnSlot(item, addDays(slot, days)), updatedAt: timestampOf(now) };
  return { ...records, plannerItems: records.plannerItems.put([moved]) };
}
