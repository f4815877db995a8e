import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import type { AgendaEntry, AgendaSource, AlertTime } from '@/rules/agenda/entry';
import { markOf, marksByOwner, setMark } from '@/rules/agenda/marks';
import { describeWhen } from '@/rules/alerts/wording';
import { STANDING_PART } from '@/rules/records/collections';
import type { Records } from '@/rules/records/records';
import { addDays, type Day, eachMonth, monthOf } from '@/rules/time/days';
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
import { nextOpenSlots } from './history';
import type { Reminder } from './schema';
import { slotsBetween, timesOf } from './slots';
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
    repeats: reminder.recurrence !== null || timesOf(reminder).length > 1 || slot !== reminder.at,
    state: mark?.state ?? 'open',
    recordedAt: mark?.at,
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
  for (const slot of nextOpenSlots(records, reminder, from, limit + timesOf(reminder).length, to)) {
    const occurrence = { source: 'reminder' as const, id: reminder.id, slot };
    const due = toInstant(slot, now.zone);
    if (due > now.instant && ++upcoming > limit) break;
    times.push({ occurrence, fireAt: due });
    if (reminder.repeatUntilDone && upcoming <= OCCURRENCES_WITH_FOLLOW_UPS) {
      times.push(...FOLLOW_UPS.map((step) => ({ occurrence, fireAt: due + step * gap })));
    }
  }
  return times;
}

export const reminderSource: AgendaSource = {
  entriesBetween(records, from, to) {
    const months = eachMonth(from, to);
    const [first, last] = [atClock(from, START_OF_DAY), atClock(to, END_OF_DAY)];
    const marks = months.map((month) => marksByOwner(records.occurrenceMarks.part(month)));
    return [STANDING_PART, ...months]
      .flatMap((part) => records.reminders.part(part))
      .flatMap((reminder) => {
        const slots = new Set(slotsBetween(reminder, first, last));
        // A recorded dose stays on show even if its time has since been taken off the reminder.
        if (reminder.recurrence) {
          for (const { slot } of marks.flatMap((byOwner) => byOwner.get(reminder.id) ?? [])) {
            if (slot >= first && slot <= last) slots.add(slot);
          }
        }
        return [...slots].map((slot) => reminderEntry(records, reminder, slot));
      });
  },

  setState(records, occurrence, state, { now }) {
    return records.reminders.get(occurrence.id)
      ? setMark(records, occurrence, state, now)
      : records;
  },

  alertTimes(records, now, limit, until) {
    const firstPart = monthOf(addDays(now.today, -1));
    return [...records.reminders.parts]
      .flatMap(([part, reminders]) =>
        part === STANDING_PART || part >= firstPart ? reminders : [],
      )
      .filter((reminder) => reminder.active)
      .map((reminder) => alertTimesOf(records, reminder, now, limit, until));
  },

  alertText(records, { id, slot }, wording) {
    const reminder = records.reminders.get(id);
    if (!reminder?.active || markOf(records, id, slot)) return null;
    if (slotsBetween(reminder, slot, slot).length === 0) return null;
    const { title, sound, snoozeMinutes } = reminder;
    // The note stays out: Android shows alert text on the lock screen whatever the app asks.
    return { title, body: `Due ${describeWhen(slot, wording)}`, sound, snoozeMinutes };
  },
};
