import { DAY_MINUTES, MINUTE_MS } from '@/constants/durations';
import { fold } from '@/rules/search/fold';
import { type Day, isDay, makeDay } from '@/rules/time/days';
import {
  atClock,
  type Clock,
  dayOf,
  fromMinuteNumber,
  type LocalTime,
  minutesToClock,
  toMinuteNumber,
} from '@/rules/time/localTime';
import { toLocalTime } from '@/rules/time/zones';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
type DateNumbers = [number, number, number];

/** A date as it is written. Its `order` is missing where the spelling does not tell it. */
export interface WrittenDate {
  numbers: DateNumbers;
  order?: DateOrder;
  clock?: Clock;
  /** Minutes ahead of UTC. */
  offset?: number;
}

export type Dated = WrittenDate & { day: Day };

const MAX_LENGTH = 80;
const SPREADSHEET_DAYS_TO_1970 = 25_569;

// English, German, French, Spanish, Italian, Portuguese, Dutch and the Nordic languages.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|maa|mrt|mrz)/,
  /^a[pvb]r/,
  /^(ma[yijg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[czs]|dic)/,
];

const TIME =
  /(?:T|\b)(\d{1,2})[:h](\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(Z|UTC|GMT)?([+-]\d\d?:?(?:\d\d)?)?(?: \(.*\))?/i;
const IN_NUMBERS = /^(?:[^\d\s]+ )?(\d{1,4})[-/. 年년]+(\d\d?)[-/.' 月월]+(\d{1,4})\D{0,12}$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T ]?(\d\d):?(\d\d)(?::?\d\d)?(Z)?)?$/;

function toClock(hours: string, minutes = '0', half?: string): Clock | undefined {
  const hour = half && +hours <= 12 ? (+hours % 12) + (/p/i.test(half) ? 12 : 0) : +hours;
  return hour < 24 && +minutes < 60 ? minutesToClock(hour * 60 + +minutes) : undefined;
}

/** "PM 7:12" and "下午7:12" as "7:12 pm", and the "9.33.45" after a date as "9:33". */
function respellTime(text: string): string {
  if (/^[\d:/.-]*$/.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/上午|早上|凌晨|午前|오전|π\.μ\./, ' am ')
    .replace(/下午|晚上|午後|오후|μ\.μ\./, ' pm ')
    .replace(/(\d,? +\d\d?)\.(\d\d)(?:\.\d\d)?(?=\D*$)/, '$1:$2')
    .replace(/\b([ap])\.?m\.? *(\d\d?:[\d:]+)/i, '$2 $1m')
    .trim();
}

export function isHalfOfDay(cell: string): boolean {
  return /^[ap]\.?m\.?$/i.test(respellTime(cell));
}

/** "18:05", "6:05 PM", "6 pm", "18.05", or the time within a date. Another word may mean "PM". */
export function readClock(cell: string): Clock | undefined {
  const text = respellTime(cell).replace(/^klo?\.? | ?([Uu]hr|uur|h|hrs|[A-Z]{1,3}T)$/, '');
  const match =
    TIME.exec(text) ?? /^(\d\d?)(?:\.?(\d\d)(?:\.\d\d)?)?\s*(?:([ap])\.?m\.?)?$/i.exec(text);
  return match?.[0] === text ? toClock(match[1]!, match[2], match[3]) : splitDate(text)?.clock;
}

/** "UTC+0100" or "-05:00", in minutes. A bare number may be hours, minutes, seconds or less. */
export function readOffset(text: string): number | undefined {
  const [found, sign, hours = 0, minutes = 0] =
    /(?:UTC|GMT|^(?=[+-]))(?: ?([+-])(0\d|1[0-4]|\d(?!\d))(?::?([0-5]\d))?)?\)?$/i.exec(text) ?? [];
  if (found) return (+hours * 60 + +minutes) * (sign === '-' ? -1 : 1);
  const sizes = text ? [+text * 60, +text, +text / 60, +text / MINUTE_MS] : [];
  return sizes.find((size) => Math.abs(size) <= 14 * 60 && size % 15 === 0);
}

/** Writes out a compact date, a Unix time or a spreadsheet's day number. */
function spellOut(text: string): string {
  const [, year, month, date, hours, minutes, utc = ''] = COMPACT.exec(text) ?? [];
  if (year) return `${year}-${month}-${date}${hours ? `T${hours}:${minutes}${utc}` : ''}`;
  const number = Number(text.replace(',', '.'));
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const time = fromMinuteNumber(Math.round((number - SPREADSHEET_DAYS_TO_1970) * DAY_MINUTES));
    return Number.isInteger(number) ? dayOf(time) : time;
  }
  if (!/^(\d{10}|\d{13})([.,]\d+)?$/.test(text)) return text;
  return `${fromMinuteNumber(Math.floor((number < 1e10 ? number * 1000 : number) / MINUTE_MS))}Z`;
}

function splitNamedMonth(text: string): WrittenDate | undefined {
  const [first, second, ...more] = text.match(/\d+/g) ?? [];
  const words = fold(text).match(/[a-z]{3,}/g) ?? [];
  if (!first || !second || more.length > 0 || words.length > 3) return undefined;
  // The last one, since "mar." before it is a Tuesday.
  const month = words
    .map((word) => MONTHS.findIndex((name) => name.test(word)) + 1)
    .findLast(Boolean);
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  return month && year.length > 1 ? { numbers: [+year, month, +date], order: 'ymd' } : undefined;
}

function splitDay(text: string): WrittenDate | undefined {
  const match = IN_NUMBERS.exec(text);
  if (!match) return splitNamedMonth(text);
  const numbers: DateNumbers = [+match[1]!, +match[2]!, +match[3]!];
  if (match[1]!.length === 4) return { numbers, order: 'ymd' };
  return match[3]!.length > 1 ? { numbers } : undefined;
}

export function splitDate(cell: string): WrittenDate | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const text = /^\d{5}/.test(cell) ? spellOut(cell) : respellTime(cell);
  const time = TIME.exec(text);
  if (!time) return splitDay(text.trim());
  const [, hours = '', minutes, half, utc, offset = utc ? '0' : ''] = time;
  const date = splitDay(text.replace(TIME, ' ').trim());
  const clock = toClock(hours, minutes, half);
  return date && clock && { ...date, clock, offset: readOffset(offset) };
}

export function dayFrom({ numbers, order }: WrittenDate, otherwise: DateOrder): Day | undefined {
  const places = order ?? otherwise;
  const written = numbers[places.indexOf('y')]!;
  const year = written < 70 ? written + 2000 : written < 100 ? written + 1900 : written;
  const day = makeDay(year, numbers[places.indexOf('m')]!, numbers[places.indexOf('d')]!);
  return year >= 1900 && year < 2200 && isDay(day) ? day : undefined;
}

export function canBeDate(cell: string): boolean {
  const date = splitDate(cell);
  return !!date && !!(dayFrom(date, 'dmy') ?? dayFrom(date, 'mdy') ?? dayFrom(date, 'ymd'));
}

/** A bare number can be a date too, but only a header can say that it is. */
export function looksLikeDate(cell: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(cell) && canBeDate(cell);
}

/** A time that is `offset` minutes ahead of UTC, as it was in `zone`. Without one it stays. */
export function timeIn(zone: string, day: Day, clock: Clock, offset?: number): LocalTime {
  const time = atClock(day, clock);
  if (offset === undefined) return time;
  return toLocalTime((toMinuteNumber(time) - offset) * MINUTE_MS, zone);
}
