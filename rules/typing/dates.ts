import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  endOfMonth,
  monthOf,
  startOfWeek,
  weekdayOf,
  yearOf,
} from '@/rules/time/days';
import { formatDay, weekdayName } from '@/rules/time/wording';
import {
  DATE_NUMBER,
  DAY_THEN_MONTH,
  dayNamed,
  MONTH_THEN_DAY,
  NAMED_DATE,
  nextDayNumbered,
  YEAR,
} from './calendar';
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
  CHORE,
  DAY_PART,
  MEDICINE,
  MONTH,
  NUMBER,
  numberOf,
  ORDINAL,
  roughTimesIn,
  THROUGH,
  WEEKDAY,
  weekdaysIn,
} from './vocabulary';

const LEAD = '(?:(?:due|starting|starts|beginning)(?: on| by| from)?|on|by|for|before|from)';
const TOMORROW = '(?:tomm?orr?ow|tmrw?|tmw|2moro)';
const CLOCK_BEFORE = /(?:\d ?[ap]m|\d:\d\d|\bat \d\d?|noon)[ ,]*$/;
const CLOCK_AFTER = /^[ ,]*(?:(?:at|from|@) *\d|\d[\d.]* ?(?:[ap]m|:\d\d|-)|(?:at )?noon)/;
const PADDED_DATE = /^(?:[0-3]\d\/0\d|0\d\/[0-3]\d)$/;
const FEAST = /\b(?:black|good|easter|palm|ash|shrove|pancake|cyber|taco|mothering|happy) +$/;
const CHORE_AFTER = new RegExp(`^ +${CHORE} `);
/** The start of a film's or a book's name. */
const NAMED_WORK = /\b(?:[Ww]atch|[Rr]ead|[Ss]tream)(?: [A-Z]\w*)+ $/;
const RESCHEDULING = /\b(?:move|change|reschedule|switch|swap|postpone|push)\b/;

type DateReading = Meaning | Doubt | null;

interface DateSetting extends Setting {
  /** A word such as "on", or a time beside it, shows that a date is meant. */
  signalled: boolean;
}

/** "USA Today subscription", "watch Freaky Friday". */
function isInName(setting: Setting): boolean {
  const { asTyped, typedBefore } = setting;
  if (!/^[A-Z][a-z]+$/.test(asTyped) || !typedBefore.trim()) return false;
  return NAMED_WORK.test(typedBefore) || !endsClause(setting);
}

/** A date, with the word that leads to it and the part of the day that follows it. */
function datePhrase(
  core: string,
  read: (groups: Groups, setting: DateSetting) => DateReading,
): Phrase {
  return {
    pattern: `(?:(${LEAD}) )?${core}(?: (?:in the |at )?(${DAY_PART}))?`,
    read([lead, ...groups], setting) {
      if (!lead && isTalkedAbout(setting)) return null;
      const { before, after } = setting;
      const signalled =
        (!!lead && lead !== 'for' && lead !== 'from') ||
        CLOCK_BEFORE.test(before) ||
        CLOCK_AFTER.test(after);
      if (!signalled && isInName(setting)) return null;
      const reading = read(groups, { ...setting, signalled });
      return reading && { roughTimes: roughTimesIn(groups.at(-1)), ...reading };
    },
  };
}

function on(day: Day | null, { asTyped, today }: DateSetting, weekday?: string): DateReading {
  if (!day) return { doubt: `“${asTyped}” is not a date.` };
  if (!weekday || weekdaysIn(weekday)[0] === weekdayOf(day)) return { day };
  return {
    doubt: `${formatDay(day, 'short', today)} is a ${weekdayName(weekdayOf(day))}, so “${asTyped}” was not read.`,
  };
}

function stretch(first: Day | null, last: Day | null, { line, asTyped }: Setting): DateReading {
  if (!first || !last || last <= first || RESCHEDULING.test(line))
    return { doubt: `“${asTyped}” names two days, so neither was read.` };
  return { type: 'event', day: first, span: { days: daysBetween(first, last) + 1 } };
}

/** Works back from the last day, so that a stretch which has begun is not put off for a year. */
function stretchInMonth(
  from: string,
  to: string,
  month: string,
  setting: DateSetting,
): DateReading {
  const last = dayNamed(`${to} ${month}`, setting.today);
  return stretch(last && addDays(last, numberOf(from) - numberOf(to)), last, setting);
}

function stretchBetween([from, to]: Groups, setting: DateSetting): DateReading {
  const first = dayNamed(from!, setting.today);
  return stretch(first, first && dayNamed(to!, first), setting);
}

function namedDate([weekday, words]: Groups, setting: DateSetting): DateReading {
  const couldBeVerb = /\b(?:may|march)\b/.test(words!) && !weekday && !setting.signalled;
  if (couldBeVerb && !endsClause(setting)) return null;
  const { today } = setting;
  const nextLeapYear = Math.ceil((yearOf(today) + 1) / 4) * 4;
  return on(
    dayNamed(words!, today) ?? dayNamed(`${words} ${nextLeapYear}`, today),
    setting,
    weekday,
  );
}

function numericDate(
  [weekday, first, mark, second, year]: Groups,
  setting: DateSetting,
): DateReading {
  const { today, asTyped, signalled } = setting;
  const clear =
    mark === '/'
      ? !!year || ((signalled || !!weekday || PADDED_DATE.test(asTyped)) && endsClause(setting))
      : year?.length === 4;
  if (!clear || (first === '24' && second === '7' && !year)) return null;
  const inOrder = (...numbers: Groups): Day | null =>
    dayNamed(numbers.filter(Boolean).join('/'), today);
  const days = [...new Set([inOrder(second, first, year), inOrder(first, second, year)])].filter(
    (day) => day !== null,
  );
  const fitting = days.filter((day) => !weekday || weekdaysIn(weekday)[0] === weekdayOf(day));
  if (fitting.length < 2) return on(fitting[0] ?? days[0] ?? null, setting, weekday);
  const choices = fitting.map((day) => formatDay(day, 'short', today)).join(' or ');
  return { doubt: `“${asTyped}” could be ${choices}. Write the month’s name.` };
}

/** "9.3." and "9.3.2027": wherever dates are written with dots, the day comes first. */
function dottedDate([weekday, date, month, year]: Groups, setting: DateSetting): DateReading {
  const { before, after, asTyped, today } = setting;
  // "By 9.10." may as well be a time that ends the sentence.
  const clear =
    !!year || /^on /i.test(asTyped) || CLOCK_BEFORE.test(before) || CLOCK_AFTER.test(after);
  if (!clear || Number(month) < 1 || Number(month) > 12) return null;
  return on(dayNamed([month, date, year].filter(Boolean).join('/'), today), setting, weekday);
}

function weekdayAlone([which, name]: Groups, setting: DateSetting): DateReading {
  const { before, after, asTyped, signalled, today } = setting;
  if (!which && FEAST.test(before)) return null;
  const otherWord =
    /(?:^| )(?:[Ss]un|SAT)$/.test(asTyped) || (name === 'sat' && /^ (?:on|by|next)\b/.test(after));
  const opensChore = !before.trim() && CHORE_AFTER.test(after);
  if (!which && !signalled && !opensChore && (otherWord || !endsClause(setting))) return null;
  const day = dayNamed(which === 'next' ? `next ${name}` : name!, today);
  return day ? { day, byWeekday: !which } : null;
}

function weekdayOfNextWeek([name]: Groups, { today }: DateSetting): DateReading {
  return { day: addDays(startOfWeek(today, 1), 7 + ((weekdaysIn(name!)[0]! + 6) % 7)) };
}

function relativeDay([words]: Groups, setting: DateSetting): DateReading {
  const day =
    endsClause(setting) &&
    dayNamed(
      words!.replace('a fortnight', '2 weeks').replace('a couple of', '2').replace('wk', 'week'),
      setting.today,
    );
  return day ? { day } : null;
}

/** In "plan tomorrow every day", the day is what is planned and not when to begin. */
function daysAhead(
  days: number,
  { known, asTyped, before, line, today }: DateSetting,
): DateReading {
  const isSubject =
    known.repeat?.kind === 'daily' &&
    !asTyped.includes(' ') &&
    /[a-z] +$/.test(before) &&
    !/\b(?:start|begin)/.test(line) &&
    !MEDICINE.test(line);
  return isSubject ? null : { day: addDays(today, days), byUserDay: true };
}

const LATER = `(?:(?:${NUMBER}|a) (?:day|week|wk|month|year|yr)s?|a fortnight)`;

/** The longer forms come first, so that none is read in pieces. */
export const DATE_PHRASES: Phrase[] = [
  datePhrase(`(${NAMED_DATE})${THROUGH}(${NAMED_DATE})`, stretchBetween),
  datePhrase(
    `(?:the )?(${DATE_NUMBER})${THROUGH}(?:the )?(${DATE_NUMBER})(?: of)? (${MONTH}${YEAR})`,
    ([from, to, month], setting) => stretchInMonth(from!, to!, month!, setting),
  ),
  datePhrase(
    `(${MONTH}) (${DATE_NUMBER})${THROUGH}(${DATE_NUMBER})(?! ?[ap]m)(${YEAR})`,
    ([month, from, to, year], setting) =>
      // In "12 Jan 9-5" the numbers after the month are hours.
      /\d(?:st|nd|rd|th)?(?: of)? *$/.test(setting.before)
        ? null
        : stretchInMonth(from!, to!, month! + year, setting),
  ),
  datePhrase(`(?:(${WEEKDAY}),? )?(${DAY_THEN_MONTH})`, namedDate),
  datePhrase(String.raw`(?:(${WEEKDAY}),? )?(${MONTH_THEN_DAY}|20\d\d-\d\d-\d\d)`, namedDate),
  datePhrase(String.raw`(?:(${WEEKDAY}),? )?(\d\d?)\.(\d\d?)\.(20\d\d)?`, dottedDate),
  datePhrase(
    String.raw`(?:(${WEEKDAY}),? )?(\d\d?)([/.-])(\d\d?)(?:[/.-]((?:20)?\d\d))?`,
    numericDate,
  ),
  datePhrase(
    String.raw`(?:(${WEEKDAY}),? )?(the )?(${ORDINAL})`,
    ([weekday, the, date], setting) => {
      const meant = /\d/.test(date!) ? weekday || setting.signalled : the && setting.signalled;
      return meant && endsClause(setting)
        ? on(nextDayNumbered(numberOf(date!), setting.today), setting, weekday)
        : null;
    },
  ),
  datePhrase(`(${WEEKDAY})${THROUGH}(${WEEKDAY})`, stretchBetween),
  datePhrase('(sat|saturday) (?:and|&) (sun|sunday)', stretchBetween),
  datePhrase(`(${WEEKDAY}) next week`, weekdayOfNextWeek),
  datePhrase(`next week,?(?: on)? (${WEEKDAY})`, weekdayOfNextWeek),
  datePhrase(
    `(${NUMBER}|a) weeks? (?:on |from )?(${WEEKDAY}|today|tomorrow)`,
    ([weeks, from], { today }) => {
      const day = dayNamed(from!, today);
      return day ? { day: addDays(day, 7 * numberOf(weeks!)) } : null;
    },
  ),
  datePhrase(`(in ${LATER}|${LATER} from (?:now|today))(?:'?s?'? time)?`, relativeDay),
  datePhrase(`(?:the )?day after ${TOMORROW}`, (_, { today }) => ({ day: addDays(today, 2) })),
  datePhrase(TOMORROW, (_, setting) => daysAhead(1, setting)),
  datePhrase('(?:later )?today', (_, setting) => daysAhead(0, setting)),
  datePhrase(`(tonight|this ${DAY_PART})`, ([words], { today }) => ({
    day: today,
    byUserDay: true,
    roughTimes: roughTimesIn(words),
  })),
  datePhrase(`(?:(this coming|this|coming|next) )?(${WEEKDAY})`, weekdayAlone),
  datePhrase(
    '(?:at )?(?:the )?(?:end|last day) of (?:the |this |(next) )?month',
    ([next], { today }) => ({
      day: endOfMonth(addMonths(monthOf(today), next ? 1 : 0)),
    }),
  ),
  datePhrase('(next (?:weekend|week|month|year))', (groups, setting) =>
    // "Menu for next week" is about next week, and is wanted before it.
    /^for /i.test(setting.asTyped) ? null : relativeDay(groups, setting),
  ),
  datePhrase('(?:this|at the|over the) weekend', (_, { today }) => ({
    day: weekdayOf(today) === 0 ? today : addDays(today, 6 - weekdayOf(today)),
  })),
];
