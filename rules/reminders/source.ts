import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import type { AgendaEntry, AgendaSource, AlertTime } from '@/rules/agenda/entry';
import { markOf, setMark } from '@/rules/agenda/marks';
import { isReminderMark, type ReminderOccurrence } from '@/rules/agenda/schema';
import { describeWhen } from '@/rules/alerts/wording';
import { amountAt } from '@/rules/medicines/dose';
import { tickFillsIn } from '@/rules/medicines/missedDose';
import { wasAsNeeded } from '@/rules/medicines/overview';
import { noteLowStock } from '@/rules/medicines/stock';
import { describeAmount } from '@/rules/medicines/wording';
import type { Records } from '@/rules/records/records';
import { isRoutineRule } from '@/rules/recurrence/compare';
import { addDays, type Day } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';
import { hasSlot, slotsBetween, timesOf } from './slots';
import { titleAt } from './titles';

export const FOLLOW_UPS = [1, 2, 3];
const OCCURRENCES_WITH_FOLLOW_UPS = 2;
// Long enough for the last follow-up and a change of the clocks.
const LOOK_BACK_MINUTES = DAY_MINUTES / 6;

export function reminderEntry(records: Records, reminder: Reminder, slot: LocalTime): AgendaEntry {
  const mark = markOf(records, reminder.id, slot);
  return {
    occurrence: { source: 'reminder', id: reminder.id, slot },
    kind: 'reminder',
    title: titleAt(reminder, slot),
    day: dayOf(slot),
    start: slot,
    end: null,
    allDay: false,
    // Even a single dose is ticked or skipped, and never moved.
    repeats:
      reminder.recurrence !== null ||
      !!reminder.dose ||
      timesOf(reminder).length > 1 ||
      slot !== reminder.at,
    state: mark?.state ?? 'open',
    recordedAt: mark?.at,
    optional: wasAsNeeded(records, reminder, { slot, mark }),
  };
}

function alertTimesOf(
  records: Records,
  reminder: Reminder,
  now: Moment,
  limit: number,
  until: Day,
): AlertTime[] {
  const gap = reminder.snoozeMinutes * MINUTE_MS;
  const from = addMinutes(now.local, -LOOK_BACK_MINUTES);
  const to = atClock(until, END_OF_DAY);
  const times: AlertTime[] = [];
  let upcoming = 0;
  const aDay = timesOf(reminder).length;
  for (const slot of nextOpenSlots(records, reminder, from, (limit + 1) * aDay, to)) {
    const occurrence = { source: 'reminder' as const, id: reminder.id, slot };
    const due = toInstant(slot, now.zone);
    if (due > now.instant && ++upcoming > limit * aDay) break;
    times.push({ occurrence, fireAt: due });
    if (reminder.repeatUntilDone && upcoming <= OCCURRENCES_WITH_FOLLOW_UPS) {
      times.push(...FOLLOW_UPS.map((step) => ({ occurrence, fireAt: due + step * gap })));
    }
  }
  return times;
}

export const reminderSource: AgendaSource<ReminderOccurrence> = {
  entriesBetween(records, from, to, _now, outline) {
    const [first, last] = [atClock(from, START_OF_DAY), atClock(to, END_OF_DAY)];
    const due = new Map<string, { reminder: Reminder; slots: Set<LocalTime> }>();
    for (const reminder of records.reminders.batchesBetween(from, to).flat())
      due.set(reminder.id, {
        reminder,
        slots: new Set(slotsBetween(records, reminder, first, last)),
      });
    // What was recorded stays on show, whatever has become of its time.
    for (const mark of records.occurrenceMarks.batchesBetween(from, to).flat()) {
      if (!isReminderMark(mark)) continue;
      const { ownerId, slot } = mark;
      if (slot < first || slot > last) continue;
      if (due.get(ownerId)?.slots.add(slot)) continue;
      const reminder = records.reminders.get(ownerId);
      if (reminder) due.set(ownerId, { reminder, slots: new Set([slot]) });
    }
    return [...due.values()].flatMap(({ reminder, slots }) => {
      if (!outline || !isRoutineRule(reminder.recurrence))
        return [...slots].map((slot) => reminderEntry(records, reminder, slot));
      outline([...slots].map(dayOf));
      return [];
    });
  },

  setState(records, occurrence, state, { now }) {
    const { id, slot } = occurrence;
    const reminder = records.reminders.get(id);
    const exists = reminder && (markOf(records, id, slot) ?? hasSlot(records, reminder, slot));
    if (!exists) return records;
    const dose =
      state === 'done'
        ? {
            quantity: amountAt(records, reminder, slot)?.quantity,
            filledIn: tickFillsIn(records, id, slot, now) || undefined,
          }
        : undefined;
    const marked = setMark(records, occurrence, state, now, dose);
    return marked === records ? records : noteLowStock(marked, id, now);
  },

  alertTimes(records, now, limit, until) {
    return records.reminders
      .batchesBetween(addDays(now.today, -1), until)
      .flat()
      .filter((reminder) => reminder.active)
      .map((reminder) => alertTimesOf(records, reminder, now, limit, until));
  },

  alertText(records, { id, slot }, wording) {
    const reminder = records.reminders.get(id);
    if (!reminder?.active || markOf(records, id, slot)) return null;
    if (!hasSlot(records, reminder, slot)) return null;
    const { title, sound, snoozeMinutes } = reminder;
    const amount = amountAt(records, reminder, slot);
    const dose = amount && describeAmount(amount, wording.decimalMark);
    // The note stays out: Android shows alert text on the lock screen whatever the app asks.
    const body = joinDetails(dose, `Due ${describeWhen(slot, wording)}`);
    return { title, body, when: slot, dose, sound, snoozeMinutes };
  },
};
