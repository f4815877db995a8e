import { addDays, type Day, earlier, weekdayOf } from '@/rules/time/days';
import {
  addMinutes,
  atClock,
  type Clock,
  clockOf,
  dayOf,
  type LocalTime,
  minutesToClock,
  START_OF_DAY,
} from '@/rules/time/localTime';
import { timeInUserDay, userDayOf } from '@/rules/time/moment';
import { dayNamed, NAMED_DATE } from './calendar';
import { CLOCK, DURATION, minutesFromNow, NOON, readClock, readDuration } from './clocks';
import type { ZonedInstant } from './phrase';
import { simplify } from './title';
import {
  DAY_PART,
  FULL_WEEKDAY,
  NUMBER,
  numberOf,
  roughTimesIn,
  WEEKDAY,
  weekdaysIn,
} from './vocabulary';

function phrase(pattern: string): RegExp {
  return new RegExp(`(?:^|,? )(${pattern})(?=$|[ ,]|:(?!\\d))[,:]?`, 'i');
}

const THAT_PART = `(?: (?:in the |at )?${DAY_PART})?`;
const PLAINLY_PAST = phrase(
  [
    `today|this ${DAY_PART}|last night`,
    `(?:(?:(?:the )?day before )?yesterday|last ${WEEKDAY}|(?:${NUMBER}|a) (?:day|week)s? ago)${THAT_PART}`,
    `${DURATION} ago`,
  ].join('|'),
);
const PAST_IF_DONE = phrase(
  `(?<!\\b(?:by|before|until|for|next|every) )(?:tonight|on ${WEEKDAY}|${FULL_WEEKDAY}|(?:on )?${NAMED_DATE})${THAT_PART}$`,
);
const PLAIN_TIME = String.raw`(?:(?:at|@) ?)?(?:\d\d?(?:[:.]\d\d)? ?[ap]\.?m\.?|(?<!sle(?:ep|pt):? )\d\d?:\d\d)`;
const SURE_TIME = phrase(PLAIN_TIME);
/** Beside a price, "at 2.50" is no time. Beside a reading it is. */
const LIKELY_TIME = phrase(`(?:at|@) ?${CLOCK}|${PLAIN_TIME}`);

/** When something was done, as its line tells it. */
export interface Past {
  /** The line without the words that say when. */
  rest: string;
  words: string[];
  /** The user's day, if the line names one. */
  day?: Day;
  at: LocalTime;
}

interface PastOptions {
  now: LocalTime;
  today: Day;
  dayEnd?: Clock;
  moment?: ZonedInstant;
  /** The line is surely about the past, so "Monday" is the last one. */
  done: boolean;
  /** The record keeps its time of day. */
  timed?: boolean;
  /** The day to take if the line names none. */
  otherwise?: Day;
}

function pastDay(words: string, today: Day): Day | null {
  if (/^(?:today|this|tonight)/.test(words)) return today;
  if (words.includes('before yesterday')) return addDays(today, -2);
  if (/^(?:yesterday|last night)/.test(words)) return addDays(today, -1);
  const [, count, unit] = /^(.+) (day|week)s? ago/.exec(words) ?? [];
  if (count) return addDays(today, -numberOf(count) * (unit === 'week' ? 7 : 1));
  const [weekday] = weekdaysIn(words);
  if (weekday === undefined) return dayNamed(new RegExp(NAMED_DATE).exec(words)![0], today, true);
  const back = (weekdayOf(today) - weekday + 7) % 7;
  return addDays(today, back === 0 && words.startsWith('last') ? -7 : -back);
}

/** A few minutes are forgiven, since people round and a monitor has its own clock. */
export function isAhead(moment: LocalTime, now: LocalTime): boolean {
  return dayOf(moment) > dayOf(now) || moment > addMinutes(now, 30);
}

/** The latest moment that a time can mean. On an earlier day, "at 8" is in the morning. */
function pastTime(
  words: string,
  dayWords: string,
  day: Day | undefined,
  now: LocalTime,
): LocalTime | null {
  const clock = readClock(words);
  if (!clock) return null;
  const settled = clock.certain
    ? clock
    : readClock(`${words} ${/morning|afternoon|evening|night/.exec(dayWords) ?? ''}`)!;
  const { minutes, certain } = settled;
  const on = (date: Day, minute: number): LocalTime => atClock(date, minutesToClock(minute));
  const smallHours = dayWords.includes('night') && minutes < NOON / 2;
  if (day && smallHours) return earlier(on(addDays(day, 1), minutes), on(dayOf(now), minutes));
  if (day && day < dayOf(now))
    return on(day, certain || minutes >= NOON / 2 ? minutes : minutes + NOON);
  const moments = (day ? [day] : [addDays(dayOf(now), -1), dayOf(now)]).flatMap((date) =>
    (certain ? [minutes] : [minutes, minutes + NOON]).map((minute) => on(date, minute)),
  );
  return moments.filter((moment) => !isAhead(moment, now)).at(-1) ?? moments[0]!;
}

/** Reads "yesterday evening", "2 days ago" and "at 8am". Null if they name no real day or time. */
export function readPast(
  line: string,
  { now, today, dayEnd = START_OF_DAY, moment, done, timed, otherwise }: PastOptions,
): Past | null {
  let rest = line;
  const words: string[] = [];
  function take(pattern: RegExp): string {
    const [whole, said] = pattern.exec(rest) ?? [];
    if (!whole || !said) return '';
    rest = rest.replace(pattern, '').trim();
    words.push(said);
    return simplify(said);
  }
  const plainly = take(PLAINLY_PAST);
  if (new RegExp(`^${DURATION} ago`).test(plainly)) {
    const at = minutesFromNow(-readDuration(plainly.replace(' ago', '')), { now, moment });
    return { rest, words, day: earlier(userDayOf(at, { dayEnd }), today), at };
  }
  const time = done || plainly ? take(timed ? LIKELY_TIME : SURE_TIME) : '';
  const dayWords = plainly || (done ? take(PAST_IF_DONE) : '');
  const day = dayWords ? pastDay(dayWords, today) : otherwise;
  if (day === null) return null;
  // Past midnight, "today" and "yesterday" reach into the small hours of the date after.
  const inThatDay = (at: LocalTime): LocalTime =>
    plainly && today < dayOf(now) && dayOf(at) === day
      ? timeInUserDay(day, clockOf(at), { dayEnd })
      : at;
  if (time) {
    const at = pastTime(time.replace(/^(?:at|@) ?/, ''), dayWords, day, now);
    return at && { rest, words, day, at: isAhead(inThatDay(at), now) ? at : inThatDay(at) };
  }
  const [rough] = roughTimesIn(dayWords) ?? [];
  if (!day || (day === today && !rough)) return { rest, words, day, at: now };
  const at = inThatDay(atClock(day, rough ?? clockOf(now)));
  return { rest, words, day, at: day === today ? earlier(at, now) : at };
}
