import { DAY_MINUTES } from '@/constants/durations';
import { markOf, marksSince, replaceMarks } from '@/rules/agenda/marks';
import type { OccurrenceMark } from '@/rules/agenda/schema';
import type { Records } from '@/rules/records/records';
import { endedBy, endRest, endSchedule, presentSince } from '@/rules/recurrence/pastSchedules';
import { isSameData } from '@/rules/sameData';
import { addDays, later } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  clockOf,
  dayOf,
  END_OF_DAY,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { pairTimes, shiftMinutes } from './pairTimes';
import type { Reminder, ReminderSchedule, SlotOverride } from './schema';
import { hasSlot, isScheduled, timetableOf, timetableSlots, timetablesOf } from './slots';

/** The first minute that a change can affect. After a flight west, the clock is behind the last change. */
export function nextMinute({ pastSchedules }: Reminder, now: Moment): LocalTime {
  return later(addMinutes(now.local, 1), presentSince(pastSchedules));
}

export function ownSchedule({
  at,
  recurrence,
  times,
  overrides,
  lastSlot,
}: Reminder): ReminderSchedule {
  return { at, recurrence, times, overrides, lastSlot };
}

/** Null while the reminder is paused, or taken as needed. */
function presentSchedule(reminder: Reminder): ReminderSchedule | null {
  return isScheduled(reminder) ? ownSchedule(reminder) : null;
}

/** What a wrong clock's correction needs in order to make the changes around a pause again. */
function noteRest(
  old: Reminder,
  next: Reminder,
  from: LocalTime,
): Pick<Reminder, 'restedSchedules'> {
  const { restedSchedules: rested } = old;
  const before = addMinutes(from, -1);
  if (!old.active) {
    // An edit in the minute of a resumption counts as made before it, so that their order is kept.
    const restedSchedules = next.active ? endedBy(rested, before) : rested;
    return { restedSchedules: endRest({ ...old, restedSchedules }, ownSchedule(old), from) };
  }
  // A run of under a minute leaves no past schedule, so one with an edit in it is noted as no rest.
  const resumed = rested?.find(({ endedAt }) => endedAt === from);
  if (next.active || !resumed || isSameData(resumed.schedule, ownSchedule(old))) return {};
  const run = { schedule: null, endedAt: before };
  return { restedSchedules: endedBy(rested, addMinutes(before, -1))?.concat(run) };
}

/** Leaves everything before `from` to the schedule of `old`. */
export function takeOver(
  records: Records,
  old: Reminder,
  next: Reminder,
  from: LocalTime,
): Reminder {
  const ending = presentSchedule(old);
  const last = timetablesOf(records, old).at(-1)?.last;
  if (ending && last && last < from) ending.lastSlot = last;
  return {
    ...next,
    ...(!old.asNeeded && !next.asNeeded && noteRest(old, next, from)),
    pastSchedules: endSchedule(old.pastSchedules, ending, presentSchedule(next), from),
  };
}

/** A dose that is due at `at`, and the `slot` that the new schedule has for it. */
interface Dose extends SlotOverride {
  mark?: OccurrenceMark;
}

/** The doses that both schedules have, from the day before `from` until the day after `to`. */
function sharedDoses(
  records: Records,
  old: Reminder,
  edited: Reminder,
  [from, to]: [LocalTime, LocalTime],
): Dose[] {
  const [before, after] = [timetableOf(old), timetableOf(edited)];
  const pairs = pairTimes(before.times, after.times);
  const first = atClock(addDays(dayOf(from), -1), START_OF_DAY);
  const last = atClock(addDays(dayOf(to), 1), END_OF_DAY);
  const free = new Set(
    timetableSlots(after, addMinutes(first, -DAY_MINUTES), addMinutes(last, DAY_MINUTES)),
  );
  const claim = (slot: LocalTime): LocalTime | undefined => (free.delete(slot) ? slot : undefined);
  return timetableSlots({ ...before, overrides: [] }, first, last)
    .flatMap((usual) => {
      const time = pairs.get(clockOf(usual));
      return time
        ? { usual, time, shifted: claim(addMinutes(usual, shiftMinutes(clockOf(usual), time))) }
        : [];
    })
    .flatMap(({ usual, time, shifted }) => {
      // Over midnight, the next day may not be one of the repeat's.
      const slot = shifted ?? claim(atClock(dayOf(usual), time));
      const at = before.overrides.find((override) => override.slot === usual)?.at ?? usual;
      const mark = markOf(records, old.id, at);
      return slot && (mark || at >= from || hasSlot(records, old, at)) ? { at, slot, mark } : [];
    });
}

/** Takes a dose that was already due out of the past schedule that holds it. */
function postpone(past: Reminder['pastSchedules'], dose: Dose): Reminder['pastSchedules'] {
  const holder = past?.find(({ endedAt }) => endedAt > dose.at);
  return past?.map((period) => {
    const { schedule } = period;
    if (period !== holder || !schedule) return period;
    const overrides = [...(schedule.overrides ?? []), { slot: dose.at, at: dose.at }].map(
      ({ slot, at }) => ({ slot, at: at === dose.at ? dose.slot : at }),
    );
    return { ...period, schedule: { ...schedule, overrides } };
  });
}

/**
 * Applies a repeat's new schedule from the next dose. A dose takes its new time if that is still to
 * come, unless it is past and recorded. Any other stays where it was, and does not come up again.
 */
export function rescheduleRepeat(
  records: Records,
  old: Reminder,
  edited: Reminder,
  now: Moment,
): Records {
  const from = nextMinute(old, now);
  if (old.asNeeded || edited.asNeeded)
    return { ...records, reminders: records.reminders.put([takeOver(records, old, edited, from)]) };
  const ahead = marksSince(records.occurrenceMarks, old.id, dayOf(from)).filter(
    ({ slot }) => slot >= from,
  );
  const lastMarked = ahead.map(({ slot }) => slot).reduce(later, from);
  const doses = sharedDoses(records, old, edited, [from, lastMarked]);
  const moving = doses.filter(
    ({ at, slot, mark }) => slot >= from && (at >= from || (!mark && old.active)),
  );
  const overrides = doses
    .filter((dose) => dose.at !== dose.slot && !moving.includes(dose))
    .map(({ slot, at }) => ({ slot, at }));
  const next = { ...edited, overrides: overrides.length > 0 ? overrides : undefined };
  const reminder = takeOver(records, old, next, from);
  const postponed = moving.filter(({ at }) => at < from);
  reminder.pastSchedules = postponed.reduce(postpone, reminder.pastSchedules);

  const marks = ahead.flatMap((mark) => {
    const dose = doses.find((each) => each.mark === mark);
    // A skip of a dose that no longer comes means nothing, whereas a tick is what happened.
    const stillComes = timetableSlots(timetableOf(next), mark.slot, mark.slot).length > 0;
    if (!dose) return mark.state === 'done' || stillComes ? mark : [];
    return moving.includes(dose) ? { ...mark, slot: dose.slot } : mark;
  });
  return replaceMarks({ ...records, reminders: records.reminders.put([reminder]) }, ahead, marks);
}

/** A one-off that was ticked rings again at a time still to come. At a past one, the tick follows. */
export function rescheduleOneOff(
  records: Records,
  old: Reminder,
  edited: Reminder,
  now: Moment,
): Records {
  const [before, after] = [timetableOf(old), timetableOf(edited)];
  const moves = [...pairTimes(before.times, after.times)].flatMap(([from, to]) => {
    const mark = markOf(records, old.id, atClock(before.start, from));
    const slot = atClock(after.start, to);
    return mark && slot <= now.local && !markOf(records, old.id, slot) ? { mark, slot } : [];
  });
  return replaceMarks(
    { ...records, reminders: records.reminders.put([edited]) },
    moves.map(({ mark }) => mark),
    moves.map(({ mark, slot }) => ({ ...mark, slot })),
  );
}
