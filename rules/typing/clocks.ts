import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import {
  addMinutes,
  clockOf,
  clockToMinutes,
  type LocalTime,
  nextFullHour,
} from '@/rules/time/localTime';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { isAtNight } from './meaning';
import type { Setting } from './phrase';
import { HOUR_WORD, NUMBER, numberOf } from './vocabulary';

export const NOON = DAY_MINUTES / 2;

const HALF_OF_DAY = String.raw`(?: ?[ap]\.m\.?| ?[ap]m| in the (?:morning|afternoon|evening)| at night)`;
/** "Ten to" is left out: "ten to four" is as likely six hours. */
const PAST_OR_TO = '(?:half(?: past)?|(?:a )?quarter (?:past|to)|(?:five|ten|twenty) past)';
export const CLOCK = String.raw`(?:(?:12 )?(?:noon|midday|midnight)|\d{3,4}(?: ?[ap]m)|(?:${PAST_OR_TO} )?(?:\d\d?(?:[:.h]\d\d)?|${HOUR_WORD})(?: ?o'?clock)?${HALF_OF_DAY}?)`;

const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?)';
/** A lone "m" is left out: "50m" is as likely a distance. */
export const DURATION = String.raw`(?:half an hour|an hour and a half|(?:\d\d?[.,]\d\d?|${NUMBER}|an)(?: and a half)? ?${HOURS}(?:\d\d|(?: and)? ?\d\d? ?(?:${MINUTES}|m))?|${NUMBER} ?${MINUTES})`;

const MORNING_CUE = /\b(?:mornings?|breakfast|wake|get up|alarm|sunrise)\b/;
const EVENING_CUE =
  /\b(?:afternoons?|evenings?|(?:to)?nights?|nightly|dinner|supper|drinks|party|pub|cinema|concert|sleep|bed|bedtime)\b/;
const HOUR_AND_MINUTE = new RegExp(String.raw`(\d\d??|${HOUR_WORD})[:.h]?(\d\d)?(?!\d)`);

interface TypedClock {
  /** Since midnight. */
  minutes: number;
  /** False when it could as well be twelve hours later. */
  certain: boolean;
}

function minutesPast(words: string): number {
  if (words.includes('half')) return 30;
  if (words.includes('quarter')) return words.includes(' to ') ? -15 : 15;
  return words.includes(' past ') ? numberOf(words.split(' ')[0]!) : 0;
}

export function readClock(words: string): TypedClock | null {
  // Midnight stays on the day that was named, where a deadline belongs.
  if (words.includes('midnight')) return { minutes: DAY_MINUTES - 1, certain: true };
  if (/\bnoon|midday/.test(words)) return { minutes: NOON, certain: true };
  const [, digits = '', minute = '0'] = HOUR_AND_MINUTE.exec(words.replace(/.* past /, '')) ?? [];
  const hour = numberOf(digits);
  const early = /a\.?m|morning/.test(words) || (words.includes('night') && hour % 12 < 5);
  const late = !early && /p\.?m|afternoon|evening|night/.test(words);
  if (!(hour < 24) || +minute > 59 || (early && hour > 12)) return null;
  const onDial = ((hour % 12) * 60 + +minute + minutesPast(words) + NOON) % NOON;
  const certain = early || late || hour > 12 || digits.startsWith('0') || /\dh/.test(words);
  return { minutes: onDial + (late || (certain && !early && hour >= 12) ? NOON : 0), certain };
}

/** Settles "at 4": by the words around it, or else as the hour at which people make plans. */
export function likelyMinutes(
  { minutes, certain }: TypedClock,
  { line, dated, now, known }: Setting,
): number {
  if (certain || MORNING_CUE.test(line)) return minutes;
  if (minutes < 4 * 60 && isAtNight(known)) return minutes;
  if (minutes < 7 * 60 || EVENING_CUE.test(line)) return minutes + NOON;
  const current = clockToMinutes(clockOf(now));
  const thisEvening = !dated && minutes <= current && minutes + NOON > current;
  return thisEvening && minutes < 9 * 60 ? minutes + NOON : minutes;
}

/** The first time after `start` that a clock could mean, which may be on the next day. */
export function minutesAfter(start: number, { minutes, certain }: TypedClock): number {
  const step = certain ? DAY_MINUTES : NOON;
  return minutes + (Math.floor((start - minutes) / step) + 1) * step;
}

/** What the clock reads once so many real minutes have gone by. */
export function minutesFromNow(
  minutes: number,
  { now, moment }: Pick<Setting, 'now' | 'moment'>,
): LocalTime {
  if (!moment) return addMinutes(now, minutes);
  const instant = moment.instant + minutes * MINUTE_MS;
  const time = toLocalTime(instant, moment.zone);
  // An hour that comes twice rings the first time, which would be early or never.
  const isSecondPass = instant - toInstant(time, moment.zone) >= MINUTE_MS;
  return minutes > 0 && isSecondPass ? nextFullHour(time) : time;
}

export function readDuration(words: string): number {
  if (words === 'half an hour') return 30;
  const [count = ''] = /^[\d.,]+|^a couple of|^[a-z]+?(?= |h(?:ours?|rs?)?$|min)/.exec(words) ?? [];
  const rest = words.slice(count.length);
  if (/^ ?m/.test(rest)) return numberOf(count);
  return (
    Math.round(numberOf(count) * 60) + (rest.includes('half') ? 30 : Number(/\d+/.exec(rest) ?? 0))
  );
}
