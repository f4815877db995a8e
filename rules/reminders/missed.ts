import type { AgendaEntry } from '@/rules/agenda/entry';
import { markOf } from '@/rules/agenda/marks';
import { lapsesAt } from '@/rules/medicines/missedDose';
import type { Records } from '@/rules/records/records';
import { latestDay, reaches, Summary } from '@/rules/records/summary';
import { flatMapReading } from '@/rules/records/unread';
import { schedulePeriods } from '@/rules/recurrence/pastSchedules';
import { addDays, isMonth, LAST_DAY, monthOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  END_OF_DAY,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { reminderHistory } from './history';
import { pairTimes } from './pairTimes';
import type { Reminder } from './schema';
import { slotsBetween, slotsUpTo, timesOf, timetablesOf } from './slots';
import { reminderEntry } from './source';

/** When the last of a month's one-offs was dealt with. A month settled before today needs no look. */
export const remindersSettledOn = new Summary(
  'reminders',
  (reminders, records, part) => {
    if (!isMonth(part)) return LAST_DAY;
    const marks = reminders.flatMap((oneOff) =>
      timesOf(oneOff).map((time) => markOf(records, oneOff.id, atClock(dayOf(oneOff.at), time))),
    );
    return latestDay(marks, (mark) => (mark ? dayOf(mark.at) : LAST_DAY));
  },
  {
    name: 'occurrenceMarks',
    basis: ({ occurrenceMarks }, part) => occurrenceMarks.parts.get(part),
  },
);

function wasPausedOvernight({ pastSchedules }: Reminder, since: LocalTime): boolean {
  return schedulePeriods(pastSchedules, null)
    .slice(0, -1)
    .some(
      ({ schedule, beganAt, endedAt }) =>
        !schedule && beganAt > since && dayOf(endedAt) > dayOf(beganAt),
    );
}

/** Today's time for the dose that was due at `missed`, even if the times have been changed since. */
export function dueAgainAt(
  records: Records,
  reminder: Reminder,
  missed: LocalTime,
  { today, dayEnd }: Moment,
): LocalTime | undefined {
  const then = timetablesOf(records, reminder).find(({ last }) => last >= missed);
  const usual = then?.overrides.find(({ at }) => at === missed)?.slot ?? missed;
  // A day that ends late also has a time that was moved past midnight.
  const end = atClock(addDays(today, 1), dayEnd);
  const slots = reminderHistory(records, reminder, today, addMinutes(end, -1))
    .flatMap(({ slot }) => (slot > missed && slot < end ? slot : []))
    .reverse();
  const time = pairTimes(then?.times ?? [], [...new Set(slots.map(clockOf))]).get(clockOf(usual));
  return slots.find((slot) => clockOf(slot) === time);
}

/** Whether it is an open dose of a medicine that is now only to be recorded. */
export function hasLapsed(
  records: Records,
  { occurrence, start, state }: AgendaEntry,
  now: LocalTime,
): boolean {
  return (
    state === 'open' && start < now && (lapsesAt(records, occurrence.id, start) ?? LAST_TIME) <= now
  );
}

/** Of the last day before today that it rang: the latest open time, and those settled today. */
function missedEntries(records: Records, reminder: Reminder, now: Moment): AgendaEntry[] {
  const { today } = now;
  const yesterday = addDays(today, -1);
  const [last] = slotsUpTo(records, reminder, atClock(yesterday, END_OF_DAY), 1);
  // A time from before a pause is worth catching up on only if it was yesterday's.
  if (!last || (dayOf(last) < yesterday && wasPausedOvernight(reminder, last))) return [];
  const entries = slotsBetween(records, reminder, atClock(dayOf(last), START_OF_DAY), last).map(
    (slot) => reminderEntry(records, reminder, slot),
  );
  const open = entries.findLast(({ state }) => state === 'open');
  const settled = entries.filter(({ recordedAt = FIRST_TIME }) => dayOf(recordedAt) >= today);
  return open
    ? [...settled, { ...open, dueAgainAt: dueAgainAt(records, reminder, open.start, now) }]
    : settled;
}

/** One open row for a reminder at most, however long it was ignored. */
export function missedReminders(records: Records, now: Moment): AgendaEntry[] {
  const { today } = now;
  const unsettled = remindersSettledOn
    .batchesWhere(
      records,
      (settledOn, part) => reaches(today)(settledOn) && (part <= monthOf(today) || !isMonth(part)),
    )
    .flat()
    .filter(({ active }) => active);
  // A repeat that has ended needs the marks of its last day.
  return flatMapReading(unsettled, (reminder) => missedEntries(records, reminder, now));
}
