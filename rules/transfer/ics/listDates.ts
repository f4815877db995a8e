import type { Steps } from '@/rules/steps';
import { type Day, earlier, later, makeDay, yearOf } from '@/rules/time/days';
import {
  atClock,
  dayOf,
  END_OF_DAY,
  LAST_TIME,
  type LocalTime,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { expandRule } from './expandRule';
import type { Rule } from './rule';

const MAX_LISTED_DATES = 1000;
/** How many years ahead a rule is followed. */
const YEARS_IF_ENDLESS = 10;
const YEARS_IF_ENDING = 100;

export interface Listing {
  times: LocalTime[];
  /** False when the rule has times besides these. */
  whole: boolean;
}

/** Stops once it has more than `limit`. */
function* collect(periods: Iterable<LocalTime[]>, limit: number): Steps<LocalTime[]> {
  const times: LocalTime[] = [];
  for (const period of periods) {
    times.push(...period.slice(0, limit + 1));
    if (times.length > limit) break;
    yield;
  }
  return times;
}

/** A rule's times one by one. When there are too many, those still to come are preferred. */
export function* listDates(
  rule: Rule,
  start: LocalTime,
  until: LocalTime,
  today: Day,
): Steps<Listing> {
  const ends = rule.count !== null || until < LAST_TIME;
  const year = yearOf(later(dayOf(start), today)) + (ends ? YEARS_IF_ENDING : YEARS_IF_ENDLESS);
  const last = earlier(
    until,
    atClock(makeDay(Math.min(year, yearOf(LAST_TIME)), 12, 31), END_OF_DAY),
  );
  const ruled = yield* collect(expandRule(rule, start, start, last), MAX_LISTED_DATES);
  const times = ruled[0] === start ? ruled : [start, ...ruled];
  if (times.length <= MAX_LISTED_DATES)
    return { times, whole: last === until || ruled.length === rule.count };
  const coming = expandRule(rule, start, atClock(today, START_OF_DAY), last);
  const upcoming = dayOf(start) < today ? yield* collect(coming, MAX_LISTED_DATES) : [];
  const kept = upcoming.length > 0 ? upcoming : times;
  return { times: kept.slice(0, MAX_LISTED_DATES), whole: false };
}

/** Takes from `times` those at which a rule falls. */
export function* removeDates(
  times: Set<LocalTime>,
  rule: Rule,
  start: LocalTime,
  until: LocalTime,
): Steps<void> {
  const [from, to] = [[...times].reduce(earlier, LAST_TIME), [...times].reduce(later, start)];
  for (const period of expandRule(rule, start, from, earlier(to, until))) {
    for (const time of period) times.delete(time);
    yield;
  }
}
