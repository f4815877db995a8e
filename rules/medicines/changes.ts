import { markOf, replaceMarks } from '@/rules/agenda/marks';
import type { ReminderOccurrence } from '@/rules/agenda/schema';
import type { ChangeContext, Records } from '@/rules/records/records';
import { Refusal } from '@/rules/refusal';
import { addReminder, scheduleOf, withCount } from '@/rules/reminders/changes';
import type { ReminderDraft } from '@/rules/reminders/draft';
import type { Reminder } from '@/rules/reminders/schema';
import { hasSlot, timetableOf, timetableSlots } from '@/rules/reminders/slots';
import { later } from '@/rules/time/days';
import { addMinutes, atClock, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { amountAt, isMedicine } from './dose';
import { noteLowStock } from './stock';
import { timeTaken } from './taken';

export const NOT_YET = 'Choose a time that has passed.';

/** Today's doses of a new medicine that were due before it was set up. */
export function passedDoses(draft: ReminderDraft, now: Moment): LocalTime[] {
  if (!draft.dose || !draft.recurrence || draft.asNeeded) return [];
  const timetable = timetableOf(scheduleOf(draft));
  // The small hours of this date may have been yesterday's.
  const from = later(atClock(now.calendarDay, START_OF_DAY), atClock(now.today, now.dayEnd));
  return timetableSlots(timetable, from, addMinutes(now.local, -1));
}

/** Where among today's passed doses a new medicine starts, and which of them were taken. */
export interface EarlyStart {
  from: LocalTime;
  taken: LocalTime[];
}

/** Those doses count towards a course, but not against a stock that was counted after them. */
export function addStartedMedicine(
  records: Records,
  draft: ReminderDraft,
  { from, taken }: EarlyStart,
  { now, newId }: ChangeContext,
): Records {
  const id = newId();
  const uncounted = { ...draft, count: undefined };
  const added = addReminder(records, uncounted, { now: { ...now, local: from }, newId: () => id });
  const medicine = added.reminders.get(id)!;
  const marks = taken
    .filter((slot) => hasSlot(added, medicine, slot))
    .map((slot) => {
      const { quantity } = amountAt(added, medicine, slot)!;
      return { ownerId: id, slot, state: 'done' as const, at: slot, quantity };
    });
  return withCount(replaceMarks(added, [], marks), id, draft, now);
}

/** A dose outside any schedule is filed under its time, or the nearest free minute before it. */
function freeSlot(records: Records, reminder: Reminder, at: LocalTime): LocalTime {
  const isTaken = markOf(records, reminder.id, at) ?? hasSlot(records, reminder, at);
  return isTaken ? freeSlot(records, reminder, addMinutes(at, -1)) : at;
}

export function takeAsNeeded(records: Records, id: string, now: Moment): Records {
  const medicine = records.reminders.get(id);
  if (!isMedicine(medicine)) return records;
  const [slot, { quantity }] = [freeSlot(records, medicine, now.local), medicine.dose];
  const mark = { ownerId: id, slot, state: 'done' as const, at: now.local, quantity };
  return noteLowStock(replaceMarks(records, [], [mark]), id, now);
}

export interface Correction {
  at: LocalTime;
  quantity?: number;
}

/** Changes when something was done, and how much was taken. */
export function correctMark(
  records: Records,
  { id, slot }: ReminderOccurrence,
  correction: Correction,
  now: Moment,
): Records {
  const [reminder, mark] = [records.reminders.get(id), markOf(records, id, slot)];
  if (!reminder || mark?.state !== 'done') return records;
  const { at, quantity = mark.quantity } = correction;
  const keepsTime = at === timeTaken({ ...mark, slot });
  if (keepsTime && quantity === mark.quantity) return records;
  if (at !== mark.at && at > now.local) throw new Refusal(NOT_YET);
  const without = replaceMarks(records, [mark], []);
  const filedAt =
    hasSlot(records, reminder, slot) || !reminder.asNeeded ? slot : freeSlot(without, reminder, at);
  const time = !keepsTime && { at, filledIn: undefined };
  return noteLowStock(
    replaceMarks(without, [], [{ ...mark, slot: filedAt, quantity, ...time }]),
    id,
    now,
  );
}
