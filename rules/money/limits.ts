import { type Records, withSettings } from '@/rules/records/records';
import { endedBy, endSchedule, presentSince } from '@/rules/recurrence/pastSchedules';
import { trustedNow } from '@/rules/time/clockLog';
import { type Day, type Month, startOfMonth } from '@/rules/time/days';
import { atClock, type LocalTime, START_OF_DAY } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import type { Limit } from './schema';

function firstMinuteOf(month: Day | Month): LocalTime {
  return atClock(startOfMonth(month), START_OF_DAY);
}

/** What a category's limit, or the budget, was in a month. */
export function limitIn(limit: Limit | undefined, month: Month): number | undefined {
  const past = limit?.pastLimits?.find(({ endedAt }) => firstMinuteOf(month) < endedAt);
  return (past ? past.schedule : limit)?.monthlyLimitMinor;
}

/** The new amount, or the lack of one, holds from this month. */
export function changeLimit(
  { device }: Records,
  old: Limit | undefined,
  monthlyLimitMinor: number | undefined,
  now: Moment,
): Limit {
  const [was, becomes] = [old?.monthlyLimitMinor, monthlyLimitMinor].map((amount) =>
    amount ? { monthlyLimitMinor: amount } : null,
  );
  const from = firstMinuteOf(trustedNow(device.clock, now).today);
  return { monthlyLimitMinor, pastLimits: endSchedule(old?.pastLimits, was!, becomes!, from) };
}

export function setBudget(records: Records, amountMinor: number | undefined, now: Moment): Records {
  return withSettings(records, {
    budget: changeLimit(records, records.settings.budget, amountMinor, now),
  });
}

/** After a clock that was ahead: what was set in a month still to come holds from this one. */
export function rewindLimits(records: Records, { today }: Moment): Records {
  const from = firstMinuteOf(today);
  const isAhead = ({ pastLimits }: Limit): boolean => presentSince(pastLimits) > from;
  const rewound = <Own extends Limit>(limit: Own): Own => ({
    ...limit,
    pastLimits: endedBy(limit.pastLimits, from),
  });
  const { categories, settings } = records;
  const next = { ...records, categories: categories.put(categories.filter(isAhead).map(rewound)) };
  return settings.budget && isAhead(settings.budget)
    ? withSettings(next, { budget: rewound(settings.budget) })
    : next;
}
