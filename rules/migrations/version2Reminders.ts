import * as v from 'valibot';
import { clockField, localTimeField } from '@/rules/records/fields';
import type { Loose } from '@/rules/records/parse';
import { nextOccurrences } from '@/rules/recurrence/expand';
import type { PastSchedule } from '@/rules/recurrence/pastSchedules';
import { recurrenceSchema, repeating } from '@/rules/recurrence/schema';
import { later } from '@/rules/time/days';
import {
  atClock,
  clockOf,
  dayOf,
  FIRST_TIME,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';

const scheduleSchema = v.object({
  at: localTimeField,
  recurrence: v.nullable(recurrenceSchema),
  times: v.optional(v.array(clockField)),
  since: v.optional(localTimeField),
  counted: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

export const reminderSchemaV1 = v.looseObject({
  id: v.string(),
  ...scheduleSchema.entries,
  active: v.boolean(),
  pastSchedules: v.optional(
    v.array(v.object({ ...scheduleSchema.entries, endedAt: localTimeField })),
  ),
});

type ReminderV1 = v.InferOutput<typeof reminderSchemaV1>;
type ScheduleV1 = v.InferOutput<typeof scheduleSchema>;

/** The first `limit` times from `from` on, as version 1 worked them out apart from the count. */
function slotsOf(
  schedule: ScheduleV1,
  from: LocalTime,
  end: LocalTime,
  limit: number,
): LocalTime[] {
  const { at, recurrence, since = at } = schedule;
  const times = schedule.times?.length ? [...new Set(schedule.times)].sort() : [clockOf(at)];
  const rule = { ...(recurrence ?? repeating('daily', { until: dayOf(at) })), count: undefined };
  const first = [at, since, from].reduce(later);
  return nextOccurrences(rule, dayOf(at), dayOf(first), Math.ceil(limit / times.length) + 1)
    .flatMap((day) => times.map((time) => atClock(day, time)))
    .filter((slot) => slot >= first && slot < end)
    .slice(0, Math.max(limit, 0));
}

/** Every time of a schedule that has a count. */
function courseOf(schedule: ScheduleV1, end: LocalTime): LocalTime[] | undefined {
  const count = schedule.recurrence?.count;
  return count ? slotsOf(schedule, FIRST_TIME, end, count - (schedule.counted ?? 0)) : undefined;
}

/** Version 2 derives how much of a course is used up. The rest makes it end where it did. */
function countedBefore(reminder: ReminderV1, marked: LocalTime[]): number | undefined {
  const { at, recurrence, active, counted, pastSchedules } = reminder;
  const count = recurrence?.count;
  if (!count || !active) return pastSchedules ? undefined : counted;
  const from = atClock(dayOf(at), START_OF_DAY);
  const present = courseOf(reminder, LAST_TIME) ?? [];
  const past = (pastSchedules ?? []).flatMap(
    (old) => courseOf(old, old.endedAt) ?? slotsOf(old, from, old.endedAt, count),
  );
  const known = new Set([...marked, ...past, ...present].filter((slot) => slot >= from));
  const cutOffByEndDate = Math.max(count - (counted ?? 0) - present.length, 0);
  const rest = count - known.size - cutOffByEndDate;
  return (present.length > 0 ? rest : Math.max(rest, 0)) || undefined;
}

/** `marked` holds the times of the reminder that were ticked or skipped. */
export function reminderToVersion2(reminder: ReminderV1, marked: LocalTime[]): Loose {
  const { since, counted, pastSchedules = [], ...rest } = reminder;
  const past: PastSchedule<Loose & { overrides?: Loose[] }>[] = [];
  function add(schedule: Loose | null, endedAt: LocalTime): void {
    if (endedAt > (past.at(-1)?.endedAt ?? FIRST_TIME)) past.push({ schedule, endedAt });
  }
  /** What had been a repeat could be made a one-off inside its own past. */
  function keepOneOff(oneOff: ScheduleV1): void {
    for (const at of oneOff.recurrence ? [] : slotsOf(oneOff, FIRST_TIME, LAST_TIME, Infinity)) {
      const holder = past.find(({ endedAt }) => endedAt > at);
      if (!holder) continue;
      const { overrides = [], ...schedule } = holder.schedule ?? { at, recurrence: null };
      holder.schedule = { ...schedule, overrides: [...overrides, { slot: at, at }] };
    }
  }
  for (const old of pastSchedules) {
    keepOneOff(old);
    const { at, recurrence, times, endedAt } = old;
    const course = courseOf(old, endedAt);
    if (old.since) add(null, old.since);
    add(course?.length === 0 ? null : { at, recurrence, times, lastSlot: course?.at(-1) }, endedAt);
  }
  if (since && (reminder.active || !reminder.recurrence)) add(null, since);
  if (reminder.active) keepOneOff(reminder);
  return {
    ...rest,
    pastSchedules: past.length > 0 ? past : undefined,
    countedBefore: countedBefore(reminder, marked),
  };
}
