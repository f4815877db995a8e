import { DAY_MINUTES } from '@/constants/durations';
import { isZonePlace } from '@/rules/planner/zoneChoices';
import { type Clock, clockOf, dayOf, minutesToClock } from '@/rules/time/localTime';
import {
  CLOCK,
  DURATION,
  likelyMinutes,
  minutesAfter,
  minutesFromNow,
  NOON,
  readClock,
  readDuration,
} from './clocks';
import type { Meaning } from './meaning';
import {
  adjoinsPhrase,
  type Doubt,
  endsClause,
  followsPhrase,
  type Groups,
  isTalkedAbout,
  type Phrase,
  type Setting,
} from './phrase';
import { AND, DAY_PART, MONTH, NUMBER, numberOf, roughTimesIn, THROUGH } from './vocabulary';

const LEAD =
  '(?:(?:at (?:about|around)|starting at|due at|due by|at|around|by|before|from|for) |@ ?)';
const SURELY_A_TIME = /[\d ][ap]\.?m|clock|noon|midday|night|morning|evening|past|quarter/;
const MONTH_AFTER = new RegExp(`^ ${MONTH}\\b`);
const DISTANCE_SPORT = /\b(?:swim|run|row|sprint|dive|climb|hurdle|race)(?:s|\w?ing)?\b/;
const FOUR_DIGITS = String.raw`(?:[01]\d|2[0-3])[0-5][05]`;
const NUMBER_CUE = /\b(?:call|ring|phone|dial|tel|number|code|pin|ref|order|account)\b|\d +$/;
const LONGEST_NIGHT_MINUTES = 18 * 60;

const ZONE_NAME =
  /^ (?:utc|gmt|bst|ces?t|[ecmp][sd]?t|ist|aest|(?:eastern|central|mountain|pacific|uk) time)\b/;
const PLACE_TIME = /^ ([a-z]+(?: [a-z]+)?) time\b/;

function opensWithZone(words: string): boolean {
  const place = PLACE_TIME.exec(words)?.[1];
  return ZONE_NAME.test(words) || (!!place && isZonePlace(place));
}

/** "3pm Berlin time" must not pass for 3pm where the phone is. */
function inOwnZoneOnly({ pattern, read }: Phrase): Phrase {
  return {
    pattern,
    read(groups, setting) {
      const reading = read(groups, setting);
      return reading && 'times' in reading && opensWithZone(setting.after)
        ? { doubt: 'A time in another zone is not read. Give it in your own.' }
        : reading;
    },
  };
}

function clocksOf(minutes: number[]): Clock[] {
  return [...new Set(minutes.map((minute) => minutesToClock(minute % DAY_MINUTES)))].sort();
}

/** "14:30" and "9:15" are times wherever they stand; "3:16" is more often a verse or a score. */
function looksLikeTime(words: string): boolean {
  return SURELY_A_TIME.test(words) || /\d:\d[05]|(?:0\d|1[3-9]|2\d)[:h]\d\d/.test(words);
}

function oneTime([lead, words, roughly]: Groups, setting: Setting): Meaning | Doubt | null {
  const clock = readClock(words!);
  const sure = SURELY_A_TIME.test(words!);
  if (!clock) return sure ? { doubt: `“${setting.asTyped}” is not a time of day.` } : null;
  if (!lead && (isTalkedAbout(setting) || /\b(?:ratio|scale|high) +$/.test(setting.before)))
    return null;
  if (!sure && /^ to \d/.test(setting.after)) return null;
  const pointedAt =
    /at|@/.test(lead ?? '') || (/^(?:by|around|before)/.test(lead ?? '') && adjoinsPhrase(setting));
  const besideDate = (!!roughly || /\d[:.h]\d/.test(words!)) && !lead && adjoinsPhrase(setting);
  const expected = setting.timed && !lead && /^\d\d?\.\d[05]$/.test(words!);
  const isLength = lead?.startsWith('for') && !sure && !words!.includes(':');
  // In "tomorrow at 10 bank" the title is still to come.
  const opensLine = followsPhrase(setting) && !/\w/.test(setting.before);
  const meant =
    /\d/.test(words!) && looksLikeTime(words!)
      ? !isLength
      : (pointedAt && (sure || opensLine || words!.includes(':'))) ||
        ((pointedAt || besideDate || expected || sure) && endsClause(setting));
  return meant ? { times: clocksOf([likelyMinutes(clock, setting)]) } : null;
}

function timeRange([lead, from, to]: Groups, setting: Setting): Meaning | null {
  // In "8pm until 20 Jan" the second number is a date.
  if (/^\d+$/.test(to!) && MONTH_AFTER.test(setting.after)) return null;
  const first = readClock(from!);
  const last = to!.includes('midnight') ? { minutes: 0, certain: true } : readClock(to!);
  // Bare numbers are hours in "tomorrow 3-5", but not in "chapters 3-5 tomorrow".
  const placed = (followsPhrase(setting) || (!!lead && setting.dated)) && endsClause(setting);
  const shaped = [from!, to!].some((words) => looksLikeTime(words) || /^0\d\.\d\d$/.test(words));
  if (!first || !last || !(placed || shaped)) return null;
  // The end says how to take the start: "6-7pm" shares its "pm", and "6-19:00" its 24-hour clock.
  const start =
    last.certain && SURELY_A_TIME.test(to!)
      ? minutesAfter(last.minutes + NOON - 1, first) % DAY_MINUTES
      : likelyMinutes(
          { ...first, certain: first.certain || last.certain },
          { ...setting, dated: true },
        );
  const end = from === to && looksLikeTime(to!) ? start : minutesAfter(start, last);
  // "10:00-09:00" is a slip and not a night away: the form shows it, and refuses it.
  const backwards = end >= DAY_MINUTES && end - start > LONGEST_NIGHT_MINUTES;
  return {
    type: 'event',
    times: clocksOf([start]),
    minutes: end - start - (backwards ? DAY_MINUTES : 0),
  };
}

/** "2200-0630" and "at 0300". With no leading zero, four digits are as likely a year or a price. */
function fourDigitTimes([lead, from, to]: Groups, setting: Setting): Meaning | Doubt | null {
  const isPadded = from!.startsWith('0') || to?.startsWith('0');
  if (!isPadded || !endsClause(setting) || (!lead && (!to || NUMBER_CUE.test(setting.before))))
    return null;
  const [start, end] = [from, to].map((digits) => digits?.replace(/^\d\d/, '$&:'));
  return end ? timeRange([lead, start, end], setting) : oneTime([lead, start], setting);
}

function timeList([lead, list]: Groups, setting: Setting): Meaning | null {
  const words = list!.match(new RegExp(CLOCK, 'g')) ?? [];
  const clocks = words.map(readClock).filter((clock) => clock !== null);
  const meant =
    words.every(looksLikeTime) || (!!lead && /,|and|&/.test(list!) && endsClause(setting));
  if (!meant || clocks.length < words.length) return null;
  const minutes: number[] = [];
  for (const clock of clocks) {
    const previous = minutes.at(-1);
    minutes.push(
      previous === undefined
        ? likelyMinutes(clock, { ...setting, dated: true })
        : minutesAfter(previous, clock),
    );
  }
  return { type: 'reminder', times: clocksOf(minutes) };
}

function roundTheClock([count = '1', from]: Groups, setting: Setting): Meaning | Doubt {
  const gap = numberOf(count) * 60;
  const first = from && readClock(from);
  if (!first || DAY_MINUTES % gap !== 0 || new RegExp(`^${THROUGH}\\d`).test(setting.after))
    return { doubt: 'Give the times of day, as in “every day at 8am, 2pm and 8pm”.' };
  const start = likelyMinutes(first, { ...setting, dated: true });
  const minutes = Array.from({ length: DAY_MINUTES / gap }, (_, index) => start + index * gap);
  return { type: 'reminder', repeat: { kind: 'daily', interval: 1 }, times: clocksOf(minutes) };
}

function fromNow([ahead, hence]: Groups, setting: Setting): Meaning | null {
  if (!endsClause(setting) && setting.before.trim()) return null;
  // In "5k in 25 min", or on another day, the minutes are a target.
  if (/\d ?(?:km?|m|miles?) +$/.test(setting.before)) return null;
  if (setting.known.repeat || (setting.known.day ?? dayOf(setting.now)) !== dayOf(setting.now))
    return null;
  const time = minutesFromNow(readDuration((ahead ?? hence)!), setting);
  return { day: dayOf(time), times: [clockOf(time)] };
}

function partOfDay([lead, parts]: Groups, setting: Setting): Meaning | null {
  const meant = lead || (setting.dated && (parts === 'first thing' || followsPhrase(setting)));
  return meant && endsClause(setting) ? { roughTimes: roughTimesIn(parts) } : null;
}

function length([lead, words]: Groups, setting: Setting): Meaning | null {
  // "90m" is minutes after a start, unless the line is about covering a distance.
  if (/^\d+m$/.test(words!) && (!setting.known.times || DISTANCE_SPORT.test(setting.line)))
    return null;
  const meant =
    (lead || followsPhrase(setting)) &&
    endsClause(setting) &&
    !/^ (?:before|after)/.test(setting.after);
  return meant ? { type: 'event', minutes: readDuration(words!) } : null;
}

export const HOURLY_PHRASE: Phrase = {
  pattern: `every (?:(${NUMBER}) ?)?(?:hours?|hrs?|h)(?:,? (?:starting at|starting|from|at) (${CLOCK}))?`,
  read: roundTheClock,
};

const PHRASES: Phrase[] = [
  {
    pattern: String.raw`(?:in (${DURATION}|\d\d?m)(?:'?s?'? time)?|(${DURATION}) from now)`,
    read: fromNow,
  },
  {
    pattern: `(?:(from|at) )?(${FOUR_DIGITS})(?:${THROUGH}(${FOUR_DIGITS}))?`,
    read: fourDigitTimes,
  },
  { pattern: `(between) (${CLOCK})(?: and | ?- ?)(${CLOCK})`, read: timeRange },
  { pattern: `(?:(from|at) )?(${CLOCK})${THROUGH}(${CLOCK})`, read: timeRange },
  { pattern: `(at )?(${CLOCK}(?:(?:${AND}| )(?:at )?${CLOCK})+)`, read: timeList },
  { pattern: `(${LEAD})?(${CLOCK})(-?ish| sharp)?`, read: oneTime },
  {
    pattern: `(in the |at )?(${DAY_PART}(?:${AND}${DAY_PART})*)`,
    read: partOfDay,
  },
  {
    pattern: String.raw`(for )?(${DURATION}|[12]?\d?\dm)`,
    read: length,
  },
];

export const TIME_PHRASES = PHRASES.map(inOwnZoneOnly);
