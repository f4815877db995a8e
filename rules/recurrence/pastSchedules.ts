import * as v from 'valibot';
import { localTimeField } from '@/rules/records/fields';
import { isSameData } from '@/rules/sameData';
import { FIRST_TIME, LAST_TIME, type LocalTime } from '@/rules/time/localTime';

/**
 * What ruled a reminder, habit or bill before its present schedule. Each holds from the end of the
 * one before it, so none overlap, and the record's own fields hold from the end of the last.
 */
export interface PastSchedule<Schedule> {
  /** Null for a pause. */
  schedule: Schedule | null;
  /** The first minute that it no longer rules. */
  endedAt: LocalTime;
}

/** Oldest first. */
export type PastSchedules<Schedule> = PastSchedule<Schedule>[] | undefined;

export interface SchedulePeriod<Schedule> extends PastSchedule<Schedule> {
  beganAt: LocalTime;
}

export function pastSchedulesField<Schedule>(
  schedule: v.GenericSchema<unknown, Schedule>,
): v.OptionalSchema<v.GenericSchema<unknown, PastSchedule<Schedule>[]>, undefined> {
  return v.optional(
    v.pipe(
      v.array(v.object({ schedule: v.nullable(schedule), endedAt: localTimeField })),
      v.check(
        (past) => past.every(({ endedAt }, i) => i === 0 || past[i - 1]!.endedAt < endedAt),
        'These are not in order.',
      ),
    ),
  );
}

/** When the present schedule, or the present pause, began. */
export function presentSince(past: PastSchedules<unknown>): LocalTime {
  return past?.at(-1)?.endedAt ?? FIRST_TIME;
}

/** All of time in order. `present` is null while the record is paused. */
export function schedulePeriods<Schedule>(
  past: PastSchedules<Schedule>,
  present: Schedule | null,
): SchedulePeriod<Schedule>[] {
  return [...(past ?? []), { schedule: present, endedAt: LAST_TIME }].map((period, i, all) => ({
    ...period,
    beganAt: all[i - 1]?.endedAt ?? FIRST_TIME,
  }));
}

/**
 * The past after `ending` gives way to `next`, either of which is null for a pause. It only ever
 * adds to the past, and a change that is taken back before it has ruled leaves no trace.
 */
export function endSchedule<Schedule>(
  past: PastSchedules<Schedule>,
  ending: Schedule | null,
  next: Schedule | null,
  at: LocalTime,
): PastSchedules<Schedule> {
  const ended = [...(past ?? [])];
  if (at > presentSince(past)) ended.push({ schedule: ending, endedAt: at });
  if (ended.length > 0 && isSameData(ended.at(-1)!.schedule, next)) ended.pop();
  return ended.length > 0 ? ended : undefined;
}

/** How a record stood at a time, if it has been changed since. `schedule` is the last that ruled. */
export function scheduleAt<Schedule>(
  past: PastSchedules<Schedule>,
  at: LocalTime,
): { pastSchedules: PastSchedules<Schedule>; isPaused: boolean; schedule?: Schedule } | undefined {
  const index = past?.findIndex(({ endedAt }) => endedAt > at) ?? -1;
  if (!past || index < 0) return undefined;
  return {
    pastSchedules: index > 0 ? past.slice(0, index) : undefined,
    isPaused: !past[index]!.schedule,
    schedule: past.slice(0, index + 1).findLast(({ schedule }) => schedule)?.schedule ?? undefined,
  };
}

interface ScheduleHistory<Schedule> {
  pastSchedules?: PastSchedules<Schedule>;
  /** What its own fields held in a pause, up to each edit or resumption. These rule nothing. */
  restedSchedules?: PastSchedules<Schedule>;
}

/** A pause has no schedule, so a change in one notes what it found, in case the clock is wrong. */
export function endRest<Schedule>(
  { pastSchedules, restedSchedules }: ScheduleHistory<Schedule>,
  resting: Schedule,
  at: LocalTime,
): PastSchedules<Schedule> {
  if (at <= presentSince(pastSchedules) || at <= presentSince(restedSchedules))
    return restedSchedules;
  return [...(restedSchedules ?? []), { schedule: resting, endedAt: at }];
}

/** As `scheduleAt`, but in a pause `schedule` is the one that was waiting to rule. */
export function standingAt<Schedule>(
  { pastSchedules, restedSchedules }: ScheduleHistory<Schedule>,
  at: LocalTime,
): (ScheduleHistory<Schedule> & { isPaused: boolean; schedule?: Schedule }) | undefined {
  const [then, rest] = [scheduleAt(pastSchedules, at), scheduleAt(restedSchedules, at)];
  if (!rest) return then;
  const stood = { pastSchedules, isPaused: true, ...then, restedSchedules: rest.pastSchedules };
  return stood.isPaused ? { ...stood, schedule: rest.schedule } : stood;
}

/** For a clock that was ahead: every change dated after `at` counts as made then. */
export function endedBy<Schedule>(
  past: PastSchedules<Schedule>,
  at: LocalTime,
): PastSchedules<Schedule> {
  const index = past?.findIndex(({ endedAt }) => endedAt >= at) ?? -1;
  return past && index >= 0 ? [...past.slice(0, index), { ...past[index]!, endedAt: at }] : past;
}
