import { inheritAttachments } from '@/rules/attachments/links';
import { editItem, planTask } from '@/rules/planner/changes';
import { toItemDraft } from '@/rules/planner/draft';
import { moveItemToDay } from '@/rules/planner/missed';
import { newItem } from '@/rules/planner/newItem';
import { isDated, itemEntry } from '@/rules/planner/occurrences';
import type { ChangeContext, Records } from '@/rules/records/records';
import { deleteRecords } from '@/rules/records/references';
import { reminderEntry } from '@/rules/reminders/source';
import { addDays, type Day, earlier, startOfWeek } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  type LocalTime,
  nextFullHour,
} from '@/rules/time/localTime';
import { type Moment, timeInUserDay } from '@/rules/time/moment';
import type { AgendaEntry } from './entry';
import { withoutSnoozes } from './marks';
import type { Occurrence } from './schema';

const MONDAY = 1;
const SATURDAY = 6;

/** Repeats never move, so yesterday's tablets cannot land beside today's. Nor do bills. */
export function canMove({ kind, state, repeats }: AgendaEntry): boolean {
  return state === 'open' && !repeats && (kind === 'task' || kind === 'reminder');
}

/** The days that Move offers by name. The weekend and the week are the next to begin. */
export function moveDays(today: Day): Record<'today' | 'tomorrow' | 'weekend' | 'nextWeek', Day> {
  return {
    today,
    tomorrow: addDays(today, 1),
    weekend: addDays(startOfWeek(today, SATURDAY), 7),
    nextWeek: addDays(startOfWeek(today, MONDAY), 7),
  };
}

/** Tomorrow's 01:00 may still be tonight, which is no move at all. Later days are plain dates. */
function timeOn(day: Day, clock: Clock, now: Moment): LocalTime {
  const isNear = day === now.today || day === addDays(now.today, 1);
  return isNear ? timeInUserDay(day, clock, now) : atClock(day, clock);
}

function moveReminder(
  records: Records,
  id: string,
  day: Day | null,
  context: ChangeContext,
): Records {
  const { now } = context;
  const reminder = records.reminders.get(id);
  if (!reminder || !canMove(reminderEntry(records, reminder, reminder.at))) return records;
  if (!day) {
    // A reminder is a time, so without one it is a task.
    const { title, note: notes } = reminder;
    const task = newItem({ type: 'task', title, notes, start: null }, context);
    const handedOn = inheritAttachments(records, { kind: 'reminders', id }, [task.id]);
    const rest = deleteRecords(handedOn, 'reminders', [id]);
    return { ...rest, plannerItems: rest.plannerItems.add([task]) };
  }
  const sameTime = timeOn(day, clockOf(reminder.at), now);
  const lastMinute = addMinutes(atClock(addDays(day, 1), now.dayEnd), -1);
  const hasPassed = day === now.today && sameTime <= now.local;
  const at = hasPassed ? earlier(nextFullHour(now.local), lastMinute) : sameTime;
  const moved = { ...reminder, at, times: undefined, overrides: undefined };
  return { ...records, reminders: records.reminders.put([moved]) };
}

function moveTask(records: Records, id: string, day: Day | null, context: ChangeContext): Records {
  const { now } = context;
  const task = records.plannerItems.get(id);
  if (!task) return records;
  if (!isDated(task)) return day ? planTask(records, id, day, context) : records;
  const slot = dayOf(task.start);
  const entry = itemEntry(records, task, slot, now.zone);
  if (!canMove(entry)) return records;
  if (!day) {
    const draft = { ...toItemDraft(task, slot), dated: false };
    return editItem(records, { id, slot, scope: 'all' }, draft, context);
  }
  const date = entry.allDay ? day : dayOf(timeOn(day, clockOf(entry.start), now));
  return moveItemToDay(records, id, date, now);
}

/**
 * Moves an open one-off task or reminder to a day, or to no date. It keeps its time of day, but a
 * reminder whose time has passed today rings at the next full hour.
 */
export function moveOccurrence(
  records: Records,
  { source, id }: Occurrence,
  day: Day | null,
  context: ChangeContext,
): Records {
  if (source !== 'reminder' && source !== 'item') return records;
  const moved = (source === 'item' ? moveTask : moveReminder)(records, id, day, context);
  return moved === records ? records : withoutSnoozes(moved, source, id);
}
