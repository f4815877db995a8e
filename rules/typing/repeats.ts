import * as v from 'valibot';
import { timesOf } from '@/rules/habits/kinds';
import { MAX_TIMES_PER_MONTH } from '@/rules/habits/schema';
import { repeatAfterSchema } from '@/rules/recurrence/repeatAfter';
import { MAX_INTERVAL } from '@/rules/recurrence/schema';
import { dayOf } from '@/rules/time/localTime';
import { dayNamed, NAMED_DATE } from './calendar';
import type { Meaning } from './meaning';
import {
  type Doubt,
  endsClause,
  type Groups,
  isTalkedAbout,
  type Phrase,
  type Setting,
} from './phrase';
import {
  AND,
  DAY_PART,
  FULL_WEEKDAY,
  MONTH,
  NUMBER,
  numberOf,
  ORDINAL,
  roughTimesIn,
  SPAN_UNIT,
  spanOf,
  THROUGH,
  WEEKDAY,
  weekdaysIn,
} from './vocabulary';

const EVERY = '(?:every|each)';
const HOW_MANY = `(?:(other|${ORDINAL}|${NUMBER}) )?`;
const DAYS = `(?:${WEEKDAY}${THROUGH}${WEEKDAY}|${FULL_WEEKDAY}s|${WEEKDAY}|(?:week|work|working) ?days?|weekends?)`;
const DAY_LIST = `${DAYS}(?:(?:${AND}| )${DAYS})*`;
const DAY_PARTS = `${DAY_PART}s?(?:${AND}${DAY_PART}s?)*`;
const MONTHLY = `(?:${EVERY} ${HOW_MANY}month(?:s)?|monthly|once a month)`;
const IN_MONTH = `(${ORDINAL}|last)(?: (${WEEKDAY}|day))?`;
const AFTER_DONE =
  "(?:after|from)(?: when)?(?: it is| it was| it'?s)?(?: last)? (?:done|completed|completion)";
const WORKING_DAYS = [1, 2, 3, 4, 5];
const WEEK = [0, 1, 2, 3, 4, 5, 6];

function every(count: string | undefined, unit: string): Meaning | null {
  const span = spanOf(count ? numberOf(count) : 1, unit);
  const inWeeks = /^[wf]/.test(unit);
  const interval = 'months' in span ? span.months : span.days / (inWeeks ? 7 : 1);
  if (interval < 1 || interval > MAX_INTERVAL) return null;
  if ('months' in span) return { repeat: { kind: 'monthly', interval } };
  return { repeat: { kind: inWeeks ? 'weekly' : interval > 1 ? 'everyNDays' : 'daily', interval } };
}

function daysOfList(list: string): number[] {
  const days = weekdaysIn(list);
  for (const range of list.match(new RegExp(`${WEEKDAY}${THROUGH}${WEEKDAY}`, 'g')) ?? []) {
    const [from, to] = weekdaysIn(range);
    for (let day = from!; day !== to; day = (day + 1) % 7) days.push(day);
  }
  if (/(?:week|work|working) ?day/.test(list)) days.push(...WORKING_DAYS);
  if (list.includes('weekend')) days.push(6, 0);
  return WEEK.filter((day) => days.includes(day));
}

function weeklyOn(list: string, count?: string, parts?: string): Meaning | null {
  const repeat = every(count, 'week')?.repeat;
  return repeat
    ? { repeat: { ...repeat, weekdays: daysOfList(list) }, roughTimes: roughTimesIn(parts) }
    : null;
}

function monthlyOn(place: string, day: string | undefined, count?: string): Meaning | null {
  const repeat = every(count, 'month')?.repeat;
  const [weekday] = weekdaysIn(day ?? '');
  const number = place === 'last' ? -1 : numberOf(place);
  if (!repeat || number === 0 || number > 31) return null;
  if (weekday === undefined) return { repeat: { ...repeat, monthDay: number < 0 ? 31 : number } };
  const nth = ([1, 2, 3, 4, -1] as const).find((choice) => choice === number);
  return nth ? { repeat: { ...repeat, nthWeekday: { nth, weekday } } } : null;
}

/** With no "every", days repeat when they are plural, or a list that is not just two in a row. */
function bareDayList([list, parts]: Groups, setting: Setting): Meaning | null {
  const days = daysOfList(list!);
  const isRange = new RegExp(THROUGH).test(list!);
  const inARow = days.length === 2 && [1, 6].includes(days[1]! - days[0]!);
  const listed =
    weekdaysIn(list!).length > 1 && (isRange ? days.length >= 5 && days[0] === 1 : !inARow);
  const plural = /(?:day|end)s\b/.test(list!) || parts?.endsWith('s');
  const oneWeek =
    /\b(?:this|next|from) +$/.test(setting.before) || /^ (?:this|next) week/.test(setting.after);
  const repeats = (plural || listed) && !oneWeek && endsClause(setting) && !isTalkedAbout(setting);
  if (!repeats) return null;
  const { repeat } = setting.known;
  // An "every week" elsewhere in the line is the same repeat, not a second one.
  return repeat?.kind === 'weekly' && !repeat.weekdays
    ? { onlyOn: days, roughTimes: roughTimesIn(parts) }
    : weeklyOn(list!, undefined, parts);
}

function numberOfTimes(often: string): number {
  return often === 'twice' ? 2 : numberOf(often.split(/ |x$/)[0]!);
}

function severalTimes([often, unit]: Groups, { line }: Setting): Meaning | null {
  const times = numberOfTimes(often!);
  if (unit!.startsWith('month')) {
    return times >= 1 && times <= MAX_TIMES_PER_MONTH
      ? { type: 'habit', repeat: { kind: 'daily', timesPerMonth: times } }
      : null;
  }
  if (unit!.startsWith('week')) {
    // With its days named, as in "twice a week on Tue and Thu", the number adds nothing.
    if (weekdaysIn(line).length === times) return {};
    return times >= 1 && times < 7
      ? { type: 'habit', repeat: { kind: 'daily', timesPerWeek: times } }
      : null;
  }
  return { ...every(undefined, 'day'), timesADay: times };
}

function exceptions([list]: Groups, { known: { repeat } }: Setting): Meaning | null {
  const days = repeat?.kind === 'daily' && !timesOf(repeat) ? WEEK : (repeat?.weekdays ?? []);
  const onlyOn = days.filter((day) => !daysOfList(list!).includes(day));
  return onlyOn.length > 0 ? { onlyOn } : null;
}

function yearlyOn([date]: Groups, { now }: Setting): Meaning | null {
  const day = dayNamed(date!, dayOf(now));
  return day ? { ...every(undefined, 'year'), day } : null;
}

function everyNth([place, day]: Groups, setting: Setting): Meaning | Doubt | null {
  if (day && numberOf(place!) === 2)
    return { doubt: `For “${setting.asTyped}”, write “every other” or add “of the month”.` };
  return day || endsClause(setting) ? monthlyOn(place!, day) : null;
}

function adverb([word]: Groups, setting: Setting): Meaning | null {
  if (!endsClause(setting) || isTalkedAbout(setting)) return null;
  if (word === 'nightly') return { ...every(undefined, 'day'), roughTimes: roughTimesIn(word) };
  return every(undefined, word === 'annually' ? 'year' : word!);
}

function afterDone([count = '1', unit]: Groups): Meaning | null {
  const repeatAfter = { unit, interval: numberOf(count) };
  return v.is(repeatAfterSchema, repeatAfter) ? { type: 'task', repeatAfter } : null;
}

export const REPEAT_PHRASES: Phrase[] = [
  {
    pattern: `(?:${EVERY} |a |(?=${NUMBER} ))${HOW_MANY}(day|week|month|year)s?,? ${AFTER_DONE}`,
    read: (groups, setting) => (endsClause(setting) ? afterDone(groups) : null),
  },
  {
    pattern: `(?:on )?(?:the |${EVERY} )?${IN_MONTH},? (?:of )?${MONTHLY}`,
    read: ([place, day, count]) => monthlyOn(place!, day, count),
  },
  {
    pattern: `${MONTHLY},? (?:on )?(?:the )?${IN_MONTH}(?! (?:of )?${MONTH}\\b)`,
    read: ([count, place, day]) => monthlyOn(place!, day, count),
  },
  {
    pattern: `(?:on )?(?:the |(${EVERY}) )?${IN_MONTH} of (?:the )?month`,
    read: ([each, place, day]) => (each || (day && day !== 'day') ? monthlyOn(place!, day) : null),
  },
  {
    pattern: `${EVERY} (${NAMED_DATE})`,
    read: yearlyOn,
  },
  {
    pattern: `${EVERY} (${ORDINAL}|last)(?: (${WEEKDAY}))?`,
    read: everyNth,
  },
  {
    pattern: `(?:${EVERY} ${HOW_MANY}(?:weeks? (?:on )?)?|(?:once a week|weekly|(fortnightly|every fortnight)) (?:on )?)(${DAY_LIST})(?: (${DAY_PARTS}))?`,
    read: ([count, fortnightly, list, parts]) => weeklyOn(list!, fortnightly ? '2' : count, parts),
  },
  {
    pattern: `(?:on )?(${DAY_LIST}),? ${EVERY} ${HOW_MANY}weeks?`,
    read: ([list, count]) => weeklyOn(list!, count),
  },
  {
    pattern: `${EVERY} (other )?(${DAY_PARTS})`,
    read: ([other, parts]) => ({ ...every(other && '2', 'day'), roughTimes: roughTimesIn(parts) }),
  },
  {
    pattern: `(?:(?:once )?${EVERY} ?${HOW_MANY}|once (?:a|per) )(${SPAN_UNIT})s?`,
    read: ([count, unit], setting) =>
      /^everyday$/i.test(setting.asTyped) && !endsClause(setting) ? null : every(count, unit!),
  },
  {
    pattern: String.raw`(twice|${NUMBER} times|\d\d? ?x)(?: (?:a |per )?| ?/ ?)(day|daily|week|weekly|month|monthly)`,
    read: severalTimes,
  },
  {
    pattern: '(daily|nightly|weekly|fortnightly|monthly|quarterly|yearly|annually)',
    read: adverb,
  },
  { pattern: `(?:on |at )?(${DAY_LIST})(?: (${DAY_PARTS}))?`, read: bareDayList },
  { pattern: `(?:except|but not|apart from)(?: on)? (${DAY_LIST})`, read: exceptions },
];
