import { newItem } from '@/rules/planner/newItem';
import { type DatedItem, isDated } from '@/rules/planner/occurrences';
import type { Records } from '@/rules/records/records';
import { type Recurrence, repeating } from '@/rules/recurrence/schema';
import { addDays, dateOf, type Day, weekdayOf } from '@/rules/time/days';
import { addMinutes, atClock, dayOf, makeClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { billsPaidSince } from './bills';
import { createMaker, type Maker } from './maker';
import { reminderFrom, usualYears } from './records';
import { BILLS, ITEMS, REMINDERS } from './words';

/** Not that of the usual records, so that the ids differ from theirs. */
const SEED = 4_815_162;

type RuleMaker = (start: Day, make: Maker) => Recurrence;

function series(count: number, ruleFrom: RuleMaker, make: Maker): DatedItem[] {
  return Array.from({ length: count }, () => {
    const day = addDays(make.now.today, -365 - make.below(9 * 365));
    const start = addMinutes(atClock(day, makeClock(7)), make.below(28) * 30);
    const title = make.oneOf(ITEMS.event);
    const [end, recurrence] = [addMinutes(start, 30), ruleFrom(day, make)];
    return newItem({ type: 'event', title, start, end, recurrence, alerts: [10] }, make);
  }).filter(isDated);
}

function anyRule(start: Day, { oneOf, below }: Maker): Recurrence {
  const weekday = weekdayOf(start);
  return oneOf([
    repeating('daily'),
    repeating('everyNDays', { interval: 2 + below(9) }),
    repeating('weekly', { interval: 1 + below(2), weekdays: [weekday, (weekday + 3) % 7] }),
    // Libraries skip a month that is too short, where Daykeep takes its last day.
    repeating('monthly', { monthDay: Math.min(dateOf(start), 28) }),
  ]);
}

function birthday(start: Day): Recurrence {
  return repeating('monthly', { interval: 12, monthDay: dateOf(start) });
}

function finishedCourse(start: Day, { below }: Maker): Recurrence {
  return repeating('weekly', below(2) ? { until: addDays(start, 180) } : { count: 12 });
}

/** Events of every kind of rule, begun one to ten years ago and still going. */
export function repeatingItems(count: number, now: Moment): DatedItem[] {
  return series(count, anyRule, createMaker(now, SEED));
}

/** Ten usual years, with 3,000 imported repeating events, 600 one-off reminders and 25 bills. */
export function crowdedDecade(now: Moment): Records {
  const usual = usualYears(10, now);
  const make = createMaker(now, SEED);
  const imported = [
    ...series(40, anyRule, make),
    ...series(460, birthday, make),
    ...series(2500, finishedCourse, make),
  ];
  const oneOffs = Array.from({ length: 600 }, (_, i) => ({
    ...reminderFrom(addDays(now.today, 365 - i * 6), i % REMINDERS.length, make),
    recurrence: null,
  }));
  const ticks = oneOffs
    .filter(({ at }) => dayOf(at) < now.today)
    .map(({ id, at }) => ({ ownerId: id, slot: at, state: 'done' as const, at }));
  const more = billsPaidSince(addDays(now.today, -3650), 25 - BILLS.length, make);
  return {
    ...usual,
    plannerItems: usual.plannerItems.add(imported),
    reminders: usual.reminders.add(oneOffs),
    occurrenceMarks: usual.occurrenceMarks.add(ticks),
    bills: usual.bills.add(more.bills),
    billPayments: usual.billPayments.add(more.billPayments),
  };
}
